// The kinds of number that must not be resized. Each rule sees the `quantity`, the whole `text`,
// and the words `before` and `after` the quantity in its own clause, in lower case.
import { keysIn, nounKey } from './nouns.js';
import { CONTAINERS, COUNTED_THINGS, CUT_DOWNS, LABELS, MEDICINES } from './vocabulary.js';

/** One group of alternatives, from a list that is split at commas and line ends. */
const anyOf = (list) => `(?:${list.trim().replace(/\s*[,\n]\s*/g, '|')})`;

const kindOf = (quantity) => quantity.unit.scale.kind;
const isTime = (quantity) => kindOf(quantity) === 'time';

/** A distance, or a count such as pages or squats, which is effort whatever words are near it. */
function isPlainEffort(quantity) {
  const kind = kindOf(quantity);
  return kind === 'distance' || (COUNTED_THINGS.has(kind) && !CONTAINERS.has(kind));
}

const LIMIT_BEFORE = new RegExp(
  `[<≤]|^\\s*stop\\b|\\b${anyOf(`
    no, not, never, don['’]?t, without, avoid\\w*, quit, zero, resist, abstain, wait, delay
    offline, unplug, detox, sober
    only, max, maximum, at most, sub, limit\\w*, cap, under, below, less, fewer, up to, down to
    cut (?:down|back|out), reduce, lose, keep .* to, \\w+-free
    (?:stay|keep|switch|turn|log) (?:\\w+ )?(?:off|away)
  `)}\\b`,
);
const NOT_A_LIMIT =
  /\b(?:not? (?:less|fewer) than|no matter|no excuses?|without stopping|non-stop)/g;
const LIMIT_AFTER = /\b(?:max|maximum|tops|at (?:the )?most|or (?:less|fewer|under)|limit|only)\b/;
const LIMIT_NEXT = /^\W*(?:max|maximum|tops|at most|less|fewer)\b/i;

/** "Max 2 coffees". A smaller number would be harder, not easier. */
const isLimit = ({ quantity, text, before, after }) =>
  LIMIT_BEFORE.test(before.replace(NOT_A_LIMIT, '')) ||
  LIMIT_AFTER.test(after) ||
  LIMIT_NEXT.test(text.slice(quantity.end));

const GOING_WITHOUT =
  /^\s*(?:of |with )?(?:no(?! matter| excuse)|not|without|off|offline|away|sober|\w+[ -]free)\b/;

/** "30 minutes without my phone", "no phone, TV or games for 2 hours". */
function isAbstention({ quantity, text, before, after }) {
  if (!isTime(quantity)) return false;
  const namesNoActivity = /^(?:for|go|spend|\s)*$/.test(before);
  const endsListOfBans = /^no\b/i.test(text) && /\bfor $/.test(before);
  return endsListOfBans || (namesNoActivity && GOING_WITHOUT.test(after));
}

const MONEY = /^(?:[$£€]|dollar|euro|buck)$/;
const SETTING = /\b(?:with|without|before|after|while|over|instead of) (?:my |the |a )?\w+/g;

/** "2 beers", "1 hour of TV", "spend £10": limits, though no word says so. */
function isImpliedLimit({ quantity, before, after }) {
  const kind = kindOf(quantity);
  if (MONEY.test(kind)) return /spend|budget/.test(before + after);
  if (isPlainEffort(quantity)) return false;
  const subject = `${before} ${after}`.replace(SETTING, '').replace(/video ?games?/, 'gaming');
  return kind === 'drink' || [kind, ...keysIn(subject)].some((key) => CUT_DOWNS.has(key));
}

const DRUG_ENDING =
  /\w{3}(?:[aeiou][ln]ine|[^a]in|ol|pam|lam|pram|one|ide|pril|artan|[fx]en|[ae]x)$/;

/** "Take 2 tablets", "10 ml of syrup", "wear my brace for 2 hours". Only a clinician changes a dose. */
function isDose({ quantity, text, before }) {
  if (isTime(quantity)) return /^\s*(?:wear|ice|soak)\b/.test(before);
  if (isPlainEffort(quantity)) return false;
  const kind = kindOf(quantity);
  if (keysIn(text).some((key) => MEDICINES.has(key))) return true;
  if (kind === 'volume') return quantity.amount < 100;
  return DRUG_ENDING.test(kind) || (kind !== 'sip' && /\b(?:take|inject)\b/.test(before));
}

const RESTING_BEFORE =
  /(?:\b(?:sleep|nap|fast|fasting|wake|wake up|get up|alarm|bedtime|to bed)|^(?:be )?in bed)\W*(?:for |about |at least )*$/;
const RESTING_AFTER = /^\s*(?:of )?(?:\w+ )?(?:sleep|nap|fast(?:ing)?\s*$|eating window)/;

/** "Sleep 8 hours", "a 16-hour fast": the body sets these. */
function isSleepOrFast({ quantity, text, before, after }) {
  if (!isTime(quantity)) return false;
  if (quantity.amount >= 4 * 3600 && /\bbed\b/i.test(text)) return true;
  const isPace = /\b(?:walk|run|type|read) fast\b/.test(before);
  return (
    (!isPace && RESTING_BEFORE.test(before.replace(SETTING, ''))) ||
    RESTING_AFTER.test(after.replace(SETTING, ''))
  );
}

const EACH_PERIOD = /^\s*(?:(?:a|per|each|every|\/) ?(?:week|month|year)|weekly|monthly)/;

/** "Every 2 hours", "2 workouts a week". */
const isFrequency = ({ quantity, before, after }) =>
  /\b(?:every|each|per|once|twice)\s+$/.test(before) ||
  (!quantity.spelling && EACH_PERIOD.test(after));

const WHEN_BEFORE =
  /(?:@|\b(?:at|by|in|within|after|before|from|until|till|past|since))\s*(?:about |around |the (?:first|last) )?$/;
const RATE_AFTER =
  /^\s*(?:\/ ?(?:h|km|mi)|(?:per|an?) (?:hour|km|mile)\b|(?:pace|mile|\d+k|at a time)\b)/;

/** "Within 10 minutes", "at 5 km/h", "3 hours before bed": when or how, not how much. */
function isCircumstance({ quantity, before, after }) {
  if (WHEN_BEFORE.test(before.replace(/\b(?:put|get|fit) in /, ''))) return true;
  if (RATE_AFTER.test(after) || /^\s*(?:ago|early|earlier|later|sooner)\b/.test(after)) return true;
  const isHours = isTime(quantity) && quantity.amount >= 3600;
  return isHours && /^\s*(?:before|after)\b/.test(after) && !/\bfor $/.test(before);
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
const isFixedSet = ({ quantity, before }) =>
  !quantity.spelling &&
  !quantity.isAdjective &&
  /\b(?:all|the|my|our) $/.test(before) &&
  !(/\bmy $/.test(before) && isPlainEffort(quantity));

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
  isLimit,
  isAbstention,
  isImpliedLimit,
  isDose,
  isSleepOrFast,
  isFrequency,
  isCircumstance,
  isName,
  isFixedSet,
  isAmbiguous,
  isHalfOfRange,
];

export const mustLeaveAlone = (context) => RULES.some((rule) => rule(context));
