import { screen } from 'expo-router/testing-library';
import { openAsPremium } from '../support/account';
import { sample, tap } from '../support/app';

test('Today points to a new review until it has been opened', async () => {
  await openAsPremium({ records: sample({ days: '3.3.3.333' }) });
  await tap('review-ready');
  expect(screen.getByTestId('adjustment')).toBeOnTheScreen();
  await tap('tab-today');
  expect(screen.queryByTestId('review-ready')).toBeNull();
});

test('an open yesterday does not hide it', async () => {
  await openAsPremium({ records: sample({ days: '3.3.3.33.' }) });
  expect(screen.getByTestId('count-for-yesterday')).toBeOnTheScreen();
  expect(screen.getByTestId('review-ready')).toBeOnTheScreen();
});

test('a week with too few check-ins is not pointed to', async () => {
  await openAsPremium({ records: sample({ days: '3.....333' }) });
  expect(screen.queryByTestId('review-ready')).toBeNull();
});
