import { manyArchived } from '../support/archives.js';
import { expect, openWith, tap, test } from '../support/browser.js';
import { drag } from '../support/browserDrag.js';

const rows = (page) => page.getByTestId('archive-row');
const leftEdge = (page) => expect.poll(async () => (await rows(page).first().boundingBox()).x);

test.beforeEach(async ({ page }) => {
  await openWith(page, manyArchived(2));
  await tap(page, 'tab-archive');
  await drag(rows(page).first(), { across: -160 });
  await leftEdge(page).toBeLessThan(-40);
});

test('a swipe uncovers Delete, which asks first', async ({ page }) => {
  await page.getByTestId('swipe-delete').first().tap();
  await tap(page, 'confirm');
  await expect(rows(page)).toHaveText([/^Habit 1/]);
  await leftEdge(page).toBeGreaterThan(0);
});

test('Cancel keeps the habit and closes its row', async ({ page }) => {
  await page.getByTestId('swipe-delete').first().tap();
  await tap(page, 'cancel');
  await leftEdge(page).toBeGreaterThan(0);
  await expect(rows(page)).toHaveCount(2);
});

test('a swipe back closes the row, and only a tap opens the habit', async ({ page }) => {
  await drag(rows(page).first(), { across: 160 });
  await leftEdge(page).toBeGreaterThan(0);
  await expect(page).toHaveURL(/archive$/);
  await rows(page).first().tap();
  await expect(page.getByTestId('open-history')).toBeVisible();
});
