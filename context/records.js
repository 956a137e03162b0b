import { randomUUID } from 'expo-crypto';
import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { deviceZone } from '../platform/clock';
import { createRecordStore } from '../storage/recordStore';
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

/** `select(records)`, on the same terms. The component renders again only when that changes. */
export const useRecords = (select) => useStoreState((state) => select(state.records));
