import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The backend's address, or null in a store build that was given none. */
export function backendAddress() {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (extra?.apiUrl) return extra.apiUrl;
  const page = Platform.OS === 'web' ? window.location : null;
  // Under `npm run phone` the backend runs beside the dev server, on its own port.
  const devHost = page?.hostname ?? hostUri?.replace(/:\d+$/, '');
  if (extra?.apiPort && devHost) return `http://${devHost}:${extra.apiPort}`;
  return page?.origin ?? null;
}
