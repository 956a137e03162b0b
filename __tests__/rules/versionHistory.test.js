// The history of a minimum, made through the real operations and read back from an export.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { exportOf } from '../../utils/backup/exportFile.js';
import { readExport } from '../../utils/backup/readExport.js';
import { currentStreak } from '../../utils/checkIns/streaks.js';
import { versionFacts } from '../../utils/coach/minimumFacts.js';
import { addDays, daysBetween } from '../../utils/days/arithmetic.js';
import { closedDayReason, todayFor } from '../../utils/days/habitDays.js';
import { comparisonSentence } from '../../utils/minimum/comparison.js';
import { difficultyChart } from '../../utils/minimum/difficultyChart.js';
import { versionStats } from '../../utils/minimum/versionStats.js';
import { addCheckIn, editCheckIn } from '../../utils/operations/checkIns.js';
import { createHabit, editHabit, switchToDeviceZone } from '../../utils/operations/habits.js';
import { removeCheckIn } from '../../utils/operations/removal.js';
import { restoreRecords } from '../../utils/operations/restore.js';
import { recordsAsOf } from '../../utils/records/asOf.js';
import { NO_RECORDS } from '../../utils/records/kinds.js';
import { assertOwnVersions } from '../support/chart.js';
import { apply } from '../support/records.js';

const HOUR_MS = 3_600_000;

const asOf = (records, at) => recordsAsOf(records, Date.parse(at));
const todayOf = (records, at) => todayFor(asOf(records, at).habits[0], Date.parse(at));

/** A step is `(records, at) => records`. */
const onHabit = (operation, input, zone) => (records, at) =>
  apply(records, operation, { habitId: records.habits[0].id, ...input }, at, zone);

const start = (minimumVersion, zone) => (records, at) =>
  apply(records, createHabit, { name: 'Read', minimumVersion, fullVersion: 'An hour' }, at, zone);
const change = (minimumVersion, reason) => onHabit(editHabit, { minimumVersion, reason });
const done =
  ({ day, ...details } = {}) =>
  (records, at) => {
    const localDate = day ?? todayOf(records, at);
    const added = onHabit(addCheckIn, { localDate })(records, at);
    const checkInId = added.checkIns.find((checkIn) => checkIn.localDate === localDate).id;
    return apply(added, editCheckIn, { checkInId, ...details }, at);
  };

const statsOf = ({ habits, habitVersions, checkIns }, today) =>
  versionStats(habits[0], habitVersions, checkIns, today);

const restored = (file) =>
  restoreRecords(NO_RECORDS, readExport(Buffer.from(JSON.stringify(file))));

/** The file as the specification's own fields would give it, with nothing derived. */
const withoutDerivedFields = (file) => ({
  ...file,
  habits: file.habits.map(({ startDate, ...habit }) => habit),
  habitVersions: file.habitVersions.map(({ localDate, ...version }) => version),
  checkIns: file.checkIns.map(({ versionId, ...checkIn }) => checkIn),
});

const lineOf = ({ version, firstDay, lastDay, hasDays, daysDone, averageDifficulty }) =>
  hasDays
    ? `${version.minimumVersion}: ${firstDay.slice(5)} to ${lastDay.slice(5)}, ${daysDone} at ${averageDifficulty}`
    : `${version.minimumVersion}: no days`;

/** Plays steps at their instants in 2027, and checks the history before and after a restore. */
function expectHistory(steps, expected) {
  const timed = Object.entries(steps).map(([time, step]) => [`2027-${time}:00Z`, step]);
  const records = timed.reduce((state, [at, step]) => step(state, at), NO_RECORDS);
  const today = todayOf(records, timed.at(-1)[0]);
  const stats = statsOf(records, today);
  assert.deepEqual(stats.map(lineOf), expected);

  const file = exportOf(records, 0);
  assert.deepEqual(statsOf(restored(file), today), stats);
  assert.deepEqual(statsOf(restored(withoutDerivedFields(file)), today), stats);
  return { records, stats };
}

test('several changes in one day are all kept, and the day goes to the one it was done under', () => {
  const { stats } = expectHistory(
    {
      '01-01T08:00': start('20 pages'),
      '01-03T08:00': change('10 pages'),
      '01-03T09:00': change('5 pages'),
      '01-03T10:00': done({ difficulty: 3 }),
      '01-03T11:00': change('1 page'),
    },
    [
      '20 pages: 01-01 to 01-02, 0 at null',
      '10 pages: no days',
      '5 pages: 01-03 to 01-03, 1 at 3',
      '1 page: no days',
    ],
  );
  assert.deepEqual(
    stats.map((entry) => entry.daysCounted),
    [2, 0, 1, 0],
  );
});

