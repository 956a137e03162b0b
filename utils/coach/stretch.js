// How a stretch of days went.
import { averageDifficulty } from '../checkIns/difficulty.js';
import { checkInsBetween } from '../checkIns/lookup.js';
import { activeDaysBetween } from '../days/habitDays.js';
import { checkInsOf, habitById } from '../records/select.js';
import { countOf } from '../text/words.js';
import { atDifficulty, toTenths } from './fact.js';

export function stretchOf(records, habitId, firstDay, lastDay) {
  const done = checkInsBetween(checkInsOf(records, habitId), firstDay, lastDay);
  return {
    daysDone: done.length,
    days: activeDaysBetween(habitById(records, habitId), firstDay, lastDay),
    averageDifficulty: toTenths(averageDifficulty(done)),
  };
}

/** Five days a week or more. */
export const hasMostDays = ({ daysDone, days }) => 7 * daysDone >= 5 * days;

/** "6 of 7 days" */
export const shareOf = ({ daysDone, days }) => `${daysDone} of ${countOf(days, 'day')}`;

/** "6 of 7 days, at an average difficulty of 2.3" */
export const stretchInWords = (stretch) =>
  shareOf(stretch) + atDifficulty(stretch.averageDifficulty);
