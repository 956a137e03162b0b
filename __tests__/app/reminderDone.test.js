import { act, screen } from 'expo-router/testing-library';
import { openApp, restartApp, resumeApp, sample, storedRecords, tap, wait } from '../support/app';
import { notifications, pressNotification, ringNext } from '../support/phone/notifications';

const EVENING = '2027-01-06T20:05:00Z';
const settle = () => wait(1000);
const newCheckIns = async () => (await storedRecords()).checkIns.slice(2);

/** Opens the app on a streak of 2, and returns the reminder that rings on 6 January. */
async function rungReminder() {
  notifications.status = 'granted';
  await openApp({ records: sample({ days: '33', habit: { reminderTime: '20:00' } }) });
  await settle();
  return ringNext();
}

async function pressDone(reminder) {
  act(() => pressNotification(reminder, 'Done'));
  await wait();
  await settle();
}

test('Done on a reminder checks in once, on Today, and offers the sheet', async () => {
  const reminder = await rungReminder();
  await tap('tab-calendar');
  await resumeApp({ at: EVENING });
  await pressDone(reminder);
  await tap('difficulty-2');
  await tap('save-check-in');
  expect(screen.getByTestId('current-streak')).toHaveTextContent('3');

  await pressDone(reminder);
  expect(await newCheckIns()).toMatchObject([{ localDate: '2027-01-06', difficulty: 2 }]);
});

test('it works from a cold start, and the next start does not repeat it', async () => {
  const reminder = await rungReminder();
  screen.unmount();
  pressNotification(reminder, 'Done');
  await openApp({ at: EVENING });
  await settle();
  expect(await newCheckIns()).toMatchObject([{ localDate: '2027-01-06', backfilled: false }]);

  await tap('save-check-in');
  await tap('undo');
  await restartApp();
  await settle();
  expect(await newCheckIns()).toEqual([]);
});

test('pressed after midnight, it counts the reminder’s day and leaves today open', async () => {
  const reminder = await rungReminder();
  await resumeApp({ at: '2027-01-07T00:30:00Z' });
  await pressDone(reminder);
  expect(await newCheckIns()).toMatchObject([{ localDate: '2027-01-06', backfilled: true }]);
  expect(screen.getByText('Done on 6 January')).toBeOnTheScreen();
  expect(notifications.delivered).toEqual([]);
});

const ending = (choice) => async () => {
  for (const testId of ['today-menu', choice, 'confirm']) await tap(testId);
};

test.each([
  ['eight days old', () => resumeApp({ at: '2027-01-14T09:00:00Z' }), /6 January.*7 days back/],
  ['for an archived habit', ending('archive-habit'), /“Read”, which is now in your Archive/],
  ['for a deleted habit', ending('delete-habit'), /no longer here/],
])('one that is %s records nothing and says why', async (_name, meanwhile, why) => {
  const reminder = await rungReminder();
  await meanwhile();
  const { checkIns } = await storedRecords();
  await pressDone(reminder);
  expect(screen.getByText(why)).toBeOnTheScreen();
  expect((await storedRecords()).checkIns).toEqual(checkIns);
});
