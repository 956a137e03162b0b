import { screen, within } from 'expo-router/testing-library';
import { NOW, openApp, resumeApp, sample, storedRecords, tap, type } from '../support/app';

const rows = () => screen.getAllByTestId('version-row');
const valueOf = (testID) => screen.getByTestId(testID).props.value;
const chip = (name) => screen.queryByRole('button', { name });
const storedVersions = async () => (await storedRecords()).habitVersions;

const openHistory = (records) => openApp({ records, url: `/history/${records.habits[0].id}` });

/** A hard, patchy "10 pages", then an easy "1 page" from 30 December. */
const shrunk = (habit) => sample({ habit, days: '4.4.4.4.2222222', changes: { 8: '1 page' } });

async function changeMinimum(minimum) {
  await tap('change-minimum');
  await type('minimum-input', minimum);
  await tap('save-habit');
}

describe('choosing', () => {
  test('a starter fills the editor in one tap, and saving it writes the first version', async () => {
    await openApp();
    await tap('create-habit');
    await tap('more-ideas');
    await tap(chip('Write'));
    expect(['habit-name-input', 'minimum-input', 'full-input'].map(valueOf)).toEqual([
      'Write',
      '1 sentence',
      '500 words',
    ]);

    await tap('save-habit');
    expect(await storedVersions()).toMatchObject([
      { minimumVersion: '1 sentence', fullVersion: '500 words', source: 'user' },
    ]);
  });

  test('smaller forms follow the typing, and a big minimum can still be saved', async () => {
    await openApp();
    await tap('create-habit');
    await type('habit-name-input', 'Read');
    await type('minimum-input', 'Psalm 23');
    expect(chip(/^Smaller/)).toBeNull();

    await type('minimum-input', '20 pages');
    expect(chip('Smaller: 10 pages')).toBeOnTheScreen();
    expect(chip(/25 pages/)).toBeNull();
    await tap(chip('Tiny: 1 page'));
    expect(valueOf('minimum-input')).toBe('1 page');
    expect(screen.queryByTestId('looks-big')).toBeNull();

    await type('minimum-input', '50 pages');
    expect(screen.getByTestId('looks-big')).toBeOnTheScreen();
    await tap('save-habit');
    expect(screen.getByTestId('minimum-version')).toHaveTextContent(/50 pages/);
  });
});

describe('recording', () => {
  test('a larger form is saved with its reason, and the streak stays', async () => {
    await openApp({ records: shrunk() });
    await tap('minimum-version');
    await tap('change-minimum');
    await tap(chip(/: 2 pages$/));
    expect(screen.getByText(/never touches your streak/)).toBeOnTheScreen();
    await type('reason-input', 'Ready for more');
    await tap('save-habit');

    expect(rows()[0]).toHaveTextContent(/^2 pagesSince 6 JanuaryYou0days done“Ready for more”/);
    await tap('back');
    expect(screen.getByTestId('current-streak')).toHaveTextContent('7');
  });

  test('Done and then two changes that day: the day stays with the old minimum', async () => {
    await openApp({ records: sample({ days: '..' }) });
    await tap('done');
    await tap('difficulty-5');
    await tap('did-full');
    await tap('save-check-in');
    await tap('minimum-version');
    await changeMinimum('5 pages');
    await changeMinimum('1 page');

    expect(rows()).toHaveLength(3);
    expect(rows()[0]).toHaveTextContent(/^1 pageCounts from tomorrow/);
    expect(rows()[1]).toHaveTextContent(/^5 pagesReplaced before it had a day/);
    expect(rows()[2]).toHaveTextContent(/^10 pages4 to 6 JanuaryYou1day done5\.0difficulty/);
    expect(rows()[2]).toHaveTextContent(/Led to the full version on 1 of 1 day\./);

    await tap('back');
    await tap('tab-calendar');
    expect(screen.getByTestId('day-2027-01-06')).toHaveAccessibleName(/minimum changed/);
    expect(screen.getByTestId('day-2027-01-04')).not.toHaveAccessibleName(/minimum changed/);
    await tap('day-2027-01-06');
    expect(screen.getByTestId('day-minimum')).toHaveTextContent(/10 pages/);
  });

  test('a change late in the evening in Honolulu is dated that evening', async () => {
    const timezone = 'Pacific/Honolulu';
    await openApp({ records: sample({ habit: { timezone }, days: '22' }), zone: timezone });
    await tap('minimum-version');
    await changeMinimum('1 page');
    expect(rows()[0]).toHaveTextContent(/Since 5 January/);
  });

  test('a back-filled day shows, and counts for, the minimum of that day', async () => {
    await openApp({ records: sample({ days: '....', changes: { 2: '1 page' } }) });
    await tap('tab-calendar');
    await tap('day-2027-01-03');
    await tap('backfill');
    await tap('save-check-in');
    expect(screen.getByTestId('day-minimum')).toHaveTextContent(/10 pages/);

    await tap('back');
    await tap('tab-today');
    await tap('minimum-version');
    expect(rows()[0]).toHaveTextContent(/0days done/);
    expect(rows()[1]).toHaveTextContent(/1day done/);
  });

  describe('a proposal', () => {
    async function openProposal() {
      const records = sample({ days: '555' });
      const { id: versionId, habitId } = records.habitVersions[0];
      const proposal = { type: 'shrink', minimumVersion: '2 pages', reason: 'Hard', versionId };
      const reply = { id: 'r', habitId, role: 'coach', text: 'Less?', status: 'sent', proposal };
      const coachMessages = [{ ...reply, createdAt: NOW }];
      await openApp({ records: { ...records, coachMessages }, url: '/habit/edit?replyId=r' });
      expect(valueOf('minimum-input')).toBe('2 pages');
    }

    test('is the coach’s idea once saved', async () => {
      await openProposal();
      await tap('save-habit');
      await tap('minimum-version');
      expect(rows()[0]).toHaveTextContent(/^2 pages.*Coach’s idea.*“Hard”/);
      expect((await storedVersions()).at(-1).source).toBe('coach_suggestion');
    });

    test('is the user’s own change when rewritten the other way', async () => {
      await openProposal();
      await type('minimum-input', '12 pages');
      expect(screen.getByTestId('proposal-note')).toHaveTextContent(/^Your own change/);
      await tap('save-habit');
      expect((await storedVersions()).at(-1)).toMatchObject({ source: 'user', reason: null });
      await tap('tab-coach');
      expect(await screen.findByTestId('proposal')).toHaveTextContent(/→ 2 pages.*own change$/);
    });

    test('records nothing when cancelled', async () => {
      await openProposal();
      await tap('back');
      expect(screen.getByTestId('minimum-version')).toHaveTextContent(/10 pages/);
      expect(await storedVersions()).toHaveLength(1);
    });
  });
});

