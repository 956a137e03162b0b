import { FILE_AUTHORS, namedAuthors } from '../account/authors.js';
import { NO_RECORDS } from '../records/kinds.js';
import { habitById } from '../records/select.js';
import { COACH_REQUESTS } from '../requests/index.js';
import { requestFor } from '../requests/queue.js';
import { markForDeletion } from './deletions.js';
import { setPreference } from './preferences.js';

/** A message, insight or review that waits with no request in the queue comes to offer Retry. */
export const failUnasked = (records) =>
  Object.values(COACH_REQUESTS).reduce(
    (marked, { subjectKind, waitingStatus }) => ({
      ...marked,
      [subjectKind]: marked[subjectKind].map((subject) =>
        subject.status === waitingStatus && !requestFor(records, subject.id)
          ? { ...subject, status: 'failed' }
          : subject,
      ),
    }),
    records,
  );

/** Replaces the user's records with a file's. A file has no queue, so what waited offers Retry. */
export function restoreRecords(records, restored, env) {
  const { accounts, deletions } = records.habits
    .filter(({ id }) => !habitById(restored, id))
    .reduce((marked, { id }) => markForDeletion(marked, id, env), records);
  const replaced = failUnasked({ ...NO_RECORDS, accounts, deletions, ...restored });
  const authors = namedAuthors(replaced);
  return setPreference(replaced, { id: FILE_AUTHORS, value: authors.length > 0 ? authors : null });
}
