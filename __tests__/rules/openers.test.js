import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openersFor } from '../../utils/coach/openers.js';
import { shamingPhrase } from '../../utils/coach/tone.js';
import { recordsFrom } from '../support/records.js';

const now = Date.parse('2027-01-06T09:00:00.000Z');

function openersOf(description) {
  const records = recordsFrom({ now, ...description });
  return openersFor(records, records.habits[0].id, now);
}

for (const [state, description, question] of [
  ['a new habit', { days: '' }, 'Help me set this habit up'],
  ['two hard days', { days: '55' }, 'Help me set this habit up'],
  ['a hard week', { days: '4454454' }, 'This has felt hard lately. What should I change?'],
  ['an easy week', { days: '1212121' }, 'Am I ready for more?'],
  ['a break', { days: '3333...' }, 'Help me get back into it'],
  ['one day off', { days: '3333333.' }, 'Help me set this habit up'],
  [
    'hard days before a change',
    { days: '5555222', changes: { 4: '1 page' } },
    'How is my new minimum going?',
  ],
]) {
  test(`after ${state}, the first question is "${question}"`, () => {
    assert.equal(openersOf(description)[0], question);
  });
}

test('any record gives two or three different, kind questions', () => {
  const days = fc.string({ unit: fc.constantFrom(...'12345x.'), maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(days, fc.nat(40), (marks, changeDay) => {
      const openers = openersOf({ days: marks, changes: { [changeDay]: '1 page' } });
      assert.ok([2, 3].includes(new Set(openers).size));
      assert.equal(shamingPhrase(openers.join(' ')), null);
    }),
    { seed: 5 },
  );
});
