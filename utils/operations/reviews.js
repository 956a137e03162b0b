import { coachedAccount } from '../account/access.js';
import { checkInsOfWeek, reviewsDue } from '../coach/reviewWeeks.js';
import { recordsAsOf } from '../records/asOf.js';
import { removeWithOwned } from '../records/cascade.js';
import { activeHabitOf } from '../records/select.js';
import { queueRequest } from './requests.js';

const TOO_FEW = { patterns: 'Not enough data yet', status: 'ready', tooFewCheckIns: true };

/** The weeks to review now. None for a user whom the coach may not hear from. */
export const weeksToReview = (records, now) =>
  coachedAccount(records, now)
    ? reviewsDue(recordsAsOf(records, now), activeHabitOf(records)?.id, now)
    : [];

/** Adds the week's review, in place of any that it has. */
function addReview(records, { weekStart, enoughCheckIns }, env) {
  const habitId = activeHabitOf(records).id;
  const review = {
    id: env.newId(),
    habitId,
    weekStart,
    patterns: '',
    frictionPoints: [],
    adjustment: '',
    adjustmentType: 'other',
    status: 'pending',
    createdAt: new Date(env.now).toISOString(),
    checkInsSeen: checkInsOfWeek(records, habitId, weekStart).length,
    ...(!enoughCheckIns && TOO_FEW),
  };
  const isSameWeek = (other) => other.habitId === habitId && other.weekStart === weekStart;
  const cleared = removeWithOwned(records, 'weeklyReviews', isSameWeek);
  const added = { ...cleared, weeklyReviews: [...cleared.weeklyReviews, review] };
  if (!enoughCheckIns) return added;
  const userId = coachedAccount(records, env.now).id;
  return queueRequest(added, { userId, type: 'review', habitId, subjectId: review.id }, env);
}

export const addDueReviews = (records, _input, env) =>
  weeksToReview(records, env.now).reduce((added, week) => addReview(added, week, env), records);
