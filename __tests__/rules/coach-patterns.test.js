import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { simulatePatterns } from '../../scripts/lib/patternSimulation.js';
import { chanceOfGap } from '../../utils/coach/patternChance.js';
import { patternsFor } from '../../utils/coach/patterns.js';
import { HABIT_ID, history, NOW, withCheckIns } from '../support/coachRecords.js';

const patternsIn = (records) => patternsFor(records, HABIT_ID, NOW);
const subjectsIn = (records) => patternsIn(records).map(({ data }) => data.subject);

const ALTERNATING = '25'.repeat(8);
const onHardDays = (hard, easy = {}) =>
  withCheckIns(history(ALTERNATING), ({ difficulty }) => (difficulty === 5 ? hard : easy));

test('words that always come together are one pattern, with its numbers', () => {
  assert.deepEqual(patternsIn(onHardDays({ note: 'Slept badly.' })), [
    {
      id: 'pattern-1',
      label: '“slept badly” in 8 notes',
      sentence: 'It has felt harder on days when your note says “slept badly”.',
      basis: 'Difficulty averaged 5.0 on those 8 days and 2.0 on the other 8.',
      data: {
        kind: 'word',
        subject: 'slept badly',
        effect: 'hurts',
        days: 8,
        otherDays: 8,
        average: 5,
        otherAverage: 2,
      },
    },
  ]);
});

test('"not tired" is not counted as "tired"', () => {
  const [pattern] = patternsIn(onHardDays({ note: 'so tired' }, { note: 'wasn’t very tired' }));
  assert.equal(pattern.data.days, 8);
});

test('filler, and words that only restate the rating, are no pattern', () => {
  assert.deepEqual(subjectsIn(onHardDays({ note: 'It was really hard today' })), []);
});

test('notes in other scripts are read', () => {
  assert.deepEqual(subjectsIn(onHardDays({ note: 'Устал' })), ['устал']);
});

test('two times of day give one pattern, not also its mirror image', () => {
  assert.equal(patternsIn(onHardDays({ timeOfDay: 'evening' })).length, 1);
});

test('a back-filled check-in’s time counts only when the user chose it', () => {
  const backfilled = { timeOfDay: 'night', backfilled: true };
  assert.deepEqual(subjectsIn(onHardDays(backfilled)), []);
  assert.equal(patternsIn(onHardDays({ ...backfilled, timeOfDayChosen: true })).length, 1);
});

test('a change of minimum is not credited to what changed with it', () => {
  const days = '45'.repeat(7) + '12'.repeat(7);
  const evenings = (_, index) => (index >= 14 ? { timeOfDay: 'evening', note: 'sofa' } : {});
  assert.notDeepEqual(subjectsIn(withCheckIns(history(days), evenings)), []);
  const shrunk = history(days, { changes: { 14: '1 page' } });
  assert.deepEqual(subjectsIn(withCheckIns(shrunk, evenings)), []);
});

// These histories begin on a Wednesday.
test('weekends are compared by difficulty, and weekdays by days done', () => {
  assert.equal(patternsIn(history('2224422'.repeat(4)))[0].label, 'Weekends are harder');
  const [fridays] = patternsIn(history('33.3333'.repeat(8)));
  assert.equal(fridays.sentence, 'It fits into your day less often on Fridays.');
  assert.equal(fridays.basis, 'You checked in on 0 of those 8 days and on 48 of the other 48.');
});

test('little data, no ratings, or a pattern from long ago give nothing', () => {
  const notes = { 1: 'rain', 3: 'rain', 5: 'rain' };
  assert.deepEqual(patternsIn(history('151515', { notes })), []);
  assert.deepEqual(patternsIn(history('')), []);
  assert.deepEqual(patternsIn(history('x'.repeat(60))), []);
  assert.deepEqual(patternsIn(history('2224422'.repeat(8) + '3'.repeat(84))), []);
});

const choices = (values, count) =>
  count === 0
    ? [0]
    : values.flatMap((value, index) =>
        choices(values.slice(index + 1), count - 1).map((total) => total + value),
      );

test('the test’s chance is what listing every possible draw gives', () => {
  const group = fc
    .tuple(fc.array(fc.integer({ min: 0, max: 5 }), { minLength: 1, maxLength: 7 }), fc.nat(7))
    .map(([values, count]) => ({ values, picked: values.slice(0, count) }));
  const property = fc.property(group, group, (first, second) => {
    const [some, others] = [first, second].map((one) => choices(one.values, one.picked.length));
    const totals = some.flatMap((total) => others.map((other) => total + other));
    const mean = totals.reduce((sum, total) => sum + total) / totals.length;
    const seen = Math.abs(some[0] + others[0] - mean);
    const asFar = totals.filter((total) => Math.abs(total - mean) >= seen - 1e-9);
    assert.ok(Math.abs(chanceOfGap([first, second]) - asFar.length / totals.length) < 1e-9);
  });
  fc.assert(property, { seed: 6 });
});

test('planted patterns are found, and few are claimed where there is none', () => {
  const { time, word, none } = simulatePatterns({ seed: 11, histories: 200 });
  assert.ok(time >= 0.9 && word >= 0.9 && none <= 0.05, JSON.stringify({ time, word, none }));
});
