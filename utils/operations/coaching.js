import { SAFETY_REPLIES } from '../../constants/safety.js';
import { signedInAccount } from '../account/access.js';
import { withAuthorsNamed } from '../account/authors.js';
import { statesCrisis } from '../reading/explicit.js';
import { removeWithOwned } from '../records/cascade.js';
import { coachDraftId } from '../records/definitions/preferences.js';
import { messagesOf, preferenceOf } from '../records/select.js';
import { answerMessage, storeAnswer } from './answers.js';
import { markForDeletion } from './deletions.js';
import { requireActiveHabit, requireCoachedUser, requireText } from './guards.js';
import { setPreference } from './preferences.js';
import { queueRequest } from './requests.js';

const CRISIS_REPLY = { text: SAFETY_REPLIES.crisis, safety: 'crisis', source: 'built-in' };

/** The draft goes when it is what was sent. Tapping an opening question leaves it alone. */
function withoutDraft(records, { habitId, text }) {
  const id = coachDraftId(habitId);
  const isSent = preferenceOf(records, id)?.trim() === text;
  return isSent ? setPreference(records, { id, value: null }) : records;
}

export function sendMessage(records, { habitId, text }, env) {
  requireActiveHabit(records, habitId);
  const userId = signedInAccount(records)?.id;
  const message = {
    id: env.newId(),
    habitId,
    userId,
    role: 'user',
    text: requireText('message', text),
    status: 'sending',
    createdAt: new Date(env.now).toISOString(),
  };
  const stored = {
    ...withoutDraft(records, message),
    coachMessages: [...records.coachMessages, message],
  };
  const asked = { type: 'chat', habitId, subjectId: message.id };
  if (statesCrisis(message.text)) {
    return answerMessage(stored, asked, { ...CRISIS_REPLY, userId }, env);
  }
  return queueRequest(stored, { ...asked, userId: requireCoachedUser(records, env.now) }, env);
}

/** Stores a reply as its user's. If they have left, its request waits for them to come back. */
export const acceptAnswer = (records, { id, userId, reply }, env) =>
  signedInAccount(records)?.id === userId
    ? storeAnswer(records, { id, reply: { ...reply, userId } }, env)
    : records;

/** Deletes a habit's conversation, and the replies that the backend keeps for the habit. */
export function clearThread(records, { habitId }, env) {
  requireActiveHabit(records, habitId);
  if (messagesOf(records, habitId).length === 0) return records;
  const marked = markForDeletion(withAuthorsNamed(records), habitId, env);
  return removeWithOwned(marked, 'coachMessages', (each) => each.habitId === habitId);
}
