// Answers to questions about the record. They are `direct`: given in full even if said before.
import { AT_TIME } from '../../../../utils/coach/patternDays.js';
import { holds } from '../../../../utils/coach/safety/matching.js';
import { countOf } from '../../../../utils/text/words.js';
import { tacticById } from '../../tactics/index.js';
import { lately, patternsThat, reworded, usualTime } from '../record.js';
import { frictionsIn } from '../topics/index.js';
import { quoted, stepOf } from '../wording.js';
import { stepsAgainst, stepsForRecord } from './advice.js';

const CLEAR_DIFFERENCE = { difficulty: 0.5, daysPerWeek: 1 };
const DAYS_TO_JUDGE = 3;
const NO_RECORD = 'There is not enough in your record to answer that yet.';

const VERDICTS = {
  new: "It's early days, so showing up is all that matters yet.",
  away: 'You have had a few days away, and what you built is still there.',
  hard: 'You keep showing up, and it has been hard going.',
  patchy: 'It has been on and off lately, which is common.',
  steady: "It's going steadily.",
  easy: "It's going very well.",
};

function nudge({ fact, minimum }) {
  if (!fact('streak') || !minimum) return null;
  return fact('streak').data.doneToday
    ? 'There is nothing more to do until tomorrow.'
    : `${quoted(minimum)} is all that today needs.`;
}

/** An answer that reads out the facts with these ids. */
export const stating =
  (...ids) =>
  (turn) => {
    const facts = ids.map(turn.fact).filter(Boolean);
    return { say: facts.length > 0 ? [...facts, nudge(turn)] : [NO_RECORD], direct: true };
  };

export function daysOff(turn) {
  const total = turn.fact('total');
  if (!total) return { say: [NO_RECORD], direct: true };
  const gaps = `That leaves ${countOf(total.data.days - total.data.daysDone, 'day')} without one.`;
  return { say: [total, gaps, nudge(turn)], direct: true };
}

export function overview(turn) {
  const say = [VERDICTS[turn.phase], lately(turn), turn.fact('streak'), turn.fact('hint')];
  const next = { hard: ['shrink'], easy: ['small-step-up'] }[turn.phase] ?? [];
  return { say, steps: [...next, ...stepsForRecord(turn)], direct: true };
}

function bestTime(turn) {
  const isAboutTiming = ({ data }) => data.kind !== 'word';
  const [best] = patternsThat(turn, 'helps').sort((a, b) => isAboutTiming(b) - isAboutTiming(a));
  const [worst] = patternsThat(turn, 'hurts').sort((a, b) => isAboutTiming(b) - isAboutTiming(a));
  if (best) {
    const step =
      best.data.kind === 'time'
        ? `Make that your usual slot: pick something you always do ${AT_TIME[best.data.subject]}, and start right after it.`
        : 'Notice what those days have in common, and borrow one piece of it for the others.';
    return { say: [best, step], direct: true };
  }
  if (worst) {
    return {
      say: ['No best time stands out yet, but one thing does.', worst],
      steps: stepsAgainst(worst),
      direct: true,
    };
  }
  return {
    say: [
      reworded(
        turn.fact('no-pattern'),
        () => 'There is not enough contrast in your check-ins yet to name a best time.',
      ) ?? NO_RECORD,
      usualTime(turn),
    ],
    steps: ['same-slot', 'note-the-day'],
    direct: true,
  };
}

/** A best time in the record comes first, and then what is known of their life. */
export function whenToDoIt(turn) {
  const hasBestTime = patternsThat(turn, 'helps').some(({ data }) => data.kind === 'time');
  if (hasBestTime || turn.life.length === 0) return bestTime(turn);
  const [{ since, step }] = turn.life;
  return { say: [since, stepOf(tacticById(step), turn.minimum)], direct: true };
}

export function whatMatters(turn) {
  const wantsHelps = holds(turn.meaning, 'helps?, easier, works?, good days');
  const [hurts, helps] = ['hurts', 'helps'].map((effect) => patternsThat(turn, effect));
  const found = (wantsHelps ? [...helps, ...hurts] : [...hurts, ...helps]).slice(0, 2);
  if (found.length > 0) {
    return { say: found, steps: [...hurts.flatMap(stepsAgainst), 'same-slot'], direct: true };
  }
  const hardDays = turn.body.checkIns.filter(({ difficulty }) => difficulty >= 4);
  const [noted] = hardDays.flatMap(({ note }) => frictionsIn(note)).reverse();
  return {
    say: [
      turn.fact('no-pattern') ?? NO_RECORD,
      noted
        ? `A note on a hard day points to ${noted.tag}, though that is not enough to be sure.`
        : lately(turn),
    ],
    steps: noted?.steps ?? ['note-the-day'],
    direct: true,
  };
}

function compareVersions({ data: now }, { data: before }) {
  if (now.daysDone < DAYS_TO_JUDGE)
    return "It's too early to tell yet, so give it a few more days.";
  const isRated = now.averageDifficulty != null && before.averageDifficulty != null;
  const eased = isRated ? before.averageDifficulty - now.averageDifficulty : 0;
  const isTimed = now.daysPerWeek != null && before.daysPerWeek != null;
  const gained = isTimed ? now.daysPerWeek - before.daysPerWeek : 0;
  if (eased >= CLEAR_DIFFERENCE.difficulty)
    return 'The change seems to have helped: it has felt easier since.';
  if (eased <= -CLEAR_DIFFERENCE.difficulty) return 'It has felt harder since the change.';
  if (gained >= CLEAR_DIFFERENCE.daysPerWeek)
    return 'The change seems to have helped: you do it more often now.';
  if (gained <= -CLEAR_DIFFERENCE.daysPerWeek)
    return 'It has fitted into fewer of your days since the change.';
  return 'It is going much as it did before the change.';
}

export function howVersionWent(turn) {
  const [current, previous] = ['minimum-current', 'minimum-previous'].map(turn.fact);
  if (!current) return { say: [NO_RECORD], direct: true };
  const verdict = previous
    ? compareVersions(current, previous)
    : `This is your first minimum. ${VERDICTS[turn.phase]}`;
  const next = {
    shrink: 'If it stays like this, ask me for a smaller one.',
    expand: 'There is room for a small step up whenever you want one.',
    none: 'Keep it as it is for another week.',
  }[turn.favours];
  return { say: [verdict, current, previous, next], direct: true };
}

export function whatIsKnown({ body }) {
  const remembered = body.memories.slice(-3).map(quoted).join(', ');
  return {
    say: [
      'I see your habit, its minimum, your recent check-ins and notes, and this conversation.',
      remembered && `I also remember: ${remembered}.`,
      'Open “What the coach knows” to see it all or remove something.',
    ],
    direct: true,
  };
}

export function readyToArchive(turn) {
  const isSettled = turn.phase === 'easy' && turn.fact('total')?.data.daysDone >= 60;
  const verdict = isSettled
    ? 'It may well have stuck.'
    : "I'd give it longer: a habit usually needs two months or more to run by itself.";
  return {
    say: [verdict, turn.fact('total')],
    steps: ['ready-to-archive', 'one-habit'],
    direct: true,
  };
}
