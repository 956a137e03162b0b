import { sql } from 'kysely';
import { digest, hashPassword } from './secrets.js';

/** Resolves to the new user, or to undefined when the email is taken. */
export const createUser = async (db, { email, password }) =>
  db
    .insertInto('users')
    .values({ email, passwordHash: await hashPassword(password) })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();

export const findUser = (db, email) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

/**
 * Also ends every session but `keptToken`'s. Given the `checkedHash` of the old password, it yields
 * to a change made since that check. Resolves to whether the password was replaced.
 */
export async function replacePassword(db, userId, password, { checkedHash, keptToken } = {}) {
  const passwordHash = await hashPassword(password);
  return db.transaction().execute(async (transaction) => {
    const changed = await transaction
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', userId)
      .$if(Boolean(checkedHash), (query) => query.where('passwordHash', '=', checkedHash))
      .returning('id')
      .executeTakeFirst();
    if (!changed) return false;
    await transaction
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .$if(Boolean(keptToken), (query) => query.where('tokenHash', '!=', digest(keptToken)))
      .execute();
    return true;
  });
}

/** Sessions and AI history go with the user, by foreign key. */
export const deleteUser = (db, userId) => db.deleteFrom('users').where('id', '=', userId).execute();

const updatePremium = (db, userId, change) =>
  db
    .updateTable('users')
    .set(change)
    .where('id', '=', userId)
    .returning(['granted', 'receiptExpiresAt'])
    .executeTakeFirstOrThrow();

/** An older receipt, restored from another device, never shortens a newer one. */
export const recordReceipt = (db, userId, expiresAt) =>
  updatePremium(db, userId, {
    receiptExpiresAt: sql`greatest(receipt_expires_at, ${expiresAt}::timestamptz)`,
  });

export const grantPremium = (db, userId) => updatePremium(db, userId, { granted: true });

export const revokePremium = (db, userId) =>
  updatePremium(db, userId, { granted: false, receiptExpiresAt: null });

/** A grant has no end. A receipt counts until it expires, and only where premium is sold. */
export function entitlementOf({ granted, receiptExpiresAt }, { sellsPremium }) {
  if (granted) return { entitlement: 'premium', expiresAt: null };
  if (sellsPremium && receiptExpiresAt > new Date()) {
    return { entitlement: 'premium', expiresAt: receiptExpiresAt.toISOString() };
  }
  return { entitlement: 'free', expiresAt: null };
}
