// Puts a new amount in a quantity's place, and makes the words around it agree.
import { inflect, nounKey } from './nouns.js';
import { articleFor, writeNumber } from './numbers.js';
import { isRoundIn, stemOf, unitCalled } from './units.js';
import { PHRASE_ENDS, SESSIONS } from './vocabulary.js';

const ARTICLE_AT_END = /\b(an?)(\s+)$/i;

/** Plural then singular, for "3 things that make me smile". */
const VERBS = [
  ['are', 'is'],
  ['were', 'was'],
  ['have', 'has'],
  ['do', 'does'],
  ['go', 'goes'],
  ...['make', 'bring', 'need', 'matter', 'help', 'feel'].map((verb) => [verb, `${verb}s`]),
];

function unitFor(unit, amount) {
  const fits = amount >= unit.size && isRoundIn(unit, amount);
  return fits || !unit.finer ? unit : unitFor(unit.finer, amount);
}

const isPlural = (spelling) => stemOf(spelling) !== spelling.toLowerCase();

/** True in "a 20-minute walk" and "1 minute plank", where the unit stays singular. */
function describesNoun({ gap, spelling, number, apostrophe }, before, after) {
  if (apostrophe) return false;
  if (gap === '-' || ARTICLE_AT_END.test(before)) return true;
  const next = /^ ([a-z]+)/i.exec(after)?.[1].toLowerCase();
  if (!next || PHRASE_ENDS.has(next) || isPlural(spelling)) return false;
  return number.value > 1 || SESSIONS.has(nounKey(next));
}

/** The unit as the user would write it: a name for a name, a symbol for a symbol. */
function spell(typed, unit, value, count) {
  const { spelling } = typed;
  const isSame = unit === typed.unit;
  const stem = stemOf(spelling);
  const nameIndex = typed.unit.names.indexOf(stem);
  if (nameIndex >= 0 && isSame) return inflect(spelling, count);
  // Nobody writes out "millilitres".
  if (nameIndex >= 0 && unit.scale.kind !== 'volume') return inflect(unit.names[nameIndex], count);

  const symbol = isSame ? spelling.slice(0, stem.length) : unit.symbols[0];
  // "50m" would be read back as minutes, so such amounts are spelt out.
  if (unitCalled(symbol, value) !== unit) return inflect(unit.names[0], count);
  const takesPlural = isPlural(spelling) && count !== 1 && (isSame || unit.scale.kind === 'time');
  return takesPlural ? `${symbol}${spelling.at(-1)}` : symbol;
}

function writeMeasure(quantity, amount, isAdjective) {
  const unit = unitFor(quantity.unit, amount);
  const value = Number((amount / unit.size).toFixed(2));
  const word = spell(quantity, unit, value, isAdjective ? 1 : value);
  const gap = quantity.gap || (unit.names.includes(stemOf(word)) ? ' ' : '');
  const { apostrophe } = quantity;
  const possessive = apostrophe ? apostrophe + (isPlural(word) ? '' : 's') : '';
  return `${writeNumber(value, quantity.number)}${gap}${word}${possessive}`;
}

function writeCount({ number, thousands, between, noun, isAdjective }, amount) {
  const digits =
    thousands && amount >= 1000
      ? `${writeNumber(amount / 1000, number)}${thousands}`
      : writeNumber(amount, number);
  return noun ? `${digits}${between}${isAdjective ? noun : inflect(noun, amount)}` : digits;
}

/** "3 sets of " for a count of 3. One set needs no mention where the thing is named. */
function writeSets({ sets, noun, spelling }, count) {
  if (!sets || (count === 1 && sets.count > 1 && (noun || spelling))) return '';
  return `${count}${sets.joint.replace(/[a-z]{3,}/i, (word) => inflect(word, count))}`;
}

function agreeVerb(after, amount) {
  return after.replace(/^( (?:that|which|who) )(\w+)/, (whole, pronoun, verb) => {
    const forms = VERBS.find((pair) => pair.includes(verb));
    return forms ? `${pronoun}${forms[amount === 1 ? 1 : 0]}` : whole;
  });
}

/** `text` with `quantity` at a new size, `{amount, sets}`. */
export function rewrite(text, quantity, { amount, sets }) {
  const before = text.slice(0, quantity.start);
  const after = text.slice(quantity.end);
  const isAdjective = quantity.spelling && describesNoun(quantity, before, after);
  const phrase =
    writeSets(quantity, sets) +
    (quantity.spelling
      ? writeMeasure(quantity, amount, isAdjective)
      : writeCount(quantity, amount));

  // The "an" of "an hour walk" was read as the number, and "30 minute walk" still needs one.
  const { article: typedArticle = '' } = quantity.number;
  const article = isAdjective && /^a/i.test(typedArticle) ? `${typedArticle[0]} ` : '';
  const lead = (before + article).replace(
    ARTICLE_AT_END,
    (_, typed, space) => typed[0] + articleFor(phrase).slice(1) + space,
  );
  return lead + phrase + (quantity.noun ? agreeVerb(after, amount) : after);
}
