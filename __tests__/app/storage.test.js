import * as fc from 'fast-check';
import { repaginate } from '../../storage/pages';
import { EMPTY_SNAPSHOT, writeSnapshot } from '../../storage/snapshots';
import { addCheckIn, editCheckIn } from '../../utils/operations/checkIns';
import { archiveHabit, createHabit, editHabit } from '../../utils/operations/habits';
import { removeCheckIn, removeEverything, removeHabit } from '../../utils/operations/removal';
import { restoreRecords } from '../../utils/operations/restore';
import { NO_RECORDS } from '../../utils/records/kinds';
import { allowWrites, disk, failWritesAfter } from '../support/phone/disk';
import { recordsFrom } from '../support/records';
import { now, openStore, reopened } from '../support/store';

const history = (length) => recordsFrom({ days: `${'3'.repeat(length)}.3`, now });

describe('stopping after any single write leaves the records as before or as after', () => {
  const records = history(200);
  const habitId = records.habits[0].id;
  const checkInId = records.checkIns[100].id;

  test.each([
    ['the first habit', NO_RECORDS, createHabit, { name: 'Read', minimumVersion: '1 page' }],
    ['a check-in', records, addCheckIn, { habitId, localDate: '2027-01-06' }],
    ['a back-fill', records, addCheckIn, { habitId, localDate: '2027-01-04' }],
    ['an edit', records, editCheckIn, { checkInId, note: 'n'.repeat(500) }],
    ['an undo', records, removeCheckIn, { checkInId }],
    ['a new minimum', records, editHabit, { habitId, minimumVersion: '1 page' }],
    ['archiving', records, archiveHabit, { habitId }],
    ['deleting a habit', records, removeHabit, { habitId }],
    ['Delete all', records, removeEverything, {}],
    ['a restore', records, restoreRecords, history(150)],
  ])('%s', async (_name, before, operation, input) => {
    await openStore(before);
    const start = new Map(disk.values);
    let writes = 0;
    disk.beforeWrite = () => (writes += 1);
    const after = await (await openStore()).run(operation, input);
    expect(after).not.toEqual(before);

    for (let allowed = 0; allowed <= writes; allowed += 1) {
      disk.values = new Map(start);
      const store = await openStore();
      failWritesAfter(allowed);
      const expected = await store.run(operation, input).then(
        () => after,
        () => before,
      );
      allowWrites();
      expect(store.getState().records).toEqual(expected);
      expect(await reopened()).toEqual({ status: 'ready', records: expected });
    }
  });
});

test('an index that stays in memory but never reaches the disk changes nothing', async () => {
  const records = history(3);
  const store = await openStore(records);
  const onDisk = disk.values.get('records:index');
  disk.beforeWrite = (key, value) => {
    if (key !== 'records:index') return;
    disk.values.set(key, value);
    throw new Error('No space left on device');
  };
  const input = { habitId: records.habits[0].id, localDate: '2027-01-06' };
  await expect(store.run(addCheckIn, input)).rejects.toThrow(/wasn’t saved/);
  await store.refresh();
  expect(store.getState().records).toEqual(records);

  disk.values.set('records:index', onDisk);
  expect(await reopened()).toEqual({ status: 'ready', records });
});

test('with ten years stored, values stay small and a check-in writes one page', async () => {
  const records = history(3650);
  const store = await openStore(records);
  let written = 0;
  disk.beforeWrite = (_key, value = '') => (written += value.length);
  await store.run(addCheckIn, { habitId: records.habits[0].id, localDate: '2027-01-06' });

  expect(written).toBeLessThan(20_000);
  expect(Math.max(...[...disk.values.values()].map(({ length }) => length))).toBeLessThan(17_000);
});

test('deleted text does not stay behind on the disk', async () => {
  const store = await openStore(recordsFrom({ days: '3', notes: { 0: 'Private' }, now }));
  await store.run(removeEverything);
  expect([...disk.values.keys()]).toEqual(['records:index']);
});

test('a second copy of the app builds on the first one’s changes', async () => {
  const records = history(3);
  const habitId = records.habits[0].id;
  const first = await openStore(records);
  const second = await openStore();
  await first.run(addCheckIn, { habitId, localDate: '2027-01-06' });
  await second.run(editCheckIn, { checkInId: records.checkIns[0].id, difficulty: 5 });

  const { checkIns } = (await reopened()).records;
  expect(checkIns.map(({ difficulty }) => difficulty)).toEqual([5, 3, 3, 3, null]);
});

