// Reads the quantity that starts at one place in a text, whether or not it may be resized.
//
// A quantity is `{start, end, number, amount, unit}`, with `amount` in the terms of the unit's
// scale. A measure adds its `spelling`, the `gap` before it and any `apostrophe` after it. A count
// adds its `noun` and the words `between` that and the number. "3 x 10" adds `sets`.
import { nounKey, readNoun } from './nouns.js';
import { readNumber } from './numbers.js';
import { countingUnit, unitCalled } from './units.js';
import { COUNTED_THINGS, PORTIONS } from './vocabulary.js';

const RANGE_JOINT = /^(?: ?[-–] ?| to | or )/i;
const ROUGHLY = /^(?:\+|-?ish\b)/i;
const THOUSANDS = /^ ?k(?= (?:\w+ )?(?:steps|words|skips)\b)/i;
const UNIT_WORD = /^(\s*|-|\s(?:more|extra|full|whole|quiet|mindful|focused|active)\s)([a-z]+)/i;
const SETS_JOINT = /^(?: ?[x×*] ?| (?:sets?|rounds?|lots?) (?:of|[x×]) ?)/i;
const LARGEST_NUMBER = 100_000;

/** A number with what blurs it. A range counts as its lower end, since that is the minimum. */
function readAmount(text, start) {
  const number = readNumber(text.slice(start));
  if (!number || number.value > LARGEST_NUMBER) return null;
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
  const isBare = joint === '' || (unit.scale.kind === 'time' && rest.length === length);
  return isBare ? { amount, length } : null;
}

function asMeasure(text, found) {
  const [typed, gap, spelling = ''] = UNIT_WORD.exec(text.slice(found.end)) ?? [];
  const unit = unitCalled(spelling, found.amount);
  // "A second coffee" is an ordinal.
  if (!unit || (found.number.article && unit.size === 1)) return null;

  let end = found.end + typed.length;
  const remainder = readRemainder(text.slice(end), unit) ?? { amount: 0, length: 0 };
  end += remainder.length;
  const [possessive = '', apostrophe] = /^(['’])s?(?= )/.exec(text.slice(end)) ?? [];
  const amount = found.amount * unit.size + remainder.amount;
  // An amount far beyond any day's effort, such as "2.500 km", has been misread.
  if (amount > 3 * unit.scale.rungs.at(-1)) return null;
  return { ...found, end: end + possessive.length, amount, unit, gap, spelling, apostrophe };
}

function asMoney(text, found) {
  const [sign] =
    /[$£€]$/.exec(text.slice(0, found.start)) ?? /^ ?[$£€]/.exec(text.slice(found.end)) ?? [];
  return sign && { ...found, unit: countingUnit(sign.trim()) };
}

/** "10 of my flashcards", where the noun stays plural. */
function asPartOfMany(text, found) {
  const [, things] = /^ of (?:my|the|our) (.*)/i.exec(text.slice(found.end)) ?? [];
  const noun = things && Number.isInteger(found.amount) && readNoun(things, 2);
  return noun ? { ...found, unit: countingUnit(noun.key) } : null;
}

function asCount(text, found) {
  const rest = text.slice(found.end);
  const [joint] = /^(?: ?[x×] |[\s-]|)/i.exec(rest);
  const isHyphened = joint === '-';
  const words = isHyphened ? /^[a-z]*/i.exec(rest.slice(1))[0] : rest.slice(joint.length);
  const noun = readNoun(words, found.amount);
  if (!noun) return null;
  // "20pages" and "500-word" are counts, but "3rd" and "5-a-day" are not.
  if (!/\s/.test(joint) && (noun.start > 0 || !COUNTED_THINGS.has(noun.key))) return null;
  if (found.number.article && found.amount === 1 && !PORTIONS.has(noun.key)) return null;

  return {
    ...found,
    end: found.end + joint.length + noun.end,
    unit: countingUnit(noun.key),
    noun: noun.word,
    between: rest.slice(0, joint.length + noun.start),
    isAdjective: isHyphened || noun.isAdjective,
  };
}

const PHRASE_END = /^\s*(?:$|[,;+&)]|\.(?!\d)|(?:and|a day|daily|each|at|with)\b)/i;
const WORD_AND_MARK = /([a-z]+(?:[ -]ups)?)([\s:=×–-]*)$/i;

/** A number after its noun, or with none: "20", "push-ups: 20", "squats x20", "squats 3x10". */
function asBareCount(text, found, setsStart) {
  if (found.number.article || !PHRASE_END.test(text.slice(found.end))) return null;
  const before = text.slice(0, setsStart ?? found.start).replace(/ x ?$/i, '×');
  if (before.trim() === '') return { ...found, unit: countingUnit('rep') };

  const [, word = '', mark = ''] = WORD_AND_MARK.exec(before) ?? [];
  const key = nounKey(word);
  const isTally = setsStart !== undefined || /[:=×]/.test(mark) || /(up|squat|step)s$/i.test(word);
  return isTally && COUNTED_THINGS.has(key) ? { ...found, unit: countingUnit(key) } : null;
}

function readSingle(text, start, setsStart) {
  const found = readAmount(text, start);
  if (!found) return null;
  return (
    asMoney(text, found) ??
    asMeasure(text, found) ??
    asPartOfMany(text, found) ??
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
