import { exportOf } from '../../utils/backup/exportFile.js';
import { addMonths, monthOf } from '../../utils/days/arithmetic.js';
import { archivedRecords, combined } from '../support/archives.js';
import { expect, exported, openWith, pickFile, tap, test } from '../support/browser.js';
import { becomePremium, enterAs } from '../support/browserAccount.js';
import { doubleTap, doubleTapEverything } from '../support/browserTaps.js';
import { withThread } from '../support/coachThread.js';
import { recordsFrom } from '../support/records.js';

// Ahead of the backend's real clock, so that a purchase has not already run out.
const month = addMonths(monthOf(new Date().toISOString()), 1);
const at = `${month}-03T09:00:00.000Z`;
const now = Date.parse(at);

const PHONE_SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

const memories = ['Works nights', 'Has two children', 'Travels a lot'].map((text) => ({
  id: crypto.randomUUID(),
  text,
  createdAt: at,
}));

const habit = recordsFrom({
  habit: { memories },
  days: `${'4'.repeat(100)}.5`,
  notes: { 101: 'Tired' },
  changes: { 50: '20 pages' },
  now,
});

const proposal = {
  type: 'shrink',
  minimumVersion: '2 pages',
  reason: 'It has felt hard.',
  versionId: habit.habitVersions.at(-1).id,
};
const thread = [{ text: 'Too hard' }, { text: 'See [this](https://example.org).', proposal }];
const archived = (day) => archivedRecords({ at: `${day}T09:00:00.000Z`, days: '333' });
const laterHabits = ['Run and swim', 'Knit'].map((name) => ({ id: name, name }));
const archive = { ...combined(archived('2020-02-02'), archived('2020-03-02')), laterHabits };
const records = combined(habit, archive);

/** Each kind of user, and their screens as `doubleTapEverything` takes them. */
const USERS = {
  'a new user': {
    screens: {
      Welcome: ['create-habit'],
      'New habit': ['create-habit', 'save-habit'],
    },
  },
  'a user between habits': {
    records: archive,
    screens: {
      Today: ['create-habit'],
      'The next habit': ['create-habit', 'save-habit'],
      'Several habits': ['create-habit', 'later-row', 'pick-habit'],
      'An archived habit': ['tab-archive', 'archive-row', 'resume-habit'],
      'Picking it up': ['tab-archive', 'archive-row', 'resume-habit', 'save-habit'],
    },
  },
  'a free user': {
    records,
    screens: {
      Today: ['done'],
      Sheet: ['done', 'save-check-in'],
      'Done today': ['done', 'save-check-in', 'undo'],
      Menu: ['today-menu', 'edit-habit'],
      'Delete habit': ['today-menu', 'delete-habit', 'confirm'],
      Editor: ['today-menu', 'edit-habit', 'save-habit'],
      'One habit': ['today-menu', 'new-habit', 'back'],
      'It stuck': ['today-menu', 'archive-habit', 'reflection-input'],
      'Set aside': ['today-menu', 'set-aside', 'reflection-input'],
      History: ['minimum-version', 'version-row'],
      Calendar: ['tab-calendar', 'previous-month'],
      'An open day': ['tab-calendar', `day-${month}-01`, 'backfill'],
      'A done day': ['tab-calendar', `day-${month}-02`, 'edit-check-in'],
      'A day’s sheet': ['tab-calendar', `day-${month}-02`, 'edit-check-in', 'save-check-in'],
      Archive: ['tab-archive', 'archive-row'],
      'An archived habit': ['tab-archive', 'archive-row', 'open-history'],
      Settings: ['open-settings', 'export'],
      'Delete all': ['open-settings', 'delete-all', 'confirm'],
      Paywall: ['tab-coach', 'sign-in'],
      'Sign in': ['open-settings', 'sign-in', 'create-account'],
    },
  },
  'a user of several years': {
    records: recordsFrom({ days: '3'.padEnd(800, '.'), now }),
    screens: { Year: ['tab-calendar', 'open-year', 'close-year'] },
  },
  'a user whose data can’t be read': {
    records,
    prepare: (page) => page.evaluate(() => localStorage.setItem('records:index', '{')),
    screens: { Unreadable: ['start-over'], 'Start over': ['start-over', 'confirm'] },
  },
  'a user in another zone': {
    records: recordsFrom({ habit: { timezone: 'Europe/Berlin' }, days: '33', now }),
    screens: { Today: ['zone-offer'] },
  },
  'a user whose clock was ahead': {
    records: recordsFrom({ days: '3'.repeat(20), now: Date.parse(`${month}-13T09:00:00.000Z`) }),
    screens: { Today: ['future-offer'] },
  },
  'a user who is short of room': {
    records: recordsFrom({ days: '33', now }),
    prepare: (page) => page.evaluate(() => localStorage.setItem('filler', 'x'.repeat(4_800_000))),
    screens: { Today: ['storage-warning'] },
  },
  'a user whose browser may clear their data': {
    records: recordsFrom({ days: '3'.repeat(7), now }),
    screens: { Today: ['keep-safe-offer'] },
  },
  'a signed-in user': {
    records,
    async prepare(page) {
      await tap(page, 'tab-coach');
      await enterAs(page, `${crypto.randomUUID()}@example.org`, 'create-account');
      await page.getByTestId('subscribe').waitFor();
    },
    screens: {
      Paywall: ['open-settings', 'subscription', 'subscribe'],
      Consent: ['tab-coach', 'subscribe', 'confirm'],
      Password: ['open-settings', 'change-password', 'save-password'],
    },
  },
  'a premium user': {
    records,
    async prepare(page) {
      await becomePremium(page);
      await tap(page, 'tab-today', 'open-settings');
      await pickFile(page, JSON.stringify(exportOf(withThread(records, thread, now), now)));
      await tap(page, 'confirm', 'tab-coach', 'open-reviews');
      await page.getByTestId('review-row').first().waitFor();
      await page.waitForFunction(() => !JSON.stringify(localStorage).includes('pending'));
    },
    screens: {
      Chat: ['tab-coach', 'coach-reply'],
      Reviews: ['tab-coach', 'open-reviews', 'review-row'],
      Patterns: ['tab-coach', 'open-patterns', 'patterns'],
      'What the coach knows': ['tab-coach', 'open-coach-knows', 'memory'],
      Insight: ['done', 'difficulty-5', 'save-check-in', 'evidence'],
      Settings: ['open-settings', 'sign-out'],
    },
  },
};

