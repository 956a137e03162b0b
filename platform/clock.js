import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;
const listeners = new Set();
let zone = null;
let stop = null;

/** The device's IANA zone, looked up at most once a minute while the clock is watched. */
export function deviceZone() {
  if (!zone || !stop) zone = getCalendars()[0]?.timeZone ?? 'UTC';
  return zone;
}

function start() {
  let timer;
  const schedule = () => {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  const tick = () => {
    zone = null;
    schedule();
    listeners.forEach((listener) => listener());
  };
  const resume = AppState.addEventListener('change', (state) => state === 'active' && tick());
  zone = null;
  schedule();
  return () => {
    clearTimeout(timer);
    resume.remove();
  };
}

/** Calls `listener` on each minute and when the app resumes, until the result is called. */
export function watchClock(listener) {
  listeners.add(listener);
  stop ??= start();
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    stop?.();
    stop = null;
  };
}
