import { useEffect, useState } from 'react';
import { useStore } from '../../context/records';
import { closeSheet, editInSheet } from '../../utils/operations/insights';
import { useAutosave } from '../ui/useAutosave';

/**
 * What the user has changed in the sheet. It is stored as they go, so it is kept even if the app
 * is closed with the sheet open. `close` resolves to false, and the sheet stays, if storing fails.
 */
export function useCheckInDraft({ id: checkInId }, onClosed) {
  const store = useStore();
  const [draft, setDraft] = useState({});
  const [error, setError] = useState(null);

  async function save(details) {
    try {
      await store.run(editInSheet, { checkInId, ...details });
      setError(null);
      return true;
    } catch (cause) {
      setError(cause);
      return false;
    }
  }

  const autosave = useAutosave(save);

  // The insight is owed from when the sheet opens, and asked for however it goes away. If that
  // cannot be stored, the check-in is unharmed and the next start asks.
  useEffect(() => {
    store.run(editInSheet, { checkInId }).catch(() => {});
    return () => {
      store.run(closeSheet, { checkInId }).catch(() => {});
    };
  }, [store, checkInId]);

  return {
    draft,
    error,

    change(details) {
      const next = { ...draft, ...details };
      setDraft(next);
      if ('note' in details) autosave.soon(next);
      else autosave.now(next);
    },

    async close() {
      const isSaved = await autosave.now(draft);
      if (isSaved) onClosed();
      return isSaved;
    },
  };
}
