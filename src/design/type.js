import { fontOfWeight, textUnit } from './font';

// `grows` is how far a role follows the user's text size. Large type and the tab bar stop early.
const ROLES = {
  hero: { points: 96, line: 104, weight: 700, grows: 1.2 },
  title: { points: 28, line: 34, weight: 700, grows: 1.5 },
  heading: { points: 22, line: 28, weight: 600, grows: 1.7 },
  section: { points: 17, line: 23, weight: 600 },
  input: { points: 16, line: 22, weight: 400 },
  body: { points: 15, line: 22, weight: 400 },
  strong: { points: 15, line: 22, weight: 600 },
  label: { points: 13, line: 18, weight: 600 },
  small: { points: 13, line: 18, weight: 400 },
  caption: { points: 12, line: 16, weight: 400 },
  overline: { points: 12, line: 16, weight: 600, letterSpacing: 0.6, textTransform: 'uppercase' },
  day: { points: 15, line: 22, weight: 400, grows: 1.6 },
  dayOutside: { points: 12, line: 16, weight: 400, grows: 1.6 },
  period: { points: 17, line: 23, weight: 600, grows: 1.5 },
  segment: { points: 13, line: 18, weight: 600, grows: 1.5 },
  tab: { points: 12, line: 16, weight: 400, grows: 1.5 },
};

export const maxTextScale = (role) => ROLES[role].grows ?? 2;

/** A text style for each role. */
export const typeStyles = (isFontLoaded) =>
  Object.fromEntries(
    Object.entries(ROLES).map(([role, { points, line, weight, grows, ...rest }]) => [
      role,
      {
        fontSize: textUnit(points, maxTextScale(role)),
        lineHeight: textUnit(line, maxTextScale(role)),
        ...fontOfWeight(weight, isFontLoaded),
        ...rest,
      },
    ]),
  );
