import { sql } from 'kysely';
import { hashPassword, passwordMatches } from './secrets.js';

/** Resolves to the new user's id, or to undefined when the email is taken. */
export async function createUser(db, { email, password }) {
  const created = await db
    .insertInto('users')
    .values({ email, passwordHash: await hashPassword(password) })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  return created?.id;
}

export const findUser = (db, email) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

/** Resolves to the user's id, or to undefined for a wrong password and an unknown email alike. */
export async function verifyCredentials(db, { email, password }) {
  const user = await findUser(db, email);
  return (await passwordMatches(password, user?.passwordHash)) ? user.id : undefined;
}

/** Also signs the user out everywhere. */
export async function replacePassword(db, userId, password) {
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async (transaction) => {
    await transaction.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await transaction.deleteFrom('sessions').where('userId', '=', userId).execute();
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
