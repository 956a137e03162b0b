import { withChanges } from '../records/change.js';
import { habitById, recordById } from '../records/select.js';
import { COACH_REQUESTS } from '../requests/index.js';
import { openRequestById } from '../requests/queue.js';
import { offerAction } from './actions.js';
import { reviseMemories } from './memories.js';
import { declineInWords } from './proposals.js';
import { dropRequests } from './requests.js';

/** The habit keeps the date of a safety flag, so that deleting the reply does not lift it. */
function noteFlag(records, habitId, { safety }, now) {
  if (!safety) return records;
  const flaggedAt = new Date(now).toISOString();
  return { ...records, habits: withChanges(records.habits, habitId, { flaggedAt }) };
}

/** Likewise it keeps which follow-ups were told. */
function noteFollowUp(records, habitId, told) {
  if (!told) return records;
  const followedUp = { ...habitById(records, habitId).followedUp, [told.subject]: told.id };
  return { ...records, habits: withChanges(records.habits, habitId, { followedUp }) };
}

/** Adds the coach's answer to the thread, and marks the user's message as sent. */
export function answerMessage(records, { habitId, subjectId }, fields, { now, newId }) {
  const answer = {
    id: newId(),
    habitId,
    role: 'coach',
    status: 'sent',
    createdAt: new Date(now).toISOString(),
    replyTo: subjectId,
    ...fields,
  };
  const thread = withChanges(records.coachMessages, subjectId, { status: 'sent' });
  return noteFlag({ ...records, coachMessages: [...thread, answer] }, habitId, fields, now);
}

/** A reply as a record's fields, tied to the facts and the minimum that were sent. */
const tiedTo = ({ versionId, facts }, { evidence, proposal, ...fields }) => ({
  ...fields,
  evidence: [...new Set(evidence)].flatMap((id) => facts.filter((fact) => fact.id === id)),
  proposal: proposal && { ...proposal, minimumVersion: proposal.minimumVersion ?? null, versionId },
});

function answerChat(records, request, { remember, forget, declines, ...fields }, env) {
  const decided = declines ? declineInWords(records, request, env) : records;
  const answered = answerMessage(decided, request, fields, env);
  const offered = offerAction(answered, answered.coachMessages.at(-1));
  return reviseMemories(offered, { habitId: request.habitId, remember, forget }, env);
}

function fillIn(records, { type, habitId, subjectId }, fields, { now }) {
  const kind = COACH_REQUESTS[type].subjectKind;
  // An insight that was asked for again still holds the proposal that the user decided on.
  const proposal = recordById(records, kind, subjectId).proposal ?? fields.proposal;
  const changes = { ...fields, proposal, status: 'ready' };
  const filled = { ...records, [kind]: withChanges(records[kind], subjectId, changes) };
  return noteFlag(filled, habitId, fields, now);
}

/** Stores a reply that `readReply` has passed. One to a request that has since gone is dropped. */
export function storeAnswer(records, { id, reply }, env) {
  const request = openRequestById(records, id);
  if (!request) return records;
  const done = dropRequests(records, (other) => other === request);
  const store = request.type === 'chat' ? answerChat : fillIn;
  const { followedUp, ...fields } = reply;
  const stored = store(done, request, tiedTo(request.basis, fields), env);
  return noteFollowUp(stored, request.habitId, followedUp);
}
