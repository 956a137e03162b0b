import { hasCoachHistory } from '../coach/history.js';
import { signedInAccount } from './access.js';
import { fileAuthorsOf, namedAuthors } from './authors.js';

/**
 * A `{ userId, habitId }` for each account whose history at the backend goes with a habit, or with
 * all when `habitId` is null. `userId` is null for history from a file that names no account.
 */
export function historyHolders(records, habitId) {
  const isCovered = (id) => habitId === null || id === habitId;
  const coached = records.habits.filter(({ id }) => isCovered(id) && hasCoachHistory(records, id));
  const named = namedAuthors(records);
  const restored =
    coached.length > 0 ? fileAuthorsOf(records).filter((id) => named.includes(id)) : [];
  // The signed-in account may also have history from another device.
  const known = records.accounts
    .filter(({ session, askedAbout }) => session === 'open' || askedAbout.some(isCovered))
    .map(({ id }) => id);

  // These name each habit, so that they can delete nothing else of whoever comes to send them.
  if (known.length + named.length === 0) {
    return coached.map(({ id }) => ({ userId: null, habitId: id }));
  }
  return [...new Set([...known, ...restored])].map((userId) => ({ userId, habitId }));
}

/** The oldest deletion that the backend has yet to make for this user. */
export const nextDeletion = (records, userId) =>
  records.deletions.find((deletion) => userId && (deletion.userId ?? userId) === userId);

/** A deletion that cannot be sent until its own user signs in. */
export function deletionNeedingSignIn(records) {
  const userId = signedInAccount(records)?.id;
  return records.deletions.find((deletion) => !userId || (deletion.userId ?? userId) !== userId);
}
