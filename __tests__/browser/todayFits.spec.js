import { setPlan } from '../../utils/operations/habitPlans.js';
import { expect, expectAccessible, openWith, tap, test } from '../support/browser.js';
import { becomePremium } from '../support/browserAccount.js';
import { apply, recordsFrom } from '../support/records.js';

const at = '2027-01-07T09:00:00.000Z';
const SCREENS = [
  [320, 568, '200%'],
  [320, 568, '100%'],
  [375, 667, '135%'],
  [390, 844, '200%'],
  [390, 844, '100%'],
];
const LONGEST = {
  name: 'Practise the piano pieces for my grade five exam this spring',
  minimumVersion: `Play 10 bars ${'very '.repeat(20)}slowly`,
  fullVersion: 'w'.repeat(120),
};

function backAfterDaysAway(habit, text) {
  const records = recordsFrom({ habit, days: `${'3'.repeat(104)}....`, now: Date.parse(at) });
  return apply(records, setPlan, { habitId: records.habits[0].id, text }, at);
}

async function expectWholeOnEveryScreen(page, rows) {
  for (const [width, height, fontSize] of SCREENS) {
    await page.setViewportSize({ width, height });
    await page.addStyleTag({ content: `html { font-size: ${fontSize} }` });
    for (const row of rows) await expect(row).toBeInViewport({ ratio: 1 });
  }
}

test('an offer that is too tall folds to a line, and opens whole', async ({ page }) => {
  const habit = { timezone: 'Asia/Tokyo' };
  await openWith(page, backAfterDaysAway(habit, 'At lunch'), { at });
  await page.setViewportSize({ width: 320, height: 568 });
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await expect(page.getByText('New day, fresh start.')).toBeInViewport({ ratio: 1 });
  await tap(page, 'zone-offer', 'switch-zone');
  await expect(page.getByTestId('count-for-yesterday')).toBeInViewport({ ratio: 1 });
});

test('a new habit’s first day fits every screen and text size', async ({ page }) => {
  await openWith(page, recordsFrom({ habit: LONGEST }));
  const firstStep = page.getByText('Do your minimum, then tap Done.');
  await expectWholeOnEveryScreen(page, [firstStep, page.getByTestId('done')]);
});

test('an insight and its proposal are in view after a check-in', async ({ page }) => {
  await openWith(page, recordsFrom({ days: '4545555....' }));
  await becomePremium(page);
  await tap(page, 'tab-today', 'done', 'difficulty-5', 'save-check-in');
  const insight = page.getByTestId('insight-card');
  await expect(insight.getByTestId('apply-proposal')).toBeVisible();
  await expect(insight).toBeInViewport({ ratio: 1 });
});

for (const [words, habit, plan] of [
  ['short', {}, 'When I sit down on the train'],
  ['the longest', LONGEST, `After ${'a very long day, '.repeat(6)}at home`],
]) {
  test(`Today fits every screen and text size with ${words} words`, async ({ page }) => {
    await openWith(page, backAfterDaysAway(habit, plan), { at });
    const rows = (...testIds) => testIds.map((id) => page.getByTestId(id));
    const always = rows('minimum-version', 'habit-plan', 'longest-streak', 'count-for-yesterday');

    const freshStart = page.getByText('New day, fresh start.');
    await expectWholeOnEveryScreen(page, [...always, freshStart, ...rows('done')]);
    // What the small screens gave up is back on the large one.
    await expect(page.getByText('Even on a bad day')).toBeVisible();
    await expect(page.getByTestId('start-smaller')).toBeVisible();
    await expectAccessible(page);

    await tap(page, 'done', 'save-check-in');
    await expectWholeOnEveryScreen(page, [...always, ...rows('done-today', 'undo')]);
  });
}
