// An answer is `{say, steps, proposal, ask}`, all optional: what to say, the tactics from which
// one next step is chosen, a change of minimum to offer instead, and a closing question.
import { findTactics } from '../../tactics/index.js';
import { propose } from '../proposing.js';
import { lately, patternsThat, reworded } from '../record.js';
import { frictionsIn } from '../topics/index.js';
import { countOf } from '../../../../utils/text/words.js';

const STEPS_FOR_PHASE = {
  new: ['anchor', 'visible-cue', 'prepare'],
  away: ['restart', 'anchor', 'next-day-plan'],
  hard: ['first-step', 'earlier', 'prepare', 'pair-with-pleasure'],
  patchy: ['anchor', 'next-day-plan', 'fallback-slot'],
  steady: ['anchor', 'next-day-plan', 'prepare', 'reward'],
  easy: ['optional-extra', 'variety', 'notice-progress'],
};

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

/** A shrink that the user did not ask for, unless one was just offered or turned down. */
export const unaskedShrink = (turn) =>
  turn.keepsMinimum || turn.lastReply?.proposal ? null : propose(turn, 'shrink');

/** Days done so far, worded as something kept rather than as a score. */
export function daysKept({ fact }) {
  if (!fact('total')?.data.daysDone) return null;
  return reworded(
    fact('total'),
    ({ daysDone }) => `You have ${countOf(daysDone, 'day')} done so far.`,
  );
}

export function adviseOn(turn, topics) {
  const [topic] = topics;
  const steps = topics.flatMap((item) => item.steps);
  const pattern = patternsThat(turn, 'hurts').find((item) => topicsOfPattern(item).includes(topic));
  const proposal = topic.strains && turn.feelsHard ? unaskedShrink(turn) : null;
  const support = proposal || (topic.strains && !topic.fact) ? lately(turn) : daysKept(turn);
  return { say: [topic.opener, pattern ?? support], steps, proposal };
}

export function comeBack(turn) {
  const plan = turn.obstacles.flatMap(({ steps }) => steps);
  const isBack = turn.fact('streak')?.data.days > 0;
  const wasIll = turn.obstacles.some(({ tag }) => tag === 'illness');
  return {
    say: [
      'A gap is a normal part of building a habit, and it undoes nothing.',
      daysKept(turn),
      isBack && turn.fact('streak'),
    ],
    steps: [
      ...(wasIll ? plan : []),
      ...(isBack ? ['next-day-plan'] : []),
      'restart',
      ...plan,
      'next-day-plan',
      'anchor',
    ],
    proposal: turn.feelsHard ? unaskedShrink(turn) : null,
  };
}

export const badDay = (turn) => ({
  say: ['Do the minimum and stop there. It counts in full.', daysKept(turn)],
  steps: ['fallback-slot', 'first-step', 'low-energy'],
});

export const begin = () => ({
  say: ['Start with just the minimum, today, and tap Done.'],
  steps: STEPS_FOR_PHASE.new,
});

export function makeItStick(turn) {
  const usualTime = turn.fact('usual-time');
  return {
    say: [
      'Habits stick through repeating something small after the same cue.',
      lately(turn),
      usualTime,
    ],
    steps: ['anchor', 'next-day-plan', ...stepsForRecord(turn)],
    proposal: turn.feelsHard ? unaskedShrink(turn) : null,
  };
}

export function generalAdvice(turn) {
  const [pattern] = patternsThat(turn, 'hurts');
  return {
    say: [lately(turn), pattern],
    steps: stepsForRecord(turn),
    ask: 'What gets in the way most?',
  };
}

export function notUnderstood({ body }) {
  const habit = body.habit ? `your habit, “${body.habit.name}”` : 'your habit';
  return {
    direct: true,
    say: [
      "I don't have an answer for that. I'm the built-in coach, and I only know about keeping up",
      `${habit}.`,
      'I can tell you how it is going, check whether the minimum is the right size, or help with something that gets in the way, like time, energy or forgetting.',
    ],
  };
}

/** For a message that no intent claims: the nearest tactic, offered as a guess. */
export function bestGuess(turn) {
  const steps = findTactics(turn.meaning, 2).map(({ id }) => id);
  if (steps.length === 0) return notUnderstood(turn);
  return {
    direct: true,
    say: [
      "I'm not sure I followed all of that, so here is the nearest idea I have for your habit.",
    ],
    steps,
    ask: 'If that misses, what gets in the way most?',
  };
}
