// A repeating trigger cannot skip a day that is done, so reminders are a window of one-off ones.
import { checkInOn } from '../checkIns/lookup.js';
import { daysFrom } from '../days/arithmetic.js';
import { todayFor } from '../days/habitDays.js';
import { dayAt } from '../days/zones.js';
import { recordsAsOf } from '../records/asOf.js';
import { activeHabitOf, checkInsOf } from '../records/select.js';
import { instantAt } from './instant.js';

/** iOS holds 64 pending notifications for an app. */
export const WINDOW_DAYS = 60;

/** iOS rejects an instant that has passed by the time the request reaches it. */
const LEAD_MS = 5000;

/**
 * The reminders that should be pending, soonest first, as `{ id, at, title, body }`. They ring by
 * the device's clock, while the habit's zone decides which day each one is about.
 */
export function planReminders(stored, { now, deviceZone }) {
  const records = recordsAsOf(stored, now);
  const habit = activeHabitOf(records);
  if (!habit?.reminderTime) return [];
  const checkIns = checkInsOf(records, habit.id);
  return daysFrom(dayAt(now, deviceZone), WINDOW_DAYS)
    .map((day) => instantAt(day, habit.reminderTime, deviceZone))
    .filter((at) => at > now + LEAD_MS && !checkInOn(checkIns, todayFor(habit, at)))
    .map((at) => ({
      id: `reminder-${at}`,
      at,
      title: habit.name,
      body: `All it takes today: ${habit.minimumVersion}`,
    }));
}

/** What turns `pending` into `planned`. Scheduling an id that is pending replaces its words. */
export function reminderChanges(pending, planned) {
  const plannedIds = new Set(planned.map(({ id }) => id));
  const pendingById = new Map(pending.map((reminder) => [reminder.id, reminder]));
  const isPending = ({ id, title, body }) =>
    pendingById.get(id)?.title === title && pendingById.get(id).body === body;
  return {
    toCancel: pending.filter(({ id }) => !plannedIds.has(id)),
    toSchedule: planned.filter((reminder) => !isPending(reminder)),
  };
}
