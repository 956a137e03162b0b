// Answers that give no advice.
import { groundFor } from '../grounds.js';
import { oneOf, quoted } from '../wording.js';

const WAYS_IN = ['overview', 'struggling', 'right-size', 'advice'];

const habitOf = ({ body }) =>
  body.habit ? `your habit, ${quoted(body.habit.name)}` : 'your habit';

const todaysNeed = ({ fact, minimum }) =>
  minimum &&
  fact('streak')?.data.doneToday === false &&
  `${quoted(minimum)} is all that today needs.`;

/** An answer of fixed words, in wordings that take turns. */
export const saying =
  (...wordings) =>
  (turn) => ({ say: [oneOf(turn, turn.topic.id, wordings)] });

export const askWhatFor = () => ({
  ask: 'What would you like help with in your habit?',
  choices: WAYS_IN,
});

export const greet = (turn) => ({
  say: [
    oneOf(turn, 'hello', ['Hello.', 'Hi, good to see you.', "Hello, I'm here."]),
    groundFor(turn, ['lately', 'streak', 'total']),
  ],
  ...askWhatFor(),
});

export const startOver = (turn) => ({
  say: [
    oneOf(turn, 'misread', [
      'Sorry, I missed what you meant. Tell me again in other words, or pick one of these.',
      'My mistake. I follow best when a message is about one thing, so try the part that matters most.',
      'Sorry about that. I am a simple coach and some things are beyond me, but these are not.',
    ]),
  ],
  choices: WAYS_IN,
});

export const thank = (turn) => ({
  say: [
    oneOf(turn, 'thanks', ["You're welcome.", 'Any time.', 'Take care.']),
    !turn.lastReply?.safety && todaysNeed(turn),
  ],
});

export const chat = (turn) => ({
  say: [
    oneOf(turn, 'chit-chat', ['Thanks for telling me.', 'I hear you.', 'Noted.']),
    groundFor(turn, ['streak', 'lately', 'small']),
  ],
  ask: 'Is there anything about your habit that you would like to talk over?',
});

export function noteLife(turn) {
  const { learned, dropped } = turn;
  if (learned.length === 0 && dropped.length === 0) return chat(turn);
  return {
    say: [
      'Thanks for telling me.',
      dropped.length > 0 &&
        `I have dropped ${dropped.map(quoted).join(' and ')} from what I remember.`,
      learned.length > 0 && "I'll keep that in mind when we talk about fitting your habit in.",
    ],
  };
}

export const offTopic = (turn) => ({
  say: [
    oneOf(turn, 'off-topic', [
      `I can't help with that. I only know about keeping up ${habitOf(turn)}: how it is going, the size of your minimum, and what gets in the way.`,
      `That is outside what I know. I am here for ${habitOf(turn)}.`,
      `You will need to ask elsewhere for that one. My only subject is ${habitOf(turn)}.`,
    ]),
  ],
});

export const englishOnly = saying(
  'Sorry, the built-in coach reads only English. Please write to me in English. Simple words are fine.',
  'I can read only English. Please try again in English.',
  'Sorry, English only. A short, simple sentence is enough.',
);
