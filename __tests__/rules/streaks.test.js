import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { currentStreak, longestStreak } from '../../utils/checkIns/streaks.js';
import { addDays } from '../../utils/days/arithmetic.js';
import { todayFor } from '../../utils/days/habitDays.js';
import { dayAt } from '../../utils/days/zones.js';
import { addCheckIn } from '../../utils/operations/checkIns.js';
import { createHabit, switchToDeviceZone } from '../../utils/operations/habits.js';
import { NO_RECORDS } from '../../utils/records/kinds.js';
import { apply, recordsFrom } from '../support/records.js';

const SEEDED = { seed: 2027, numRuns: 200 };
const HOUR_MS = 3_600_000;
const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const instants = fc.integer({ min: Date.UTC(2015, 0), max: Date.UTC(2035, 0) });

function naiveStreaks(checkIns, today) {
  const done = new Set(checkIns.map(({ localDate }) => localDate));
  const runTo = (day) => (done.has(day) ? 1 + runTo(addDays(day, -1)) : 0);
  return [runTo(today) || runTo(addDays(today, -1)), Math.max(0, ...[...done].map(runTo))];
}

function assertStreaks({ checkIns }, today) {
  const streaks = [currentStreak(checkIns, today), longestStreak(checkIns)];
  assert.deepEqual(streaks, naiveStreaks(checkIns, today));
}

test('a day is the one that the zone’s own calendar shows', () => {
  const agrees = (now, timeZone) =>
    assert.equal(dayAt(now, timeZone), new Date(now).toLocaleDateString('sv', { timeZone }));
  fc.assert(fc.property(instants, zones, agrees), SEEDED);
});

test('streaks equal a naive count over any history', () => {
  const histories = fc.string({ unit: fc.constantFrom(...'xxxxx.'), maxLength: 120, size: 'max' });
  const agrees = (days, now, timezone, shift) =>
    assertStreaks(
      recordsFrom({ days, now, habit: { timezone } }),
      addDays(dayAt(now, timezone), shift),
    );
  const shifts = fc.integer({ min: -3, max: 2 });
  fc.assert(fc.property(histories, instants, zones, shifts, agrees), SEEDED);
});

test('with travel and back-fill, no day is doubled or hidden and streaks stay right', () => {
  const step = fc.record({
    hours: fc.nat(40),
    zone: fc.option(zones, { freq: 2 }),
    daysBack: fc.constantFrom(0, 0, 0, 1, 2, 7),
  });
  const holds = (start, home, steps) => {
    let now = start;
    const at = () => new Date(now).toISOString();
    let records = apply(NO_RECORDS, createHabit, { name: 'a', minimumVersion: 'b' }, at(), home);
    const { id: habitId, startDate } = records.habits[0];
    const expected = new Set();

    for (const { hours, zone, daysBack } of steps) {
      now += hours * HOUR_MS;
      if (zone) records = apply(records, switchToDeviceZone, { habitId }, at(), zone);
      const today = todayFor(records.habits[0], now);
      const localDate = addDays(today, -daysBack);
      if (localDate < startDate) continue;
      records = apply(records, addCheckIn, { habitId, localDate }, at());
      expected.add(localDate);

      const dates = records.checkIns.map((checkIn) => checkIn.localDate);
      assert.deepEqual(dates, [...expected].sort());
      assert.ok(dates.at(-1) <= today);
      assertStreaks(records, today);
    }
  };
  fc.assert(
    fc.property(instants, zones, fc.array(step, { maxLength: 25, size: 'max' }), holds),
    SEEDED,
  );
});
