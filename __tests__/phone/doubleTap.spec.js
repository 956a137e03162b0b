import { addMonths, monthOf } from '../../utils/days/arithmetic.js';
import { expect, exported, openWith, tap, test } from '../support/browser.js';
import { becomePremium } from '../support/browserAccount.js';
import { doubleTap } from '../support/browserTaps.js';
import { recordsFrom } from '../support/records.js';

const at = new Date().toISOString();

const memories = ['Works nights', 'Travels a lot'].map((text) => ({
  id: crypto.randomUUID(),
  text,
  createdAt: at,
}));

/**
 * The phone tells a double tap by each press's `timestamp`, which a browser's click lacks. Only these
 * two clicks are given one, so the quick taps that lead to them all count.
 */
async function timedDoubleTap(control) {
  const page = control.page();
  await control.hover({ trial: true });
  const stamping = await page.evaluateHandle(() => {
    const controller = new AbortController();
    const stamp = (click) => (click.timestamp = click.timeStamp);
    window.addEventListener('click', stamp, { capture: true, signal: controller.signal });
    return controller;
  });
  await doubleTap(page, control);
  await stamping.evaluate((controller) => controller.abort());
}

test.beforeEach(({ page }) =>
  openWith(page, recordsFrom({ habit: { memories }, days: '4'.repeat(100), now: Date.parse(at) }), {
    at,
  }),
);

test('a check-in made only of double taps is one check-in, as chosen', async ({ page }) => {
  await timedDoubleTap(page.getByTestId('done'));
  await expect(page.getByTestId('save-check-in')).toBeInViewport({ ratio: 1 });
  await timedDoubleTap(page.getByTestId('difficulty-2'));
  await timedDoubleTap(page.getByTestId('did-full'));
  await timedDoubleTap(page.getByTestId('save-check-in'));
  await expect(page.getByTestId('tab-today')).toHaveAttribute('aria-selected', 'true');
  expect((await exported(page)).checkIns.slice(100)).toMatchObject([
    { difficulty: 2, didFull: true },
  ]);
});

test('a double tap on Delete habit leaves its question open', async ({ page }) => {
  await tap(page, 'today-menu');
  await timedDoubleTap(page.getByTestId('delete-habit'));
  await tap(page, 'cancel');
  expect((await exported(page)).habits).toHaveLength(1);
});

test('a double tap removes one memory', async ({ page }) => {
  await page.goto('/coach-knows');
  await timedDoubleTap(page.getByTestId('forget-memory').first());
  await expect(page.getByTestId('memory')).toHaveText(['Travels a lot']);
});

test('a double tap on an opener sends one message', async ({ page }) => {
  await becomePremium(page);
  await timedDoubleTap(page.getByRole('button', { name: /This has felt hard lately/ }));
  await page.getByTestId('coach-reply').waitFor();
  await expect(page.getByTestId('coach-message')).toHaveCount(1);
});

test('both taps on a month arrow count', async ({ page }) => {
  await tap(page, 'tab-calendar');
  await timedDoubleTap(page.getByTestId('previous-month'));
  await expect(page.getByTestId(`day-${addMonths(monthOf(at), -2)}-15`)).toBeVisible();
});
