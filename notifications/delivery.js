import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getLastNotificationResponse,
  setNotificationHandler,
} from 'expo-notifications';
import { DONE_ACTION } from './category';

const WHILE_OPEN = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/**
 * Lets reminders show while the app is open, and calls `onAnswer` for each that is pressed, until
 * the result is called. It is given `{ habitId, localDate }` for the Done button, and else null.
 */
export function receiveReminders(onAnswer) {
  function take({ actionIdentifier, notification: { request } }) {
    clearLastNotificationResponse();
    // Android leaves a notification in place when its button is pressed.
    dismissNotificationAsync(request.identifier).catch(() => {});
    onAnswer(actionIdentifier === DONE_ACTION ? request.content.data : null);
  }

  setNotificationHandler({ handleNotification: async () => WHILE_OPEN });
  const answers = addNotificationResponseReceivedListener(take);
  // The press that launched the app came before there was a listener.
  const atLaunch = getLastNotificationResponse();
  if (atLaunch) take(atLaunch);
  return () => answers.remove();
}

/** Takes reminders that have rung off the lock screen. One that stays can still be swiped away. */
export function clearDelivered() {
  dismissAllNotificationsAsync().catch(() => {});
}
