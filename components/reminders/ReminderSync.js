import { useReminderAnswers } from '../../hooks/reminders/useReminderAnswers';
import { useReminderSync } from '../../hooks/reminders/useReminderSync';
import { CheckInSheet } from '../checkIn/CheckInSheet';

/** A component of its own, so that a check-in does not render the navigator again. */
export function ReminderSync() {
  useReminderSync();
  const sheet = useReminderAnswers();
  return sheet && <CheckInSheet key={sheet.checkIn.id} {...sheet} />;
}
