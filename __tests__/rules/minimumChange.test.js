import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { exportOf } from '../../utils/backup/exportFile.js';
import { readExport } from '../../utils/backup/readExport.js';
import { fullVersionOn } from '../../utils/checkIns/version.js';
import { addDays } from '../../utils/days/arithmetic.js';
import {
  followsProposal,
  largerWithinFull,
  outgrowsFull,
  raisedFull,
} from '../../utils/minimum/change.js';
import { isSameMinimum } from '../../utils/minimum/sameMinimum.js';
import { addCheckIn, editCheckIn } from '../../utils/operations/checkIns.js';
import { editHabit } from '../../utils/operations/habits.js';
import { apply, recordsFrom } from '../support/records.js';

describe('the same minimum', () => {
  const cases = [
    ['20 pages', ' 20   pages ', true],
    ['20 pages', '20pages', true],
    ['15 minute walk', '1 5 minute walk', false],
    ['11/2 miles', '1 1/2 miles', false],
    ['Lesson 1.5 minutes', 'Lesson 1. 5 minutes', false],
    ['along walk', 'a long walk', false],
  ];
  for (const [a, b, expected] of cases) {
    test(`"${a}" and "${b}"`, () => assert.equal(isSameMinimum(a, b), expected));
  }
});

test('a file whose minimum was respaced without a version still opens', () => {
  const records = recordsFrom({ habit: { minimumVersion: '5 pushups' } });
  records.habits[0].minimumVersion = '5 push ups';
  const { habits } = readExport(Buffer.from(JSON.stringify(exportOf(records, 0))));
  assert.equal(habits[0].minimumVersion, '5 push ups');
});

describe('following a proposal', () => {
  const cases = [
    ['shrink', 'Read', '10 pages', '3 pages', true],
    ['shrink', 'Read', '10 pages', 'Open the book', true],
    ['shrink', 'Read', '10 pages', '12 pages', false],
    ['shrink', 'Read', '10 pages', 'ten pages', false],
    ['shrink', 'Read', '10 pages', 'An hour', false],
    ['expand', 'Read', '10 pages', '12 pages', true],
    ['expand', 'Read', '10 pages', '2 pages', false],
    ['expand', 'Read', '50 pages', '1 sentence', false],
    ['shrink', 'Sleep', '7 hours', '9 hours', false],
    ['shrink', 'Less screen time', '2 hours', '3 hours', true],
    ['shrink', 'Less screen time', '2 hours', '1 hour', false],
  ];
  for (const [type, name, previous, minimumVersion, expected] of cases) {
    test(`${type} ${name}: ${previous} to ${minimumVersion}`, () => {
      assert.equal(followsProposal({ type }, previous, { name, minimumVersion }), expected);
    });
  }
});

describe('the full version', () => {
  const habit = (minimumVersion, fullVersion, name = 'Read') => ({
    name,
    minimumVersion,
    fullVersion,
  });

  test('is outgrown only by a minimum that asks more', () => {
    const outgrown = [habit('1 hour', '45 minutes'), habit('1 hour', '2 hours', 'Less TV')];
    const fine = [
      habit('5 pages', '5 pages'),
      habit('5 pages', '1 chapter'),
      habit('5 pages', null),
      habit('2 hours', '1 hour', 'Less TV'),
    ];
    assert.deepEqual([...outgrown, ...fine].filter(outgrowsFull), outgrown);
  });

  test('bounds the larger forms, and is raised in its own words', () => {
    assert.deepEqual(largerWithinFull(habit('10 pages', '12 pages')), ['12 pages']);
    assert.equal(raisedFull(habit('20 min', 'Sit for 10 minutes')), 'Sit for 25 minutes');
    assert.equal(raisedFull(habit('9 hours', '8 hours', 'Sleep')), undefined);
  });

  test('stays with a marked day through any edits, and through export and restore', () => {
    const edit = fc.record({
      minimumVersion: fc.constantFrom('10 pages', '1 page'),
      fullVersion: fc.constantFrom(null, '30 pages', '50 pages'),
    });
    const property = fc.property(fc.array(edit), (edits) => {
      let records = recordsFrom({ now: Date.parse('2027-01-01') });
      const habitId = records.habits[0].id;
      const marked = [];
      edits.forEach((changes, index) => {
        const localDate = addDays('2027-01-01', index);
        const at = `${localDate}T09:00:00Z`;
        if (records.habits[0].fullVersion) {
          marked.push(records.habits[0].fullVersion);
          records = apply(records, addCheckIn, { habitId, localDate }, at);
          const checkInId = records.checkIns.at(-1).id;
          records = apply(records, editCheckIn, { checkInId, didFull: true }, at);
        }
        records = apply(records, editHabit, { habitId, ...changes }, at);
      });
      const { habits, habitVersions, checkIns } = readExport(
        Buffer.from(JSON.stringify(exportOf(records, 0))),
      );
      assert.deepEqual(
        checkIns.map((checkIn) => fullVersionOn(checkIn, habits[0], habitVersions)),
        marked,
      );
    });
    fc.assert(property, { seed: 3, numRuns: 100 });
  });
});
