import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { finishWebBuild } from '../../scripts/lib/webFinish.js';
import { startTestBackend } from '../support/backend.js';
import { expect, openWith, tap, test } from '../support/browser.js';
import { recordsFrom } from '../support/records.js';

test.use({ serviceWorkers: 'allow' });

const isRebuilt = (path) => /(\.gz|\.br|sw\.js)$/.test(path);

test('the web build reopens with no backend, and picks up a new release', async ({ page }) => {
  const WEB_DIR = await mkdtemp(join(tmpdir(), 'single-habit-release-'));
  const build = process.env.WEB_DIR ?? 'dist';
  await cp(build, WEB_DIR, { recursive: true });
  let backend = await startTestBackend({ WEB_DIR });
  const { url } = backend;

  try {
    await openWith(page, recordsFrom({ days: '33' }), { url });
    await expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true);
    await backend.stop();

    await page.reload();
    await tap(page, 'done', 'save-check-in', 'minimum-version');
    await expect(page.getByTestId('version-row')).toBeVisible();

    await rm(WEB_DIR, { recursive: true });
    await cp(build, WEB_DIR, { recursive: true, filter: (path) => !isRebuilt(path) });
    const index = join(WEB_DIR, 'index.html');
    await writeFile(index, (await readFile(index, 'utf8')).replace('<body', '<body id="next"'));
    await finishWebBuild(WEB_DIR);
    backend = await startTestBackend({ WEB_DIR, PORT: new URL(url).port });

    await expect(async () => {
      await page.goto(url);
      await expect(page.locator('#next')).toBeAttached({ timeout: 5000 });
    }).toPass();
    await expect(page.getByTestId('current-streak')).toHaveText('3');
  } finally {
    await backend.stop();
    await rm(WEB_DIR, { recursive: true });
  }
});
