import { accountById } from '../account/access.js';
import { historyHolders } from '../account/deletions.js';
import { withChanges, without } from '../records/change.js';

function mark(records, { userId, habitId }, { now, newId }) {
  const isCovered = (id) => habitId === null || id === habitId;
  const { email = null, askedAbout = [] } = accountById(records, userId) ?? {};
  const isSuperseded = (deletion) => deletion.userId === userId && isCovered(deletion.habitId);
  const marker = { id: newId(), userId, email, habitId, before: new Date(now).toISOString() };
  return {
    ...records,
    accounts: withChanges(records.accounts, userId, { askedAbout: without(askedAbout, isCovered) }),
    deletions: [...without(records.deletions, isSuperseded), marker],
  };
}

/** Leaves a marker for each account that may have AI history for the habit, or for any when null. */
export const markForDeletion = (records, habitId, env) =>
  historyHolders(records, habitId).reduce((marked, holder) => mark(marked, holder, env), records);

export const finishDeletion = (records, { id }) => ({
  ...records,
  deletions: without(records.deletions, (deletion) => deletion.id === id),
});
