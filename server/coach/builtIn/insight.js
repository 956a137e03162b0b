// An insight makes one point: the most useful thing about the day that has not been said lately.
import { averageDifficulty, isEasy, isHard } from '../../../utils/checkIns/difficulty.js';
import { MAX_COACH_TEXT, MAX_COUNT } from '../../../utils/coach/limits.js';
import { daysBetween } from '../../../utils/days/arithmetic.js';
import { weekdayName } from '../../../utils/days/format.js';
import { readCheckIns } from '../kinds/shared.js';
import { LOW_INSIGHT } from '../lowMood.js';
import { untoldPatterns } from '../novelty.js';
import { EVERYDAY_POINTS, HARD_DAY_POINTS } from './everydayPoints.js';
import { freshStep, lifeIn, quotedPlan } from './freshStep.js';
import { frictionsFrom } from './frictions.js';
import { propose } from './proposing.js';
import { readRecord, whyResize } from './record.js';
import { evidenceOf, freshest, oneOf, textOf, within } from './wording.js';

const LIMIT = { words: 70, characters: MAX_COACH_TEXT.insight };
const STREAK_MILESTONES = [3, 7, 14, 21, 30, 50, 75, 100, 150, 200, 300, 365];
const TOTAL_MILESTONES = [10, 25, 50, 100, 200, 365, 500, 1000];
const CLEAR_TREND = 1;

/** A point is made again only after this many others, so it is at most one insight in seven. */
const POINTS_BETWEEN = 6;
const POINT = 'point.';

