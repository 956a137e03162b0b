import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { npm, ROOT } from './project.js';

const packagesIn = (file) => JSON.parse(readFileSync(file, 'utf8')).packages;

/** The npm command that brings node_modules in line with the lockfile, or null if it already is. */
export function installCommand(root) {
  if (!existsSync(join(root, 'node_modules'))) return ['ci'];
  // Unlike `ci`, this mends the folder in place, so whatever runs from it keeps running.
  const mend = ['install', '--no-save'];

  // npm writes this record last, so an interrupted install has none.
  const record = join(root, 'node_modules/.package-lock.json');
  if (!existsSync(record)) return mend;
  const installed = packagesIn(record);
  const isStale = Object.entries(packagesIn(join(root, 'package-lock.json'))).some(
    ([path, { version, optional }]) => path && !optional && installed[path]?.version !== version,
  );
  return isStale ? mend : null;
}

export async function installIfStale() {
  const command = installCommand(ROOT);
  if (!command) return;
  console.log('Installing dependencies…');
  await npm([...command, '--include=dev', '--no-audit', '--no-fund']);
}
