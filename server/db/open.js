import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { OperatorError } from '../errors.js';
import { reasonOf } from './failures.js';
import { migrate } from './migrations.js';
import { openServerPool } from './serverPool.js';

const QUERY_MS = 5000;
// A migration may rewrite a large table, or wait for another process that is doing so.
const MIGRATION_MS = 10 * 60 * 1000;

async function openPool({ databaseUrl, dataDir }, timeLimit) {
  if (databaseUrl) return openServerPool(databaseUrl, timeLimit);
  const { openEmbeddedPool } = await import('./embedded.js');
  return openEmbeddedPool(dataDir);
}

/** Opens and migrates the database. `db.destroy()` closes it. */
export async function openDatabase(settings) {
  let db;
  let isMigrated = false;
  try {
    const pool = await openPool(settings, () => (isMigrated ? QUERY_MS : MIGRATION_MS));
    db = new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
    await migrate(db);
    isMigrated = true;
    return db;
  } catch (error) {
    await db?.destroy();
    if (error instanceof OperatorError) throw error;
    const place = settings.databaseUrl ? 'at DATABASE_URL' : `in ${settings.dataDir}`;
    throw new OperatorError(`The database ${place} cannot be opened: ${reasonOf(error)}`);
  }
}
