import { act, renderHook, screen } from 'expo-router/testing-library';
import { DialogsProvider, useDialogs, useShownDialog } from '../../context/dialogs';
import { openApp, restartApp, sample, storedRecords, tap, wait } from '../support/app';
import { allowWrites, failWritesAfter } from '../support/phone/disk';
import { notifications } from '../support/phone/notifications';

describe('deleting a check-in', () => {
  test.each([
    ['2027-01-06', 'You can add this day again until 13 January.'],
    ['2026-12-30', 'You can add this day again until the end of today.'],
    ['2026-12-29', /^This day can’t be added back/],
    ['2026-12-27', /^Its note goes with it. This day can’t be added back/],
  ])('asks first on %s', async (day, message) => {
    const records = sample({ days: '3'.repeat(10), notes: { 0: 'Tired' } });
    await openApp({ records });
    await tap('done');
    await restartApp({ url: `/day/${records.habits[0].id}/${day}` });

    await tap('delete-check-in');
    expect(screen.getByText(message)).toBeOnTheScreen();
    await tap('cancel');
    expect((await storedRecords()).checkIns).toHaveLength(11);

    for (const id of ['delete-check-in', 'confirm']) await tap(id);
    expect((await storedRecords()).checkIns).toHaveLength(10);
  });
});

describe('dialogs', () => {
  function openDialogs() {
    jest.useFakeTimers();
    const { result } = renderHook(() => ({ ...useDialogs(), shown: useShownDialog() }), {
      wrapper: DialogsProvider,
    });
    const answers = [];
    return {
      answers: () => Promise.all(answers),
      shown: () => result.current.shown?.title,
      ask: (title) => act(() => void answers.push(result.current.confirm({ title }))),
      async answer(id) {
        result.current.shown.onAnswer(id);
        await wait();
      },
    };
  }

  test('a second question waits for the first, and both are answered', async () => {
    const { ask, answer, answers, shown } = openDialogs();
    ask('First');
    ask('Second');
    expect(shown()).toBe('First');
    await answer('confirm');
    expect(shown()).toBe('Second');
    await answer(null);
    expect(shown()).toBeUndefined();
    expect(await answers()).toEqual([true, false]);
  });

  test('a question that is asked twice is shown and agreed to once', async () => {
    const { ask, answer, answers, shown } = openDialogs();
    ask('Delete?');
    ask('Delete?');
    await answer('confirm');
    expect(shown()).toBeUndefined();
    expect(await answers()).toEqual([true, false]);
  });
});

test('the sheet says “Saved.” only while that is true', async () => {
  await openApp({ records: sample() });
  await tap('done');
  failWritesAfter(0);
  await tap('difficulty-2');
  expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Saved\./)).toBeNull();

  allowWrites();
  await tap('difficulty-3');
  expect(screen.getByText(/^Saved\./)).toBeOnTheScreen();
});

describe('a reminder', () => {
  beforeEach(async () => {
    notifications.status = 'granted';
    await openApp({ records: sample({ habit: { reminderTime: '07:30' } }) });
  });

  test('is asked about when Back would drop a change to it', async () => {
    for (const id of ['today-menu', 'edit-habit', 'reminder-switch', 'back']) await tap(id);
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();

    for (const id of ['cancel', 'reminder-switch', 'back']) await tap(id);
    expect(screen).toHavePathname('/');
  });

  test('keeps its time while it is off, over a restart', async () => {
    for (const id of ['today-menu', 'edit-habit', 'reminder-switch', 'save-habit']) await tap(id);
    expect((await storedRecords()).habits).toMatchObject([{ reminderTime: null }]);

    await restartApp({ url: '/settings' });
    await tap('reminder-switch');
    expect((await storedRecords()).habits).toMatchObject([{ reminderTime: '07:30' }]);
  });
});
