// A request is stored in the same write as its subject, the record that waits for the reply, so
// neither is ever alone.
import { accountById } from '../account/access.js';
import { askersOf, withAuthorsNamed } from '../account/authors.js';
import { withChanges, without } from '../records/change.js';
import { COACH_REQUESTS } from '../requests/index.js';
import { BACK_OFF_MS, openRequestById, requestFor } from '../requests/queue.js';

export const dropRequests = (records, isDropped) => ({
  ...records,
  requests: without(records.requests, isDropped),
});

function noteAskedAbout(records, userId, habitId) {
  const { askedAbout } = accountById(records, userId);
  if (askedAbout.includes(habitId)) return records;
  return {
    ...withAuthorsNamed(records, askersOf(records, habitId)[0] ?? userId),
    accounts: withChanges(records.accounts, userId, { askedAbout: [...askedAbout, habitId] }),
  };
}

/** Puts a request at the end of the queue, in place of any that its subject has. */
export function queueRequest(records, { userId, type, habitId, subjectId, id, basis = null }, env) {
  const earlier = requestFor(records, subjectId);
  const request = { id: id ?? env.newId(), userId, type, habitId, subjectId, basis };
  const noted = noteAskedAbout(records, userId, habitId);
  const kind = COACH_REQUESTS[type].subjectKind;
  return {
    ...noted,
    [kind]: withChanges(noted[kind], subjectId, { userId }),
    requests: [
      ...records.requests.filter((other) => other !== earlier),
      { ...request, state: 'queued', failedTries: 0 },
    ],
  };
}

/**
 * Notes what a try is about to send. The backend answers a repeated id with its stored reply, so
 * once the facts or the minimum differ from an earlier try's, the request takes a new id.
 */
export function startTry(records, { id, basis }, { newId }) {
  const request = openRequestById(records, id);
  if (!request) return records;
  const isSame = JSON.stringify(request.basis) === JSON.stringify(basis);
  const changes = {
    state: 'queued',
    ...(!isSame && { basis, id: request.basis ? newId() : id }),
  };
  return {
    // Clearing the conversation while this request waited has taken the habit off the list.
    ...noteAskedAbout(records, request.userId, request.habitId),
    requests: withChanges(records.requests, id, changes),
  };
}

/** Ends a request, and leaves its record offering Retry. */
export function failRequest(records, { id, failure }) {
  const request = openRequestById(records, id);
  if (!request) return records;
  const kind = COACH_REQUESTS[request.type].subjectKind;
  return {
    ...records,
    [kind]: withChanges(records[kind], request.subjectId, { status: 'failed', failure }),
    requests: withChanges(records.requests, id, { state: 'failed' }),
  };
}

/** Counts a try that may go better later. The last one fails the request. */
export function failTry(records, { id, failure }) {
  const request = openRequestById(records, id);
  if (!request) return records;
  if (request.failedTries >= BACK_OFF_MS.length) return failRequest(records, { id, failure });
  const changes = { state: 'backing-off', failedTries: request.failedTries + 1 };
  return { ...records, requests: withChanges(records.requests, id, changes) };
}
