// Lookups over the record set. Its arrays are never changed in place, so each result is cached on
// the array that it came from, and stays the same object until that kind of record changes.

const NONE = Object.freeze([]);

export function cachedOn(compute) {
  const cache = new WeakMap();
  return (list) => {
    if (!cache.has(list)) cache.set(list, compute(list));
    return cache.get(list);
  };
}

const byHabit = cachedOn((list) => {
  const groups = new Map();
  for (const record of list) {
    const group = groups.get(record.habitId);
    if (group) group.push(record);
    else groups.set(record.habitId, [record]);
  }
  return groups;
});

const ofHabit = (list, habitId) => byHabit(list).get(habitId) ?? NONE;

export const recordById = (records, kind, id) =>
  records[kind].findLast((record) => record.id === id);

export const activeHabitOf = (records) => records.habits.find((habit) => habit.status === 'active');

export const habitById = (records, id) => records.habits.find((habit) => habit.id === id);

/** Oldest first. Every habit has at least one. */
export const versionsOf = (records, habitId) => ofHabit(records.habitVersions, habitId);

/** Oldest first. */
export const plansOf = (records, habitId) => ofHabit(records.habitPlans, habitId);

/** The words of the habit's plan, or null while it has none. */
export const planTextOf = (records, habitId) => plansOf(records, habitId).at(-1)?.text ?? null;

/** In order of `localDate`, which is how a habit's check-ins are kept. */
export const checkInsOf = (records, habitId) => ofHabit(records.checkIns, habitId);

export const checkInById = (records, id) => recordById(records, 'checkIns', id);

/** Oldest first. */
export const messagesOf = (records, habitId) => ofHabit(records.coachMessages, habitId);

export const reviewsOf = (records, habitId) => ofHabit(records.weeklyReviews, habitId);

export const insightOf = (records, checkInId) =>
  records.insights.findLast((insight) => insight.checkInId === checkInId);

export const preferenceOf = (records, id) =>
  records.preferences.find((preference) => preference.id === id)?.value;

/** The message, insight or review with this id, and which of those kinds it is. */
export function coachRecordById(records, id) {
  for (const kind of ['coachMessages', 'insights', 'weeklyReviews']) {
    const record = recordById(records, kind, id);
    if (record) return { kind, record };
  }
  return undefined;
}
