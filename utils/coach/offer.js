// The one rule for which proposal is on offer, whether chat, an insight or a review made it.
import { isHard } from '../checkIns/difficulty.js';
import { checkInsOf, habitById, versionsOf } from '../records/select.js';
import { lastFlagTime, proposingReplies, restOf, timeOf } from './restraints.js';

function newestProposing(records, habitId, now) {
  const timeMade = ({ createdAt }) => timeOf(createdAt, now);
  const version = versionsOf(records, habitId).at(-1);
  return proposingReplies(records)
    .filter(({ proposal }) => proposal.versionId === version.id)
    .sort((a, b) => timeMade(a) - timeMade(b))
    .at(-1);
}

function lapseOfLarger(records, habitId, made, now) {
  const flagged = lastFlagTime(records, habitId, now);
  if (flagged && flagged >= made) return 'health';
  const hardDay = checkInsOf(records, habitId).findLast(({ difficulty }) => isHard(difficulty));
  return timeOf(hardDay?.createdAt, now) > made ? 'hard-day' : null;
}

/**
 * Why a reply's proposal is not on offer, or null while it is: "applied", "declined" (here or on
 * another reply), "outdated" (the habit or its minimum has changed), "replaced" (by a newer one)
 * or, for a larger minimum, "health" or "hard-day" since it was made.
 */
export function lapseOf({ id, role, proposal, createdAt }, records, habitId, now) {
  if (proposal.outcome) return proposal.outcome;
  const isActive = habitById(records, habitId)?.status === 'active';
  if (!isActive || proposal.versionId !== versionsOf(records, habitId).at(-1).id) return 'outdated';
  if (newestProposing(records, habitId, now)?.id !== id) return 'replaced';

  const made = timeOf(createdAt, now);
  const rest = restOf(records, habitId, proposal.type, now);
  // Only in chat can someone ask for a change that is resting.
  if (made < (role === 'coach' ? rest.from : rest.until)) return 'declined';
  return proposal.type === 'expand' ? lapseOfLarger(records, habitId, made, now) : null;
}

/** The message, insight or review whose proposal is on offer, or null. */
export function replyOnOffer(records, habitId, now) {
  const newest = newestProposing(records, habitId, now);
  return newest && !lapseOf(newest, records, habitId, now) ? newest : null;
}
