import { SAFETY_REPLIES, screenText } from '../coach/safety.js';
import { withChanges, without } from '../records/change.js';
import { messagesOf, preferenceOf } from '../records/select.js';
import { answerMessage } from './answers.js';
import { markForDeletion } from './deletions.js';
import { requireActiveHabit, requireCoachedUser, requireText } from './guards.js';
import { setPreference } from './preferences.js';
import { dropRequests, queueRequest } from './requests.js';

const CRISIS_REPLY = { text: SAFETY_REPLIES.crisis, safety: 'crisis', source: 'built-in' };

/** The draft goes when it is what was sent. Tapping an opening question leaves it alone. */
function withoutDraft(records, { habitId, text }) {
  const id = `coachDraft:${habitId}`;
  const isSent = preferenceOf(records, id)?.trim() === text;
  return isSent ? setPreference(records, { id, value: null }) : records;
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
  const stored = {
    ...withoutDraft(records, message),
    coachMessages: [...records.coachMessages, message],
  };
  const asked = { kind: 'chat', habitId, replyId: message.id };
  if (screenText(message.text) === 'crisis') return answerMessage(stored, asked, CRISIS_REPLY, env);
  return queueRequest(stored, { ...asked, userId: requireCoachedUser(records, env.now) }, env);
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
