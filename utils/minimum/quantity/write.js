// Puts a new amount in a quantity's place, and makes the words around it agree.
import { inflect, keysIn } from './nouns.js';
import { articleFor, writeNumber } from './numbers.js';
import { isRoundIn, stemOf, unitCalled } from './units.js';
import { SESSIONS } from './vocabulary.js';

const ARTICLE_AT_END = /\b(an?)(\s+)$/i;

/** Plural then singular, for "3 things that make me smile". */
const VERBS =
  'are/is were/was have/has do/does go/goes make/makes bring/brings need/needs matter/matters'
    .split(' ')
    .map((pair) => pair.split('/'));

function unitFor(unit, amount) {
  const fits = amount >= unit.size && isRoundIn(unit, amount);
  return fits || !unit.finer ? unit : unitFor(unit.finer, amount);
}

/** True in "a 20-minute walk" and "1 minute plank", where the unit stays singular. */
function describesNoun({ gap, spelling, number }, before, after) {
  if (gap === '-' || ARTICLE_AT_END.test(before)) return true;
  if (stemOf(spelling) !== spelling.toLowerCase() || !/^ (?!of\b)[a-z]/i.test(after)) return false;
  return keysIn(after.split(' ', 3).join(' ')).some(
    (key, index) => SESSIONS.has(key) && (index === 0 || number.value > 1),
  );
}

/** The unit as the user would write it: a name for a name, a symbol for a symbol. */
function spell({ unit: typedUnit, spelling }, unit, value, count) {
  const stem = stemOf(spelling);
  const isPlural = stem !== spelling.toLowerCase();
  const nameIndex = typedUnit.names.indexOf(stem);
  if (nameIndex >= 0)
    return inflect(unit === typedUnit ? spelling : (unit.names[nameIndex] ?? unit.names[0]), count);

  const symbol = unit === typedUnit ? spelling.slice(0, stem.length) : unit.symbols[0];
  // "50m" would be read back as minutes, so such amounts are spelt out.
  if (unitCalled(symbol, value) !== unit) return inflect(unit.names[0], count);
  const takesPlural = isPlural && count !== 1 && (unit === typedUnit || unit.scale.kind === 'time');
  return takesPlural ? `${symbol}${spelling.at(-1)}` : symbol;
}

function writeMeasure(quantity, amount, before, after) {
  const unit = unitFor(quantity.unit, amount);
  const value = Number((amount / unit.size).toFixed(2));
  const isAdjective = describesNoun(quantity, before, after);
  const word = spell(quantity, unit, value, isAdjective ? 1 : value);
  const gap = quantity.gap || (word.length > 4 ? ' ' : '');
  const article =
    isAdjective && /^a/i.test(quantity.number.article ?? '')
      ? `${quantity.number.article[0]} `
      : '';
  return { article, words: `${writeNumber(value, quantity.number)}${gap}${word}` };
}

function writeCount({ number, thousands, between, noun }, amount) {
  const digits =
    thousands && amount >= 1000
      ? `${writeNumber(amount / 1000, number)}${thousands}`
      : writeNumber(amount, number);
  return { article: '', words: noun ? `${digits}${between}${inflect(noun, amount)}` : digits };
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
  const { article, words } = quantity.spelling
    ? writeMeasure(quantity, amount, before, after)
    : writeCount(quantity, amount);
  const phrase = writeSets(quantity, sets) + words;
  const lead = (before + article).replace(
    ARTICLE_AT_END,
    (_, typed, space) => typed[0] + articleFor(phrase).slice(1) + space,
  );
  return lead + phrase + (quantity.noun ? agreeVerb(after, amount) : after);
}
