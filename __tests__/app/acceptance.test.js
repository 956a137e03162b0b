import { screen } from 'expo-router/testing-library';
import { openApp, restartApp, sample, storedRecords, tap, type } from '../support/app';

const streak = () => screen.getByTestId('current-streak');

test('1. a first habit shows on Today with a streak of 0', async () => {
  await openApp();
  await tap('create-habit');
  await type('habit-name-input', 'Read');
  await type('minimum-input', '1 page');
  await tap('save-habit');

  expect(screen.getByRole('heading', { name: 'Read' })).toBeOnTheScreen();
  expect(screen.getByText('1 page')).toBeOnTheScreen();
  expect(streak()).toHaveTextContent('0');
  expect(screen.queryByText('New day, fresh start.')).toBeNull();
});

test('2. Done with difficulty 4 is stored, counted and on the calendar', async () => {
  await openApp({ records: sample() });
  await tap('done');
  await tap('difficulty-4');
  await tap('save-check-in');
  await restartApp();

  expect(streak()).toHaveTextContent('1');
  await tap('tab-calendar');
  expect(screen.getByTestId('day-2027-01-06')).toHaveAccessibleName(/today, done, Hard/);
  expect((await storedRecords()).checkIns).toMatchObject([
    { localDate: '2027-01-06', difficulty: 4, timeOfDay: 'morning', backfilled: false },
  ]);
});

test('3. a second tap on the same day edits the one check-in', async () => {
  await openApp({ records: sample() });
  await tap('done');
  await tap('difficulty-4');
  await type('note-input', 'On the train');
  await tap('save-check-in');
  await tap('done-today');

  expect(screen.getByTestId('difficulty-4')).toBeChecked();
  await tap('save-check-in');
  expect((await storedRecords()).checkIns).toMatchObject([{ difficulty: 4, note: 'On the train' }]);
});

test('4. the streak holds while today is still open', async () => {
  await openApp({ records: sample({ days: '22' }) });

  expect(streak()).toHaveTextContent('2');
  expect(screen.queryByText(/fresh start|miss|lose|risk/i)).toBeNull();
});

test('5. seven days ago can be back-filled and eight cannot', async () => {
  await openApp({ records: sample({ days: '..........' }) });
  await tap('tab-calendar');
  await tap('previous-month');
  await tap('day-2026-12-29');
  expect(screen.queryByTestId('backfill')).toBeNull();
  expect(screen.getByText(/up to 7 days back/)).toBeOnTheScreen();

  await tap('back');
  await tap('day-2026-12-30');
  await tap('backfill');
  expect((await storedRecords()).checkIns).toMatchObject([
    { localDate: '2026-12-30', backfilled: true },
  ]);
});

test('6. a second habit is blocked, from the menu and from a link', async () => {
  await openApp({ records: sample() });
  await tap('today-menu');
  await tap('new-habit');
  expect(screen.getByText(/archive or delete “Read” first/)).toBeOnTheScreen();

  await restartApp({ url: '/habit/new' });
  expect(screen.queryByTestId('habit-name-input')).toBeNull();
  await tap('delete-habit');
  await tap('confirm');
  expect(screen.getByTestId('habit-name-input')).toBeOnTheScreen();
});
