import { useRecords } from '../../context/records';
import { editHabit } from '../../utils/operations/habits';
import { activeHabitOf } from '../../utils/records/select';
import { useRun } from '../shell/useRun';
import { useDeleteAll } from './useDeleteAll';

export function useSettings() {
  const run = useRun();
  const habit = useRecords(activeHabitOf);
  return {
    habit,
    setReminderTime: (reminderTime) => run(editHabit, { habitId: habit.id, reminderTime }),
    deleteAll: useDeleteAll(),
  };
}