const firstSentence = (text) => text.match(/^.*?[.?]["”]?(?= [A-Z]|$)/)?.[0] ?? text;

function first({ daysDone, plan }) {
  const next = plan
    ? `Your plan, ${plan}, tells you when the next one comes.`
    : 'Notice what you did just before it, because that could be your cue tomorrow.';
  return daysDone === 1 && ['That is your first check-in.', next];
}

const back = ({ earlier, checkIn, body }) =>
  earlier.length > 0 &&
  daysBetween(earlier.at(-1).localDate, checkIn.localDate) > 2 && [
    oneOf(body, 'back', [
      'You came back, and that is the skill that makes a habit last. The minimum is plenty for the next few days.',
      'Good to see you again. There is nothing to catch up on, and your earlier days all still count.',
      'You have picked it up again. The day after a return matters most, so decide now when tomorrow’s will be.',
    ]),
  ];

function milestone({ fact, daysDone, body }) {
  const [streak, longest] = ['streak', 'longest-streak'].map((id) => fact(id)?.data.days);
  const reached = (id, mark, sentence) => !body.said.includes(mark) && [{ id, mark, sentence }];
  if (STREAK_MILESTONES.includes(streak)) {
    const best = streak === longest && streak < daysDone ? ', your longest run yet' : '';
    return reached(
      'streak',
      `streak.${streak}`,
      `That makes ${streak} days in a row${best}. Well done.`,
    );
  }
  return (
    TOTAL_MILESTONES.includes(daysDone) &&
    reached(
      'total',
      `total.${daysDone}`,
      `That makes ${daysDone} days done in all. Small days add up.`,
    )
  );
}

/** Once its steps have all been given, a friction is no longer news. */
function noted(day) {
  const [topic] = day.frictions;
  const step = topic && !isEasy(day.checkIn.difficulty) && freshStep(day, topic.steps);
  if (!step || day.body.said.includes(step.mark)) return null;
  const seen = day.isRecurring
    ? `Your notes have pointed to ${topic.tag} before, and you still did it.`
    : `Your note points to ${topic.tag}, and you did it anyway.`;
  return [seen, { ...step, sentence: firstSentence(step.sentence) }];
}

function trend({ checkIn, earlier, body }) {
  const all = [...earlier, checkIn].slice(-MAX_COUNT.checkIns);
  const isOneMinimum = body.hints.daysOnMinimum > daysBetween(all[0].localDate, checkIn.localDate);
  const [before, now] = [all.slice(0, -7), all.slice(-7)].map(averageDifficulty);
  if (all.length < MAX_COUNT.checkIns || !isOneMinimum || !before || !now) return null;
  if (before - now >= CLEAR_TREND && isEasy(checkIn.difficulty)) {
    return ['The same minimum has been feeling easier than it did. That is what practice does.'];
  }
  return (
    now - before >= CLEAR_TREND &&
    isHard(checkIn.difficulty) && [
      'It has been feeling harder than it did. If something in your days has changed, put it in a note.',
    ]
  );
}

const easier = ({ checkIn, earlier, body }) =>
  isEasy(checkIn.difficulty) &&
  earlier.length > 1 &&
  earlier.slice(-2).every(({ difficulty }) => isHard(difficulty)) && [
    oneOf(body, 'easier', [
      'That felt easier than the last few. Notice what was different, and try to repeat it.',
      'A light one after a hard stretch. It is worth remembering that they pass.',
    ]),
  ];

const full = ({ checkIn, body }) =>
  checkIn.didFull && [
    oneOf(body, 'full', [
      'You did the full version, which is a bonus. Next time the minimum is still all you need.',
      'The full version today. Enjoy that, and leave the bar where it is.',
    ]),
  ];

/** Each gives the parts of an insight, or nothing. The most useful comes first. */
const NEWS = {
  first,
  resize: (day) => day.proposal && [whyResize(day, day.proposal)],
  back,
  milestone,
  pattern: ({ body }) => untoldPatterns(body).slice(0, 1),
  noted,
  trend,
  full,
  easier,
};

const added = ({ checkIn, fact }) => [
  `${weekdayName(checkIn.localDate)} is on your record now, and it counts like any other day.`,
  fact('total'),
];

const pointsOf = (table, day) =>
  Object.entries(table)
    .map(([name, observe]) => ({
      name,
      mark: POINT + name,
      parts: within(observe(day) || [], LIMIT),
    }))
    .filter(({ parts }) => parts.length > 0);

function choosePoint(day) {
  const { body, checkIn, isLow } = day;
  if (isLow) return pointsOf({ low: () => [LOW_INSIGHT] }, day)[0];
  if (checkIn.backfilled) return pointsOf({ added }, day)[0];
  const lately = body.said.filter((mark) => mark.startsWith(POINT)).slice(-POINTS_BETWEEN);
  // A milestone is a new one each time, and cannot wait for another day.
  const isFresh = ({ name, mark }) => name === 'milestone' || !lately.includes(mark);
  const otherwise = isHard(checkIn.difficulty) ? HARD_DAY_POINTS : EVERYDAY_POINTS;
  return pointsOf(NEWS, day).find(isFresh) ?? freshest(body, pointsOf(otherwise, day));
}

/** Whether an insight had no news, and made an everyday point instead. */
export const isEveryday = ({ said }) =>
  Object.keys(EVERYDAY_POINTS).some((name) => said.includes(POINT + name));

export async function insight(body, reading, reader) {
  const record = readRecord(body);
  const { checkIn, checkIns: earlier } = body;
  const frictions = frictionsFrom(reading)(checkIn.note);
  const before = await readCheckIns(frictions.length > 0 ? earlier.slice(-7) : [], reader);
  const day = {
    ...record,
    checkIn,
    earlier,
    frictions,
    isLow: reading.isLow,
    isRecurring: before.likelyTopics.includes(frictions[0]?.id),
    daysDone: record.fact('total')?.data.daysDone ?? earlier.length + 1,
    plan: quotedPlan(body),
    life: frictions.length > 0 ? await lifeIn(body, reader) : [],
    proposal: record.favours === 'none' ? null : propose(record, record.favours),
  };

  const { name, mark, parts } = choosePoint(day);
  const proposal = name === 'resize' ? day.proposal : null;
  return {
    text: textOf(parts),
    frictionTags: frictions.map(({ tag }) => tag).slice(0, MAX_COUNT.frictionTags),
    suggestion: proposal?.type ?? 'none',
    evidence: evidenceOf(parts),
    said: [mark, ...parts.flatMap((part) => part.mark ?? [])],
    proposal,
    safety: null,
  };
}
