import { isOffered } from '../coach/proposals.js';
import { followsProposal } from '../minimum/change.js';
import { withChanges } from '../records/change.js';
import { coachRecordById } from '../records/select.js';

/** The proposal on this reply, while it can still be applied to the habit. */
export function offeredProposal(records, habitId, replyId) {
  const proposal = replyId && coachRecordById(records, replyId)?.record.proposal;
  return proposal && isOffered(proposal, records, habitId) ? proposal : null;
}

/** Whether editing `habit` to `details` takes up the proposal on this reply. */
export function takesProposal(records, habit, replyId, details) {
  const proposal = offeredProposal(records, habit.id, replyId);
  return Boolean(proposal) && followsProposal(proposal, habit.minimumVersion, details);
}

/** Records that a reply's proposal was "applied" or "declined". The first decision stands. */
export function decideProposal(records, { replyId, outcome }, { now }) {
  const { kind, record: reply } = coachRecordById(records, replyId) ?? {};
  if (!reply?.proposal || reply.proposal.outcome) return records;
  const proposal = { ...reply.proposal, outcome, decidedAt: new Date(now).toISOString() };
  return { ...records, [kind]: withChanges(records[kind], replyId, { proposal }) };
}