for (const viewport of PHONE_SIZES) {
  test.describe(`at ${viewport.width} by ${viewport.height}`, () => {
    test.use({ viewport, contextOptions: { reducedMotion: 'reduce' } });

    for (const [name, user] of Object.entries(USERS)) {
      test(`a double tap acts once on every control of ${name}`, async ({ page }) => {
        test.slow();
        await openWith(page, user.records, { at });
        await user.prepare?.(page);
        await doubleTapEverything(page, user.screens);
      });
    }
  });
}

test.describe('in use', () => {
  test.beforeEach(({ page }) => openWith(page, habit, { at }));

  test('a double tap on Delete habit leaves its question open', async ({ page }) => {
    await tap(page, 'today-menu');
    await doubleTap(page, page.getByTestId('delete-habit'));
    await tap(page, 'cancel');
    expect((await exported(page)).habits).toHaveLength(1);
  });

  test('a double tap removes one memory', async ({ page }) => {
    await page.goto('/coach-knows');
    await doubleTap(page, page.getByTestId('forget-memory').first());
    await expect(page.getByTestId('memory')).toHaveText(['Has two children', 'Travels a lot']);
  });

  test('both taps on a month arrow count', async ({ page }) => {
    await tap(page, 'tab-calendar');
    await doubleTap(page, page.getByTestId('previous-month'));
    await expect(page.getByTestId(`day-${addMonths(month, -2)}-15`)).toBeVisible();
  });

  test('a press elsewhere and the keyboard are not held up', async ({ page }) => {
    await tap(page, 'done', 'time-night');
    // With the clock stopped, anything that waited for the double tap to pass would never happen.
    await page.clock.pauseAt(now + 600_000);
    await tap(page, 'difficulty-2', 'difficulty-3', 'did-full');
    await page.getByTestId('did-full').press('Space');
    await expect(page.getByTestId('difficulty-3')).toBeChecked();
    await expect(page.getByTestId('did-full')).not.toBeChecked();
  });

  test('a driver’s clicks wait their turn, and a mouse’s double click acts once', async ({
    page,
  }) => {
    await tap(page, 'done');
    const didFull = page.getByTestId('did-full');
    await didFull.click();
    await didFull.click();
    await expect(didFull).not.toBeChecked();
    await page.clock.pauseAt(now + 600_000);
    await didFull.dblclick();
    await expect(didFull).toBeChecked();
  });
});
