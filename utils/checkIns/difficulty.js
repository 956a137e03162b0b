// A difficulty here is one rating or an average of several. Null is neither hard nor easy.

export const isHard = (difficulty) => difficulty != null && difficulty >= 4;

export const isEasy = (difficulty) => difficulty != null && difficulty <= 2;

/** The mean of the difficulties that were recorded, or null when there are none. */
export function averageDifficulty(checkIns) {
  const rated = checkIns.filter((checkIn) => checkIn.difficulty != null);
  if (rated.length === 0) return null;
  return rated.reduce((sum, checkIn) => sum + checkIn.difficulty, 0) / rated.length;
}
