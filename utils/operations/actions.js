import { presentObstacle } from '../coach/actions.js';
import { laterNameProblem } from '../later/names.js';
import { recordsAsOf } from '../records/asOf.js';
import { withChanges } from '../records/change.js';
import { preferenceOf, recordById } from '../records/select.js';
import { addCheckIn } from './checkIns.js';
import { setPlan } from './habitPlans.js';
import { editHabit } from './habits.js';
import { saveForLater } from './later.js';
import { setPreference } from './preferences.js';
import { Refusal } from './refusal.js';

// The ids of the latest replies whose actions arrived on this device. It is in no export, so a
// restored file cannot put an action on offer.
const OFFERED = 'offeredActions';
const MOST_OFFERED = 10;

/** Archiving is not here: its card opens the archive step, which asks first. */
const OPERATIONS = {
  plan: ({ text }) => [setPlan, { text, source: 'coach_suggestion' }],
  reminder: ({ time }) => [editHabit, { reminderTime: time }],
  'check-in': ({ localDate }) => [addCheckIn, { localDate }],
  later: ({ name }) => [saveForLater, { name }],
};

const offeredIn = (records) => preferenceOf(records, OFFERED) ?? [];

export const offerAction = (records, { id, action }) =>
  action
    ? setPreference(records, {
        id: OFFERED,
        value: [...offeredIn(records), id].slice(-MOST_OFFERED),
      })
    : records;

/** Why a message's action can no longer be taken, or null. */
export function whyClosed(records, message, now) {
  const { id, action } = message;
  return (
    presentObstacle(records, message, now) ??
    (action.type === 'later' ? laterNameProblem(records, action.name) : null) ??
    (offeredIn(records).includes(id) ? null : 'No longer on offer.')
  );
}

/** Does what a reply offered, through the operation that the screens use for it. */
export function takeAction(records, { messageId }, env) {
  const message = recordById(records, 'coachMessages', messageId);
  if (!message || message.actionTakenAt) return records;
  const obstacle = whyClosed(recordsAsOf(records, env.now), message, env.now);
  if (obstacle) throw new Refusal(obstacle);

  const [operation, input] = OPERATIONS[message.action.type](message.action);
  const done = operation(records, { habitId: message.habitId, ...input }, env);
  const actionTakenAt = new Date(env.now).toISOString();
  return { ...done, coachMessages: withChanges(done.coachMessages, messageId, { actionTakenAt }) };
}
