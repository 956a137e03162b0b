import {
  addNotificationResponseReceivedListener,
  dismissAllNotificationsAsync,
  setNotificationHandler,
} from 'expo-notifications';

const WHILE_OPEN = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Lets reminders show while the app is open and calls `onTap` for each, until the result is called. */
export function receiveReminders(onTap) {
  setNotificationHandler({ handleNotification: async () => WHILE_OPEN });
  const taps = addNotificationResponseReceivedListener(onTap);
  return () => taps.remove();
}

/** Takes reminders that have rung off the lock screen. One that stays can still be swiped away. */
export function clearDelivered() {
  dismissAllNotificationsAsync().catch(() => {});
}
