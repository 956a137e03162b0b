import { without } from '../records/change.js';
import { preferenceOf } from '../records/select.js';

/**
 * Keeps a value on this device, or forgets it when null. One with a `habitId` or a `checkInId` is
 * deleted with that record.
 */
export function setPreference(records, { id, value, ...owner }) {
  if ((preferenceOf(records, id) ?? null) === value) return records;
  const others = without(records.preferences, (preference) => preference.id === id);
  return {
    ...records,
    preferences: value === null ? others : [...others, { id, value, ...owner }],
  };
}
