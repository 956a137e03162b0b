import { checkInsOf, messagesOf, reviewsOf } from '../records/select.js';

/** Whether the habit has a message, a review or an insight, which stay readable without premium. */
export function hasCoachHistory(records, habitId) {
  if (messagesOf(records, habitId).length + reviewsOf(records, habitId).length > 0) return true;
  if (records.insights.length === 0) return false;
  const checkInIds = new Set(records.insights.map(({ checkInId }) => checkInId));
  return checkInsOf(records, habitId).some(({ id }) => checkInIds.has(id));
}
