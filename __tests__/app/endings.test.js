import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { openApp, restartApp, resumeApp, sample, storedRecords, tap, type } from '../support/app';
import { archivedRecords, combined } from '../support/archives';

const read = () =>
  sample({
    habit: { minimumVersion: '20 pages' },
    days: '554.2211',
    changes: { 4: '5 pages', 6: '7 pages' },
  });

test('the archive step and the archived page show the same journey', async () => {
  const figures = /7days done4longest streak4.7 → 1.3difficulty.*20 pages → 5 pages → 7 pages/;
  await openApp({ records: read(), url: '/habit/archive' });
  expect(screen.getByTestId('journey')).toHaveTextContent(figures);
  for (const id of ['confirm', 'back', 'tab-archive']) await tap(id);
  expect(screen.getByTestId('archive-row')).toHaveTextContent(/It stuck/);
  await tap('archive-row');
  expect(screen.getByTestId('journey')).toHaveTextContent(figures);
  expect(screen.getByTestId('difficulty-chart')).toBeOnTheScreen();
});

test('a habit is set aside and picked up again, and its days away are not open', async () => {
  await openApp({ records: read() });
  await tap('today-menu');
  await tap('set-aside');
  expect(screen.queryByText(/stuck|stick/)).toBeNull();
  await type('reflection-input', 'Exams');
  await tap('confirm');
  await tap('back');

  await resumeApp({ at: '2027-02-10T09:00:00.000Z' });
  await tap('open-archive');
  expect(screen.getByTestId('archive-row')).toHaveTextContent(/Set aside/);
  for (const id of ['archive-row', 'resume-habit', 'back']) await tap(id);
  expect((await storedRecords()).habits).toMatchObject([{ status: 'archived' }]);

  await tap('resume-habit');
  await tap('save-habit');
  expect(screen).toHavePathname('/');
  expect(router.canDismiss()).toBe(false);
  expect(screen.getByTestId('done')).toBeOnTheScreen();
  expect(screen.queryByTestId('count-for-yesterday')).toBeNull();
  await tap('week-day-2027-02-09');
  expect(screen.getByText(/in the Archive on this day/)).toBeOnTheScreen();
  expect(screen.queryByTestId('backfill')).toBeNull();

  await restartApp({ url: '/habit/archive' });
  expect(screen.getByTestId('reflection-input')).toHaveDisplayValue('Exams');
});

test('beside an active habit, neither the page nor a link picks up another', async () => {
  const walk = archivedRecords({ at: '2026-01-04T09:00:00.000Z', habit: { id: 'walk' } });
  await openApp({ records: combined(walk, read()), url: '/archive/walk' });
  expect(screen.queryByTestId('resume-habit')).toBeNull();
  await restartApp({ url: '/habit/resume?habitId=walk' });
  expect(screen.getByTestId('save-later')).toBeOnTheScreen();
  await restartApp({ url: '/habit/resume?habitId=unknown' });
  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});
