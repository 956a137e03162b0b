// Answers to questions about the record as a whole.
import { averageDifficulty } from '../../../../utils/checkIns/difficulty.js';
import { countOf } from '../../../../utils/text/words.js';
import { groundFor } from '../grounds.js';
import { CLEAR_DIFFERENCE, lately, patternsThat, reworded, usualTime } from '../record.js';
import { oneOf, quoted } from '../wording.js';
import { stepsAgainst } from './advice.js';
import { whenToDoIt } from './stages.js';

const DAYS_TO_JUDGE = 3;

const NO_RECORD = { say: ['There is not enough in your record to answer that yet.'] };

const VERDICTS = {
  new: [
    "It's early days, so showing up is all that matters yet.",
    'You are just getting going.',
    'It is too soon to judge, and you have made a start.',
  ],
  away: [
    'You have had a few days away, and what you built is still there.',
    'It has been quiet lately, and one check-in restarts it.',
    'You are between runs, which is part of every habit.',
  ],
  hard: [
    'You keep showing up, and it has been hard going.',
    'It has been taking real effort.',
    'You are doing it, though it is heavier than it needs to be.',
  ],
  patchy: [
    'It has been on and off lately, which is common.',
    'It fits some days and not others.',
    'It is alive, and still looking for its place in your day.',
  ],
  steady: ["It's going steadily.", 'You are on track.', 'It is ticking along well.'],
  easy: [
    "It's going very well.",
    'It has been regular and light, which is the aim.',
    'You are in a good stretch.',
  ],
};

/** An answer that reads out one fact, with one of the `others` beside it. */
export const stating =
  (id, ...others) =>
  (turn) =>
    turn.fact(id) ? { say: [turn.fact(id), oneOf(turn, id, others.map(turn.fact))] } : NO_RECORD;

export function total(turn) {
  const {
    say: [all, beside],
  } = stating('total', 'recent-days', 'longest-streak', 'streak')(turn);
  const share =
    all.data?.daysDone > 0 &&
    `That is ${Math.round((100 * all.data.daysDone) / all.data.days)}% of days.`;
  return { say: [all, share, beside] };
}

export function daysOff(turn) {
  const all = turn.fact('total');
  if (!all) return NO_RECORD;
  const gaps = countOf(all.data.days - all.data.daysDone, 'day');
  const wordings = [
    `That leaves ${gaps} without one.`,
    `So ${gaps} had none, and the days done are what build the habit.`,
    `The difference is ${gaps}, and there is nothing to make up.`,
  ];
  return { say: [all, oneOf(turn, 'days-missed', wordings)] };
}

function trendOf(checkIns) {
  const [before, now] = [checkIns.slice(0, -7), checkIns.slice(-7)].map(averageDifficulty);
  if (before === null || now === null) return null;
  if (Math.abs(now - before) < CLEAR_DIFFERENCE.difficulty) return 'That is much as it was before.';
  return `That is ${now < before ? 'easier' : 'harder'} than the check-ins before them.`;
}

export function difficulty(turn) {
  const recent = turn.fact('recent-difficulty');
  if (!recent)
    return {
      say: [
        'You have not rated a recent check-in, so I cannot say yet. The ratings appear after you tap Done.',
      ],
    };
  const beside = [
    trendOf(turn.body.checkIns),
    turn.fact('minimum-current'),
    turn.fact('recent-days'),
    turn.fact('total'),
  ];
  return { say: [recent, oneOf(turn, 'difficulty', beside), turn.fact('hint')] };
}

export function minimum(turn) {
  const current = turn.fact('minimum-current');
  const full = turn.body.habit?.fullVersion;
  if (!current) return NO_RECORD;
  const closings = [
    'The minimum counts in full.',
    'Anything beyond the minimum is a bonus.',
    'Tap it on Today to see its history.',
  ];
  return {
    say: [
      current,
      full && `The full version is ${quoted(full)}.`,
      turn.plan
        ? `Your plan is ${quoted(turn.plan)}.`
        : 'You have no plan saved for when to do it.',
      oneOf(turn, 'minimum', closings),
    ],
  };
}

