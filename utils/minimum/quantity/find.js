// Finds the quantities that say how big a minimum is.
import { MAX_LENGTH } from '../../../constants/limits.js';
import { fitsWithin } from '../../text/length.js';
import { readQuantity } from './read.js';
import { EFFORT, UNCLEAR, roleOf } from './roles.js';
import { subjectOf, subjectOfName } from './subject.js';
import { COUNTED_THINGS } from './vocabulary.js';

// A token is taken whole, so no number is read from the middle of "B12", "7:30" or "4-7-8".
const TOKEN = /x(?=\d)|\d+(?:[.,:/x-]\d+)*|\.\d+|[¼½¾]|[a-zà-ɏ][\wà-ɏ'’]*/gi;
const CLAUSE_BREAK = /[,;+&]|\.\s|\s\/\s|\b(?:and|then|plus|but|or(?! (?:less|fewer|under)))\b/;

function readAll(text) {
  const quantities = [];
  for (const { index } of text.matchAll(TOKEN)) {
    if (index < (quantities.at(-1)?.end ?? 0)) continue;
    const quantity = readQuantity(text, index);
    if (quantity) quantities.push(quantity);
  }
  return quantities;
}

/**
 * What the rules see: the words `before` and `after` the quantity in its own clause, in lower case,
 * its `subject` and that of the habit's `name`. A bare "2 hours" takes its `topic` from the name.
 */
function contextOf(quantity, text, habitName) {
  const earlier = text.slice(0, quantity.start).toLowerCase().split(CLAUSE_BREAK);
  const before = earlier.at(-1);
  const [after] = text.slice(quantity.end).toLowerCase().split(CLAUSE_BREAK);
  const subject = subjectOf(quantity, before, after);
  const name = subjectOfName(habitName);
  const { topic } = subject.words.length > 0 ? subject : name;
  return { quantity, text, habitName, clause: earlier.length, before, after, subject, name, topic };
}

/** Every amount that says how much is asked, in the order of the text, as `{quantity, role}`. */
export function findSizes(text, habitName) {
  if (typeof text !== 'string' || !fitsWithin(text, MAX_LENGTH.minimum)) return [];
  const found = readAll(text)
    .map((quantity) => contextOf(quantity, text, habitName ?? ''))
    .map((context) => ({ ...context, role: roleOf(context) }))
    .filter(({ role }) => role !== UNCLEAR);
  // In "5 km (3 miles)" one amount restates the other, and they would drift apart.
  const isRestated = found.slice(1).some(({ before }) => /\((?:about |~)?$/.test(before));
  return isRestated ? [] : found;
}

const findEfforts = (text, habitName) =>
  findSizes(text, habitName).filter(({ role }) => role === EFFORT);

/** Every amount of effort, in the order of the text. */
export const findQuantities = (text, habitName) =>
  findEfforts(text, habitName).map(({ quantity }) => quantity);

/** In "1 lesson for 10 minutes" and "juggle 3 balls for 5 minutes", the first is not the size. */
function weightOf({ quantity, before }) {
  const isAside = /\b(?:on|with|to|of)\s+$/.test(before);
  const isSingle = quantity.amount === 1 && !quantity.sets;
  const isUnfamiliar = quantity.noun !== undefined && !COUNTED_THINGS.has(quantity.unit.scale.kind);
  return (isAside ? 0 : 2) + (isSingle || isUnfamiliar ? 0 : 1);
}

/** The quantities to resize: the one in each clause that best gives its size. */
export function findMainQuantities(text, habitName) {
  const byClause = new Map();
  for (const found of findEfforts(text, habitName)) {
    const rival = byClause.get(found.clause);
    if (!rival || weightOf(found) > weightOf(rival)) byClause.set(found.clause, found);
  }
  return [...byClause.values()].map(({ quantity }) => quantity);
}
