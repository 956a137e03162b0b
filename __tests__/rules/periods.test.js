import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { isDay } from '../../utils/days/arithmetic.js';
import { periodsIn } from '../../utils/days/periods.js';
import { askedAbout, history } from '../support/coachRecords.js';

const WEDNESDAY = '2027-01-06';

test('a named day, week or month is the latest that has begun', () => {
  for (const [text, first, last = first] of [
    ['did I do it yesterday?', '2027-01-05'],
    ['the day before yesterday', '2027-01-04'],
    ['on Wednesday', WEDNESDAY],
    ['last Wednesday', '2026-12-30'],
    ['what about fri', '2027-01-01'],
    ['three days ago', '2027-01-03'],
    ['the 28th', '2026-12-28'],
    ['3rd of March', '2026-03-03'],
    ['Jan 2', '2027-01-02'],
    ['29 Feb 2024', '2024-02-29'],
    ['this week', '2027-01-04', '2027-01-10'],
    ['LAST WEEK', '2026-12-28', '2027-01-03'],
    ['the week before last', '2026-12-21', '2026-12-27'],
    ['the past week', '2026-12-31', WEDNESDAY],
    ['the last 10 days', '2026-12-28', WEDNESDAY],
    ['last weekend', '2027-01-02', '2027-01-03'],
    ['last month', '2026-12-01', '2026-12-31'],
    ['how was February', '2026-02-01', '2026-02-28'],
    ['in May 2025', '2025-05-01', '2025-05-31'],
  ]) {
    assert.deepEqual(periodsIn(text, WEDNESDAY), [{ first, last }], text);
  }
});

test('everyday words and impossible dates name no period', () => {
  for (const text of [
    'I may stop',
    'I sat in the sun',
    '31 February',
    'for the 3rd time',
    'on Mondays',
  ]) {
    assert.deepEqual(periodsIn(text, WEDNESDAY), [], text);
  }
});

test('any mix of date words gives real days, in order', () => {
  const words =
    'last past this the 0 31 31st 9999 a days weeks months ago feb may monday 2099 0000-00-00';
  const texts = fc.array(fc.constantFrom(...words.split(' '))).map((list) => list.join(' '));
  const isSound = ({ first, last }) => isDay(first) && isDay(last) && first <= last;
  fc.assert(
    fc.property(texts, (text) => periodsIn(text, WEDNESDAY).every(isSound)),
    { seed: 1, numRuns: 2000 },
  );
});

test('a period counts neither an open today nor the days before the habit', () => {
  const sentences = (text) =>
    askedAbout(history('24.3'), text).facts.flatMap(({ id, sentence }) =>
      id.endsWith('period') ? sentence : [],
    );
  assert.deepEqual(sentences('this week against last week'), [
    'From 4 to 5 January you checked in on 1 of 2 days, at an average difficulty of 3.0.',
    'From 2 to 3 January you checked in on 2 of 2 days, at an average difficulty of 3.0.',
  ]);
  assert.deepEqual(sentences('Monday, or today?'), [
    'There is no check-in on Monday, 4 January.',
    'There is no check-in yet: today is still open.',
  ]);
  assert.deepEqual(sentences('November'), ['That was before you began, on 2 January.']);
});
