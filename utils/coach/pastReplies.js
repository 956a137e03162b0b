import { DAY_MS } from '../days/arithmetic.js';
import { without } from '../records/change.js';

/**
 * The records without the replies that were written or decided on over a day from now. Those stay
 * readable, but their declines and health flags would otherwise hold until that date and beyond.
 */
export function withPastRepliesOnly(records, now) {
  const isAhead = ({ createdAt, proposal, safety }) =>
    (proposal || safety) && Date.parse(proposal?.decidedAt ?? createdAt) > now + DAY_MS;
  return {
    ...records,
    coachMessages: without(records.coachMessages, isAhead),
    insights: without(records.insights, isAhead),
    weeklyReviews: without(records.weeklyReviews, isAhead),
  };
}
