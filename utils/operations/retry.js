import { withChanges } from '../records/change.js';
import { checkInById, replyById } from '../records/select.js';
import { REQUEST_KINDS, requestFor } from '../requests/queue.js';
import { requireActiveHabit, requireCoachedUser } from './guards.js';
import { queueRequest } from './requests.js';

/** Asks again for a failed message, insight or review, with a full set of tries. */
export function retryRequest(records, { replyId }, env) {
  const { kind: list, reply } = replyById(records, replyId) ?? {};
  if (reply?.status !== 'failed') return records;
  const { habitId } = reply.checkInId ? checkInById(records, reply.checkInId) : reply;
  requireActiveHabit(records, habitId);
  const userId = requireCoachedUser(records, env.now);

  const [kind, { waiting }] = Object.entries(REQUEST_KINDS).find(([, of]) => of.list === list);
  const earlier = requestFor(records, replyId);
  const { id, basis } = earlier?.userId === userId ? earlier : {};
  return queueRequest(
    { ...records, [list]: withChanges(records[list], replyId, { status: waiting, failure: null }) },
    { id, basis, userId, kind, habitId, replyId },
    env,
  );
}
