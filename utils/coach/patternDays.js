// The ways in which days are set against each other in the search for patterns.
import { TIMES_OF_DAY } from '../../constants/checkIn.js';
import { knownTimeOfDay } from '../checkIns/timeOfDay.js';
import { weekdayIndex } from '../days/arithmetic.js';
import { WEEKDAYS, weekdayName } from '../days/format.js';
import { recurringTerms } from './patternWords.js';

export const AT_TIME = {
  morning: 'in the morning',
  afternoon: 'in the afternoon',
  evening: 'in the evening',
  night: 'at night',
};

const isWeekend = (day) => weekdayIndex(day) >= 5;

// A comparison is `{kind, subject, days, includes}`. Each of its days has a `localDate`, the
// `versionId` then in force and a whole-number `value`, and `includes` picks the subject's days.

/** `rated` are check-ins whose `value` is their difficulty. */
export function timeComparisons(rated) {
  const days = rated.filter(knownTimeOfDay);
  return TIMES_OF_DAY.map((subject) => ({
    kind: 'time',
    subject,
    days,
    includes: (day) => day.timeOfDay === subject,
  }));
}

export const weekendComparisons = (rated) => [
  { kind: 'weekend', subject: 'weekend', days: rated, includes: (day) => isWeekend(day.localDate) },
];

export const wordComparisons = (rated) =>
  recurringTerms(rated).map(({ text, dates }) => ({
    kind: 'word',
    subject: text,
    days: rated,
    includes: (day) => dates.has(day.localDate),
  }));

/** `days` are calendar days whose `value` is 1 when done and 0 when not. */
export function weekdayComparisons(days) {
  const names = new Map(days.map((day) => [day, weekdayName(day.localDate)]));
  return [
    { kind: 'weekday', subject: 'weekend', days, includes: (day) => isWeekend(day.localDate) },
    ...WEEKDAYS.map((subject) => ({
      kind: 'weekday',
      subject,
      days,
      includes: (day) => names.get(day) === subject,
    })),
  ];
}
