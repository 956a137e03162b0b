import { createTaskQueue } from '../utils/async/taskQueue';
import { RECORD_KINDS } from '../utils/records/kinds';
import { shareUsed } from './capacity';
import { checkChange } from './checkChange';
import { readFailed, writeFailed } from './errors';
import { INDEX_KEY } from './keys';
import { watchKey, withWriteLock } from './otherTabs';
import { overflowKeys, removeOverflow, reserveRoom } from './overflow';
import { salvage } from './salvage';
import {
  EMPTY_SNAPSHOT,
  isOutdated,
  lengthOf,
  locatePages,
  readSnapshot,
  settlePages,
  writeSnapshot,
} from './snapshots';

const LOW_FROM_SHARE = 0.8;

const ignore = () => {};

/**
 * Holds the records in memory and runs every change to them, one at a time. Its state only ever
 * shows what has been stored. `environment()` gives an operation `{ now, deviceZone, newId }`.
 */
export function createRecordStore(environment) {
  const listeners = new Set();
  let snapshot = EMPTY_SNAPSHOT;
  let state = { status: 'loading', records: snapshot.records };
  let room = 'ample';
  let overflowedAtLaunch;
  const enqueue = createTaskQueue();

  function publish(next) {
    state = next;
    listeners.forEach((listener) => listener());
  }

  function adopt(next) {
    if (next === snapshot && state.status === 'ready') return;
    snapshot = next;
    publish({ status: 'ready', records: snapshot.records });
  }

  async function read() {
    adopt(await readSnapshot(snapshot).catch((cause) => Promise.reject(readFailed(cause))));
  }

  function measureRoom(overflowed) {
    const before = room;
    const isLow = shareUsed(lengthOf(snapshot.pages)) >= LOW_FROM_SHARE;
    if (overflowed.length > 0) room = 'full';
    else room = isLow ? 'low' : 'ample';
    if (room !== before) publish(state);
  }

  async function sweepOverflow(spared = []) {
    const isSwept = (key) => isOutdated(snapshot, key) && !spared.includes(key);
    await removeOverflow((await overflowKeys()).filter(isSwept));
  }

  async function settle() {
    measureRoom(await settlePages());
    if (snapshot.records.habits.length === 0) await sweepOverflow();
  }

  async function write(base, records) {
    await checkChange(base.records, records);
    try {
      adopt(
        await writeSnapshot(base, records).catch((cause) => Promise.reject(writeFailed(cause))),
      );
    } finally {
      // Pages that stay behind do no harm, and the next write removes them.
      if (state.status === 'ready') await settle().catch(ignore);
    }
  }

  async function open() {
    // Another tab may have been moving pages, so a failed read is made again while none can.
    await read().catch(() => withWriteLock(read));
    const { overflowed } = await locatePages();
    overflowedAtLaunch ??= overflowed;
    measureRoom(overflowed);
  }

  const refresh = () =>
    enqueue(open).catch((cause) =>
      publish({ ...state, status: 'unreadable', error: readFailed(cause) }),
    );

  const exclusively = (task) => enqueue(() => withWriteLock(task));

  return {
    getState: () => state,

    /** "ample", "low" from 80% used, or "full" while any page is in the overflow. */
    getRoom: () => room,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Reads what is stored. The outcome is in the state. */
    refresh,

    /** Follows changes from other tabs until the returned function is called. */
    watch: () => watchKey(INDEX_KEY, refresh),

    /** Resolves to the records once the change is stored. Rejects with nothing changed. */
    run: (operation, input = {}) =>
      exclusively(async () => {
        await read();
        const before = snapshot.records;
        const after = operation(before, input, environment());
        if (RECORD_KINDS.some((kind) => after[kind] !== before[kind])) await write(snapshot, after);
        return snapshot.records;
      }),

    /**
     * For a quiet moment after the launch. The overflow is swept now and not after each write: a
     * browser saves localStorage seconds late, so a crash can bring back an earlier index.
     */
    async tidy() {
      await reserveRoom().catch(ignore);
      if ((await overflowKeys()).length === 0) return;
      await exclusively(async () => {
        await read();
        await sweepOverflow(overflowedAtLaunch);
        await settle();
      });
    },

    /** Changes nothing. Resolves to the `records` that can still be read, and the `losses` in words. */
    salvage: () => exclusively(() => salvage(environment())),

    /** Like `run`, but starts from nothing: the way out when what is stored cannot be read. */
    overwrite: (operation, input = {}) =>
      exclusively(() =>
        write(EMPTY_SNAPSHOT, operation(EMPTY_SNAPSHOT.records, input, environment())),
      ),
  };
}
