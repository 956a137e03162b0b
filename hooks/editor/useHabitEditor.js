import { useRef, useState } from 'react';
import { MAX_LENGTH } from '../../constants/limits';
import { STARTER_HABITS } from '../../constants/starterHabits';
import { useStore } from '../../context/records';
import { createHabit, editHabit, isSameMinimum } from '../../utils/operations/habits';
import { offeredProposal } from '../../utils/operations/proposals';
import { textProblem } from '../../utils/text/fields';
import { clip } from '../../utils/text/length';
import { goBack, goHome } from '../shell/navigation';
import { useLeaveGuard } from '../shell/useLeaveGuard';
import { useRun } from '../shell/useRun';

const HABIT_FIELDS = ['name', 'minimumVersion', 'fullVersion'];

function openingState(records, { habit, minimum, replyId }) {
  const proposal = habit && offeredProposal(records, habit.id, replyId);
  const prefill = proposal ? (proposal.minimumVersion ?? '') : minimum;
  const values = {
    name: habit?.name ?? '',
    minimumVersion: clip(String(prefill ?? habit?.minimumVersion ?? ''), MAX_LENGTH.minimum),
    fullVersion: habit?.fullVersion ?? '',
    reason: clip(proposal?.reason ?? '', MAX_LENGTH.reason),
    reminderTime: habit?.reminderTime ?? null,
  };
  return { proposal, values };
}

const matches = (values, other) => HABIT_FIELDS.every((field) => values[field] === other[field]);

export function useHabitEditor({ habit, minimum, replyId }) {
  const store = useStore();
  const run = useRun();
  const [opening] = useState(() =>
    openingState(store.getState().records, { habit, minimum, replyId }),
  );
  const [values, setValues] = useState(opening.values);
  const [showsProblems, setShowsProblems] = useState(false);
  const isSaving = useRef(false);

  const isUntyped = [opening.values, ...(habit ? [] : STARTER_HABITS)].some((untyped) =>
    matches(values, untyped),
  );
  const isChanged = (field) => values[field] !== opening.values[field];
  const allowLeaving = useLeaveGuard(!isUntyped || ['reason', 'reminderTime'].some(isChanged));
  const change = (changes) => setValues((current) => ({ ...current, ...changes }));

  async function save() {
    setShowsProblems(true);
    if (isSaving.current || HABIT_FIELDS.some((field) => textProblem(field, values[field]))) return;
    isSaving.current = true;
    const saved = await (habit
      ? run(editHabit, { ...values, habitId: habit.id, replyId })
      : run(createHabit, values));
    isSaving.current = Boolean(saved);
    if (!saved) return;
    allowLeaving();
    if (habit) goBack();
    else goHome();
  }

  return {
    values,
    proposal: opening.proposal,
    isNewMinimum: Boolean(habit) && !isSameMinimum(values.minimumVersion, habit.minimumVersion),
    // A starter fills every field, so it is offered only while that would overwrite nothing typed.
    showsStarters: !habit && isUntyped,
    fieldProps: (field) => ({
      value: values[field],
      error: showsProblems ? textProblem(field, values[field]) : null,
      onChangeText: (text) => change({ [field]: text }),
    }),
    change,
    save,
  };
}
