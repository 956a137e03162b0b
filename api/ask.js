import { FAILURE_MESSAGES } from '../constants/failures';
import { accountById } from '../utils/account/access';
import { acceptAnswer } from '../utils/operations/coaching';
import { failRequest, failTry, startTry } from '../utils/operations/requests';
import { COACH_REQUESTS } from '../utils/requests';
import { questionFor } from '../utils/requests/questions';
import { BACK_OFF_MS } from '../utils/requests/queue';
import { loadSchemas } from '../utils/schemas/load';
import { CallFailure } from './client';

/** Refusals which show that the cached entitlement is out of date. */
const STALE_ENTITLEMENT = ['premium_needed', 'consent_needed'];

/** Makes one try at a coach request and stores the outcome. Resolves to the back-off, if any. */
export async function ask({ store, session, checkEntitlement }, request, signal) {
  const { id, userId, type, failedTries } = request;
  const { body, basis } = questionFor(store.getState().records, request, Date.now());
  const { readReply } = await loadSchemas();
  // This write also reads what other tabs have stored, and so aborts a request that they finished.
  const records = await store.run(startTry, { id, basis });
  if (signal.aborted) return 0;
  // What room the overflow has is kept for the user's own records.
  if (store.getRoom() === 'full') {
    await store.run(failRequest, { id, failure: 'storage_full' });
    return 0;
  }

  const recipient = accountById(records, userId).agreedRecipient;
  try {
    const options = { body: { ...body, requestId: id, recipient }, signal };
    const received = await session.callAs(userId, 'POST', COACH_REQUESTS[type].path, options);
    const { reply, failure } = readReply(type, received);
    if (reply) await store.run(acceptAnswer, { id, userId, reply });
    else await store.run(failRequest, { id, failure });
    return 0;
  } catch (error) {
    // Going offline, signing out and a 401 all abort the request, which then waits with its tries.
    if (signal.aborted || error.code === 'signed_out') return 0;
    if (!(error instanceof CallFailure)) throw error;

    const failure = FAILURE_MESSAGES.has(error.code) ? error.code : 'rejected';
    await store.run(error.isWorthRetrying ? failTry : failRequest, { id, failure });
    if (STALE_ENTITLEMENT.includes(failure)) await checkEntitlement(userId);
    return error.isWorthRetrying ? BACK_OFF_MS[failedTries] : 0;
  }
}
