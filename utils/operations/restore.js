import { NO_RECORDS } from '../records/kinds.js';
import { habitById } from '../records/select.js';
import { COACH_REQUESTS } from '../requests/index.js';
import { markForDeletion } from './deletions.js';

const stopWaiting = (records, { subjectKind, waitingStatus }) => ({
  ...records,
  [subjectKind]: records[subjectKind].map((subject) =>
    subject.status === waitingStatus ? { ...subject, status: 'failed' } : subject,
  ),
});

/** Replaces the user's records with a file's. A file has no queue, so what waited offers Retry. */
export function restoreRecords(records, restored, env) {
  const { accounts, deletions } = records.habits
    .filter(({ id }) => !habitById(restored, id))
    .reduce((marked, { id }) => markForDeletion(marked, id, env), records);
  const stopped = Object.values(COACH_REQUESTS).reduce(stopWaiting, restored);
  return { ...NO_RECORDS, accounts, deletions, ...stopped };
}
