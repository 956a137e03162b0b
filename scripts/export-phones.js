// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import { EXPO_CLI, EXPO_ENV, run, runCommand } from './lib/project.js';

const ARGUMENTS = ['export', '-p', 'ios', '-p', 'android', '--output-dir', 'build/phones'];

// Hermes ships no compiler for Linux on Arm.
const canCompile = process.platform !== 'linux' || process.arch === 'x64';

await runCommand(() =>
  run(process.execPath, [EXPO_CLI, ...ARGUMENTS, ...(canCompile ? [] : ['--no-bytecode'])], {
    env: { ...process.env, ...EXPO_ENV },
  }),
);
