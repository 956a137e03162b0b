import { isHard } from '../../../utils/checkIns/difficulty.js';
import { atDifficulty } from '../../../utils/coach/fact.js';
import { MAX_COACH_TEXT, MAX_COUNT } from '../../../utils/coach/limits.js';
import { weekdayName } from '../../../utils/days/format.js';
import { tacticById } from '../tactics/index.js';
import { stepsAgainst } from './answers/advice.js';
import { frictionsFrom, readPatterns } from './frictions.js';
import { fitToLife, LIFE } from './life.js';
import { offerOf, propose } from './proposing.js';
import { CLEAR_DIFFERENCE, patternsThat, readRecord, reworded } from './record.js';
import { evidenceOf, stepOf, textOf, within } from './wording.js';

const SUMMARY_LIMIT = { words: 90, characters: MAX_COACH_TEXT.reviewPart };
const TIMING_STEPS = [
  'anchor',
  'same-slot',
  'earlier',
  'not-mornings',
  'fallback-slot',
  'shift-anchor',
  'weekend-cue',
  'busy-day',
  'before-going-out',
  'around-children',
  'waiting-time',
];

const dayList = new Intl.ListFormat('en-GB');
const daysOf = (checkIns) =>
  dayList.format(checkIns.map(({ localDate }) => weekdayName(localDate)));

/** The card's title already gives the dates. */
function weekInWords({ daysDone, days, averageDifficulty }) {
  const share = daysDone === days ? `all ${days} days` : `${daysDone} of ${days} days`;
  return `You checked in on ${share}${atDifficulty(averageDifficulty)}.`;
}

function againstWeekBefore(week, before) {
  if (!week || !before) return null;
  const [now, then] = [week.data, before.data];
  const isRated = now.averageDifficulty != null && then.averageDifficulty != null;
  const eased = isRated ? then.averageDifficulty - now.averageDifficulty : 0;
  if (Math.abs(eased) >= CLEAR_DIFFERENCE.difficulty) {
    return reworded(
      before,
      () => `It felt ${eased > 0 ? 'easier' : 'harder'} than the week before.`,
    );
  }
  const isMoreOften = now.daysDone / now.days > then.daysDone / then.days;
  return isMoreOften && reworded(before, () => 'That is more often than the week before.');
}

/** The frictions in the week's notes, each with its check-ins, commonest first. */
function notedFrictions(checkIns, frictionsIn) {
  const topics = new Set(checkIns.flatMap(({ note }) => frictionsIn(note)));
  return [...topics]
    .map((topic) => ({
      topic,
      days: checkIns.filter(({ note }) => frictionsIn(note).includes(topic)),
    }))
    .sort((a, b) => b.days.length - a.days.length);
}

function frictionPoints(noted, checkIns) {
  const hardDays = checkIns.filter(({ difficulty }) => isHard(difficulty));
  return [
    ...noted
      .slice(0, MAX_COUNT.frictionPoints - 1)
      .map(({ topic, days }) => `Your notes point to ${topic.tag} on ${daysOf(days)}.`),
    ...(hardDays.length > 0 ? [`It felt hard on ${daysOf(hardDays)}.`] : []),
  ];
}

/** Whether `said` holds a tactic's step, whichever minimum it named. */
const holdsStep = (said, { text }) =>
  text.split(/(?<=\bminimum)\b/).every((piece) => said.includes(piece));

function tacticalAdjustment(record, noted) {
  const { body, fact, minimum, life } = record;
  const hadGaps = fact('week')?.data.daysDone < fact('week')?.data.days;
  const steps = [
    ...noted.flatMap(({ topic }) => topic.steps),
    ...patternsThat(record, 'hurts').flatMap(stepsAgainst),
    ...(hadGaps ? ['fallback-slot', 'anchor'] : []),
    'prepare',
    'notice-progress',
  ];
  const tactics = fitToLife(steps, life).map(({ id }) => tacticById(id));
  const tactic =
    tactics.find((item) => !holdsStep(body.previousAdjustment ?? '', item)) ?? tactics[0];
  return {
    adjustment: stepOf(tactic, minimum),
    adjustmentType: TIMING_STEPS.includes(tactic.id) ? 'timing' : 'other',
  };
}

export async function review(body, reading, reader) {
  const record = {
    ...readRecord(body),
    patterns: await readPatterns(body, reader),
    life: (await reader.readLife(body.memories)).flat().map((id) => LIFE[id]),
  };
  const { fact, patterns, favours } = record;
  const noted = notedFrictions(body.checkIns, frictionsFrom(reading));
  const proposal = favours === 'none' ? null : propose(record, favours);
  const summary = within(
    [
      reworded(fact('week'), weekInWords) ?? 'You kept the habit going this week.',
      againstWeekBefore(fact('week'), fact('week-before')),
      ...patterns.slice(0, 2),
      fact('no-pattern'),
    ],
    SUMMARY_LIMIT,
  );
  return {
    patterns: textOf(summary),
    frictionPoints: frictionPoints(noted, body.checkIns),
    ...(proposal
      ? { adjustment: offerOf(proposal), adjustmentType: proposal.type }
      : tacticalAdjustment(record, noted)),
    evidence: evidenceOf(summary),
    proposal,
    safety: null,
  };
}
