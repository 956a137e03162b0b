import { without } from '../records/change.js';
import { NO_RECORDS } from '../records/kinds.js';
import { checkInById, checkInsOf } from '../records/select.js';
import { requireActiveHabit } from './guards.js';

export function removeCheckIn(records, { checkInId }) {
  const checkIn = checkInById(records, checkInId);
  if (!checkIn) return records;
  requireActiveHabit(records, checkIn.habitId);
  return {
    ...records,
    checkIns: without(records.checkIns, ({ id }) => id === checkInId),
    insights: without(records.insights, (insight) => insight.checkInId === checkInId),
  };
}

export function removeHabit(records, { habitId }) {
  const checkInIds = new Set(checkInsOf(records, habitId).map(({ id }) => id));
  const belongs = (record) => record.habitId === habitId;
  return {
    ...records,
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

export function removeEverything({ accounts, deletions }) {
  return { ...NO_RECORDS, accounts, deletions };
}
