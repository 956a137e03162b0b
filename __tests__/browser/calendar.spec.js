import { expect, expectAccessible, openWith, tap, test } from '../support/browser.js';
import { recordsFrom } from '../support/records.js';

const at = '2027-01-13T09:00:00.000Z';

test.use({ viewport: { width: 320, height: 568 } });

test('an old month is reached through its year, and the keyboard keeps its place', async ({
  page,
}) => {
  const days = '12345x'.padEnd(1000, '.');
  await openWith(page, recordsFrom({ days, notes: ['Day one'], now: Date.parse(at) }), { at });
  await tap(page, 'tab-calendar', 'open-year', 'year-2024');
  await expect(page.getByTestId('month-2024-04').locator('path')).toHaveCount(6);
  await expectAccessible(page);

  await page.getByTestId('month-2024-04').press('Enter');
  await expect(page.getByTestId('open-year')).toBeFocused();
  await expect(page.getByTestId('note-row')).toHaveText('Thu 18Day one');
  await expectAccessible(page);
});
