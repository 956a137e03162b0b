import { accountById, consentTerms, STATEMENT_VERSION } from '../account/access.js';
import {
  FILE_AUTHORS,
  fileAuthorsOf,
  UNKNOWN_AUTHOR,
  withAuthorsNamed,
} from '../account/authors.js';
import { withChanges, without } from '../records/change.js';
import { swapDrafts } from './drafts.js';
import { setPreference } from './preferences.js';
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

/** Accounts are kept in the order in which they last signed in. */
const lastUserOf = (records) => records.accounts.at(-1)?.id;

/** Signs this user in, and any other out. */
export function beginSession(records, { userId, email }) {
  const others = records.accounts
    .filter(({ id }) => id !== userId)
    .map((account) => ({ ...account, ...NO_ENTITLEMENT, session: 'closed' }));
  const known = accountById(records, userId) ?? NEW_ACCOUNT;
  return {
    ...swapDrafts(records, { from: lastUserOf(records), to: userId }),
    accounts: [...others, { ...known, id: userId, email, session: 'open', mayBeDeleted: false }],
  };
}

/** Ends premium and holds the user's requests. */
export const closeSession = (records, { userId }) =>
  changeAccount(records, userId, { ...NO_ENTITLEMENT, session: 'closed' });

/** The same, when it is the backend that has ended the session. */
export function expireSession(records, { userId }) {
  if (accountById(records, userId)?.session !== 'open') return records;
  return changeAccount(records, userId, { ...NO_ENTITLEMENT, session: 'expired' });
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
    mayBeDeleted: false,
  });
}

/** Notes the plan of a purchase that the backend has yet to hear of, or that there is none. */
export const noteWaitingPlan = (records, { userId, planId = null }) =>
  changeAccount(records, userId, { waitingPlanId: planId });

/** Notes that the backend has accepted or refused a receipt, so that it is not posted again. */
export const settleReceipt = (records, { receipt }) =>
  changeAccount(records, receipt.userId, { postedReceipt: receipt.expiresAt, waitingPlanId: null });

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

/** Stops Today from asking, until the recipient or the statement changes. */
export const putOffConsent = (records, { userId }) =>
  changeAccount(records, userId, { declinedTerms: consentTerms(accountById(records, userId)) });

export function withdrawConsent(records, { userId }) {
  const cancelled = cancelRequests(putOffConsent(records, { userId }), userId);
  return changeAccount(cancelled, userId, { agreedRecipient: null });
}

export const noteDeletionSent = (records, { userId }) =>
  changeAccount(records, userId, { mayBeDeleted: true });

/** Keeps an account's words and drafts from passing to the next person once it has gone. */
function sealWords(records, userId) {
  const from = lastUserOf(records) === userId ? userId : undefined;
  const named = swapDrafts(withAuthorsNamed(records), { from });
  if (!fileAuthorsOf(records).includes(userId)) return named;
  const value = fileAuthorsOf(records).map((id) => (id === userId ? UNKNOWN_AUTHOR : id));
  return setPreference(named, { id: FILE_AUTHORS, value });
}

/** Takes an account off this device, with all that was waiting to be sent as it. */
export function forgetAccount(records, { userId }) {
  const belongs = (record) => record.userId === userId;
  return {
    ...dropRequests(cancelRequests(sealWords(records, userId), userId), belongs),
    accounts: without(records.accounts, ({ id }) => id === userId),
    deletions: without(records.deletions, belongs),
  };
}
