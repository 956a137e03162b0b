import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

const SERVER_URL = process.env.TEST_DATABASE_URL;

export const onPostgres = Boolean(SERVER_URL);

async function onServer(statement) {
  const client = new pg.Client(SERVER_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * An empty place for a backend's data: a temp folder, and a database of its own when
 * TEST_DATABASE_URL names a PostgreSQL server. `env` points a backend at it.
 */
export async function createTestStore() {
  const env = { DATA_DIR: await mkdtemp(join(tmpdir(), 'single-habit-test-')) };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (onPostgres) {
    await onServer(`create database ${name}`);
    env.DATABASE_URL = new URL(`/${name}`, SERVER_URL).href;
  }
  async function remove() {
    if (onPostgres) await onServer(`drop database if exists ${name} with (force)`);
    await rm(env.DATA_DIR, { recursive: true, force: true });
  }
  return { env, remove };
}
