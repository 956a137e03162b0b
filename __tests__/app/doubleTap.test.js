import { fireEvent, screen } from 'expo-router/testing-library';
import { DOUBLE_TAP_MS } from '../../constants/doubleTap';
import { openApp, sample, storedRecords, tap, wait } from '../support/app';

const fingerAt = (pageX = 200, pageY = 700) => ({
  nativeEvent: { pageX, pageY, timestamp: Date.now() },
  preventDefault() {},
});

/** Presses with a finger, and waits only as long as the gap in a double tap. */
async function touch(target, ...point) {
  const control = typeof target === 'string' ? screen.getByTestId(target) : target;
  fireEvent.press(control, fingerAt(...point));
  await wait();
  await wait(120);
}

// The last press outlives the app under test, so each test starts at a later minute.
let minute = 0;
const open = (days, url) =>
  openApp({ records: sample({ days }), url, at: Date.UTC(2027, 0, 6, 9, (minute += 1)) });

test('a question cannot be answered or dismissed by the tap that asked it', async () => {
  await open('33');
  await tap('today-menu');
  await touch('delete-habit');
  await touch('confirm', 210, 690);
  fireEvent(screen.getByTestId('backdrop'), 'responderRelease', fingerAt());
  await wait(DOUBLE_TAP_MS);
  expect((await storedRecords()).habits).toHaveLength(1);

  await touch('confirm');
  expect((await storedRecords()).habits).toEqual([]);
});

test.each([
  ['a finger elsewhere', (control) => fireEvent.press(control, fingerAt(200, 650))],
  ['a keyboard or TalkBack', (control) => fireEvent.press(control, { nativeEvent: {} })],
  ['VoiceOver', (control) => fireEvent(control, 'accessibilityTap')],
])('%s is not held up', async (_name, press) => {
  await open('33');
  await tap('today-menu');
  await touch('delete-habit');
  press(screen.getByTestId('confirm'));
  await wait();
  expect((await storedRecords()).habits).toEqual([]);
});

test('Done is not undone, and Undo is not done again', async () => {
  await open('');
  for (const id of ['done', 'undo']) await touch(id);
  expect((await storedRecords()).checkIns).toHaveLength(1);

  await wait(1000);
  await tap('save-check-in');
  for (const id of ['undo', 'done']) await touch(id);
  expect((await storedRecords()).checkIns).toEqual([]);
});

test.each(['difficulty-3', 'did-full'])('%s stays on after a double tap', async (id) => {
  await open('');
  await tap('done');
  await touch(id);
  await touch(id);
  expect(screen.getByTestId(id)).toBeChecked();
});

test('a size chip applies once', async () => {
  await open('3', '/habit/edit');
  const smaller = () => screen.getByText(/^Smaller: /);
  const offered = smaller().props.children.replace('Smaller: ', '');
  await touch(smaller());
  await touch(smaller());
  expect(screen.getByTestId('minimum-input')).toHaveDisplayValue(offered);
});

test('every press on a month arrow counts', async () => {
  await open('3'.repeat(130), '/calendar');
  for (let count = 0; count < 3; count += 1) await touch('previous-month');
  expect(screen.getByText('October 2026')).toBeOnTheScreen();
});
