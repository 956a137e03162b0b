// Drives the whole app, through its real routes, under jest.
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { DOUBLE_TAP_MS } from '../../constants/doubleTap';
import { EMPTY_SNAPSHOT, readSnapshot, writeSnapshot } from '../../storage/snapshots';
import { NO_RECORDS } from '../../utils/records/kinds';
import { device, setAppState } from './phone/device';
import { recordsFrom } from './records';

/** A Wednesday morning. */
export const NOW = '2027-01-06T09:00:00.000Z';

/** Lets `ms` pass, with whatever promises and renders follow from it. */
export async function wait(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** `recordsFrom`, ending the day before NOW. */
export const sample = (description) => recordsFrom({ now: Date.parse(NOW), ...description });

export const storedRecords = async () => (await readSnapshot(EMPTY_SNAPSHOT)).records;

/** Starts the app on what the disk holds, after storing `records` if they are given. */
export async function openApp({ records, at = NOW, zone = device.zone, url = '/' } = {}) {
  jest.useFakeTimers({ now: new Date(at) });
  device.zone = zone;
  if (records) await writeSnapshot(EMPTY_SNAPSHOT, { ...NO_RECORDS, ...records });
  renderRouter('./app', { initialUrl: url });
  await wait();
}

export async function restartApp(options) {
  const at = new Date().toISOString();
  screen.unmount();
  await openApp({ at, ...options });
}

/** Leaves the app and comes back to it at another time, or in another zone. */
export async function resumeApp({ at, zone = device.zone } = {}) {
  act(() => setAppState('background'));
  if (at) jest.setSystemTime(new Date(at));
  device.zone = zone;
  act(() => setAppState('active'));
  await wait();
}

/** Presses a test id or an element, and waits as long as a person would before the next tap. */
export async function tap(target) {
  fireEvent.press(typeof target === 'string' ? screen.getByTestId(target) : target);
  await wait();
  await wait(DOUBLE_TAP_MS);
  await wait(DOUBLE_TAP_MS);
}

export async function type(testID, text) {
  fireEvent.changeText(screen.getByTestId(testID), text);
  await wait();
}
