import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import { overflowKeys } from '../../storage/overflow';
import { addDays } from '../../utils/days/arithmetic';
import { addCheckIn, editCheckIn } from '../../utils/operations/checkIns';
import { clearThread } from '../../utils/operations/coaching';
import {
  removeCheckIn,
  removeEverything,
  removeHabit,
  removeOldCoachText,
} from '../../utils/operations/removal';
import { restoreRecords } from '../../utils/operations/restore';
import { openAsPremium } from '../support/account';
import { openApp, sample, storedRecords, tap, type, wait } from '../support/app';
import { numberedMessages, withThread } from '../support/coachThread';
import { scriptCoach } from '../support/fakeAdapter';
import { callsTo } from '../support/fakeBackend';
import { allowWrites, disk, failWritesAfter, fillDisk } from '../support/phone/disk';
import { files, resetFiles } from '../support/phone/files';
import { now, openStore, reopened } from '../support/store';

jest.mock('../../storage/capacity', () => ({
  CAPACITY: 500_000,
  shareUsed: (length) => length / 500_000,
}));

const TODAY = '2027-01-06';
const copyOf = (value) => JSON.parse(JSON.stringify(value));
const chatty = (messages) =>
  withThread(sample({ days: '3'.repeat(200) }), numberedMessages(messages), now);

describe('with no character free, a change works, and a stop at any write loses nothing', () => {
  const records = chatty(40);
  const habitId = records.habits[0].id;
  const checkInId = records.checkIns[100].id;
  const aged = withThread(records, numberedMessages(40), Date.parse('2026-09-01'));
  const unstarted = sample({ habit: { id: habitId } });

  test.each([
    ['Done', records, addCheckIn, { habitId, localDate: TODAY }],
    [
      'the first Done, which lengthens the index',
      unstarted,
      addCheckIn,
      { habitId, localDate: TODAY },
    ],
    ['a note', records, editCheckIn, { checkInId, note: 'n'.repeat(500) }],
    ['Undo', records, removeCheckIn, { checkInId }],
    ['clearing the chat', records, clearThread, { habitId }],
    ['removing old coach text', aged, removeOldCoachText, {}],
    ['deleting a habit', records, removeHabit, { habitId }],
    ['Delete all', records, removeEverything, {}],
    ['restoring a file as large as the store', records, restoreRecords, chatty(40)],
  ])('%s', async (_name, before, operation, input) => {
    const roomy = await openStore(before);
    const start = new Map(disk.values);
    const after = await roomy.run(operation, input);
    expect(after).not.toEqual(before);

    for (let allowed = 0, wasStopped = true; wasStopped; allowed += 1) {
      disk.values = new Map(start);
      resetFiles();
      const store = await openStore();
      fillDisk();
      const holdToQuota = disk.beforeWrite;
      let left = allowed;
      files.beforeWrite = () => {
        if (left-- <= 0) throw new Error('Stopped');
      };
      disk.beforeWrite = (key, value) => files.beforeWrite() ?? holdToQuota(key, value);

      const shown = await store.run(operation, input).catch(() => before);
      wasStopped = left < 0;
      if (!wasStopped) expect(shown).toEqual(after);
      expect(await reopened()).toEqual({ status: 'ready', records: shown });
    }
  });
});

test('a tab that has not yet seen another’s check-in leaves its page in the overflow', async () => {
  const records = sample({ days: '333' });
  const store = await openStore(records);
  const otherTab = await openStore();
  const everything = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  fillDisk();
  const before = await everything();
  await store.run(addCheckIn, { habitId: records.habits[0].id, localDate: TODAY });
  const pages = await overflowKeys();
  expect(pages).not.toEqual([]);

  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
  await AsyncStorage.multiSet(before);
  await otherTab.tidy();
  expect(await overflowKeys()).toEqual(pages);
});

test('check-ins go on past full, their export restores, and Delete all leaves no text', async () => {
  const records = sample({ days: '3.......', notes: { 0: 'Private' } });
  const store = await openStore(records);
  fillDisk();
  for (let back = 7; back >= 0; back -= 1) {
    await store.run(addCheckIn, {
      habitId: records.habits[0].id,
      localDate: addDays(TODAY, -back),
    });
    await (await openStore()).tidy();
  }
  const kept = (await reopened()).records;
  expect(kept.checkIns).toHaveLength(9);
  expect(store.getRoom()).toBe('full');
  expect([...files.documents.keys()].filter((uri) => uri.includes('checkIns'))).toHaveLength(1);

  await store.run(removeEverything);
  expect(store.getRoom()).toBe('ample');
  expect([...disk.values.keys(), ...files.documents.keys()]).toEqual([
    'records:index',
    'documents/reserve',
  ]);
  await store.run(restoreRecords, copyOf(kept));
  expect(await reopened()).toEqual({ status: 'ready', records: kept });
});

test('a file far over the capacity is refused, with nothing changed', async () => {
  const store = await openStore(chatty(2));
  const before = new Map(disk.values);
  fillDisk(440_000);
  await expect(store.run(restoreRecords, chatty(2000))).rejects.toThrow(/does not fit/);
  expect(disk.values).toEqual(before);
});

test('at 80% Today warns, and offers to remove old coach text but no check-in', async () => {
  const records = chatty(1100);
  const versionId = records.habitVersions[0].id;
  records.coachMessages[1].proposal = { type: 'shrink', versionId, outcome: 'declined' };
  await openApp({ records });
  expect(screen.getByText('Storage is nearly full.')).toBeOnTheScreen();
  await tap('make-room');
  await tap('export-copy');
  expect(JSON.parse(files.shared[0]).coachMessages).toHaveLength(1100);
  await tap('confirm');

  const { checkIns, coachMessages } = await storedRecords();
  expect(checkIns).toEqual(records.checkIns);
  expect(coachMessages).toEqual([records.coachMessages[1], ...records.coachMessages.slice(-720)]);
  expect(screen.queryByTestId('storage-warning')).toBeNull();
});

test('just under 80% there is no warning', async () => {
  expect((await openStore(chatty(1000))).getRoom()).toBe('ample');
});

async function send(text) {
  await tap('tab-coach');
  await type('coach-input', text);
  await tap('coach-send');
}

test('when full, a message says so and is answered once there is room', async () => {
  await openAsPremium();
  fillDisk();
  await send('How am I doing?');
  expect(screen.getByTestId('request-failed')).toHaveTextContent(/storage is full/);
  expect(callsTo('/coach/messages')).toEqual([]);

  allowWrites();
  await tap('retry-request');
  expect(screen.getByTestId('coach-reply')).toBeOnTheScreen();
});

test('an answer that cannot be stored at all ends the typing dots, and is tried again', async () => {
  await openAsPremium();
  scriptCoach({ delayMs: 4000 });
  await send('How am I doing?');
  failWritesAfter(0);
  await wait(4000);
  expect(screen.getByTestId('request-delayed')).toHaveTextContent(/couldn’t take the answer/);

  allowWrites();
  await wait(30_000);
  expect(screen.getByTestId('coach-reply')).toBeOnTheScreen();
});

test('Sign out works when full', async () => {
  await openAsPremium();
  fillDisk();
  for (const control of ['open-settings', 'sign-out', 'confirm']) await tap(control);
  expect((await storedRecords()).accounts).toMatchObject([{ session: 'closed' }]);
});
