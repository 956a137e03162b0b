// Reads a time of day from a message.
import { NUMBER_WORDS } from '../text/numberWords.js';

const HOUR = `(\\d{1,2}|${[...NUMBER_WORDS.keys()].slice(0, 12).join('|')}|noon|midday|midnight)`;
const MINUTES_FROM = { half: 30, 'half past': 30, 'quarter past': 15, 'quarter to': -15 };
const NAMED_HOURS = { noon: 12, midday: 12, midnight: 0 };

const TIME = new RegExp(
  `(?<!(?:from|not|than|instead of) (?:at )?|[\\d:.])\\b(?:(half past|half|quarter past|quarter to) )?${HOUR}` +
    "(?:[:.h]?(\\d\\d)| (thirty|fifteen))? ?(?:([ap])\\.?m\\b|(o'? ?clock))?(?![\\w:])",
  'g',
);

/** A bare number is a time only in a place where nothing else would be. */
const LEADS_TO_TIME = /\b(at|for|to|by|around|about) $/;
const FOLLOWS_AN_AMOUNT = /^ ?(min|hour|day|week|page|time|of\b)/;

function halfOfDay(text) {
  if (/\b(afternoon|evening|night|tonight|bedtime)s?\b/.test(text)) return 'p';
  return /\bmornings?\b/.test(text) ? 'a' : null;
}

const asClockTime = (minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16);

/** What the last time in `text` can mean, as "HH:mm": none, one, or a morning's and an evening's. */
export function clockTimesIn(text) {
  const plain = text.toLowerCase().replaceAll('’', "'");
  for (const match of [...plain.matchAll(TIME)].reverse()) {
    const [words, part, hourWord, digits, minuteWord, half, oClock] = match;
    const isNamed = hourWord in NAMED_HOURS;
    const isPlaced =
      LEADS_TO_TIME.test(plain.slice(0, match.index)) &&
      !FOLLOWS_AN_AMOUNT.test(plain.slice(match.index + words.length));
    const hour = NAMED_HOURS[hourWord] ?? NUMBER_WORDS.get(hourWord) ?? Number(hourWord);
    const minute = MINUTES_FROM[part] ?? NUMBER_WORDS.get(minuteWord) ?? Number(digits ?? 0);
    if (!(part || digits || half || oClock || isNamed || isPlaced) || hour > 23 || minute > 59)
      continue;

    const isExact = isNamed || hour > 12 || (hourWord.startsWith('0') && !half);
    const shifts = { a: [0], p: [12] }[half ?? halfOfDay(plain)] ?? [0, 12];
    const hours = isExact ? [hour] : shifts.map((shift) => (hour % 12) + shift);
    return hours.map((each) => asClockTime(each * 60 + minute));
  }
  return [];
}
