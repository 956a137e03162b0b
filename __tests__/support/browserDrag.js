const STEPS = 8;
const REST_MS = 100;

/** Drags a finger from the middle of `element`, by `across` and `down` points. */
export async function drag(element, { across = 0, down = 0 }) {
  const page = element.page();
  // A trial waits until the element is still and uncovered.
  await element.hover({ trial: true });
  const { x, y, width, height } = await element.boundingBox();
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const pointAt = (share) => ({
    x: x + width / 2 + across * share,
    y: y + height / 2 + down * share,
  });
  await touch('touchStart', pointAt(0));
  for (let step = 1; step <= STEPS; step += 1) await touch('touchMove', pointAt(step / STEPS));
  // The finger rests before it lifts, because Chromium takes the tap after a fling for a brake.
  await page.waitForTimeout(REST_MS);
  await touch('touchEnd');
}
