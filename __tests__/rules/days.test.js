import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkInOn } from '../../utils/checkIns/lookup.js';
import { currentStreak, longestStreak } from '../../utils/checkIns/streaks.js';
import { addDays, isDay, mondayOf } from '../../utils/days/arithmetic.js';
import { formatDayRange } from '../../utils/days/format.js';
import { todayFor } from '../../utils/days/habitDays.js';
import { placesBefore } from '../../utils/days/months.js';
import { dayAt, timeOfDayAt } from '../../utils/days/zones.js';
import { addCheckIn, editCheckIn } from '../../utils/operations/checkIns.js';
import { archiveHabit, createHabit, switchToDeviceZone } from '../../utils/operations/habits.js';
import { removeCheckIn } from '../../utils/operations/removal.js';
import { NO_RECORDS } from '../../utils/records/kinds.js';
import { apply, recordsFrom } from '../support/records.js';

const READ = { name: 'Read', minimumVersion: '1 page' };
const LOS_ANGELES = 'America/Los_Angeles';

const created = (at, zone) => apply(NO_RECORDS, createHabit, READ, at, zone);
const today = ({ habits }, at) => todayFor(habits[0], Date.parse(at));
const onHabit = (records, operation, input, ...when) =>
  apply(records, operation, { habitId: records.habits[0].id, ...input }, ...when);
const backfill = (records, localDate, at) => onHabit(records, addCheckIn, { localDate }, at);
const done = (records, at) => backfill(records, today(records, at), at);
const dates = ({ checkIns }) => checkIns.map(({ localDate }) => localDate);
const isDoneToday = (records, at) => Boolean(checkInOn(records.checkIns, today(records, at)));
const streaks = (records, at) => [
  currentStreak(records.checkIns, today(records, at)),
  longestStreak(records.checkIns),
];

test('an evening in New York is the day before UTC’s', () => {
  const { checkIns } = done(created('2025-01-01T15:00Z', 'America/New_York'), '2025-01-02T01:25Z');
  assert.deepEqual([checkIns[0].localDate, checkIns[0].timeOfDay], ['2025-01-01', 'evening']);
});

test('a Brisbane day stays one day across UTC midnight', () => {
  const morning = '2025-03-10T08:00+10:00';
  const records = done(created(morning, 'Australia/Brisbane'), morning);
  assert.ok(isDoneToday(records, '2025-03-10T14:00+10:00'));
  assert.equal(done(records, '2025-03-10T14:00+10:00'), records);
});

test('a 23-hour day keeps the streak', () => {
  const first = done(created('2017-03-25T12:00Z', 'Europe/Berlin'), '2017-03-26T00:30+01:00');
  const at = '2017-03-27T00:10+02:00';
  assert.deepEqual(streaks(done(first, at), at), [2, 2]);
});

test('a 25-hour day is one day', () => {
  const records = done(created('2014-11-01T12:00Z', 'America/New_York'), '2014-11-02T04:30Z');
  assert.ok(isDoneToday(records, '2014-11-03T04:30Z'));
  assert.deepEqual(dates(done(records, '2014-11-03T04:30Z')), ['2014-11-02']);
});

test('the back-fill window is seven days across a clock change', () => {
  const records = created('2023-03-01T12:00Z', 'Europe/Berlin');
  const at = '2023-03-27T00:30+02:00';
  assert.equal(addDays(today(records, at), -1), '2023-03-26');
  assert.deepEqual(dates(backfill(records, '2023-03-20', at)), ['2023-03-20']);
  assert.throws(() => backfill(records, '2023-03-19', at), /up to 7 days back/);
});

test('the rule refuses the future, days before the habit, non-dates and archived habits', () => {
  const at = '2025-05-10T12:00Z';
  const records = created('2025-05-08T12:00Z');
  assert.throws(() => backfill(records, '2025-05-11', at), /still to come/);
  assert.throws(() => backfill(records, '2025-05-07', at), /before the habit began/);
  assert.throws(() => backfill(records, '2025-05-32', at), /not a day/);
  assert.throws(() => done(onHabit(records, archiveHabit, {}, at), at), /archived/);
  assert.throws(() => apply(records, createHabit, READ, at), /One habit at a time/);
});

test('a device in another zone changes no date', () => {
  const records = done(created('2019-04-13T01:00Z', 'Asia/Singapore'), '2019-04-13T01:00Z');
  const at = '2019-04-13T03:00Z';
  assert.ok(isDoneToday(records, at));
  assert.equal(onHabit(records, addCheckIn, { localDate: '2019-04-13' }, at, LOS_ANGELES), records);
});

