import { addDays } from '../../utils/days/arithmetic.js';
import { expect, expectAccessible, openWith, tap, test } from '../support/browser.js';
import { recordsFrom } from '../support/records.js';

const AT = '2027-01-13T09:00:00+11:00';

const historyIn = (timezone, at) =>
  recordsFrom({ habit: { timezone }, days: '3'.repeat(12), now: Date.parse(at) });

test.use({ timezoneId: 'Australia/Sydney', viewport: { width: 320, height: 568 } });

test('the switch and the day that it skips are offered in view, on a small phone', async ({
  page,
}) => {
  await openWith(page, historyIn('America/Los_Angeles', AT), { at: AT });
  for (const action of ['switch-zone', 'count-for-yesterday']) {
    await expect(page.getByTestId(action)).toBeInViewport({ ratio: 1 });
    await expectAccessible(page);
    await tap(page, action);
  }
  await tap(page, 'save-check-in');
  await expect(page.getByTestId('current-streak')).toHaveText('13');
});

test('a check-in that is dated in the future can be removed from the calendar', async ({
  page,
}) => {
  await openWith(page, historyIn('Australia/Sydney', '2027-01-15T09:00:00+11:00'), { at: AT });
  await expect(page.getByTestId('longest-streak')).toHaveText('11');
  await tap(page, 'show-future');
  await expectAccessible(page);
  await tap(page, 'future-record', 'confirm');
  await expect(page.getByTestId('future-record')).toHaveCount(0);
});

for (const [locale, day] of [
  ['en-US', '2027-01-03'],
  ['en-GB', '2027-01-04'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`${day} is in the calendar’s first column`, async ({ page }) => {
      await openWith(page, historyIn('Australia/Sydney', AT), { at: AT });
      await tap(page, 'tab-calendar');
      const [before, first, seventh] = await Promise.all(
        [-1, 0, 6].map((count) => page.getByTestId(`day-${addDays(day, count)}`).boundingBox()),
      );
      expect(first.y).toBeGreaterThan(before.y);
      expect(seventh.y).toBe(first.y);
    });
  });
}
