import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { MAX_LENGTH } from '../../constants/limits.js';
import { STARTER_HABITS } from '../../constants/starterHabits.js';
import { compareSize, largerForms, looksBig, smallerForms } from '../../utils/minimum/resize.js';
import { fitsWithin } from '../../utils/text/length.js';
import { LARGER, LEFT_ALONE, SMALLER } from '../fixtures/minimumPhrasings.js';

const RUNS = { seed: 3, numRuns: 500 };

for (const [kind, rows] of Object.entries(SMALLER)) {
  describe(`smaller forms: ${kind}`, () => {
    for (const [text, ...forms] of rows) {
      test(text, () => assert.deepEqual(smallerForms(text), forms));
    }
  });
}

describe('larger forms', () => {
  for (const [text, ...forms] of LARGER) {
    test(text, () => assert.deepEqual(largerForms(text), forms));
  }
});

for (const [kind, texts] of Object.entries(LEFT_ALONE)) {
  describe(`left alone: ${kind}`, () => {
    for (const text of texts) {
      test(`"${text}"`, () => {
        assert.deepEqual([...smallerForms(text), ...largerForms(text)], []);
        assert.equal(looksBig(text), false);
      });
    }
  });
}

test('the smallest count has no smaller form', () => {
  assert.deepEqual(smallerForms('1 page'), []);
});

test('a form that would pass the length limit is not offered, and a longer text is not read', () => {
  const text = '1 page '.padEnd(MAX_LENGTH.minimum, '!');
  assert.deepEqual(largerForms(text), []);
  assert.deepEqual(smallerForms(`20 pages ${'1 '.repeat(100_000)}`), []);
  assert.deepEqual(smallerForms(undefined), []);
});

describe('compareSize', () => {
  const cases = [
    ['1 page', 'Read 20 pages', -1],
    ['1 hour', '45 minutes', 1],
    ['half an hour', '30 min', 0],
    ['1 mile', '1,5 km', 1],
    ['2 x 10 push-ups', 'twenty pushups', 0],
    ['5 squats and 10 lunges', '10 squats and 10 lunges', -1],
    ['5 squats and 20 lunges', '10 squats and 10 lunges', null],
    ['5 squats', '10 squats and 10 lunges', null],
    ['10 pages', '1 chapter', null],
    ['10 minutes', '1 km', null],
    ['put on my shoes', '1 km', null],
  ];
  for (const [a, b, expected] of cases) {
    test(`${a} against ${b}`, () => assert.equal(compareSize(a, b), expected));
  }
});

test('a minimum looks big only when it asks a lot of a bad day', () => {
  const big = ['20 pages', 'half an hour', '5k', '10,000 steps', '3 x 10 squats', '2 chapters'];
  const small = ['10 pages', '5 minutes', '1 km', '1,000 steps', '5 squats', '50 words'];
  assert.deepEqual(
    [...big, ...small].filter((text) => looksBig(text)),
    big,
  );
});

test('every starter has a small minimum, below its full version where the two compare', () => {
  for (const { name, minimumVersion, fullVersion } of STARTER_HABITS) {
    assert.equal(looksBig(minimumVersion), false, name);
    assert.notDeepEqual(largerForms(minimumVersion), [], name);
    assert.ok([null, -1].includes(compareSize(minimumVersion, fullVersion)), name);
  }
});

describe('properties', () => {
  const amount = fc.oneof(
    fc.tuple(fc.integer({ min: 2, max: 900 }), fc.constantFrom(' pages', ' push-ups', ' glasses')),
    fc.tuple(fc.integer({ min: 2, max: 240 }), fc.constantFrom(' minutes', 'min', 'm', ' secs')),
    fc.tuple(fc.constantFrom(0.5, 1, 1.5, 2.25, 3, 5), fc.constantFrom(' hours', 'h', ' km', 'k')),
    fc.tuple(fc.constantFrom(0.5, 1, 2.5, 13.1), fc.constantFrom(' miles', 'mi')),
    fc.tuple(fc.integer({ min: 100, max: 3000 }), fc.constantFrom(' steps', 'm', ' ml')),
  );
  const phrase = fc.record({
    opening: fc.constantFrom('', 'Do ', 'Just do ', 'at least ', '🌱 ', 'At 7, '),
    sets: fc.constantFrom('', '', '3 x '),
    amount,
    ending: fc.constantFrom('', '.', ' a day', ' with Sam', ' by 9pm', ', no phone'),
  });
  const textOf = ({ opening, sets, amount, ending }) => opening + sets + amount.join('') + ending;

  test('forms move the way they say, in order, and keep the words around them', () => {
    const property = fc.property(phrase, (parts) => {
      const text = textOf(parts);
      const ascending = [...smallerForms(text).reverse(), text, ...largerForms(text)];
      assert.ok(ascending.length > 1, text);
      ascending.slice(1).forEach((form, index) => {
        assert.equal(compareSize(ascending[index], form), -1, `${ascending[index]} < ${form}`);
        assert.equal(compareSize(form, ascending[index]), 1);
      });
      for (const form of ascending) {
        assert.ok(form.startsWith(parts.opening) && form.endsWith(parts.ending), form);
      }
    });
    fc.assert(property, RUNS);
  });

  test('halving again and again comes to an end that does not look big', () => {
    const property = fc.property(phrase, (parts) => {
      let text = textOf(parts);
      for (let step = 0; step < 20; step += 1) text = smallerForms(text)[0] ?? text;
      assert.deepEqual(smallerForms(text), []);
      assert.equal(looksBig(text), false);
    });
    fc.assert(property, { ...RUNS, numRuns: 100 });
  });

  test('a limit word in front stops every suggestion', () => {
    const limit = fc.constantFrom('max ', 'no more than ', 'under ', 'Limit it to ');
    const property = fc.property(limit, amount, (words, parts) => {
      const text = words + parts.join('');
      assert.deepEqual([...smallerForms(text), ...largerForms(text)], []);
    });
    fc.assert(property, RUNS);
  });

  test('any text gives at most two distinct forms that fit, with no broken figure', () => {
    const known = [...Object.values(SMALLER).flat(2), ...Object.values(LEFT_ALONE).flat()];
    const word = fc.constantFrom(...known.flatMap((text) => text.split(' ')), 'constructor');
    const jumble = fc.array(word, { maxLength: 7 }).map((words) => words.join(' '));
    const property = fc.property(fc.oneof(jumble, fc.string({ unit: 'binary' })), (text) => {
      for (const forms of [smallerForms(text), largerForms(text)]) {
        assert.ok(forms.length <= 2);
        assert.equal(new Set([text, ...forms]).size, forms.length + 1);
        for (const form of forms) {
          assert.ok(fitsWithin(form, MAX_LENGTH.minimum));
          assert.doesNotMatch(form, /NaN|undefined|Infinity/);
        }
      }
    });
    fc.assert(property, { ...RUNS, numRuns: 3000 });
  });
});
