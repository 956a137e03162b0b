// The one way into api/. It is loaded on demand, so a free user's start pays for none of it.
import { createTaskQueue } from '../utils/async/taskQueue';
import { callBackend, NO_CONTENT } from './client';
import { deleteAccount } from './deleteAccount';
import { fetchEntitlement, purchase } from './entitlement';
import { createSession } from './session';
import { startSync } from './sync';
import { withTabLock } from './tabLock';

export function connectBackend(store) {
  const session = createSession(store);
  const enqueue = createTaskQueue();

  /** These take turns, so that an answer from before a purchase or a deletion cannot land after it. */
  const inTurn = (task) => enqueue(() => withTabLock('entitlement', task));

  const checkEntitlement = (userId, signal) =>
    inTurn(() => fetchEntitlement({ store, session }, userId, signal));

  async function enter(path, credentials) {
    const userId = await session.enter(path, credentials);
    // The user is signed in either way, and a check that fails is made again in the background.
    await checkEntitlement(userId).catch(() => {});
  }

  return {
    checkEntitlement,
    describeService: () => callBackend('GET', '/service'),
    signIn: (credentials) => enter('/auth/signin', credentials),
    signUp: (credentials) => enter('/auth/signup', credentials),
    signOut: session.signOut,
    purchase: (userId, planId) => purchase(store, userId, planId),
    changePassword: (userId, body) =>
      session.callAs(userId, 'POST', '/auth/password', { body, ...NO_CONTENT }),
    deleteAccount: (userId) => inTurn(() => deleteAccount({ store, session }, userId)),
    startSync: (userId, onStatus) =>
      startSync({ store, session, checkEntitlement, userId, onStatus }),
  };
}
