// How each version of a minimum went. A day that was done counts for its check-in's version. Any
// other day counts for the version in force at its end, so no day is counted twice. A day in a break
// counts for none.
import { averageDifficulty } from '../checkIns/difficulty.js';
import { countBefore } from '../checkIns/lookup.js';
import { firstDayOf, fullVersionOn } from '../checkIns/version.js';
import { addDays, earlierDay } from '../days/arithmetic.js';
import { activeDaysBetween, activeRanges } from '../days/habitDays.js';

/** A rate from less than a week would mostly say which weekdays it happened to cover. */
const DAYS_FOR_A_RATE = 7;

function groupByVersion(versions, checkIns) {
  const groups = new Map(versions.map((version) => [version.id, []]));
  for (const checkIn of checkIns) groups.get(checkIn.versionId)?.push(checkIn);
  return groups;
}

/** Active days with no check-in, from `first` up to but not including `end`. */
function emptyDays(habit, checkIns, first, end) {
  if (end <= first) return 0;
  const done = countBefore(checkIns, end) - countBefore(checkIns, first);
  return activeDaysBetween(habit, first, addDays(end, -1)) - done;
}

/** Each version's first day, then the day after the record ends. They never run backwards. */
function startsOf(versions, checkIns, openDay) {
  const starts = [addDays(openDay, 1)];
  for (const version of [...versions].reverse()) {
    starts.push(earlierDay(firstDayOf(version, versions, checkIns), starts.at(-1)));
  }
  return starts.reverse();
}

/**
 * One entry for each version, oldest first. Every active day of the habit lies in the `ranges` of
 * exactly one. They run from `firstDay` to `lastDay`, with a break between each and the next.
 * `hasDays` is false for a version that was replaced at once or starts tomorrow.
 * `daysCounted` is the days done and the days that ended without a check-in. `ratedDays` is how many
 * check-ins `averageDifficulty` rests on. `earlierFullVersions` are the full versions, since edited
 * or cleared, that some of its `fullDays` were marked under.
 */
export function versionStats(habit, versions, checkIns, today) {
  // Today, or the day of archiving, never ended for this habit, so it cannot have been missed.
  const openDay = habit.endDate ?? today;
  const groups = groupByVersion(versions, checkIns);
  const starts = startsOf(versions, checkIns, openDay);

  return versions.map((version, index) => {
    const own = groups.get(version.id);
    const [firstDay, nextStart] = [starts[index], starts[index + 1]];
    const lastDay = addDays(nextStart, -1);
    const ranges = activeRanges(habit, firstDay, lastDay);
    const daysCounted =
      own.length + emptyDays(habit, checkIns, firstDay, earlierDay(nextStart, openDay));
    const { fullVersion = null } = version === versions.at(-1) ? habit : version;
    const marks = own
      .filter((checkIn) => checkIn.didFull)
      .map((checkIn) => fullVersionOn(checkIn, habit, versions));

    return {
      version,
      ranges,
      firstDay: ranges[0]?.firstDay ?? firstDay,
      lastDay: ranges.at(-1)?.lastDay ?? lastDay,
      hasDays: ranges.length > 0,
      daysDone: own.length,
      daysCounted,
      daysPerWeek: daysCounted < DAYS_FOR_A_RATE ? null : (7 * own.length) / daysCounted,
      averageDifficulty: averageDifficulty(own),
      ratedDays: own.filter((checkIn) => checkIn.difficulty != null).length,
      fullVersion,
      earlierFullVersions: [...new Set(marks)].filter((text) => text && text !== fullVersion),
      fullDays: marks.length,
    };
  });
}
