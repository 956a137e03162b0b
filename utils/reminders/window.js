// A repeating trigger cannot skip a day that is done, so reminders are a window of one-off ones.
import { checkInOn } from '../checkIns/lookup.js';
import { daysFrom } from '../days/arithmetic.js';
import { todayFor } from '../days/habitDays.js';
import { dayAt } from '../days/zones.js';
import { recordsAsOf } from '../records/asOf.js';
import { activeHabitOf, checkInsOf, planTextOf } from '../records/select.js';
import { instantAt } from './instant.js';

/** iOS holds 64 pending notifications for an app. */
export const WINDOW_DAYS = 60;

/** iOS rejects an instant that has passed by the time the request reaches it. */
const LEAD_MS = 5000;

/**
 * The reminders that should be pending, soonest first, as `{ id, at, title, body, data }`. They ring
 * by the device's clock, while the habit's zone decides the day in `data` that each one is about.
 */
export function reminderWindow(stored, { now, deviceZone }) {
  const records = recordsAsOf(stored, now);
  const habit = activeHabitOf(records);
  if (!habit?.reminderTime) return [];
  const checkIns = checkInsOf(records, habit.id);
  const lines = [`All it takes today: ${habit.minimumVersion}`, planTextOf(records, habit.id)];
  const body = lines.filter(Boolean).join('\n');
  return daysFrom(dayAt(now, deviceZone), WINDOW_DAYS)
    .map((day) => instantAt(day, habit.reminderTime, deviceZone))
    .map((at) => ({
      id: `reminder-${at}`,
      at,
      title: habit.name,
      body,
      data: { habitId: habit.id, localDate: todayFor(habit, at) },
    }))
    .filter(({ at, data }) => at > now + LEAD_MS && !checkInOn(checkIns, data.localDate));
}

const contentOf = ({ id, title, body, data }) =>
  JSON.stringify([id, title, body, data?.habitId, data?.localDate]);

/** What turns `pending` into `wanted`. Scheduling an id that is pending replaces its content. */
export function reminderChanges(pending, wanted) {
  const wantedIds = new Set(wanted.map(({ id }) => id));
  const pendingContents = new Set(pending.map(contentOf));
  return {
    toCancel: pending.filter(({ id }) => !wantedIds.has(id)),
    toSchedule: wanted.filter((reminder) => !pendingContents.has(contentOf(reminder))),
  };
}
