import { useReminderSync } from '../../hooks/useReminderSync';

/** A component of its own, so that a check-in does not render the navigator again. */
export function ReminderSync() {
  useReminderSync();
  return null;
}
