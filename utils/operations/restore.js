import { NO_RECORDS } from '../records/kinds.js';
import { habitById } from '../records/select.js';
import { markForDeletion } from './deletions.js';

const stopWaiting = (list, waiting) =>
  list.map((record) => (record.status === waiting ? { ...record, status: 'failed' } : record));

/** Replaces the user's records with a file's. A file has no queue, so what waited offers Retry. */
export function restoreRecords(records, restored, env) {
  const { accounts, deletions } = records.habits
    .filter(({ id }) => !habitById(restored, id))
    .reduce((marked, { id }) => markForDeletion(marked, id, env), records);
  return {
    ...NO_RECORDS,
    accounts,
    deletions,
    ...restored,
    insights: stopWaiting(restored.insights, 'pending'),
    coachMessages: stopWaiting(restored.coachMessages, 'sending'),
    weeklyReviews: stopWaiting(restored.weeklyReviews, 'pending'),
  };
}
