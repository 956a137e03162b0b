// Smaller and larger forms of a minimum, in the user's own words. A wrong suggestion is worse than
// none, so a text that cannot be read with confidence gives nothing.
import { MAX_LENGTH } from '../../constants/limits.js';
import { fitsWithin } from '../text/length.js';
import { findMainQuantities, findQuantities } from './quantity/find.js';
import { stepsDown, stepsUp } from './quantity/steps.js';
import { rewrite } from './quantity/write.js';

const setsOf = (quantity) => quantity.sets?.count ?? 1;
const totalOf = (quantity) => quantity.amount * setsOf(quantity);

function smallerSizes(quantity) {
  const sets = setsOf(quantity);
  const [half, tiny = half] = stepsDown(quantity);
  if (half === undefined) return sets > 1 ? [{ amount: quantity.amount, sets: 1 }] : [];
  return [
    { amount: half, sets },
    { amount: tiny, sets: 1 },
  ];
}

const largerSizes = (quantity) =>
  stepsUp(quantity).map((amount) => ({ amount, sets: setsOf(quantity) }));

/** Every part of "10 squats and 10 lunges" moves together. */
function formsOf(text, sizesOf) {
  const parts = findMainQuantities(text).map((quantity) => ({
    quantity,
    sizes: sizesOf(quantity),
  }));
  const forms = [0, 1].map((step) =>
    // From the right, so that the earlier parts keep their places.
    parts.reduceRight((form, { quantity, sizes }) => {
      const size = sizes[step] ?? sizes[0];
      return size ? rewrite(form, quantity, size) : form;
    }, text),
  );
  return [...new Set(forms)].filter(
    (form) => form !== text && fitsWithin(form, MAX_LENGTH.minimum),
  );
}

/** Up to two forms, about half and then tiny: "20 pages" gives "10 pages" and "1 page". */
export const smallerForms = (text) => formsOf(text, smallerSizes);

/** Up to two modest steps up, smallest first. */
export const largerForms = (text) => formsOf(text, largerSizes);

/**
 * Negative when `a` is smaller than `b`, 0 when equal, positive when larger. Null when either
 * cannot be read, when they measure different things, or when their parts move opposite ways.
 */
export function compareSize(a, b) {
  const [first, second] = [findQuantities(a), findQuantities(b)];
  if (first.length === 0 || first.length !== second.length) return null;
  if (first.some(({ unit }, index) => unit.scale.kind !== second[index].unit.scale.kind)) {
    return null;
  }
  const signs = first
    .map((quantity, index) => totalOf(quantity) - totalOf(second[index]))
    .filter((difference) => Math.abs(difference) > 1e-6)
    .map(Math.sign);
  return new Set(signs).size > 1 ? null : (signs[0] ?? 0);
}

/** Whether the minimum asks a lot of a bad day. */
export const looksBig = (text) =>
  findQuantities(text).some((quantity) => totalOf(quantity) >= quantity.unit.scale.big);
