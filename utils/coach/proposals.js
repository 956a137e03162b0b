import { DAY_MS } from '../days/arithmetic.js';
import { feelOfMinimum, goesAgainstRatings } from './minimumFeel.js';
import { lastFlagTime, restOf } from './restraints.js';

export const PROPOSAL_TYPES = ['shrink', 'expand'];

/** A minimum gets this many days before the coach proposes to change it. */
export const TRIAL_DAYS = 3;

const HEALTH_FLAG_DAYS = 14;

/** What a request must say for `proposalObstacle` to be decided from it. */
export const restraintsFor = (records, habitId, now) => ({
  declined: PROPOSAL_TYPES.filter((type) => now < restOf(records, habitId, type, now).until),
  healthFlag: now - lastFlagTime(records, habitId, now) < HEALTH_FLAG_DAYS * DAY_MS,
  minimumFeels: feelOfMinimum(records, habitId),
});

/**
 * Why a request rules out a proposal of `type`: "too-early", "declined", "resting", "health",
 * "ratings", or null. The backend adds `asksForSmaller` when that is how the message reads.
 */
export function proposalObstacle(body, type) {
  if (body.habit && body.asksForSmaller && type === 'shrink') return null;
  if (!body.habit || !body.hints || body.hints.daysOnMinimum < TRIAL_DAYS) return 'too-early';
  if (body.declined.includes(type)) return 'declined';
  if (body.resting?.includes(type)) return 'resting';
  if (type === 'expand' && body.healthFlag) return 'health';
  return goesAgainstRatings(type, body.minimumFeels) ? 'ratings' : null;
}

/** The types that a coach may propose in its reply to a request. */
export const allowedProposals = (body) =>
  PROPOSAL_TYPES.filter((type) => proposalObstacle(body, type) === null);
