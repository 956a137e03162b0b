import { coachedAccount } from '../account/access.js';

/** For each kind of request: the records that it answers, and their status while it waits. */
export const REQUEST_KINDS = {
  chat: { list: 'coachMessages', waiting: 'sending' },
  insight: { list: 'insights', waiting: 'pending' },
  review: { list: 'weeklyReviews', waiting: 'pending' },
};

/** The pause before each retry. When the last retry fails, so does the request. */
export const BACK_OFF_MS = [3_000, 10_000, 30_000];

/** A failed request stays in the queue, so that Retry can send it under the same id. */
export const isOpen = (request) => request.state !== 'failed';

export const openRequestById = (records, id) =>
  records.requests.find((request) => request.id === id && isOpen(request));

export const requestFor = (records, replyId) =>
  records.requests.find((request) => request.replyId === replyId);

/** The oldest request of a kind that may go out as this user now. */
export function nextRequest(records, { userId, kind }, now) {
  if (coachedAccount(records, now)?.id !== userId) return undefined;
  return records.requests.find(
    (request) => request.userId === userId && request.kind === kind && isOpen(request),
  );
}
