// A range is `{firstDay, lastDay}`, both included. A list of them is in order and has no overlap.
import { addDays, daysBetween, earlierDay, laterDay } from './arithmetic.js';

export const daysIn = (ranges) =>
  ranges.reduce((sum, { firstDay, lastDay }) => sum + daysBetween(firstDay, lastDay) + 1, 0);

/** The parts of `ranges` that lie from `first` to `last`. */
export const rangesWithin = (ranges, first, last) =>
  ranges
    .map(({ firstDay, lastDay }) => ({
      firstDay: laterDay(firstDay, first),
      lastDay: earlierDay(lastDay, last),
    }))
    .filter(({ firstDay, lastDay }) => firstDay <= lastDay);

/** The days from `first` to `last` that are in none of `gaps`. */
export function rangesAround(gaps, first, last) {
  const starts = [first, ...gaps.map(({ lastDay }) => addDays(lastDay, 1))];
  const ends = [...gaps.map(({ firstDay }) => addDays(firstDay, -1)), last];
  const ranges = starts.map((firstDay, index) => ({ firstDay, lastDay: ends[index] }));
  return rangesWithin(ranges, first, last);
}

/** The same days, with ranges that touch made into one. */
export function joined(ranges) {
  const whole = [];
  for (const { firstDay, lastDay } of ranges) {
    const touches = whole.at(-1)?.lastDay === addDays(firstDay, -1);
    whole.push({ firstDay: touches ? whole.pop().firstDay : firstDay, lastDay });
  }
  return whole;
}

/** The day at `index` among the days of `ranges`, counting from 0. Undefined past their end. */
export function nthDay(ranges, index) {
  let left = index;
  for (const range of ranges) {
    const length = daysIn([range]);
    if (left < length) return addDays(range.firstDay, left);
    left -= length;
  }
  return undefined;
}
