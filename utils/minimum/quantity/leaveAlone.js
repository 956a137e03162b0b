// The kinds of number that must not be resized. Each rule sees the quantity, the whole `text`, and
// the words `before` and `after` the quantity in its own clause, in lower case.
import { keysIn, nounKey } from './nouns.js';
import { COUNTED_THINGS, CUT_DOWNS, LABELS, MEDICINES } from './vocabulary.js';

const anyOf = (words) =>
  `(?:${words
    .trim()
    .split(/\s*[,\n]\s*/)
    .join('|')})`;

const LIMIT_BEFORE = new RegExp(
  `\\b${anyOf(`
    no, not, never, don['’]?t, without, avoid\\w*, quit, stop, zero, only, max, maximum, at most
    limit\\w*, cap, under, below, less, fewer, up to, down to, cut, reduce, lose, resist, wait
    abstain, (?:stay|keep|switch|turn|log) (?:\\w+ )?(?:off|away), (?:phone|screens?|lights?) \\w+
    \\w+-free
  `)}\\b|[<≤]`,
);
const LIMIT_AFTER = /\b(?:max|maximum|tops|at (?:the )?most|or (?:less|fewer|under)|limit|only)\b/;
const ABSTAINING = /^\s*(?:of |with )?(?:no|not|without|off|offline|away|less|fewer|\w+[ -]free)\b/;
const FLOOR = /\b(?:no|not) (?:less|fewer) than\b|\bno (?:matter|excuses?)\b/g;

const kindOf = ({ unit }) => unit.scale.kind;
const isFamiliar = (quantity) =>
  ['time', 'distance'].includes(kindOf(quantity)) || COUNTED_THINGS.has(kindOf(quantity));

/** "Max 2 coffees", "30 minutes without my phone". A smaller number would be harder, or mean nothing. */
function isLimit({ quantity, before, after }) {
  if (LIMIT_BEFORE.test(before.replace(FLOOR, '')) || LIMIT_AFTER.test(after)) return true;
  if (/^\s*(?:less|fewer)\b/.test(after)) return true;
  return (
    kindOf(quantity) === 'time' && /^(?:for|go|spend|\s)*$/.test(before) && ABSTAINING.test(after)
  );
}

/** "2 beers", "1 hour of TV", "spend £10": limits, though no word says so. */
function isImpliedLimit({ quantity, before, after }) {
  if (/^[$£€]$|^(?:dollar|euro|buck)$/.test(kindOf(quantity)))
    return /spend|budget/.test(before + after);
  const [object = ''] = /^\s*(?:of |on )?(?:\w+ )?\w+/.exec(after) ?? [];
  const isSetting = /\b(?:with|before|after|while|over|my|to|at|in|instead)\b/.test(object);
  const subject = /^\W*(?:social )?(\w+)(?: time)?\W*(?:for )?$/.exec(before)?.[1] ?? '';
  const named = [kindOf(quantity), ...keysIn(isSetting ? '' : object)];
  if (!/^(?:drink|phone)$/.test(subject)) named.push(...keysIn(subject));
  return named.some((key) => CUT_DOWNS.has(key));
}

/** "Take 2 tablets", "10 ml of syrup". Only a clinician changes a dose. */
function isDose({ quantity, text, before }) {
  if (isFamiliar(quantity) && kindOf(quantity) !== 'cup') return false;
  const isSpoonful = kindOf(quantity) === 'volume' && quantity.amount < 100;
  const isTaken = /\b(?:take|inject|swallow|apply)\b/.test(before);
  return isSpoonful || isTaken || keysIn(text).some((key) => MEDICINES.has(key));
}

/** "Sleep 8 hours", "a 16-hour fast": the body sets these. */
const isSleepOrFast = ({ quantity, before, after }) =>
  kindOf(quantity) === 'time' &&
  (/(?:^|\b(?:to|and) )(?:intermittent )?(?:sleep|nap|fast|wake|get up|go to bed|(?:be )?in bed|bed)/.test(
    before.trim(),
  ) ||
    /^['’]?s?\s*(?:of |in )?(?:good |power )?(?:sleep|nap|fast(?:ing)?\b(?! \w)|bed|eating window)/.test(
      after,
    ));

/** "Every 2 hours", "2 workouts a week". */
const isFrequency = ({ quantity, before, after }) =>
  /\b(?:every|each|per|once|twice|times)\s+$/.test(before) ||
  (!quantity.spelling &&
    /^\s*(?:(?:a|per|each|every|\/) ?(?:week|month|year)|weekly|monthly)/.test(after));

/** "Within 10 minutes", "at 5 km/h", "by 11": when or how, not how much. */
const isCircumstance = ({ before, after }) =>
  /(?:\b(?:at|by|in|within|after|before|from|until|till|past|since|between|than)|@)\s*(?:about |around |the (?:first|last) )?$/.test(
    before.replace(/\b(?:more|less|fewer) than\s*$|\b(?:put|get|fit) in\s*$/, ''),
  ) ||
  /^\s*(?:\/ ?(?:h|km|mi|min)|(?:per|an?) (?:hour|km|mile)\b|pace\b|ago\b|at a time\b)/.test(after);

/** "Psalm 23", "Couch to 5k", "12 Rules for Life". */
function isName({ quantity, text, before }) {
  if (/(?:#|[a-z]-|\bcouch (?:to|2) )$/.test(before)) return true;
  if (/["“‘][^"”’]*$/.test(before)) return true;
  if (quantity.spelling) return false;
  const label = /(?:\b(every|each|a|per) )?\b([a-z]+)\.? $/.exec(before);
  if (label && !label[1] && LABELS.has(nounKey(label[2])) && !quantity.sets) {
    return quantity.noun !== undefined || !/^steps$/.test(label[2]);
  }
  const isYear = /^(?:19|20)\d\d$/.test(text.slice(quantity.start, quantity.start + 4));
  const isTitle = /^[A-Z][a-z]/.test(quantity.noun ?? '');
  return (isTitle || isYear) && !isFamiliar(quantity);
}

/** "Swim 50m" could be metres or minutes. */
const isAmbiguous = ({ quantity, text }) =>
  /^m$/i.test(quantity.spelling ?? '') &&
  kindOf(quantity) === 'time' &&
  /\b(?:swim|sprint|crawl|carry|dash|lunge)/i.test(text);

const RULES = [
  isLimit,
  isImpliedLimit,
  isDose,
  isSleepOrFast,
  isFrequency,
  isCircumstance,
  isName,
  isAmbiguous,
];

export const mustLeaveAlone = (context) => RULES.some((rule) => rule(context));
