// Written from the sources of expo-notifications and the date-time picker.
import { Platform, View } from 'react-native';
import { device } from './device';

const IOS_LIMIT = 64;
const TAP = 'expo.modules.notifications.actions.DEFAULT';

/**
 * `pending` maps an id to its request, and `alarms` holds the ids that will really ring. `answer` is
 * what the user says to the prompt, and `changes` counts what was scheduled or cancelled.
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
    categories: new Map(),
    pending: new Map(),
    alarms: new Set(),
    delivered: [],
    changes: 0,
    scheduleError: null,
    responseListeners: new Set(),
    lastResponse: null,
  });
}

/** Android cancels a force-stopped app's alarms, while the library goes on listing them. */
export function forceStop() {
  if (Platform.OS === 'android') notifications.alarms.clear();
}

/** Delivers the next notification that has an alarm, and returns its request. */
export function ringNext() {
  const [request] = [...notifications.pending.values()]
    .filter(({ identifier }) => notifications.alarms.has(identifier))
    .sort((a, b) => a.trigger.date - b.trigger.date);
  if (!request) throw new Error('Nothing is going to ring');
  notifications.pending.delete(request.identifier);
  notifications.delivered.push(request.identifier);
  return request;
}

/** Presses a delivered notification or, given its title, one of its buttons. */
export function pressNotification(request, button) {
  const actionIdentifier = button
    ? notifications.categories
        .get(request.content.categoryIdentifier)
        .find(({ buttonTitle }) => buttonTitle === button).identifier
    : TAP;
  if (!button || Platform.OS === 'ios') dismiss(request.identifier);
  const response = { actionIdentifier, notification: { request } };
  notifications.lastResponse = response;
  notifications.responseListeners.forEach((listener) => listener(response));
}

function dismiss(identifier) {
  notifications.delivered = notifications.delivered.filter((id) => id !== identifier);
}

export const expoNotifications = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler() {},
  async setNotificationChannelAsync(id) {
    if (device.isExpoGo) throw new Error('Expo Go cannot create a channel');
    notifications.channels.add(id);
  },
  setNotificationCategoryAsync: async (id, actions) => notifications.categories.set(id, actions),
  getPermissionsAsync: async () => ({ status: notifications.status }),
  async requestPermissionsAsync() {
    const canPrompt = Platform.OS === 'ios' || device.isExpoGo || notifications.channels.size > 0;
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
    notifications.alarms.add(identifier);
    if (notifications.pending.size > IOS_LIMIT) notifications.pending.delete(identifier);
    return identifier;
  },
  async cancelScheduledNotificationAsync(identifier) {
    notifications.changes += 1;
    notifications.pending.delete(identifier);
  },
  dismissNotificationAsync: async (identifier) => dismiss(identifier),
  async dismissAllNotificationsAsync() {
    notifications.delivered = [];
  },
  addNotificationResponseReceivedListener(listener) {
    notifications.responseListeners.add(listener);
    return { remove: () => notifications.responseListeners.delete(listener) };
  },
  getLastNotificationResponse: () => notifications.lastResponse,
  clearLastNotificationResponse() {
    notifications.lastResponse = null;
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
