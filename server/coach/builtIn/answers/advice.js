// An answer is a function of the turn that gives any of:
//   say        what to say first
//   steps      the tactics from which one next step is chosen
//   proposal   a change of minimum, offered in place of a step
//   action     something that the app offers to do
//   ask        a closing question
//   choices    ids of topics to offer as replies, and `replies`, others in their own words
//   remember   new memories
import { groundFor } from '../grounds.js';
import { propose } from '../proposing.js';
import { lately, patternsThat } from '../record.js';
import { oneOf } from '../wording.js';

const STEPS_FOR_PHASE = {
  new: ['anchor', 'visible-cue', 'prepare'],
  away: ['restart', 'anchor', 'next-day-plan'],
  hard: ['first-step', 'prepare', 'pair-with-pleasure'],
  patchy: ['anchor', 'next-day-plan', 'fallback-slot'],
  steady: ['anchor', 'next-day-plan', 'prepare', 'reward'],
  easy: ['optional-extra', 'variety', 'notice-progress'],
};

export const COMMON_OBSTACLES = ['busy', 'tiredness', 'forgetting', 'motivation'];

/** The tactics that answer a pattern which hurts. */
export const stepsAgainst = ({ frictions, data }) => [
  ...frictions.flatMap(({ steps }) => steps),
  data.kind === 'time' ? 'same-slot' : 'fallback-slot',
];

/** The tactics that the record alone points to. */
export const stepsForRecord = (record) => [
  ...patternsThat(record, 'hurts').flatMap(stepsAgainst),
  ...STEPS_FOR_PHASE[record.phase],
];

/** A shrink that the user did not ask for, unless one was just offered or turned down. */
export const unaskedShrink = (turn) =>
  turn.feelsHard && !turn.keepsMinimum && !turn.lastReply?.proposal
    ? propose(turn, 'shrink')
    : null;

/** The answer of a topic that has `openers`. */
export function advise(turn) {
  const { topic } = turn;
  const pattern = patternsThat(turn, 'hurts').find(({ frictions }) => frictions.includes(topic));
  const proposal = turn.likelyTopics.some(({ strains }) => strains) ? unaskedShrink(turn) : null;
  const isNews = pattern && !turn.earlierTopics.includes(topic);
  const ground = proposal ? lately(turn) : groundFor(turn, topic.grounds);
  const canRestart = turn.phase === 'away' && !proposal && !topic.needsRest && !turn.lastReply;
  return {
    say: [
      oneOf(turn, topic.id, topic.openers),
      isNews ? pattern : ground,
      canRestart && 'You can start again today.',
    ],
    steps: topic.steps,
    proposal,
  };
}
