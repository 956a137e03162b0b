import { monthOf, weekdayIndex, yearOf } from './arithmetic.js';

// The app's copy is English, and Intl is slow on Hermes, so the names are listed here.
export const WEEKDAYS = 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' ');

export const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

export const dayOfMonth = (day) => Number(day.slice(8));

export const monthName = (dayOrMonth) => MONTHS[dayOrMonth.slice(5, 7) - 1];

export const weekdayName = (day) => WEEKDAYS[weekdayIndex(day)];

/** "December 2026" */
export const formatMonth = (month) => `${monthName(month)} ${yearOf(month)}`;

/** "6 January", with the year unless it is the year of `today`. */
export function formatDay(day, today = '') {
  const year = yearOf(day) === yearOf(today) ? '' : ` ${yearOf(day)}`;
  return `${dayOfMonth(day)} ${monthName(day)}${year}`;
}

/** "Wednesday, 6 January" */
export const formatDayInFull = (day, today) => `${weekdayName(day)}, ${formatDay(day, today)}`;

/** "7 to 24 December" */
export function formatDayRange(first, last, today) {
  if (first === last) return formatDay(first, today);
  if (yearOf(first) !== yearOf(last)) return `${formatDay(first)} to ${formatDay(last)}`;
  const start = monthOf(first) === monthOf(last) ? dayOfMonth(first) : formatDay(first, last);
  return `${start} to ${formatDay(last, today)}`;
}

/** "7 to 24 December, with a break", when the days lie in more than one of `ranges`. */
export function withBreaks(dates, ranges) {
  const count = ranges.length - 1;
  return count > 0 ? `${dates}, with ${count === 1 ? 'a break' : `${count} breaks`}` : dates;
}
