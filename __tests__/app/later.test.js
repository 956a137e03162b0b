import { screen } from 'expo-router/testing-library';
import { openApp, sample, storedRecords, tap, type } from '../support/app';
import { failWritesAfter } from '../support/phone/disk';

const chip = (name) => screen.getByRole('button', { name });
const laterNames = async () => (await storedRecords()).laterHabits.map(({ name }) => name);
const fields = () =>
  ['habit-name-input', 'minimum-input'].map((id) => screen.getByTestId(id).props.value);

async function saveForLater(name) {
  await type('later-input', name);
  await tap('save-later');
}

test('a second habit is saved for later, and the next editor starts from it', async () => {
  await openApp({ records: sample(), url: '/habit/new' });
  for (const name of ['Run', 'Knit', 'Swim']) await saveForLater(name);
  await tap(chip('Remove Knit'));
  await tap('set-aside');
  await tap('confirm');
  await tap(screen.getAllByTestId('later-row')[0]);
  expect(fields()).toEqual(['Run', '']);

  await type('minimum-input', '1 minute');
  await tap('save-habit');
  expect(await laterNames()).toEqual(['Swim']);
});

test('a blank or repeated name is told beside the field, and a failed save keeps the text', async () => {
  await openApp({ records: sample(), url: '/habit/new' });
  await saveForLater('  ');
  expect(screen.getByRole('alert')).toHaveTextContent(/Name the habit/);
  await saveForLater('Run');
  await saveForLater('run ');
  expect(screen.getByRole('alert')).toHaveTextContent(/already on your Later list/);

  failWritesAfter(0);
  await saveForLater('x'.repeat(70));
  await tap(screen.getByText('OK'));
  expect(screen.getByTestId('later-input')).toHaveDisplayValue('x'.repeat(60));
  expect(await laterNames()).toEqual(['Run']);
});

test('a name that was typed and not saved is asked about, or goes on into the editor', async () => {
  await openApp({ records: sample(), url: '/habit/new' });
  await type('later-input', 'Run');
  await tap('back');
  await tap(screen.getByText('Keep editing'));
  await tap('archive-habit');
  await tap('confirm');
  expect(fields()).toEqual(['Run', '']);
});

test('a name that lists several habits offers to pick one and save the rest', async () => {
  await openApp({ url: '/habit/new' });
  await type('habit-name-input', 'Run, read and meditate');
  await tap(chip('Start with Run'));
  await tap('pick-again');
  await tap(chip('Start with Read'));
  await type('minimum-input', '1 page');
  await tap('save-habit');
  expect(screen.getByRole('heading', { name: 'Read' })).toBeOnTheScreen();
  expect(await laterNames()).toEqual(['Run', 'Meditate']);
});

test('that offer can be declined', async () => {
  await openApp({ url: '/habit/new' });
  await type('habit-name-input', 'Brush and floss');
  await tap('keep-name');
  expect(screen.queryByTestId('several-habits')).toBeNull();
  await type('minimum-input', '1 tooth');
  await tap('save-habit');
  expect(screen.getByRole('heading', { name: 'Brush and floss' })).toBeOnTheScreen();
  expect(await laterNames()).toEqual([]);
});

test('a starter replaces another freely, and asks before it replaces typed text', async () => {
  await openApp({ records: { laterHabits: [{ id: 'knit', name: 'Knit' }] }, url: '/habit/new' });
  await tap('more-ideas');
  await tap(chip('Floss'));
  await tap('later-row');
  expect(fields()).toEqual(['Knit', '']);

  await type('minimum-input', '1 row');
  await tap(chip('Read'));
  await tap('cancel');
  expect(fields()).toEqual(['Knit', '1 row']);
  await tap(chip('Read'));
  await tap('confirm');
  expect(fields()).toEqual(['Read', '1 page']);
});
