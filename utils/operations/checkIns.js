import { checkInOn } from '../checkIns/lookup.js';
import { versionAtEndOf } from '../checkIns/version.js';
import { isDay } from '../days/arithmetic.js';
import { closedDayReason, todayFor } from '../days/habitDays.js';
import { timeOfDayAt } from '../days/zones.js';
import { recordsAsOf } from '../records/asOf.js';
import { withChanges } from '../records/change.js';
import { DEFINITIONS } from '../records/definitions/index.js';
import { checkInById, checkInsOf, versionsOf } from '../records/select.js';
import { requireActiveHabit, requireText } from './guards.js';
import { Refusal } from './refusal.js';

/** Checks in for today or back-fills a day. A day that is already done stays as it is. */
export function addCheckIn(records, { habitId, localDate }, { now, newId }) {
  const counted = recordsAsOf(records, now);
  const habit = requireActiveHabit(counted, habitId);
  if (!isDay(localDate)) throw new Refusal('That is not a day on the calendar.');
  if (checkInOn(checkInsOf(counted, habitId), localDate)) return records;

  const today = todayFor(habit, now);
  const closed = closedDayReason(habit, localDate, today);
  if (closed) throw new Refusal(closed);

  const checkIn = {
    id: newId(),
    habitId,
    versionId: versionAtEndOf(versionsOf(counted, habitId), localDate).id,
    localDate,
    createdAt: new Date(now).toISOString(),
    difficulty: null,
    note: null,
    timeOfDay: timeOfDayAt(now, habit.timezone),
    backfilled: localDate < today,
  };
  const checkIns = [...records.checkIns];
  const next = checkIns.findIndex((c) => c.habitId === habitId && c.localDate > localDate);
  checkIns.splice(next < 0 ? checkIns.length : next, 0, checkIn);
  return { ...records, checkIns };
}

/** Every detail that is given, as it is stored. The store checks each against the record's shape. */
function requireDetails(checkIn, details) {
  const given = Object.fromEntries(
    Object.entries(details).filter(([, value]) => value !== undefined),
  );
  const fixed = DEFINITIONS.checkIns.fixedFields.find(
    (field) => field in given && given[field] !== checkIn[field],
  );
  if (fixed) throw new Refusal(`A check-in’s ${fixed} stays as it is.`);
  return {
    ...given,
    ...('note' in given && { note: requireText('note', given.note) }),
    ...('timeOfDay' in given && { timeOfDayChosen: true }),
  };
}

/** Changes the details that are given and keeps the rest. */
export function editCheckIn(records, { checkInId, ...details }) {
  const checkIn = checkInById(records, checkInId);
  if (!checkIn) throw new Refusal('This check-in is no longer here.');
  requireActiveHabit(records, checkIn.habitId);
  const checkIns = withChanges(records.checkIns, checkInId, requireDetails(checkIn, details));
  return { ...records, checkIns };
}