test('a hard day and then a shrink counts against the old minimum, even if rated afterwards', () => {
  const { records } = expectHistory(
    {
      '01-01T08:00': start('20 pages'),
      '01-02T08:00': done(),
      '01-02T08:05': change('1 page', 'Too much on work days'),
      '01-02T08:10': done({ difficulty: 5 }),
      '01-03T08:00': done({ difficulty: 1, didFull: true }),
    },
    ['20 pages: 01-01 to 01-02, 1 at 5', '1 page: 01-03 to 01-03, 1 at 1'],
  );
  assert.equal(currentStreak(records.checkIns, '2027-01-03'), 2);
});

test('a change late in the evening far west of UTC belongs to that evening', () => {
  expectHistory(
    {
      '01-01T20:00': start('20 pages', 'Pacific/Honolulu'),
      '01-04T09:30': change('1 page'),
      '01-04T09:45': done({ difficulty: 2 }),
    },
    ['20 pages: 01-01 to 01-02, 0 at null', '1 page: 01-03 to 01-03, 1 at 2'],
  );
});

test('far east of UTC, changes either side of midnight fall on different days', () => {
  expectHistory(
    {
      '01-01T01:00': start('20 pages', 'Pacific/Kiritimati'),
      '01-03T09:50': change('10 pages'),
      '01-03T10:10': change('1 page'),
    },
    [
      '20 pages: 01-01 to 01-02, 0 at null',
      '10 pages: 01-03 to 01-03, 0 at null',
      '1 page: 01-04 to 01-04, 0 at null',
    ],
  );
});

test('going back to an earlier minimum makes a third version with its own days', () => {
  expectHistory(
    {
      '01-01T08:00': start('1 page'),
      '01-01T09:00': done({ difficulty: 1 }),
      '01-02T08:00': change('10 pages'),
      '01-02T09:00': done({ difficulty: 5 }),
      '01-03T08:00': change('1 page'),
      '01-03T09:00': done({ difficulty: 2 }),
    },
    [
      '1 page: 01-01 to 01-01, 1 at 1',
      '10 pages: 01-02 to 01-02, 1 at 5',
      '1 page: 01-03 to 01-03, 1 at 2',
    ],
  );
});

test('a version may have no check-ins, or none with a difficulty', () => {
  const { stats } = expectHistory(
    { '01-01T08:00': start('20 pages'), '01-09T08:00': change('1 page'), '01-09T09:00': done() },
    ['20 pages: 01-01 to 01-08, 0 at null', '1 page: 01-09 to 01-09, 1 at null'],
  );
  assert.deepEqual(
    stats.map((entry) => entry.daysPerWeek),
    [0, null],
  );
});

test('a back-filled day goes to the version in force at its end', () => {
  expectHistory(
    {
      '01-01T08:00': start('20 pages'),
      '01-03T20:00': change('10 pages'),
      '01-05T08:00': change('1 page'),
      '01-06T08:00': done({ day: '2027-01-03', difficulty: 3 }),
      '01-06T08:01': done({ day: '2027-01-02', difficulty: 5 }),
    },
    [
      '20 pages: 01-01 to 01-02, 1 at 5',
      '10 pages: 01-03 to 01-04, 1 at 3',
      '1 page: 01-05 to 01-06, 0 at null',
    ],
  );
});

test('a new name, a new full version or other spacing makes no version', () => {
  expectHistory(
    {
      '01-01T08:00': start('20 pages'),
      '01-02T08:00': onHabit(editHabit, { name: 'Books', fullVersion: 'A chapter' }),
      '01-03T08:00': change('  20   pages '),
    },
    ['20 pages: 01-01 to 01-03, 0 at null'],
  );
});

/** Steps that do each day of January from `first` to `last`. */
const doneDaily = (first, last, difficulty) =>
  Object.fromEntries(
    Array.from({ length: last - first + 1 }, (_, index) => [
      `01-${String(first + index).padStart(2, '0')}T20:00`,
      done({ difficulty }),
    ]),
  );

function chartNames({ records, stats }) {
  const { spans } = difficultyChart(stats, records.checkIns, stats.at(-1).lastDay);
  return spans.map(({ version }) => version.minimumVersion);
}

test('a minimum changed before the first check-in does not name the days that follow', () => {
  const history = expectHistory(
    { '01-01T08:00': start('20 pages'), '01-01T08:01': change('1 page'), ...doneDaily(1, 10, 2) },
    ['20 pages: no days', '1 page: 01-01 to 01-10, 10 at 2'],
  );
  assert.deepEqual(chartNames(history), ['1 page']);
});

