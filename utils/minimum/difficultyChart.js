// What the difficulty chart draws. A bar covers more days as the history grows, so the number of
// bars stays bounded. Places along the chart are fractions from 0 to 1.
import { averageDifficulty } from '../checkIns/difficulty.js';
import { checkInOn, checkInsBetween } from '../checkIns/lookup.js';
import { addDays, daysBetween, earlierDay } from '../days/arithmetic.js';
import { formatDayRange } from '../days/format.js';
import { formatDifficulty } from './comparison.js';

export const MOST_BARS = 60;

/** A young habit fills the chart from the left, and its bars keep a sensible width. */
const FEWEST_PLACES = 21;

const PERIODS = [
  { days: 1, name: 'day' },
  { days: 3, name: '3 days' },
  { days: 7, name: 'week' },
  { days: 14, name: 'fortnight' },
  { days: 30, name: 'month' },
  { days: 91, name: 'quarter' },
];

/** From the first day of the first version to the last day of the last, both included. */
export const daysSpanned = (stats) =>
  Math.max(daysBetween(stats[0].firstDay, stats.at(-1).lastDay), 0) + 1;

function periodFor(length) {
  const years = Math.ceil(length / 365 / MOST_BARS);
  const longest = { days: 365 * years, name: years === 1 ? 'year' : `${years} years` };
  return PERIODS.find(({ days }) => length <= days * MOST_BARS) ?? longest;
}

function describeDifficulty(bars) {
  const values = bars.map((bar) => bar.difficulty).filter((value) => value !== null);
  if (values.length === 0) return 'None was recorded.';
  const [first, last] = [values[0], values.at(-1)].map(formatDifficulty);
  const [least, most] = [Math.min(...values), Math.max(...values)].map(formatDifficulty);
  if (least === most) return `It was ${first} throughout.`;
  return `It began at ${first}, ranged from ${least} to ${most} and was last ${last}.`;
}

function describeChanges(count) {
  if (count === 0) return 'The minimum stayed the same.';
  return `The minimum changed ${count === 1 ? 'once' : `${count} times`}, as listed below.`;
}

/** A day that was done before the change belongs to the old version, so the mark goes after it. */
function firstOwnDay({ version, firstDay }, checkIns) {
  const checkIn = checkInOn(checkIns, firstDay);
  return checkIn && checkIn.versionId !== version.id ? addDays(firstDay, 1) : firstDay;
}

/** One span for each bar in which a version began. Of several in one bar, the last stands. */
function spansOf(stats, starts, places) {
  const versionAt = new Map(stats.map(({ version }, index) => [starts[index], version]));
  const edges = [...versionAt.keys()].sort((a, b) => a - b);
  return edges.map((edge, index) => ({
    version: versionAt.get(edge),
    from: edge / places,
    to: (edges[index + 1] ?? places) / places,
  }));
}

/**
 * `{period, dates, places, bars, spans, summary}` for the entries of `versionStats`, over the last
 * `mostDays` days. A bar is `{firstDay, lastDay, daysDone, difficulty}`, and `summary` says in
 * words what the chart shows.
 */
export function difficultyChart(allStats, checkIns, today, mostDays = Infinity) {
  const { lastDay } = allStats.at(-1);
  const length = Math.min(daysSpanned(allStats), mostDays);
  const firstDay = addDays(lastDay, 1 - length);
  const stats = allStats.filter((entry) => entry.lastDay >= firstDay);
  const period = periodFor(length);

  const bars = Array.from({ length: Math.ceil(length / period.days) }, (_, index) => {
    const first = addDays(firstDay, index * period.days);
    const last = earlierDay(addDays(first, period.days - 1), lastDay);
    const done = checkInsBetween(checkIns, first, last);
    const difficulty = averageDifficulty(done);
    return { firstDay: first, lastDay: last, daysDone: done.length, difficulty };
  });

  const barOf = (day) => Math.max(Math.floor(daysBetween(firstDay, day) / period.days), 0);
  const starts = stats.map((entry) => barOf(firstOwnDay(entry, checkIns)));
  // A version whose first own day is tomorrow needs a place beyond the last bar.
  const places = Math.max(bars.length, FEWEST_PLACES, Math.max(...starts) + 1);

  const dates = formatDayRange(firstDay, lastDay, today);
  const summary = [
    `Difficulty by ${period.name}, ${dates}, where 1 is easy and 5 is very hard.`,
    describeDifficulty(bars),
    describeChanges(stats.length - 1),
  ].join(' ');
  const spans = spansOf(stats, starts, places);
  return { period: period.name, dates, places, bars, spans, summary };
}
