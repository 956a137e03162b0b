import { useCallback } from 'react';
import { useDialogs } from '../../context/dialogs';
import { useStore } from '../../context/records';

/** `run(operation, input)` resolves to the stored records, or tells the user why not and to null. */
export function useRun() {
  const store = useStore();
  const { tell } = useDialogs();
  return useCallback(
    (operation, input) =>
      store.run(operation, input).catch((error) => {
        tell({ title: 'Not saved', message: error.message });
        return null;
      }),
    [store, tell],
  );
}
