import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useClock, useToday } from '../../context/clock';
import { useDialogs } from '../../context/dialogs';
import { useRecords, useStore } from '../../context/records';
import { clearDelivered } from '../../notifications/delivery';
import { watchPermission } from '../../notifications/permission';
import { createReminderSync } from '../../notifications/schedule';
import { deviceZone } from '../../platform/clock';
import { checkInOn } from '../../utils/checkIns/lookup';
import { activeHabitOf, checkInsOf, planTextOf } from '../../utils/records/select';
import { useAutosave } from '../ui/useAutosave';

const FAILURE = {
  title: 'Reminders not updated',
  message:
    'Your phone did not accept the change. Nothing is lost, and the app tries again each time you open it.',
};

/** Keeps the phone's reminders in line with the records, the date, the zone and the permission. */
export function useReminderSync() {
  const store = useStore();
  const { tell } = useDialogs();
  const habit = useRecords(activeHabitOf);
  const plan = useRecords((records) => planTextOf(records, habit?.id));
  const today = useToday(habit);
  const zone = useClock(deviceZone);
  const isOpen = useRecords(
    (records) => Boolean(habit) && !checkInOn(checkInsOf(records, habit.id), today),
  );
  const [syncReminders] = useState(createReminderSync);
  const hasTold = useRef(false);

  // The pause keeps this work out of the launch and the tap on Done. Leaving the app cuts it short.
  const sync = useAutosave(async () => {
    try {
      await syncReminders(store.getState().records);
      hasTold.current = false;
    } catch {
      if (!hasTold.current) tell(FAILURE);
      hasTold.current = true;
    }
  });
  const syncSoon = useEffectEvent(() => sync.soon());

  useEffect(() => syncSoon(), [habit, plan, today, zone, isOpen]);
  useEffect(() => watchPermission(() => syncSoon()), []);
  useEffect(() => {
    if (!isOpen) clearDelivered();
  }, [isOpen]);
}
