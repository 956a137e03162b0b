import { useState } from 'react';
import { useStore } from '../../context/records';
import { setPreference } from '../../utils/operations/preferences';
import { preferenceOf } from '../../utils/records/select';
import { useAutosave } from './useAutosave';

/** Typed text that outlives its screen. It is kept as the preference `id`, and goes with its habit. */
export function useStoredDraft(id, habitId, initial = '') {
  const store = useStore();
  const [text, setText] = useState(() => preferenceOf(store.getState().records, id) ?? initial);
  // A draft that cannot be stored is still on screen, and submitting it will say what is wrong.
  const saving = useAutosave((value) =>
    store.run(setPreference, { id, value: value || null, habitId }).catch(() => {}),
  );

  function change(next) {
    setText(next);
    saving.soon(next);
  }

  return { text, change, forget: () => saving.now('') };
}
