// Finds the quantities that say how big a minimum is.
import { MAX_LENGTH } from '../../../constants/limits.js';
import { fitsWithin } from '../../text/length.js';
import { mustLeaveAlone } from './leaveAlone.js';
import { readQuantity } from './read.js';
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

function inContext(text, quantity) {
  const earlier = text.slice(0, quantity.start).toLowerCase().split(CLAUSE_BREAK);
  const [after] = text.slice(quantity.end).toLowerCase().split(CLAUSE_BREAK);
  return { quantity, text, clause: earlier.length, before: earlier.at(-1), after };
}

function findInContext(text) {
  if (typeof text !== 'string' || !fitsWithin(text, MAX_LENGTH.minimum)) return [];
  const found = readAll(text)
    .map((quantity) => inContext(text, quantity))
    .filter((context) => !mustLeaveAlone(context));
  // In "5 km (3 miles)" one amount restates the other, and they would drift apart.
  const isRestated = found.slice(1).some(({ before }) => /\((?:about |~)?$/.test(before));
  return isRestated ? [] : found;
}

/** Every amount of effort, in the order of the text. */
export const findQuantities = (text) => findInContext(text).map(({ quantity }) => quantity);

/** In "1 lesson for 10 minutes" and "juggle 3 balls for 5 minutes", the first is not the size. */
function weightOf({ quantity, before }) {
  const isAside = /\b(?:on|with|to|of)\s+$/.test(before);
  const isSingle = quantity.amount === 1 && !quantity.sets;
  const isUnfamiliar = quantity.noun !== undefined && !COUNTED_THINGS.has(quantity.unit.scale.kind);
  return (isAside ? 0 : 2) + (isSingle || isUnfamiliar ? 0 : 1);
}

/** The quantities to resize: the one in each clause that best gives its size. */
export function findMainQuantities(text) {
  const byClause = new Map();
  for (const found of findInContext(text)) {
    const rival = byClause.get(found.clause);
    if (!rival || weightOf(found) > weightOf(rival)) byClause.set(found.clause, found);
  }
  return [...byClause.values()].map(({ quantity }) => quantity);
}
