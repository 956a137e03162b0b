import { sql } from 'kysely';
import { digest, randomSecret } from './secrets.js';

const IDLE_LIMIT = sql`now() - interval '90 days'`;

// Use is recorded at most once a day, so that an ordinary request only reads.
const NEEDS_TOUCH = sql`sessions.last_used_at < now() - interval '1 day'`;

/** Resolves to a new token. Only its hash is stored. */
export async function openSession(db, userId) {
  const token = randomSecret(32);
  await db
    .insertInto('sessions')
    .values({ tokenHash: digest(token), userId })
    .execute();
  return token;
}

/** Resolves to the token's user, or to undefined when it is unknown, revoked or long unused. */
export async function userOfSession(db, token) {
  const tokenHash = digest(token);
  const user = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['id', 'createdAt', 'granted', 'receiptExpiresAt', NEEDS_TOUCH.as('needsTouch')])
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
