import assert from 'node:assert/strict';
import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { installCommand } from '../../scripts/lib/install.js';
import { ROOT } from '../../scripts/lib/project.js';
import { buildWebIfStale } from '../../scripts/lib/webBuild.js';
import { openDatabase } from '../../server/db/open.js';
import { readSettings } from '../../server/settings.js';

async function scratchFolder(t) {
  const folder = await mkdtemp(join(tmpdir(), 'single-habit-test-'));
  t.after(() => rm(folder, { recursive: true }));
  return folder;
}

test('with no settings it is private, with its data outside the package', () => {
  const { mode, host, port, model, dataDir } = readSettings({ PORT: '', HOST: '0.0.0.0' });
  assert.deepEqual([mode, host, port, model], ['personal', '127.0.0.1', 7412, null]);
  assert.ok(!dataDir.startsWith(ROOT));
});

test('a bad setting is named, and its value is not repeated', () => {
  const cases = [
    [{ PORT: 'hidden' }, /^PORT must be a whole number/],
    [{ PORT: '70000' }, /^PORT/],
    [{ DATABASE_URL: 'mysql://me:hidden@localhost/db' }, /^DATABASE_URL/],
    [{ MODEL_URL: 'hidden:11434', MODEL_NAME: 'm' }, /^MODEL_URL must be an address/],
    [{ MODEL_URL: 'http://me:hidden@127.0.0.1/v1', MODEL_NAME: 'm' }, /^MODEL_URL.*MODEL_KEY/],
    [{ MODEL_URL: 'http://127.0.0.1:11434/v1' }, /^MODEL_NAME is missing/],
    [{ MODEL_KEY: 'hidden' }, /^MODEL_URL is missing/],
    [{ TURN_TIMEOUT_MS: '31000' }, /^TURN_TIMEOUT_MS/],
    [{ TRUST_PROXY: 'hidden' }, /^TRUST_PROXY/],
    [{ MODE: 'production', PUBLIC_URL: 'https://example.org' }, /needs PREMIUM/],
    [{ MODE: 'production', PREMIUM: 'granted' }, /needs PUBLIC_URL/],
    [{ MODE: 'production', PREMIUM: 'granted', PUBLIC_URL: 'http://example.org' }, /^PUBLIC_URL/],
    [{ PUBLIC_URL: 'https://example.org/hidden' }, /^PUBLIC_URL/],
  ];
  for (const [env, pattern] of cases) {
    assert.throws(
      () => readSettings(env),
      ({ message }) => pattern.test(message) && !message.includes('hidden'),
      JSON.stringify(env),
    );
  }
});

test('a data folder that is a file is refused', async (t) => {
  const file = join(await scratchFolder(t), 'file');
  await writeFile(file, '');
  await assert.rejects(openDatabase(readSettings({ DATA_DIR: file })), /set DATA_DIR/);
});

test('dependencies are installed only when missing, cut short or out of date', async (t) => {
  const root = await scratchFolder(t);
  const write = (name, packages) => writeFile(join(root, name), JSON.stringify({ packages }));
  await write('package-lock.json', {
    '': { version: '1.0.0' },
    'node_modules/needed': { version: '2.0.0' },
    'node_modules/for-another-system': { version: '1.0.0', optional: true },
  });
  assert.equal(installCommand(root)[0], 'ci');
  await mkdir(join(root, 'node_modules'));
  assert.equal(installCommand(root)[0], 'install');
  await write('node_modules/.package-lock.json', { 'node_modules/needed': { version: '1.0.0' } });
  assert.equal(installCommand(root)[0], 'install');
  await write('node_modules/.package-lock.json', { 'node_modules/needed': { version: '2.0.0' } });
  assert.equal(installCommand(root), null);
});

test('the web build never replaces a folder that it did not make', async (t) => {
  const folder = await scratchFolder(t);
  await writeFile(join(folder, 'thesis.txt'), 'years of work');
  await assert.rejects(buildWebIfStale(folder), /not a web build/);
  assert.deepEqual(await readdir(folder), ['thesis.txt']);
});
