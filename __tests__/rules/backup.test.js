import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { exportOf } from '../../utils/backup/exportFile.js';
import { readExport } from '../../utils/backup/readExport.js';
import { addDays } from '../../utils/days/arithmetic.js';
import { todayFor } from '../../utils/days/habitDays.js';
import { addCheckIn, editCheckIn } from '../../utils/operations/checkIns.js';
import {
  archiveHabit,
  createHabit,
  editHabit,
  switchToDeviceZone,
} from '../../utils/operations/habits.js';
import { Refusal } from '../../utils/operations/refusal.js';
import { removeEverything, removeHabit } from '../../utils/operations/removal.js';
import { restoreRecords } from '../../utils/operations/restore.js';
import { NO_RECORDS } from '../../utils/records/kinds.js';
import { activeHabitOf } from '../../utils/records/select.js';
import { apply, recordsFrom } from '../support/records.js';

const AT = '2027-01-06T09:00:00.000Z';
const NOW = Date.parse(AT);
const bytesOf = (text) => new TextEncoder().encode(text);
const read = (file) => readExport(bytesOf(JSON.stringify(file)));
const sampleFile = () =>
  exportOf(recordsFrom({ days: '12.4', notes: { 0: 'Café' }, now: NOW }), NOW);

test('export, Delete all and restore give the same records, whatever was typed', () => {
  const text = fc.oneof(fc.string({ unit: 'binary', maxLength: 30 }), fc.string());
  const step = fc.record({
    action: fc.constantFrom(...'done done done note edit archive remove travel'.split(' ')),
    hours: fc.nat(50),
    number: fc.nat(4),
    text,
  });

  function act(records, { action, number, text: typed }, at) {
    const habit = activeHabitOf(records);
    if (!habit) return apply(records, createHabit, { name: typed, minimumVersion: typed }, at);
    const [operation, input] = {
      done: [addCheckIn, { localDate: addDays(todayFor(habit, Date.parse(at)), -number) }],
      note: [
        editCheckIn,
        {
          checkInId: records.checkIns.at(-1)?.id,
          note: typed,
          difficulty: number + 1,
          didFull: true,
        },
      ],
      edit: [editHabit, { minimumVersion: typed, fullVersion: typed, reason: typed }],
      archive: [archiveHabit, { reflection: typed }],
      remove: [removeHabit, { habitId: records.habits[0].id }],
      travel: [switchToDeviceZone, {}],
    }[action];
    const zone = number % 2 ? 'Pacific/Auckland' : 'America/Anchorage';
    return apply(records, operation, { habitId: habit.id, ...input }, at, zone);
  }

  const holds = (steps) => {
    let now = NOW;
    let records = NO_RECORDS;
    for (const next of steps) {
      now += next.hours * 3_600_000;
      try {
        records = act(records, next, new Date(now).toISOString());
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
    }
    const file = exportOf(records, now);
    const restored = apply(
      apply(records, removeEverything, {}, AT),
      restoreRecords,
      read(file),
      AT,
    );
    assert.deepEqual(exportOf(restored, now), file);
  };
  fc.assert(fc.property(fc.array(step, { maxLength: 40, size: 'max' }), holds), { seed: 11 });
});

test('a re-saved file reads the same', () => {
  const file = sampleFile();
  const reversed = (_key, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
  for (const text of [
    `\uFEFF${JSON.stringify(file)}`,
    `${JSON.stringify(file, null, '\t').replaceAll('\n', '\r\n')}\r\n`,
    JSON.stringify(file, reversed, 4),
    JSON.stringify({ ...file, checkIns: file.checkIns.toReversed() }),
  ]) {
    assert.deepEqual(readExport(bytesOf(text)), read(file));
  }
});

test('days and versions that a file leaves out are derived in the habit’s zone', () => {
  const habitId = 'h';
  const version = (id, changedAt) => ({
    id,
    habitId,
    minimumVersion: id,
    changedAt,
    source: 'user',
  });
  const checkIn = (localDate, createdAt, backfilled) => {
    return { id: localDate, habitId, localDate, createdAt, backfilled, timeOfDay: 'night' };
  };
  const createdAt = '2026-03-02T03:00:00Z';
  const habit = { id: habitId, name: 'Read', minimumVersion: 'b', status: 'active', createdAt };
  const { habits, habitVersions, checkIns } = read({
    ...sampleFile(),
    habits: [{ ...habit, timezone: 'America/Los_Angeles' }],
    habitVersions: [version('b', '2026-03-04T06:00:00Z'), version('a', createdAt)],
    checkIns: [
      checkIn('2026-03-02', '2026-03-05T20:00:00Z', true),
      checkIn('2026-03-03', '2026-03-04T05:00:00Z', false),
      checkIn('2026-03-04', '2026-03-05T20:00:00Z', true),
    ],
  });
  assert.equal(habits[0].startDate, '2026-03-01');
  assert.deepEqual(
    habitVersions.map(({ localDate }) => localDate),
    ['2026-03-01', '2026-03-03'],
  );
  assert.deepEqual(
    checkIns.map(({ versionId }) => versionId),
    ['a', 'a', 'b'],
  );
});

test('a shrink review with no proposal gets one for the minimum of its time', () => {
  const file = sampleFile();
  const review = {
    id: 'r',
    habitId: file.habits[0].id,
    weekStart: '2026-12-28',
    patterns: 'Hard days.',
    frictionPoints: [],
    adjustment: 'Try less.',
    adjustmentType: 'shrink',
    status: 'ready',
    createdAt: AT,
  };
  assert.deepEqual(read({ ...file, weeklyReviews: [review] }).weeklyReviews[0].proposal, {
    type: 'shrink',
    minimumVersion: '5 pages',
    versionId: file.habitVersions[0].id,
  });
});

describe('a bad file is refused with its cause', () => {
  const text = JSON.stringify(sampleFile());
  for (const [name, bytes, cause] of [
    ['empty', bytesOf(' \n'), /empty/],
    ['cut off', bytesOf(text.slice(0, 300)), /cut off/],
    ['a spreadsheet', bytesOf('date,done\n2027-01-01,yes'), /not a JSON export/],
    ['another app’s', bytesOf('{"habits":[]}'), /not an export from this app/],
    ['only null', bytesOf('null'), /not an export from this app/],
    ['UTF-16', Buffer.from(`\uFEFF${text}`, 'utf16le'), /UTF-8/],
    ['Latin-1', Buffer.from(text, 'latin1'), /UTF-8/],
  ]) {
    test(name, () => assert.throws(() => readExport(bytes), cause));
  }

  for (const [name, spoil, cause] of [
    ['newer', (file) => (file.version = 2), /newer version/],
    ['a missing list', (file) => delete file.checkIns, /list of checkIns is missing/],
    [
      'two active habits',
      (f) => f.habits.push({ ...f.habits[0], id: 'x' }),
      /more than one active/,
    ],
    ['a doubled day', (f) => f.checkIns.push({ ...f.checkIns[0], id: 'x' }), /two .* 2027-01-02/],
    ['a doubled id', (f) => (f.checkIns[1].id = f.checkIns[0].id), /two of its checkIns/],
    ['30 February', (f) => (f.checkIns[1].localDate = '2026-02-30'), /entry 2 .*2026-02-30.* date/],
    ['an impossible instant', (f) => (f.habits[0].createdAt = '2026-02-30T00:00:00Z'), /createdAt/],
    ['difficulty 9', (f) => (f.checkIns[0].difficulty = 9), /difficulty \(9\) .* 1 to 5/],
    ['no name', (f) => delete f.habits[0].name, /name is missing/],
    ['a long note', (f) => (f.checkIns[0].note = 'a'.repeat(501)), /note is longer than 500/],
    ['a stray check-in', (f) => (f.checkIns[0].habitId = 'x'), /habit that is not in the file/],
  ]) {
    test(name, () => {
      const file = sampleFile();
      spoil(file);
      assert.throws(() => read(file), cause);
    });
  }
});
