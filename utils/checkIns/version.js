/** The last of a habit's versions (oldest first) that began on or before `day`. */
export const versionAtEndOf = (versions, day) =>
  versions.findLast((version) => version.localDate <= day) ?? versions[0];

export const versionInForceAt = (versions, instant) =>
  versions.findLast(({ changedAt }) => Date.parse(changedAt) <= Date.parse(instant)) ?? versions[0];

/** The version in force when a check-in was made or, if back-filled, at the end of its day. */
export const versionForCheckIn = (versions, { backfilled, localDate, createdAt }) =>
  backfilled ? versionAtEndOf(versions, localDate) : versionInForceAt(versions, createdAt);
