import { combined, manyArchived } from '../support/archives.js';
import { expect, expectAccessible, exported, openWith, tap, test } from '../support/browser.js';
import { drag } from '../support/browserDrag.js';
import { recordsFrom } from '../support/records.js';

const at = '2027-01-06T09:00:00.000Z';
const read = () => recordsFrom({ days: '333.22', now: Date.parse(at) });

test('7. archiving opens the editor, and the Archive has the stats', async ({ page }) => {
  await openWith(page, read(), { at });
  await tap(page, 'tab-archive');
  await expect(page.getByText('Past habits go here')).toBeVisible();
  await expectAccessible(page);

  await tap(page, 'tab-today', 'today-menu', 'archive-habit');
  await page.getByTestId('reflection-input').fill('<b>Mornings</b> worked.');
  await expectAccessible(page);
  await tap(page, 'confirm');
  await expect(page.getByTestId('habit-name-input')).toHaveValue('');

  await page.goBack();
  await tap(page, 'tab-archive');
  await expect(page.getByTestId('archive-row')).toHaveText(/Read.*5 check-ins.*streak 3 days/);
  await expectAccessible(page);
  await tap(page, 'archive-row');
  await expect(page.getByText('<b>Mornings</b> worked.')).toBeVisible();
  await expectAccessible(page);
});

test('a swipe uncovers Delete, which asks first', async ({ page }) => {
  await openWith(page, combined(manyArchived(2), read()), { at });
  await tap(page, 'tab-archive');
  const rows = page.getByTestId('archive-row');
  await drag(rows.first(), { across: -160 });
  await expect.poll(async () => (await rows.first().boundingBox()).x).toBeLessThan(-40);
  await page.getByTestId('swipe-delete').first().tap();
  await tap(page, 'confirm');
  await expect(rows).toHaveText([/^Habit 1/]);
});

test('the oldest of 50 habits can be scrolled to', async ({ page }) => {
  await openWith(page, manyArchived(50), { at });
  await tap(page, 'tab-archive');
  await expect(async () => {
    await page.getByTestId('archive-list').evaluate((list) => list.scrollBy(0, 2000));
    await expect(page.getByText('Habit 1', { exact: true })).toBeInViewport({ timeout: 200 });
  }).toPass();
});

test('a browser keeps the reminder’s time and says where it rings', async ({ page }) => {
  await openWith(page, read(), { at });
  await tap(page, 'open-settings', 'reminder-switch');
  await expect(page.getByText(/ring only in the phone app/)).toBeVisible();
  await expectAccessible(page);

  const time = page.getByTestId('reminder-time');
  await time.fill('07:30');
  await time.fill('');
  await time.blur();
  await expect(time).toHaveValue('07:30');
  await tap(page, 'back');
  expect((await exported(page)).habits).toMatchObject([{ reminderTime: '07:30' }]);
});

test('12. Delete all returns to an empty Onboarding', async ({ page }) => {
  await openWith(page, combined(manyArchived(2), read()), { at });
  await tap(page, 'open-settings', 'delete-all', 'confirm');
  await expect(page.getByText('Create my habit')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Create my habit')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Read|Habit \d/);
});

test('offline, Delete all says that the server’s part waits, and finishes it later', async ({
  page,
  context,
}) => {
  await openWith(page, read());
  await tap(page, 'open-settings', 'sign-in');
  await page.getByTestId('email-input').fill(`${crypto.randomUUID()}@example.com`);
  await page.getByTestId('password-input').fill('a long password');
  await tap(page, 'create-account');
  await expect(page.getByTestId('account')).toBeVisible();

  await context.setOffline(true);
  await tap(page, 'delete-all', 'confirm');
  await expect(page.getByText(/still on the server/)).toBeVisible();
  await tap(page, 'cancel');

  const deletion = page.waitForResponse(/ai-history/);
  await context.setOffline(false);
  expect((await deletion).ok()).toBe(true);
});
