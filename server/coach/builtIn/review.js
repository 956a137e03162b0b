import { isEasy, isHard } from '../../../utils/checkIns/difficulty.js';
import { atDifficulty } from '../../../utils/coach/fact.js';
import { MAX_COACH_TEXT, MAX_COUNT } from '../../../utils/coach/limits.js';
import { weekdayName } from '../../../utils/days/format.js';
import { untoldPatterns } from '../novelty.js';
import { stepsAgainst } from './answers/advice.js';
import { freshStep, isPlanWorking, lifeIn, quotedPlan } from './freshStep.js';
import { frictionsFrom, readPatterns } from './frictions.js';
import { propose } from './proposing.js';
import { CLEAR_DIFFERENCE, patternsThat, readRecord, reworded, whyResize } from './record.js';
import { evidenceOf, marked, oneOf, textOf, within } from './wording.js';

const SUMMARY_LIMIT = { words: 90, characters: MAX_COACH_TEXT.reviewPart };

const STEPS = {
  gaps: ['fallback-slot', 'anchor', 'next-day-plan', 'visible-cue', 'name-the-cause'],
  effort: ['prepare', 'first-step', 'pair-with-pleasure', 'good-enough', 'reward'],
  goodWeek: ['notice-progress', 'optional-extra', 'variety', 'company'],
};

const KEEP = 'keep';
const KEEPS_BEFORE_AN_IDEA = 2;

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
  const isStillEasy = eased < 0 && isEasy(now.averageDifficulty);
  if (Math.abs(eased) >= CLEAR_DIFFERENCE.difficulty && !isStillEasy) {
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
  const named = noted.slice(0, MAX_COUNT.frictionPoints - 1);
  const explained = named.flatMap(({ days }) => days);
  const hardDays = checkIns.filter((day) => isHard(day.difficulty) && !explained.includes(day));
  return [
    ...named.map(({ topic, days }) => `Your notes point to ${topic.tag} on ${daysOf(days)}.`),
    ...(hardDays.length > 0 ? [`It felt hard on ${daysOf(hardDays)}.`] : []),
  ];
}

/** At most one day off and one hard day, with nothing that got in the way twice. */
const wasGoodWeek = ({ body, daysOff, noted }) =>
  daysOff <= 1 &&
  body.checkIns.filter(({ difficulty }) => isHard(difficulty)).length <= 1 &&
  noted.every(({ days }) => days.length <= 1);

/** A good week needs no change. After a few of them there is an idea, for someone who wants one. */
function afterGoodWeek(week) {
  const { body } = week;
  const idea = freshStep(week, STEPS.goodWeek);
  const isKeep = (mark) => mark.startsWith(KEEP);
  const answers = body.said.filter((mark) => isKeep(mark) || STEPS.goodWeek.includes(mark));
  const keeps = answers.slice(-KEEPS_BEFORE_AN_IDEA).filter(isKeep);
  if (keeps.length === KEEPS_BEFORE_AN_IDEA && !body.said.includes(idea.mark)) {
    return { ...idea, sentence: `Nothing needs fixing, so this is optional. ${idea.sentence}` };
  }
  return oneOf(body, KEEP, [
    isPlanWorking(week) && `Change nothing. Your plan, ${quotedPlan(body)}, is working.`,
    'Change nothing. A week like this one, repeated, is all that it takes.',
    'Keep everything as it is. The sameness is what makes it automatic.',
    'No change this week. It fits your days, so let it run.',
    'Leave it just as it is, and spend the effort you save on something you enjoy.',
  ]);
}

function adjustmentFor(week) {
  if (week.proposal) return whyResize(week, week.proposal);
  if (wasGoodWeek(week)) return afterGoodWeek(week);
  const mattered = ({ days }) => days.length > 1 || isHard(days[0].difficulty);
  return freshStep(week, [
    ...week.noted.filter(mattered).flatMap(({ topic }) => topic.steps),
    ...patternsThat(week, 'hurts').flatMap(stepsAgainst),
    ...(week.daysOff > 0 ? STEPS.gaps : []),
    ...STEPS.effort,
  ]);
}

const summaryOf = ({ body, fact }) =>
  within(
    [
      reworded(fact('week'), weekInWords) ?? 'You kept the habit going this week.',
      againstWeekBefore(fact('week'), fact('week-before')),
      ...untoldPatterns(body).slice(0, 2),
      !body.said.includes('no-pattern') && marked('no-pattern', fact('no-pattern')?.sentence),
    ],
    SUMMARY_LIMIT,
  );

export async function review(body, reading, reader) {
  const record = readRecord(body);
  const proposal = record.favours === 'none' ? null : propose(record, record.favours);
  const week = {
    ...record,
    proposal,
    patterns: await readPatterns(body, reader),
    life: await lifeIn(body, reader),
    noted: notedFrictions(
      body.checkIns.filter(({ difficulty }) => !isEasy(difficulty)),
      frictionsFrom(reading),
    ),
    daysOff: (record.fact('week')?.data.days ?? 7) - body.checkIns.length,
  };
  const summary = summaryOf(week);
  const adjustment = adjustmentFor(week);
  return {
    patterns: textOf(summary),
    frictionPoints: frictionPoints(week.noted, body.checkIns),
    adjustment: adjustment.sentence,
    adjustmentType: proposal?.type ?? (adjustment.isTiming ? 'timing' : 'other'),
    evidence: evidenceOf(summary),
    said: [...summary, adjustment].flatMap(({ mark }) => mark ?? []),
    proposal,
    safety: null,
  };
}
