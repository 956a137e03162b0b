import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { addDays } from '../../utils/days/arithmetic.js';
import { comparisonSentence } from '../../utils/minimum/comparison.js';
import { MOST_BARS, difficultyChart } from '../../utils/minimum/difficultyChart.js';
import { versionStats } from '../../utils/minimum/versionStats.js';
import { assertOwnVersions } from '../support/chart.js';
import { recordsFrom } from '../support/records.js';

const TODAY = '2027-01-06';

function historyOf(description, today = TODAY) {
  const { habits, habitVersions, checkIns } = recordsFrom({
    now: Date.parse(TODAY),
    ...description,
  });
  return { checkIns, stats: versionStats(habits[0], habitVersions, checkIns, today) };
}

describe('days a week', () => {
  const rateOf = (...args) => historyOf(...args).stats[0].daysPerWeek;

  test('needs a week, and does not count an open today', () => {
    assert.equal(rateOf({ days: '222222' }), null);
    assert.equal(rateOf({ days: '2222222' }), 7);
    assert.equal(rateOf({ days: '2.2.2.2.' }), 3.5);
  });

  test('counts today once it is done', () => {
    assert.equal(rateOf({ days: '2222222' }, addDays(TODAY, -1)), 7);
  });

  test('stops when the habit is archived, and that day is not missed', () => {
    const habit = { status: 'archived', endDate: TODAY };
    const [entry] = historyOf({ habit, days: '2222222' }, '2030-01-01').stats;
    assert.deepEqual([entry.lastDay, entry.daysPerWeek], [TODAY, 7]);
  });
});

describe('the comparison', () => {
  const cases = [
    ['4444444', '2222222', 'Easier than before (4.0 to 2.0).'],
    ['2222222', '4.4.4.4.', 'Harder than before (2.0 to 4.0), and days a week went from 7 to 3.5.'],
    ['2222222', '2222223', 'Felt about the same as before.'],
    ['x.x.x.x.', 'xxxxxxx', 'Days a week went from 3.5 to 7.'],
    ['55xxxxx', '1111111', 'Days a week stayed about the same as before.'],
    ['.......', '1111111', 'Days a week went from 0 to 7.'],
    ['444444', '2222222', null],
    ['4444444', '222222', null],
  ];
  for (const [before, after, sentence] of cases) {
    test(`${before} then ${after}`, () => {
      const { stats } = historyOf({ days: before + after, changes: { [before.length]: '1 page' } });
      assert.equal(comparisonSentence(stats, 1), sentence);
    });
  }

  test('the first version has none', () => {
    assert.equal(comparisonSentence(historyOf({ days: '2222222' }).stats, 0), null);
  });

  test('reaches past a short-lived version, and names the one that it means', () => {
    const changes = { 7: '1 pgae', 8: '1 page' };
    const sentenceFor = (days) => comparisonSentence(historyOf({ days, changes }).stats, 2);
    assert.equal(sentenceFor('444444432222222'), 'Easier than “10 pages” (4.0 to 2.0).');
    assert.equal(sentenceFor('x.x.x.xxxxxxxxx'), 'Since “10 pages”, days a week went from 4 to 7.');
  });
});

describe('the chart', () => {
  function chartOf(description, mostDays) {
    const { stats, checkIns } = historyOf(description);
    return difficultyChart(stats, checkIns, TODAY, mostDays);
  }
  const edgesOf = ({ spans, places }) =>
    spans.map(({ version, from }) => [version.minimumVersion, Math.round(from * places)]);

  test('has a bar a day, a mark at each change and the same in words', () => {
    const chart = chartOf({ days: '45.x1', changes: { 3: '1 page' } });
    assert.deepEqual(
      chart.bars.map(({ daysDone, difficulty }) => `${daysDone} ${difficulty}`),
      ['1 4', '1 5', '0 null', '1 null', '1 1', '0 null'],
    );
    assert.deepEqual(edgesOf(chart), [
      ['10 pages', 0],
      ['1 page', 3],
    ]);
    assert.equal(
      chart.summary,
      'Difficulty by day, 1 to 6 January, where 1 is easy and 5 is very hard. ' +
        'It began at 4.0, ranged from 1.0 to 5.0 and was last 1.0. ' +
        'The minimum changed once, as listed below.',
    );
  });

  test('puts the mark after a day that was done before the change', () => {
    const { habits, habitVersions, checkIns } = recordsFrom({
      now: Date.parse(TODAY),
      days: '4'.repeat(30),
      changes: { 29: '1 page' },
    });
    checkIns[29].versionId = habitVersions[0].id;
    const stats = versionStats(habits[0], habitVersions, checkIns, TODAY);
    const chart = difficultyChart(stats, checkIns, TODAY);
    assert.deepEqual(edgesOf(chart).at(-1), ['1 page', 30]);
    assert.equal(chart.places, 31);
  });

  test('keeps to a bounded number of bars and marks, and loses no day', () => {
    const periods = { 59: 'day', 60: '3 days', 365: 'week', 3650: 'quarter', 23000: '2 years' };
    for (const [length, period] of Object.entries(periods)) {
      const changes = Array.from({ length: Number(length) }, (_, day) => `${day + 1} pages`);
      const { bars, spans, ...chart } = chartOf({ days: '3'.repeat(length), changes });
      assert.equal(chart.period, period);
      assert.ok(bars.length <= MOST_BARS && spans.length <= MOST_BARS);
      assert.equal(
        bars.reduce((sum, bar) => sum + bar.daysDone, 0),
        Number(length),
      );
    }
  });

  test('every bar carries its own check-ins’ version, at any length and in any order', () => {
    const run = fc.tuple(fc.integer({ min: 1, max: 90 }), fc.constantFrom('3', '.', '4.', 'x'));
    const property = fc.property(
      fc.array(run, { minLength: 1, maxLength: 8 }),
      fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 3 }),
      fc.constantFrom(MOST_BARS, Infinity),
      (runs, strays, mostDays) => {
        let days = 'x';
        const changes = {};
        for (const [length, marks] of runs) {
          changes[days.length] = `${length} lines`;
          days += marks.repeat(length);
        }
        const records = recordsFrom({ now: Date.parse(TODAY), days, changes });
        const { habits, habitVersions: versions, checkIns } = records;
        for (const [day, version] of strays) {
          checkIns[day % checkIns.length].versionId = versions[version % versions.length].id;
        }
        const stats = versionStats(habits[0], versions, checkIns, TODAY);
        assertOwnVersions(difficultyChart(stats, checkIns, TODAY, mostDays), checkIns);
      },
    );
    fc.assert(property, { seed: 3, numRuns: 150 });
  });

  test('can show only the last days, with the versions in force then', () => {
    const changes = { 100: '5 pages', 390: '1 page' };
    const chart = chartOf({ days: '3'.repeat(400), changes }, 60);
    assert.deepEqual([chart.period, chart.bars.length], ['day', 60]);
    assert.deepEqual(edgesOf(chart), [
      ['5 pages', 0],
      ['1 page', 49],
    ]);
  });
});
