import { fontOfWeight, textUnit } from './font';

export const MAX_TEXT_SCALE = 2;

const ROLES = {
  hero: { points: 96, line: 104, weight: 700 },
  title: { points: 28, line: 34, weight: 700 },
  heading: { points: 22, line: 28, weight: 600 },
  section: { points: 17, line: 23, weight: 600 },
  input: { points: 16, line: 22, weight: 400 },
  body: { points: 15, line: 22, weight: 400 },
  strong: { points: 15, line: 22, weight: 600 },
  label: { points: 13, line: 18, weight: 600 },
  small: { points: 13, line: 18, weight: 400 },
  caption: { points: 12, line: 16, weight: 400 },
  overline: { points: 12, line: 16, weight: 600, letterSpacing: 0.6, textTransform: 'uppercase' },
};

/** A text style for each role. */
export const typeStyles = (isFontLoaded) =>
  Object.fromEntries(
    Object.entries(ROLES).map(([role, { points, line, weight, ...rest }]) => [
      role,
      {
        fontSize: textUnit(points),
        lineHeight: textUnit(line),
        ...fontOfWeight(weight, isFontLoaded),
        ...rest,
      },
    ]),
  );
