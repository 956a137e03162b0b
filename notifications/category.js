import { setNotificationCategoryAsync } from 'expo-notifications';

const CATEGORY_ID = 'reminder';

export const DONE_ACTION = 'done';

/** Resolves to the id of the category that gives a notification its Done button. */
export async function ensureCategory() {
  await setNotificationCategoryAsync(CATEGORY_ID, [
    // iOS can lose a press that does not open the app.
    { identifier: DONE_ACTION, buttonTitle: 'Done', options: { opensAppToForeground: true } },
  ]);
  return CATEGORY_ID;
}
