import { checkInsOf, habitById, messagesOf, reviewsOf, versionsOf } from '../records/select.js';
import { DAY_MS } from '../days/arithmetic.js';

export const PROPOSAL_TYPES = ['shrink', 'expand'];

/** A minimum gets this many days before the coach proposes to change it. */
export const TRIAL_DAYS = 3;

const DECLINE_HOLDS_FOR_MS = 7 * DAY_MS;
const HEALTH_FLAG_HOLDS_FOR_MS = 14 * DAY_MS;

/** Whether the user can still apply or decline a stored proposal. */
export function isOffered(proposal, records, habitId) {
  if (!proposal || proposal.outcome) return false;
  if (habitById(records, habitId)?.status !== 'active') return false;
  return proposal.versionId === versionsOf(records, habitId).at(-1).id;
}

/** The habit's messages, insights and reviews that pass `test`. */
function repliesWhere(records, habitId, test) {
  const checkInIds = new Set(checkInsOf(records, habitId).map((checkIn) => checkIn.id));
  return [
    ...messagesOf(records, habitId).filter(test),
    ...reviewsOf(records, habitId).filter(test),
    ...records.insights.filter((insight) => test(insight) && checkInIds.has(insight.checkInId)),
  ];
}

/** The proposals that were applied or declined, latest decision first, each with a `decidedAt`. */
export const decisionsOf = (records, habitId) =>
  repliesWhere(records, habitId, (reply) => reply.proposal?.outcome)
    .map(({ proposal, createdAt }) => ({ ...proposal, decidedAt: proposal.decidedAt ?? createdAt }))
    .sort((a, b) => Date.parse(b.decidedAt) - Date.parse(a.decidedAt));

/** What a request must say about the past for `allowedProposals` to be decided from it. */
export function restraintsFor(records, habitId, now) {
  const declines = decisionsOf(records, habitId).filter(
    ({ outcome, decidedAt }) =>
      outcome === 'declined' && now - Date.parse(decidedAt) < DECLINE_HOLDS_FOR_MS,
  );
  const flagged = repliesWhere(records, habitId, (reply) => reply.safety);
  return {
    declined: PROPOSAL_TYPES.filter((type) => declines.some((decline) => decline.type === type)),
    healthFlag: flagged.some(
      ({ createdAt }) => now - Date.parse(createdAt) < HEALTH_FLAG_HOLDS_FOR_MS,
    ),
  };
}

/**
 * Why a request rules out a proposal of `type`: "too-early", "declined", "health", or null. The
 * backend adds `asksForSmaller` to the body when that is how the message reads.
 */
export function proposalObstacle(body, type) {
  if (body.habit && body.asksForSmaller && type === 'shrink') return null;
  if (!body.habit || !body.hints || body.hints.daysOnMinimum < TRIAL_DAYS) return 'too-early';
  if (body.declined.includes(type)) return 'declined';
  return type === 'expand' && body.healthFlag ? 'health' : null;
}

/** The types that a coach may propose in its reply to a request. */
export const allowedProposals = (body) =>
  PROPOSAL_TYPES.filter((type) => proposalObstacle(body, type) === null);
