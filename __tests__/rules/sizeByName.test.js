// What the habit's name, and the words that bind an amount, say about its size.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { STARTER_HABITS } from '../../constants/starterHabits.js';
import { compareSize, largerForms, looksBig, smallerForms } from '../../utils/minimum/resize.js';
import { NAMED } from '../fixtures/namedMinimums.js';

for (const [kind, rows] of Object.entries(NAMED)) {
  describe(kind, () => {
    for (const [name, text, smaller] of rows) {
      test(`${name}: ${text}`, () => {
        assert.equal(smallerForms(text, name)[0], smaller);
        if (smaller) return;
        assert.deepEqual([largerForms(text, name), looksBig(text, name)], [[], false]);
      });
    }
  });
}

describe('which of two minimums asks more', () => {
  const cases = [
    ['Study', '1 hour', '2 hours', -1],
    ['Less screen time', '1 hour', '2 hours', 1],
    ['Quit smoking', '10 cigarettes', '5 cigarettes', -1],
    ['Feel calmer', 'max 1 coffee', 'max 2 coffees', 1],
    ['Sleep', '7 hours', '8 hours', -1],
    ['Less screen time', 'No phone for 1 hour', 'No phone for 2 hours', -1],
    ['No phone', '1 hour', '2 hours', null],
    ['Less screen time', '2 hours', 'Read for 10 minutes', null],
    ['Vitamins', '1 tablet', '2 tablets', null],
    ['Bible', 'Psalm 23', 'Psalm 24', null],
  ];
  for (const [name, a, b, expected] of cases) {
    test(`${name}: ${a} against ${b}`, () => assert.equal(compareSize(a, b, name), expected));
  }
});

test('every starter can be resized under its own name', () => {
  for (const { name, minimumVersion } of STARTER_HABITS) {
    assert.notDeepEqual(largerForms(minimumVersion, name), [], name);
  }
});

test('when, where and how a practice is done never changes its smaller forms', () => {
  const property = fc.property(
    fc.constantFrom('', 'Feel better', 'Sleep', 'Less screen time', 'Quit smoking'),
    fc.constantFrom('Read 1 hour', 'Walk for 30 minutes', '2 hours of piano', '20 squats'),
    fc.subarray([
      ' before bed',
      ' with no phone',
      ' on YouTube',
      ' instead of TV',
      ' after coffee',
    ]),
    (name, text, settings) => {
      const setting = settings.join('');
      const expected = smallerForms(text).map((form) => form + setting);
      assert.deepEqual(smallerForms(text + setting, name), expected);
    },
  );
  fc.assert(property, { seed: 3, numRuns: 300 });
});
