import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { ensureChannel } from './channel';

const listeners = new Set();

const QUIET_NOTE = 'It stays quiet on a day that is already done.';

/** From Android 14 the user has to allow exact alarms, and the app cannot tell whether they have. */
const mayRingLate = Platform.OS === 'android' && Platform.Version >= 34;

export const REMINDER_NOTE = mayRingLate
  ? `${QUIET_NOTE} If it rings late, allow “Alarms & reminders” for this app in system settings.`
  : QUIET_NOTE;

/** "granted", "denied" or "undetermined". Android's `granted` flag ignores the app's own switch. */
export const readPermission = async () => (await getPermissionsAsync()).status;

/** Shows the system's prompt, unless the user has already decided. */
export async function askPermission() {
  // Android 13 shows no prompt until a channel exists.
  await ensureChannel();
  await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  listeners.forEach((listener) => listener());
}

/** Calls `listener` after a prompt and on each return to the app, until the result is called. */
export function watchPermission(listener) {
  listeners.add(listener);
  const resume = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => {
    listeners.delete(listener);
    resume.remove();
  };
}
