// Answers about making the minimum smaller or larger.
import { proposalObstacle } from '../../../../utils/coach/proposals.js';
import { compareSize, largerForms, smallerForms } from '../../../../utils/minimum/resize.js';
import { propose } from '../proposing.js';
import { lately, patternsThat } from '../record.js';
import { marked, oneOf, quoted } from '../wording.js';
import { stepsForRecord } from './advice.js';

export const SHRINK_QUESTION = marked('question.shrink', 'Would you like a smaller minimum?');

const OBSTACLE_WORDS = {
  'too-early': [
    "It's too early to tell yet, so give this minimum a few more days before changing it.",
    'This minimum is still new. A few more days will show how it fits.',
    'I have too little to go on yet. Ask me again in a few days.',
  ],
  declined: [
    "You recently chose to keep your minimum, so I'll leave it as it is. You can change it yourself with Edit habit in Today's menu.",
  ],
  health: [
    "You mentioned your health recently, so I'd keep the minimum the same until a clinician is happy for you to do more.",
  ],
};

/** Why the size can stay, by how the minimum feels. */
const RIGHT_SIZE = {
  easy: [
    'You rate it as light, so the size is not what gets in the way.',
    "It feels easy when you do it, so I'd keep the size and work on when it happens.",
    'By your ratings it is small enough, and a step up can wait for a full week in a row.',
  ],
  mixed: [
    "Nothing in your record calls for a change of size, so I'd keep it.",
    "I'd leave the size as it is for another week.",
    'It is neither a steady strain nor plainly easy, so it can stay.',
  ],
  unrated: [
    'I have no recent rating of this minimum, so I cannot tell how it feels.',
    'Rate your next few check-ins and I can say how it fits.',
    "With no recent ratings to go on, I'd leave the size as it is.",
  ],
};

/** The answer with its proposal, or the reason why there can be none. */
function offering(turn, type, verdict, size) {
  const obstacle = proposalObstacle(turn.body, type);
  if (obstacle) return { say: [oneOf(turn, obstacle, OBSTACLE_WORDS[obstacle])] };
  return {
    // A smaller size that they chose needs no argument from the record.
    say: [verdict, turn.favours === type && lately(turn)],
    proposal: propose(turn, type, size),
    steps: turn.likelyTopics.find(({ tag }) => tag)?.steps,
  };
}

const asksFor = ({ askedSize, minimum, body }, direction) =>
  askedSize && Math.sign(compareSize(askedSize, minimum, body.habit.name)) === direction;

/** Someone who asks for a smaller minimum always gets one, and a smaller one still if they ask again. */
export function shrinkOnRequest(turn) {
  if (asksFor(turn, 1)) return readyForMore(turn);
  const offered = turn.openProposal?.type === 'shrink' && turn.openProposal.minimumVersion;
  const smallerStill = offered
    ? (smallerForms(offered, turn.body.habit?.name)[0] ?? offered)
    : undefined;
  return offering(
    { ...turn, body: { ...turn.body, asksForSmaller: true } },
    'shrink',
    oneOf(turn, 'asked-smaller', [
      'Going smaller is a sound move, and it still counts in full.',
      'Of course. A small one that happens beats a big one that does not.',
      'Yes. There is no such thing as too small here.',
    ]),
    turn.askedSize ?? smallerStill,
  );
}

/** A larger minimum needs a steady record, and has to be a modest step. */
export function readyForMore(turn) {
  const { askedSize, minimum, favours, body } = turn;
  if (asksFor(turn, -1)) return shrinkOnRequest(turn);
  if (favours === 'expand' || OBSTACLE_WORDS[proposalObstacle(body, 'expand')]) {
    const { name } = body.habit ?? {};
    const isLeap =
      askedSize && compareSize(askedSize, largerForms(minimum, name).at(-1) ?? minimum, name) > 0;
    const verdicts = isLeap
      ? [
          "You look ready for more, but that is a big jump for a bad day, so I'd get there in stages.",
        ]
      : [
          'You look ready for a little more.',
          'It has been light and regular, so there is room to grow.',
          'Your record supports a small step up.',
        ];
    return offering(
      turn,
      'expand',
      oneOf(turn, 'expand', verdicts),
      isLeap ? undefined : askedSize,
    );
  }
  const verdict = oneOf(turn, 'not-yet', [
    favours === 'shrink'
      ? "Not yet. I'd keep it the same, or even go smaller, until it feels steady."
      : "Not yet. I'd wait for a full week in a row that you rate easy or light.",
    "I'd keep the minimum where it is for now, since it has to hold on your worst day too.",
    'Not yet, by your record. It is your habit, though, and Edit habit changes it whenever you like.',
  ]);
  return { say: [verdict, lately(turn)], steps: ['optional-extra', 'small-step-up', 'variety'] };
}

export function keepMinimum(turn) {
  const kept = turn.minimum ? quoted(turn.minimum) : 'its present size';
  const verdict = oneOf(turn, 'keep', [
    `That's fine, we'll keep it at ${kept}.`,
    `Understood: it stays at ${kept}.`,
    `You know best what fits, so we keep ${kept}.`,
  ]);
  const earlier = turn.earlierTopics.findLast(({ openers }) => openers)?.steps ?? [];
  return {
    say: [verdict],
    steps: [...earlier, ...stepsForRecord(turn)].filter((id) => id !== 'shrink'),
  };
}

export function feelsHard(turn) {
  const isOpen = !turn.keepsMinimum && !proposalObstacle(turn.body, 'shrink');
  if (isOpen && turn.favours === 'shrink') {
    return offering(
      turn,
      'shrink',
      oneOf(turn, 'lighter', [
        turn.feelsHard
          ? 'Your record agrees: the minimum is asking too much just now.'
          : 'It has been fitting into only some of your days, and a smaller one fits into more.',
        'The size is the easiest thing to change, so I would start there.',
        'A lighter minimum would give you more days with it.',
      ]),
    );
  }
  const opener = oneOf(turn, 'too-hard', [
    "I'm sorry it feels hard. How it feels matters more than any figure.",
    'Hard stretches come, and there are ways to take some weight off.',
    'It is not meant to be a test of endurance.',
  ]);
  return {
    say: [opener, patternsThat(turn, 'hurts')[0] ?? lately(turn)],
    steps: ['first-step', ...stepsForRecord(turn)],
    ...(!turn.keepsMinimum && { ask: SHRINK_QUESTION, choices: ['shrink', 'keep'] }),
  };
}

/** "Is it the right size?" and "What should I change?" */
export function whatToChange(turn) {
  const { favours, keepsMinimum, phase, body } = turn;
  if (turn.askedSize) return readyForMore(turn);
  if (keepsMinimum) return keepMinimum(turn);
  if (favours === 'expand') return readyForMore(turn);
  if (favours === 'shrink') return feelsHard(turn);
  const verdicts =
    phase === 'new'
      ? OBSTACLE_WORDS['too-early']
      : (RIGHT_SIZE[body.minimumFeels] ?? RIGHT_SIZE.unrated);
  return {
    say: [
      oneOf(turn, 'right-size', verdicts),
      turn.fact('minimum-current'),
      'The right size is one that you would still do on your worst day.',
    ],
  };
}
