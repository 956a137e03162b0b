import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

async function execute(serverUrl, statement) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * An empty place for a backend's data: a temp folder, and a database of its own when there is a
 * PostgreSQL server. `env` points a backend at it.
 */
export async function createTestStore(serverUrl = process.env.TEST_DATABASE_URL) {
  const env = { DATA_DIR: await mkdtemp(join(tmpdir(), 'single-habit-test-')) };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (serverUrl) {
    await execute(serverUrl, `create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(serverUrl), { pathname: name }).href;
  }
  async function remove() {
    if (serverUrl) await execute(serverUrl, `drop database if exists ${name} with (force)`);
    await rm(env.DATA_DIR, { recursive: true, force: true });
  }
  return { env, remove };
}
