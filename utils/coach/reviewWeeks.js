import { checkInsBetween } from '../checkIns/lookup.js';
import { addDays, mondayOf } from '../days/arithmetic.js';
import { todayFor } from '../days/habitDays.js';
import { checkInsOf, habitById, reviewsOf } from '../records/select.js';

export const CHECK_INS_FOR_A_REVIEW = 3;

/** The week just ended and up to three before it, oldest first. */
const WEEKS_AGO = [4, 3, 2, 1];

export const checkInsOfWeek = (records, habitId, weekStart) =>
  checkInsBetween(checkInsOf(records, habitId), weekStart, addDays(weekStart, 6));

/** The weeks that have ended since the habit's last review, oldest first. */
export function reviewsDue(records, habitId, now) {
  const habit = habitById(records, habitId);
  if (habit?.status !== 'active') return [];

  const thisWeek = mondayOf(todayFor(habit, now));
  const reviews = reviewsOf(records, habitId);
  return WEEKS_AGO.map((weeks) => addDays(thisWeek, -7 * weeks))
    .filter((weekStart) => weekStart >= mondayOf(habit.startDate))
    .filter((weekStart) => reviews.every((review) => review.weekStart < weekStart))
    .map((weekStart) => ({
      weekStart,
      enoughCheckIns: checkInsOfWeek(records, habitId, weekStart).length >= CHECK_INS_FOR_A_REVIEW,
    }));
}
