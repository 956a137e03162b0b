import { signedInAccount } from './access.js';

/** The oldest deletion that the backend has yet to make for this user. */
export const nextDeletion = (records, userId) =>
  records.deletions.find((deletion) => deletion.userId === userId);

/** A deletion that cannot be sent until its own user signs in. */
export const deletionNeedingSignIn = (records) =>
  records.deletions.find(({ userId }) => userId !== signedInAccount(records)?.id);
