/** A browser rings no reminders. */
export const ReminderSync = () => null;
