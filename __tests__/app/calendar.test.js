import { screen } from 'expo-router/testing-library';
import { openApp, sample, tap, type } from '../support/app';
import { archivedRecords } from '../support/archives';

const shown = (testID) => screen.getByTestId(testID);

test('a month has its totals and notes, and both follow an edit', async () => {
  const notes = { 0: 'In December', 2: 'First', 3: ' ', 6: 'On the\ntrain' };
  await openApp({ records: sample({ days: '55' + '12x.3', notes }), url: '/calendar' });
  expect(shown('calendar-totals')).toHaveTextContent('4days in January6days in all2.0difficulty');
  const [newest, oldest, ...others] = screen.getAllByTestId('note-row');
  expect(newest).toHaveTextContent('Tue 5On the train');
  expect(oldest).toHaveTextContent('Fri 1First');
  expect(others).toEqual([]);

  await tap(newest);
  await tap('edit-check-in');
  await type('note-input', 'At home');
  for (const id of ['difficulty-5', 'save-check-in', 'back']) await tap(id);
  expect(screen.getAllByTestId('note-row')[0]).toHaveTextContent('Tue 5At home');
  expect(shown('calendar-totals')).toHaveTextContent(/2\.7difficulty/);

  await tap('previous-month');
  expect(shown('note-row')).toHaveTextContent('Wed 30In December');
});

test('the first month of ten years is three taps away', async () => {
  await openApp({ records: sample({ days: '33'.padEnd(3650, '.') }), url: '/calendar' });
  await tap('open-year');
  expect(shown('next-year')).toBeDisabled();
  expect(shown('month-2027-02')).toBeDisabled();
  await tap('year-2017');
  expect(shown('previous-year')).toBeDisabled();
  expect(shown('month-2017-01')).toHaveAccessibleName('January 2017, 2 days done');
  await tap('month-2017-01');
  expect(shown('day-2017-01-08')).toHaveAccessibleName(/done, Okay$/);
});

test('closing the year, or leaving it, brings the same month back', async () => {
  await openApp({ records: sample({ days: '3'.repeat(10) }), url: '/calendar' });
  for (const wayOut of [['close-year'], ['tab-today', 'tab-calendar']]) {
    for (const id of ['open-year', 'previous-year', ...wayOut]) await tap(id);
    expect(shown('open-year')).toHaveTextContent('January 2027');
  }
});

test('an archived habit’s calendar tells its own days from the rest', async () => {
  const records = archivedRecords({ at: '2026-11-10T09:00:00.000Z', days: '3.x', notes: ['Rain'] });
  await openApp({ records, url: `/archive/${records.habits[0].id}` });
  expect(shown('day-2026-11-06')).toHaveAccessibleName(/not part of this habit$/);
  expect(shown('day-2026-11-08')).toHaveAccessibleName(/no check-in$/);
  expect(shown('day-2026-11-09')).toHaveAccessibleName(/done$/);
  expect(shown('day-2026-11-11')).toHaveAccessibleName(/not part of this habit$/);
  expect(shown('note-row')).toHaveTextContent('Sat 7Rain');

  await tap('open-year');
  expect(shown('month-2026-10')).toBeDisabled();
  expect(shown('month-2026-11')).toBeEnabled();
  expect(shown('month-2026-12')).toBeDisabled();
  expect(shown('next-year')).toBeDisabled();
});
