import { fullVersionOn } from '../checkIns/version.js';
import { withChanges } from '../records/change.js';
import { versionsOf } from '../records/select.js';

/**
 * Writes `fullVersion` on the habit's latest version. `habit` is as it was before the edit. A day
 * marked as the full version keeps the words that it was marked under.
 */
export function recordFullVersion(records, habit, fullVersion) {
  const versions = versionsOf(records, habit.id);
  const version = versions.at(-1);
  const markOf = (checkIn) => fullVersionOn(checkIn, habit, versions);
  const losesWords = (checkIn) =>
    checkIn.didFull &&
    checkIn.versionId === version.id &&
    !checkIn.fullVersion &&
    markOf(checkIn) !== fullVersion;

  const changed = { ...records };
  if ((version.fullVersion ?? null) !== fullVersion) {
    changed.habitVersions = withChanges(records.habitVersions, version.id, { fullVersion });
  }
  if (records.checkIns.some(losesWords)) {
    changed.checkIns = records.checkIns.map((checkIn) =>
      losesWords(checkIn) ? { ...checkIn, fullVersion: markOf(checkIn) } : checkIn,
    );
  }
  return changed;
}
