import { FIND_A_PERSON, HELPLINES, SAFETY_REPLIES } from '../../../constants/safety.js';
import { MAX_COACH_TEXT } from '../../../utils/coach/limits.js';
import { wordKeysOf } from '../../../utils/coach/patternWords.js';
import { REQUEST_SCHEMAS } from '../../../utils/schemas/requests.js';
import { clip } from '../../../utils/text/length.js';
import { tidyLine } from '../../../utils/text/words.js';
import { actionProblem } from '../checks/action.js';
import { isSameText, problem } from '../checks/index.js';
import { understand } from '../understand.js';
import { draftOf } from './shared.js';

const { body: chatRequest, reply: chatReply } = REQUEST_SCHEMAS.chat;

/** Memories return in every later request, so most of one's words must be the user's own. */
function isGrounded(memory, text) {
  const [words, said] = [memory, text].map(wordKeysOf);
  return words.filter((word) => said.includes(word)).length > words.length / 2;
}

async function modelMemories({ remember }, { body, reader }) {
  const memories = remember
    .map(tidyLine)
    .filter((memory) => !body.memories.some((kept) => isSameText(kept, memory)))
    .filter((memory) => isGrounded(memory, body.text));
  const readings = await reader.readNotes(memories);
  return memories.filter((_, index) => !readings[index].safety);
}

function withPersonToFind(text) {
  if (text.includes(HELPLINES)) return text;
  const closing = `\n\n${FIND_A_PERSON}`;
  return clip(text, MAX_COACH_TEXT.reply - closing.length) + closing;
}

/** Whether the message turns down a change of minimum in words, as "Not now" does with a tap. */
function declinesChange({ topic, guideStep }, { messages }) {
  if (guideStep) return false;
  const proposal = messages.at(-1)?.proposal;
  return topic === 'keep' || (topic === 'no' && Boolean(proposal) && !proposal.outcome);
}

export const chat = {
  name: 'chat',
  request: chatRequest,
  reply: chatReply,
  draft: draftOf(chatReply, { forget: true, declines: true, topics: true, said: true }),

  task: `Answer the person's "newMessage", in "text". "messages" is the conversation before it.
- Write under 120 words. Answer what was asked first, and use their record where it bears on it.
- When they want advice, give one next step, and after a plain look-up or good news give none. Build on "habit.plan" if they have one, and otherwise help them find a cue in their own day. You may put the step in **bold**. No headings, images or links.
- Ask at most one question. Do not repeat advice that you already gave, or that they turned down.
- If they want to add more habits, bring them back to this one. If the message has nothing to do with habits, say kindly that this habit is what you can help with.
- "action": a card that does one thing when they tap it, or usually null. Offer one only for what their new message asks or raises, and never say that it is done. "plan" saves when they will do the habit ("After breakfast"), "reminder" sets the daily reminder ("HH:mm"), "check-in" adds one of "openDays" that they say they did, "later" saves another habit's name, and "archive" ends a habit that has stuck.
- The app also has Calendar (edit or delete any day, read notes), Today's menu (edit, archive, set aside or delete the habit), Archive (pick a habit up again) and Settings (reminder, export, restore, account). It has no second habit, rest days or streak freezes.
- A memory that starts with "Why:" is their reason for this habit. Quote it when they ask why they are doing this.
- "choices": when you cannot tell what they mean, ask, and give up to 4 short replies in their voice that they can tap. Usually none.
- "remember": up to 2 lasting things about their life from this message, in a few of their own words ("works night shifts"). Nothing about health, and nothing already in "memories". Usually none.`,

  async read(body, reader) {
    const reading = await understand(body, reader);
    return { ...reading, declines: declinesChange(reading, body) };
  },

  fixedReply: (flag) => ({ text: SAFETY_REPLIES[flag] }),

  textsOf: ({ text, choices }) => [text, ...choices],

  problemsOf(reply, body) {
    const { text, messages } = body;
    const [question, answer] = messages.slice(-2);
    const repeats = answer?.role === 'coach' && isSameText(answer.text, reply.text);
    return [
      actionProblem(reply, body),
      repeats &&
        !isSameText(question.text, text) &&
        problem('repeat', 'That is your last reply again. Answer the new message.'),
    ];
  },

  async finish(reply, turn) {
    const { isLow, topic, life, declines } = turn.reading;
    return {
      ...reply,
      text: isLow ? withPersonToFind(reply.text) : reply.text,
      topics: topic ? [topic] : [],
      remember: reply.source === 'model' ? await modelMemories(reply, turn) : reply.remember,
      forget: life.outdated,
      declines,
    };
  },
};
