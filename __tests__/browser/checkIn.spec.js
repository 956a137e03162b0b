import { expect, expectAccessible, exported, openWith, tap, test } from '../support/browser.js';
import { recordsFrom } from '../support/records.js';

const at = '2027-01-06T09:00:00.000Z';
const openDays = (page, days) => openWith(page, recordsFrom({ days, now: Date.parse(at) }), { at });

test('acceptance 1 to 3: create a habit, check in, tap again', async ({ page }) => {
  await openWith(page, null, { at });
  await expectAccessible(page);
  await tap(page, 'create-habit');
  await page.getByTestId('habit-name-input').fill('Read');
  await page.getByTestId('minimum-input').fill('1 page');
  await expectAccessible(page);
  await tap(page, 'save-habit');
  await expect(page.getByRole('heading', { name: 'Read' })).toBeVisible();
  await expect(page.getByTestId('minimum-version')).toContainText('1 page');
  await expect(page.getByTestId('current-streak')).toHaveText('0');
  await expectAccessible(page);

  await tap(page, 'done', 'difficulty-4');
  await expectAccessible(page);
  await tap(page, 'save-check-in', 'done-today', 'save-check-in');
  await page.reload();
  await expect(page.getByTestId('current-streak')).toHaveText('1');
  expect((await exported(page)).checkIns).toMatchObject([{ difficulty: 4 }]);

  await tap(page, 'tab-calendar');
  await expect(page.getByTestId('day-2027-01-06')).toHaveAccessibleName(/today, done, Hard/);
  await expectAccessible(page);
});

test('acceptance 4: the streak holds while today is open', async ({ page }) => {
  await openDays(page, '22');
  await expect(page.getByTestId('current-streak')).toHaveText('2');
  await expect(page.getByText(/fresh start|miss|lose|risk/i)).toHaveCount(0);
});

test('acceptance 5: seven days ago can be back-filled and eight cannot', async ({ page }) => {
  await openDays(page, '..........');
  await tap(page, 'tab-calendar', 'previous-month', 'day-2026-12-29');
  await expect(page.getByText(/up to 7 days back/)).toBeVisible();
  await expect(page.getByTestId('backfill')).toHaveCount(0);
  await tap(page, 'back', 'day-2026-12-30', 'backfill', 'save-check-in');
  await expectAccessible(page);
  await tap(page, 'back');
  await expect(page.getByTestId('day-2026-12-30')).toHaveAccessibleName(/done/);
});

test('acceptance 6: a second habit is blocked', async ({ page }) => {
  await openDays(page, '2');
  await tap(page, 'today-menu');
  await expectAccessible(page);
  await tap(page, 'new-habit');
  await expect(page.getByText(/archive or delete “Read” first/)).toBeVisible();
  await page.reload();
  await expect(page.getByText(/archive or delete “Read” first/)).toBeVisible();
  await expectAccessible(page);
});

for (const [place, down, across] of [
  ['top', 0.1, 0.5],
  ['middle', 0.5, 0.5],
  ['bottom right, where Undo appears', 0.9, 0.75],
]) {
  test(`a fast second tap on the ${place} of Done changes nothing`, async ({ page }) => {
    await openDays(page, '2');
    const { x, y, width, height } = await page.getByTestId('done').boundingBox();
    await page.clock.pauseAt(Date.parse(at) + 600_000);
    for (let count = 0; count < 3; count += 1) {
      await page.touchscreen.tap(x + width * across, y + height * down);
      await page.getByTestId('done-today').waitFor();
      await page.clock.runFor(120);
    }
    await page.clock.resume();

    await tap(page, 'save-check-in');
    const [, today] = (await exported(page)).checkIns;
    expect(today).toMatchObject({ localDate: '2027-01-06', difficulty: null });
    expect(today.didFull).toBeUndefined();
  });
}

test('a note is kept when the sheet is closed by Escape or the backdrop', async ({ page }) => {
  await openDays(page, '');
  await tap(page, 'done', 'note-input');
  await page.keyboard.type('First');
  await page.keyboard.press('Escape');
  await tap(page, 'done-today', 'difficulty-2');
  await expect(page.getByTestId('note-input')).toHaveValue('First');

  await page.getByTestId('note-input').fill('Second');
  const card = await page.getByTestId('minimum-version').boundingBox();
  await page.touchscreen.tap(card.x + 20, card.y + 20);
  await expect(page.getByTestId('note-input')).toHaveCount(0);
  expect((await exported(page)).checkIns).toMatchObject([{ difficulty: 2, note: 'Second' }]);
});

test('Today turns over at midnight with no reload', async ({ page }) => {
  await openDays(page, '');
  await tap(page, 'done', 'save-check-in');
  await page.clock.fastForward('15:00:30');
  await expect(page.getByText('Thursday, 7 January')).toBeVisible();
  await expect(page.getByTestId('done')).toBeVisible();
  await expect(page.getByTestId('current-streak')).toHaveText('1');
});