test('a typo corrected at once is kept, and the comparison, chart and coach look past it', () => {
  const { records, stats } = expectHistory(
    {
      '01-01T08:00': start('20 pages'),
      ...doneDaily(1, 7, 4),
      '01-07T21:00': change('1 pgae'),
      '01-07T21:01': change('1 page'),
      ...doneDaily(8, 14, 2),
    },
    ['20 pages: 01-01 to 01-07, 7 at 4', '1 pgae: no days', '1 page: 01-08 to 01-14, 7 at 2'],
  );
  assert.equal(comparisonSentence(stats, 2), 'Easier than before (4.0 to 2.0).');
  assert.deepEqual(chartNames({ records, stats }), ['20 pages', '1 page']);
  const { habits, habitVersions, checkIns } = records;
  assert.deepEqual(
    versionFacts(habits[0], habitVersions, checkIns, '2027-01-14').map(({ label }) => label),
    ['7 days done at “1 page”', '7 days done at “20 pages”'],
  );
});

const ZONES = ['UTC', 'Pacific/Kiritimati', 'Pacific/Honolulu', 'Europe/Berlin'];

const backfill = (daysAgo) => (records, at) => {
  const today = todayOf(records, at);
  const day = addDays(today, -daysAgo);
  return closedDayReason(records.habits[0], day, today) ? records : done({ day })(records, at);
};
const undo = (records, at) =>
  apply(records, removeCheckIn, { checkInId: records.checkIns.at(-1)?.id }, at);

const anyStep = fc.oneof(
  {
    weight: 4,
    arbitrary: fc
      .record({ difficulty: fc.constantFrom(null, 1, 3, 5), didFull: fc.boolean() })
      .map(done),
  },
  { weight: 2, arbitrary: fc.constantFrom('1 page', '5 pages', '20 pages').map((m) => change(m)) },
  fc.integer({ min: 1, max: 7 }).map(backfill),
  fc.constant(undo),
  fc.constantFrom(...ZONES).map((zone) => onHabit(switchToDeviceZone, {}, zone)),
);
const anyLife = fc.array(fc.tuple(fc.constantFrom(0, 1, 7, 24, 100), anyStep), {
  maxLength: 60,
  size: 'max',
});

const sumOf = (list, field) => list.reduce((sum, entry) => sum + entry[field], 0);

test('whatever happens, each check-in and each day belongs to exactly one version', () => {
  const property = fc.property(fc.constantFrom(...ZONES), anyLife, (zone, life) => {
    let at = '2027-03-20T12:00:00.000Z';
    let records = start('20 pages', zone)(NO_RECORDS, at);
    for (const [hours, step] of life) {
      at = new Date(Date.parse(at) + hours * HOUR_MS).toISOString();
      const earlier = records.habitVersions;
      records = step(records, at);
      assert.deepEqual(records.habitVersions.slice(0, earlier.length), earlier);
    }

    const { habits, checkIns } = asOf(records, at);
    const today = todayOf(records, at);
    const stats = statsOf(asOf(records, at), today);
    for (const { versionId, localDate } of checkIns) {
      const owners = stats.filter((entry) => entry.version.id === versionId);
      assert.equal(owners.length, 1);
      assert.ok(owners[0].firstDay <= localDate && localDate <= owners[0].lastDay);
    }
    assert.equal(sumOf(stats, 'daysDone'), checkIns.length);
    assert.equal(sumOf(stats, 'fullDays'), checkIns.filter(({ didFull }) => didFull).length);
    const chart = difficultyChart(stats, checkIns, today);
    assert.equal(sumOf(chart.bars, 'daysDone'), checkIns.length);
    assertOwnVersions(chart, checkIns);

    const dated = stats.filter((entry) => entry.hasDays);
    assert.deepEqual(
      [...dated.map((entry) => entry.firstDay), addDays(today, 1)],
      [habits[0].startDate, ...dated.map((entry) => addDays(entry.lastDay, 1))],
    );

    const isDoneToday = checkIns.at(-1)?.localDate === today;
    const daysLived = daysBetween(habits[0].startDate, today) + Number(isDoneToday);
    assert.equal(sumOf(stats, 'daysCounted'), daysLived);
    assert.ok(stats.every(({ daysPerWeek }) => daysPerWeek <= 7));
    assert.deepEqual(statsOf(asOf(restored(exportOf(records, 0)), at), today), stats);
  });
  fc.assert(property, { seed: 3, numRuns: 300 });
});
