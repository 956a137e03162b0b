import { useState } from 'react';
import { useDialogs } from '../context/dialogs';
import { useRecords } from '../context/records';
import { lightTap } from '../platform/haptics';
import { checkInOn } from '../utils/checkIns/lookup';
import { addCheckIn } from '../utils/operations/checkIns';
import { removeCheckIn } from '../utils/operations/removal';
import { checkInById, checkInsOf } from '../utils/records/select';
import { useRun } from './useRun';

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
      setEditedId(checkInOn(checkInsOf(records, habit.id), localDate).id);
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
