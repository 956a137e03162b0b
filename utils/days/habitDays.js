import { BACKFILL_DAYS } from '../../constants/limits.js';
import { addDays, laterDay } from './arithmetic.js';
import { dayAt } from './zones.js';

/** The habit's today. It never steps back past its first day or the day of a zone switch. */
export const todayFor = (habit, now) =>
  laterDay(dayAt(now, habit.timezone), habit.zoneSwitchDate ?? habit.startDate);

/** The last day of the habit's record: today, or the day on which it was archived. */
export const lastDayOf = (habit, now) => habit.endDate ?? todayFor(habit, now);

/** Why `day` cannot take a new check-in, or null when it can. */
export function closedDayReason(habit, day, today) {
  if (habit.status !== 'active') return 'This habit is archived, so its days stay as they are.';
  if (day > today) return 'This day is still to come.';
  if (day < habit.startDate) return 'This day is before the habit began.';
  if (day < addDays(today, -BACKFILL_DAYS)) {
    return `A check-in can be added up to ${BACKFILL_DAYS} days back.`;
  }
  return null;
}
