import { createTaskQueue } from '../utils/async/taskQueue';
import { RECORD_KINDS } from '../utils/records/kinds';
import { checkChange } from './checkChange';
import { readFailed, writeFailed } from './errors';
import { watchKey, withWriteLock } from './otherTabs';
import {
  EMPTY_SNAPSHOT,
  INDEX_KEY,
  readSnapshot,
  removeUnlistedPages,
  writeSnapshot,
} from './snapshots';

const ignore = () => {};

/**
 * Holds the records in memory and runs every change to them, one at a time. Its state only ever
 * shows what has been stored. `environment()` gives an operation `{ now, deviceZone, newId }`.
 */
export function createRecordStore(environment) {
  const listeners = new Set();
  let snapshot = EMPTY_SNAPSHOT;
  let state = { status: 'loading', records: snapshot.records };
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

  async function write(base, records) {
    await checkChange(base.records, records);
    try {
      adopt(
        await writeSnapshot(base, records).catch((cause) => Promise.reject(writeFailed(cause))),
      );
    } finally {
      // Pages that stay behind do no harm, and the next write removes them.
      if (state.status === 'ready') await removeUnlistedPages().catch(ignore);
    }
  }

  const refresh = () =>
    enqueue(read).catch((error) => publish({ ...state, status: 'unreadable', error }));

  const exclusively = (task) => enqueue(() => withWriteLock(task));

  return {
    getState: () => state,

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

    /** Like `run`, but starts from nothing: the way out when what is stored cannot be read. */
    overwrite: (operation, input = {}) =>
      exclusively(() =>
        write(EMPTY_SNAPSHOT, operation(EMPTY_SNAPSHOT.records, input, environment())),
      ),
  };
}
