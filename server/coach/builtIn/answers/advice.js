// An answer is `{say, steps, proposal, ask, concern}`, all optional: what to say, the tactics from
// which one next step is chosen, a change of minimum to offer instead, a closing question, and a
// last line on where to find help.
import { findTactics } from '../../tactics/index.js';
import { propose } from '../proposing.js';
import { lately, patternsThat, reworded, usualTime } from '../record.js';
import { frictionsIn } from '../topics/index.js';
import { quoted } from '../wording.js';

const STEPS_FOR_PHASE = {
  new: ['anchor', 'visible-cue', 'prepare'],
  away: ['restart', 'anchor', 'next-day-plan'],
  hard: ['first-step', 'earlier', 'prepare', 'pair-with-pleasure'],
  patchy: ['anchor', 'next-day-plan', 'fallback-slot'],
  steady: ['anchor', 'next-day-plan', 'prepare', 'reward'],
  easy: ['optional-extra', 'variety', 'notice-progress'],
};

const RESTART = 'The gap undoes nothing, and you can start again today.';

const topicsOfPattern = ({ data }) => frictionsIn(String(data.subject));

/** The tactics that answer a pattern which hurts. */
export function stepsAgainst(pattern) {
  const steps = topicsOfPattern(pattern).flatMap((topic) => topic.steps);
  return [...steps, pattern.data.kind === 'time' ? 'same-slot' : 'fallback-slot'];
}

/** The tactics that the record alone points to. */
export const stepsForRecord = (record) => [
  ...patternsThat(record, 'hurts').flatMap(stepsAgainst),
  ...STEPS_FOR_PHASE[record.phase],
];

/** The tactics whose keywords are in the message. */
export const nearestSteps = ({ meaning }) => findTactics(meaning.wording, 2).map(({ id }) => id);

/** A shrink that the user did not ask for, unless one was just offered or turned down. */
const unaskedShrink = (turn) =>
  turn.keepsMinimum || turn.lastReply?.proposal ? null : propose(turn, 'shrink');

/** For someone who fears that their work is lost. */
function daysKept({ fact }) {
  if (!(fact('total')?.data.daysDone > 1)) return null;
  return reworded(fact('total'), ({ daysDone }) => `Your ${daysDone} days done are yours to keep.`);
}

export function adviseOn(turn, topics) {
  const [topic] = topics;
  const steps = topics.flatMap((item) => item.steps);
  const pattern = patternsThat(turn, 'hurts').find((item) => topicsOfPattern(item).includes(topic));
  const proposal = topic.strains && turn.feelsHard ? unaskedShrink(turn) : null;
  const canRestart = turn.phase === 'away' && !proposal && !topic.needsRest && !topic.keepsDays;
  const support = proposal ? lately(turn) : topic.keepsDays && daysKept(turn);
  return { say: [topic.opener, pattern, support, canRestart && RESTART], steps, proposal };
}

export function comeBack(turn) {
  const plan = turn.obstacles.flatMap(({ steps }) => steps);
  const isBack = turn.fact('streak')?.data.days > 0;
  return {
    say: [
      'A gap is a normal part of building a habit, and it undoes nothing.',
      isBack ? 'You are already back.' : daysKept(turn),
    ],
    steps: [...(isBack ? ['next-day-plan'] : []), 'restart', ...plan, 'next-day-plan', 'anchor'],
    proposal: turn.feelsHard ? unaskedShrink(turn) : null,
  };
}

export const backFromIllness = () => ({
  say: ['Being ill undoes nothing, and the way back is a gentle one.'],
  steps: ['ease-back', 'restart', 'anchor'],
});

export const badDay = () => ({
  say: ['Do the minimum and stop there. It counts in full.'],
  steps: ['fallback-slot', 'first-step', 'low-energy'],
});

export const begin = ({ minimum }) => ({
  say: [
    `Start today with ${minimum ? quoted(minimum) : 'your minimum'} and no more, then tap Done.`,
  ],
  steps: STEPS_FOR_PHASE.new,
});

export function makeItStick(turn) {
  const proposal = turn.feelsHard ? unaskedShrink(turn) : null;
  return {
    say: [
      'Habits stick through repeating something small after the same cue.',
      proposal ? lately(turn) : usualTime(turn),
    ],
    steps: ['anchor', 'next-day-plan', ...stepsForRecord(turn)],
    proposal,
  };
}

export function generalAdvice(turn) {
  const [pattern] = patternsThat(turn, 'hurts');
  return {
    say: [pattern ?? 'Here is one thing to try.'],
    steps: [...nearestSteps(turn), ...stepsForRecord(turn)],
    ask: 'What gets in the way of your habit most?',
  };
}
