// Words and figures for how a version went. They describe, and never praise or blame.

const RATINGS_FOR_A_COMPARISON = 3;
const NOTICEABLE_DIFFICULTY = 0.5;
const NOTICEABLE_DAYS_A_WEEK = 1;

/** "4.0" */
export const formatDifficulty = (average) => average.toFixed(1);

/** "3.5", "7" */
export const formatDaysPerWeek = (days) => String(Number(days.toFixed(1)));

/** The change between two figures as they are shown, so that the words agree with them. */
const shownChange = (from, to) => Math.round((to.toFixed(1) - from.toFixed(1)) * 10) / 10;

function compareDifficulty(before, after, name) {
  if (Math.min(before.ratedDays, after.ratedDays) < RATINGS_FOR_A_COMPARISON) return null;
  const [from, to] = [before.averageDifficulty, after.averageDifficulty];
  const change = shownChange(from, to);
  if (Math.abs(change) < NOTICEABLE_DIFFICULTY) return `Felt about the same as ${name}`;
  const figures = `${formatDifficulty(from)} to ${formatDifficulty(to)}`;
  return `${change < 0 ? 'Easier' : 'Harder'} than ${name} (${figures})`;
}

function compareDays({ daysPerWeek: from }, { daysPerWeek: to }) {
  if (Math.abs(shownChange(from, to)) < NOTICEABLE_DAYS_A_WEEK) return null;
  return `went from ${formatDaysPerWeek(from)} to ${formatDaysPerWeek(to)}`;
}

/**
 * One sentence on an entry of `versionStats`, against the latest earlier one that had enough days.
 * Null when there is none, or this one has had too few.
 */
export function comparisonSentence(stats, index) {
  const after = stats[index];
  const earlier = stats.slice(0, index).filter((entry) => entry.hasDays);
  const before = earlier.findLast((entry) => entry.daysPerWeek !== null);
  if (!before || after.daysPerWeek === null) return null;

  // With a short-lived version between the two, "before" would seem to mean that one.
  const isNext = before === earlier.at(-1);
  const name = isNext ? 'before' : `“${before.version.minimumVersion}”`;
  const difficulty = compareDifficulty(before, after, name);
  const days = compareDays(before, after);
  if (difficulty) return days ? `${difficulty}, and days a week ${days}.` : `${difficulty}.`;
  if (!days) return `Days a week stayed about the same as ${name}.`;
  return isNext ? `Days a week ${days}.` : `Since ${name}, days a week ${days}.`;
}
