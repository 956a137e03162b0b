import { accountById, STATEMENT_VERSION } from '../account/access.js';
import { FILE_AUTHOR, withAuthorsNamed } from '../account/authors.js';
import { withChanges, without } from '../records/change.js';
import { dropRequests, failRequest } from './requests.js';

const NO_ENTITLEMENT = { entitlement: 'free', entitlementCheckedAt: null, expiresAt: null };

const NEW_ACCOUNT = {
  ...NO_ENTITLEMENT,
  sellsPremium: true,
  recipient: null,
  agreedRecipient: null,
  postedReceipt: null,
  askedAbout: [],
};

const changeAccount = (records, userId, changes) => ({
  ...records,
  accounts: withChanges(records.accounts, userId, changes),
});

/** Signs this user in, and any other out. */
export function beginSession(records, { userId, email }) {
  const others = records.accounts
    .filter(({ id }) => id !== userId)
    .map((account) => ({ ...account, ...NO_ENTITLEMENT, session: 'closed' }));
  const known = accountById(records, userId) ?? NEW_ACCOUNT;
  return { ...records, accounts: [...others, { ...known, id: userId, email, session: 'open' }] };
}

/** Ends premium and holds the user's requests. `session` is "closed", or "expired" after a 401. */
export function endSession(records, { userId, session }) {
  if (accountById(records, userId)?.session !== 'open') return records;
  return changeAccount(records, userId, { ...NO_ENTITLEMENT, session });
}

/** Caches the backend's word. It is dated by our clock, which is the one that it ages by. */
export function cacheEntitlement(records, { userId, reply }, { now }) {
  if (accountById(records, userId)?.session !== 'open') return records;
  return changeAccount(records, userId, {
    entitlement: reply.entitlement,
    entitlementCheckedAt: new Date(now).toISOString(),
    expiresAt: reply.expiresAt ?? null,
    recipient: reply.recipient,
    sellsPremium: reply.sellsPremium,
  });
}

/** Notes that the backend has accepted or refused a receipt, so that it is not posted again. */
export const settleReceipt = (records, { receipt }) =>
  changeAccount(records, receipt.userId, { postedReceipt: receipt.expiresAt });

/** `recipient` is the one that the user was shown. */
export const giveConsent = (records, { userId, recipient }) =>
  changeAccount(records, userId, {
    agreedRecipient: recipient,
    agreedStatement: STATEMENT_VERSION,
  });

const cancelRequests = (records, userId) =>
  records.requests
    .filter((request) => request.userId === userId)
    .reduce((left, { id }) => failRequest(left, { id, failure: 'cancelled' }), records);

export const withdrawConsent = (records, { userId }) =>
  changeAccount(cancelRequests(records, userId), userId, { agreedRecipient: null });

/** For an account that the backend has deleted, along with its history. Nobody inherits its words. */
export function forgetAccount(records, { userId }) {
  const belongs = (record) => record.userId === userId;
  return {
    ...dropRequests(cancelRequests(withAuthorsNamed(records), userId), belongs),
    preferences: without(
      records.preferences,
      ({ id, value }) => id === FILE_AUTHOR && value === userId,
    ),
    accounts: without(records.accounts, ({ id }) => id === userId),
    deletions: without(records.deletions, belongs),
  };
}