export const overview = (turn) => ({
  say: [
    oneOf(turn, 'overview', VERDICTS[turn.phase]),
    lately(turn),
    groundFor(turn, ['streak', 'total', 'longest']),
    turn.fact('hint'),
  ],
});

const MORE_TO_GO_ON = [
  'Rating each check-in and adding a word about the day will give me more to compare.',
  'I name a pattern only when it is unlikely to be chance, which usually takes a few weeks.',
  'The Patterns view will show one as soon as it is clear.',
];

const FROM_A_PATTERN = [
  'That is a link in your record, and not proof of a cause.',
  'The Patterns view has the comparison.',
  'It rests on your recent weeks, so it can change.',
];

export function bestTime(turn) {
  if (asksAboutWeekdays(turn)) return byWeekday(turn);
  const isAboutTiming = ({ data }) => data.kind !== 'word';
  const [found] = [...patternsThat(turn, 'helps'), ...patternsThat(turn, 'hurts')].filter(
    isAboutTiming,
  );
  if (found) return { say: [found, oneOf(turn, 'pattern', FROM_A_PATTERN)] };
  if (turn.life.length > 0) return whenToDoIt(turn);
  const none = 'There is not enough contrast in your check-ins yet to name a best time.';
  return {
    say: [
      reworded(turn.fact('no-pattern'), () => none) ?? none,
      usualTime(turn),
      oneOf(turn, 'no-pattern', MORE_TO_GO_ON),
    ],
  };
}

const asksAboutWeekdays = ({ body, fact }) =>
  fact('weekdays') &&
  /(which|what|best|worst)( \w+)? (week)?days?\b|days? of the week|[a-z]{3}days\b/i.test(body.text);

const byWeekday = (turn) => ({
  say: [
    turn.fact('weekdays'),
    turn.patterns.find(({ data }) => data.kind === 'weekday') ??
      'No day stands out by more than chance yet.',
  ],
});

export function whatMatters(turn) {
  if (asksAboutWeekdays(turn)) return byWeekday(turn);
  const [hurts, helps] = ['hurts', 'helps'].map((effect) => patternsThat(turn, effect));
  if (hurts.length > 0)
    return { say: [hurts[0], helps[0] ?? hurts[1]], steps: hurts.flatMap(stepsAgainst) };
  if (helps.length > 0)
    return { say: [...helps.slice(0, 2), oneOf(turn, 'pattern', FROM_A_PATTERN)] };
  const [noted] = turn.body.checkIns.flatMap(({ note }) => turn.frictionsIn(note)).reverse();
  return {
    say: [
      turn.fact('no-pattern') ?? NO_RECORD.say[0],
      noted
        ? `A note on a hard day points to ${noted.tag}, though that is not enough to be sure.`
        : lately(turn),
      oneOf(turn, 'no-pattern', MORE_TO_GO_ON),
    ],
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
  const subject =
    /\bplan\b/i.test(turn.body.text) && turn.fact('plan-current') ? 'plan' : 'minimum';
  const [current, previous] = [`${subject}-current`, `${subject}-previous`].map(turn.fact);
  if (!current) return NO_RECORD;
  const verdict = previous ? compareVersions(current, previous) : `This is your first ${subject}.`;
  return { say: [verdict, current, previous, oneOf(turn, 'overview', VERDICTS[turn.phase])] };
}

export function whatIsKnown(turn) {
  const remembered = turn.body.memories.slice(-3).map(quoted).join(', ');
  return {
    say: [
      oneOf(turn, 'known', [
        'I see your habit, its minimum, your recent check-ins and notes, and this conversation.',
        'Only what is in this app: your habit, figures from its record, recent notes and our messages.',
        'I know this habit and its record, and what you have told me here. Nothing else on your device.',
      ]),
      remembered && `I also remember: ${remembered}.`,
      'Open “What the coach knows” to see it all or remove something.',
    ],
  };
}
