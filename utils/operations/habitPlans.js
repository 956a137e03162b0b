import { todayFor } from '../days/habitDays.js';
import { activeHabitOf, planTextOf } from '../records/select.js';
import { requireActiveHabit, requireText } from './guards.js';

/** Makes `text` the habit's plan from now on. Blank text ends the plan, and the same text does nothing. */
export function setPlan(records, { habitId, text: typed, source = 'user' }, { now, newId }) {
  const habit = requireActiveHabit(records, habitId);
  const text = requireText('plan', typed);
  if (text === planTextOf(records, habitId)) return records;
  const plan = {
    id: newId(),
    habitId,
    text,
    changedAt: new Date(now).toISOString(),
    localDate: todayFor(habit, now),
    source,
  };
  return { ...records, habitPlans: [...records.habitPlans, plan] };
}

/** An operation that saves the active habit, made to take its `plan` in the same write. */
export const withPlan =
  (saveHabit) =>
  (records, { plan, ...input }, env) => {
    const saved = saveHabit(records, input, env);
    return setPlan(saved, { habitId: activeHabitOf(saved).id, text: plan }, env);
  };
