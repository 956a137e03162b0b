import { billingFor } from '../billing/localBilling';
import {
  readRetiredTokens,
  readToken,
  removeRetiredToken,
  removeToken,
  retireToken,
  writeToken,
} from '../storage/token';
import { accountById } from '../utils/account/access';
import { createTaskQueue } from '../utils/async/taskQueue';
import {
  beginSession,
  closeSession,
  expireSession,
  forgetAccount,
} from '../utils/operations/accounts';
import { callBackend, CallFailure, NO_CONTENT } from './client';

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
        const wasDeleted = token && accountById(store.getState().records, userId)?.mayBeDeleted;
        await (wasDeleted ? forget(userId) : store.run(expireSession, { userId }));
      }
      throw error;
    }
  }

  /** Rejects if the backend could not be told of every retired token. The rest stay for later. */
  const revokeRetired = (signal) =>
    enqueue(async () => {
      for (const token of await readRetiredTokens()) {
        await callBackend('POST', '/auth/signout', { token, signal, ...NO_CONTENT }).catch(
          (error) => {
            if (error.code !== 'signed_out') throw error;
          },
        );
        await removeRetiredToken(token);
      }
    });

  /** Removes from this device an account that the backend has deleted. */
  async function forget(userId) {
    await store.run(forgetAccount, { userId });
    await Promise.all([removeToken(), billingFor(userId).erase()]).catch(ignore);
  }

  return {
    callAs,
    revokeRetired,
    forget,

    /** Signs in or up, as `path` says, and resolves to the user's id. */
    async enter(path, credentials) {
      const { userId, token } = (await callBackend('POST', path, { body: credentials })) ?? {};
      if (!userId || !token) throw new CallFailure('invalid_reply');
      await writeToken(userId, token);
      await store.run(beginSession, { userId, email: credentials.email.trim().toLowerCase() });
      revokeRetired().catch(ignore);
      return userId;
    },

    /** Takes effect at once. The backend is told as soon as it can be. */
    async signOut(userId) {
      await retireToken();
      await store.run(closeSession, { userId });
    },
  };
}
