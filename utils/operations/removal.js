import { without } from '../records/change.js';
import { NO_RECORDS } from '../records/kinds.js';
import { checkInById, checkInsOf, habitById, insightOf } from '../records/select.js';
import { markForDeletion } from './deletions.js';
import { requireActiveHabit } from './guards.js';
import { forgetOwedInsight } from './insights.js';

export function removeCheckIn(records, { checkInId }) {
  const checkIn = checkInById(records, checkInId);
  if (!checkIn) return records;
  requireActiveHabit(records, checkIn.habitId);
  const insightId = insightOf(records, checkInId)?.id;
  return {
    ...forgetOwedInsight(records, checkInId),
    requests: without(records.requests, ({ replyId }) => replyId === insightId),
    checkIns: without(records.checkIns, ({ id }) => id === checkInId),
    insights: without(records.insights, (insight) => insight.checkInId === checkInId),
  };
}

export function removeHabit(records, { habitId }, env) {
  if (!habitById(records, habitId)) return records;
  const checkInIds = new Set(checkInsOf(records, habitId).map(({ id }) => id));
  const belongs = (record) => record.habitId === habitId;
  return {
    ...markForDeletion(records, habitId, env),
    habits: without(records.habits, ({ id }) => id === habitId),
    habitVersions: without(records.habitVersions, belongs),
    checkIns: without(records.checkIns, belongs),
    insights: without(records.insights, ({ checkInId }) => checkInIds.has(checkInId)),
    coachMessages: without(records.coachMessages, belongs),
    weeklyReviews: without(records.weeklyReviews, belongs),
    requests: without(records.requests, belongs),
    preferences: without(records.preferences, belongs),
  };
}

/** Keeps only the sign-in, and the markers that have the backend delete its part. */
export function removeEverything(records, _input, env) {
  const { accounts, deletions } = markForDeletion(records, null, env);
  const signedIn = without(accounts, ({ session }) => session !== 'open');
  return { ...NO_RECORDS, accounts: signedIn, deletions };
}
