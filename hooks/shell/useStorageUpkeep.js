import { useEffect } from 'react';
import { useStore } from '../../context/records';
import { watchInstallOffer } from '../../platform/install';

const TIDY_AFTER_MS = 3000;

/** What the storage needs once in each launch, with the tidying kept clear of the first screen. */
export function useStorageUpkeep(isReady) {
  const store = useStore();
  useEffect(() => watchInstallOffer(), []);
  useEffect(() => {
    if (!isReady) return undefined;
    // What cannot be tidied now is still there at the next launch.
    const timer = setTimeout(() => store.tidy().catch(() => {}), TIDY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isReady, store]);
}
