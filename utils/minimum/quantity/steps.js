// Chooses the amounts to suggest. They are in the terms of the unit's scale, such as seconds.
import { isRoundIn } from './units.js';

const SMALLEST_STEP_UP = 1.15;
const LARGEST_STEP_UP = 3;

const distance = (a, b) => Math.abs(Math.log(a / b));

function nearestRung(rungs, target) {
  return rungs.reduce((best, rung) =>
    distance(rung, target) < distance(best, target) ? rung : best,
  );
}

const hasTwoFiguresAtMost = (value) => Math.abs(Number(value.toPrecision(2)) - value) < 1e-6;

function halfOf({ amount, unit }) {
  const below = unit.scale.rungs.filter((rung) => rung < amount * 0.99);
  if (below.length === 0) return undefined;
  const half = amount / 2;
  const isRound = isRoundIn(unit, half) && hasTwoFiguresAtMost(half / unit.size);
  return isRound && half >= below[0] ? half : nearestRung(below, half);
}

function tinyOf({ amount, unit }) {
  const { tiny, rungs } = unit.scale;
  if (tiny) return tiny.findLast((candidate) => candidate <= amount / 4);
  // One step of 10,000 would be a joke, so large counts end on about a tenth.
  return amount < 100 ? 1 : nearestRung(rungs, amount / 10);
}

/** About half, then tiny. Fewer when the quantity is near the bottom already. */
export function stepsDown(quantity) {
  const half = halfOf(quantity);
  if (half === undefined) return [];
  const tiny = tinyOf(quantity);
  return tiny < half ? [half, tiny] : [half];
}

/** The next two round amounts. */
export const stepsUp = ({ amount, unit }) =>
  unit.scale.rungs
    .filter((rung) => rung >= amount * SMALLEST_STEP_UP && rung <= amount * LARGEST_STEP_UP)
    .slice(0, 2);
