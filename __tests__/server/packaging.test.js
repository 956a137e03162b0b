import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { ROOT } from '../../scripts/lib/project.js';

const IMPORTED_PACKAGE = /(?:from |import\()'((?:@[\w-]+\/)?[\w-]+)[/']/g;

const read = (path) => readFileSync(join(ROOT, path), 'utf8');

test('the installed backend brings no Expo or React package', () => {
  const brought = Object.entries(JSON.parse(read('package-lock.json')).packages)
    .filter(([path, { dev }]) => !dev && /node_modules\/@?(expo|react)\b/.test(path))
    .map(([path]) => path);
  assert.deepEqual(brought, []);
});

test('the installed backend brings every package that it imports', () => {
  const { dependencies } = JSON.parse(read('package.json'));
  const imported = ['server', 'utils', 'constants']
    .flatMap((top) =>
      readdirSync(join(ROOT, top), { recursive: true }).map((name) => join(top, name)),
    )
    .filter((path) => path.endsWith('.js'))
    .flatMap((path) => [...read(path).matchAll(IMPORTED_PACKAGE)].map(([, name]) => name));
  assert.ok(imported.includes('fastify'));
  assert.deepEqual(
    imported.filter((name) => !dependencies[name]),
    [],
  );
});
