// What the coach may say about the record. docs/coach.md lists each fact's id and data.
import { addDays } from '../days/arithmetic.js';
import { todayFor } from '../days/habitDays.js';
import { checkInsOf, habitById, versionsOf } from '../records/select.js';
import { fact } from './fact.js';
import { hintsFor, hintsThrough, lastSettledDay } from './hints.js';
import { decisionFacts, versionFacts } from './minimumFacts.js';
import { feelOfMinimum, ownRatedCheckIns } from './minimumFeel.js';
import { patternsFor } from './patterns.js';
import { planFacts } from './planFacts.js';
import {
  hintFact,
  longestStreakFact,
  recentDaysFact,
  recentDifficultyFact,
  streakFact,
  totalFact,
  usualTimeFact,
  weekFact,
} from './recordFacts.js';
import { decisionsOf } from './restraints.js';
import { checkInsOfWeek } from './reviewWeeks.js';

function patternFacts(records, habitId, now) {
  const patterns = patternsFor(records, habitId, now);
  if (patterns.length === 0) {
    const sentence = 'No time, day or word in your notes stands out clearly yet.';
    return [fact('no-pattern', 'No clear pattern yet', sentence, {})];
  }
  return patterns.map(({ id, label, sentence, basis, data }) =>
    fact(id, label, `${sentence} ${basis}`, data),
  );
}

/** The facts that are not about the last few days. */
function standingFacts(records, habitId, now) {
  const habit = habitById(records, habitId);
  const today = todayFor(habit, now);
  const checkIns = checkInsOf(records, habitId);
  const versions = versionsOf(records, habitId);
  const decisions = decisionsOf(records, habitId, now);
  return [
    longestStreakFact(checkIns),
    totalFact(habit, checkIns, lastSettledDay(records, habitId, now), today),
    usualTimeFact(checkIns),
    ...versionFacts(habit, versions, checkIns, today),
    ...planFacts(records, habitId, now),
    ...decisionFacts(decisions, habit, versions, checkIns, today),
    ...patternFacts(records, habitId, now),
  ];
}

/** A short list of `{id, label, sentence, data}`, however long the history is. */
export function factsFor(records, habitId, now) {
  const hints = hintsFor(records, habitId, now);
  const today = todayFor(habitById(records, habitId), now);
  return [
    streakFact(hints, checkInsOf(records, habitId), today),
    recentDaysFact(hints),
    recentDifficultyFact(hints, ownRatedCheckIns(records, habitId)),
    hintFact(hints, feelOfMinimum(records, habitId)),
    ...standingFacts(records, habitId, now),
  ].filter(Boolean);
}

/** For a review, which may be written weeks later: that week takes the place of the last days. */
export function factsForWeek(records, habitId, weekStart, now) {
  const habit = habitById(records, habitId);
  const week = (id, start) => weekFact(id, habit, start, checkInsOfWeek(records, habitId, start));
  return [
    week('week', weekStart),
    week('week-before', addDays(weekStart, -7)),
    hintFact(
      hintsThrough(records, habitId, addDays(weekStart, 6)),
      feelOfMinimum(records, habitId),
    ),
    ...standingFacts(records, habitId, now),
  ].filter(Boolean);
}
