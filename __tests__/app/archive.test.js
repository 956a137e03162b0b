import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';
import { openApp, restartApp, sample, storedRecords, tap, type, wait } from '../support/app';
import { archivedRecords, combined, manyArchived } from '../support/archives';
import { allowWrites, disk, failWritesAfter } from '../support/phone/disk';
import { files } from '../support/phone/files';

const walk = () =>
  archivedRecords({
    at: '2027-01-04T09:00:00.000Z',
    days: '33.',
    habit: { id: 'walk', name: 'Walk', reflection: 'Shoes by the door' },
  });

describe('archiving', () => {
  test('7. it opens the editor, and the Archive has the stats and the reflection', async () => {
    await openApp({ records: sample({ days: '333.22' }) });
    await tap('today-menu');
    await tap('archive-habit');
    await type('reflection-input', ' Mornings worked. ');
    await tap('confirm');
    expect(screen.getByTestId('habit-name-input')).toHaveDisplayValue('');

    await tap('back');
    expect(screen).toHavePathname('/');
    await tap('tab-archive');
    expect(screen.getByTestId('archive-row')).toHaveTextContent(
      /Read.*31 December 2026 to 6 January 2027.*5 check-ins.*Longest streak 3 days/,
    );
    await tap('archive-row');
    expect(screen.getByText('Mornings worked.')).toBeOnTheScreen();
  });

  test('from the one-habit prompt, nothing is left behind the next habit', async () => {
    await openApp({ records: sample(), url: '/habit/new' });
    await tap('archive-habit');
    await tap('confirm');
    await type('habit-name-input', 'Walk');
    await type('minimum-input', '5 minutes');
    await tap('save-habit');

    expect(screen.getByRole('heading', { name: 'Walk' })).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  test('a failed save, and Not yet, keep the reflection', async () => {
    await openApp({ records: sample(), url: '/habit/archive' });
    await type('reflection-input', 'Kept');
    failWritesAfter(0);
    await tap('confirm');
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    await tap(screen.getByText('OK'));
    expect(screen.getByTestId('reflection-input')).toHaveDisplayValue('Kept');

    allowWrites();
    await type('reflection-input', 'Kept twice');
    await tap('cancel');
    expect(screen.getByTestId('done')).toBeOnTheScreen();
    await restartApp({ url: '/habit/archive' });
    await tap('confirm');
    expect((await storedRecords()).preferences).toEqual([]);
    expect((await storedRecords()).habits).toMatchObject([
      { status: 'archived', reflection: 'Kept twice' },
    ]);
  });
});

describe('the Archive', () => {
  test('of 50 habits it draws the latest few first', async () => {
    await openApp({ records: manyArchived(50), url: '/archive' });
    const rows = screen.getAllByTestId('archive-row');
    expect(rows).toHaveLength(8);
    expect(rows[0]).toHaveTextContent(/^Habit 50/);
  });

  test('no screen or link offers a change to an archived habit', async () => {
    await openApp({ records: walk(), url: '/archive/walk' });
    await tap('day-2027-01-03');
    expect(screen.getByText(/archived, so its days stay/)).toBeOnTheScreen();
    expect(screen.queryByTestId('backfill')).toBeNull();
    await tap('back');
    await tap('open-history');
    expect(screen.getByTestId('version-row')).toBeOnTheScreen();
    expect(screen.queryByTestId('change-minimum')).toBeNull();

    await restartApp({ url: '/day/walk/2027-01-02' });
    expect(screen.getByTestId('day-difficulty')).toBeOnTheScreen();
    expect(screen.queryByTestId(/^(edit|delete)-check-in$/)).toBeNull();
    for (const url of ['/habit/edit?habitId=walk', '/habit/archive', '/archive/unknown']) {
      await restartApp({ url });
      expect(screen.getByText('Nothing here')).toBeOnTheScreen();
    }
  });

  test('its conversation with the coach can be read and not added to', async () => {
    const message = {
      id: 'reply',
      habitId: 'walk',
      role: 'coach',
      text: 'Start at the door.',
      status: 'sent',
      createdAt: '2027-01-02T09:00:00.000Z',
    };
    await openApp({ records: { ...walk(), coachMessages: [message] }, url: '/archive/walk' });
    await tap('open-conversation');
    expect(screen.getByText('Start at the door.')).toBeOnTheScreen();
    expect(screen.queryByTestId('coach-input')).toBeNull();
  });

  test('the swipe’s Delete asks first, and takes only that habit', async () => {
    const read = sample({ days: '3' });
    await openApp({ records: combined(walk(), read), url: '/archive' });
    const action = () => screen.getByTestId('swipe-delete', { includeHiddenElements: true });
    await tap(action());
    await tap('cancel');
    expect((await storedRecords()).habits).toHaveLength(2);

    await tap(action());
    await tap('confirm');
    expect(screen.getByText('Past habits go here')).toBeOnTheScreen();
    expect(await storedRecords()).toMatchObject(combined(read));
  });

  test('a screen reader’s action and the habit’s page delete without a swipe', async () => {
    await openApp({ records: manyArchived(2), url: '/archive' });
    fireEvent(screen.getAllByTestId('archive-row')[0], 'accessibilityAction');
    await wait();
    await tap('confirm');
    await tap('archive-row');
    await tap('delete-habit');
    await tap('confirm');
    expect(screen.getByText('Create my habit')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('12. Delete all returns to an empty Onboarding and leaves no copy', async () => {
    await openApp({ records: combined(walk(), sample({ days: '33' })), url: '/archive' });
    await tap('tab-today');
    await tap('open-settings');
    await tap('export');
    await tap('delete-all');
    await tap('cancel');
    expect((await storedRecords()).habits).toHaveLength(2);

    await tap('delete-all');
    await tap('confirm');
    expect(screen.getByText('Create my habit')).toBeOnTheScreen();
    expect(Object.values(await storedRecords()).flat()).toEqual([]);
    expect([...disk.values.values(), ...files.cache.values()].join()).not.toMatch(/Read|Walk/);
  });

  test('signed out, Delete all says whose sign-in the server’s part needs', async () => {
    const account = {
      id: 'ada',
      email: 'ada@example.com',
      session: 'closed',
      askedAbout: ['walk'],
    };
    await openApp({ records: { ...walk(), accounts: [account] }, url: '/settings' });
    await tap('delete-all');
    await tap('confirm');
    expect(screen.getByText(/ada@example.com. Sign in from Settings/)).toBeOnTheScreen();

    await tap('cancel');
    await tap('open-settings');
    expect(screen.getByText('Sign in to finish deleting')).toBeOnTheScreen();
  });

  test('a failed share or a failed Delete all says so and loses nothing', async () => {
    const records = sample({ days: '33' });
    await openApp({ records, url: '/settings' });
    files.shareError = new Error('No activity found');
    await tap('export');
    expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();
    await tap('cancel');

    failWritesAfter(0);
    await tap('delete-all');
    await tap('confirm');
    expect(screen.getByText('Not deleted')).toBeOnTheScreen();
    expect(await storedRecords()).toEqual(records);
  });
});
