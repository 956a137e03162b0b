import {
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';
import { deviceZone } from '../platform/clock';
import { createTaskQueue } from '../utils/async/taskQueue';
import { planReminders, reminderChanges } from '../utils/reminders/plan';
import { CHANNEL_ID, ensureChannel } from './channel';
import { readPermission } from './permission';

const enqueue = createTaskQueue();

async function readPending() {
  const requests = await getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content: { title, body } }) => ({
    id: identifier,
    title,
    body,
  }));
}

const schedule = ({ id, at, title, body }) =>
  scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
  });

async function reconcile(records) {
  const [pending, permission] = await Promise.all([readPending(), readPermission()]);
  const planned =
    permission === 'granted'
      ? planReminders(records, { now: Date.now(), deviceZone: deviceZone() })
      : [];
  const { toCancel, toSchedule } = reminderChanges(pending, planned);

  // Cancelling comes first, so that the old and the new never add up to more than iOS holds.
  for (const { id } of toCancel) await cancelScheduledNotificationAsync(id);
  if (toSchedule.length > 0) await ensureChannel();
  for (const reminder of toSchedule) await schedule(reminder);
}

/** Brings the system's queue into line with `records`. Calls run one at a time, in order. */
export const syncReminders = (records) => enqueue(() => reconcile(records));
