import { useState } from 'react';
import { useToday } from '../../context/clock';
import { useDialogs } from '../../context/dialogs';
import { useStoredRecords } from '../../context/records';
import { lightTap } from '../../platform/haptics';
import { checkInOn } from '../../utils/checkIns/lookup';
import { removalQuestion } from '../../utils/checkIns/removalQuestion';
import { addCheckIn } from '../../utils/operations/checkIns';
import { removeCheckIn } from '../../utils/operations/removal';
import { checkInById, checkInsOf } from '../../utils/records/select';
import { useRun } from '../shell/useRun';

// Long enough for the check-in to show, or for a new streak to be read, before the sheet covers it.
const SHEET_DELAY_MS = 100;
const STREAK_DELAY_MS = 500;

/** Adding, editing and removing a habit's check-ins. `sheet` is the open CheckInSheet's props. */
export function useCheckInActions(habit, { showsStreak = false } = {}) {
  const run = useRun();
  const today = useToday(habit);
  const { confirm } = useDialogs();
  const [editedId, setEditedId] = useState(null);
  const edited = useStoredRecords((records) => editedId && checkInById(records, editedId));

  const removeNow = (checkIn) => run(removeCheckIn, { checkInId: checkIn.id });

  async function remove(checkIn) {
    if (await confirm(removalQuestion(habit, checkIn, today))) await removeNow(checkIn);
  }

  return {
    sheet: edited ? { checkIn: edited, onClosed: () => setEditedId(null) } : null,

    async add(localDate) {
      const records = await run(addCheckIn, { habitId: habit.id, localDate });
      if (!records) return;
      lightTap();
      const { id } = checkInOn(checkInsOf(records, habit.id), localDate);
      setTimeout(() => setEditedId(id), showsStreak ? STREAK_DELAY_MS : SHEET_DELAY_MS);
    },

    edit: (checkIn) => setEditedId(checkIn.id),

    /** One tap brings today's check-in back, so this asks only when a note would be lost. */
    undo: (checkIn) => (checkIn.note ? remove(checkIn) : removeNow(checkIn)),

    remove,
  };
}
