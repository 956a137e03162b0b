// Smaller and larger forms of a minimum, in the user's own words. A wrong suggestion is worse than
// none, so a text that cannot be read with confidence gives nothing. The habit's name is optional,
// and says what a bare amount measures: "2 hours" of "Study" can shrink, and of "Less TV" cannot.
import { MAX_LENGTH } from '../../constants/limits.js';
import { fitsWithin } from '../text/length.js';
import { findMainQuantities, findQuantities, findSizes } from './quantity/find.js';
import { stepsDown, stepsUp } from './quantity/steps.js';
import { kindOf } from './quantity/units.js';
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
function formsOf(text, habitName, sizesOf) {
  const parts = findMainQuantities(text, habitName).map((quantity) => ({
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
export const smallerForms = (text, habitName) => formsOf(text, habitName, smallerSizes);

/** Up to two modest steps up, smallest first. */
export const largerForms = (text, habitName) => formsOf(text, habitName, largerSizes);

const isAlike = (a, b) => kindOf(a.quantity) === kindOf(b.quantity) && a.role.sign === b.role.sign;

/**
 * -1 when `a` asks less than `b`, 0 when the same, 1 when more. A lower limit asks more. Null when
 * either cannot be read, when they measure different things, or when their parts move opposite ways.
 */
export function compareSize(a, b, habitName) {
  const [first, second] = [findSizes(a, habitName), findSizes(b, habitName)];
  if (first.length === 0 || first.length !== second.length) return null;
  if (!first.every((size, index) => isAlike(size, second[index]))) return null;
  const signs = first
    .map(
      ({ quantity, role }, index) =>
        role.sign * (totalOf(quantity) - totalOf(second[index].quantity)),
    )
    .filter((difference) => Math.abs(difference) > 1e-6)
    .map(Math.sign);
  return new Set(signs).size > 1 ? null : (signs[0] ?? 0);
}

/** Whether the minimum asks a lot of a bad day. */
export const looksBig = (text, habitName) =>
  findQuantities(text, habitName).some((quantity) => totalOf(quantity) >= quantity.unit.scale.big);
