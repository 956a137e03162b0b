import { checkInsBetween } from '../checkIns/lookup.js';
import { addDays, mondayOf } from '../days/arithmetic.js';
import { activeDaysBetween, todayFor } from '../days/habitDays.js';
import { OPENED_REVIEW } from '../records/definitions/preferences.js';
import { checkInsOf, habitById, preferenceOf, reviewsOf } from '../records/select.js';

export const CHECK_INS_FOR_A_REVIEW = 3;

/** The week just ended and up to three before it, oldest first. */
const WEEKS_AGO = [4, 3, 2, 1];

export const checkInsOfWeek = (records, habitId, weekStart) =>
  checkInsBetween(checkInsOf(records, habitId), weekStart, addDays(weekStart, 6));

/**
 * Whether a clock that was ahead had the review written before its week was over. That shows in
 * check-ins which it did not see although they are stamped earlier than it.
 */
function wasPremature({ createdAt, checkInsSeen }, checkIns) {
  const seen = checkInsSeen ?? Infinity;
  return (
    checkIns.filter((each) => Date.parse(each.createdAt) < Date.parse(createdAt)).length > seen
  );
}

/**
 * The habit's active weeks that have ended since its last review, oldest first. A premature review
 * is due again, unless the user has decided on its proposal.
 */
export function reviewsDue(records, habitId, now) {
  const habit = habitById(records, habitId);
  if (habit?.status !== 'active') return [];

  const reviews = reviewsOf(records, habitId);
  function isDue(weekStart) {
    const own = reviews.findLast((review) => review.weekStart === weekStart);
    if (!own) return reviews.every((review) => review.weekStart < weekStart);
    const checkIns = checkInsOfWeek(records, habitId, weekStart);
    // Days that were added since may have made up the number.
    if (own.tooFewCheckIns) return checkIns.length >= CHECK_INS_FOR_A_REVIEW;
    return !own.proposal?.outcome && wasPremature(own, checkIns);
  }

  const thisWeek = mondayOf(todayFor(habit, now));
  return WEEKS_AGO.map((weeks) => addDays(thisWeek, -7 * weeks))
    .filter((weekStart) => activeDaysBetween(habit, weekStart, addDays(weekStart, 6)) > 0)
    .filter(isDue)
    .map((weekStart) => ({
      weekStart,
      enoughCheckIns: checkInsOfWeek(records, habitId, weekStart).length >= CHECK_INS_FOR_A_REVIEW,
    }));
}

/** The review of the week just ended, once it is written and until it has been opened. */
export function unopenedReview(records, habitId, today) {
  const lastWeek = addDays(mondayOf(today), -7);
  const review = reviewsOf(records, habitId).findLast(({ weekStart }) => weekStart === lastWeek);
  const isWritten = review?.status === 'ready' && !review.tooFewCheckIns;
  return isWritten && review.id !== preferenceOf(records, OPENED_REVIEW) ? review : null;
}
