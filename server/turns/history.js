import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';

// One row for each request id. It starts as a claim, which says that some process is working on
// the request, and gains the reply on success. What the user sent is never stored.

export const CLAIM_SECONDS = 6;

const CLAIM_END = sql`now() + make_interval(secs => ${CLAIM_SECONDS})`;
const RETENTION_LIMIT = sql`now() - interval '30 days'`;

const withKey =
  ({ userId, kind, requestId }) =>
  (where) =>
    where.and({ userId, kind, requestId });

const updateClaimed = (db, key, claim, change) =>
  db.updateTable('aiHistory').set(change).where(withKey(key)).where('claim', '=', claim).execute();

/** Resolves to the claim on a request that has not been seen before, else to undefined. */
export async function claimNew(db, key, habitId) {
  const row = await db
    .insertInto('aiHistory')
    .values({ ...key, habitId, claim: randomUUID(), claimedUntil: CLAIM_END })
    .onConflict((conflict) => conflict.doNothing())
    .returning('claim')
    .executeTakeFirst();
  return row?.claim;
}

/** Resolves to the claim on a request whose last try failed or died, else to undefined. */
export async function claimAbandoned(db, key) {
  const row = await db
    .updateTable('aiHistory')
    .set({ claim: randomUUID(), claimedUntil: CLAIM_END })
    .where(withKey(key))
    .where('reply', 'is', null)
    .where('claimedUntil', '<=', sql`now()`)
    .returning('claim')
    .executeTakeFirst();
  return row?.claim;
}

/** Resolves to `{reply}`, with null while there is none, or to undefined after a deletion. */
export async function findRequest(db, key) {
  const row = await db
    .selectFrom('aiHistory')
    .select('reply')
    .where(withKey(key))
    .executeTakeFirst();
  return row && { reply: JSON.parse(row.reply) };
}

export const renewClaim = (db, key, claim) =>
  updateClaimed(db, key, claim, { claimedUntil: CLAIM_END });

/** The claim is replaced, so that a renewal still on its way cannot bring it back. */
export const releaseClaim = (db, key, claim) =>
  updateClaimed(db, key, claim, { claim: randomUUID(), claimedUntil: sql`'-infinity'` });

/** A deletion removes the claim too, so a reply that lands afterwards has nowhere to go. */
export const storeReply = (db, key, claim, reply) =>
  updateClaimed(db, key, claim, { reply: JSON.stringify(reply) });

/**
 * Spares nothing by date, since a deletion that arrives late looks just like one from a clock that
 * was behind. Deleting too much costs at most one repeated model call.
 */
export async function deleteHistory(db, userId, habitId) {
  const query = db.deleteFrom('aiHistory').where('userId', '=', userId);
  await (habitId ? query.where('habitId', '=', habitId) : query).execute();
}

export const sweepHistory = (db) =>
  db.deleteFrom('aiHistory').where('createdAt', '<=', RETENTION_LIMIT).execute();
