import { screen } from 'expo-router/testing-library';
import { openApp, resumeApp, sample, storedRecords, tap, type } from '../support/app';
import { notifications, ringNext } from '../support/phone/notifications';

async function changePlan(text) {
  await tap('today-menu');
  await tap('edit-habit');
  await type('plan-input', text);
  await tap('save-habit');
}

test('a new habit’s plan shows on Today and in the editor', async () => {
  await openApp({ url: '/habit/new' });
  await type('habit-name-input', 'Read');
  await type('minimum-input', '1 page');
  await type('plan-input', 'On the train');
  await tap('save-habit');
  expect(screen.getByTestId('habit-plan')).toHaveTextContent('On the train');
  await tap('today-menu');
  await tap('edit-habit');
  expect(screen.getByTestId('plan-input')).toHaveDisplayValue('On the train');
});

test('a change reaches the reminder, keeps its date and makes no version', async () => {
  notifications.status = 'granted';
  await openApp({ records: sample({ days: '33', habit: { reminderTime: '20:00' } }) });
  await changePlan('After dinner');
  expect(ringNext().content.body).toBe('All it takes today: 10 pages\nAfter dinner');

  await resumeApp({ at: '2027-01-09T09:00:00Z' });
  await changePlan('  ');
  expect(screen.queryByTestId('habit-plan')).toBeNull();
  expect(await storedRecords()).toMatchObject({
    habitVersions: { length: 1 },
    habitPlans: [
      { text: 'After dinner', localDate: '2027-01-06' },
      { text: null, localDate: '2027-01-09' },
    ],
  });
});

test('a typed plan is not dropped without a question', async () => {
  await openApp({ records: sample(), url: '/habit/edit' });
  await type('plan-input', 'On the train');
  await tap('back');
  await tap('cancel');
  expect(screen.getByTestId('plan-input')).toHaveDisplayValue('On the train');
});
