// What earlier insights and reviews said, so that the next can say something else.
import { addDays } from '../days/arithmetic.js';
import { todayFor } from '../days/habitDays.js';
import { checkInsOf, habitById, reviewsOf, versionsOf } from '../records/select.js';
import { MAX_COUNT } from './limits.js';
import { PROPOSAL_TYPES } from './proposals.js';

const LOOKS_BACK_ON = { checkIns: 365, reviews: 52 };

/** How many insights or reviews go by before one of them proposes the same change again. */
const QUIET_FOR = { insight: { shrink: 6, expand: 27 }, review: { shrink: 2, expand: 3 } };

/** Someone who has just found a size that works is not at once urged to raise it. */
const SETTLING_DAYS = 21;

const inOrderWritten = (replies) =>
  replies
    .filter(({ status, tooFewCheckIns }) => status === 'ready' && !tooFewCheckIns)
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));

/** About a year of what was written for the habit, oldest first, by type of request. */
export function writtenSoFar(records, habitId) {
  const recent = checkInsOf(records, habitId).slice(-LOOKS_BACK_ON.checkIns);
  const ids = new Set(recent.map(({ id }) => id));
  return {
    insight: inOrderWritten(records.insights.filter(({ checkInId }) => ids.has(checkInId))),
    review: inOrderWritten(reviewsOf(records, habitId).slice(-LOOKS_BACK_ON.reviews)),
  };
}

/** Each id from their `said` once, the one used most recently last. */
export function saidIn({ insight, review }) {
  const ids = inOrderWritten([...review, ...insight]).flatMap(({ said }) => said ?? []);
  return [...new Set(ids.reverse())].slice(0, MAX_COUNT.saidBefore).reverse();
}

/** The changes that it is too soon for this `type` of request to propose. */
export function restingChanges(records, { type, habitId, written }, now) {
  const versions = versionsOf(records, habitId);
  const { id: versionId, localDate } = versions.at(-1);
  const isSettling =
    versions.length > 1 &&
    todayFor(habitById(records, habitId), now) < addDays(localDate, SETTLING_DAYS);
  const wasProposed = (change) =>
    written[type]
      .slice(-QUIET_FOR[type][change])
      .some(({ proposal }) => proposal?.type === change && proposal.versionId === versionId);
  return PROPOSAL_TYPES.filter(
    (change) => wasProposed(change) || (change === 'expand' && isSettling),
  );
}
