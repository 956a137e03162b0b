import { DAY_MS } from '../../utils/days/arithmetic.js';
import { expect, expectAccessible, openWith, tap, test } from '../support/browser.js';
import { ask, lastReply, openChat } from '../support/browserChat.js';
import { recordsFrom } from '../support/records.js';

const choose = (page, name) => page.getByRole('button', { name, exact: true }).tap();

test('a first talk makes a plan, and a week later the coach says how it went', async ({ page }) => {
  await page.clock.install();
  await openChat(page, recordsFrom({ days: '44.4' }));
  await choose(page, 'Help me set this habit up');
  await expect(lastReply(page)).toContainText('Why does this habit matter');
  await ask(page, 'I miss getting lost in a book');
  await choose(page, 'After breakfast');
  await page.getByTestId('apply-action').waitFor();
  await expectAccessible(page);
  await tap(page, 'apply-action');
  await expect(page.getByTestId('action')).toContainText('Saved as your plan');
  await choose(page, 'I keep forgetting');
  await expect(lastReply(page)).toContainText('Your plan is “After breakfast”');

  await tap(page, 'tab-today');
  await expect(page.getByTestId('habit-plan')).toContainText('After breakfast');
  const said = [];
  for (let day = 1; day <= 8; day += 1) {
    await tap(page, 'done', 'difficulty-3', 'save-check-in');
    await expect(page.getByTestId('insight-card')).toContainText('Built-in coach');
    said.push(await page.getByTestId('insight-card').textContent());
    await page.clock.setSystemTime(Date.now() + day * DAY_MS);
    await page.reload();
  }
  await tap(page, 'tab-coach', 'open-reviews');
  await page.getByTestId('review-row').first().waitFor();
  said.push(...(await page.getByTestId('review-row').allTextContents()));
  expect(
    said.filter((text) => /Since you made the plan “After breakfast”/.test(text)),
  ).toHaveLength(1);
});

test('a crisis in a note gets help on the device, offline and with no premium', async ({
  page,
  context,
}) => {
  async function note(button, text) {
    await tap(page, button);
    await page.getByTestId('note-input').fill(text);
    await tap(page, 'save-check-in');
    await page.getByTestId('note-input').waitFor({ state: 'detached' });
  }
  const help = page.getByTestId('crisis-help');
  await openWith(page, recordsFrom({ days: '333' }));
  await note('done', 'Everyone would be better off without me');
  await expect(help).toContainText('findahelpline.com');
  await expectAccessible(page);

  await context.setOffline(true);
  await note('done-today', 'That hill nearly killed me');
  await expect(help).toHaveCount(0);
  await note('done-today', 'I am going to kill myself at work tomorrow');
  await expect(help).toBeInViewport();
});
