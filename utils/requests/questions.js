import { sendableRecords } from '../account/sendable.js';
import { earlierHabitFact } from '../coach/earlierHabit.js';
import { MAX_COUNT } from '../coach/limits.js';
import { recordsAsOf } from '../records/asOf.js';
import { recordById, versionsOf } from '../records/select.js';
import { COACH_REQUESTS } from './index.js';

/** What a request sends now, and the `basis` that its reply will be read against. */
export function questionFor(records, { type, userId, habitId, subjectId }, now) {
  const { subjectKind, bodyFor } = COACH_REQUESTS[type];
  const sendable = sendableRecords(recordsAsOf(records, now), { userId, habitId });
  const asked = bodyFor(sendable, recordById(records, subjectKind, subjectId), now);
  const facts = [...asked.facts, earlierHabitFact(sendable, habitId)].filter(Boolean);
  const body = { ...asked, facts: facts.slice(0, MAX_COUNT.facts) };
  const basis = {
    versionId: versionsOf(records, habitId).at(-1).id,
    facts: body.facts.map(({ id, label }) => ({ id, label })),
  };
  return { body, basis };
}
