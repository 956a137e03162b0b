import { chatBody, insightBody, reviewBody } from '../coach/context.js';
import { without } from '../records/change.js';
import { replyById, versionsOf } from '../records/select.js';
import { isOpen } from './queue.js';

/** A message that waits for another account must not go out as part of this one's conversation. */
function withoutHeldMessages(records, userId) {
  const held = records.requests.filter((request) => request.userId !== userId && isOpen(request));
  if (held.length === 0) return records;
  const isHeld = ({ id }) => held.some(({ replyId }) => replyId === id);
  return { ...records, coachMessages: without(records.coachMessages, isHeld) };
}

const BODIES = {
  chat: (records, { id }, now) => chatBody(records, id, now),
  insight: (records, { checkInId }, now) => insightBody(records, checkInId, now),
  review: (records, { habitId, weekStart }, now) => reviewBody(records, habitId, weekStart, now),
};

/** What a request sends now, and the `basis` that its reply will be read against. */
export function questionFor(records, { kind, userId, habitId, replyId }, now) {
  const { reply } = replyById(records, replyId);
  const body = BODIES[kind](withoutHeldMessages(records, userId), reply, now);
  const basis = {
    versionId: versionsOf(records, habitId).at(-1).id,
    facts: body.facts.map(({ id, label }) => ({ id, label })),
  };
  return { body, basis };
}
