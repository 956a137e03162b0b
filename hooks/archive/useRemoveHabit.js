import { useDialogs } from '../../context/dialogs';
import { removeHabit } from '../../utils/operations/removal';
import { useRun } from '../shell/useRun';

/** `remove(habit)` asks first, and resolves to whether the habit was deleted. */
export function useRemoveHabit() {
  const run = useRun();
  const { confirm } = useDialogs();
  return async (habit) => {
    const isAgreed = await confirm({
      title: `Delete “${habit.name}”?`,
      message: 'Its check-ins, notes and coaching go with it. This can’t be undone.',
      action: 'Delete',
      destructive: true,
    });
    return isAgreed && Boolean(await run(removeHabit, { habitId: habit.id }));
  };
}
