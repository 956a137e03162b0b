import { expect, openWith, tap, test } from '../support/browser.js';
import { recordsFrom } from '../support/records.js';

const question = (page) => page.getByRole('heading', { name: 'Leave without saving?' });
const name = (page) => page.getByTestId('habit-name-input');

test.beforeEach(async ({ page }) => {
  await openWith(page, recordsFrom({ days: '33' }));
  await tap(page, 'today-menu', 'edit-habit');
  await expect(page).toHaveURL('/habit/edit');
});

test('the browser’s Back asks about an edit, each time', async ({ page }) => {
  await name(page).fill('Write');
  await page.goBack();
  await tap(page, 'cancel');
  await expect(page).toHaveURL('/habit/edit');
  await expect(name(page)).toHaveValue('Write');

  await page.goBack();
  await tap(page, 'confirm');
  await expect(page.getByRole('heading', { name: 'Read' })).toBeVisible();
  await expect(page).toHaveURL('/');
  await expect(question(page)).toHaveCount(0);
});

test('it asks once about a changed reminder, from deeper in the app too', async ({ page }) => {
  await page.goBack();
  await tap(page, 'minimum-version');
  await page.getByRole('button', { name: 'Change my minimum' }).tap();
  await tap(page, 'reminder-switch');
  await page.getByTestId('reminder-time').waitFor();
  await page.goBack();
  await tap(page, 'confirm', 'back');
  await expect(page).toHaveURL('/');
});

for (const way of [['save-habit'], ['back', 'confirm']]) {
  test(`after staying, ${way.join(' and ')} leaves with no further question`, async ({ page }) => {
    await name(page).fill('Write');
    await page.goBack();
    await tap(page, 'cancel', ...way);
    await expect(page).toHaveURL('/');
    await tap(page, 'tab-calendar');
    await expect(question(page)).toHaveCount(0);
  });
}

test('the browser asks before it unloads an edit', async ({ page }) => {
  await name(page).fill('Write');
  const [dialog] = await Promise.all([
    page.waitForEvent('dialog'),
    page.close({ runBeforeUnload: true }),
  ]);
  expect(dialog.type()).toBe('beforeunload');
  await dialog.dismiss();
  await expect(name(page)).toHaveValue('Write');
});
