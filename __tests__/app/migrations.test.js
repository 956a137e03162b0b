import { FORMAT, migrate } from '../../storage/migrations';
import { contradictionsIn } from '../../utils/backup/consistency';
import { editCheckIn } from '../../utils/operations/checkIns';
import { closeAbandonedSheets } from '../../utils/operations/insights';
import { removeCheckIn } from '../../utils/operations/removal';
import { NO_RECORDS } from '../../utils/records/kinds';
import { faultInChange } from '../../utils/schemas/changes';
import stored from '../fixtures/format1/storage.json';
import { allowWrites, disk, failWritesAfter } from '../support/phone/disk';
import { apply } from '../support/records';
import { now, openStore, reopened } from '../support/store';

const formatOnDisk = () => JSON.parse(disk.values.get('records:index')).format;

function openFormat1() {
  disk.values = new Map(Object.entries(stored));
  return openStore();
}

const addNote = (records) =>
  editCheckIn(records, { checkInId: records.checkIns.at(-1).id, note: 'After the update' });

test('a format 1 store opens without a write, and then fits every definition', async () => {
  const { records } = (await openFormat1()).getState();
  expect(Object.fromEntries(disk.values)).toEqual(stored);
  expect(records.requests).toHaveLength(1);
  expect(faultInChange(NO_RECORDS, records)).toBeNull();
  expect([...contradictionsIn(records)]).toEqual([]);
});

test('the first change stores the migration with it, or neither', async () => {
  const formats = new Set();
  for (let allowed = 0; allowed < 8; allowed += 1) {
    const store = await openFormat1();
    const before = store.getState().records;
    failWritesAfter(allowed);
    const records = await store.run(addNote).catch(() => before);
    allowWrites();
    expect(await reopened()).toEqual({ status: 'ready', records });
    formats.add(formatOnDisk());
  }
  expect([...formats]).toEqual([1, FORMAT]);
});

test('an insight owed in format 1 is still asked for, or goes with its check-in', async () => {
  const { records } = (await openFormat1()).getState();
  const { id: checkInId, habitId } = records.checkIns.at(-2);
  const before = { difficulty: null, note: null };
  const value = { userId: records.accounts[0].id, checkInId, before };
  const preferences = [{ id: `insightOwed:${checkInId}`, value, habitId }];
  const migrated = migrate({ ...records, requests: [], preferences }, 1);

  const after = (operation) =>
    apply(migrated, operation, { checkInId }, new Date(now).toISOString());
  expect(after(closeAbandonedSheets).insights.at(-1)).toMatchObject({
    checkInId,
    status: 'pending',
  });
  expect(after(removeCheckIn).preferences).toEqual([]);
});
