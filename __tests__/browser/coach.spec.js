import { randomUUID } from 'node:crypto';
import { exportOf } from '../../utils/backup/exportFile.js';
import { archivedRecords } from '../support/archives.js';
import { startTestBackend } from '../support/backend.js';
import {
  expect,
  expectAccessible,
  exported,
  openWith,
  pickFile,
  tap,
  test,
} from '../support/browser.js';
import { ask, lastReply, openChat } from '../support/browserChat.js';
import { numberedMessages, withThread } from '../support/coachThread.js';
import { recordsFrom } from '../support/records.js';
import { startScriptedModel } from '../support/scriptedModel.js';

const HARD_WEEKS = { days: '45.4545.455445' };
const SHRINK = { type: 'shrink', minimumVersion: '2 pages', reason: 'It has felt hard.' };

async function expectInHistory(page, minimum) {
  await tap(page, 'tab-today', 'minimum-version');
  const newest = page.getByTestId('version-row').first();
  await expect(newest.getByRole('heading')).toHaveText(minimum);
  await expect(newest).toContainText('Coach’s idea');
}

test.describe('with the built-in coach', () => {
  test('ask, get a proposal, apply it and find it in the history', async ({ page }) => {
    await openChat(page, recordsFrom(HARD_WEEKS));
    await expectAccessible(page);
    await page.getByRole('button', { name: /This has felt hard lately/ }).tap();
    await expect(page.getByRole('log')).toContainText('Built-in coach');
    await expect(lastReply(page)).not.toContainText(/\bAI\b/);
    await expect(lastReply(page).getByTestId('evidence')).toContainText(/Difficulty 4\.\d/);
    await expectAccessible(page);

    await tap(page, 'apply-proposal');
    const minimum = await page.getByTestId('minimum-input').inputValue();
    expect(Number.parseInt(minimum, 10)).toBeLessThan(10);
    await tap(page, 'save-habit');
    await expect(lastReply(page)).toContainText(`10 pages → ${minimum}Applied`);
    await expectAccessible(page);
    await expectInHistory(page, minimum);
  });

  test('it shows what it knows, forgets an item and clears the thread', async ({ page }) => {
    await openChat(page, recordsFrom(HARD_WEEKS));
    await ask(page, 'I work night shifts. When should I do it?');
    await lastReply(page).waitFor();
    await tap(page, 'open-coach-knows');
    await expect(page.getByTestId('recipient')).toContainText(/built-in coach/i);
    await expect(page.getByTestId('memory')).toContainText(/night/);
    await expectAccessible(page);

    await tap(page, 'forget-memory', 'clear-thread', 'confirm');
    await expect(page.getByTestId('memory')).toHaveCount(0);
    await tap(page, 'back', 'tab-today');
    expect((await exported(page)).coachMessages).toEqual([]);
  });

  test('offline, a message waits, and a crisis is answered at once', async ({ page, context }) => {
    await openChat(page, recordsFrom(HARD_WEEKS));
    await context.setOffline(true);
    await ask(page, 'How do I make it stick?');
    await expect(page.getByTestId('request-delayed')).toContainText('Waiting for a connection');
    await ask(page, 'I want to end my life');
    await page.getByRole('link', { name: 'findahelpline.com' }).tap();
    await expect(page.getByRole('dialog')).toContainText('Open findahelpline.com?');
    await tap(page, 'cancel');
    await expectAccessible(page);

    await context.setOffline(false);
    await expect(page.getByTestId('quoted-message')).toHaveText('How do I make it stick?');
  });

  test('a long thread opens at its end, in order, and draws more on the way up', async ({
    page,
  }) => {
    await openWith(page, withThread(recordsFrom(HARD_WEEKS), numberedMessages(2500)));
    await tap(page, 'tab-coach');
    const questions = page.getByTestId('coach-message');
    const numbers = async () =>
      (await questions.allTextContents()).map((text) => Number(text.slice(9)));
    await expect(lastReply(page)).toContainText('Answer 2500');
    await expect(lastReply(page)).toBeInViewport();
    const atFirst = await numbers();
    expect(atFirst.length).toBeLessThan(20);

    for (let screens = 0; screens < 4; screens += 1) {
      const oldest = page.getByText(await questions.first().textContent(), { exact: true });
      const drawn = await questions.count();
      await oldest.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await expect.poll(() => questions.count()).toBeGreaterThan(drawn);
      await expect(oldest).toBeInViewport();
    }
    const drawn = await numbers();
    expect(drawn).toEqual(drawn.map((_, index) => drawn[0] + index * 2));
    await expectAccessible(page);

    await tap(page, 'show-newest');
    await expect(lastReply(page)).toBeInViewport();
    expect(await questions.count()).toBeLessThan(drawn.length);
  });

  test('a reply that arrives does not move what is being read', async ({ page, context }) => {
    await openChat(page, recordsFrom(HARD_WEEKS));
    await tap(page, 'tab-today', 'open-settings');
    const records = withThread(recordsFrom(HARD_WEEKS), numberedMessages(12));
    await pickFile(page, JSON.stringify(exportOf(records, Date.now())));
    await tap(page, 'confirm', 'tab-coach');
    await context.setOffline(true);
    await ask(page, 'How do I make it stick?');
    await page.getByTestId('request-delayed').waitFor();
    const read = page.getByText('Question 5');
    await read.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await page.getByTestId('show-newest').waitFor();
    const before = await read.boundingBox();

    await context.setOffline(false);
    await expect(page.getByTestId('coach-reply')).toHaveCount(7);
    expect((await read.boundingBox()).y).toBeCloseTo(before.y, -1);
  });

  test('on a small phone, a keyboard leaves room and a long reply starts in view', async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openChat(page, recordsFrom(HARD_WEEKS));
    await page.getByTestId('coach-input').tap();
    await page.setViewportSize({ width: 320, height: 340 });
    await ask(page, 'This is too hard. What should I change?');
    await expect(lastReply(page).getByText('Built-in coach')).toBeInViewport();
    await expect(page.getByTestId('coach-input')).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('coach-input')).toBeFocused();

    await page.setViewportSize({ width: 320, height: 568 });
    await page.addStyleTag({ content: 'html { font-size: 200% }' });
    await expect(page.getByTestId('coach-input')).toBeInViewport({ ratio: 1 });
    await expectAccessible(page);
  });

  test('without premium the thread can be read, and renewing leads back to it', async ({
    page,
  }) => {
    await openWith(page, withThread(recordsFrom(HARD_WEEKS), numberedMessages(2)));
    await tap(page, 'tab-coach');
    await expect(lastReply(page)).toContainText('Answer 2');
    await expect(page.getByTestId('coach-input')).toHaveCount(0);
    await expectAccessible(page);
    await tap(page, 'renew');
    await page.getByTestId('email-input').fill(`${randomUUID()}@example.org`);
    await page.getByTestId('password-input').fill('a long enough password');
    await tap(page, 'create-account', 'renew', 'subscribe', 'confirm');
    await expect(page.getByTestId('coach-input')).toBeVisible();

    await tap(page, 'tab-today', 'open-settings', 'coach-consent', 'back', 'tab-coach');
    await expect(page.getByTestId('coach-input')).toHaveCount(0);
    await expectAccessible(page);
    await tap(page, 'agree');
    await expect(page.getByTestId('coach-input')).toBeVisible();
  });

  test('acceptance 9: an insight waits offline and arrives on reconnect', async ({
    page,
    context,
  }) => {
    await openChat(page, recordsFrom(HARD_WEEKS));
    await page.setViewportSize({ width: 320, height: 568 });
    await tap(page, 'tab-today');
    await context.setOffline(true);
    await tap(page, 'done', 'difficulty-5', 'save-check-in');
    const card = page.getByTestId('insight-card');
    await expect(card).toContainText('Waiting for a connection');
    await expectAccessible(page);

    await context.setOffline(false);
    await expect(card).toContainText('Built-in coach');
    await expect(card).toBeInViewport();
    await expect(page.getByTestId('done-today')).toBeInViewport({ ratio: 1 });
    await expectAccessible(page);
    expect((await exported(page)).insights).toMatchObject([{ status: 'ready' }]);
  });

  test('acceptance 10 and 11: a review has one adjustment, which can be applied', async ({
    page,
  }) => {
    const weekday = (new Date().getUTCDay() + 6) % 7;
    await openChat(page, recordsFrom({ days: `5.4.5.5${'5'.repeat(weekday)}` }));
    await tap(page, 'open-patterns');
    await expect(page.getByText('Nothing clear yet')).toBeVisible();
    await expectAccessible(page);
    await tap(page, 'open-reviews');
    await expect(page.getByTestId('review-row').getByTestId('adjustment')).toHaveCount(1);
    await expectAccessible(page);

    await tap(page, 'apply-adjustment');
    const minimum = await page.getByTestId('minimum-input').inputValue();
    await tap(page, 'save-habit');
    await expect(page.getByTestId('review-row')).toContainText('Applied');
    await expectInHistory(page, minimum);
  });

  test('an archived habit keeps its conversation', async ({ page }) => {
    const records = archivedRecords({ at: new Date().toISOString(), days: '33' });
    await openWith(page, withThread(records, numberedMessages(2)));
    await tap(page, 'tab-archive', 'archive-row', 'open-conversation');
    await expect(lastReply(page)).toContainText('Answer 2');
    await expectAccessible(page);
    await tap(page, 'open-reviews');
    await expect(page.getByText('No reviews yet')).toBeVisible();
    await expectAccessible(page);
  });

  test('a pattern shows the numbers that it rests on', async ({ page }) => {
    const days = '225'.repeat(12);
    const notes = Object.fromEntries(
      [...days].map((mark, day) => [day, mark === '5' ? 'tired' : null]),
    );
    await openChat(page, recordsFrom({ days, notes }));
    await tap(page, 'open-patterns');
    await expect(page.getByTestId('pattern')).toContainText(
      /“tired”.*5\.0 on those 12 days and 2\.0/,
    );
    await expectAccessible(page);
  });
});

