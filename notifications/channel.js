import { isRunningInExpoGo } from 'expo';
import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'daily-reminder';

/** Resolves to the id of the reminders' Android channel, if they can have one of their own. */
export async function ensureChannel() {
  // Creating a channel throws in Expo Go, which has a default one.
  if (Platform.OS !== 'android' || isRunningInExpoGo()) return undefined;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: AndroidImportance.DEFAULT,
    showBadge: false,
  });
  return CHANNEL_ID;
}
