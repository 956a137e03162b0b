// Units of measure. A scale lists amounts in its smallest unit: the `rungs` that make round
// suggestions, the `tiny` amounts to end on, and the amount that is `big` for a bad day. No larger
// form goes past the last rung.

const times = (factor, values) => values.map((value) => value * factor);

const DECADE = [10, 12, 15, 20, 25, 30, 40, 50, 60, 75];

const ROUND_NUMBERS = [
  ...[1, 2, 3, 4, 5, 6, 8],
  ...[1, 10, 100, 1000].flatMap((factor) => times(factor, DECADE)),
];

const roundNumbers = (least, most) => ROUND_NUMBERS.filter((n) => n >= least && n <= most);

const MILE = 1609.344;
const YARD = 0.9144;
const OUNCE = 29.5735;

const TIME = {
  kind: 'time',
  rungs: [
    ...[5, 10, 15, 20, 30, 45],
    ...times(
      60,
      [1, 1.5, 2, 3, 4, 5, 7, 10, 12, 15, 20, 25, 30, 40, 45, 60, 75, 90, 120, 150, 180],
    ),
    ...times(3600, [4, 5, 6]),
  ],
  tiny: [5, 10, 30, 60, 120],
  big: 20 * 60,
};
const METRES = {
  kind: 'distance',
  rungs: roundNumbers(25, 75000),
  tiny: [25, 100, 250, 500, 1000],
  big: 3000,
};
const MILES = {
  ...METRES,
  rungs: times(MILE, [0.25, 0.5, 0.75, 1, 1.25, 1.5, 2, 2.5, ...roundNumbers(3, 50)]),
  tiny: times(MILE, [0.25, 0.5, 1]),
};
const YARDS = {
  ...METRES,
  rungs: times(YARD, roundNumbers(25, 5000)),
  tiny: times(YARD, [25, 100]),
};
const LITRES = {
  kind: 'volume',
  rungs: [100, 150, 200, 250, 300, 400, 500, 600, 750, 1000, 1200, 1500, 2000, 2500, 3000],
  tiny: [100, 250],
  big: 1500,
};
const OUNCES = {
  ...LITRES,
  rungs: times(OUNCE, [4, 6, 8, 10, 12, 16, 20, 24, 32, 40, 48, 64, 80, 100]),
  tiny: times(OUNCE, [4, 8]),
};

// `size` is in the scale's terms. An amount that is under 1, or not a multiple of `grain`, is
// written in the `finer` unit. `names` are British then American.
const unit = (scale, size, names, symbols, { grain = 1, finer } = {}) => ({
  scale,
  size,
  names: names.split(' '),
  symbols: symbols.split(' '),
  grain,
  finer,
});

const second = unit(TIME, 1, 'second', 'sec s');
const minute = unit(TIME, 60, 'minute', 'min mn', { finer: second });
const hour = unit(TIME, 3600, 'hour', 'hr h', { grain: 0.5, finer: minute });
const metre = unit(METRES, 1, 'metre meter', 'm');
const millilitre = unit(LITRES, 1, 'millilitre milliliter', 'ml');

const UNITS = [
  second,
  minute,
  hour,
  metre,
  unit(METRES, 1000, 'kilometre kilometer', 'km k', { grain: 0.1, finer: metre }),
  unit(MILES, MILE, 'mile', 'mi', { grain: 0.25 }),
  unit(YARDS, YARD, 'yard', 'yd'),
  millilitre,
  unit(LITRES, 1000, 'litre liter', 'l ltr', { grain: 0.1, finer: millilitre }),
  unit(OUNCES, OUNCE, 'ounce', 'oz'),
];

const BY_SPELLING = new Map(
  UNITS.flatMap((entry) => [...entry.names, ...entry.symbols].map((word) => [word, entry])),
);

/** "MINS" is "min". A one-letter symbol takes no plural, so "ms" stays as it is. */
export const stemOf = (word) => word.toLowerCase().replace(/(..)s$/, '$1');

/** The unit that `word` means after `value`. "20m" is minutes, and "400m" is metres. */
export function unitCalled(word, value) {
  const stem = stemOf(word);
  return stem === 'm' && value < 100 ? minute : BY_SPELLING.get(stem);
}

/** Things that are counted in hundreds or thousands, or that each take a long while. */
const BIG_COUNTS = new Map(
  Object.entries({
    step: 5000,
    word: 250,
    skip: 200,
    stitch: 200,
    card: 50,
    flashcard: 50,
    page: 15,
    pg: 15,
    lap: 10,
    problem: 10,
    glass: 6,
    cup: 6,
    set: 4,
    article: 3,
    lesson: 3,
    chapter: 2,
    pomodoro: 2,
    workout: 2,
    book: 1,
  }),
);

const MOST_COUNTS = new Map(Object.entries({ glass: 10, cup: 10, mug: 8, bottle: 4, gallon: 1 }));

/** The unit for whole things of one `kind`, such as "page". */
export function countingUnit(kind) {
  const rungs = roundNumbers(1, MOST_COUNTS.get(kind) ?? Infinity);
  return { scale: { kind, rungs, big: BIG_COUNTS.get(kind) ?? 20 }, size: 1, grain: 1 };
}

export const kindOf = (quantity) => quantity.unit.scale.kind;

export const isTime = (quantity) => kindOf(quantity) === 'time';

/** Whether `amount` is a round figure in this unit. */
export function isRoundIn({ size, grain }, amount) {
  const grains = amount / size / grain;
  return Math.abs(grains - Math.round(grains)) < 1e-6;
}
