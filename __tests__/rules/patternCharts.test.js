import assert from 'node:assert/strict';
import { test } from 'node:test';
import { patternCharts } from '../../utils/coach/patternCharts.js';
import { HABIT_ID, history, NOW, withCheckIns } from '../support/coachRecords.js';

const chartsOf = (records) => patternCharts(records, HABIT_ID, NOW);
const read = ({ bars }) => bars.map(({ label, figure }) => `${label} ${figure}`);

test('a new habit says what each comparison is waiting for', () => {
  const { found, unclear, waiting } = chartsOf(history('333x3'));
  assert.deepEqual([found, unclear], [[], []]);
  assert.deepEqual(
    waiting.map(({ waitingFor }) => waitingFor),
    [
      '4 more check-ins with a difficulty, at a second time of day',
      'Check-ins with a difficulty: 2 more on weekdays, 2 more at weekends',
      'A word that is in the notes of 4 check-ins with a difficulty, and not in 4 others',
      '23 more days, to see each day of the week 4 times',
    ],
  );
  assert.equal(chartsOf(history('')).waiting.length, 4);
});

test('a pattern is drawn against the other days, and the rest as they stand', () => {
  const records = withCheckIns(history('25'.repeat(14)), ({ difficulty }) => ({
    timeOfDay: difficulty === 2 ? 'morning' : 'night',
  }));
  const { found, unclear, waiting } = chartsOf(records);
  assert.deepEqual(found.map(read), [['Morning 2.0', 'Other times 5.0']]);
  assert.deepEqual(
    found[0].bars.map(({ share }) => share),
    [0.4, 1],
  );
  assert.deepEqual(read(unclear[0]), ['Weekdays 3.5', 'Weekends 3.5']);
  assert.equal(read(unclear[1])[0], 'Monday 4 of 4');
  assert.deepEqual(
    waiting.map(({ title }) => title),
    ['Difficulty by words in your notes'],
  );
});

test('a quiet weekday is drawn as days done', () => {
  const { found } = chartsOf(history('333333.'.repeat(12)));
  assert.deepEqual(found.map(read), [['Tuesdays 0 of 12', 'Other days 72 of 72']]);
});
