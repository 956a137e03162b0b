import { screen } from 'expo-router/testing-library';
import * as fc from 'fast-check';
import { exportOf } from '../../utils/backup/exportFile';
import { readExport } from '../../utils/backup/readExport';
import { NO_RECORDS } from '../../utils/records/kinds';
import stored from '../fixtures/format1/storage.json';
import { openApp, sample, storedRecords, tap } from '../support/app';
import { combined, manyArchived } from '../support/archives';
import { numberedMessages, withThread } from '../support/coachThread';
import { disk } from '../support/phone/disk';
import { now, openStore, reopened } from '../support/store';

const active = sample({ days: '3'.repeat(150), changes: { 100: '5 pages' } });
const records = {
  ...NO_RECORDS,
  ...combined(manyArchived(1), withThread(active, numberedMessages(60), now)),
  preferences: [{ id: 'draft', value: 'A draft' }],
};

const pagesOf = (kind) => [...disk.values.keys()].filter((key) => key.includes(`:${kind}:`));
const datesOf = (checkIns) => checkIns.map(({ localDate }) => localDate).sort();

async function keepReadable() {
  const store = await openStore();
  const salvaged = await store.salvage();
  await store.overwrite(() => salvaged.records);
  return { ...(await reopened()).records, losses: salvaged.losses };
}

test('a lost page of preferences costs only that, and nothing changes unasked', async () => {
  await openStore(records);
  disk.values.delete(pagesOf('preferences')[0]);
  const damaged = new Map(disk.values);
  await openApp();
  await tap('keep-readable');
  expect(
    screen.getByText(/2 habits and 180 check-ins.*recovered: drafts and dismissed offers\./s),
  ).toBeOnTheScreen();
  await tap('cancel');
  expect(disk.values).toEqual(damaged);

  await tap('keep-readable');
  await tap('confirm');
  expect(screen.getByTestId('current-streak')).toHaveTextContent('150');
  expect(await storedRecords()).toEqual({ ...records, preferences: [] });
});

test('a store from a newer release is not offered for repair', async () => {
  disk.values.set('records:index', '{"format":999}');
  await openApp();
  expect(screen.getByText(/newer version/)).toBeOnTheScreen();
  expect(screen.queryByTestId('keep-readable')).toBeNull();
});

test('a lost index loses nothing', async () => {
  await openStore(records);
  disk.values.delete('records:index');
  expect(await keepReadable()).toEqual({ ...records, losses: [] });
});

test('a cut-off page keeps the records before the cut', async () => {
  await openStore(records);
  const [page] = pagesOf('checkIns');
  disk.values.set(page, disk.values.get(page).slice(0, -9));
  const { checkIns, losses } = await keepReadable();
  expect(checkIns).toHaveLength(179);
  expect(losses).toEqual(['about 1 check-in']);
});

test('a lost page of check-ins is reported with about how many it held', async () => {
  await openStore(records);
  const page = pagesOf('checkIns')[1];
  const held = JSON.parse(disk.values.get(page)).length;
  disk.values.delete(page);
  expect((await keepReadable()).losses).toEqual([`about ${held} check-ins`]);
});

test('check-ins outlive their habit’s own record', async () => {
  await openStore(records);
  disk.values.delete(pagesOf('habits')[0]);
  expect(await keepReadable()).toMatchObject({
    habits: [
      { name: 'Recovered habit', status: 'archived' },
      { name: 'Recovered habit', status: 'active', minimumVersion: '5 pages' },
    ],
    checkIns: records.checkIns,
    losses: [expect.stringMatching(/name and settings/)],
  });
});

test('a damaged format 1 store keeps its queue', async () => {
  disk.values = new Map(Object.entries(stored));
  const whole = await storedRecords();
  disk.values.delete(pagesOf('preferences')[0]);
  expect(await keepReadable()).toMatchObject({ ...whole, preferences: [] });
});

test('whatever is spoiled, the untouched check-ins are kept and their export restores', async () => {
  await openStore(records);
  const sound = new Map(disk.values);
  const spoiling = fc.tuple(
    fc.constantFrom(...sound.keys()),
    fc.constantFrom('cut', 'lost', '[null,1,{"id":"x"}]', '{}', ''),
  );
  async function holds(spoilings) {
    disk.values = new Map(sound);
    for (const [key, how] of spoilings) {
      if (how === 'lost') disk.values.delete(key);
      else disk.values.set(key, how === 'cut' ? sound.get(key).slice(0, -30) : how);
    }
    const untouched = pagesOf('checkIns')
      .filter((key) => disk.values.get(key) === sound.get(key))
      .flatMap((key) => JSON.parse(sound.get(key)));

    const kept = await keepReadable();
    expect(datesOf(kept.checkIns)).toEqual(expect.arrayContaining(datesOf(untouched)));
    const file = Buffer.from(JSON.stringify(exportOf(kept, now)));
    expect(readExport(file).checkIns).toEqual(kept.checkIns);
  }
  await fc.assert(fc.asyncProperty(fc.array(spoiling, { minLength: 1 }), holds), {
    seed: 5,
    numRuns: 60,
  });
});
