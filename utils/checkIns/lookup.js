// Searches in one habit's check-ins, which are in order of `localDate`.
import { addDays } from '../days/arithmetic.js';

/** How many of the check-ins are earlier than `day`. */
export function countBefore(checkIns, day) {
  let low = 0;
  let high = checkIns.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (checkIns[middle].localDate < day) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** How many of the check-ins are on or before `day`. */
export const countThrough = (checkIns, day) => countBefore(checkIns, addDays(day, 1));

/** The check-ins up to and including `day`. The same array when that is all of them. */
export const checkInsThrough = (checkIns, day) =>
  checkIns.at(-1)?.localDate > day ? checkIns.slice(0, countThrough(checkIns, day)) : checkIns;

export function checkInOn(checkIns, day) {
  const candidate = checkIns[countBefore(checkIns, day)];
  return candidate?.localDate === day ? candidate : undefined;
}

/** The check-ins from `first` to `last`, both included. */
export const checkInsBetween = (checkIns, first, last) =>
  checkIns.slice(countBefore(checkIns, first), countThrough(checkIns, last));
