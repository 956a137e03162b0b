// How each version of a minimum went. A day that was done counts for its check-in's version. Any
// other day counts for the version in force at its end, so no day is counted twice.
import { averageDifficulty } from '../checkIns/difficulty.js';
import { countBefore } from '../checkIns/lookup.js';
import { addDays, daysBetween, earlierDay, laterDay } from '../days/arithmetic.js';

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

/**
 * One entry for each version, oldest first. `daysCounted` is the days done and the days that ended
 * without a check-in. `ratedDays` is how many check-ins `averageDifficulty` rests on.
 */
export function versionStats(habit, versions, checkIns, today) {
  // Today, or the day of archiving, never ended for this habit, so it cannot have been missed.
  const openDay = habit.endDate ?? today;
  const groups = groupByVersion(versions, checkIns);

  return versions.map((version, index) => {
    const own = groups.get(version.id);
    const firstDay = version.localDate;
    const replacedOn = versions[index + 1]?.localDate;
    const inForceUntil = laterDay(firstDay, replacedOn ? addDays(replacedOn, -1) : openDay);
    const daysCounted =
      own.length + emptyDays(checkIns, firstDay, earlierDay(replacedOn ?? openDay, openDay));

    return {
      version,
      firstDay,
      lastDay: laterDay(inForceUntil, own.at(-1)?.localDate ?? firstDay),
      daysDone: own.length,
      daysCounted,
      daysPerWeek: daysCounted < DAYS_FOR_A_RATE ? null : (7 * own.length) / daysCounted,
      averageDifficulty: averageDifficulty(own),
      ratedDays: own.filter((checkIn) => checkIn.difficulty != null).length,
      fullDays: own.filter((checkIn) => checkIn.didFull).length,
    };
  });
}
