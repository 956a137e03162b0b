// Facts about days done and how hard they were.
import { TIMES_OF_DAY } from '../../constants/checkIn.js';
import { averageDifficulty } from '../checkIns/difficulty.js';
import { longestStreak } from '../checkIns/streaks.js';
import { knownTimeOfDay } from '../checkIns/timeOfDay.js';
import { addDays, daysBetween } from '../days/arithmetic.js';
import { formatDay, formatDayRange } from '../days/format.js';
import { activeDaysBetween } from '../days/habitDays.js';
import { countOf } from '../text/words.js';
import { atDifficulty, fact, toTenths } from './fact.js';
import { goesAgainstRatings } from './minimumFeel.js';
import { AT_TIME } from './patternDays.js';
import { TRIAL_DAYS } from './proposals.js';

const CHECK_INS_FOR_USUAL_TIME = { least: 3, most: 28 };

export function streakFact({ streak }, checkIns, today) {
  const last = checkIns.at(-1);
  const doneToday = last?.localDate === today;
  const daysSinceLast = last ? Math.max(0, daysBetween(last.localDate, today)) : null;
  const data = { days: streak, doneToday, daysSinceLast };
  if (streak > 0) {
    const status = doneToday ? 'Today is done.' : 'Today is still open.';
    const sentence = `Your current streak is ${countOf(streak, 'day')}. ${status}`;
    return fact('streak', `${streak}-day streak`, sentence, data);
  }
  const latest = last ? ` The last one was on ${formatDay(last.localDate, today)}.` : '';
  return fact('streak', 'A fresh start', `A streak starts with your next check-in.${latest}`, data);
}

export function longestStreakFact(checkIns) {
  const days = longestStreak(checkIns);
  if (days === 0) return null;
  const sentence = `Your longest streak is ${countOf(days, 'day')}.`;
  return fact('longest-streak', `Longest streak ${days}`, sentence, { days });
}

export function totalFact(habit, checkIns, lastDay, today) {
  const daysDone = checkIns.length;
  const days = Math.max(daysDone, activeDaysBetween(habit, habit.startDate, lastDay));
  const began = formatDay(habit.startDate, today);
  const aside = habit.breaks?.length ? ', not counting its time in the Archive' : '';
  const sentence =
    daysDone === 0
      ? `You began on ${began}, and the first check-in is still to come.`
      : `You have checked in on ${daysDone} of ${countOf(days, 'day')} since you began on ${began}${aside}.`;
  return fact('total', `${countOf(daysDone, 'day')} done`, sentence, { daysDone, days });
}

/** Of `own`, the current minimum's ratings. Until it has one, of those from before the change. */
export function recentDifficultyFact(hints, own) {
  const beforeChange = own.length === 0;
  const mean = beforeChange ? hints.averageDifficulty : averageDifficulty(own);
  if (mean === null) return null;
  const checkIns = beforeChange ? hints.ratedCheckIns : own.length;
  const when = beforeChange ? ', before the minimum changed' : '';
  return fact(
    'recent-difficulty',
    `Difficulty ${mean.toFixed(1)} over the last ${checkIns}`,
    `Difficulty averaged ${mean.toFixed(1)} out of 5 over your last ${countOf(checkIns, 'rated check-in')}${when}.`,
    { average: toTenths(mean), checkIns, ...(beforeChange && { beforeChange }) },
  );
}

export function recentDaysFact({ daysCounted: days, missedDays }) {
  if (days === 0) return null;
  const daysDone = days - missedDays;
  const share = `${daysDone} of the last ${countOf(days, 'day')}`;
  return fact('recent-days', share, `You checked in on ${share}.`, { daysDone, days });
}

const HINT_WORDS = {
  shrink: ['A smaller minimum may fit', 'Recent days suggest that a smaller minimum would fit.'],
  expand: ['Room for a little more', 'Recent days suggest that there is room for a little more.'],
};

export function hintFact({ favours, daysOnMinimum }, feel) {
  if (favours === 'none' || daysOnMinimum < TRIAL_DAYS) return null;
  if (goesAgainstRatings(favours, feel)) return null;
  return fact('hint', ...HINT_WORDS[favours], { favours });
}

export function usualTimeFact(checkIns) {
  const times = checkIns.slice(-CHECK_INS_FOR_USUAL_TIME.most).map(knownTimeOfDay).filter(Boolean);
  const countAt = (timeOfDay) => times.filter((time) => time === timeOfDay).length;
  const timeOfDay = TIMES_OF_DAY.find((time) => countAt(time) > times.length / 2);
  if (!timeOfDay || times.length < CHECK_INS_FOR_USUAL_TIME.least) return null;
  const count = countAt(timeOfDay);
  return fact(
    'usual-time',
    `Usually ${AT_TIME[timeOfDay]}`,
    `${count} of your last ${times.length} check-ins were ${AT_TIME[timeOfDay]}.`,
    { timeOfDay, count, checkIns: times.length },
  );
}

/** One week's days and difficulty, or null when the habit was not active in it. */
export function weekFact(id, habit, weekStart, checkIns) {
  const weekEnd = addDays(weekStart, 6);
  const days = activeDaysBetween(habit, weekStart, weekEnd);
  if (days === 0) return null;
  const mean = averageDifficulty(checkIns);
  const range = formatDayRange(weekStart, weekEnd, weekEnd);
  const share = `${checkIns.length} of ${countOf(days, 'day')}`;
  return fact(
    id,
    `${share}, ${range}`,
    `From ${range} you checked in on ${share}${atDifficulty(mean)}.`,
    { daysDone: checkIns.length, days, averageDifficulty: toTenths(mean) },
  );
}