describe('the history', () => {
  test('lists the versions newest first, with their figures and one comparison', async () => {
    await openHistory(shrunk());
    expect(rows()[0]).toHaveTextContent(
      '1 pageSince 30 December 2026You7days done7days a week2.0difficulty' +
        'Easier than before (4.0 to 2.0), and days a week went from 3.5 to 7.' +
        'Full version: 30 pages',
    );
    expect(rows()[1]).toHaveTextContent(
      '10 pages22 to 29 December 2026You4days done3.5days a week4.0difficulty' +
        'Full version: 30 pagesUse this again',
    );
    expect(screen.getByRole('img')).toHaveAccessibleName(/began at 4\.0.*changed once/);
  });

  test('"Use this again" adds a version and leaves the earlier ones as they were', async () => {
    const records = shrunk();
    await openHistory(records);
    await tap('use-again');
    expect(valueOf('minimum-input')).toBe('10 pages');
    await tap('save-habit');

    expect(await storedVersions()).toMatchObject([
      ...records.habitVersions,
      { minimumVersion: '10 pages', source: 'user' },
    ]);
    const offers = rows().map((row) => within(row).queryByTestId('use-again') !== null);
    expect(offers).toEqual([false, true, false]);
  });

  test('says what to do while no difficulty has been given', async () => {
    await openHistory(sample({ days: 'xx' }));
    expect(screen.getByText(/Say how hard it was/)).toBeOnTheScreen();
    expect(screen.queryByTestId('difficulty-chart')).toBeNull();
    expect(rows()[0]).toHaveTextContent(/2days doneFull version/);
  });

  test('counts a day as not done only once it has ended', async () => {
    await openHistory(shrunk());
    await resumeApp({ at: '2027-01-07T09:00:00Z' });
    expect(rows()[0]).toHaveTextContent(/7days done6\.1days a week/);
  });

  test('is read-only for an archived habit, and ends where the habit did', async () => {
    await openHistory(shrunk({ status: 'archived', archivedAt: NOW, endDate: '2027-01-06' }));
    await resumeApp({ at: '2027-06-01T09:00:00Z' });
    expect(rows()[0]).toHaveTextContent(/30 December 2026 to 6 January 2027.*7days a week/);
    expect(screen.getAllByRole('button')).toEqual([screen.getByTestId('back')]);
  });

  test('draws only the first few of 200 versions, and can zoom to recent days', async () => {
    const changes = Array.from({ length: 200 }, (_, day) => day > 0 && `${day} lines`);
    await openHistory(sample({ days: '3'.repeat(200), changes }));
    expect(rows().length).toBeLessThan(10);
    expect(screen.getByText('Difficulty by week')).toBeOnTheScreen();
    await tap('chart-zoom');
    expect(screen.getByText('Difficulty by day')).toBeOnTheScreen();
  });

  test('offers a way home for a habit that is not here', async () => {
    await openApp({ records: sample(), url: '/history/unknown' });
    await tap('go-home');
    expect(screen.getByTestId('done')).toBeOnTheScreen();
  });
});
