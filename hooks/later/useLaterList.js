import { useRef, useState } from 'react';
import { useRecords, useStore } from '../../context/records';
import { laterNameProblem } from '../../utils/later/names';
import { removeFromLater, saveForLater } from '../../utils/operations/later';
import { isBlank } from '../../utils/text/words';
import { useLeaveGuard } from '../shell/useLeaveGuard';
import { useRun } from '../shell/useRun';

/** The Later list, and saving the `name` that is being typed to it. */
export function useLaterList(name, setName) {
  const store = useStore();
  const run = useRun();
  const later = useRecords((records) => records.laterHabits);
  // What the field says of the last try: an `error`, or a `hint` that it worked.
  const [outcome, setOutcome] = useState(null);
  const isSaving = useRef(false);
  useLeaveGuard(!isBlank(name) && !outcome?.error);

  async function save() {
    if (isSaving.current) return;
    const error = laterNameProblem(store.getState().records, name);
    setOutcome({ error });
    if (error) return;
    isSaving.current = true;
    const saved = await run(saveForLater, { name });
    isSaving.current = false;
    if (!saved) return;
    setName('');
    setOutcome({ hint: 'Saved. It will be offered when you start your next habit.' });
  }

  return {
    newestFirst: [...later].reverse(),
    fieldProps: {
      ...outcome,
      value: name,
      onChangeText(text) {
        setName(text);
        setOutcome(null);
      },
    },
    save,
    remove(listed) {
      setOutcome(null);
      run(removeFromLater, listed);
    },
  };
}
