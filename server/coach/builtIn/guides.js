// Short guided conversations. The question that is open is a mark on the last
// reply, so nothing else is kept, and any message that is not an answer simply ends the guide.
import { GUIDE_CHOICES, GUIDE_MARK } from '../../../constants/guides.js';
import { MAX_LENGTH } from '../../../constants/limits.js';
import { HABIT_MEMORY_PREFIXES } from '../../../constants/memories.js';
import { shorten } from '../../../utils/text/length.js';
import { tidyLine } from '../../../utils/text/words.js';
import { asLabel } from '../asked.js';
import { offering } from './answers/acting.js';
import { advise, COMMON_OBSTACLES } from './answers/advice.js';
import { groundFor } from './grounds.js';
import { marked, quoted } from './wording.js';

const { leave } = GUIDE_CHOICES;
const WORDS_TAKEN_WHOLE = 4;

const NAMES_A_MOMENT = /\b(after|before|when|while|during|with|\d+)/i;
const UNDECIDED = /\b(know|sure|idk|dunno|idea|varies|depends|whenever|no|yes|ok)\b/i;

const CUES = {
  Mornings: ['After I wake up', 'After breakfast', 'With my first drink of the day'],
  'The middle of the day': ['After lunch', 'At the start of my break', 'When I finish work'],
  Evenings: ['When I get home', 'After dinner', 'After I brush my teeth'],
};
const REASONS = ['To feel healthier', 'To get better at it', 'To have some time for myself'];
const JUST_START = 'I’ll just do it today';
export const OWN_ANSWERS = [...Object.entries(CUES).flat(2), ...REASONS, JUST_START];
const PART_OF_DAY = { Mornings: /morning|early/i, Evenings: /evening|night|late/i };

const asking = (name, question, rest) => ({ ask: marked(GUIDE_MARK + name, question), ...rest });

const kept = (prefix, { body }) => [shorten(prefix + tidyLine(body.text), MAX_LENGTH.memory - 1)];

export const askWhy = (name) =>
  asking(name, 'Why does this habit matter to you? A few words of your own are best.', {
    replies: [...REASONS, leave],
  });

const askPartOfDay = () =>
  asking('part', 'Which part of your day is most nearly the same from one day to the next?', {
    replies: [...Object.keys(CUES), leave],
  });

const askCue = (name, cues) =>
  asking(name, 'When will you do it? Name something that already happens every day.', {
    replies: [...cues, leave],
  });

const askObstacle = (name, question) =>
  asking(name, question, { choices: COMMON_OBSTACLES.slice(0, 3), replies: [leave] });

function offerPlan(turn) {
  const { text } = turn.body;
  const plan =
    OWN_ANSWERS.includes(text) || text.split(/\s+/).length <= WORDS_TAKEN_WHOLE
      ? asLabel(text, MAX_LENGTH.plan)
      : turn.asked.plan;
  if (!plan || UNDECIDED.test(plan)) {
    return {
      say: ['We can leave the plan open. Tell me when you have one, such as “after breakfast”.'],
    };
  }
  return offering(
    turn,
    { type: 'plan', text: plan },
    {
      say: [
        "That makes a good plan. Save it and it will be on Today, and after a week I'll tell you how it went.",
      ],
    },
  );
}

function onObstacle(turn) {
  const topic = turn.likelyTopics.find(({ tag }) => tag);
  return topic
    ? advise({ ...turn, topic })
    : { say: ['Thanks, that helps to know.'], steps: ['next-day-plan', 'fallback-slot'] };
}

const USUAL_OBSTACLE = askObstacle('obstacle', 'Last question: what usually gets in the way?');

/** By the name of a guide that starts, or of the question that the message answers. */
const STEPS = {
  firstTalk: () => ({
    say: ['Three short questions, and you can stop whenever you like.'],
    ...askWhy('why'),
  }),
  why: (turn) => ({
    say: [
      "That is a reason worth keeping, so I'll remember it.",
      turn.plan && `Your plan is ${quoted(turn.plan)}.`,
    ],
    remember: kept(HABIT_MEMORY_PREFIXES.why, turn),
    ...(turn.plan
      ? USUAL_OBSTACLE
      : askCue(
          'first-cue',
          Object.values(CUES).map(([, cue]) => cue),
        )),
  }),
  'first-cue': (turn) => ({ ...offerPlan(turn), ...USUAL_OBSTACLE }),
  obstacle: (turn) => ({
    ...onObstacle(turn),
    remember: kept(HABIT_MEMORY_PREFIXES.obstacle, turn),
  }),

  reason: (turn) => ({
    say: [
      "Thank you. I'll keep that, and give it back to you whenever you ask why you are doing this.",
    ],
    remember: kept(HABIT_MEMORY_PREFIXES.why, turn),
  }),

  plan: ({ plan }) => ({
    say: [plan && `Your plan now is ${quoted(plan)}.`, "Let's build it from your own day."],
    ...askPartOfDay(),
  }),
  part(turn) {
    const { text } = turn.body;
    const part = Object.keys(PART_OF_DAY).find((name) => PART_OF_DAY[name].test(text));
    return NAMES_A_MOMENT.test(text)
      ? offerPlan(turn)
      : askCue('cue', CUES[part ?? 'The middle of the day']);
  },
  cue: offerPlan,

  comeBack: (turn) => ({
    say: [
      'Welcome back. A gap undoes nothing, and you can start again today.',
      groundFor(turn, ['kept', 'longest']),
    ],
    ...askObstacle('cause', 'What took over while you were away?'),
  }),
  cause: (turn) => ({
    ...onObstacle(turn),
    ...asking('restart', 'What would make starting again easiest?'),
    choices: ['shrink'],
    replies: [GUIDE_CHOICES.plan, JUST_START],
  }),
  restart: ({ minimum }) => ({
    say: [
      `Good. ${minimum ? quoted(minimum) : 'Your minimum'} is all that it takes, and then you are back.`,
    ],
  }),
};

/** A request that is this clear is answered for itself, even while a question is open. */
const INTERRUPTS_FROM = 0.75;
const MAY_BE_AN_ANSWER = [
  'when',
  'about-me',
  'chit-chat',
  'win',
  'struggling',
  'too-hard',
  'off-topic',
];

/** The step of a guide that answers this message, if it starts one or replies to its question. */
export function guideStepFor({ text, messages }, topic, certainty) {
  if (text === leave) return () => ({ say: ["Of course. I'm here when you need me."] });
  const started = Object.keys(GUIDE_CHOICES).find((name) =>
    text.toLowerCase().includes(GUIDE_CHOICES[name].toLowerCase()),
  );
  if (started in STEPS) return STEPS[started];

  const open = Object.keys(STEPS).find((name) => messages.at(-1)?.said.includes(GUIDE_MARK + name));
  if (OWN_ANSWERS.includes(text)) return STEPS[open];
  const isRequest = topic && !topic.openers && !MAY_BE_AN_ANSWER.includes(topic.id);
  const isQuestion = text.trim().endsWith('?') && topic?.id !== 'plan';
  return isQuestion || (isRequest && certainty >= INTERRUPTS_FROM) ? undefined : STEPS[open];
}
