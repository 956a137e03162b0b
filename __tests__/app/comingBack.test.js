import { fireEvent, screen } from 'expo-router/testing-library';
import { openApp, sample, storedRecords, tap, wait } from '../support/app';

const figures = () =>
  screen
    .getAllByTestId(/^(current-streak|longest-streak|days-done)$/)
    .map(({ props }) => `${props.testID} ${props.children}`);

test.each([
  ['', ['current-streak 0', 'longest-streak 0']],
  ['333.33', ['current-streak 2', 'days-done 5', 'longest-streak 3']],
  ['333.33.', ['days-done 5', 'current-streak 0', 'longest-streak 3']],
])('after "%s" the figures are, largest first, %j', async (days, expected) => {
  await openApp({ records: sample({ days }) });
  expect(figures()).toEqual(expected);
});

test('the new streak shows for a moment before the sheet', async () => {
  await openApp({ records: sample({ days: '33' }) });
  fireEvent.press(screen.getByTestId('done'));
  await wait();
  await wait(400);
  expect(screen.getByTestId('current-streak')).toHaveTextContent('3');
  expect(screen.queryByTestId('save-check-in')).toBeNull();
  await wait(200);
  expect(screen.getByTestId('save-check-in')).toBeOnTheScreen();
});

test('two days away bring no offer of a smaller start', async () => {
  await openApp({ records: sample({ days: '33..' }) });
  expect(screen.getByTestId('count-for-yesterday')).toBeOnTheScreen();
  expect(screen.queryByTestId('start-smaller')).toBeNull();
});

test('three days away lead to the smaller forms, until one is chosen', async () => {
  await openApp({ records: sample({ days: '33...' }) });
  await tap('start-smaller');
  expect(screen.queryByText(/^(Larger|A bit more)/)).toBeNull();
  await tap(screen.getByText('Smaller: 5 pages'));
  await tap('save-habit');
  expect(screen.getByTestId('minimum-version')).toHaveTextContent(/5 pages/);
  expect(screen.queryByTestId('start-smaller')).toBeNull();
});

test('"Very hard" leads there too, and the day keeps its rating', async () => {
  await openApp({ records: sample({ days: '33' }) });
  await tap('done');
  await tap('difficulty-4');
  expect(screen.queryByTestId('make-smaller')).toBeNull();
  await tap('difficulty-5');
  await tap('make-smaller');
  await tap(screen.getByText('Tiny: 1 page'));
  await tap('save-habit');

  const { checkIns, habitVersions } = await storedRecords();
  expect(checkIns.at(-1)).toMatchObject({ difficulty: 5, versionId: habitVersions[0].id });
  expect(habitVersions[1]).toMatchObject({ minimumVersion: '1 page', source: 'user' });
  await tap('done-today');
  expect(screen.queryByTestId('make-smaller')).toBeNull();
});

test('a minimum with no smaller form gets a prompt for one’s own', async () => {
  await openApp({ records: sample({ days: '3...', habit: { minimumVersion: 'Go to the gym' } }) });
  await tap('start-smaller');
  expect(screen.getByText(/very first step/)).toBeOnTheScreen();
});
