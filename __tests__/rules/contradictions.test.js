import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { exportOf } from '../../utils/backup/exportFile.js';
import { readExport } from '../../utils/backup/readExport.js';
import { archivedRecords } from '../support/archives.js';

const AT = '2027-01-06T09:00:00.000Z';

/** Reads a habit that ran from 27 December to 6 January, with changes to it and its first check-in. */
function readWith({ habit, checkIn }) {
  const records = archivedRecords({ at: AT, days: '3'.repeat(10), changes: { 5: '5 pages' } });
  Object.assign(records.habits[0], habit);
  Object.assign(records.checkIns[0], checkIn);
  return readExport(Buffer.from(JSON.stringify(exportOf(records, Date.parse(AT)))));
}

describe('a file that contradicts itself is refused with the cause', () => {
  for (const [changes, cause] of [
    [{ habit: { endDate: '2026-12-26' } }, /“Read” ends before it starts/],
    [{ habit: { endDate: null, archivedAt: '2026-01-01T00:00:00Z' } }, /ends before it starts/],
    [{ habit: { endDate: '2027-01-04' } }, /2027-01-05, after its last day/],
    [{ habit: { startDate: '2027-01-01' } }, /2026-12-27, before its first day/],
    [{ habit: { startDate: null, createdAt: '2027-01-01T09:00:00Z' } }, /before its first day/],
    [{ habit: { startDate: '2027-01-01', createdAt: '2027-01-01T09:00:00Z' } }, /before its first/],
    [{ checkIn: { localDate: '2020-01-01' } }, /2020-01-01, before its first day/],
    [{ habit: { minimumVersion: '10 pages' } }, /“10 pages”, but its latest version is “5 pages”/],
    [{ checkIn: { localDate: '9999-12-31' } }, /localDate \("9999-12-31"\) is not in the years/],
    [{ habit: { createdAt: '0001-01-01T00:00:00Z' } }, /createdAt .* is not in the years/],
  ]) {
    test(JSON.stringify(changes), () => assert.throws(() => readWith(changes), cause));
  }
});

test('a check-in before the first day opens when the clock then showed its day', () => {
  const checkIn = { localDate: '2026-01-01', createdAt: '2026-01-01T08:00:00.000Z' };
  assert.equal(readWith({ checkIn }).checkIns[0].localDate, '2026-01-01');
});

test('what release 1.0 exported after wrong clocks and zone switches opens unchanged', () => {
  const bytes = readFileSync('__tests__/fixtures/format1/wrongClocks.json');
  const { format, version, exportedAt, ...lists } = JSON.parse(bytes);
  const records = readExport(bytes);
  for (const [kind, list] of Object.entries(lists)) assert.deepEqual(records[kind], list);
});

test('an instant may have a space for its T and no colon in its offset', () => {
  const { checkIns } = readWith({ checkIn: { createdAt: '2026-12-27 08:00:00+0530' } });
  assert.equal(checkIns[0].createdAt, '2026-12-27T08:00:00+05:30');
});
