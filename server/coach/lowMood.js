// Someone who sounds low never gets an error for an answer.
import { FIND_A_PERSON, PLAIN_FIND_A_PERSON } from '../../constants/safety.js';
import { ApiError } from '../errors.js';
import { CoachFailure } from './errors.js';
import { REFUSED } from './model/client.js';

/** Less than a turn may take, so that there is still time to send the fixed reply. */
const WAIT_FOR_MODEL_MS = 20_000;

const CHAT =
  "I'm sorry that things feel like this, and I'm glad you said so. You matter more than any habit, " +
  'and it can be as small as you need, or wait.';

export const LOW_INSIGHT = `That sounds like a heavy day, and you still did this for yourself. ${PLAIN_FIND_A_PERSON}`;

/** By kind. A review answers nobody, so it can fail and be tried again. */
export const LOW_REPLIES = {
  chat: { text: `${CHAT}\n\n${FIND_A_PERSON}`, topics: ['low-mood'] },
  insight: { text: LOW_INSIGHT, frictionTags: [], suggestion: 'none' },
};

/** What `write` gives, or null when the model fails, refuses, is slow or is over its daily limit. */
export async function unlessFailing(write, turn = {}) {
  const patience = AbortSignal.timeout(WAIT_FOR_MODEL_MS);
  const signal = AbortSignal.any([patience, turn.signal].filter(Boolean));
  try {
    const written = await write({ ...turn, signal });
    return written === REFUSED ? null : written;
  } catch (error) {
    if (patience.aborted || error instanceof CoachFailure || error instanceof ApiError) return null;
    throw error;
  }
}
