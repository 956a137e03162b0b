import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';
import {
  openApp,
  restartApp,
  resumeApp,
  sample,
  storedRecords,
  tap,
  type,
  wait,
} from '../support/app';
import { device, setAppState } from '../support/phone/device';
import {
  forceStop,
  notifications,
  pressNotification,
  ringNext,
  timeDialog,
} from '../support/phone/notifications';

const pendingTimes = () =>
  [...notifications.pending.values()]
    .map(({ trigger }) => new Date(trigger.date).toISOString().slice(5, 16))
    .sort();

const settle = () => wait(1000);

async function openWithReminder({ days = '3.', status = 'granted', ...options } = {}) {
  notifications.status = status;
  await openApp({ records: sample({ days, habit: { reminderTime: '20:00' } }), ...options });
  await settle();
}

async function tapEach(...testIds) {
  for (const testId of testIds) await tap(testId);
}

async function pickTime(hour, minute) {
  const date = new Date(2025, 0, 15, hour, minute);
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByTestId('reminder-time'), 'valueChange', {}, date);
  } else {
    await tap('reminder-time');
    await act(async () => timeDialog.open.onValueChange({}, date));
  }
  await wait();
  await settle();
}

describe('turning it on', () => {
  test('the editor asks for permission only then, and schedules on Save', async () => {
    await openApp();
    await tap('create-habit');
    await type('habit-name-input', 'Read');
    await type('minimum-input', '1 page');
    expect(notifications.prompts).toBe(0);

    await tap('reminder-switch');
    await pickTime(7, 5);
    expect(notifications.prompts).toBe(1);
    expect(pendingTimes()).toEqual([]);

    await tap('save-habit');
    expect(pendingTimes().slice(0, 2)).toEqual(['01-07T07:05', '01-08T07:05']);
    expect([...notifications.pending.values()][0].content).toMatchObject({
      title: 'Read',
      body: 'All it takes today: 1 page',
    });
  });

  test('Settings moves it, turns it off, and brings the same time back', async () => {
    await openWithReminder({ url: '/settings' });
    await pickTime(21, 30);
    expect(new Set(pendingTimes().map((time) => time.slice(6)))).toEqual(new Set(['21:30']));
    await tap('reminder-switch');
    expect(pendingTimes()).toEqual([]);
    await tap('reminder-switch');
    expect(pendingTimes()).toHaveLength(60);
    expect(pendingTimes()[0]).toBe('01-06T21:30');
    expect((await storedRecords()).habitVersions).toHaveLength(1);
  });

  test('a refusal leads to system settings, and a change there is noticed on return', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    notifications.answer = 'denied';
    await openApp({ records: sample(), url: '/settings' });
    await tap('reminder-switch');
    await tap(screen.getByText('Allow in system settings'));
    expect(openSettings).toHaveBeenCalledTimes(1);
    expect(pendingTimes()).toEqual([]);

    notifications.status = 'granted';
    await resumeApp();
    await settle();
    expect(screen.queryByText('Allow in system settings')).toBeNull();
    expect(pendingTimes()[0]).toBe('01-06T20:00');
  });

  test('it works in Expo Go, which cannot create a channel', async () => {
    await openApp({ records: sample(), url: '/settings' });
    device.isExpoGo = true;
    await tap('reminder-switch');
    expect(pendingTimes()).toHaveLength(60);
    expect(ringNext().trigger.channelId).toBeUndefined();
  });

  test('a restored reminder prompts only when the user asks it to', async () => {
    await openWithReminder({ status: 'undetermined', url: '/settings' });
    expect(notifications.prompts).toBe(0);
    await tap('allow-reminders');
    expect(pendingTimes()).toHaveLength(60);
  });

  test('a failed schedule says so once, keeps the setting and is tried again', async () => {
    notifications.scheduleError = new Error('Failed to schedule');
    await openApp({ records: sample(), url: '/settings' });
    await tap('reminder-switch');
    expect(screen.getByText('Reminders not updated')).toBeOnTheScreen();
    await tap('cancel');
    await resumeApp();
    await settle();
    expect(screen.queryByText('Reminders not updated')).toBeNull();

    notifications.scheduleError = null;
    await resumeApp();
    await settle();
    expect(pendingTimes()).toHaveLength(60);
  });
});

