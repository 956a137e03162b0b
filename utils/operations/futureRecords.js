import { recordsAsOf } from '../records/asOf.js';
import { removeWithOwned } from '../records/cascade.js';
import { recordById } from '../records/select.js';
import { Refusal } from './refusal.js';

/** Removes a check-in or review that is dated in the future, even from an archived habit. */
export function removeFutureRecord(records, { kind, id }, { now }) {
  if (recordById(recordsAsOf(records, now), kind, id)) {
    throw new Refusal('Its date is no longer in the future, so it counts and was kept.');
  }
  return removeWithOwned(records, kind, (record) => record.id === id);
}
