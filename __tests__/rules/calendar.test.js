import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PALETTES } from '../../src/design/colors.js';
import { monthTotals, yearTotals } from '../../utils/checkIns/totals.js';
import { daysBetween, daysFrom, weekdayIndex } from '../../utils/days/arithmetic.js';
import {
  daysOfMonth,
  monthsOfYear,
  placesBefore,
  yearsOfCalendar,
} from '../../utils/days/months.js';
import { recordsFrom } from '../support/records.js';

const checkInsFrom = (days) => recordsFrom({ days, now: Date.parse('2027-01-06') }).checkIns;
const inWords = (figures) => figures.map(({ value, name }) => `${value} ${name}`).join(', ');

test('a year’s months hold each of its days once, in the column of its weekday', () => {
  const check = (year, firstWeekday) => {
    const [first, months] = [`${year}-01-01`, monthsOfYear(String(year))];
    const length = daysBetween(first, `${year + 1}-01-01`);
    assert.deepEqual(months.flatMap(daysOfMonth), daysFrom(first, length));
    for (const month of months) {
      daysOfMonth(month).forEach((day, index) => {
        const place = placesBefore(month, firstWeekday) + index;
        assert.equal((firstWeekday + place) % 7, weekdayIndex(day));
      });
    }
  };
  fc.assert(fc.property(fc.integer({ min: 1990, max: 2110 }), fc.nat(6), check), {
    seed: 1,
    numRuns: 40,
  });
});

test('totals count the period’s own days, and average only those that were rated', () => {
  const checkIns = checkInsFrom('5555' + '12x.4');
  assert.equal(
    inWords(monthTotals(checkIns, '2027-01')),
    '4 days in January, 8 days in all, 2.3 difficulty',
  );
  assert.equal(inWords(yearTotals(checkIns, '2027')), '4 days in 2027, 3 longest streak in 2027');
});

test('no total is a zero', () => {
  assert.equal(
    inWords(monthTotals(checkInsFrom('x'), '2027-01')),
    '1 day in January, 1 day in all',
  );
  assert.equal(inWords(monthTotals(checkInsFrom('33.....'), '2027-01')), '2 days in all');
  assert.deepEqual(yearTotals([], '2027'), []);
});

test('the years are the habit’s own and those of stray check-ins', () => {
  const strays = [{ localDate: '2001-01-01' }, { localDate: '2031-12-31' }];
  assert.deepEqual(yearsOfCalendar('2027-01', '2027-01', []), ['2027']);
  assert.equal(yearsOfCalendar('2025-12', '2027-01', strays).join(' '), '2001 2025 2026 2027 2031');
});

test('an unrated day shares its colour with no rating', () => {
  for (const { done } of Object.values(PALETTES)) assert.equal(new Set(done).size, done.length);
});
