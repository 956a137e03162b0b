// What the Patterns view draws. A bar is `{ label, figure, share, difficulty }`: `share` is its
// length from 0 to 1, and a bar that counts days done has no `difficulty`.
import { TIME_OF_DAY_LABELS } from '../../constants/checkIn.js';
import { countOf } from '../text/words.js';
import {
  timeComparisons,
  weekdayComparisons,
  weekendComparisons,
  wordComparisons,
} from './patternDays.js';
import { LEAST_DAYS_A_SIDE, patternsFor, patternWindow } from './patterns.js';

const HARDEST = 5;

const difficultyBar = (label, average) => ({
  label,
  figure: average.toFixed(1),
  share: average / HARDEST,
  difficulty: Math.round(average),
});

const daysDoneBar = (label, done, days) => ({
  label,
  figure: `${done} of ${days}`,
  share: done / days,
});

function sidesOf({ kind, subject }) {
  if (subject === 'weekend' && kind !== 'word') return ['Weekends', 'Weekdays'];
  if (kind === 'time') return [TIME_OF_DAY_LABELS[subject], 'Other times'];
  return [kind === 'word' ? `“${subject}”` : `${subject}s`, 'Other days'];
}

function barsOfPattern(data) {
  const [subject, rest] = sidesOf(data);
  return data.kind === 'weekday'
    ? [
        daysDoneBar(subject, data.daysDone, data.days),
        daysDoneBar(rest, data.otherDaysDone, data.otherDays),
      ]
    : [difficultyBar(subject, data.average), difficultyBar(rest, data.otherAverage)];
}

const totalOf = (days) => days.reduce((sum, { value }) => sum + value, 0);
const insideOf = ({ days, includes }) => days.filter(includes);
const outsideOf = ({ days, includes }) => days.filter((day) => !includes(day));
const isEnough = (days) => days.length >= LEAST_DAYS_A_SIDE;

/** How many more days it takes for each of these sides to have enough. */
const shortOf = (sides) =>
  sides.reduce((sum, { length }) => sum + Math.max(0, LEAST_DAYS_A_SIDE - length), 0);

const averageBar = (label, days) => difficultyBar(label, totalOf(days) / days.length);

// Each of these gives a comparison's `bars`, or else what it is `waitingFor`.

function byTime({ rated }) {
  const sides = timeComparisons(rated).map((each) => [
    TIME_OF_DAY_LABELS[each.subject],
    insideOf(each),
  ]);
  const [most, next] = sides.map(([, days]) => days).sort((a, b) => b.length - a.length);
  const short = shortOf([most, next]);
  if (short === 0)
    return { bars: sides.filter(([, days]) => isEnough(days)).map((side) => averageBar(...side)) };
  const when = isEnough(most) ? 'at a second time of day' : 'across two times of day';
  return { waitingFor: `${countOf(short, 'more check-in')} with a difficulty, ${when}` };
}

function byWeekend({ rated }) {
  const [weekend] = weekendComparisons(rated);
  const [weekdays, weekends] = [outsideOf(weekend), insideOf(weekend)];
  const needs = [
    [shortOf([weekdays]), 'on weekdays'],
    [shortOf([weekends]), 'at weekends'],
  ].filter(([short]) => short > 0);
  if (needs.length === 0)
    return { bars: [averageBar('Weekdays', weekdays), averageBar('Weekends', weekends)] };
  return {
    waitingFor: `Check-ins with a difficulty: ${needs.map(([short, when]) => `${short} more ${when}`).join(', ')}`,
  };
}

function byWeekday({ days }) {
  const sides = weekdayComparisons(days)
    .filter(({ subject }) => subject !== 'weekend')
    .map((each) => [each.subject, insideOf(each)]);
  const short = shortOf(sides.map(([, own]) => own));
  if (short > 0)
    return {
      waitingFor: `${countOf(short, 'more day')}, to see each day of the week ${LEAST_DAYS_A_SIDE} times`,
    };
  return { bars: sides.map(([name, own]) => daysDoneBar(name, totalOf(own), own.length)) };
}

const MOST_WORDS = 3;

function byWord({ rated }) {
  const words = wordComparisons(rated).filter((each) => isEnough(outsideOf(each)));
  if (words.length === 0) {
    return {
      waitingFor: `A word that is in the notes of ${LEAST_DAYS_A_SIDE} check-ins with a difficulty, and not in ${LEAST_DAYS_A_SIDE} others`,
    };
  }
  const bars = words
    .slice(0, MOST_WORDS)
    .map((each) => averageBar(`“${each.subject}”`, insideOf(each)));
  return { bars: [...bars, averageBar('All days', rated)] };
}

const COMPARISONS = [
  { kind: 'time', title: 'Difficulty by time of day', compare: byTime },
  { kind: 'weekend', title: 'Difficulty at weekends', compare: byWeekend },
  { kind: 'word', title: 'Difficulty by words in your notes', compare: byWord },
  { kind: 'weekday', title: 'Days done through the week', compare: byWeekday },
];

/**
 * `found` are the patterns, each with its two `bars`. Every other kind of comparison is either
 * `unclear`, with `bars`, or `waiting`, with what it is `waitingFor`.
 */
export function patternCharts(records, habitId, now) {
  const found = patternsFor(records, habitId, now).map((pattern) => ({
    ...pattern,
    bars: barsOfPattern(pattern.data),
  }));
  const recent = patternWindow(records, habitId, now);
  const others = COMPARISONS.filter(
    ({ kind }) => !found.some(({ data }) => data.kind === kind),
  ).map(({ title, compare }) => ({ title, ...compare(recent) }));
  return {
    found,
    unclear: others.filter(({ bars }) => bars),
    waiting: others.filter(({ waitingFor }) => waitingFor),
  };
}
