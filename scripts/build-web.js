import { resolve } from 'node:path';
import { installIfStale } from './lib/install.js';
import { runCommand } from './lib/project.js';
import { buildWebIfStale } from './lib/webBuild.js';

const [folder] = process.argv.slice(2);

await runCommand(async () => {
  await installIfStale();
  await buildWebIfStale(folder && resolve(folder));
});
