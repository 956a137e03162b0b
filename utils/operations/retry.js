import { belongsTo } from '../account/authors.js';
import { withChanges } from '../records/change.js';
import { checkInById, coachRecordById } from '../records/select.js';
import { COACH_REQUESTS } from '../requests/index.js';
import { requestFor } from '../requests/queue.js';
import { requireActiveHabit, requireCoachedUser } from './guards.js';
import { Refusal } from './refusal.js';
import { queueRequest } from './requests.js';

/** Asks again for a failed message, insight or review, with a full set of tries. */
export function retryRequest(records, { subjectId }, env) {
  const { kind, record: subject } = coachRecordById(records, subjectId) ?? {};
  if (subject?.status !== 'failed') return records;
  const { habitId } = subject.checkInId ? checkInById(records, subject.checkInId) : subject;
  requireActiveHabit(records, habitId);
  const userId = requireCoachedUser(records, env.now);
  if (!belongsTo(records, { userId, habitId }, subject)) {
    throw new Refusal('Only the account that asked can send this again.');
  }

  const [type, { waitingStatus }] = Object.entries(COACH_REQUESTS).find(
    ([, { subjectKind }]) => subjectKind === kind,
  );
  const waiting = withChanges(records[kind], subjectId, { status: waitingStatus, failure: null });
  const earlier = requestFor(records, subjectId);
  const { id, basis } = earlier?.userId === userId ? earlier : {};
  const request = { id, basis, userId, type, habitId, subjectId };
  return queueRequest({ ...records, [kind]: waiting }, request, env);
}
