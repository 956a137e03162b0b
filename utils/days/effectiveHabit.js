import { checkInsBetween, checkInsThrough, countBefore } from '../checkIns/lookup.js';
import { addDays, daysBetween, earlierDay, laterDay } from './arithmetic.js';
import { lastDayOf, todayFor } from './habitDays.js';
import { daysIn, rangesAround } from './ranges.js';
import { dayAt, latestDayAnywhere } from './zones.js';

/** Check-ins before the stored first day lead up to it when there is one to this many days. */
const DAYS_PER_EARLY_CHECK_IN = 7;

const lastDayDone = (checkIns, limit) => checkInsThrough(checkIns, limit).at(-1)?.localDate;

/** A zone switch holds today ahead of the clock only while that day has a check-in. */
function heldDay(habit, checkIns, now) {
  if (!habit.zoneSwitchDate) return habit.zoneSwitchDate;
  const today = todayFor(habit, now);
  return today > dayAt(now, habit.timezone) ? lastDayDone(checkIns, today) : habit.zoneSwitchDate;
}

/** The stored end covers every record, so it is past the day of archiving if one was dated ahead. */
function dayOfArchiving({ archivedAt, endDate, timezone }) {
  const instant = Date.parse(archivedAt);
  return archivedAt && endDate > latestDayAnywhere(instant) ? dayAt(instant, timezone) : endDate;
}

/** A habit that was archived on a day still to come ends with its last check-in. */
function endOf(habit, checkIns, now) {
  const limit = latestDayAnywhere(now);
  const archived = dayOfArchiving(habit);
  const done = lastDayDone(checkIns, limit);
  if (archived <= limit) return laterDay(archived, done ?? archived);
  return done ?? earlierDay(habit.startDate, todayFor(habit, now));
}

/**
 * A habit that was created or picked up with the clock ahead began with its first check-in. A stray
 * one from a clock that was far behind does not move the start, or the days between would be missed.
 */
function startOf(startDate, checkIns, lastDay) {
  if (startDate > lastDay) return earlierDay(checkIns[0]?.localDate ?? lastDay, lastDay);
  const early = checkIns.slice(0, countBefore(checkIns, startDate));
  const leadsUp = ({ localDate }, index) =>
    daysBetween(localDate, startDate) <= (early.length - index) * DAYS_PER_EARLY_CHECK_IN;
  return early.find(leadsUp)?.localDate ?? startDate;
}

/** The breaks, cut so that none holds a check-in, the habit's last day or a day of the next one. */
function breaksOf({ breaks, startDate }, checkIns, lastDay) {
  if (!breaks) return breaks;
  const kept = [];
  let backBy = lastDay;
  for (const stored of [...breaks].reverse()) {
    const during = checkInsBetween(checkIns, stored.firstDay, stored.lastDay);
    const dayBack = startOf(addDays(stored.lastDay, 1), during, backBy);
    const done = during.map(({ localDate }) => ({ firstDay: localDate, lastDay: localDate }));
    kept.unshift(...rangesAround(done, laterDay(stored.firstDay, startDate), addDays(dayBack, -1)));
    backBy = earlierDay(backBy, stored.firstDay);
  }
  return daysIn(kept) === daysIn(breaks) ? breaks : kept;
}

const withField = (habit, field, value) =>
  habit[field] === value ? habit : { ...habit, [field]: value };

/** The habit with the dates that hold at `now`. With a sound clock it is the stored habit itself. */
export function effectiveHabit(stored, checkIns, now) {
  const habit = stored.endDate
    ? withField(stored, 'endDate', endOf(stored, checkIns, now))
    : withField(stored, 'zoneSwitchDate', heldDay(stored, checkIns, now));
  const lastDay = lastDayOf(habit, now);
  const started = withField(habit, 'startDate', startOf(habit.startDate, checkIns, lastDay));
  return withField(started, 'breaks', breaksOf(started, checkIns, lastDay));
}
