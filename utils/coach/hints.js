import { averageDifficulty, isEasy, isHard } from '../checkIns/difficulty.js';
import { checkInOn, checkInsBetween, checkInsThrough, countBefore } from '../checkIns/lookup.js';
import { currentStreak } from '../checkIns/streaks.js';
import { firstDayOf } from '../checkIns/version.js';
import { addDays, laterDay } from '../days/arithmetic.js';
import { activeDaysBetween, activeRanges, lastDayOf } from '../days/habitDays.js';
import { checkInsOf, habitById, versionsOf } from '../records/select.js';

const WINDOW = 7;
const SHRINK_FROM_MISSED_DAYS = 3;
const EXPAND_FROM_STREAK = 7;

function figuresOf(habit, checkIns, firstDay, lastDay) {
  const latest = checkIns.slice(-WINDOW);
  const windowStart = laterDay(firstDay, addDays(lastDay, 1 - WINDOW));
  const daysCounted = activeDaysBetween(habit, windowStart, lastDay);
  return {
    averageDifficulty: averageDifficulty(latest),
    ratedCheckIns: latest.filter((checkIn) => checkIn.difficulty != null).length,
    daysCounted,
    missedDays: daysCounted - checkInsBetween(checkIns, windowStart, lastDay).length,
    streak: checkInOn(checkIns, lastDay) ? currentStreak(checkIns, lastDay) : 0,
  };
}

function favouredBy({ averageDifficulty: average, missedDays, streak }) {
  if (missedDays >= SHRINK_FROM_MISSED_DAYS || isHard(average)) return 'shrink';
  return isEasy(average) && streak >= EXPAND_FROM_STREAK ? 'expand' : 'none';
}

/** The hints as they stood when `lastDay` was over. */
export function hintsThrough(records, habitId, lastDay) {
  const habit = habitById(records, habitId);
  const checkIns = checkInsThrough(checkInsOf(records, habitId), lastDay);
  // A habit that was picked up again starts afresh, so its last days never reach across a break.
  const since = activeRanges(habit, habit.startDate, lastDay).at(-1)?.firstDay ?? habit.startDate;
  const figures = figuresOf(habit, checkIns, since, lastDay);

  const versions = versionsOf(records, habitId);
  const firstDay = firstDayOf(versions.at(-1), versions, checkIns);
  const underVersion = checkIns.slice(countBefore(checkIns, firstDay));
  const own = figuresOf(habit, underVersion, laterDay(firstDay, since), lastDay);

  return {
    ...figures,
    daysOnMinimum: activeDaysBetween(habit, firstDay, lastDay),
    // Days spent on an earlier minimum are no reason to change this one, nor to keep it.
    favours: favouredBy(own),
  };
}

/** Today once it is done, and until then yesterday: an open day counts neither way. */
export function lastSettledDay(records, habitId, now) {
  const today = lastDayOf(habitById(records, habitId), now);
  return checkInOn(checkInsOf(records, habitId), today) ? today : addDays(today, -1);
}

/**
 * The figures behind a suggestion to resize the minimum: the mean difficulty of the last 7
 * check-ins (null when none is rated), the days missed of the last 7, the streak, how many days the
 * current minimum has had, and what they favour: "shrink", "expand" or "none".
 */
export const hintsFor = (records, habitId, now) =>
  hintsThrough(records, habitId, lastSettledDay(records, habitId, now));
