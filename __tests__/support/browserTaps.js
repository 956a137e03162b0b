// Taps by coordinates, as a finger does. The page needs Playwright's clock, which sets the gap.
import { DOUBLE_TAP_MS } from '../../constants/doubleTap.js';
import { expect } from './browser.js';
import { installTapProbe } from './browserTapProbe.js';

const GAP_MS = 150;
const STEPS_BACK = 8;
const STEPS_FROM_LOAD = 1000;

/** Two taps on one point, `GAP_MS` apart by the page's clock however busy the machine is. */
async function doubleTapAt(page, { x, y }) {
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(GAP_MS);
  await page.touchscreen.tap(x, y);
  await page.clock.fastForward(DOUBLE_TAP_MS);
}

async function whilePaused(page, task) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await task();
  await page.clock.resume();
}

export const doubleTap = (page, control) =>
  whilePaused(page, async () => {
    await control.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await control.boundingBox();
    await doubleTapAt(page, { x: x + width / 2, y: y + height / 2 });
  });

/** Puts `stored` back, and gives whether anything had changed. */
const restoreStorage = (page, stored) =>
  page.evaluate((values) => {
    const isSame = Object.entries(values).every(([key, value]) => localStorage[key] === value);
    if (isSame && localStorage.length === Object.keys(values).length) return false;
    localStorage.clear();
    Object.assign(localStorage, values);
    return true;
  }, stored);

/** Goes back to Today and along `path`, and gives whether it arrived. A wait counts as a step. */
async function follow(page, path, mostSteps) {
  await page.evaluate((testIds) => window.tapProbe.setOut(testIds), path);
  for (let steps = 0; steps < mostSteps; steps += 1) {
    if (await page.evaluate(() => window.tapProbe.step())) return true;
    await page.clock.fastForward(GAP_MS);
  }
  return false;
}

/** Keeps a tap on Subscribe or Sign out from reaching the backend, where it could not be put back. */
async function keepAccountAsItIs(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  await devTools.send('Network.setBlockedURLs', { urls: ['*/entitlement*', '*/auth/*'] });
}

/**
 * Double-taps every control of each screen, and expects the second tap to reach nothing but that
 * control, unchanged. A screen is the test ids that lead to it from Today, then one that it shows.
 */
export async function doubleTapEverything(page, screens) {
  await page.addInitScript(installTapProbe);
  await keepAccountAsItIs(page);
  // With a listener, Playwright keeps the system's picker from opening.
  page.on('filechooser', () => {});
  const stored = await page.evaluate(() => ({ ...localStorage }));

  async function openAfresh(path) {
    await restoreStorage(page, stored);
    await page.goto('/');
    expect(await follow(page, path, STEPS_FROM_LOAD), path.join(', ')).toBe(true);
  }

  // Loading is the slow part, so it is the last way back to a control that is tried.
  async function reach(control, path) {
    const aim = () => page.evaluate((wanted) => window.tapProbe.aimAt(wanted), control);
    const walkBack = async () =>
      !(await restoreStorage(page, stored)) && (await follow(page, path, STEPS_BACK)) && aim();
    return (await aim()) || (await walkBack()) || openAfresh(path).then(aim);
  }

  await whilePaused(page, async () => {
    for (const [screen, path] of Object.entries(screens)) {
      await openAfresh(path);
      const controls = await page.evaluate(() => window.tapProbe.controls());
      expect(controls, screen).not.toEqual([]);

      for (const control of controls) {
        const point = await reach(control, path);
        expect(point, `${screen}: ${control.name}`).toBeTruthy();
        await doubleTapAt(page, point);
        const touched = await page.evaluate(() => window.tapProbe.touched());
        expect.soft(touched, `${screen}: ${control.name}`).toEqual(['itself']);
      }
    }
  });
}
