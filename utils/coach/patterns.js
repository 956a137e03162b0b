// Looks for times, days and words in notes that go with easier or harder days. docs/coach.md
// explains the method.
import { checkInsBetween } from '../checkIns/lookup.js';
import { addDays, daysBetween, daysFrom, laterDay } from '../days/arithmetic.js';
import { wasActiveOn } from '../days/habitDays.js';
import { checkInsOf, habitById, versionsOf } from '../records/select.js';
import { lastSettledDay } from './hints.js';
import { chanceOfGap, gapWithin } from './patternChance.js';
import {
  timeComparisons,
  weekdayComparisons,
  weekendComparisons,
  wordComparisons,
} from './patternDays.js';
import { describePattern } from './patternWording.js';

/** Patterns come from this many recent weeks, since a life changes. */
export const PATTERN_WEEKS = 12;

const MOST_PATTERNS = { difficulty: 3, daysDone: 1 };
export const LEAST_DAYS_A_SIDE = 4;

/** A smaller gap is not worth acting on: in points of difficulty, or in the share of days done. */
const LEAST_GAP = { difficulty: 0.6, daysDone: 0.25 };

/** The chance of a false claim that each family of comparisons may spend. They add up to 4%. */
const RISK = { time: 0.014, weekend: 0.003, word: 0.017, weekday: 0.006 };

/**
 * Splits the days of the comparisons that have enough of them, and shares `risk` among those. Rare
 * subjects get less of it, as they could show little anyway. The shares never look at the values.
 */
function withRisk(comparisons, risk) {
  const sized = comparisons
    .map((comparison) => {
      const inside = comparison.days.filter(comparison.includes);
      const outside = comparison.days.filter((day) => !comparison.includes(day));
      return { ...comparison, inside, outside, size: Math.min(inside.length, outside.length) };
    })
    .filter(({ size }) => size >= LEAST_DAYS_A_SIDE);
  const whole = sized.reduce((sum, { size }) => sum + size ** 2, 0);
  return sized.map((comparison) => ({
    ...comparison,
    risk: (risk * comparison.size ** 2) / whole,
  }));
}

/** Like is compared with like: days under one minimum, that agree on every pattern found so far. */
function groupsOf({ days, includes }, found) {
  const groups = new Map();
  for (const day of days) {
    const key = [day.versionId, ...found.map((pattern) => pattern.includes(day))].join();
    if (!groups.has(key)) groups.set(key, { values: [], picked: [] });
    groups.get(key).values.push(day.value);
    if (includes(day)) groups.get(key).picked.push(day.value);
  }
  return [...groups.values()];
}

/** The chance that the comparison's gap is luck, or 1 when the gap is not worth testing. */
function chanceOf(comparison, found, leastGap) {
  const groups = groupsOf(comparison, found);
  const gap = gapWithin(groups);
  // The user is shown plain averages, so those must tell the same story as like against like.
  const shownGap = gapWithin([
    {
      values: comparison.days.map((day) => day.value),
      picked: comparison.inside.map((day) => day.value),
    },
  ]);
  const agrees = gap * shownGap > 0 && Math.min(Math.abs(gap), Math.abs(shownGap)) >= leastGap;
  return agrees ? chanceOfGap(groups) : 1;
}

/** The comparisons that hold, strongest first, each after allowing for those before it. */
function strongestOf(comparisons, measure) {
  const found = [];
  while (found.length < MOST_PATTERNS[measure]) {
    const [best] = comparisons
      .map((comparison) => ({
        ...comparison,
        chance: chanceOf(comparison, found, LEAST_GAP[measure]),
      }))
      .filter(({ chance, risk }) => chance <= risk)
      .sort((a, b) => a.chance - b.chance);
    if (!best) break;
    found.push(best);
  }
  return found;
}

function calendarDays(checkIns, versions, firstDay, lastDay) {
  const done = new Set(checkIns.map((checkIn) => checkIn.localDate));
  return daysFrom(firstDay, daysBetween(firstDay, lastDay) + 1).map((localDate) => ({
    localDate,
    versionId: versions.findLast((version) => version.localDate <= localDate)?.id,
    value: done.has(localDate) ? 1 : 0,
  }));
}

/** What is compared: the `rated` check-ins of the recent weeks, and all their `days`. */
export function patternWindow(records, habitId, now) {
  const lastDay = lastSettledDay(records, habitId, now);
  const windowStart = addDays(lastDay, 1 - PATTERN_WEEKS * 7);
  const habit = habitById(records, habitId);
  const firstDay = laterDay(habit.startDate, windowStart);
  const checkIns = checkInsBetween(checkInsOf(records, habitId), firstDay, lastDay);
  const rated = checkIns
    .filter((checkIn) => checkIn.difficulty != null)
    .map((checkIn) => ({ ...checkIn, value: checkIn.difficulty }));
  const days = calendarDays(checkIns, versionsOf(records, habitId), firstDay, lastDay).filter(
    ({ localDate }) => wasActiveOn(habit, localDate),
  );
  return { rated, days };
}

/**
 * What the record supports, as `{id, label, sentence, basis, data}`; often nothing. `sentence` is
 * the claim and `basis` the numbers behind it. `data.effect` is "helps" or "hurts".
 */
export function patternsFor(records, habitId, now) {
  const { rated, days } = patternWindow(records, habitId, now);
  const ofDifficulty = [
    ...withRisk(timeComparisons(rated), RISK.time),
    ...withRisk(weekendComparisons(rated), RISK.weekend),
    ...withRisk(wordComparisons(rated), RISK.word),
  ];
  const ofDaysDone = withRisk(weekdayComparisons(days), RISK.weekday);
  return [...strongestOf(ofDifficulty, 'difficulty'), ...strongestOf(ofDaysDone, 'daysDone')].map(
    (comparison, index) => ({
      id: `pattern-${index + 1}`,
      ...describePattern(comparison, comparison.inside, comparison.outside),
    }),
  );
}
