// Streaks over one habit's check-ins, which are unique and in order of `localDate`. So a stretch of
// the list is unbroken exactly when it spans as many days as it has entries, and a run's start can
// be found by halving, without visiting each day.
import { daysBetween } from '../days/arithmetic.js';
import { countThrough } from './lookup.js';

function lengthOfRunEndingAt(checkIns, end) {
  let low = 0;
  let high = end;
  while (low < high) {
    const middle = (low + high) >> 1;
    const span = daysBetween(checkIns[middle].localDate, checkIns[end].localDate);
    if (span === end - middle) high = middle;
    else low = middle + 1;
  }
  return end - low + 1;
}

/** The run that ends today or, while today is still open, yesterday. */
export function currentStreak(checkIns, today) {
  const last = countThrough(checkIns, today) - 1;
  if (last < 0 || daysBetween(checkIns[last].localDate, today) > 1) return 0;
  return lengthOfRunEndingAt(checkIns, last);
}

export function longestStreak(checkIns) {
  let longest = 0;
  for (let end = checkIns.length - 1; end >= longest; end -= 1) {
    const span = daysBetween(checkIns[end - longest].localDate, checkIns[end].localDate);
    if (span === longest) longest = lengthOfRunEndingAt(checkIns, end);
  }
  return longest;
}
