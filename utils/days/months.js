// The months and years of a calendar. A year is a "YYYY" string.
import { checkInsBetween, countBefore } from '../checkIns/lookup.js';
import {
  addDays,
  addMonths,
  earlierDay,
  laterDay,
  monthOf,
  weekdayIndex,
  yearOf,
} from './arithmetic.js';
import { dayOfMonth } from './format.js';

const numbered = (prefix, length) =>
  Array.from({ length }, (_, index) => `${prefix}-${String(index + 1).padStart(2, '0')}`);

export const monthsOfYear = (year) => numbered(year, 12);

export const endOfMonth = (month) => addDays(`${addMonths(month, 1)}-01`, -1);

export const daysOfMonth = (month) => numbered(month, dayOfMonth(endOfMonth(month)));

/** The empty places before the 1st, in rows that start on the `weekdayIndex` `firstWeekday`. */
export const placesBefore = (month, firstWeekday) =>
  (weekdayIndex(`${month}-01`) - firstWeekday + 7) % 7;

export const checkInsInMonth = (checkIns, month) =>
  checkInsBetween(checkIns, `${month}-01`, endOfMonth(month));

export const checkInsInYear = (checkIns, year) =>
  checkInsBetween(checkIns, `${year}-01-01`, `${year}-12-31`);

/**
 * The months that a calendar turns to from `month`, each undefined at its end. They are those from
 * `first` to `last`, and any beyond them in which a wrong clock has put a check-in.
 */
export function monthsBeside(month, first, last, checkIns) {
  const [before, after] = [addMonths(month, -1), addMonths(month, 1)];
  const monthAt = (index) => checkIns[index] && monthOf(checkIns[index].localDate);
  const inOrder = (...months) => months.filter(Boolean).sort();
  return {
    previous: inOrder(
      month > first && earlierDay(before, last),
      monthAt(countBefore(checkIns, `${month}-01`) - 1),
    ).at(-1),
    next: inOrder(
      month < last && laterDay(after, first),
      monthAt(countBefore(checkIns, `${after}-01`)),
    ).at(0),
  };
}

/** The years that hold those months, oldest first. */
export function yearsOfCalendar(first, last, checkIns) {
  const years = [];
  let month = earlierDay(first, monthOf(checkIns[0]?.localDate ?? first));
  while (month) {
    years.push(yearOf(month));
    month = monthsBeside(`${yearOf(month)}-12`, first, last, checkIns).next;
  }
  return years;
}
