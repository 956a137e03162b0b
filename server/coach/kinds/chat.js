import { screenText, SAFETY_REPLIES } from '../../../utils/coach/safety.js';
import { REQUEST_SCHEMAS } from '../../../utils/schemas/requests.js';
import { tidyLine } from '../../../utils/text/words.js';
import { isSameText, problem } from '../checks/index.js';
import { draftOf } from './shared.js';

const { body: chatRequest, reply: chatReply } = REQUEST_SCHEMAS.chat;

const startsOfWords = (text) =>
  (text.toLowerCase().match(/\p{L}{3,}/gu) ?? []).map((word) => word.slice(0, 4));

/** Memories return in every later request, so a model's must come from what the user just wrote. */
function isGrounded(memory, { text }) {
  const said = new Set(startsOfWords(text));
  return startsOfWords(memory).some((start) => said.has(start)) && screenText(memory) === null;
}

function newMemories({ remember, source }, body) {
  return remember
    .map(tidyLine)
    .filter((memory) => !body.memories.some((kept) => isSameText(kept, memory)))
    .filter((memory) => source !== 'model' || isGrounded(memory, body));
}

export const chat = {
  name: 'chat',
  request: chatRequest,
  reply: chatReply,
  draft: draftOf(chatReply, { forget: true, topics: true, said: true }),

  task: `Answer the person's new message, which is "text". "messages" is the conversation before it.
- Write under 120 words. Answer what was asked first, and use their record where it bears on it.
- Give one next step, as an if-then plan where one fits ("After I ..., I will ..."). You may put it in **bold**. No headings, images or links.
- Ask at most one question. Do not repeat advice that you already gave, or that they turned down.
- If they want to add more habits, bring them back to this one. If the message has nothing to do with habits, say kindly that this habit is what you can help with.
- "remember": up to 2 lasting things about their life from this message, in a few of their own words ("works night shifts"). Nothing about health, and nothing already in "memories". Usually none.`,

  newWords: ({ text }) => [text],

  fixedReply: (flag) => ({ text: SAFETY_REPLIES[flag], remember: [] }),

  textsOf: ({ text }) => [text],

  problemsOf(reply, { text, messages }) {
    const [question, answer] = messages.slice(-2);
    const repeats = answer?.role === 'coach' && isSameText(answer.text, reply.text);
    return repeats && !isSameText(question.text, text)
      ? [problem('repeat', 'That is your last reply again. Answer the new message.')]
      : [];
  },

  finish: (reply, body) => ({ ...reply, remember: newMemories(reply, body) }),
};
