import { coachDraftId } from '../records/definitions/preferences.js';

/** Puts away the chat messages that account `from` was typing, and brings back those of `to`. */
export function swapDrafts(records, { from, to }) {
  if (from === to) return records;
  const preferences = records.preferences.map((preference) => {
    const shownId = coachDraftId(preference.habitId);
    if (from && preference.id === shownId) return { ...preference, id: `${shownId}:${from}` };
    return preference.id === `${shownId}:${to}` ? { ...preference, id: shownId } : preference;
  });
  return { ...records, preferences };
}
