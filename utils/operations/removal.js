import { DAY_MS } from '../days/arithmetic.js';
import { removeWithOwned } from '../records/cascade.js';
import { without } from '../records/change.js';
import { NO_RECORDS } from '../records/kinds.js';
import { checkInById, habitById } from '../records/select.js';
import { COACH_REQUESTS } from '../requests/index.js';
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

export const COACH_TEXT_IS_OLD_AFTER_DAYS = 90;

const COACH_KINDS = Object.values(COACH_REQUESTS).map(({ subjectKind }) => subjectKind);

/** A proposal that was applied or declined never counts: the coach goes on learning from it. */
const isOldAt = (now) => (record) =>
  now - Date.parse(record.createdAt) > COACH_TEXT_IS_OLD_AFTER_DAYS * DAY_MS &&
  !record.proposal?.outcome;

export const countOldCoachText = (records, now) =>
  COACH_KINDS.flatMap((kind) => records[kind]).filter(isOldAt(now)).length;

/** Makes room by removing old messages, insights and reviews. */
export const removeOldCoachText = (records, _input, { now }) =>
  COACH_KINDS.reduce((left, kind) => removeWithOwned(left, kind, isOldAt(now)), records);

/** Keeps only the sign-in, and the markers that have the backend delete its part. */
export function removeEverything(records, _input, env) {
  const { accounts, deletions } = markForDeletion(records, null, env);
  const signedIn = without(accounts, ({ session }) => session !== 'open');
  return { ...NO_RECORDS, accounts: signedIn, deletions };
}
