// Finds the quantities that say how big a minimum is: at most one in each clause.
import { MAX_LENGTH } from '../../../constants/limits.js';
import { fitsWithin } from '../../text/length.js';
import { mustLeaveAlone } from './leaveAlone.js';
import { readQuantity } from './read.js';

// A token is taken whole, so no number is read from the middle of "B12", "7:30" or "4-7-8".
const TOKEN = /x(?=\d)|\d+(?:[.,:/x-]\d+)*|\.\d+|[¼½¾]|[a-zà-ɏ][\wà-ɏ'’]*/gi;
const CLAUSE_BREAK = /[,;+&(]|\.\s|\s\/\s|\b(?:and|then|plus|but|or(?! (?:less|fewer|under)))\b/i;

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

/** In "stand on 1 leg for 30 seconds" and "a lesson for 10 minutes", the first number is not the size. */
function weightOf({ quantity, before }) {
  const isAside = /\b(?:on|with|to|of)\s+(?:an?\s+)?$/.test(before);
  return (isAside ? 0 : 2) + (quantity.amount === 1 && !quantity.sets ? 0 : 1);
}

/** In the order of the text. Empty when there is nothing that may be resized. */
export function findQuantities(text) {
  if (typeof text !== 'string' || !fitsWithin(text, MAX_LENGTH.minimum)) return [];

  const byClause = new Map();
  for (const quantity of readAll(text)) {
    const candidate = inContext(text, quantity);
    const rival = byClause.get(candidate.clause);
    if (mustLeaveAlone(candidate) || (rival && weightOf(rival) >= weightOf(candidate))) continue;
    byClause.set(candidate.clause, candidate);
  }
  return [...byClause.values()].map(({ quantity }) => quantity);
}
