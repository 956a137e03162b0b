import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { OperatorError } from '../errors.js';
import { migrate } from './migrations.js';

async function openPool({ databaseUrl, dataDir }) {
  if (!databaseUrl) {
    const { openEmbeddedPool } = await import('./embedded.js');
    return openEmbeddedPool(dataDir);
  }
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  // A dropped connection fails its own query and is replaced. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

/** Opens and migrates the database. `db.destroy()` closes it. */
export async function openDatabase(settings) {
  let db;
  try {
    const dialect = new PostgresDialect({ pool: await openPool(settings) });
    db = new Kysely({ dialect, plugins: [new CamelCasePlugin()] });
    await migrate(db);
    return db;
  } catch (error) {
    await db?.destroy();
    if (error instanceof OperatorError) throw error;
    const place = settings.databaseUrl ? 'at DATABASE_URL' : `in ${settings.dataDir}`;
    throw new OperatorError(
      `The database ${place} cannot be opened: ${error.message || error.code}`,
    );
  }
}
