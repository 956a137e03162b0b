// A browser rings no reminders, so it has nothing to ask for.

export const REMINDER_NOTE =
  'Reminders ring only in the phone app. The time is saved with your habit and goes into an export.';

export const readPermission = async () => null;

export async function askPermission() {}

export const watchPermission = () => () => {};