test('a switch eastward keeps a check-in’s date and version', () => {
  const at = '2025-06-10T20:00-07:00';
  const records = done(created(at, LOS_ANGELES), at);
  const switched = onHabit(records, switchToDeviceZone, {}, at, 'Europe/Berlin');
  assert.equal(today(switched, at), '2025-06-11');
  assert.deepEqual(dates(switched), ['2025-06-10']);
  assert.equal(switched.checkIns[0].versionId, switched.habitVersions[0].id);
  assert.deepEqual(streaks(switched, at), [1, 1]);
});

test('after a switch westward, today does not step back', () => {
  const at = '2025-06-10T08:00+09:00';
  const start = '2025-06-09T08:00+09:00';
  const records = done(done(created(start, 'Asia/Tokyo'), start), at);
  const switched = onHabit(records, switchToDeviceZone, {}, at, LOS_ANGELES);
  assert.ok(isDoneToday(switched, at));
  assert.deepEqual(streaks(switched, at), [2, 2]);
  assert.equal(today(switched, '2025-06-11T00:00-07:00'), '2025-06-11');
});

test('details saved after midnight edit the first day, and Done again keeps them', () => {
  const records = done(created('2025-06-10T12:00Z'), '2025-06-10T23:59Z');
  const details = { checkInId: records.checkIns[0].id, difficulty: 4, note: 'Late' };
  const edited = apply(records, editCheckIn, details, '2025-06-11T00:01Z');
  const { checkIns } = backfill(edited, '2025-06-10', '2025-06-11T00:02Z');
  assert.deepEqual(
    checkIns.map(({ localDate, difficulty, note }) => [localDate, difficulty, note]),
    [['2025-06-10', 4, 'Late']],
  );
});

test('a long run stays the longest after a gap', () => {
  const at = '2025-06-10T12:00Z';
  const records = recordsFrom({ days: `${'x'.repeat(30)}.xxx`, now: Date.parse(at) });
  assert.deepEqual(streaks(records, at), [3, 30]);
});

test('back-filling joins runs and deleting splits them', () => {
  const at = '2025-06-11T12:00Z';
  const records = done(recordsFrom({ days: 'xx.', now: Date.parse(at) }), at);
  assert.deepEqual(streaks(records, at), [1, 2]);
  const joined = backfill(records, '2025-06-10', at);
  assert.deepEqual(streaks(joined, at), [4, 4]);
  const checkInId = checkInOn(joined.checkIns, '2025-06-09').id;
  assert.deepEqual(streaks(apply(joined, removeCheckIn, { checkInId }, at), at), [2, 2]);
});

test('a leap day is a day', () => {
  const at = '2028-03-01T12:00Z';
  const records = done(done(created('2028-02-28T12:00Z'), '2028-02-28T12:00Z'), at);
  assert.equal(longestStreak(records.checkIns), 1);
  assert.equal(longestStreak(backfill(records, '2028-02-29', at).checkIns), 3);
  assert.deepEqual(['2028-02-29', '2027-02-29', '2027-1-6'].map(isDay), [true, false, false]);
});

test('a review’s week starts on Monday, and the calendar’s on the day that it is given', () => {
  assert.equal(mondayOf('2027-01-03'), '2026-12-28');
  assert.equal(placesBefore('2027-01', 6), 5);
  assert.equal(placesBefore('2027-01', 0), 4);
});

test('times of day change at 05:00, 12:00, 17:00 and 21:00', () => {
  const times = ['04:59', '05:00', '11:59', '12:00', '16:59', '17:00', '20:59', '21:00'];
  assert.equal(
    times.map((t) => timeOfDayAt(Date.parse(`2025-06-10T${t}+05:45`), 'Asia/Kathmandu')).join(' '),
    'night morning morning afternoon afternoon evening evening night',
  );
});

test('a zone that the engine rejects uses the device’s time', () => {
  assert.equal(dayAt(new Date(2025, 5, 10, 23, 30).getTime(), 'Nowhere/Known'), '2025-06-10');
});

test('a range of days names a month or year only as needed', () => {
  const range = (first, last) => formatDayRange(first, last, '2027-01-06');
  assert.equal(range('2027-01-02', '2027-01-05'), '2 to 5 January');
  assert.equal(range('2026-11-30', '2026-12-05'), '30 November to 5 December 2026');
  assert.equal(range('2026-12-30', '2027-01-05'), '30 December 2026 to 5 January 2027');
});
