// Makes a sound set of records from what is left of a damaged store, keeping every check-in.
import { mapValues } from '../objects/mapValues.js';
import { isSameButForSpaces } from '../minimum/sameMinimum.js';
import { failUnasked } from '../operations/restore.js';
import { DEFINITIONS } from '../records/definitions/index.js';
import { checkInsOf, habitById, versionsOf } from '../records/select.js';
import { parseRecord } from '../schemas/records.js';
import { completeRecords } from './complete.js';
import { describeLoss, STAND_IN } from './losses.js';

const byCreation = (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt);

/** The records that fit their shape, with the last of any that share a unique key. */
function wellFormed(list, kind) {
  const keyOf = (record) => DEFINITIONS[kind].unique?.keyOf(record) ?? record.id;
  const parsed = list.flatMap((record) => parseRecord(kind, record).data ?? []);
  return [...new Map(parsed.map((record) => [keyOf(record), record])).values()];
}

function rebuiltHabit(records, id, { deviceZone }) {
  const versions = versionsOf(records, id);
  const checkIns = checkInsOf(records, id);
  const instants = [...versions.map((v) => v.changedAt), ...checkIns.map((c) => c.createdAt)];
  instants.sort((a, b) => Date.parse(a) - Date.parse(b));
  return {
    id,
    name: STAND_IN.name,
    minimumVersion: versions.at(-1)?.minimumVersion ?? STAND_IN.minimumVersion,
    fullVersion: versions.at(-1)?.fullVersion ?? null,
    status: 'archived',
    createdAt: instants[0],
    archivedAt: instants.at(-1),
    timezone: deviceZone,
  };
}

const endedAt = ({ archivedAt, createdAt }) => Date.parse(archivedAt ?? createdAt);

/**
 * Check-ins and versions whose habit is lost get a new one. The habit that was used last of all is
 * active. Nothing says that the others stuck, so they are set aside.
 */
function withRebuiltHabits(records, env) {
  const owners = new Set([...records.habitVersions, ...records.checkIns].map((r) => r.habitId));
  const lost = [...owners].filter((id) => !habitById(records, id));
  const rebuilt = lost.map((id) => rebuiltHabit(records, id, env));
  rebuilt.sort((a, b) => endedAt(a) - endedAt(b));
  const isCurrent = (habit) =>
    habit === rebuilt.at(-1) &&
    records.habits.every(
      (other) => other.status === 'archived' && endedAt(other) <= endedAt(habit),
    );
  const habits = rebuilt.map((habit) =>
    isCurrent(habit)
      ? { ...habit, status: 'active', archivedAt: null }
      : { ...habit, setAside: true },
  );
  return { ...records, habits: [...records.habits, ...habits] };
}

/** A habit whose latest version is lost gets it back, dated at the first check-in made under it. */
function withRebuiltVersions(records, { now, newId }) {
  const known = new Set(records.habitVersions.map(({ id }) => id));
  const added = records.habits.flatMap(({ id: habitId, minimumVersion, fullVersion }) => {
    const latest = versionsOf(records, habitId).at(-1);
    if (!latest || isSameButForSpaces(latest.minimumVersion, minimumVersion)) return [];
    const since = Date.parse(latest.changedAt);
    const first = checkInsOf(records, habitId).find(
      ({ versionId, createdAt }) => !known.has(versionId) && Date.parse(createdAt) > since,
    );
    const changedAt = first?.createdAt ?? new Date(Math.max(now, since)).toISOString();
    return { id: newId(), habitId, minimumVersion, fullVersion, changedAt, source: 'user' };
  });
  return {
    ...records,
    habitVersions: [...records.habitVersions, ...added],
    checkIns: records.checkIns.map((c) => (known.has(c.versionId) ? c : { ...c, versionId: null })),
  };
}

/** An owner's kind is defined before the kinds that it owns, so one pass is enough. */
function withoutOrphans(records) {
  const kept = {};
  const ids = {};
  for (const [kind, { ownerOf }] of Object.entries(DEFINITIONS)) {
    kept[kind] = records[kind].filter((record) => {
      const owner = ownerOf?.(record);
      return !owner || ids[owner.kind].has(owner.id);
    });
    ids[kind] = new Set(kept[kind].map(({ id }) => id));
  }
  return kept;
}

/** `{ records, losses }`, given the records `found` and how many of each kind could not be read. */
export function mend(found, unreadCounts, env) {
  const readable = mapValues(found, wellFormed);
  // Pages that were found without an index are in no order.
  readable.coachMessages.sort(byCreation);
  const whole = withRebuiltVersions(withRebuiltHabits(readable, env), env);
  const records = failUnasked(completeRecords(withoutOrphans(whole)));
  const losses = Object.keys(found).flatMap((kind) => {
    // A record that had to be rebuilt was lost too.
    const rebuilt = Math.max(0, records[kind].length - readable[kind].length);
    const kept = records[kind].length - rebuilt;
    const lost = Math.max(rebuilt, unreadCounts[kind] + found[kind].length - kept);
    return lost > 0 ? describeLoss(kind, { lost, kept }) : [];
  });
  return { records, losses };
}
