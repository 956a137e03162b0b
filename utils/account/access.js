import { DAY_MS } from '../days/arithmetic.js';

/** Premium holds for this long without word from the backend. */
export const CACHE_DAYS = 7;

const CACHE_MS = CACHE_DAYS * DAY_MS;

export const accountById = (records, userId) => records.accounts.find(({ id }) => id === userId);

/** At most one account on the device is signed in. */
export const signedInAccount = (records) =>
  records.accounts.find(({ session }) => session === 'open');

/** Measured both ways, so that setting the clock back does not keep the cache fresh. */
export const entitlementAge = ({ entitlementCheckedAt }, now) =>
  entitlementCheckedAt ? Math.abs(now - Date.parse(entitlementCheckedAt)) : Infinity;

/**
 * "premium" or "free", or one of two that count as free until the backend answers: "waiting" for a
 * purchase that it has not heard of, and "unconfirmed" for premium too long without a refresh.
 */
export function standingOf(account, now) {
  const withoutPremium = account?.waitingPlanId ? 'waiting' : 'free';
  if (account?.entitlement !== 'premium') return withoutPremium;
  const endsAt = account.expiresAt ? Date.parse(account.expiresAt) : Infinity;
  // The backend has the last word: an end that had passed when it said "premium" is our clock's.
  if (now >= endsAt && endsAt > Date.parse(account.entitlementCheckedAt)) return withoutPremium;
  return entitlementAge(account, now) < CACHE_MS ? 'premium' : 'unconfirmed';
}

/** Goes up when the consent statement comes to cover more. `sendableRecords` keeps to older ones. */
export const STATEMENT_VERSION = 2;

export const hasConsented = (account) =>
  Boolean(account?.recipient) && account.agreedRecipient === account.recipient;

/** Whether the account's consent was given to a statement that covered less than today's. */
export const hasEarlierConsent = (account) =>
  hasConsented(account) && account.agreedStatement !== STATEMENT_VERSION;

/** What an account would agree to now, as one value. */
export const consentTerms = ({ recipient }) => `${STATEMENT_VERSION} ${recipient}`;

/** Whether the account has neither agreed to those terms nor turned them down. */
export const awaitsConsent = (account) =>
  (!hasConsented(account) || hasEarlierConsent(account)) &&
  account.declinedTerms !== consentTerms(account);

/** The coach hears only from an account that has premium and has agreed to what is sent. */
export const mayAskCoach = (account, now) =>
  hasConsented(account) && standingOf(account, now) === 'premium';

/** The signed-in account, if it may ask the coach now. */
export function coachedAccount(records, now) {
  const account = signedInAccount(records);
  return mayAskCoach(account, now) ? account : undefined;
}
