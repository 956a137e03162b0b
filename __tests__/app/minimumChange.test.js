import { screen } from 'expo-router/testing-library';
import { openApp, sample, storedRecords, tap, type } from '../support/app';

const rows = () => screen.getAllByTestId('version-row');
const valueOf = (testID) => screen.getByTestId(testID).props.value;
const chip = (name) => screen.queryByRole('button', { name });
const storedHabit = async () => (await storedRecords()).habits[0];
const openEditor = (habit) =>
  openApp({ records: sample({ habit, days: '33' }), url: '/habit/edit' });

test('size advice follows the name as it is typed', async () => {
  await openEditor({ name: 'Study', minimumVersion: '4 hours', fullVersion: null });
  expect(chip('Tiny: 2 minutes')).toBeOnTheScreen();
  await type('habit-name-input', 'Sleep');
  expect(chip(/minutes|hours/)).toBeNull();
  expect(screen.queryByTestId('looks-big')).toBeNull();
});

test('a space that changes the number makes a version, and pasted lines become one', async () => {
  await openEditor({ minimumVersion: '15 minute walk' });
  await type('minimum-input', '1\n5 minute walk');
  expect(valueOf('minimum-input')).toBe('1 5 minute walk');
  await tap('save-habit');
  expect((await storedRecords()).habitVersions).toHaveLength(2);
});

describe('a minimum above the full version', () => {
  test.each([
    ['raise-full', '50 pages'],
    ['clear-full', null],
    ['keep-full', '30 pages'],
  ])('is saved only after a choice: %s', async (choice, fullVersion) => {
    await openEditor();
    await type('minimum-input', '40 pages');
    await tap('save-habit');
    expect(screen.getByText(/Your minimum asks more than this/)).toBeOnTheScreen();
    expect((await storedHabit()).minimumVersion).toBe('10 pages');

    await tap(choice);
    await tap('save-habit');
    expect(await storedHabit()).toMatchObject({ minimumVersion: '40 pages', fullVersion });
  });

  test('is not offered as a larger form', async () => {
    await openEditor({ fullVersion: '12 pages' });
    expect(chip(/: 12 pages$/)).toBeOnTheScreen();
    expect(chip(/: 15 pages$/)).toBeNull();
  });

  test('comes back from "Use this again" with the full version that it had', async () => {
    await openEditor();
    await type('minimum-input', '1 page');
    await type('full-input', '5 pages');
    await tap('save-habit');
    await tap('minimum-version');
    await tap('use-again');
    await tap('save-habit');
    expect(await storedHabit()).toMatchObject({
      minimumVersion: '10 pages',
      fullVersion: '30 pages',
    });
    expect(rows()[1]).toHaveTextContent(/Full version: 5 pages/);
  });
});

test('after the full version is cleared, a marked day still names it and can be unmarked', async () => {
  const records = sample({ days: '33' });
  records.checkIns[1].didFull = true;
  await openApp({ records, url: '/habit/edit' });
  await type('full-input', '');
  await tap('save-habit');
  await tap('minimum-version');
  expect(rows()[0]).toHaveTextContent(/Earlier full version: 30 pagesLed to the full version on 1/);

  await tap('back');
  await tap('tab-calendar');
  await tap('day-2027-01-05');
  expect(screen.getByText('30 pages')).toBeOnTheScreen();
  await tap('edit-check-in');
  await tap('did-full');
  await tap('save-check-in');
  expect((await storedRecords()).checkIns[1].didFull).toBe(false);
});
