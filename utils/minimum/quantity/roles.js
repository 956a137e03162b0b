// Decides what an amount means for the person doing it, and so whether less of it is easier. Each
// rule sees what those in notSizes.js see, and gives a role or nothing. The first to answer wins.
import { keysIn } from './nouns.js';
import { isNotASize } from './notSizes.js';
import { isPlainEffort } from './subject.js';
import { isTime, kindOf } from './units.js';
import { MEDICINES, VENUES } from './vocabulary.js';

/** "20 pages": less is easier, and we may suggest it. `sign` is 1 where more asks more. */
export const EFFORT = { sign: 1 };

/** "Sleep 8 hours", "2 hours without my phone": more asks more, but the size is not ours to set. */
const TARGET = { sign: 1 };

/** "Max 2 coffees": less is harder. */
const LIMIT = { sign: -1 };

/** Not a size, or it could be read either way. */
export const UNCLEAR = { sign: 0 };

/** In seconds. An unknown thing that lasts longer is a state, such as rest or a fast. */
const LONGEST_SESSION = 6 * 3600;
const LONGEST_BEDTIME_ROUTINE = 3600;

/** One group of alternatives, from a list that is split at commas and line ends. */
const anyOf = (list) => `(?:${list.trim().replace(/\s*[,\n]\s*/g, '|')})`;

const EMPHASIS = /\b(?:not? (?:less|fewer) than|no matter|no excuses?|without stopping|non-stop)/g;
const LIMIT_JUST_BEFORE =
  /(?:[<≤]|\b(?:max|maximum|at most|sub|under|below|(?:less|fewer|not? more) than))\W*$/;
const LIMIT_VERB = /\b(?:max|maximum|limit\w*|cap|(?:cut|reduce|keep) .* to)\b/;
const LIMIT_AFTER = /\b(?:max|maximum|tops|at (?:the )?most|or (?:less|fewer|under)|limit)\b/;
const LIMIT_NEXT = /^\W*(?:max|maximum|tops|at most)\b/i;

/** "Max 2 coffees", "keep coffee to 2 cups", "1 hour at most". */
function statedLimit({ quantity, text, before, after }) {
  const isLimit =
    LIMIT_JUST_BEFORE.test(before.replace(EMPHASIS, '')) ||
    LIMIT_VERB.test(before) ||
    LIMIT_AFTER.test(after) ||
    LIMIT_NEXT.test(text.slice(quantity.end));
  return isLimit && LIMIT;
}

const DENIAL = new RegExp(
  `^\\s*stop\\b|\\b${anyOf(`
    no, not, never, don['’]?t, avoid\\w*, quit, zero, resist, abstain, wait, delay
    (?:stay|keep|switch|turn|log) (?:\\w+ )?(?:off|away)
  `)}\\b`,
);
const ABSENCE = /\b(?:no|not|without|off|offline|away|sober|unplug\w*|detox|\w+[ -]free)\b/;

/** "No phone for 2 hours", "30 minutes without my phone", but not "walk 30 minutes without it". */
function abstention({ quantity, text, before, after, subject, topic }) {
  const isLasting = isTime(quantity) && /\bfor $/.test(before);
  if (DENIAL.test(subject.lead.replace(EMPHASIS, ''))) return isLasting ? TARGET : UNCLEAR;
  if (!isTime(quantity) || topic === 'practice') return null;
  if (isLasting && /^no\b/i.test(text)) return TARGET;
  const namesActivity = !subject.topic && subject.words.some((word) => !ABSENCE.test(word));
  return !namesActivity && ABSENCE.test(`${before} ${after}`.replace(EMPHASIS, '')) && TARGET;
}

/** "Only 2 pages", "up to 1 hour" and "10 minutes less" can each be meant both ways. */
function hedge({ quantity, text, before, after, subject }) {
  const isHedged =
    /\b(?:only|less|fewer|cut (?:down|back|out)|reduce|lose)\b/.test(
      subject.lead.replace(EMPHASIS, ''),
    ) ||
    /\b(?:only|up to|down to) $/.test(before) ||
    /\bonly\b/.test(after) ||
    /^\W*(?:less|fewer)\b/i.test(text.slice(quantity.end)) ||
    /\b(?:less|fewer)\b/i.test(quantity.between ?? '');
  return isHedged && UNCLEAR;
}

const DRUG_ENDING =
  /\w{3}(?:[aeiou][ln]ine|[^a]in|ol|pam|lam|pram|one|ide|pril|artan|[fx]en|[ae]x)$/;

/** "Take 2 tablets", "10 ml of syrup". Only a clinician changes a dose. */
function dose(context) {
  const { quantity, text, before, subject, name, topic } = context;
  if (isTime(quantity) || isPlainEffort(context)) return null;
  const kind = kindOf(quantity);
  const named = subject.words.length === 0 && topic !== 'practice' ? name.words : [];
  if ([...keysIn(text), ...named].some((key) => MEDICINES.has(key))) return UNCLEAR;
  if (kind === 'volume') return quantity.amount < 100 && UNCLEAR;
  const isTaken = kind !== 'sip' && /\b(?:take|inject)\b/.test(before);
  return (isTaken || DRUG_ENDING.test(kind)) && UNCLEAR;
}

/** "Spend £10" is a limit, and "save £10" is not. */
function spending({ quantity, before, after, subject, habitName }) {
  if (!/^(?:[$£€]|dollar|euro|buck)$/.test(kindOf(quantity))) return null;
  const hasOwnVerb = subject.words.some((word) => word !== kindOf(quantity));
  return /spend|budget/i.test(before + after + (hasOwnVerb ? '' : habitName)) && LIMIT;
}

/** "Fewer meetings" makes a limit of "2 hours" and "3 meetings", but not of "walk 10 minutes". */
function cutByName(context) {
  const { quantity, subject, name } = context;
  if (!name.wants) return null;
  const isNamed = subject.words.some((word) => name.words.includes(word));
  if (subject.words.length > 0 && !isNamed) {
    // Under "Quit smoking", an unknown noun is more likely a cigarette than a way to avoid one.
    const isUnknown = !subject.topic && !isPlainEffort(context);
    return isUnknown && name.topic === 'cutDown' && UNCLEAR;
  }
  // "No phone" for "1 hour" may be an hour with it or an hour without.
  if (name.wants === 'none' && isTime(quantity)) return UNCLEAR;
  return isNamed || new Set(name.topics).size === 1 ? LIMIT : UNCLEAR;
}

/** "2 beers", "1 hour of TV", "sleep 8 hours": no word says so, but the subject does. */
function impliedByTopic(context) {
  const { quantity, subject, name, topic } = context;
  if (isPlainEffort(context)) return null;
  if (kindOf(quantity) === 'drink') return LIMIT;
  if (topic === 'practice') return null;

  // "30 minutes on YouTube" is only where the habit is done, if the habit is yoga.
  const isNamedActivity =
    !name.wants &&
    (name.topic === 'practice' ||
      (!name.topic && subject.words.some((word) => name.words.includes(word))));
  if (isNamedActivity && subject.words.some((word) => VENUES.has(word))) return null;

  if (topic) return topic === 'body' ? TARGET : LIMIT;
  const longest = name.topic === 'body' ? LONGEST_BEDTIME_ROUTINE : LONGEST_SESSION;
  return isTime(quantity) && quantity.amount > longest && UNCLEAR;
}

const RULES = [statedLimit, abstention, hedge, dose, spending, cutByName, impliedByTopic];

export const roleOf = (context) =>
  isNotASize(context)
    ? UNCLEAR
    : RULES.reduce((role, rule) => role || rule(context), null) || EFFORT;
