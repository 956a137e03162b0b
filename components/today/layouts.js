/** What Today gives up, in this order, to fit a small screen, large text or an insight. */
const SAVINGS = [
  'hasSmallFigure',
  'hasShortDone',
  'hasShortText',
  'hidesCaptions',
  'hidesWeek',
  'hasShortOffer',
];

/** From the roomiest to the tightest. Each layout makes one more saving than the one before. */
export const LAYOUTS = Array.from({ length: SAVINGS.length + 1 }, (_, count) =>
  Object.fromEntries(SAVINGS.map((saving, index) => [saving, index < count])),
);
