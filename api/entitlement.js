import { billingFor } from '../billing/localBilling';
import { accountById } from '../utils/account/access';
import { cacheEntitlement, noteWaitingPlan, settleReceipt } from '../utils/operations/accounts';
import { CallFailure } from './client';

/** The receipt of a running subscription that the backend has not seen, or null. */
async function waitingReceipt(store, userId) {
  const { isActive, receipt } = await billingFor(userId).getStatus();
  const posted = accountById(store.getState().records, userId)?.postedReceipt;
  return isActive && receipt.expiresAt !== posted ? receipt : null;
}

/** Buys the plan, unless an earlier purchase is still on its way to the backend. */
export async function purchase(store, userId, planId) {
  const receipt =
    (await waitingReceipt(store, userId)) ?? (await billingFor(userId).purchase(planId));
  await store.run(noteWaitingPlan, { userId, planId: receipt.planId });
}

/** Hands in the waiting purchase, if any. Resolves to the backend's reason, if it refuses. */
async function postReceipt({ store, session }, userId, signal) {
  const receipt = await waitingReceipt(store, userId);
  await store.run(noteWaitingPlan, { userId, planId: receipt?.planId });
  if (!receipt) return null;
  let refusal = null;
  try {
    requireEntitlement(
      await session.callAs(userId, 'POST', '/entitlement', { body: receipt, signal }),
    );
  } catch (error) {
    if (error.code !== 'receipt_refused') throw error;
    refusal = error.message;
  }
  await store.run(settleReceipt, { receipt });
  return refusal;
}

/** A hotel's sign-in page answers 200 too. */
function requireEntitlement(reply) {
  if (!['free', 'premium'].includes(reply?.entitlement)) throw new CallFailure('invalid_reply');
  return reply;
}

export async function fetchEntitlement({ store, session }, userId, signal) {
  const refusal = await postReceipt({ store, session }, userId, signal);
  const reply = requireEntitlement(await session.callAs(userId, 'GET', '/entitlement', { signal }));
  await store.run(cacheEntitlement, { userId, reply });
  return { entitlement: reply.entitlement, recipient: reply.recipient, refusal };
}
