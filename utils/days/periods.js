// Finds the days, weeks and months that a message names. Each is the latest one that has begun.
import { NUMBER_WORDS } from '../text/numberWords.js';
import {
  addDays,
  addMonths,
  isDay,
  mondayOf,
  monthOf,
  weekdayIndex,
  yearOf,
} from './arithmetic.js';
import { MONTHS, WEEKDAYS } from './format.js';

const LONGEST_REACH_DAYS = 20 * 366;

const indexIn = (names, word) =>
  names.findIndex((name) => name.toLowerCase().startsWith(word.slice(0, 3)));
const twoDigits = (number) => String(number).padStart(2, '0');

const COUNT = `(\\d{1,4}|a|${[...NUMBER_WORDS.keys()].join('|')})`;
const MONTH_NAME = MONTHS.join('|').toLowerCase();
const MONTH = `(${MONTH_NAME}|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)`;
const DATE = '(\\d{1,2})(?:st|nd|rd|th)?';
const YEAR = '(?:,? (20\\d\\d))?';
// "Sat" and "sun" are everyday words too.
const WEEKDAY = `(${WEEKDAYS.join('|').toLowerCase()}|mon|tues?|weds?|thu(?:rs)?|fri|(?<=on |last )(?:sat|sun))`;

const oneDay = (day) => day && { first: day, last: day };
const spanFrom = (first, length) => ({ first, last: addDays(first, length - 1) });
const wholeMonth = (month) => ({
  first: `${month}-01`,
  last: addDays(`${addMonths(month, 1)}-01`, -1),
});
const wholeYear = (year) => ({ first: `${year}-01-01`, last: `${year}-12-31` });

const countIn = (word) => NUMBER_WORDS.get(word) ?? (word === 'a' ? 1 : Number(word));

/** The day, week, month or year that lies `count` of them before the present one. */
function unitsBack(today, count, unit) {
  if (unit === 'day') return oneDay(addDays(today, -count));
  if (unit === 'week') return spanFrom(addDays(mondayOf(today), -7 * count), 7);
  if (unit === 'month') return wholeMonth(addMonths(monthOf(today), -count));
  return wholeYear(yearOf(today) - count);
}

function latestUnits(today, count, unit) {
  const days = Math.min(
    count * { day: 1, week: 7, fortnight: 14, month: 30, year: 365 }[unit],
    LONGEST_REACH_DAYS,
  );
  return days > 0 && spanFrom(addDays(today, 1 - days), days);
}

function latestWeekday(today, index, isBeforeToday) {
  const back = (weekdayIndex(today) - index + 7) % 7;
  return addDays(today, -(back || (isBeforeToday ? 7 : 0)));
}

function dateIn(today, month, date, year) {
  const thisYear = Number(yearOf(today));
  return (year ? [year] : [thisYear, thisYear - 1])
    .map((each) => `${each}-${twoDigits(indexIn(MONTHS, month) + 1)}-${twoDigits(date)}`)
    .find((day) => isDay(day) && (year || day <= today));
}

const latestDate = (today, date) =>
  [0, -1, -2]
    .map((back) => `${addMonths(monthOf(today), back)}-${twoDigits(date)}`)
    .find((day) => isDay(day) && day <= today);

/** Each is a pattern and a function of today and its groups. Longer wordings come first. */
const FORMS = [
  ['(\\d{4}-\\d\\d-\\d\\d)', (_, day) => isDay(day) && oneDay(day)],
  [
    `${DATE} (?:of )?${MONTH}${YEAR}`,
    (today, date, month, year) => oneDay(dateIn(today, month, date, year)),
  ],
  [
    `${MONTH} (?:the )?${DATE}${YEAR}`,
    (today, month, date, year) => oneDay(dateIn(today, month, date, year)),
  ],
  [
    'the (\\d{1,2})(?:st|nd|rd|th)(?! (?:time|day|week))',
    (today, date) => oneDay(latestDate(today, date)),
  ],
  ['(day|week|month) before (?:yesterday|last)', (today, unit) => unitsBack(today, 2, unit)],
  [
    `${COUNT} (day|week|month)s? (?:ago|back)`,
    (today, count, unit) => unitsBack(today, countIn(count), unit),
  ],
  [
    `(?:last|past|previous) ${COUNT} (day|week|month)s`,
    (today, count, unit) => latestUnits(today, countIn(count), unit),
  ],
  [
    '(?:past|last(?= fortnight)) (week|fortnight|month|year)',
    (today, unit) => latestUnits(today, 1, unit),
  ],
  [
    '(last|this|the) weekend',
    (today, which) => spanFrom(latestWeekday(which === 'last' ? mondayOf(today) : today, 5), 2),
  ],
  [
    '(last|previous|this) (week|month|year)s?',
    (today, which, unit) => unitsBack(today, which === 'this' ? 0 : 1, unit),
  ],
  [
    `(last )?${WEEKDAY}`,
    (today, last, name) => oneDay(latestWeekday(today, indexIn(WEEKDAYS, name), last)),
  ],
  // "May" is an everyday word too, so it needs a word before it.
  [
    `(?:(?<=(?:in|of|was|did|about|last) )|(?!may\\b))${MONTH}${YEAR}`,
    (today, month, year) => wholeMonth(monthOf(dateIn(today, month, 1, year))),
  ],
  ['yesterdays?|yday|last night', (today) => oneDay(addDays(today, -1))],
  ['todays?|this (?:morning|afternoon|evening)', (today) => oneDay(today)],
].map(([pattern, read]) => [new RegExp(`\\b(?:${pattern})\\b`, 'g'), read]);

/** The periods that `text` names, as `{first, last}`, in the order in which it names them. */
export function periodsIn(text, today) {
  const found = [];
  let unread = text.toLowerCase();
  for (const [pattern, read] of FORMS) {
    for (const match of unread.matchAll(pattern)) {
      found.push({ at: match.index, period: read(today, ...match.slice(1)) });
    }
    unread = unread.replace(pattern, (words) => ' '.repeat(words.length));
  }
  return found.sort((a, b) => a.at - b.at).flatMap(({ period }) => period || []);
}
