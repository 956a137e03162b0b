import { BACKFILL_DAYS } from '../../constants/limits.js';
import { checkInOn } from '../checkIns/lookup.js';
import { addDays, earlierDay, laterDay } from './arithmetic.js';
import { daysIn, rangesAround } from './ranges.js';
import { dayAt, latestDayAnywhere } from './zones.js';

/** The date in the habit's zone, or the later day that was already done before a flight west. */
export function todayFor({ timezone, zoneSwitchDate }, now) {
  const day = dayAt(now, timezone);
  return zoneSwitchDate > day && zoneSwitchDate <= latestDayAnywhere(now) ? zoneSwitchDate : day;
}

/** The last day of the habit's record: today, or the day on which it was archived. */
export const lastDayOf = (habit, now) => habit.endDate ?? todayFor(habit, now);

/** Whether `day` is in a break: the days between archiving a habit and picking it up again. */
const isInBreak = ({ breaks }, day) =>
  (breaks ?? []).some(({ firstDay, lastDay }) => day >= firstDay && day <= lastDay);

/** Whether this was the user's habit on `day`. It knows nothing of today, so a day to come counts. */
export const wasActiveOn = (habit, day) =>
  day >= habit.startDate && day <= (habit.endDate ?? day) && !isInBreak(habit, day);

/** The days from `first` to `last` on which the habit was active, as ranges. */
export const activeRanges = ({ startDate, endDate, breaks }, first, last) =>
  rangesAround(breaks ?? [], laterDay(startDate, first), earlierDay(endDate ?? last, last));

/** On how many of the days from `first` to `last`, both included, the habit was active. */
export const activeDaysBetween = (habit, first, last) => daysIn(activeRanges(habit, first, last));

/** Why `day` cannot take a new check-in, or null when it can. */
export function closedDayReason(habit, day, today) {
  if (habit.status !== 'active') return 'This habit is archived, so its days stay as they are.';
  if (day > today) return 'This day is still to come.';
  if (day < habit.startDate) return 'This day is before the habit began.';
  if (isInBreak(habit, day)) return 'The habit was in the Archive on this day, so nothing was due.';
  if (day < addDays(today, -BACKFILL_DAYS)) {
    return `A check-in can be added up to ${BACKFILL_DAYS} days back.`;
  }
  return null;
}

/** Whether `day` has no check-in and can still take one. */
export const isOpenDay = (habit, checkIns, day, today) =>
  !closedDayReason(habit, day, today) && !checkInOn(checkIns, day);
