import { replyFailure, replyFields } from '../account/replies.js';
import { MAX_COUNT } from '../coach/limits.js';
import { withChanges } from '../records/change.js';
import { habitById, replyById } from '../records/select.js';
import { openRequestById, REQUEST_KINDS } from '../requests/queue.js';
import { tidyLine } from '../text/words.js';
import { dropRequests, failRequest } from './requests.js';

/** Adds the coach's answer to the thread, and marks the user's message as sent. */
export function answerMessage(records, { habitId, replyId }, fields, { now, newId }) {
  const answer = {
    id: newId(),
    habitId,
    role: 'coach',
    status: 'sent',
    createdAt: new Date(now).toISOString(),
    replyTo: replyId,
    ...fields,
  };
  const thread = withChanges(records.coachMessages, replyId, { status: 'sent' });
  return { ...records, coachMessages: [...thread, answer] };
}

function remember(records, habitId, texts, { now, newId }) {
  const { status, memories } = habitById(records, habitId);
  const known = memories ?? [];
  const isNew = (text) => known.every((memory) => memory.text.toLowerCase() !== text.toLowerCase());
  const added = [...new Set(texts.map(tidyLine))]
    .filter(isNew)
    .map((text) => ({ id: newId(), text, createdAt: new Date(now).toISOString() }));
  if (added.length === 0 || status !== 'active') return records;
  const kept = [...known, ...added].slice(-MAX_COUNT.memories);
  return { ...records, habits: withChanges(records.habits, habitId, { memories: kept }) };
}

function fillIn(records, { kind, replyId }, fields) {
  const { list } = REQUEST_KINDS[kind];
  // An insight that was asked for again still holds the proposal that the user decided on.
  const proposal = replyById(records, replyId).reply.proposal ?? fields.proposal;
  const changes = { ...fields, proposal, status: 'ready' };
  return { ...records, [list]: withChanges(records[list], replyId, changes) };
}

/** Stores the backend's reply to a request. One to a request that has since gone is dropped. */
export function storeAnswer(records, { id, reply }, env) {
  const request = openRequestById(records, id);
  if (!request) return records;
  const failure = replyFailure(request.kind, reply);
  if (failure) return failRequest(records, { id, failure });

  const fields = replyFields(request.kind, reply, request.basis);
  const done = dropRequests(records, (other) => other === request);
  if (request.kind !== 'chat') return fillIn(done, request, fields);
  const answered = answerMessage(done, request, fields, env);
  return remember(answered, request.habitId, reply.remember ?? [], env);
}
