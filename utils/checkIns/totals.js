// The figures under the calendar, each `{ value, name }`. None is ever a zero, which would read as
// a reproach.
import { monthName } from '../days/format.js';
import { checkInsInMonth, checkInsInYear } from '../days/months.js';
import { formatDifficulty } from '../minimum/comparison.js';
import { averageDifficulty } from './difficulty.js';
import { longestStreak } from './streaks.js';

const daysIn = (period, { length }) => ({
  value: length,
  name: `${length === 1 ? 'day' : 'days'} in ${period}`,
});

export function monthTotals(checkIns, month) {
  const done = checkInsInMonth(checkIns, month);
  const difficulty = averageDifficulty(done);
  return [
    daysIn(monthName(month), done),
    daysIn('all', checkIns),
    { value: difficulty && formatDifficulty(difficulty), name: 'difficulty' },
  ].filter(({ value }) => value);
}

export function yearTotals(checkIns, year) {
  const done = checkInsInYear(checkIns, year);
  return [
    daysIn(year, done),
    { value: longestStreak(done), name: `longest streak in ${year}` },
  ].filter(({ value }) => value);
}
