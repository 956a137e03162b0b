import { isEasy, isHard } from '../../../utils/checkIns/difficulty.js';
import { MAX_COACH_TEXT, MAX_COUNT } from '../../../utils/coach/limits.js';
import { dayNumber, daysBetween } from '../../../utils/days/arithmetic.js';
import { countOf } from '../../../utils/text/words.js';
import { readCheckIns } from '../kinds/shared.js';
import { tacticById } from '../tactics/index.js';
import { frictionsFrom, readPatterns } from './frictions.js';
import { offerOf, propose } from './proposing.js';
import { readRecord, reworded, usualTime } from './record.js';
import { evidenceOf, sentenceOf, textOf, within } from './wording.js';

const LIMIT = { words: 70, characters: MAX_COACH_TEXT.insight };
const MILESTONES = [3, 7, 14, 21, 30, 50, 75, 100, 150, 200, 300, 365];

const firstSentence = (text) => text.match(/^.*?[.?]["”]?(?= [A-Z]|$)/)?.[0] ?? text;

function resizing({ fact, feelsHard, proposal }) {
  if (!proposal) return null;
  const basis = proposal.type === 'shrink' && !feelsHard ? 'recent-days' : 'recent-difficulty';
  return [fact(basis), offerOf(proposal)];
}

function friction({ frictions: [topic], checkIn, isRecurring }) {
  if (!topic || isEasy(checkIn.difficulty)) return null;
  const seen = isRecurring
    ? `Your notes have pointed to ${topic.tag} before, and you still did it.`
    : `Your note points to ${topic.tag}, and you did it anyway.`;
  const [tactic] = topic.steps.map(tacticById);
  return [seen, firstSentence(tactic.text)];
}

function pattern({ patterns, checkIn }) {
  const note = checkIn.note?.toLowerCase() ?? '';
  const found = patterns.find(({ data }) =>
    data.kind === 'word' ? note.includes(data.subject) : data.subject === checkIn.timeOfDay,
  );
  return found && [found];
}

function beginning({ earlier, checkIn }) {
  if (earlier.length === 0) {
    return [
      'That is your first check-in.',
      'Notice what you did just before it, because that could be your cue tomorrow.',
    ];
  }
  const isBack = daysBetween(earlier.at(-1).localDate, checkIn.localDate) > 2;
  return (
    isBack && [
      'You came back, and that is the skill that makes a habit last.',
      'The minimum is plenty for the next few days.',
    ]
  );
}

function milestone({ fact, body, checkIn }) {
  const streak = fact('streak');
  if (checkIn.localDate !== body.today || !MILESTONES.includes(streak?.data.days)) return null;
  return [
    reworded(streak, ({ days }) => `That makes ${countOf(days, 'day')} in a row.`),
    'Whatever cue got you here is worth keeping.',
  ];
}

function contrast({ checkIn, earlier }) {
  const before = earlier.at(-1) ?? {};
  if (checkIn.didFull) {
    return [
      'You did the full version, which is a bonus.',
      'Next time the minimum is still all you need.',
    ];
  }
  if (isHard(checkIn.difficulty)) {
    return isHard(before.difficulty)
      ? [
          'Another hard one, and you still showed up.',
          'Next time, set things up beforehand and stop at the minimum.',
        ]
      : [
          'That was a hard one, and it counts just as much.',
          'One tough day is no reason to change anything.',
        ];
  }
  return (
    isEasy(checkIn.difficulty) &&
    isHard(before.difficulty) && [
      'That felt easier than last time.',
      'Notice what was different, and try to repeat it.',
    ]
  );
}

/** For a day with nothing to remark on. They take turns by date. */
function everyday({ fact, checkIn }) {
  const prompt =
    checkIn.difficulty == null
      ? 'Rating how it felt will help me spot what makes it easier.'
      : 'A word or two in the note helps me spot what makes it easier.';
  const options = [
    [fact('recent-days'), 'Each repeat after the same cue makes the next more automatic.'],
    [fact('total'), 'Small and regular is how it sticks.'],
    [fact('recent-difficulty'), 'Leave things ready now, so that the next start is easy.'],
    [usualTime({ fact }), 'Keeping to the same slot helps it become automatic.'],
    [
      'Another day done.',
      checkIn.note && checkIn.difficulty ? 'The same again tomorrow is all it takes.' : prompt,
    ],
    ['That one counts.', 'Decide now when the next one will happen.'],
  ].filter(([first]) => first);
  const start = dayNumber(checkIn.localDate) % options.length;
  return [...options.slice(start), ...options.slice(0, start)];
}

/** Each gives the parts of an insight, or nothing. The most useful comes first. */
const OBSERVATIONS = [resizing, friction, pattern, beginning, milestone, contrast];

export async function insight(body, reading, reader) {
  const record = { ...readRecord(body), patterns: await readPatterns(body, reader) };
  const { checkIn, checkIns: earlier, previousInsight } = body;
  const frictions = frictionsFrom(reading)(checkIn.note);
  const before = await readCheckIns(frictions.length > 0 ? earlier.slice(-7) : [], reader);
  const isRecurring = before.likelyTopics.includes(frictions[0]?.id);
  const day = {
    ...record,
    checkIn,
    earlier,
    frictions,
    isRecurring,
    proposal: record.favours === 'none' ? null : propose(record, record.favours),
  };

  const isNew = (parts) => !parts.some((part) => previousInsight?.includes(sentenceOf(part)));
  const candidates = [...OBSERVATIONS.map((observe) => observe(day)), ...everyday(day)]
    .filter(Boolean)
    .map((parts) => within(parts, LIMIT))
    .filter((parts) => parts.length > 0);
  const parts = candidates.find(isNew) ?? candidates.at(-1);
  const proposal = day.proposal && parts.includes(offerOf(day.proposal)) ? day.proposal : null;
  return {
    text: textOf(parts),
    frictionTags: frictions.map(({ tag }) => tag).slice(0, MAX_COUNT.frictionTags),
    suggestion: proposal?.type ?? 'none',
    evidence: evidenceOf(parts),
    proposal,
    safety: null,
  };
}
