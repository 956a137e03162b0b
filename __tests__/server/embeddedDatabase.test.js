import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdir, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { brotliDecompressSync } from 'node:zlib';
import { openDatabase } from '../../server/db/open.js';
import { readSettings } from '../../server/settings.js';
import { spawnCli, startTestBackend } from '../support/backend.js';
import { createTestStore, onPostgres } from '../support/database.js';

const WATCHED_DISK = new URL('../support/watchedDisk.js', import.meta.url);

const fixture = (name) => readFile(new URL(`../fixtures/format1/${name}`, import.meta.url));

// The folder that release 1.0.0 left behind, and what that release was told and answered.
const OLD_FOLDER = brotliDecompressSync(await fixture('backend.tar.br'));
const { subscriber, granted, question, reply } = JSON.parse(await fixture('backend.json'));

/** A data folder on a watched disk, empty or unpacked from `archive`, with backends to run on it. */
async function dataFolder(t, archive) {
  const store = await createTestStore();
  const path = store.env.DATA_DIR;
  if (archive) execFileSync('tar', ['-x', '-f', '-', '-C', path], { input: archive });
  const env = { ...store.env, WATCH_DIR: path, NODE_OPTIONS: `--import=${WATCHED_DISK}` };
  const backends = [];
  t.after(() => Promise.all(backends.map(({ stop }) => stop('SIGKILL'))).then(store.remove));

  return {
    path,
    env,
    async start() {
      backends.push(await startTestBackend(env, store));
      return backends.at(-1);
    },
    fill: () => writeFile(join(path, 'full'), ''),
    free: () => rm(join(path, 'full')),
    async takeSyncs() {
      const synced = await readFile(join(path, 'syncs'), 'utf8');
      await writeFile(join(path, 'syncs'), '');
      return (synced.match(/.+/g) ?? []).map((file) => relative(path, file));
    },
  };
}

const databasesIn = async ({ path }) =>
  (await readdir(path)).filter((name) => name.startsWith('database'));

const signIn = ({ call }, body) => call('POST', '/auth/signin', { body });

const ageLock = ({ path }) => utimes(join(path, 'lock'), 1, 1);

describe('the embedded database', { skip: onPostgres }, () => {
  test('opens a folder of the first release whole', async (t) => {
    const folder = await dataFolder(t, OLD_FOLDER);
    // Sessions and replies expire, and the fixture does not get any younger.
    const db = await openDatabase(readSettings(folder.env));
    await db.updateTable('sessions').set({ lastUsedAt: new Date() }).execute();
    await db.updateTable('aiHistory').set({ createdAt: new Date() }).execute();
    await db
      .updateTable('users')
      .set({ receiptExpiresAt: new Date('2999-01-01') })
      .where('receiptExpiresAt', 'is not', null)
      .execute();
    await db.destroy();

    const backend = await folder.start();
    for (const user of [subscriber, granted]) {
      assert.equal((await backend.call('GET', '/entitlement', user)).body.entitlement, 'premium');
      assert.equal((await signIn(backend, user)).body.userId, user.userId);
    }
    const body = { ...question, text: 'Other words under the same id' };
    const stored = await backend.call('POST', '/coach/messages', { ...subscriber, body });
    assert.equal(stored.body.text, reply.text);
  });

  test('syncs each commit before it answers, and files and folders when it stops', async (t) => {
    const folder = await dataFolder(t, OLD_FOLDER);
    const backend = await folder.start();
    const users = [await backend.signUp(), await backend.signUp()];
    await folder.takeSyncs();

    for (const user of users) {
      await backend.call('POST', '/auth/signout', user);
      assert.match((await folder.takeSyncs()).join(), /^database\/pg_wal\/\w+$/);
    }
    await backend.stop();
    const synced = await folder.takeSyncs();
    assert.ok(synced.some((file) => file.startsWith('database/base/')));
    assert.ok(synced.includes('database/pg_xact'));
    assert.ok(synced.includes('database/global/pg_control'));
  });

  test('killed while it is being created, starts again, with every file synced', async (t) => {
    const folder = await dataFolder(t);
    const victim = spawnCli([], { PORT: '0', ...folder.env });
    while ((await databasesIn(folder)).length === 0) await sleep(10);
    await sleep(300);
    victim.child.kill('SIGKILL');
    await victim.exited;
    // With no wait for the lock, the first creator is still at work when the second begins.
    await ageLock(folder);

    const backend = await folder.start();
    assert.equal((await signIn(backend, await backend.signUp())).status, 200);
    const synced = (await folder.takeSyncs()).map((file) => file.replace(/\.new\w+/, ''));
    for (const name of await readdir(join(folder.path, 'database/base/1'))) {
      assert.ok(synced.includes(`database/base/1/${name}`), name);
    }
    assert.ok(synced.includes(''));
  });

  test('says that the disk is full when it cannot be created', async (t) => {
    const folder = await dataFolder(t);
    await folder.fill();
    await assert.rejects(folder.start(), /start: The database in .* its disk is full.*\n$/);
    assert.deepEqual(await databasesIn(folder), []);
  });

  test('stops when a full disk refuses a commit, and recovers once there is room', async (t) => {
    const folder = await dataFolder(t, OLD_FOLDER);
    const backend = await folder.start();
    const user = await backend.signUp();
    await folder.fill();
    await assert.rejects(backend.call('POST', '/auth/signout', user));
    assert.equal(await backend.stop(), 1);
    assert.match(backend.output(), /has stopped: its disk is full.*\n$/);
    await assert.rejects(folder.start(), /cannot be opened: its disk is full/);

    await folder.free();
    assert.equal((await signIn(await folder.start(), user)).status, 200);
  });

  test('stays with its holder however long that is suspended', async (t) => {
    const folder = await dataFolder(t, OLD_FOLDER);
    const holder = await folder.start();
    process.kill(holder.pid, 'SIGSTOP');
    await ageLock(folder);
    await assert.rejects(folder.start(), /in use by another process/);
  });

  test('is taken over from a dead holder whose process id has passed on', async (t) => {
    const folder = await dataFolder(t, OLD_FOLDER);
    await (await folder.start()).stop('SIGKILL');
    await writeFile(join(folder.path, 'pid'), String(process.pid));
    await ageLock(folder);
    assert.equal((await signIn(await folder.start(), granted)).status, 200);
  });
});
