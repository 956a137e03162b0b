import { checkInOn } from '../checkIns/lookup.js';
import { formatDay } from '../days/format.js';
import { closedDayReason, todayFor } from '../days/habitDays.js';
import { recordsAsOf } from '../records/asOf.js';
import { checkInsOf, habitById } from '../records/select.js';

/** Why Done on the reminder for this habit and day can no longer count, or null when it can. */
export function staleReminderReason(stored, { habitId, localDate }, now) {
  const records = recordsAsOf(stored, now);
  const habit = habitById(records, habitId);
  if (!habit) return 'That reminder was for a habit that is no longer here.';
  if (habit.status !== 'active') {
    return `That reminder was for “${habit.name}”, which is now in your Archive.`;
  }
  if (checkInOn(checkInsOf(records, habitId), localDate)) return null;

  const today = todayFor(habit, now);
  const closed = closedDayReason(habit, localDate, today);
  return closed && `That reminder was for ${formatDay(localDate, today)}. ${closed}`;
}
