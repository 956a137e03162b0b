import { exportOf } from '../../utils/backup/exportFile.js';
import {
  expect,
  expectAccessible,
  exported,
  openWith,
  pickFile,
  tap,
  test,
} from '../support/browser.js';
import { recordsFrom } from '../support/records.js';

const at = '2027-01-06T09:00:00.000Z';
const read = recordsFrom({ days: '554.2211', now: Date.parse(at) });

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ page }) => {
  await openWith(page, read, { at });
  await tap(page, 'today-menu', 'new-habit');
  await page.getByTestId('later-input').fill('Learn Spanish');
  await page.getByTestId('later-input').press('Enter');
  await expect(page.getByTestId('later-name')).toHaveText('Learn Spanish');
});

test('a habit is set aside and picked up again, and the export holds it all', async ({ page }) => {
  await expectAccessible(page);
  await tap(page, 'set-aside');
  await expectAccessible(page);
  await tap(page, 'confirm', 'later-row');
  await expect(page.getByTestId('habit-name-input')).toHaveValue('Learn Spanish');
  await expectAccessible(page);

  await page.clock.setSystemTime(new Date('2027-02-10T09:00:00.000Z'));
  await tap(page, 'back', 'tab-archive', 'archive-row', 'resume-habit', 'save-habit');
  expect(await exported(page)).toMatchObject({
    habits: [{ status: 'active', breaks: [{ firstDay: '2027-01-06', lastDay: '2027-02-09' }] }],
    laterHabits: [{ name: 'Learn Spanish' }],
  });
});

test('with no habit left, Restore still asks before it replaces the Later list', async ({
  page,
}) => {
  await tap(page, 'delete-habit', 'confirm');
  await page.getByTestId('later-row').waitFor();
  await tap(page, 'back');
  await pickFile(page, JSON.stringify(exportOf(read, Date.parse(at))));
  await expect(page.getByText(/1 name for later here/)).toBeVisible();
});
