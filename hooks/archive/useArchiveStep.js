import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useRecords, useStore } from '../../context/records';
import { archiveHabit } from '../../utils/operations/habits';
import { reflectionDraftId } from '../../utils/records/definitions/preferences';
import { activeHabitOf, habitById } from '../../utils/records/select';
import { useRun } from '../shell/useRun';
import { useStoredDraft } from '../ui/useStoredDraft';

export function useArchiveStep(setAside) {
  const store = useStore();
  const run = useRun();
  // Held from the start, so that the page keeps its content while it slides away.
  const [habitId] = useState(() => activeHabitOf(store.getState().records)?.id);
  const habit = useRecords((records) => habitById(records, habitId));
  const draft = useStoredDraft(reflectionDraftId(habitId), habitId, habit?.reflection ?? '');
  const isSaving = useRef(false);

  async function archive() {
    if (isSaving.current) return;
    isSaving.current = true;
    const saved = await run(archiveHabit, { habitId, reflection: draft.text, setAside });
    isSaving.current = Boolean(saved);
    if (!saved) return;
    draft.forget();
    // Goes back to that route if its one-habit prompt led here, and otherwise replaces this page.
    router.dismissTo('/habit/new');
  }

  return { habit, reflection: draft.text, setReflection: draft.change, archive };
}
