import assert from 'node:assert/strict';
import { test } from 'node:test';
import { daysFrom } from '../../utils/days/arithmetic.js';
import { activeDaysBetween, wasActiveOn } from '../../utils/days/habitDays.js';

const JANUARY = daysFrom('2027-01-01', 31);

for (const [name, habit, expected] of [
  ['an active habit', { startDate: '2027-01-20' }, daysFrom('2027-01-20', 12)],
  ['an ended habit', { startDate: '2027-01-05', endDate: '2027-01-07' }, daysFrom('2027-01-05', 3)],
  [
    'a habit with breaks',
    {
      startDate: '2027-01-20',
      breaks: [
        { firstDay: '2027-01-20', lastDay: '2027-01-21' },
        { firstDay: '2027-01-23', lastDay: '2027-01-29' },
      ],
    },
    ['2027-01-22', '2027-01-30', '2027-01-31'],
  ],
]) {
  test(`the active days of ${name} are counted alike in every range`, () => {
    assert.deepEqual(
      JANUARY.filter((day) => wasActiveOn(habit, day)),
      expected,
    );
    for (const first of JANUARY) {
      for (const last of JANUARY) {
        const within = expected.filter((day) => day >= first && day <= last);
        assert.equal(activeDaysBetween(habit, first, last), within.length);
      }
    }
  });
}
