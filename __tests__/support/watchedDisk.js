// Loaded into a backend's processes with `--import`. It notes each real fsync in WATCH_DIR/syncs,
// and fails every write to a file for as long as WATCH_DIR/full exists.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';

const { fsyncSync, openSync, writeSync } = fs;
const journal = openSync(join(process.env.WATCH_DIR, 'syncs'), 'a');
const paths = new Map();

fs.openSync = (path, ...rest) => {
  const descriptor = openSync(path, ...rest);
  paths.set(descriptor, path);
  return descriptor;
};

fs.fsyncSync = (descriptor) => {
  fsyncSync(descriptor);
  writeSync(journal, `${paths.get(descriptor)}\n`);
};

fs.writeSync = (descriptor, ...rest) => {
  if (paths.has(descriptor) && fs.existsSync(join(process.env.WATCH_DIR, 'full'))) {
    throw Object.assign(new Error('ENOSPC'), { code: 'ENOSPC' });
  }
  return writeSync(descriptor, ...rest);
};

syncBuiltinESMExports();
