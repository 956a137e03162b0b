import { AppState } from 'react-native';

export const device = { zone: 'UTC' };

export const localization = { getCalendars: () => [{ timeZone: device.zone }] };

const listeners = new Set();

export function resetDevice() {
  device.zone = 'UTC';
  AppState.currentState = 'active';
  AppState.addEventListener = (_event, listener) => {
    const entry = { listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  };
}

export function setAppState(state) {
  AppState.currentState = state;
  [...listeners].forEach(({ listener }) => listener(state));
}
