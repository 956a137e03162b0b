import { addDays, mondayOf, monthOf, yearOf } from '../../utils/days/arithmetic.js';
import { dayAt } from '../../utils/days/zones.js';
import { spawnCli, startTestBackend } from '../support/backend.js';
import { expect, exported, openWith, tap, test } from '../support/browser.js';
import { becomePremium } from '../support/browserAccount.js';
import { createTestStore } from '../support/database.js';

// The backend keeps the real time, so the journey starts ahead of it and its receipts are good.
const FIRST_MONDAY = mondayOf(addDays(dayAt(Date.now(), 'UTC'), 7));

const dayAfter = (days) => addDays(FIRST_MONDAY, days);

// The journey sets the device's zone itself, because it travels.
test.use({ timezoneId: '' });

/** A user who opens the app at 08:00 UTC on the days that they are asked to live. */
function userOn(page) {
  let day = 0;

  async function wake() {
    await page.clock.setSystemTime(new Date(`${dayAfter(day)}T08:00:00Z`));
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  /** One character a day: a difficulty, or "." for no tap. Ends on the next morning. */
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
  const shown = (testId) => page.getByTestId(testId).filter({ visible: true });
  const button = (name) => page.getByRole('button', { name, exact: true });
  const live = userOn(page);
  let email;
  let shrunk;
  let grown;

  try {
    await test.step('weeks 1 and 2: three ideas, a typo, too big a start and a lapse', async () => {
      await moveTo('Europe/Lisbon');
      await openWith(page, null, { at: `${FIRST_MONDAY}T08:00:00Z`, url: backend.url });
      await tap(page, 'create-habit');
      await page.getByTestId('habit-name-input').fill('Read, walk and meditate');
      await button('Start with Read').tap();
      await page.getByTestId('minimum-input').fill('200 pages');
      await expect(page.getByTestId('looks-big')).toBeVisible();
      await shown('plan-input').fill('In bed');
      await tap(page, 'save-habit', 'today-menu', 'edit-habit');
      await shown('minimum-input').fill('20 pages');
      await tap(page, 'save-habit');
      await expect(shown('habit-plan')).toHaveText('In bed');
      await expect(page.getByText('day streak')).toBeVisible();
      await expect(shown(`week-day-${dayAfter(-1)}`)).toHaveAccessibleName(/not part of this/);
      await live('3445455' + '545....');
    });

    await test.step('coming back: days done lead, with a way to start smaller', async () => {
      await expect(page.getByText('New day, fresh start.')).toBeVisible();
      await expect(shown('days-done')).toHaveText('10');
      await expect(page.getByText('Streak 0 · Longest 10')).toBeVisible();
      await tap(page, `week-day-${dayAfter(9)}`);
      await expect(shown('day-difficulty')).toContainText('Very hard');
      await tap(page, 'back', 'start-smaller');
      await expect(button(/^Smaller: /)).toBeVisible();
      await expect(button(/^Larger: /)).toHaveCount(0);
      await shown('plan-input').fill('On the train');
      await tap(page, 'save-habit');
      await expect(shown('habit-plan')).toHaveText('On the train');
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
      grown = await applyProposal(page, 'apply-adjustment');
      expect(grown).toBeGreaterThan(shrunk);
      await expect(streak).toHaveText('21');
    });

    await test.step('a forgotten tap is counted from Today, and an insight follows', async () => {
      await live('332.');
      await expect(page.getByText('Streak 0 · Longest 24')).toBeVisible();
      await expect(shown('start-smaller')).toHaveCount(0);
      await tap(page, 'count-for-yesterday', 'difficulty-3', 'save-check-in');
      await expect(streak).toHaveText('25');
      await tap(page, 'done', 'difficulty-2', 'save-check-in');
      await expect(shown('insight-card')).not.toContainText('Looking at your check-in');
      await expect(shown('insight-card')).toBeInViewport({ ratio: 1 });
      await live('.32');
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
      const flightDay = dayAfter(56);
      if (addDays(flightDay, 1).endsWith('-01')) await tap(page, 'previous-month');
      await tap(page, `day-${flightDay}`, 'backfill', 'save-check-in', 'back');
      await live('333232');
      await moveTo('Europe/Lisbon');
      await live('2');
      await tap(page, 'switch-zone');
      await live('222122');
      await expect(streak).toHaveText('56');
    });

    await test.step('weeks 11 and 12: a look back at the first days', async () => {
      await live('2121121' + '1112111');
      await tap(page, 'tab-calendar', 'open-year');
      const firstNoteDay = dayAfter(3);
      const year = await shown('close-year').textContent();
      if (!year.includes(yearOf(firstNoteDay))) await tap(page, 'previous-year');
      await tap(page, `month-${monthOf(firstNoteDay)}`);
      await expect(shown('calendar-totals')).toContainText('80days in all');
      await expect(shown('note-row').last()).toContainText('Slept badly');
      await shown('note-row').last().tap();
      await expect(shown('day-minimum')).toContainText('20 pages');
      await tap(page, 'back', 'tab-today');
    });

    await test.step('it sticks, and the next habit comes from Later', async () => {
      await tap(page, 'today-menu', 'archive-habit');
      await expect(shown('journey')).toContainText(/80days done70longest streak4\.3 → 1\.1/);
      await expect(shown('difficulty-chart')).toBeVisible();
      await expect(shown('journey-minimums')).toHaveText(
        `20 pages → ${shrunk} pages → ${grown} pages`,
      );
      await page.getByTestId('reflection-input').fill('Smaller was the way.');
      await tap(page, 'confirm');
      await expect(shown('later-row')).toHaveText(['Walk', 'Meditate']);
      await button('Walk').tap();
      await shown('minimum-input').fill('30 minutes');
      await tap(page, 'save-habit', 'tab-archive');
      await expect(page.getByTestId('archive-row')).toContainText(/80.*70/);

      await tap(page, 'tab-today');
      const { habitVersions, habitPlans, laterHabits, checkIns } = await exported(page);
      const sources = habitVersions.map(({ source }) => source);
      expect(sources).toEqual(['user', 'user', 'coach_suggestion', 'coach_suggestion', 'user']);
      expect(new Set(checkIns.map(({ localDate }) => localDate)).size).toBe(80);
      expect(habitPlans).toMatchObject([
        { text: 'In bed', localDate: FIRST_MONDAY },
        { text: 'On the train', localDate: dayAfter(14) },
      ]);
      expect(laterHabits).toMatchObject([{ name: 'Meditate' }]);
    });

    await test.step('a very hard first day leads to a smaller minimum', async () => {
      await tap(page, 'done', 'difficulty-5', 'make-smaller');
      await button('Tiny: 2 minutes').tap();
      await tap(page, 'save-habit');
      await expect(shown('minimum-version')).toContainText('2 minutes');
      await expect(streak).toHaveText('1');
    });

    await test.step('afterwards: an idea waits, one habit is set aside and one picked up', async () => {
      await live('....');
      await tap(page, 'today-menu', 'new-habit');
      await shown('later-input').fill('meditate');
      await tap(page, 'save-later');
      await expect(shown('later-input')).toHaveAttribute('aria-invalid', 'true');
      await shown('later-input').fill('Learn Spanish');
      await tap(page, 'save-later', 'set-aside', 'confirm');
      await expect(page.getByTestId('later-row')).toHaveText(['Meditate', 'Learn Spanish']);
      await tap(page, 'back', 'tab-archive');
      await expect(page.getByTestId('archive-row')).toHaveText([/Set aside/, /It stuck/]);
      await page.getByTestId('archive-row').last().tap();
      await expect(page.getByTestId('journey')).toContainText('80days done');
      await tap(page, 'resume-habit', 'save-habit');
      await expect(shown('days-done')).toHaveText('80');
      await expect(shown('habit-plan')).toHaveText('On the train');
      await expect(shown('count-for-yesterday')).toHaveCount(0);
      await expect(shown(`week-day-${dayAfter(87)}`)).toHaveAccessibleName(/not part of this/);
      await tap(page, 'minimum-version');
      await expect(page.getByTestId('version-row').first()).toContainText('with a break');
    });
  } finally {
    await backend.stop();
    await store.remove();
  }
});
