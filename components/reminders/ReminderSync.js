import { useReminderSync } from '../../hooks/reminders/useReminderSync';

/** A component of its own, so that a check-in does not render the navigator again. */
export function ReminderSync() {
  useReminderSync();
  return null;
}
