import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { OperatorError } from '../../server/errors.js';

// Imports only Node's own modules: this runs before anything is installed.

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const EXPO_CLI = join(ROOT, 'node_modules/expo/bin/cli');

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a program in the project's root, and fails unless it succeeds. */
export async function run(command, args, options) {
  const child = spawn(command, args, { cwd: ROOT, stdio: 'inherit', ...options });
  const [code, signal] = await once(child, 'exit');
  if (code !== 0) {
    throw new OperatorError(`"${[command, ...args].join(' ')}" failed (${signal ?? code}).`);
  }
}

// On Windows npm is a batch file, which only a shell can start.
export const npm = (args, options) =>
  run('npm', args, { shell: process.platform === 'win32', ...options });

/** Runs a command's body with `.env` loaded, and prints an OperatorError as one line. */
export async function runCommand(body) {
  try {
    if (existsSync('.env')) process.loadEnvFile();
    await body();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
