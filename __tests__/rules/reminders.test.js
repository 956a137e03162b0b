import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { todayFor } from '../../utils/days/habitDays.js';
import { dayAt } from '../../utils/days/zones.js';
import { addCheckIn } from '../../utils/operations/checkIns.js';
import { createHabit, switchToDeviceZone } from '../../utils/operations/habits.js';
import { NO_RECORDS } from '../../utils/records/kinds.js';
import { instantAt } from '../../utils/reminders/instant.js';
import { reminderChanges, reminderWindow, WINDOW_DAYS } from '../../utils/reminders/window.js';
import { apply } from '../support/records.js';

const short = (instant) => new Date(instant).toISOString().slice(0, 16);

const created = (at, zone, reminderTime = '20:00') =>
  apply(
    NO_RECORDS,
    createHabit,
    { name: 'Read', minimumVersion: '1 page', reminderTime },
    at,
    zone,
  );

function done(records, at) {
  const [habit] = records.habits;
  const localDate = todayFor(habit, Date.parse(at));
  return apply(records, addCheckIn, { habitId: habit.id, localDate }, at);
}

const plan = (records, at, deviceZone) =>
  reminderWindow(records, { now: Date.parse(at), deviceZone });

const firstTwo = (...args) =>
  plan(...args)
    .slice(0, 2)
    .map(({ at }) => short(at));

for (const [what, day, time, zone, expected] of [
  [
    'the evening before spring’s change',
    '2027-03-27',
    '20:00',
    'Europe/Berlin',
    '2027-03-27T19:00',
  ],
  ['the evening after it', '2027-03-28', '20:00', 'Europe/Berlin', '2027-03-28T18:00'],
  ['a skipped time', '2027-03-28', '02:30', 'Europe/Berlin', '2027-03-28T01:30'],
  ['a repeated time', '2027-10-31', '02:30', 'Europe/Berlin', '2027-10-31T00:30'],
  ['a repeated time in the west', '2014-11-02', '01:30', 'America/New_York', '2014-11-02T05:30'],
  ['a skipped midnight', '2018-11-04', '00:00', 'America/Sao_Paulo', '2018-11-04T03:00'],
  ['a quarter-hour zone', '2027-01-06', '00:00', 'Asia/Kathmandu', '2027-01-05T18:15'],
]) {
  test(`${what} rings at ${expected}Z`, () => {
    assert.equal(short(instantAt(day, time, zone)), expected);
  });
}

test('Done on the 23-hour day skips that day alone', () => {
  const at = '2027-03-28T07:00Z';
  const records = done(created('2027-03-20T09:00Z', 'Europe/Berlin'), at);
  assert.deepEqual(firstTwo(records, at, 'Europe/Berlin'), [
    '2027-03-29T18:00',
    '2027-03-30T18:00',
  ]);
});

test('Done early on the 25-hour day still covers its last hour', () => {
  const at = '2014-11-02T04:30Z';
  const records = done(created(at, 'America/New_York', '23:30'), at);
  assert.equal(firstTwo(records, at, 'America/New_York')[0], '2014-11-04T04:30');
});

test('abroad, it rings by the device’s clock and skips the habit’s day that is done', () => {
  // 11:00 on the 13th in Singapore is 20:00 on the 12th in Los Angeles.
  const at = '2019-04-13T03:00Z';
  const records = done(created(at, 'Asia/Singapore', '21:00'), at);
  assert.deepEqual(firstTwo(records, at, 'America/Los_Angeles'), [
    '2019-04-14T04:00',
    '2019-04-15T04:00',
  ]);
});

test('after a switch westward it is quiet for as long as Today says done', () => {
  const at = '2027-01-05T23:00Z';
  const inTokyo = done(created(at, 'Asia/Tokyo'), at);
  const habitId = inTokyo.habits[0].id;
  const records = apply(inTokyo, switchToDeviceZone, { habitId }, at, 'America/Los_Angeles');
  assert.equal(firstTwo(records, at, 'America/Los_Angeles')[0], '2027-01-08T04:00');
});

test('a time that has passed, or is about to, starts tomorrow', () => {
  const records = created('2027-01-06T09:00Z', 'UTC');
  assert.equal(firstTwo(records, '2027-01-06T19:59:00Z', 'UTC')[0], '2027-01-06T20:00');
  assert.equal(firstTwo(records, '2027-01-06T19:59:59Z', 'UTC')[0], '2027-01-07T20:00');
});

test('only the difference is cancelled or scheduled', () => {
  const [a, b, c, d] = plan(created('2027-01-06T09:00Z', 'UTC'), '2027-01-06T09:00Z', 'UTC');
  assert.deepEqual(reminderChanges([a, b, { ...c, body: 'old' }], [b, c, d]), {
    toCancel: [a],
    toSchedule: [c, d],
  });
});

test('anywhere and at any time: one a day at the chosen time, and none on a done day', () => {
  const zone = fc.constantFrom(
    'UTC',
    'Europe/Berlin',
    'America/Los_Angeles',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
  );
  const instant = fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2028-01-01') });
  const time = fc.constantFrom('00:00', '07:15', '20:00', '23:59');
  const property = fc.property(zone, zone, instant, time, (home, here, now, reminderTime) => {
    const at = new Date(now).toISOString();
    const records = done(created(at, home, reminderTime), at);
    const instants = plan(records, at, here).map((reminder) => reminder.at);
    const clock = new Intl.DateTimeFormat('en-GB', { timeZone: here, timeStyle: 'short' });

    assert.ok(instants.length >= WINDOW_DAYS - 2 && instants.length <= 64);
    assert.equal(new Set(instants.map((each) => dayAt(each, here))).size, instants.length);
    for (const each of instants) {
      assert.equal(clock.format(each), reminderTime);
      assert.ok(dayAt(each, home) > dayAt(now, home));
    }
  });
  fc.assert(property, { seed: 7, numRuns: 100 });
});
