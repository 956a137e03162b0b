import { coachedAccount } from '../account/access.js';
import { REQUEST_KINDS, requestFor } from '../account/queue.js';
import { SAFETY_REPLIES, screenText } from '../coach/safety.js';
import { withChanges, without } from '../records/change.js';
import { checkInById, messagesOf, replyById } from '../records/select.js';
import { answerMessage } from './answers.js';
import { markForDeletion } from './deletions.js';
import { requireActiveHabit, requireText } from './guards.js';
import { setPreference } from './preferences.js';
import { Refusal } from './refusal.js';
import { dropRequests, queueRequest } from './requests.js';

const CRISIS_REPLY = { text: SAFETY_REPLIES.crisis, safety: 'crisis', source: 'built-in' };

function requireCoachedUser(records, now) {
  const account = coachedAccount(records, now);
  if (!account) throw new Refusal('The coach needs premium, and your agreement to what is sent.');
  return account.id;
}

export function sendMessage(records, { habitId, text }, env) {
  requireActiveHabit(records, habitId);
  const message = {
    id: env.newId(),
    habitId,
    role: 'user',
    text: requireText('message', text),
    status: 'sending',
    createdAt: new Date(env.now).toISOString(),
  };
  const stored = setPreference(
    { ...records, coachMessages: [...records.coachMessages, message] },
    { id: `coachDraft:${habitId}`, value: null },
  );
  const asked = { kind: 'chat', habitId, replyId: message.id };
  if (screenText(message.text) === 'crisis') return answerMessage(stored, asked, CRISIS_REPLY, env);
  return queueRequest(stored, { ...asked, userId: requireCoachedUser(records, env.now) }, env);
}

/** Asks again for a failed message, insight or review, with a full set of tries. */
export function retryRequest(records, { replyId }, env) {
  const { kind: list, reply } = replyById(records, replyId) ?? {};
  if (reply?.status !== 'failed') return records;
  const { habitId } = reply.checkInId ? checkInById(records, reply.checkInId) : reply;
  requireActiveHabit(records, habitId);
  const userId = requireCoachedUser(records, env.now);

  const [kind, { waiting }] = Object.entries(REQUEST_KINDS).find(([, of]) => of.list === list);
  const earlier = requestFor(records, replyId);
  const { id, basis } = earlier?.userId === userId ? earlier : {};
  return queueRequest(
    { ...records, [list]: withChanges(records[list], replyId, { status: waiting, failure: null }) },
    { id, basis, userId, kind, habitId, replyId },
    env,
  );
}

/** Deletes a habit's conversation, and the replies that the backend keeps for the habit. */
export function clearThread(records, { habitId }, env) {
  requireActiveHabit(records, habitId);
  if (messagesOf(records, habitId).length === 0) return records;
  const belongs = (record) => record.habitId === habitId;
  const cleared = dropRequests(
    { ...records, coachMessages: without(records.coachMessages, belongs) },
    (request) => belongs(request) && request.kind === 'chat',
  );
  return markForDeletion(cleared, habitId, env);
}

export function forgetMemory(records, { habitId, memoryId }) {
  const habit = requireActiveHabit(records, habitId);
  const memories = habit.memories && without(habit.memories, ({ id }) => id === memoryId);
  return { ...records, habits: withChanges(records.habits, habitId, { memories }) };
}
