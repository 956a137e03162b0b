import { withPastRepliesOnly } from '../coach/pastReplies.js';
import { restraintsFor } from '../coach/proposals.js';
import { recordsAsOf } from '../records/asOf.js';
import { without } from '../records/change.js';
import { recordById, versionsOf } from '../records/select.js';
import { COACH_REQUESTS } from './index.js';
import { isOpen } from './queue.js';

/** A message that waits for another account must not go out as part of this one's conversation. */
function withoutHeldMessages(records, userId) {
  const held = records.requests.filter((request) => request.userId !== userId && isOpen(request));
  if (held.length === 0) return records;
  const isHeld = ({ id }) => held.some(({ subjectId }) => subjectId === id);
  return { ...records, coachMessages: without(records.coachMessages, isHeld) };
}

/** What a request sends now, and the `basis` that its reply will be read against. */
export function questionFor(records, { type, userId, habitId, subjectId }, now) {
  const { subjectKind, bodyFor } = COACH_REQUESTS[type];
  const subject = recordById(records, subjectKind, subjectId);
  const counted = recordsAsOf(records, now);
  const body = {
    ...bodyFor(withoutHeldMessages(counted, userId), subject, now),
    ...restraintsFor(withPastRepliesOnly(counted, now), habitId, now),
  };
  const basis = {
    versionId: versionsOf(records, habitId).at(-1).id,
    facts: body.facts.map(({ id, label }) => ({ id, label })),
  };
  return { body, basis };
}
