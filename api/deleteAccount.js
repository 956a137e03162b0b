import { accountById } from '../utils/account/access';
import { noteDeletionSent } from '../utils/operations/accounts';
import { CallFailure, NO_CONTENT } from './client';
import { fetchEntitlement } from './entitlement';

const UNCONFIRMED = {
  message:
    'The server did not answer, so your account may or may not be deleted. The app will find out once it can reach the server. If you are still signed in then, try again.',
};

/** Rejects with the code "unconfirmed" when it cannot tell whether the account still exists. */
export async function deleteAccount({ store, session }, userId) {
  // Once this has shown that the token works, a refusal of it means that the account has gone.
  await fetchEntitlement({ store, session }, userId);
  await store.run(noteDeletionSent, { userId });
  try {
    await session.callAs(userId, 'DELETE', '/account', NO_CONTENT);
    await session.forget(userId);
  } catch (error) {
    await fetchEntitlement({ store, session }, userId).catch(() => {});
    const account = accountById(store.getState().records, userId);
    if (account) throw account.mayBeDeleted ? new CallFailure('unconfirmed', UNCONFIRMED) : error;
  }
}
