import { checkInOn } from '../checkIns/lookup.js';
import { addDays, daysBetween, daysFrom, laterDay } from '../days/arithmetic.js';
import { todayFor } from '../days/habitDays.js';
import { dayAt, isClockTime } from '../days/zones.js';
import { isSameMinimum } from '../minimum/sameMinimum.js';
import { recordsAsOf } from '../records/asOf.js';
import { withChanges } from '../records/change.js';
import { SKIPPED_DAYS } from '../records/definitions/preferences.js';
import { activeHabitOf, checkInsOf, habitById, versionsOf } from '../records/select.js';
import { recordFullVersion } from './fullVersion.js';
import { requireActiveHabit, requireHabit, requireText } from './guards.js';
import { settleLater } from './later.js';
import { setPreference } from './preferences.js';
import { decideProposal, takesProposal } from './proposals.js';
import { Refusal } from './refusal.js';

function requireReminderTime(time = null) {
  if (time !== null && !isClockTime(time)) throw new Refusal('Choose a time for the reminder.');
  return time;
}

const requireDetails = (input) => ({
  name: requireText('name', input.name),
  minimumVersion: requireText('minimumVersion', input.minimumVersion),
  fullVersion: requireText('fullVersion', input.fullVersion),
  reminderTime: requireReminderTime(input.reminderTime),
});

const changeHabit = (records, habitId, changes) => ({
  ...records,
  habits: withChanges(records.habits, habitId, changes),
});

const todayOf = (records, habitId, now) =>
  todayFor(habitById(recordsAsOf(records, now), habitId), now);

function addVersion(records, habitId, { source, reason }, { now, newId }) {
  const habit = requireActiveHabit(records, habitId);
  const previous = versionsOf(records, habitId).at(-1);
  // Restore puts versions in order of `changedAt`, so it never steps back, whatever the clock does.
  const changedAt = Math.max(now, Date.parse(previous?.changedAt ?? habit.createdAt));
  const version = {
    id: newId(),
    habitId,
    minimumVersion: habit.minimumVersion,
    fullVersion: habit.fullVersion,
    changedAt: new Date(changedAt).toISOString(),
    localDate: todayOf(records, habitId, now),
    source,
    reason,
  };
  return { ...records, habitVersions: [...records.habitVersions, version] };
}

function requireNoActiveHabit(records) {
  if (activeHabitOf(records)) {
    throw new Refusal('One habit at a time. Archive or delete the current one first.');
  }
}

export function createHabit(records, input, env) {
  requireNoActiveHabit(records);
  const habit = {
    id: env.newId(),
    ...requireDetails(input),
    status: 'active',
    createdAt: new Date(env.now).toISOString(),
    timezone: env.deviceZone,
    startDate: dayAt(env.now, env.deviceZone),
  };
  const withHabit = settleLater({ ...records, habits: [...records.habits, habit] }, input, env);
  return addVersion(withHabit, habit.id, { source: 'user', reason: null }, env);
}

/**
 * Changes the fields that are given. A new minimum adds a version, which is the coach's when
 * `replyId` names the message, insight or review that proposed a change in that direction.
 */
export function editHabit(records, { habitId, reason, replyId, split, ...changes }, env) {
  const habit = requireActiveHabit(records, habitId);
  const details = requireDetails({ ...habit, ...changes });
  const settled = settleLater(records, { name: details.name, split }, env);
  const edited = changeHabit(settled, habitId, details);
  if (isSameMinimum(details.minimumVersion, habit.minimumVersion)) {
    return recordFullVersion(edited, habit, details.fullVersion);
  }

  const closed = recordFullVersion(edited, habit, habit.fullVersion ?? null);
  const proposed = takesProposal(records, habit, replyId, details, env.now);
  return addVersion(
    proposed ? decideProposal(closed, { replyId, outcome: 'applied' }, env) : closed,
    habitId,
    { source: proposed ? 'coach_suggestion' : 'user', reason: requireText('reason', reason) },
    env,
  );
}

export function switchToDeviceZone(records, { habitId }, { now, deviceZone }) {
  const counted = recordsAsOf(records, now);
  const dayLeft = todayFor(requireActiveHabit(counted, habitId), now);
  const dayHere = dayAt(now, deviceZone);
  const lastDone = checkInsOf(counted, habitId).at(-1)?.localDate;
  const habits = withChanges(records.habits, habitId, {
    timezone: deviceZone,
    zoneSwitchDate: lastDone > dayHere ? lastDone : null,
  });
  const skipped = dayHere > dayLeft ? daysFrom(dayLeft, daysBetween(dayLeft, dayHere)) : null;
  return setPreference({ ...records, habits }, { id: SKIPPED_DAYS, value: skipped, habitId });
}

/**
 * Ends the habit as one that stuck or, with `setAside`, with no such claim. If no `reflection` is
 * given, the one from an earlier ending stays.
 */
export function archiveHabit(records, { habitId, reflection, setAside }, { now }) {
  const habit = requireActiveHabit(records, habitId);
  const lastRecorded = checkInsOf(records, habitId).at(-1)?.localDate ?? habit.startDate;
  return changeHabit(records, habitId, {
    status: 'archived',
    archivedAt: new Date(now).toISOString(),
    endDate: [todayOf(records, habitId, now), habit.startDate, lastRecorded].reduce(laterDay),
    reflection: requireText('reflection', reflection ?? habit.reflection),
    ...(setAside && { setAside: true }),
  });
}

/** The days from the habit's end to yesterday, or null. Its last day is one unless it was done. */
function breakUntilToday(records, habitId, now) {
  const habit = habitById(recordsAsOf(records, now), habitId);
  const wasDone = checkInOn(checkInsOf(records, habitId), habit.endDate);
  const firstDay = addDays(habit.endDate, wasDone ? 1 : 0);
  const lastDay = addDays(todayFor(habit, now), -1);
  return firstDay <= lastDay ? { firstDay, lastDay } : null;
}

/** Makes an archived habit the active one again, with any changes that `editHabit` takes. */
export function resumeHabit(records, input, env) {
  const habit = requireHabit(records, input.habitId);
  requireNoActiveHabit(records);
  const { archivedAt, endDate, setAside, ...kept } = habit;
  const away = breakUntilToday(records, habit.id, env.now);
  const resumed = {
    ...kept,
    status: 'active',
    ...(away && { breaks: [...(habit.breaks ?? []), away] }),
  };
  const habits = records.habits.map((each) => (each === habit ? resumed : each));
  return editHabit({ ...records, habits }, input, env);
}
