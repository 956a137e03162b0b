/** The last of a habit's versions (oldest first) that began on or before `day`. */
export const versionAtEndOf = (versions, day) =>
  versions.findLast((version) => version.localDate <= day) ?? versions[0];

/** The version in force when a check-in was made or, if back-filled, at the end of its day. */
export function versionForCheckIn(versions, { backfilled, localDate, createdAt }) {
  if (backfilled) return versionAtEndOf(versions, localDate);
  const madeAt = Date.parse(createdAt);
  return versions.findLast((version) => Date.parse(version.changedAt) <= madeAt) ?? versions[0];
}
