import { addDays } from '../days/arithmetic.js';
import { checkInOn } from './lookup.js';

/** The last of a habit's versions (oldest first) that began on or before `day`. */
export const versionAtEndOf = (versions, day) =>
  versions.findLast((version) => version.localDate <= day) ?? versions[0];

export const versionInForceAt = (versions, instant) =>
  versions.findLast(({ changedAt }) => Date.parse(changedAt) <= Date.parse(instant)) ?? versions[0];

/** The version in force when a check-in was made or, if back-filled, at the end of its day. */
export const versionForCheckIn = (versions, { backfilled, localDate, createdAt }) =>
  backfilled ? versionAtEndOf(versions, localDate) : versionInForceAt(versions, createdAt);

/** A version counts from the day of the change, or the next if that day had already been done. */
export function firstDayOf(version, versions, checkIns) {
  const isDoneEarlier = (day) => {
    const { versionId = version.id } = checkInOn(checkIns, day) ?? {};
    if (versionId === version.id) return false;
    return versions.findIndex(({ id }) => id === versionId) < versions.indexOf(version);
  };
  let day = version.localDate;
  while (isDoneEarlier(day)) day = addDays(day, 1);
  return day;
}

/** The full version that a check-in's mark stands for, or null if its day had none. */
export function fullVersionOn(checkIn, habit, versions) {
  const version = versions.findLast(({ id }) => id === checkIn.versionId);
  const current = version === versions.at(-1) ? habit.fullVersion : null;
  return checkIn.fullVersion ?? current ?? version?.fullVersion ?? null;
}
