import { hintsFor } from '../coach/hints.js';
import { replyOnOffer } from '../coach/offer.js';
import { restraintsFor } from '../coach/proposals.js';
import { followsProposal } from '../minimum/change.js';
import { recordsAsOf } from '../records/asOf.js';
import { withChanges } from '../records/change.js';
import { coachRecordById, habitById, recordById, versionsOf } from '../records/select.js';

/** The proposal on this reply, while it can still be applied to the habit. */
export function offeredProposal(records, habitId, replyId, now) {
  const reply = replyId && replyOnOffer(recordsAsOf(records, now), habitId, now);
  return reply && reply.id === replyId ? reply.proposal : null;
}

/** Whether editing `habit` to `details` takes up the proposal on this reply. */
export function takesProposal(records, habit, replyId, details, now) {
  const proposal = offeredProposal(records, habit.id, replyId, now);
  return Boolean(proposal) && followsProposal(proposal, habit.minimumVersion, details);
}

/** The habit keeps its last two declines of each type, which is all that a rest depends on. */
function noteDecline(records, { type, versionId }, now) {
  const habit = habitById(records, recordById(records, 'habitVersions', versionId)?.habitId);
  if (!habit) return records;
  const known = habit.declines ?? [];
  const declines = [
    ...known.filter((decline) => decline.type !== type),
    ...known.filter((decline) => decline.type === type).slice(-1),
    { type, versionId, decidedAt: new Date(now).toISOString() },
  ];
  return { ...records, habits: withChanges(records.habits, habit.id, { declines }) };
}

/** Records that a reply's proposal was "applied" or "declined". The first decision stands. */
export function decideProposal(records, { replyId, outcome }, { now }) {
  const { kind, record: reply } = coachRecordById(records, replyId) ?? {};
  if (!reply?.proposal || reply.proposal.outcome) return records;
  const proposal = { ...reply.proposal, outcome, decidedAt: new Date(now).toISOString() };
  const decided = { ...records, [kind]: withChanges(records[kind], replyId, { proposal }) };
  return outcome === 'declined' ? noteDecline(decided, proposal, now) : decided;
}

/**
 * "Keep it as it is" declines what is on offer or, with nothing on offer, the change that the coach
 * would propose next.
 */
export function declineInWords(records, { habitId }, env) {
  const { now } = env;
  const counted = recordsAsOf(records, now);
  const reply = replyOnOffer(counted, habitId, now);
  if (reply) return decideProposal(records, { replyId: reply.id, outcome: 'declined' }, env);

  const type = hintsFor(counted, habitId, now).favours;
  const { declined } = restraintsFor(counted, habitId, now);
  if (type === 'none' || declined.includes(type)) return records;
  return noteDecline(records, { type, versionId: versionsOf(records, habitId).at(-1).id }, now);
}
