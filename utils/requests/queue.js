import { coachedAccount } from '../account/access.js';

/** The pause before each retry. When the last retry fails, so does the request. */
export const BACK_OFF_MS = [3_000, 10_000, 30_000];

/** A failed request stays in the queue, so that Retry can send it under the same id. */
export const isOpen = (request) => request.state !== 'failed';

export const openRequestById = (records, id) =>
  records.requests.find((request) => request.id === id && isOpen(request));

export const requestFor = (records, subjectId) =>
  records.requests.find((request) => request.subjectId === subjectId);

/** The oldest request of a type that may go out as this user now. */
export function nextRequest(records, { userId, type }, now) {
  if (coachedAccount(records, now)?.id !== userId) return undefined;
  return records.requests.find(
    (request) => request.userId === userId && request.type === type && isOpen(request),
  );
}
