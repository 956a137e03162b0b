import pg from 'pg';
import { DatabaseUnreachable } from './failures.js';

const CONNECT_MS = 5000;

/**
 * A `pg` pool whose queries fail after `timeLimit()` milliseconds. `pg` leaves a query that timed
 * out on its connection, where it would block the next one, so that connection is thrown away.
 */
export function openServerPool(connectionString, timeLimit) {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_MS,
    // A silent server never returns the goodbye, and must not keep this process alive.
    allowExitOnIdle: true,
  });
  // A dropped connection fails its own query and is replaced. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  async function connect() {
    const client = await pool.connect().catch((error) => {
      throw new DatabaseUnreachable(error);
    });
    let lost;

    async function query(text, values) {
      if (lost) throw lost;
      try {
        return await client.query({ text, values, query_timeout: timeLimit() });
      } catch (error) {
        if (error instanceof pg.DatabaseError) throw error;
        lost = new DatabaseUnreachable(error);
        throw lost;
      }
    }

    return { query, release: () => client.release(lost) };
  }

  return { connect, end: () => pool.end() };
}
