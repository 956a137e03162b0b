import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { exportOf } from '../../utils/backup/exportFile.js';

export { expect };

/** Every test also fails on an uncaught error, or on a request that leaves this machine. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  baseURL: ({}, provide) => provide(process.env.APP_URL),
  context: async ({ context }, provide) => {
    const faults = [];
    context.on('weberror', (fault) => faults.push(fault.error().message));
    context.on('request', (request) => {
      const isLocal = /^(blob:|data:|http:\/\/127\.0\.0\.1[:/])/.test(request.url());
      if (!isLocal) faults.push(`Requested ${request.url()}`);
    });
    await provide(context);
    expect(faults).toEqual([]);
  },
});

/** Presses each test id in turn. */
export async function tap(page, ...testIds) {
  for (const testId of testIds) await page.getByTestId(testId).filter({ visible: true }).tap();
}

export async function pickFile(page, content) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'restore')]);
  const buffer = Buffer.from(content);
  await chooser.setFiles({ name: 'export.json', mimeType: 'application/json', buffer });
}

/** Opens a new install and restores `records` into it. `at` sets the page's clock running from then. */
export async function openWith(page, records, { at, url = '/' } = {}) {
  if (at) await page.clock.install({ time: new Date(at) });
  await page.goto(url);
  if (!records) return;
  await pickFile(page, JSON.stringify(exportOf(records, Date.now())));
  await page.getByTestId('tab-today').waitFor();
}

/** What Export downloads. Starts and ends on Today. */
export async function exported(page) {
  await tap(page, 'open-settings');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'export')]);
  await tap(page, 'back');
  return JSON.parse(await readFile(await download.path(), 'utf8'));
}

/** No axe violation in light or dark, and nothing wider than the screen. */
export async function expectAccessible(page) {
  await page.locator('[aria-level="1"]').filter({ visible: true }).first().waitFor();
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    const { violations } = await new AxeBuilder({ page }).analyze();
    const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect(found).toEqual([]);
  }
  const overflowing = await page.evaluate(() =>
    [...document.querySelectorAll('[dir], button, input, textarea')]
      .filter((element) => element.checkVisibility({ visibilityProperty: true }))
      .filter((element) => element.getBoundingClientRect().right > window.innerWidth + 1)
      .map((element) => element.textContent),
  );
  expect(overflowing).toEqual([]);
}