describe('the window', () => {
  test('Done takes away today’s and touches no other; Undo brings it back', async () => {
    await openWithReminder();
    Object.assign(notifications, { changes: 0, delivered: ['yesterday’s'] });
    await tapEach('done', 'save-check-in');
    expect(pendingTimes()[0]).toBe('01-07T20:00');
    expect(notifications).toMatchObject({ changes: 1, delivered: [] });

    await resumeApp({ at: '2027-01-06T10:00:00Z' });
    await tap('undo');
    expect(pendingTimes()[0]).toBe('01-06T20:00');
    expect(notifications.changes).toBe(2);
  });

  test('Done does not wait for it, and leaving at once still cancels today’s', async () => {
    await openWithReminder();
    fireEvent.press(screen.getByTestId('done'));
    await wait();
    expect((await storedRecords()).checkIns).toHaveLength(2);
    expect(pendingTimes()[0]).toBe('01-06T20:00');

    act(() => setAppState('background'));
    await wait();
    expect(pendingTimes()[0]).toBe('01-07T20:00');
  });

  test('back-filling yesterday leaves today’s', async () => {
    await openWithReminder();
    await tapEach('tab-calendar', 'day-2027-01-05', 'backfill');
    expect((await storedRecords()).checkIns).toHaveLength(2);
    expect(pendingTimes()[0]).toBe('01-06T20:00');
  });

  test('an empty queue is refilled on opening, with no duplicates', async () => {
    await openWithReminder();
    const full = pendingTimes();
    notifications.pending.clear();
    for (let opening = 0; opening < 2; opening += 1) {
      await restartApp();
      await settle();
      expect(pendingTimes()).toEqual(full);
    }
  });

  test('after a force-stop, the next launch makes every one ring again', async () => {
    await openWithReminder();
    forceStop();
    await restartApp();
    await settle();
    expect(notifications.alarms.size).toBe(60);

    notifications.changes = 0;
    await resumeApp();
    await settle();
    expect(notifications.changes).toBe(0);
  });

  test('a new minimum changes the words of every one', async () => {
    await openWithReminder({ url: '/habit/edit' });
    await type('minimum-input', '2 pages');
    await tap('save-habit');
    const bodies = [...notifications.pending.values()].map(({ content }) => content.body);
    expect(bodies).toEqual(Array(60).fill('All it takes today: 2 pages'));
  });

  test('it follows the device into another zone, and through that zone’s clock change', async () => {
    await openWithReminder();
    await resumeApp({ at: '2027-03-27T09:00:00Z', zone: 'Europe/Berlin' });
    await settle();
    expect(pendingTimes().slice(0, 2)).toEqual(['03-27T19:00', '03-28T18:00']);
    expect(pendingTimes()).toHaveLength(60);
  });

  test.each([
    ['archiving', ['today-menu', 'archive-habit']],
    ['deleting', ['today-menu', 'delete-habit']],
    ['Delete all', ['open-settings', 'delete-all']],
  ])('%s leaves none pending', async (_name, steps) => {
    await openWithReminder();
    expect(pendingTimes()).toHaveLength(60);
    await tapEach(...steps, 'confirm');
    expect(pendingTimes()).toEqual([]);
  });
});

test.each([[['tab-calendar']], [['tab-calendar', 'day-2027-01-05']]])(
  'a tap on a reminder opens Today from %j',
  async (steps) => {
    await openWithReminder();
    await tapEach(...steps);
    act(() => pressNotification(ringNext()));
    await settle();
    expect(screen).toHavePathname('/');
    expect((await storedRecords()).checkIns).toHaveLength(1);
  },
);
