import { addDays, mondayOf } from '../../utils/days/arithmetic.js';
import { dayAt } from '../../utils/days/zones.js';
import { spawnCli, startTestBackend } from '../support/backend.js';
import { expect, exported, openWith, tap, test } from '../support/browser.js';
import { becomePremium } from '../support/browserAccount.js';
import { createTestStore } from '../support/database.js';

// The backend keeps the real time, so the journey starts ahead of it and its receipts are good.
const FIRST_MONDAY = mondayOf(addDays(dayAt(Date.now(), 'UTC'), 7));

// The journey sets the device's zone itself, because it travels.
test.use({ timezoneId: '' });

/** A user who opens the app at 08:00 UTC on the days that they are asked to live. */
function userOn(page) {
  let day = 0;

  async function wake() {
    await page.clock.setSystemTime(new Date(`${addDays(FIRST_MONDAY, day)}T08:00:00Z`));
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  /** One character a day: a difficulty, or "." for a day away. Ends on the next morning. */
  return async function live(days) {
    await tap(page, 'tab-today');
    for (const mark of days) {
      if (mark !== '.') {
        await wake();
        await tap(page, 'done', `difficulty-${mark}`);
        if (mark === '5') await page.getByTestId('note-input').fill('Slept badly');
        await tap(page, 'save-check-in');
        await page.getByTestId('save-check-in').waitFor({ state: 'detached' });
      }
      day += 1;
    }
    await wake();
  };
}

async function applyProposal(page, testId) {
  await page.getByTestId(testId).filter({ visible: true }).first().tap();
  const minimum = await page.getByTestId('minimum-input').inputValue();
  await tap(page, 'save-habit', 'tab-today');
  await expect(page.getByTestId('minimum-version')).toContainText(minimum);
  return Number.parseInt(minimum, 10);
}

test('twelve weeks of a first habit', async ({ page, context }) => {
  test.setTimeout(600_000);
  const store = await createTestStore();
  const settings = { WEB_DIR: process.env.WEB_DIR };
  let backend = await startTestBackend(settings, store);
  const devTools = await context.newCDPSession(page);
  const moveTo = (timezoneId) => devTools.send('Emulation.setTimezoneOverride', { timezoneId });
  const streak = page.getByTestId('current-streak');
  const live = userOn(page);
  let email;
  let shrunk;

  try {
    await test.step('weeks 1 and 2: too big a start, and a lapse', async () => {
      await moveTo('Europe/Lisbon');
      await openWith(page, null, { at: `${FIRST_MONDAY}T08:00:00Z`, url: backend.url });
      await tap(page, 'create-habit');
      await page.getByTestId('habit-name-input').fill('Read');
      await page.getByTestId('minimum-input').fill('20 pages');
      await expect(page.getByTestId('looks-big')).toBeVisible();
      await tap(page, 'save-habit');
      await live('3445455' + '545....');
      await expect(page.getByText('New day, fresh start.')).toBeVisible();
      await expect(streak).toHaveText('0');
    });

    await test.step('weeks 3 to 5: the coach, a shrink, and an easy run', async () => {
      email = await becomePremium(page);
      await page.getByTestId('coach-input').fill('It has become a slog. What should I change?');
      await tap(page, 'coach-send');
      shrunk = await applyProposal(page, 'apply-proposal');
      expect(shrunk).toBeLessThan(20);
      await live('3232232' + '2212122' + '1211211');
      await expect(streak).toHaveText('21');
    });

    await test.step('week 6: an expand from the weekly review', async () => {
      await tap(page, 'tab-coach', 'open-reviews');
      await expect(page.getByTestId('review-row').first()).toContainText('One adjustment');
      expect(await applyProposal(page, 'apply-adjustment')).toBeGreaterThan(shrunk);
      await expect(streak).toHaveText('21');
      await live('3323232');
    });

    await test.step('weeks 7 and 8: premium ends, and what the coach wrote stays', async () => {
      await backend.stop();
      expect(await spawnCli(['revoke', email], store.env).exited).toBe(0);
      backend = await startTestBackend({ ...settings, PORT: new URL(backend.url).port }, store);
      await live('2322322' + '2232222');
      await page.reload();
      await tap(page, 'tab-coach');
      await expect(page.getByTestId('coach-reply')).toBeVisible();
      await expect(page.getByTestId('coach-input')).toHaveCount(0);
    });

    await test.step('weeks 9 and 10: a trip, with a day added afterwards', async () => {
      await moveTo('Asia/Tokyo');
      await live('.');
      await tap(page, 'switch-zone', 'tab-calendar');
      const flightDay = addDays(FIRST_MONDAY, 56);
      if (addDays(flightDay, 1).endsWith('-01')) await tap(page, 'previous-month');
      await tap(page, `day-${flightDay}`, 'backfill', 'save-check-in', 'back');
      await live('333232');
      await moveTo('Europe/Lisbon');
      await live('2');
      await tap(page, 'switch-zone');
      await live('222122');
      await expect(streak).toHaveText('56');
    });

    await test.step('weeks 11 and 12: it sticks', async () => {
      await live('2121121' + '1112111');
      await tap(page, 'today-menu', 'archive-habit');
      await page.getByTestId('reflection-input').fill('Smaller was the way.');
      await tap(page, 'confirm');
      await page.getByRole('button', { name: 'Walk', exact: true }).tap();
      await tap(page, 'save-habit', 'tab-archive');
      await expect(page.getByTestId('archive-row')).toContainText(/80.*70/);

      await tap(page, 'tab-today');
      const { habitVersions, checkIns } = await exported(page);
      const sources = habitVersions.map(({ source }) => source);
      expect(sources).toEqual(['user', 'coach_suggestion', 'coach_suggestion', 'user']);
      expect(new Set(checkIns.map(({ localDate }) => localDate)).size).toBe(80);
    });

    await test.step('afterwards: an idea waits, one habit is set aside and one picked up', async () => {
      await live('4...');
      await tap(page, 'today-menu', 'new-habit');
      await page.getByTestId('later-input').fill('Learn Spanish');
      await tap(page, 'save-later', 'set-aside', 'confirm');
      await expect(page.getByTestId('later-row')).toHaveText('Learn Spanish');
      await tap(page, 'back', 'tab-archive');
      await expect(page.getByTestId('archive-row')).toHaveText([/Set aside/, /It stuck/]);
      await page.getByTestId('archive-row').last().tap();
      await expect(page.getByTestId('journey')).toContainText('80days done');
      await tap(page, 'resume-habit', 'save-habit', 'minimum-version');
      await expect(page.getByTestId('version-row').first()).toContainText('with a break');
    });
  } finally {
    await backend.stop();
    await store.remove();
  }
});
