import { sql } from 'kysely';
import { digest, randomSecret } from './secrets.js';

const IDLE_LIMIT = sql`now() - interval '90 days'`;

// Use is recorded at most once a day, so that an ordinary request only reads.
const NEEDS_TOUCH = sql`sessions.last_used_at < now() - interval '1 day'`;

/**
 * Resolves to a new token, of which only the hash is stored, or to undefined if the user's password
 * is no longer the one that was checked.
 */
export async function openSession(db, { id, passwordHash }) {
  const token = randomSecret(32);
  // The lock puts this wholly before a change of password, which then ends the session, or after it.
  const { rows } = await sql`
    insert into sessions (token_hash, user_id)
    select ${digest(token)}::text, id from users
    where id = ${id} and password_hash = ${passwordHash}
    for share
    returning user_id
  `.execute(db);
  return rows.length > 0 ? token : undefined;
}

/** Resolves to the token's user, or to undefined when it is unknown, revoked or long unused. */
export async function userOfSession(db, token) {
  const tokenHash = digest(token);
  const user = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['id', 'email', 'granted', 'receiptExpiresAt', NEEDS_TOUCH.as('needsTouch')])
    .where('tokenHash', '=', tokenHash)
    .where('lastUsedAt', '>', IDLE_LIMIT)
    .executeTakeFirst();
  if (user?.needsTouch) {
    await db
      .updateTable('sessions')
      .set({ lastUsedAt: sql`now()` })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return user;
}

export const closeSession = (db, token) =>
  db.deleteFrom('sessions').where('tokenHash', '=', digest(token)).execute();

export const sweepSessions = (db) =>
  db.deleteFrom('sessions').where('lastUsedAt', '<=', IDLE_LIMIT).execute();
