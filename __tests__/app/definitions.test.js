// Adds a kind of record and a check-in field to the definitions, and to nothing else.
import { readFileSync } from 'node:fs';
import { exportOf } from '../../utils/backup/exportFile';
import { readExport } from '../../utils/backup/readExport';
import { editCheckIn } from '../../utils/operations/checkIns';
import { removeCheckIn, removeEverything, removeHabit } from '../../utils/operations/removal';
import { restoreRecords } from '../../utils/operations/restore';
import stored from '../fixtures/format1/storage.json';
import { disk } from '../support/phone/disk';
import { now, openStore, reopened } from '../support/store';

jest.mock('../../utils/records/definitions', () => {
  const { DEFINITIONS } = jest.requireActual('../../utils/records/definitions');
  const checkIns = {
    ...DEFINITIONS.checkIns,
    shape: (parts) =>
      parts.z.extend(DEFINITIONS.checkIns.shape(parts), { mood: parts.z.nullish(parts.text(20)) }),
  };
  const stickers = {
    noun: 'a sticker',
    isExported: true,
    ownerOf: ({ checkInId }) => ({ kind: 'checkIns', id: checkInId }),
    unique: { keyOf: ({ checkInId }) => checkInId, clash: () => 'one day has two stickers' },
    shape: ({ z, id }) => z.object({ id, checkInId: id }),
  };
  return { DEFINITIONS: { ...DEFINITIONS, checkIns, stickers } };
});

const read = (file) => readExport(Buffer.from(JSON.stringify(file)));

let store;
let checkIn;
let sticker;

beforeEach(async () => {
  disk.values = new Map(Object.entries(stored));
  store = await openStore();
  checkIn = store.getState().records.checkIns.at(-1);
  sticker = { id: 'star', checkInId: checkIn.id };
});

const addSticker = (records) => ({ ...records, stickers: [sticker] });

test('a store and a file from before a kind existed open with none of it', () => {
  expect(store.getState()).toMatchObject({ status: 'ready', records: { stickers: [] } });
  expect(readExport(readFileSync('__tests__/fixtures/format1/export.json')).stickers).toEqual([]);
});

test('a new kind and an edited new field come back from an export', async () => {
  await store.run(editCheckIn, { checkInId: checkIn.id, mood: 'calm' });
  const file = exportOf(await store.run(addSticker), now);
  expect((await store.run(removeEverything)).stickers).toEqual([]);

  await store.run(restoreRecords, read(file));
  const { checkIns, stickers } = (await reopened()).records;
  expect(checkIns.at(-1)).toEqual({ ...checkIn, mood: 'calm' });
  expect(stickers).toEqual([sticker]);
});

test.each([
  ['its owner', removeCheckIn],
  ['its owner’s owner', removeHabit],
])('a new kind is deleted with %s, and not with another habit', async (_name, remove) => {
  const { habits } = await store.run(addSticker);
  expect((await store.run(removeHabit, { habitId: habits[0].id })).stickers).toEqual([sticker]);
  const left = await store.run(remove, { checkInId: checkIn.id, habitId: checkIn.habitId });
  expect(left.stickers).toEqual([]);
});

test('Restore checks a new kind’s shape, owner and unique key', () => {
  const reading = (stickers) => () =>
    read({ ...exportOf(store.getState().records, now), stickers });
  expect(reading([{ id: 'star' }])).toThrow(/entry 1 of stickers, checkInId is missing/);
  expect(reading([{ ...sticker, checkInId: 'x' }])).toThrow(/a check-in that is not in the file/);
  expect(reading([sticker, { ...sticker, id: 'moon' }])).toThrow(/one day has two stickers/);
});
