// How each version of a minimum went. A day that was done counts for its check-in's version. Any
// other day counts for the version in force at its end, so no day is counted twice.
import { averageDifficulty } from '../checkIns/difficulty.js';
import { countBefore } from '../checkIns/lookup.js';
import { firstDayOf, fullVersionOn } from '../checkIns/version.js';
import { addDays, daysBetween, earlierDay } from '../days/arithmetic.js';

/** A rate from less than a week would mostly say which weekdays it happened to cover. */
const DAYS_FOR_A_RATE = 7;

function groupByVersion(versions, checkIns) {
  const groups = new Map(versions.map((version) => [version.id, []]));
  for (const checkIn of checkIns) groups.get(checkIn.versionId)?.push(checkIn);
  return groups;
}

/** Days with no check-in, from `first` up to but not including `end`. */
function emptyDays(checkIns, first, end) {
  if (end <= first) return 0;
  return daysBetween(first, end) - (countBefore(checkIns, end) - countBefore(checkIns, first));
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
 * One entry for each version, oldest first. Every day of the habit lies from `firstDay` to `lastDay`
 * of exactly one. `hasDays` is false for a version that was replaced at once or starts tomorrow.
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
    const daysCounted = own.length + emptyDays(checkIns, firstDay, earlierDay(nextStart, openDay));
    const { fullVersion = null } = version === versions.at(-1) ? habit : version;
    const marks = own
      .filter((checkIn) => checkIn.didFull)
      .map((checkIn) => fullVersionOn(checkIn, habit, versions));

    return {
      version,
      firstDay,
      lastDay: addDays(nextStart, -1),
      hasDays: firstDay < nextStart,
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
