// Answers about making the minimum smaller or larger.
import { proposalObstacle } from '../../../../utils/coach/proposals.js';
import { holds } from '../../../../utils/coach/safety/matching.js';
import { compareSize, largerForms, smallerForms } from '../../../../utils/minimum/resize.js';
import { propose } from '../proposing.js';
import { lately, patternsThat } from '../record.js';
import { quoted } from '../wording.js';
import { generalAdvice, stepsForRecord } from './advice.js';

export const SHRINK_QUESTION = 'Would you like a smaller minimum?';

const OBSTACLE_WORDS = {
  'too-early':
    "It's too early to tell yet, so give this minimum a few more days before changing it.",
  declined:
    "You chose to keep your minimum this week, so I'll leave it as it is. You can change it yourself with Edit habit in Today's menu.",
  health:
    "You mentioned your health recently, so I'd keep the minimum the same until a clinician is happy for you to do more.",
};

const stepsFor = (turn) => [
  ...turn.obstacles.flatMap(({ steps }) => steps),
  ...stepsForRecord(turn),
];

/** The answer with its proposal, or the reason why there can be none. */
function offering(turn, type, verdict, size) {
  const obstacle = proposalObstacle(turn.body, type);
  const steps = type === 'shrink' ? stepsFor(turn) : ['optional-extra', 'variety'];
  if (!obstacle) {
    // A smaller size that they chose needs no argument from the record.
    const grounds = turn.favours === type && lately(turn);
    return { say: [verdict, grounds], proposal: propose(turn, type, size), steps };
  }
  return {
    say: [OBSTACLE_WORDS[obstacle]],
    steps: obstacle === 'health' ? ['minimum-counts'] : steps,
    direct: true,
  };
}

export function keepMinimum(turn) {
  const kept = turn.minimum ? `we'll keep it at ${quoted(turn.minimum)}` : 'it stays as it is';
  return {
    say: [`That's fine, ${kept}.`],
    steps: [
      ...turn.obstacles.flatMap(({ steps }) => steps),
      ...turn.earlierSteps,
      ...stepsForRecord(turn),
    ],
    direct: true,
  };
}

export function shrinkOnRequest(turn) {
  const wantsLess =
    turn.lastReply?.proposal?.type === 'shrink' && holds(turn.meaning, 'still, even');
  const size = wantsLess ? smallerForms(turn.minimum ?? '').at(-1) : undefined;
  return offering(
    turn,
    'shrink',
    'Going smaller is a sound move, and it still counts in full.',
    size,
  );
}

export function feelsHard(turn) {
  const [pattern] = patternsThat(turn, 'hurts');
  const openers = turn.obstacles.slice(0, 1).map(({ opener }) => opener);
  if (turn.keepsMinimum) return { say: [...openers, lately(turn), pattern], steps: stepsFor(turn) };
  if (turn.favours === 'shrink' || turn.phase === 'new') {
    return offering(turn, 'shrink', 'Your record agrees: the minimum is asking too much just now.');
  }
  return {
    say: [
      lately(turn),
      pattern ?? 'That does not look oversized, though you know best how it feels.',
    ],
    steps: [
      ...turn.obstacles.flatMap(({ steps }) => steps),
      ...(pattern ? [] : ['first-step']),
      ...stepsForRecord(turn),
    ],
    ask: proposalObstacle(turn.body, 'shrink') ? null : SHRINK_QUESTION,
  };
}

export function readyForMore(turn) {
  if (turn.favours === 'expand' || proposalObstacle(turn.body, 'expand') === 'too-early') {
    return offering(turn, 'expand', 'Yes, you look ready for a little more.');
  }
  if (turn.favours === 'shrink') {
    return {
      say: [
        "Not yet. I'd keep it the same, or even go smaller, until it feels steady.",
        lately(turn),
      ],
      steps: [turn.phase === 'away' ? 'restart' : 'small-step-up', 'shrink'],
      direct: true,
    };
  }
  return {
    say: ["Not yet. I'd wait for a full week in a row that feels easy or light.", lately(turn)],
    steps: ['optional-extra', 'small-step-up'],
    direct: true,
  };
}

/** "Is it the right size?" and "What should I change?" */
export function whatToChange(turn) {
  if (turn.keepsMinimum) return generalAdvice(turn);
  if (turn.favours === 'shrink') return offering(turn, 'shrink', "I'd change the size first.");
  if (turn.favours === 'expand' || turn.phase === 'new') {
    return offering(turn, 'expand', 'It looks comfortable, so there is room to grow.');
  }
  const [pattern] = patternsThat(turn, 'hurts');
  return {
    say: ["The size looks about right, so I'd keep it.", lately(turn), pattern],
    steps: stepsForRecord(turn),
  };
}

/** A smaller size is theirs to choose. A larger one has to be modest, and needs a steady record. */
export function particularSize(turn) {
  const { askedSize, minimum } = turn;
  if (compareSize(askedSize, minimum) < 0) {
    return offering(turn, 'shrink', 'That works, and it will count in full.', askedSize);
  }
  const isModest = compareSize(askedSize, largerForms(minimum).at(-1) ?? minimum) <= 0;
  if (turn.favours !== 'expand') return readyForMore(turn);
  return isModest
    ? offering(turn, 'expand', 'That looks within reach.', askedSize)
    : offering(
        turn,
        'expand',
        "You look ready for more, but that is a big jump for a bad day, so I'd get there in stages.",
      );
}
