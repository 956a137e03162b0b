import { without } from '../records/change.js';
import { preferenceOf } from '../records/select.js';

/** Keeps a value on this device, or forgets it when null. One with a `habitId` goes with that habit. */
export function setPreference(records, { id, value, habitId }) {
  if ((preferenceOf(records, id) ?? null) === value) return records;
  const others = without(records.preferences, (preference) => preference.id === id);
  return { ...records, preferences: value === null ? others : [...others, { id, value, habitId }] };
}
