import { MAX_LENGTH } from '../../constants/limits.js';
import { MAX_COACH_TEXT, MAX_COUNT } from '../coach/limits.js';
import { FEELS } from '../coach/minimumFeel.js';
import { PROPOSAL_TYPES } from '../coach/proposals.js';

const MAX_DATA_FIELDS = 12;

export const sentHabit = ({ z, text, orNull }) =>
  z.object({
    name: text(MAX_LENGTH.name),
    minimumVersion: text(MAX_LENGTH.minimum),
    fullVersion: orNull(text(MAX_LENGTH.minimum)),
    plan: orNull(text(MAX_LENGTH.plan)),
  });

export const sentCheckIn = ({ z, text, day, difficulty, timeOfDay, orNull, described }) =>
  z.object({
    localDate: day,
    difficulty: orNull(difficulty),
    note: orNull(text(MAX_LENGTH.note)),
    timeOfDay: described(orNull(timeOfDay), 'Null when it is not known'),
  });

export function sentHints({ z, count, suggestion, orElse, orNull, described }) {
  const ofSeven = count.check(z.maximum(7));
  const average = z.number().check(z.minimum(1), z.maximum(5));
  return z.object({
    averageDifficulty: described(orNull(average), 'Of the last 7 check-ins'),
    ratedCheckIns: orElse(ofSeven, 0),
    missedDays: described(orElse(ofSeven, 0), 'Of the last `daysCounted` days'),
    daysCounted: orElse(ofSeven, 7),
    streak: orElse(count, 0),
    daysOnMinimum: orElse(count, 0),
    favours: orElse(suggestion, 'none'),
  });
}

function sentFact({ z, coachId, text, orElse }) {
  const value = z.nullable(z.union([z.number(), z.boolean(), text(MAX_LENGTH.minimum)]));
  const isSmall = (data) => Object.keys(data).length <= MAX_DATA_FIELDS;
  return z.object({
    id: coachId,
    label: text(MAX_COACH_TEXT.factLabel),
    sentence: text(MAX_COACH_TEXT.factSentence),
    data: orElse(z.record(coachId, value).check(z.refine(isSmall, 'has too many fields')), {}),
  });
}

/** What an insight or a review keeps of what it said. */
export const saidInReply = ({ coachId, optionalList, described }) =>
  described(optionalList(coachId, MAX_COUNT.said), 'The points, patterns and tactics that it used');

export const previousTexts = ({ text, optionalList, described }) =>
  described(optionalList(text(MAX_COACH_TEXT.previous), MAX_COUNT.previousTexts), 'Oldest first');

/** What an insight or a review is told of the earlier insights and reviews. */
export const saidEarlier = ({ coachId, proposalType, optionalList, described }) => ({
  said: described(optionalList(coachId, MAX_COUNT.saidBefore), 'Their `said`, latest last'),
  resting: described(
    optionalList(proposalType, PROPOSAL_TYPES.length),
    'Changes that it is not the time to propose',
  ),
});

/** The fields that every request sends. */
export function sharedBody(parts) {
  const { z, coachId, text, day, proposalType, optionalList, orElse, orNull, described } = parts;
  return {
    habitId: coachId,
    today: orNull(day),
    habit: sentHabit(parts),
    facts: optionalList(sentFact(parts), MAX_COUNT.facts),
    hints: sentHints(parts),
    checkIns: described(optionalList(sentCheckIn(parts), MAX_COUNT.checkIns), 'Oldest first'),
    memories: optionalList(text(MAX_LENGTH.memory), MAX_COUNT.memories),
    declined: described(
      optionalList(proposalType, PROPOSAL_TYPES.length),
      'In the last 7 days, or for a second time in the last 30',
    ),
    healthFlag: described(
      orElse(z.boolean(), false),
      'A reply of the last 14 days had a safety flag',
    ),
    minimumFeels: described(orNull(z.enum(FEELS)), 'By the current minimum’s own recent ratings'),
  };
}
