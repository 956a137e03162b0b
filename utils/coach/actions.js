// An action is something that a chat reply offers to do. It happens only when the user taps it.
import { BACKFILL_DAYS, MAX_LENGTH } from '../../constants/limits.js';
import { addDays, daysFrom } from '../days/arithmetic.js';
import { isOpenDay, todayFor } from '../days/habitDays.js';
import { isSameName } from '../later/names.js';
import { checkInsOf, habitById, planTextOf } from '../records/select.js';

/** For each type: its own fields, and what can rule it out, in words for the user. */
const ACTIONS = {
  plan: {
    fields: ({ filledText }) => ({ text: filledText(MAX_LENGTH.plan) }),
    obstacle: ({ text }, { habit }) =>
      isSameName(text, habit.plan ?? '') && 'That is already your plan.',
  },
  reminder: {
    fields: ({ clockTime }) => ({ time: clockTime }),
    obstacle: ({ time }, { reminderTime }) =>
      time === reminderTime && 'Your reminder is already set for then.',
  },
  'check-in': {
    fields: ({ day }) => ({ localDate: day }),
    obstacle: ({ localDate }, { openDays }) =>
      !openDays.includes(localDate) &&
      'That day already has a check-in, or can no longer take one.',
  },
  later: {
    fields: ({ filledText }) => ({ name: filledText(MAX_LENGTH.name) }),
    obstacle: ({ name }, { habit }) => isSameName(name, habit.name) && 'That is your habit now.',
  },
  archive: { fields: () => ({}), obstacle: () => null },
};

export const actionShape = (parts) =>
  parts.z.union(
    Object.entries(ACTIONS).map(([type, { fields }]) =>
      parts.z.object({ type: parts.z.enum([type]), ...fields(parts) }),
    ),
  );

/** What a chat request must say, besides the habit, for actions to be judged from it. */
export function openingsFor(records, habitId, now) {
  const habit = habitById(records, habitId);
  const today = todayFor(habit, now);
  return {
    reminderTime: habit.reminderTime ?? null,
    openDays: daysFrom(addDays(today, -BACKFILL_DAYS), BACKFILL_DAYS + 1).filter((day) =>
      isOpenDay(habit, checkInsOf(records, habitId), day, today),
    ),
  };
}

/** Why a chat request rules the action out, or null. */
export const actionObstacle = (action, body) =>
  (body.habit ? ACTIONS[action.type].obstacle(action, body) : 'There is no habit to change.') ||
  null;

/** The same check on the device, against the records as they are now. */
export function presentObstacle(records, { habitId, action }, now) {
  const { name, status } = habitById(records, habitId);
  if (status !== 'active') return 'This habit is archived.';
  const habit = { name, plan: planTextOf(records, habitId) };
  return actionObstacle(action, { habit, ...openingsFor(records, habitId, now) });
}
