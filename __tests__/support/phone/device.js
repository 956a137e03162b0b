import { AppState } from 'react-native';

const Weekday = { SUNDAY: 1, MONDAY: 2 };

export const device = { zone: 'UTC', firstWeekday: Weekday.MONDAY, isExpoGo: false };

export const localization = {
  Weekday,
  getCalendars: () => [{ timeZone: device.zone, firstWeekday: device.firstWeekday }],
};

const listeners = new Set();

export function resetDevice() {
  device.zone = 'UTC';
  device.firstWeekday = Weekday.MONDAY;
  device.isExpoGo = false;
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
