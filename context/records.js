import { randomUUID } from 'expo-crypto';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { deviceZone, watchClock } from '../platform/clock';
import { createRecordStore } from '../storage/recordStore';
import { recordsAsOf } from '../utils/records/asOf';
import { loadSchemas } from '../utils/schemas/load';

/** After the first screen has been drawn, and before most first taps. */
const PRELOAD_AFTER_MS = 500;

const StoreContext = createContext(null);

const environment = () => ({ now: Date.now(), deviceZone: deviceZone(), newId: randomUUID });

export function RecordsProvider({ children }) {
  const [store] = useState(() => createRecordStore(environment));
  useEffect(() => {
    store.refresh();
    return store.watch();
  }, [store]);
  useEffect(() => {
    // Every write asks for the schemas too, so a failure here loses nothing.
    const timer = setTimeout(() => loadSchemas().catch(() => {}), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return <StoreContext value={store}>{children}</StoreContext>;
}

export const useStore = () => useContext(StoreContext);

/** `select(state)`, which must return a stored object, a cached lookup or a primitive. */
export function useStoreState(select) {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}

/**
 * `select(records)` on the same terms, over the records as they count now. The component renders
 * again only when the result changes.
 */
export function useRecords(select) {
  const store = useStore();
  const subscribe = useCallback(
    (listener) => {
      const watches = [store.subscribe(listener), watchClock(listener)];
      return () => watches.forEach((stop) => stop());
    },
    [store],
  );
  return useSyncExternalStore(subscribe, () =>
    select(recordsAsOf(store.getState().records, Date.now())),
  );
}

/** Like `useRecords`, but with everything as it is stored, even what is dated in the future. */
export const useStoredRecords = (select) => useStoreState((state) => select(state.records));
