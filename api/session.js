import { billingFor } from '../billing/localBilling';
import { readToken, removeToken, writeToken } from '../storage/token';
import { accountById } from '../utils/account/access';
import { createTaskQueue } from '../utils/async/taskQueue';
import {
  beginSession,
  cacheEntitlement,
  endSession,
  forgetAccount,
  settleReceipt,
} from '../utils/operations/accounts';
import { callBackend, CallFailure } from './client';
import { withTabLock } from './tabLock';

const ignore = () => {};

/** Signing in and out, and the calls that are made as a signed-in user. */
export function createSession(store) {
  const enqueue = createTaskQueue();

  /** `callBackend` with this user's token. A token that is refused or missing ends the session. */
  async function callAs(userId, method, path, options) {
    const token = await readToken(userId);
    try {
      if (!token) throw new CallFailure('signed_out');
      return await callBackend(method, path, { ...options, token });
    } catch (error) {
      // The user may have signed in afresh while this call was out.
      if (error.code === 'signed_out' && (await readToken(userId)) === token) {
        await store.run(endSession, { userId, session: 'expired' });
      }
      throw error;
    }
  }

  /** Hands in a purchase that the backend has not seen. Resolves to its reason, if it refuses. */
  async function postReceipt(userId, signal) {
    const { isActive, receipt } = await billingFor(userId).getStatus();
    const posted = accountById(store.getState().records, userId)?.postedReceipt;
    if (!isActive || receipt.expiresAt === posted) return null;
    let refusal = null;
    try {
      await callAs(userId, 'POST', '/entitlement', { body: receipt, signal });
    } catch (error) {
      if (error.code !== 'receipt_refused') throw error;
      refusal = error.message;
    }
    await store.run(settleReceipt, { receipt });
    return refusal;
  }

  async function fetchEntitlement(userId, signal) {
    const refusal = await postReceipt(userId, signal);
    const reply = await callAs(userId, 'GET', '/entitlement', { signal });
    if (!['free', 'premium'].includes(reply?.entitlement)) throw new CallFailure('invalid_reply');
    await store.run(cacheEntitlement, { userId, reply });
    return { entitlement: reply.entitlement, recipient: reply.recipient, refusal };
  }

  /** Checks take turns, so that an answer from before a purchase cannot land after it. */
  const checkEntitlement = (userId, signal) =>
    enqueue(() => withTabLock('entitlement', () => fetchEntitlement(userId, signal)));

  async function enter(path, credentials) {
    const { userId, token } = (await callBackend('POST', path, { body: credentials })) ?? {};
    if (!userId || !token) throw new CallFailure('invalid_reply');
    await writeToken(userId, token);
    await store.run(beginSession, { userId, email: credentials.email.trim().toLowerCase() });
    // The user is signed in either way, and a check that fails is made again in the background.
    await checkEntitlement(userId).catch(ignore);
  }

  return {
    callAs,
    checkEntitlement,
    describeService: () => callBackend('GET', '/service'),
    signIn: (credentials) => enter('/auth/signin', credentials),
    signUp: (credentials) => enter('/auth/signup', credentials),

    /** Takes effect at once. If the backend cannot be told, the token lapses there unused. */
    async signOut(userId) {
      const token = await readToken(userId);
      await store.run(endSession, { userId, session: 'closed' });
      if (token) callBackend('POST', '/auth/signout', { token }).catch(ignore);
      await removeToken().catch(ignore);
    },

    async deleteAccount(userId) {
      await callAs(userId, 'DELETE', '/account');
      await store.run(forgetAccount, { userId });
      await Promise.all([removeToken(), billingFor(userId).erase()]).catch(ignore);
    },
  };
}
