import { useState } from 'react';
import { useDialogs } from '../../context/dialogs';
import { useRecords } from '../../context/records';
import { lightTap } from '../../platform/haptics';
import { checkInOn } from '../../utils/checkIns/lookup';
import { addCheckIn } from '../../utils/operations/checkIns';
import { removeCheckIn } from '../../utils/operations/removal';
import { checkInById, checkInsOf } from '../../utils/records/select';
import { useRun } from '../shell/useRun';

// Long enough for the check-in to show before the sheet covers it.
const SHEET_DELAY_MS = 100;

/** Adding, editing and removing a habit's check-ins. `sheet` is the open CheckInSheet's props. */
export function useCheckInActions(habit) {
  const run = useRun();
  const { confirm } = useDialogs();
  const [editedId, setEditedId] = useState(null);
  const edited = useRecords((records) => editedId && checkInById(records, editedId));

  return {
    sheet: edited ? { checkIn: edited, onClosed: () => setEditedId(null) } : null,

    async add(localDate) {
      const records = await run(addCheckIn, { habitId: habit.id, localDate });
      if (!records) return;
      lightTap();
      const { id } = checkInOn(checkInsOf(records, habit.id), localDate);
      setTimeout(() => setEditedId(id), SHEET_DELAY_MS);
    },

    edit: (checkIn) => setEditedId(checkIn.id),

    async remove(checkIn) {
      const isAgreed =
        !checkIn.note ||
        (await confirm({
          title: 'Remove this check-in?',
          message: 'Its note goes with it.',
          action: 'Remove',
          destructive: true,
        }));
      if (isAgreed) await run(removeCheckIn, { checkInId: checkIn.id });
    },
  };
}
