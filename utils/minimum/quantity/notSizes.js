// The kinds of number that do not say how big a minimum is. Each rule sees a context from find.js.
import { nounKey } from './nouns.js';
import { isPlainEffort } from './subject.js';
import { isTime, kindOf } from './units.js';
import { COUNTED_THINGS, LABELS } from './vocabulary.js';

const EACH_PERIOD = /^\s*(?:(?:a|per|each|every|\/) ?(?:week|month|year)|weekly|monthly)/;

/** "Every 2 hours", "2 workouts a week". */
const isFrequency = ({ quantity, before, after }) =>
  /\b(?:every|each|per|once|twice)\s+$/.test(before) ||
  (!quantity.spelling && EACH_PERIOD.test(after));

const WHEN_BEFORE =
  /(?:@|\b(?:at|by|in|within|after|before|from|until|till|past|since))\s*(?:about |around |the (?:first|last) )?$/;
const RATE_AFTER =
  /^\s*(?:\/ ?(?:h|km|mi)|(?:per|an?) (?:hour|km|mile)\b|(?:pace|mile|\d+k|at a time)\b)/;

/** "Within 10 minutes", "at 5 km/h": when or how, not how much. */
const isCircumstance = ({ before, after }) =>
  WHEN_BEFORE.test(before.replace(/\b(?:put|get|fit) in /, '')) ||
  RATE_AFTER.test(after) ||
  /^\s*(?:ago|early|earlier|later|sooner)\b/.test(after);

const MOMENT =
  /\b(?:start|begin|finish|end|stop|arrive|leave|dim|take|eat|drink|breakfast|dinner|meal|lights?|off|away)\b/;

/** "Dinner 3 hours before bed" says when. "Read 1 hour before bed" says how long, as reading lasts. */
function isOffset({ quantity, before, after, subject, name, topic }) {
  if (!isTime(quantity) || !/^\s*(?:before|after)\b/.test(after)) return false;
  if (/\bfor $/.test(before)) return false;
  if (topic === 'practice') return MOMENT.test(subject.lead);
  const { lead } = subject.lead.trim() ? subject : name;
  return Boolean(topic) || MOMENT.test(lead) || quantity.amount >= 3600;
}

const NAMES_WITH_NUMBERS = /^(?:12[ -]step |401 ?k|\d0s (?:music|hits|songs|pop|rock))/i;
const IN_QUOTES = /(?:^|\s)["“‘][^"”’]*$/;
const PRODUCT_BEFORE = /(?:\b[A-Z]{2,}|[a-z][A-Z][a-z]+) $/;

/** "Psalm 23", "Couch to 5k", "12 Rules for Life", and anything in quotation marks. */
function isName({ quantity, text, before }) {
  if (/\bcouch (?:to|2) $/.test(before) || IN_QUOTES.test(before)) return true;
  if (/\w The $/.test(text.slice(0, quantity.start))) return true;
  if (NAMES_WITH_NUMBERS.test(text.slice(quantity.start))) return true;
  if (quantity.spelling || quantity.sets) return false;
  if (/(?:#|[a-z]-)$/.test(before)) return true;
  if (quantity.noun && /[a-z]/.test(text) && PRODUCT_BEFORE.test(text.slice(0, quantity.start))) {
    return true;
  }

  const [, determiner, label = ''] = /(?:\b(every|each|a|per) )?\b([a-z]+)\.? $/.exec(before) ?? [];
  if (!determiner && label !== 'steps' && LABELS.has(nounKey(label))) return true;

  const isYear = /^(?:19|20)\d\d\b/.test(text.slice(quantity.start));
  const isTitle = /^[A-Z][a-z]/.test(quantity.noun ?? '');
  return (isTitle || isYear) && !COUNTED_THINGS.has(kindOf(quantity));
}

/** "Walk my 2 dogs", "all 28 teeth": that is how many there are. */
const isFixedSet = ({ quantity, before, subject }) =>
  !quantity.spelling &&
  !quantity.isAdjective &&
  /\b(?:all|the|my|our) $/.test(before) &&
  !(/\bmy $/.test(before) && isPlainEffort({ quantity, subject }));

/** "Swim 50m" could be metres or minutes, and "save 1k" is no distance. */
function isAmbiguous({ quantity, text }) {
  if (/^k$/i.test(quantity.spelling ?? ''))
    return /\b(?:save|earn|invest|pay|write|video)/i.test(text);
  const isShortM = /^m$/i.test(quantity.spelling ?? '') && isTime(quantity);
  return isShortM && /\b(?:swim|sprint|crawl|carry|dash|lunge)/i.test(text);
}

/** One end of "between 10 and 20 minutes" or "an hour or two". */
const isHalfOfRange = ({ quantity, text }) =>
  /\bbetween \S+ and $/i.test(text.slice(0, quantity.start)) ||
  /^ or (?:two|three)\W*$/i.test(text.slice(quantity.end));

const RULES = [
  isFrequency,
  isCircumstance,
  isOffset,
  isName,
  isFixedSet,
  isAmbiguous,
  isHalfOfRange,
];

export const isNotASize = (context) => RULES.some((rule) => rule(context));
