import { removeWithOwned } from '../records/cascade.js';
import { without } from '../records/change.js';
import { NO_RECORDS } from '../records/kinds.js';
import { checkInById, habitById } from '../records/select.js';
import { markForDeletion } from './deletions.js';
import { requireActiveHabit } from './guards.js';

export function removeCheckIn(records, { checkInId }) {
  const checkIn = checkInById(records, checkInId);
  if (!checkIn) return records;
  requireActiveHabit(records, checkIn.habitId);
  return removeWithOwned(records, 'checkIns', ({ id }) => id === checkInId);
}

export function removeHabit(records, { habitId }, env) {
  if (!habitById(records, habitId)) return records;
  const marked = markForDeletion(records, habitId, env);
  return removeWithOwned(marked, 'habits', ({ id }) => id === habitId);
}

/** Keeps only the sign-in, and the markers that have the backend delete its part. */
export function removeEverything(records, _input, env) {
  const { accounts, deletions } = markForDeletion(records, null, env);
  const signedIn = without(accounts, ({ session }) => session !== 'open');
  return { ...NO_RECORDS, accounts: signedIn, deletions };
}
