import { useRef, useState } from 'react';
import { MAX_LENGTH } from '../../constants/limits';
import { useStore } from '../../context/records';
import { followsProposal, outgrowsFull } from '../../utils/minimum/change';
import { isSameMinimum } from '../../utils/minimum/sameMinimum';
import { withPlan } from '../../utils/operations/habitPlans';
import { createHabit, editHabit, resumeHabit } from '../../utils/operations/habits';
import { offeredProposal } from '../../utils/operations/proposals';
import { planTextOf, versionsOf } from '../../utils/records/select';
import { textProblem } from '../../utils/text/fields';
import { clip } from '../../utils/text/length';
import { goBack, goHome } from '../shell/navigation';
import { useLeaveGuard } from '../shell/useLeaveGuard';
import { useRun } from '../shell/useRun';
import { useOutgrownFull } from './useOutgrownFull';
import { useSeveralHabits } from './useSeveralHabits';
import { useStarter } from './useStarter';

const HABIT_FIELDS = ['name', 'minimumVersion', 'fullVersion'];
const TIMING_FIELDS = ['plan', 'reminderTime'];

function openingState(records, { habit, name = '', versionId, replyId }) {
  const proposal = habit && offeredProposal(records, habit.id, replyId, Date.now());
  const reused = versionsOf(records, habit?.id).find(({ id }) => id === versionId);
  const values = {
    name: habit?.name ?? name,
    minimumVersion: (proposal ?? reused ?? habit)?.minimumVersion ?? '',
    fullVersion: habit?.fullVersion ?? '',
    plan: planTextOf(records, habit?.id) ?? '',
    // Null until the user types one.
    reason: null,
    reminderTime: habit?.reminderTime ?? null,
  };
  // An old minimum that passes today's full version brings its own back with it.
  if (reused?.fullVersion && outgrowsFull(values)) values.fullVersion = reused.fullVersion;
  return { proposal, values };
}

const matches = (values, other) => HABIT_FIELDS.every((field) => values[field] === other[field]);

function operationFor(habit) {
  if (!habit) return createHabit;
  return habit.status === 'active' ? editHabit : resumeHabit;
}

export function useHabitEditor({ habit, name, versionId, replyId }) {
  const store = useStore();
  const run = useRun();
  const [opening] = useState(() =>
    openingState(store.getState().records, { habit, name, versionId, replyId }),
  );
  const [typed, setTyped] = useState(opening.values);
  const [showsProblems, setShowsProblems] = useState(false);
  const isSaving = useRef(false);

  const { proposal } = opening;
  const isNewMinimum = Boolean(habit) && !isSameMinimum(typed.minimumVersion, habit.minimumVersion);
  const isCoachIdea = Boolean(proposal) && followsProposal(proposal, habit.minimumVersion, typed);
  // The coach's reason goes only with the coach's change.
  const coachReason = clip((isCoachIdea && proposal.reason) || '', MAX_LENGTH.reason);
  const values = { ...typed, reason: typed.reason ?? coachReason };
  const { inputRef: fullInputRef, outgrown } = useOutgrownFull(values, habit);
  const change = (changes) => setTyped((current) => ({ ...current, ...changes }));
  const starter = useStarter(values, change);
  const several = useSeveralHabits(values.name, habit, (picked) => change({ name: picked }));

  const isUntyped = habit ? matches(values, opening.values) : !starter.hasTyping;
  const hasNewTiming = TIMING_FIELDS.some((field) => typed[field] !== opening.values[field]);
  const allowLeaving = useLeaveGuard(!isUntyped || Boolean(typed.reason) || hasNewTiming);

  async function save() {
    setShowsProblems(true);
    if (isSaving.current || HABIT_FIELDS.some((field) => textProblem(field, values[field]))) return;
    if (outgrown) {
      fullInputRef.current.focus();
      return;
    }
    isSaving.current = true;
    const saved = await run(withPlan(operationFor(habit)), {
      ...values,
      habitId: habit?.id,
      replyId,
      split: several.split,
    });
    isSaving.current = Boolean(saved);
    if (!saved) return;
    allowLeaving();
    if (habit?.status === 'active') goBack();
    else goHome();
  }

  return {
    values,
    proposal,
    isCoachIdea,
    isNewMinimum,
    fullInputRef,
    outgrown,
    several,
    chooseStarter: starter.choose,
    fieldProps: (field) => ({
      value: values[field],
      error: showsProblems ? textProblem(field, values[field]) : null,
      onChangeText: (text) => change({ [field]: text }),
    }),
    change,
    save,
  };
}
