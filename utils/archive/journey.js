// What is said of a whole habit when it ends.
import { averageDifficulty } from '../checkIns/difficulty.js';
import { longestStreak } from '../checkIns/streaks.js';
import { formatDayRange, withBreaks } from '../days/format.js';
import { activeRanges } from '../days/habitDays.js';
import { formatDifficulty } from '../minimum/comparison.js';
import { difficultyChart } from '../minimum/difficultyChart.js';
import { isSameMinimum } from '../minimum/sameMinimum.js';
import { versionStats } from '../minimum/versionStats.js';

const RATINGS_AT_EACH_END = { least: 3, most: 7 };
const MOST_MINIMUMS = 6;

export const endingName = ({ setAside }) => (setAside ? 'Set aside' : 'It stuck');

export function habitDates(habit, lastDay) {
  const ranges = activeRanges(habit, habit.startDate, lastDay);
  return withBreaks(formatDayRange(ranges[0]?.firstDay ?? lastDay, lastDay), ranges);
}

/** The first ratings' average and the last ones', as shown. With few ratings, the average of all. */
export function difficultySteps(checkIns) {
  const rated = checkIns.filter((checkIn) => checkIn.difficulty != null);
  if (rated.length === 0) return [];
  const count = Math.min(Math.floor(rated.length / 2), RATINGS_AT_EACH_END.most);
  const groups =
    count < RATINGS_AT_EACH_END.least ? [rated] : [rated.slice(0, count), rated.slice(-count)];
  return groups.map((group) => formatDifficulty(averageDifficulty(group)));
}

/** The minimums that had a day, from `versionStats`. "…" stands for the middle of a long list. */
export function minimumSteps(stats) {
  const steps = stats
    .filter((entry) => entry.hasDays)
    .map(({ version }) => version.minimumVersion)
    .filter((text, index, all) => index === 0 || !isSameMinimum(text, all[index - 1]));
  return steps.length > MOST_MINIMUMS ? [steps[0], '…', ...steps.slice(2 - MOST_MINIMUMS)] : steps;
}

/** `chart` is null when no difficulty was recorded. */
export function journeyOf(habit, versions, checkIns, lastDay) {
  const stats = versionStats(habit, versions, checkIns, lastDay);
  const difficulties = difficultySteps(checkIns);
  return {
    dates: habitDates(habit, lastDay),
    daysDone: checkIns.length,
    longestStreak: longestStreak(checkIns),
    difficulties,
    chart: difficulties.length > 0 ? difficultyChart(stats, checkIns, lastDay) : null,
    minimums: minimumSteps(stats),
  };
}