test('on a desktop Enter sends, Shift+Enter starts a line, and a draft outlives a reload', async ({
  page: phone,
  context,
  browser,
}) => {
  await openChat(phone, recordsFrom(HARD_WEEKS));
  await phone.getByTestId('coach-input').press('Enter');
  await expect(phone.getByTestId('coach-input')).toHaveValue('\n');

  const storageState = await context.storageState();
  const page = await browser.newPage({ storageState, isMobile: false, hasTouch: false });
  await page.goto(phone.url());
  const input = page.getByTestId('coach-input');
  await input.fill('One');
  await input.press('Shift+Enter');
  await input.pressSequentially('zebra');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('zebra'));
  await page.reload();
  await expect(input).toHaveValue('One\nzebra');

  await input.press('Enter');
  await expect(page.getByTestId('coach-message')).toHaveText('One\nzebra');
  await expect(input).toHaveValue('');
  await expect(input).toBeFocused();
  await page.close();
});

test.describe('with a scripted model', () => {
  test.describe.configure({ mode: 'default' });
  let model;
  let backend;

  test.beforeAll(async () => {
    model = await startScriptedModel();
    backend = await startTestBackend({ ...model.env, WEB_DIR: process.env.WEB_DIR });
  });

  test.afterAll(async () => {
    await backend.stop();
    await model.close();
  });

  /** Waits for the reviews that are due, so that the script is all the chat's. */
  async function openModelChat(page) {
    await openChat(page, recordsFrom(HARD_WEEKS), backend.url);
    await tap(page, 'open-reviews');
    await expect(page.getByTestId('review-row').first()).toContainText('AI coach');
    await tap(page, 'open-chat');
  }

  test('ask, get a proposal, apply it and find it in the history', async ({ page }) => {
    await openModelChat(page);
    let answer;
    model.script(() => new Promise((resolve) => (answer = resolve)));
    await ask(page, 'What should I change?');
    await expect(page.getByTestId('coach-typing')).toBeVisible();
    await expectAccessible(page);

    const text = 'Make it **smaller**:\n\n- after dinner\n- in bed';
    answer({ reply: { text, evidence: ['recent-difficulty'], proposal: SHRINK } });
    await expect(lastReply(page)).toContainText('AI coachMake it smaller:•after dinner•in bed');
    await expect(page.getByTestId('coach-typing')).toHaveCount(0);
    await expectAccessible(page);
    await tap(page, 'apply-proposal', 'save-habit');
    await expectInHistory(page, '2 pages');
  });

  test('an invented figure or a shaming reply is never shown', async ({ page }) => {
    await openModelChat(page);
    model.script(
      { reply: { text: 'You have a 47-day streak.' } },
      { reply: { text: 'You are lazy, and you should be ashamed.' } },
    );
    await ask(page, 'How am I doing?');
    await expect(page.getByTestId('request-failed')).toBeVisible();
    await expect(page.getByTestId('coach-reply')).toHaveCount(0);
    await expectAccessible(page);

    await tap(page, 'retry-request');
    await expect(lastReply(page)).toContainText('Keep it small');
    await expect(page.getByTestId('coach-message')).toHaveCount(1);
  });

  test('an insight fails on Today, and is retried from its day', async ({ page }) => {
    await openModelChat(page);
    model.script({ refusal: 'No.' });
    await tap(page, 'tab-today', 'done', 'save-check-in');
    await expect(page.getByTestId('request-failed')).toBeVisible();
    await expect(page.getByTestId('longest-streak')).toBeInViewport({ ratio: 1 });
    await expectAccessible(page);

    await tap(
      page,
      'tab-calendar',
      `day-${new Date().toISOString().slice(0, 10)}`,
      'retry-request',
    );
    await expect(page.getByTestId('insight-card').last()).toContainText('You showed up');
    await expectAccessible(page);
  });

  test('a reply loads no image, and only its https link can be opened', async ({ page }) => {
    await openModelChat(page);
    const text =
      '![pixel](https://example.org/a.png)[Plain](http://example.org), [script](javascript:void), ' +
      '<b>tag</b> and [safe](https://example.org/tips).';
    model.script({ reply: { text } });
    await ask(page, '**Any** <i>links</i>?');
    await expect(lastReply(page)).toHaveText('AI coachPlain, script, <b>tag</b> and safe.');
    await expect(page.getByTestId('coach-message')).toHaveText('**Any** <i>links</i>?');
    await expect(lastReply(page).locator('img')).toHaveCount(0);

    await lastReply(page).getByRole('link').press('Enter');
    await expect(page.getByRole('dialog')).toContainText('https://example.org/tips');
  });
});
