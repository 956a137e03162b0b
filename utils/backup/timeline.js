// Whether a habit's dates agree. What a wrong clock or a flight can explain is let through, since
// the app itself stores such dates and every one of its exports has to open.
import { BACKFILL_DAYS } from '../../constants/limits.js';
import { addDays, earlierDay } from '../days/arithmetic.js';
import { isSameButForSpaces } from '../minimum/sameMinimum.js';
import { checkInsOf, versionsOf } from '../records/select.js';

const utcDayOf = (instant) => new Date(instant).toISOString().slice(0, 10);

// No zone's date is more than a day from UTC's.
const earliestDayAt = (instant) => addDays(utcDayOf(instant), -1);
const latestDayAt = (instant) => addDays(utcDayOf(instant), 1);

/** Whether its day could be checked in at the time that the clock showed. */
const fitsItsClock = ({ localDate, createdAt, backfilled }) =>
  localDate >= addDays(earliestDayAt(createdAt), backfilled ? -BACKFILL_DAYS : 0);

/** A check-in can come before the first day only if the clock changed between the two. */
function unexplainedEarlyCheckIn({ startDate, createdAt }, { checkIns, versions, exportedAt }) {
  if (!startDate) {
    if (Date.parse(createdAt) > Date.parse(exportedAt)) return undefined;
    const firstDay = earliestDayAt(createdAt);
    return checkIns.find(({ localDate }) => localDate < firstDay);
  }
  const firstSaved = [createdAt, versions[0]?.changedAt ?? createdAt];
  const startFitsItsClock = startDate <= firstSaved.map(latestDayAt).reduce(earlierDay);
  return checkIns.find(
    (checkIn) => checkIn.localDate < startDate && !(startFitsItsClock && fitsItsClock(checkIn)),
  );
}

function endsBeforeItStarts({ startDate, endDate, createdAt, archivedAt }) {
  const lastDay = endDate ?? (archivedAt && latestDayAt(archivedAt));
  return Boolean(lastDay) && lastDay < (startDate ?? earliestDayAt(createdAt));
}

/** Yields each way in which the habit's dates or minimum disagree with its other records. */
export function* timelineFaults(habit, records, exportedAt) {
  const name = `“${habit.name}”`;
  const checkIns = checkInsOf(records, habit.id);
  const versions = [...versionsOf(records, habit.id)].sort(
    (a, b) => Date.parse(a.changedAt) - Date.parse(b.changedAt),
  );

  if (habit.status === 'archived') {
    if (endsBeforeItStarts(habit)) yield `${name} ends before it starts`;
    const late = checkIns.find(({ localDate }) => habit.endDate && localDate > habit.endDate);
    if (late) yield `${name} has a check-in for ${late.localDate}, after its last day`;
  }

  const reversed = habit.breaks?.find(({ firstDay, lastDay }) => lastDay < firstDay);
  if (reversed) yield `${name} has a break from ${reversed.firstDay} that ends before it starts`;

  const early = unexplainedEarlyCheckIn(habit, { checkIns, versions, exportedAt });
  if (early) yield `${name} has a check-in for ${early.localDate}, before its first day`;

  const latest = versions.at(-1)?.minimumVersion;
  if (latest && !isSameButForSpaces(latest, habit.minimumVersion)) {
    yield `the minimum of ${name} is “${habit.minimumVersion}”, but its latest version is “${latest}”`;
  }
}
