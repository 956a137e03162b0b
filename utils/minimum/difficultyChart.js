// What the difficulty chart draws. A bar covers more days as the history grows, so the number of
// bars stays bounded, and it ends where its version does. A break takes no room, since a gap would
// look like missed days. Places along the chart are fractions from 0 to 1.
import { averageDifficulty } from '../checkIns/difficulty.js';
import { checkInsBetween } from '../checkIns/lookup.js';
import { addDays, laterDay } from '../days/arithmetic.js';
import { formatDayRange, withBreaks } from '../days/format.js';
import { daysIn, joined, nthDay, rangesWithin } from '../days/ranges.js';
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

const rangesOf = (stats) => joined(stats.flatMap((entry) => entry.ranges));

/** How many days the versions have had between them. */
export const daysSpanned = (stats) => daysIn(rangesOf(stats));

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

/** The days from `firstDay` on, as runs under one version each: `{version, firstDay, lastDay}`. */
function runsOf(stats, checkIns, firstDay) {
  const { lastDay } = stats.at(-1);
  const versions = new Map(stats.map(({ version }) => [version.id, version]));
  const versionFrom = new Map();
  for (const entry of stats.filter((shown) => shown.hasDays && shown.lastDay >= firstDay)) {
    const start = laterDay(entry.firstDay, firstDay);
    versionFrom.set(start, entry.version);
    // A wrong clock can leave a check-in among the days of another version. It keeps its own.
    for (const { versionId, localDate } of checkInsBetween(checkIns, start, entry.lastDay)) {
      if (versionId === entry.version.id) continue;
      versionFrom.set(localDate, versions.get(versionId)).set(addDays(localDate, 1), entry.version);
    }
  }
  return [...versionFrom]
    .filter(([day, version], index, all) => day <= lastDay && version !== all[index - 1]?.[1])
    .map(([day, version], index, all) => ({
      version,
      firstDay: day,
      lastDay: all[index + 1] ? addDays(all[index + 1][0], -1) : lastDay,
    }));
}

function barsOf(version, ranges, checkIns, period) {
  const days = daysIn(ranges);
  return Array.from({ length: Math.ceil(days / period.days) }, (_, index) => {
    const first = nthDay(ranges, index * period.days);
    const last = nthDay(ranges, Math.min((index + 1) * period.days, days) - 1);
    const done = checkInsBetween(checkIns, first, last);
    const difficulty = averageDifficulty(done);
    return { version, firstDay: first, lastDay: last, daysDone: done.length, difficulty };
  });
}

/** Where each version's bars lie. The last span takes the places that are still empty. */
function spansOf(bars, places) {
  const edges = [...bars.keys()].filter(
    (index) => bars[index].version && bars[index].version !== bars[index - 1]?.version,
  );
  return edges.map((edge, index) => ({
    version: bars[edge].version,
    from: edge / places,
    to: (edges[index + 1] ?? places) / places,
  }));
}

/**
 * `{period, dates, places, bars, spans, summary}` for the entries of `versionStats`, over the last
 * `mostDays` days. A bar is `{version, firstDay, lastDay, daysDone, difficulty}`, and `summary` says
 * in words what the chart shows. With too many versions to give each a bar, the chart names none.
 */
export function difficultyChart(stats, checkIns, today, mostDays = Infinity) {
  const { lastDay } = stats.at(-1);
  const ranges = rangesOf(stats);
  const length = Math.min(daysIn(ranges), mostDays);
  const firstDay = nthDay(ranges, daysIn(ranges) - length) ?? lastDay;
  const shown = rangesWithin(ranges, firstDay, lastDay);
  const period = periodFor(length);

  const runs = runsOf(stats, checkIns, firstDay);
  const drawn = runs.length > MOST_BARS ? [{ version: null, firstDay, lastDay }] : runs;
  const bars = drawn.flatMap((run) =>
    barsOf(run.version, rangesWithin(shown, run.firstDay, run.lastDay), checkIns, period),
  );
  const places = Math.max(bars.length, FEWEST_PLACES);

  const dates = withBreaks(formatDayRange(firstDay, lastDay, today), shown);
  const summary = [
    `Difficulty by ${period.name}, ${dates}, where 1 is easy and 5 is very hard.`,
    describeDifficulty(bars),
    describeChanges(runs.length - 1),
  ].join(' ');
  return { period: period.name, dates, places, bars, spans: spansOf(bars, places), summary };
}
