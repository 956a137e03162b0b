import { BACKFILL_DAYS } from '../../constants/limits.js';
import { addDays } from '../days/arithmetic.js';
import { formatDay } from '../days/format.js';
import { closedDayReason } from '../days/habitDays.js';

function wayBack(habit, day, today) {
  if (day > today) return 'You can check in again when that day comes.';
  const closed = closedDayReason(habit, day, today);
  if (closed) return `This day can’t be added back. ${closed}`;
  const lastChance = addDays(day, BACKFILL_DAYS);
  const deadline = lastChance === today ? 'the end of today' : formatDay(lastChance, today);
  return `You can add this day again until ${deadline}.`;
}

/** What to ask before a check-in is deleted: what goes with it, and whether it can come back. */
export function removalQuestion(habit, { localDate, note }, today) {
  const outlook = wayBack(habit, localDate, today);
  return {
    title: 'Delete this check-in?',
    message: note ? `Its note goes with it. ${outlook}` : outlook,
    action: 'Delete',
    destructive: true,
  };
}
