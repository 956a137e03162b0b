import NetInfo from '@react-native-community/netinfo';

/** Calls `listener(isOnline)` at the start and on each change, until the result is called. */
export function watchConnection(listener) {
  // Left on, NetInfo probes a Google address. The backend may be on this network in any case.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
