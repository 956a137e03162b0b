// Reads the quantity that starts at one place in a text. Whether it may be resized is decided later.
//
// A quantity is `{start, end, number, amount, unit}`, with `amount` in the terms of the unit's
// scale. A measure adds `spelling` and `gap`. A count adds `noun` and the words `between` it and the
// number. "3 x 10" adds `sets`.
import { nounKey, readNoun } from './nouns.js';
import { readNumber } from './numbers.js';
import { countingUnit, unitCalled } from './units.js';
import { COUNTED_THINGS, PORTIONS } from './vocabulary.js';

const RANGE_JOINT = /^(?: ?[-–] ?| to | or )/i;
const ROUGHLY = /^(?:\+|-?ish\b)/i;
const THOUSANDS = /^ ?k(?= (?:\w+ )?(?:steps|words|skips)\b)/i;
const UNIT_WORD = /^(\s*|-|\s(?:more|extra|full|whole|quiet|mindful|focused|active)\s)([a-z]+)/i;
const SETS_JOINT = /^(?: ?[x×*] ?| (?:sets?|rounds?|lots?) (?:of|[x×]) ?)/i;
const CURRENCY = /[$£€]$/;

/** A number with what blurs it. A range counts as its lower end, since that is the minimum. */
function readAmount(text, start) {
  const number = readNumber(text.slice(start));
  if (!number) return null;
  let end = start + number.length;

  const joint = RANGE_JOINT.exec(text.slice(end))?.[0];
  const upper = joint && readNumber(text.slice(end + joint.length));
  if (upper?.value > number.value) end += joint.length + upper.length;

  const thousands = THOUSANDS.exec(text.slice(end))?.[0] ?? '';
  end += thousands.length;
  end += ROUGHLY.exec(text.slice(end))?.[0].length ?? 0;
  return { start, end, number, thousands, amount: number.value * (thousands ? 1000 : 1) };
}

/** The rest of "1 hour 30 minutes", "1h30" or "a mile and a half", as `{amount, length}`. */
function readRemainder(rest, unit) {
  const half = /^ and a half\b/i.exec(rest);
  if (half) return { amount: unit.size / 2, length: half[0].length };

  const joint = /^(?: and | )?/i.exec(rest)[0];
  const number = unit.finer && readNumber(rest.slice(joint.length));
  if (!number) return null;
  const length = joint.length + number.length;
  const amount = number.value * unit.finer.size;
  const [typed, , word = ''] = UNIT_WORD.exec(rest.slice(length)) ?? [];
  if (unitCalled(word, number.value) === unit.finer) {
    return { amount, length: length + typed.length };
  }
  return joint === '' ? { amount, length } : null;
}

function asMeasure(text, found) {
  const [typed, gap, spelling = ''] = UNIT_WORD.exec(text.slice(found.end)) ?? [];
  const unit = unitCalled(spelling, found.amount);
  // "A second coffee" is an ordinal.
  if (!unit || (found.number.article && unit.size === 1)) return null;

  const end = found.end + typed.length;
  const remainder = readRemainder(text.slice(end), unit) ?? { amount: 0, length: 0 };
  const amount = found.amount * unit.size + remainder.amount;
  return { ...found, end: end + remainder.length, amount, unit, gap, spelling };
}

function asMoney(text, found) {
  const sign =
    CURRENCY.exec(text.slice(0, found.start)) ?? /^ ?([$£€])/.exec(text.slice(found.end));
  return sign && { ...found, unit: countingUnit(sign[0].trim()) };
}

function asCount(text, found) {
  const rest = text.slice(found.end);
  const joint = /^(?: ?[x×] | of (?:my|the|our) |\s)/i.exec(rest)?.[0];
  const isPartOfMany = /of/i.test(joint ?? '');
  const noun = joint && readNoun(rest.slice(joint.length), isPartOfMany ? 2 : found.amount);
  if (!noun || (found.number.article && found.amount === 1 && !PORTIONS.has(noun.key))) return null;

  const unit = countingUnit(noun.key);
  if (isPartOfMany) return Number.isInteger(found.amount) ? { ...found, unit } : null;
  const between = rest.slice(0, joint.length + noun.start);
  return { ...found, end: found.end + joint.length + noun.end, unit, noun: noun.word, between };
}

/** A number that ends its phrase: "20", "push-ups: 20", "squats x20", or the 10 of "squats 3x10". */
function asBareCount(text, found, setsStart) {
  const before = text.slice(0, setsStart ?? found.start);
  const [, word, mark] = /([a-z-]+(?: ups)?)?([\s:=×–-]*(?:\bx ?)?)$/i.exec(
    before.replace(/ x ?$/i, '×'),
  );
  const endsPhrase = /^\s*(?:$|[,;+&)]|\.(?!\d)|(?:and|a day|daily|each)\b)/i.test(
    text.slice(found.end),
  );
  if (!endsPhrase || found.number.article) return null;
  if (before.trim() === '') return { ...found, unit: countingUnit('rep') };

  const key = word && nounKey(word);
  const isTally = setsStart !== undefined || /[:=×]/.test(mark) || /(up|squat|step)s$/i.test(word);
  return isTally && COUNTED_THINGS.has(key) ? { ...found, unit: countingUnit(key) } : null;
}

function readSingle(text, start, setsStart) {
  const found = readAmount(text, start);
  if (!found) return null;
  return (
    asMoney(text, found) ??
    asMeasure(text, found) ??
    asCount(text, found) ??
    asBareCount(text, found, setsStart)
  );
}

export function readQuantity(text, start) {
  const count = readNumber(text.slice(start));
  if (!count) return null;
  const joint = SETS_JOINT.exec(text.slice(start + count.length))?.[0];
  const each = joint && readSingle(text, start + count.length + joint.length, start);
  if (!each || each.number.article) return readSingle(text, start);
  return { ...each, start, sets: { count: count.value, joint, end: each.start } };
}
