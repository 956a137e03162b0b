import { motion } from '../../src/design/metrics.js';
import { expect, exported, openWith, tap, test } from '../support/browser.js';
import { drag } from '../support/browserDrag.js';
import { recordsFrom } from '../support/records.js';

const at = '2027-01-06T09:00:00.000Z';
const now = Date.parse(at);
const FRAME_MS = 16;

const backdrop = (page) => page.getByTestId('backdrop');
const swipeDown = (page) => drag(page.getByTestId('sheet-handle'), { down: 490 });
const todaysCheckIn = async (page) => (await exported(page)).checkIns[2];
const stopClock = (page) => page.clock.pauseAt(now + 600_000);

/** Waits for the sheet to rise. Playwright would otherwise scroll it into view. */
async function checkIn(page) {
  await tap(page, 'done');
  await expect(page.getByTestId('save-check-in')).toBeInViewport({ ratio: 1 });
}

async function typeNote(page, note) {
  await tap(page, 'note-input');
  await page.keyboard.type(note);
}

test.beforeEach(({ page }) => openWith(page, recordsFrom({ days: '33', now }), { at }));

const WAYS_OUT = {
  Save: (page) => tap(page, 'save-check-in'),
  'the backdrop': (page) => backdrop(page).tap({ position: { x: 20, y: 20 } }),
  'a swipe': swipeDown,
};

for (const [way, leave] of Object.entries(WAYS_OUT)) {
  test(`what is chosen and typed is kept when the sheet is closed by ${way}`, async ({ page }) => {
    await checkIn(page);
    await tap(page, 'difficulty-4');
    await typeNote(page, 'On the train home');
    await leave(page);
    await expect(backdrop(page)).toHaveCount(0);
    await expect(page.getByTestId('current-streak')).toHaveText('3');
    expect(await todaysCheckIn(page)).toMatchObject({ difficulty: 4, note: 'On the train home' });
  });
}

test('after Save the page takes taps at once, and the backdrop fades with the sheet', async ({
  page,
}) => {
  const darkness = () =>
    backdrop(page).evaluate(({ parentElement }) => Number(getComputedStyle(parentElement).opacity));
  await checkIn(page);
  await tap(page, 'difficulty-2');
  await stopClock(page);
  expect(await darkness()).toBe(1);

  await tap(page, 'save-check-in', 'open-settings');
  await expect(page).toHaveURL(/settings$/);
  await page.clock.runFor(motion.duration * 0.75);
  expect(await darkness()).toBeLessThan(0.5);
  await page.clock.runFor(motion.duration * 0.75);
  await expect(backdrop(page)).toHaveCount(0);
});

test('a sheet that is closed at any frame of its opening goes, and opens again', async ({
  page,
}) => {
  await checkIn(page);
  await tap(page, 'save-check-in');
  await expect(backdrop(page)).toHaveCount(0);
  await stopClock(page);
  for (let frames = 1; frames <= 8; frames += 1) {
    await tap(page, 'done-today');
    for (let frame = 0; frame < frames; frame += 1) await page.clock.runFor(FRAME_MS);
    await WAYS_OUT['the backdrop'](page);
    await page.clock.runFor(motion.duration * 2);
    await expect(backdrop(page), `after ${frames} frames`).toHaveCount(0);
  }
});

test('a sheet that is swiped away comes back if its note cannot be stored', async ({ page }) => {
  await checkIn(page);
  await tap(page, 'difficulty-2');
  const setItem = await page.evaluateHandle(() => Storage.prototype.setItem);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('The disk failed.');
    };
  });
  await tap(page, 'difficulty-3');
  await page.getByRole('button', { name: 'Close without these details' }).hover({ trial: true });
  await typeNote(page, 'Late');
  const swiped = await page.getByTestId('note-input').elementHandle();
  await swipeDown(page);
  await swiped.waitForElementState('hidden');
  await expect(page.getByRole('alert')).toBeInViewport();
  await expect(page.getByTestId('note-input')).toHaveValue('Late');

  await setItem.evaluate((original) => void (Storage.prototype.setItem = original));
  await tap(page, 'save-check-in');
  expect(await todaysCheckIn(page)).toMatchObject({ difficulty: 3, note: 'Late' });
});

test('a screen reader meets only the open sheet, and then the page again', async ({ page }) => {
  await tap(page, 'done');
  await expect(page.getByRole('heading')).toHaveText(['Checked in']);
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(page.getByRole('slider')).toHaveCount(0);
  await tap(page, 'save-check-in');
  await expect(page.getByRole('button', { name: 'Done today' })).toBeVisible();
});

test('a sheet that is taller than the screen scrolls to Save', async ({ page }) => {
  await page.setViewportSize({ width: 568, height: 320 });
  await tap(page, 'done');
  await expect(page.getByText('Checked in')).toBeInViewport();
  await expect(async () => {
    await drag(page.getByText('Note', { exact: true }), { down: -180 });
    await expect(page.getByTestId('save-check-in')).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

test('the navigator’s own background follows the page, light and dark', async ({ page }) => {
  const coloursFromPageOut = () =>
    page
      .getByRole('main')
      .locator('xpath=ancestor-or-self::*')
      .evaluateAll((layers) => [
        ...new Set(
          layers
            .map((layer) => getComputedStyle(layer).backgroundColor)
            .filter((colour) => colour !== 'rgba(0, 0, 0, 0)'),
        ),
      ]);
  await expect.poll(coloursFromPageOut).toEqual(['rgb(246, 246, 246)']);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(coloursFromPageOut).toEqual(['rgb(14, 14, 16)']);
});
