import { exportOf } from '../../utils/backup/exportFile.js';
import {
  expect,
  expectAccessible,
  exported,
  openWith,
  pickFile,
  tap,
  test,
} from '../support/browser.js';
import { recordsFrom } from '../support/records.js';

const at = '2027-01-06T09:00:00.000Z';
const now = Date.parse(at);

test('two tabs see each other’s changes and overwrite none', async ({ page, context }) => {
  await openWith(page, recordsFrom({ days: '3.', now }), { at });
  const other = await context.newPage();
  await other.goto('/calendar');
  await tap(other, 'day-2027-01-05');

  await Promise.all([tap(page, 'done'), tap(other, 'backfill')]);
  await Promise.all([tap(page, 'difficulty-1'), tap(other, 'difficulty-5')]);
  await Promise.all([tap(page, 'save-check-in'), tap(other, 'save-check-in')]);

  await expect(page.getByTestId('current-streak')).toHaveText('3');
  const difficulties = async () => (await exported(page)).checkIns.map((c) => c.difficulty);
  await expect.poll(difficulties).toEqual([3, 5, 1]);
});

test('a file that does not fit is refused, and what was stored still works', async ({ page }) => {
  await openWith(page, recordsFrom({ days: '33', now }), { at });
  const days = '3'.repeat(16_000);
  const notes = Array.from(days, () => 'n'.repeat(500));
  await tap(page, 'open-settings');
  await pickFile(page, JSON.stringify(exportOf(recordsFrom({ days, notes, now }), now)));
  await tap(page, 'confirm');
  await expect(page.getByText(/does not fit/)).toBeVisible();

  await tap(page, 'cancel', 'back', 'done');
  await expect(page.getByTestId('done-today')).toBeAttached();
  await page.reload();
  await expect(page.getByTestId('current-streak')).toHaveText('3');
});

test('damaged storage is reported and left as it is', async ({ page }) => {
  await openWith(page, recordsFrom({ days: '33', now }), { at });
  await page.evaluate(() => localStorage.setItem('records:index', '{'));
  const stored = () => page.evaluate(() => ({ ...localStorage }));
  const before = await stored();
  await page.reload();

  await expect(page.getByText('Your habits can’t be opened')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'retry');
  expect(await stored()).toEqual(before);
  await tap(page, 'start-over', 'confirm');
  await expect(page.getByTestId('create-habit')).toBeVisible();
});

for (const [name, handle] of [
  ['cannot be fetched', (route) => route.abort()],
  ['never arrive', () => {}],
]) {
  test(`a check-in is kept when the schemas ${name}`, async ({ page }) => {
    await openWith(page, recordsFrom({ days: '33' }));
    await page.route('**/validation-*.js', handle);
    await Promise.all([page.waitForRequest('**/validation-*.js'), page.reload()]);
    await tap(page, 'done', 'save-check-in');
    await page.reload();
    await expect(page.getByTestId('current-streak')).toHaveText('3');
  });
}
