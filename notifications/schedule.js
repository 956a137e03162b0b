import {
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { deviceZone } from '../platform/clock';
import { createTaskQueue } from '../utils/async/taskQueue';
import { reminderChanges, reminderWindow } from '../utils/reminders/window';
import { ensureCategory } from './category';
import { ensureChannel } from './channel';
import { readPermission } from './permission';

const enqueue = createTaskQueue();

async function readPending() {
  const requests = await getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content: { title, body, data } }) => ({
    id: identifier,
    title,
    body,
    data,
  }));
}

async function schedule(reminders) {
  if (reminders.length === 0) return;
  const [channelId, categoryIdentifier] = await Promise.all([ensureChannel(), ensureCategory()]);
  for (const { id, at, ...content } of reminders) {
    await scheduleNotificationAsync({
      identifier: id,
      content: { ...content, categoryIdentifier, sound: true },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: at, channelId },
    });
  }
}

/**
 * Makes the function that brings the system's queue into line with the records, for one launch of
 * the app. Its calls run one at a time, in order.
 */
export function createReminderSync() {
  // A force-stop cancels Android's alarms but leaves them listed, so each launch sets them all again.
  let trustsList = Platform.OS !== 'android';

  async function reconcile(records) {
    const [pending, permission] = await Promise.all([readPending(), readPermission()]);
    const wanted =
      permission === 'granted'
        ? reminderWindow(records, { now: Date.now(), deviceZone: deviceZone() })
        : [];
    const { toCancel, toSchedule } = reminderChanges(pending, wanted);

    // Cancelling comes first, so that the old and the new never add up to more than iOS holds.
    for (const { id } of toCancel) await cancelScheduledNotificationAsync(id);
    await schedule(trustsList ? toSchedule : wanted);
    trustsList = true;
  }

  return (records) => enqueue(() => reconcile(records));
}
