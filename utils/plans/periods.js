import { checkInOn, checkInsBetween } from '../checkIns/lookup.js';
import { addDays } from '../days/arithmetic.js';

/** A day that was already done when the plan was made stays with the plan before. */
function firstDayUnder({ localDate, changedAt }, checkIns) {
  const done = checkInOn(checkIns, localDate);
  const wasDone = done && Date.parse(done.createdAt) < Date.parse(changedAt);
  return wasDone ? addDays(localDate, 1) : localDate;
}

/**
 * A habit's days through `lastDay`, divided by the plan in force, oldest first, as
 * `{ plan, firstDay, lastDay, checkIns }`. `plan` is null while there was none. Each day is in one
 * period. A plan that has had no day is left out, so a typo corrected at once divides nothing.
 */
export function planPeriods(habit, plans, checkIns, lastDay) {
  const starts = [{ plan: null, firstDay: habit.startDate }];
  for (const change of plans) {
    const firstDay = firstDayUnder(change, checkIns);
    if (firstDay > lastDay) continue;
    while (starts.at(-1)?.firstDay >= firstDay) starts.pop();
    const plan = change.text ? change : null;
    const isNew = starts.length === 0 || starts.at(-1).plan?.text !== plan?.text;
    if (isNew) starts.push({ plan, firstDay });
  }
  return starts.map((start, index) => {
    const next = starts[index + 1];
    const last = next ? addDays(next.firstDay, -1) : lastDay;
    return { ...start, lastDay: last, checkIns: checkInsBetween(checkIns, start.firstDay, last) };
  });
}
