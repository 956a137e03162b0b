import { MAX_LENGTH } from '../../../constants/limits.js';
import { proposalObstacle } from '../../../utils/coach/proposals.js';
import { findQuantities } from '../../../utils/minimum/quantity/find.js';
import { compareSize, largerForms, smallerForms } from '../../../utils/minimum/resize.js';
import { fitsWithin } from '../../../utils/text/length.js';
import { NUMBER_WORDS } from '../../../utils/text/numberWords.js';
import { quoted } from './wording.js';

const NUMBER = [
  '\\d+(?:\\.\\d+)?',
  'half an?',
  `(?:${[...NUMBER_WORDS.keys()].join('|')})\\b`,
  'an?(?= (?:hour|minute|page|mile)\\b)',
].join('|');
// A number after "at" or "by" is a time of day, and "this one" is no number.
const AMOUNT = new RegExp(
  `(?<!:|\\b(?:at|by|before|after|around|until|this|that|which|next|another) )\\b(${NUMBER})(?![\\d:])( ?[a-z-]+(?: ups?\\b)?)?`,
  'gi',
);
const ENDS_REQUEST = /^\s*(|instead|please|pls|for|from|then|now|maybe|be|ok|okay)$/i;

const REASONS = {
  shrink: 'A minimum that you can do on a bad day keeps the habit going.',
  expand: 'The current minimum has been going well, so there is room for a small step.',
};

/** A proposal, or null where the shared rule forbids one. Without a size, it takes the next one. */
export function propose({ body, minimum }, type, size) {
  if (proposalObstacle(body, type)) return null;
  const [next] = (type === 'shrink' ? smallerForms : largerForms)(minimum, body.habit.name);
  const minimumVersion = size ?? next;
  return { type, ...(minimumVersion && { minimumVersion }), reason: REASONS[type] };
}

/** The proposal as the reply's one next step. */
export function offerOf({ type, minimumVersion }) {
  if (type === 'shrink') {
    return minimumVersion
      ? `Try a smaller minimum of ${quoted(minimumVersion)} for a week, and treat anything more as a bonus.`
      : 'Try a smaller minimum for a week: write down just its very first step, one you could do on your worst day.';
  }
  return minimumVersion
    ? `Try one small step up to ${quoted(minimumVersion)} for a week, and step back if it starts to feel heavy.`
    : 'Try one small step up for a week: write down a slightly bigger version that you could still do on a bad day.';
}

/** The minimum with an amount from the message in place of its own, when the two differ. */
export function sizeAskedFor(text, { name, minimumVersion: minimum }) {
  const [own, ...others] = findQuantities(minimum, name);
  if (!own || others.length > 0) return null;
  const ownAmount = minimum.slice(own.start, own.end);
  const withAmount = (amount) => minimum.slice(0, own.start) + amount + minimum.slice(own.end);
  const sizes = [...text.matchAll(AMOUNT)].map(([amount, number, unit = '']) => {
    if (ENDS_REQUEST.test(unit)) return withAmount(ownAmount.replace(/^(\d+(\.\d+)?|\w+)/, number));
    return compareSize(amount, ownAmount) === null ? null : withAmount(amount.toLowerCase());
  });
  return (
    sizes.findLast(
      (size) => size && fitsWithin(size, MAX_LENGTH.minimum) && compareSize(size, minimum, name),
    ) ?? null
  );
}
