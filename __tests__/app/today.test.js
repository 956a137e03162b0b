import { fireEvent, screen } from 'expo-router/testing-library';
import { exportOf } from '../../utils/backup/exportFile';
import {
  NOW,
  openApp,
  restartApp,
  resumeApp,
  sample,
  storedRecords,
  tap,
  type,
  wait,
} from '../support/app';
import { allowWrites, disk, failWritesAfter } from '../support/phone/disk';
import { files } from '../support/phone/files';

const FRESH_START = 'New day, fresh start.';
const storedCheckIns = async () => (await storedRecords()).checkIns;
const streak = () => screen.getByTestId('current-streak');

describe('days', () => {
  test('an open yesterday is a fresh start until today is done', async () => {
    await openApp({ records: sample({ days: '333.' }) });
    expect(screen.getByText(FRESH_START)).toBeOnTheScreen();
    expect(streak()).toHaveTextContent('0');
    expect(screen.getByTestId('longest-streak')).toHaveTextContent('3');
    await tap('done');
    expect(screen.queryByText(FRESH_START)).toBeNull();
  });

  test('a sheet that is open over midnight edits the day before', async () => {
    await openApp({ records: sample(), at: '2027-01-06T23:59:00Z' });
    await tap('done');
    await wait(120_000);
    await tap('difficulty-2');
    await tap('save-check-in');

    expect(await storedCheckIns()).toMatchObject([{ localDate: '2027-01-06', difficulty: 2 }]);
    expect(screen.getByText('Thursday, 7 January')).toBeOnTheScreen();
    expect(screen.getByTestId('done')).toBeOnTheScreen();
  });

  test('a press that spans midnight counts for the day on which it began', async () => {
    await openApp({ records: sample(), at: '2027-01-06T23:59:59.900Z' });
    fireEvent(screen.getByTestId('done'), 'pressIn');
    await wait(200);
    await tap('done');
    expect(await storedCheckIns()).toMatchObject([{ localDate: '2027-01-06' }]);
  });
});

describe('the sheet', () => {
  test.each([
    ['a swipe', () => fireEvent(screen.getByTestId('sheet'), 'swipeDown')],
    ['leaving the app', () => resumeApp()],
    ['a restart', () => restartApp()],
  ])('keeps a note after %s', async (_name, leave) => {
    await openApp({ records: sample() });
    await tap('done');
    await type('note-input', 'Tired');
    await leave();
    await wait();
    expect(await storedCheckIns()).toMatchObject([{ note: 'Tired' }]);
  });

  test('stays open with the note when it cannot be stored', async () => {
    await openApp({ records: sample() });
    await tap('done');
    await type('note-input', 'Tired');
    failWritesAfter(0);
    fireEvent(screen.getByTestId('sheet'), 'swipeDown');
    await wait();
    expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();

    allowWrites();
    await tap('save-check-in');
    expect(screen.queryByTestId('sheet')).toBeNull();
    expect(await storedCheckIns()).toMatchObject([{ note: 'Tired' }]);
  });

  test('Undo asks first only when there is a note', async () => {
    await openApp({ records: sample() });
    for (const id of ['done', 'save-check-in', 'undo', 'done']) await tap(id);
    await type('note-input', 'Tired');
    for (const id of ['save-check-in', 'undo', 'cancel']) await tap(id);
    expect(await storedCheckIns()).toHaveLength(1);

    for (const id of ['undo', 'confirm']) await tap(id);
    expect(await storedCheckIns()).toEqual([]);
  });
});

describe('the editor', () => {
  test('refuses blank fields, stops at the limit and asks before dropping text', async () => {
    await openApp();
    await tap('create-habit');
    await type('habit-name-input', '   ');
    await tap('save-habit');
    expect(screen.getByText('Give your habit a name.')).toBeOnTheScreen();
    expect(screen.getByText('Say what counts even on a bad day.')).toBeOnTheScreen();

    await type('habit-name-input', `${'a'.repeat(59)}🇳🇿`);
    await tap('back');
    await tap('cancel');
    expect(screen.getByTestId('habit-name-input')).toHaveDisplayValue('a'.repeat(59));
    expect((await storedRecords()).habits).toEqual([]);
  });
});

describe('faults', () => {
  test.each(['/nowhere', '/day/unknown/2027-01-06', '/day/h/2027-02-30'])(
    '%s leads home',
    async (url) => {
      await openApp({ records: sample({ habit: { id: 'h' } }), url });
      await tap('go-home');
      expect(screen.getByTestId('done')).toBeOnTheScreen();
    },
  );

  test('a check-in that was not stored is not shown as done', async () => {
    await openApp({ records: sample() });
    failWritesAfter(0, 'database or disk is full');
    await tap('done');
    expect(screen.getByText(/does not fit/)).toBeOnTheScreen();
    expect(screen.queryByTestId('done-today')).toBeNull();
  });

  test('damaged storage offers its raw data and opens on Retry once mended', async () => {
    await openApp({ records: sample({ days: '33', notes: { 0: 'On the train' } }) });
    const index = disk.values.get('records:index');
    disk.values.set('records:index', '{');
    await restartApp();
    expect(screen.queryByTestId('create-habit')).toBeNull();

    await tap('export-raw');
    expect(files.shared[0]).toContain('On the train');
    disk.values.set('records:index', index);
    await tap('retry');
    expect(streak()).toHaveTextContent('2');
  });

  test('damaged storage can be replaced by an export', async () => {
    disk.values.set('records:index', '{');
    await openApp();
    files.toPick = JSON.stringify(exportOf(sample({ days: '333' }), Date.parse(NOW)));
    await tap(screen.getByText('Restore from an export'));
    await tap('confirm');
    expect(streak()).toHaveTextContent('3');
  });
});

describe('restore', () => {
  test('says what the file holds and replaces nothing until confirmed', async () => {
    await openApp({ records: sample({ days: '3' }), url: '/settings' });
    files.toPick = JSON.stringify(exportOf(sample({ days: '333' }), Date.parse(NOW)));
    await tap('restore');
    expect(screen.getByText(/holds 1 habit and 3 check-ins/)).toBeOnTheScreen();
    await tap('cancel');
    expect(await storedCheckIns()).toHaveLength(1);

    await tap('restore');
    await tap('confirm');
    expect(streak()).toHaveTextContent('3');
  });

  test.each([
    ['{"format": "single-ha', /cut off/],
    [' '.repeat(50 * 1024 * 1024 + 1), /over 50 MB/],
  ])('names the cause of bad file %#, and changes nothing', async (content, cause) => {
    await openApp({ records: sample({ days: '3' }), url: '/settings' });
    const before = new Map(disk.values);
    files.toPick = content;
    await tap('restore');
    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(disk.values).toEqual(before);
  });
});
