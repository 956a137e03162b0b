// Written from the sources of expo-notifications and the date-time picker.
import { Platform, View } from 'react-native';

const IOS_LIMIT = 64;

/**
 * `pending` maps an id to its request, `answer` is what the user says to the prompt, and `changes`
 * counts what was scheduled or cancelled.
 */
export const notifications = {};

/** `open` holds the options of the Android dialog that is showing. */
export const timeDialog = { open: null };

export function resetNotifications() {
  timeDialog.open = null;
  Object.assign(notifications, {
    status: 'undetermined',
    answer: 'granted',
    prompts: 0,
    channels: new Set(),
    pending: new Map(),
    delivered: [],
    changes: 0,
    scheduleError: null,
    tapListeners: new Set(),
  });
}

export const expoNotifications = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler() {},
  setNotificationChannelAsync: async (id) => notifications.channels.add(id),
  getPermissionsAsync: async () => ({ status: notifications.status }),
  async requestPermissionsAsync() {
    const canPrompt = Platform.OS === 'ios' || notifications.channels.size > 0;
    if (notifications.status === 'undetermined' && canPrompt) {
      notifications.prompts += 1;
      notifications.status = notifications.answer;
    }
    return { status: notifications.status };
  },
  getAllScheduledNotificationsAsync: async () => [...notifications.pending.values()],
  async scheduleNotificationAsync(request) {
    const { identifier, trigger } = request;
    if (notifications.scheduleError) throw notifications.scheduleError;
    if (trigger.type !== 'date' || trigger.date <= Date.now()) throw new Error('Invalid trigger');
    notifications.changes += 1;
    notifications.pending.set(identifier, request);
    if (notifications.pending.size > IOS_LIMIT) notifications.pending.delete(identifier);
    return identifier;
  },
  async cancelScheduledNotificationAsync(identifier) {
    notifications.changes += 1;
    notifications.pending.delete(identifier);
  },
  async dismissAllNotificationsAsync() {
    notifications.delivered = [];
  },
  addNotificationResponseReceivedListener(listener) {
    notifications.tapListeners.add(listener);
    return { remove: () => notifications.tapListeners.delete(listener) };
  },
};

export const dateTimePicker = {
  __esModule: true,
  default: View,
  DateTimePickerAndroid: {
    open(options) {
      timeDialog.open = options;
    },
  },
};
