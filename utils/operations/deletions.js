import { withChanges, without } from '../records/change.js';

function markAccount(records, account, habitId, { now, newId }) {
  const isCovered = (id) => habitId === null || id === habitId;
  const { id: userId, email, session, askedAbout } = account;
  // The signed-in account may also have history from another device.
  if (session !== 'open' && !askedAbout.some(isCovered)) return records;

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
  records.accounts.reduce((marked, account) => markAccount(marked, account, habitId, env), records);

export const finishDeletion = (records, { id }) => ({
  ...records,
  deletions: without(records.deletions, (deletion) => deletion.id === id),
});
