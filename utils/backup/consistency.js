import { versionsOf } from '../records/select.js';

function firstRepeat(list, keyOf) {
  const seen = new Set();
  return list.find((record) => seen.size === seen.add(keyOf(record)).size);
}

/** Yields, in words, each way in which well-formed records contradict each other. */
export function* contradictionsIn(records) {
  for (const [kind, list] of Object.entries(records)) {
    const repeat = firstRepeat(list, ({ id }) => id);
    if (repeat) yield `two of its ${kind} have the id ${repeat.id}`;
  }

  if (records.habits.filter(({ status }) => status === 'active').length > 1) {
    yield 'it has more than one active habit';
  }

  const habitIds = new Set(records.habits.map(({ id }) => id));
  for (const kind of ['habitVersions', 'checkIns', 'coachMessages', 'weeklyReviews']) {
    if (records[kind].some(({ habitId }) => !habitIds.has(habitId))) {
      yield `some of its ${kind} belong to a habit that is not in the file`;
    }
  }

  const checkInIds = new Set(records.checkIns.map(({ id }) => id));
  if (records.insights.some(({ checkInId }) => !checkInIds.has(checkInId))) {
    yield 'one of its insights belongs to a check-in that is not in the file';
  }

  const strayed = records.checkIns.find(
    ({ habitId, versionId }) =>
      versionId && !versionsOf(records, habitId).some(({ id }) => id === versionId),
  );
  if (strayed)
    yield `the check-in for ${strayed.localDate} names a version that is not in the file`;

  const day = firstRepeat(records.checkIns, (c) => `${c.habitId} ${c.localDate}`);
  if (day) yield `one habit has two check-ins for ${day.localDate}`;

  const week = firstRepeat(records.weeklyReviews, (r) => `${r.habitId} ${r.weekStart}`);
  if (week) yield `one habit has two reviews for the week of ${week.weekStart}`;
}