describe('what cannot be read is reported and never written over', () => {
  const INDEX = 'records:index';
  const page = () => [...disk.values.keys()].find((key) => key.includes('checkIns'));
  const rewrite = (key, change) => disk.values.set(key, change(disk.values.get(key)));
  const relist = (pages) =>
    rewrite(INDEX, (text) => {
      const index = JSON.parse(text);
      return JSON.stringify({ ...index, pages: { ...index.pages, ...pages } });
    });

  test.each([
    ['a cut-off page', () => rewrite(page(), (text) => text.slice(0, -9)), /damaged/],
    ['an emptied page', () => rewrite(page(), () => '[]'), /damaged/],
    ['a lost page', () => disk.values.delete(page()), /damaged/],
    ['a lost index', () => disk.values.delete(INDEX), /damaged/],
    ['an index of another shape', () => rewrite(INDEX, () => 'null'), /damaged/],
    ['a newer format', () => rewrite(INDEX, () => '{"format":999}'), /newer version/],
    ['a kind that the index has lost', () => relist({ checkIns: undefined }), /damaged/],
    ['a kind from a later release', () => relist({ ideas: [{ id: 'a', length: 2 }] }), /newer/],
    ['a failing read', () => (disk.beforeRead = () => JSON.parse('')), /could not be read/],
  ])('%s', async (_name, spoil, message) => {
    await openStore(history(3));
    spoil();
    const spoiled = new Map(disk.values);
    const store = await openStore();

    expect(store.getState().status).toBe('unreadable');
    await expect(store.run(removeEverything)).rejects.toThrow(message);
    expect(disk.values).toEqual(spoiled);
  });
});

describe('a change is checked before it is written', () => {
  const records = history(3);
  const checkInId = records.checkIns[0].id;

  test.each([
    [{ difficulty: 9 }, /check-in, difficulty \(9\) is not a whole number from 1 to 5/],
    [{ timeOfDay: 'noon' }, /timeOfDay \("noon"\) is not one of morning/],
    [{ mood: 'calm' }, /mood is not a known field/],
    [{ localDate: '2020-01-01' }, /localDate stays as it is/],
  ])('an edit of %j is refused', async (details, message) => {
    const store = await openStore(records);
    await expect(store.run(editCheckIn, { checkInId, ...details })).rejects.toThrow(message);
    expect(await reopened()).toEqual({ status: 'ready', records });
  });

  test('an unknown field is found inside another', async () => {
    const [habit] = records.habits;
    const memories = [{ id: 'm', text: 'Works nights', createdAt: habit.createdAt, by: 'ada' }];
    await expect(openStore({ ...records, habits: [{ ...habit, memories }] })).rejects.toThrow(
      /memories.0.by is not a known field/,
    );
  });

  test('a fault that is already stored holds nothing up', async () => {
    const odd = { ...records.checkIns[0], createdAt: '+010000-01-01T00:00:00.000Z' };
    await writeSnapshot(EMPTY_SNAPSHOT, { ...records, checkIns: [odd] });
    const store = await openStore();
    await store.run(addCheckIn, { habitId: odd.habitId, localDate: '2027-01-06' });
    const { checkIns } = await store.run(editCheckIn, { checkInId, difficulty: 5 });
    expect(checkIns).toMatchObject([{ ...odd, difficulty: 5 }, { localDate: '2027-01-06' }]);
  });
});

test('after any edits, the pages hold exactly the list', () => {
  const edit = fc.tuple(fc.nat(), fc.nat(12), fc.array(fc.nat(5000), { maxLength: 12 }));
  const holds = (edits) => {
    let list = [];
    let pages = [];
    for (const [place, removed, sizes] of edits) {
      const added = sizes.map((size) => ({ text: 'x'.repeat(size) }));
      list = list.toSpliced(place % (list.length + 1), removed % 2 ? removed : 0, ...added);
      pages = repaginate(pages, list);
      expect(pages.flatMap(({ text }) => JSON.parse(text))).toEqual(list);
    }
  };
  fc.assert(fc.property(fc.array(edit, { maxLength: 20, size: 'max' }), holds), { seed: 3 });
});
