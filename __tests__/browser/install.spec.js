import { expect, expectAccessible, openWith, tap, test } from '../support/browser.js';
import { recordsFrom } from '../support/records.js';

const answerPersistWith = (page, isGranted) =>
  page.addInitScript((answer) => {
    window.timesAsked = 0;
    navigator.storage.persist = async () => {
      window.timesAsked += 1;
      return answer;
    };
  }, isGranted);

const timesAsked = (page) => page.evaluate(() => window.timesAsked);

test('the app is installable, and asks to keep its storage once a habit exists', async ({
  page,
  context,
}) => {
  await answerPersistWith(page, true);
  await openWith(page);
  await expect(page.getByTestId('create-habit')).toBeVisible();
  const devtools = await context.newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect(await devtools.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    manifest: { name: 'Single Habit' },
  });
  expect(await timesAsked(page)).toBe(0);

  await openWith(page, recordsFrom({ days: '3'.repeat(7) }));
  await expect.poll(() => timesAsked(page)).toBe(1);
  await expect(page.getByTestId('keep-safe-offer')).toBeHidden();
});

test('when the browser refuses, the seventh check-in brings an invitation to export or install', async ({
  page,
}) => {
  await answerPersistWith(page, false);
  await openWith(page, recordsFrom({ days: '3'.repeat(6) }));
  await expect.poll(() => timesAsked(page)).toBe(1);
  await expect(page.getByTestId('keep-safe-offer')).toBeHidden();
  await tap(page, 'done', 'save-check-in', 'keep-safe');
  await expectAccessible(page);
  await Promise.all([page.waitForEvent('download'), tap(page, 'export-copy')]);
  await expect(page.getByTestId('keep-safe-offer')).toBeHidden();

  await page.evaluate(() => {
    const prompt = async () => (window.wasPrompted = true);
    window.dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await tap(page, 'open-settings', 'keep-safe', 'install');
  await expect.poll(() => page.evaluate(() => window.wasPrompted)).toBe(true);
});
