// How the current minimum feels, by its own ratings. Those of an earlier one say nothing about it.
import { averageDifficulty, isEasy, isHard } from '../checkIns/difficulty.js';
import { checkInsOf, versionsOf } from '../records/select.js';

export const FEELS = ['easy', 'mixed', 'hard'];

const RECENT_CHECK_INS = 7;
const LATEST_RATINGS = 3;

/** The rated check-ins among the last 7 that were made under the current minimum. */
export function ownRatedCheckIns(records, habitId) {
  const { id } = versionsOf(records, habitId).at(-1);
  return checkInsOf(records, habitId)
    .slice(-RECENT_CHECK_INS)
    .filter(({ versionId, difficulty }) => versionId === id && difficulty != null);
}

/** One of `FEELS`, or null with no rating. An easy average that has turned harder is "mixed". */
export function feelOfMinimum(records, habitId) {
  const rated = ownRatedCheckIns(records, habitId);
  if (rated.length === 0) return null;
  const [average, latest] = [rated, rated.slice(-LATEST_RATINGS)].map(averageDifficulty);
  if (isHard(average)) return 'hard';
  return isEasy(average) && isEasy(latest) && !isHard(rated.at(-1).difficulty) ? 'easy' : 'mixed';
}

/** What feels easy is not too large, and only what feels easy has room to grow. */
export function goesAgainstRatings(type, feel) {
  if (type === 'shrink') return feel === 'easy';
  return type === 'expand' && Boolean(feel) && feel !== 'easy';
}
