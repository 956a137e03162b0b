import { DIFFICULTIES, TIMES_OF_DAY } from '../../constants/checkIn.js';
import { checkInOn } from '../checkIns/lookup.js';
import { versionAtEndOf } from '../checkIns/version.js';
import { isDay } from '../days/arithmetic.js';
import { closedDayReason, todayFor } from '../days/habitDays.js';
import { timeOfDayAt } from '../days/zones.js';
import { withChanges } from '../records/change.js';
import { checkInById, checkInsOf, versionsOf } from '../records/select.js';
import { requireActiveHabit, requireText } from './guards.js';
import { Refusal } from './refusal.js';

/** Checks in for today or back-fills a day. A day that is already done stays as it is. */
export function addCheckIn(records, { habitId, localDate }, { now, newId }) {
  const habit = requireActiveHabit(records, habitId);
  if (!isDay(localDate)) throw new Refusal('That is not a day on the calendar.');
  if (checkInOn(checkInsOf(records, habitId), localDate)) return records;

  const today = todayFor(habit, now);
  const closed = closedDayReason(habit, localDate, today);
  if (closed) throw new Refusal(closed);

  const checkIn = {
    id: newId(),
    habitId,
    versionId: versionAtEndOf(versionsOf(records, habitId), localDate).id,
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

function requireDetails({ difficulty, note, timeOfDay, didFull }) {
  if (difficulty != null && !DIFFICULTIES.includes(difficulty)) {
    throw new Refusal('Difficulty goes from 1 to 5.');
  }
  if (timeOfDay !== undefined && !TIMES_OF_DAY.includes(timeOfDay)) {
    throw new Refusal('Choose morning, afternoon, evening or night.');
  }
  return {
    ...(difficulty !== undefined && { difficulty }),
    ...(note !== undefined && { note: requireText('note', note) }),
    ...(timeOfDay !== undefined && { timeOfDay, timeOfDayChosen: true }),
    ...(didFull !== undefined && { didFull: Boolean(didFull) }),
  };
}

/** Changes the details that are given and keeps the rest. */
export function editCheckIn(records, { checkInId, ...details }) {
  const checkIn = checkInById(records, checkInId);
  if (!checkIn) throw new Refusal('This check-in is no longer here.');
  requireActiveHabit(records, checkIn.habitId);
  const checkIns = withChanges(records.checkIns, checkInId, requireDetails(details));
  return { ...records, checkIns };
}
