import assert from 'node:assert/strict';
import { exportOf } from '../../utils/backup/exportFile.js';
import { readExport } from '../../utils/backup/readExport.js';
import { currentStreak, longestStreak } from '../../utils/checkIns/streaks.js';
import { todayFor } from '../../utils/days/habitDays.js';
import { addCheckIn } from '../../utils/operations/checkIns.js';
import { createHabit, editHabit, switchToDeviceZone } from '../../utils/operations/habits.js';
import { recordsAsOf } from '../../utils/records/asOf.js';
import { NO_RECORDS } from '../../utils/records/kinds.js';
import { apply } from './records.js';

/** Restore keeps each habit's records in order, though not how two habits' records interleave. */
function byHabit(file) {
  const sorted = (list) => [...list].sort((a, b) => a.habitId.localeCompare(b.habitId));
  return { ...file, habitVersions: sorted(file.habitVersions), checkIns: sorted(file.checkIns) };
}

/** One habit on a device whose clock and zone the test sets. Each step returns the timeline. */
export class Timeline {
  constructor(at, zone = 'UTC', stored = null) {
    Object.assign(this, { time: at, zone });
    this.stored =
      stored ??
      apply(NO_RECORDS, createHabit, { name: 'Read', minimumVersion: '1 page' }, at, zone);
    this.habitId = this.stored.habits[0].id;
  }

  get now() {
    return Date.parse(this.time);
  }

  get counted() {
    return recordsAsOf(this.stored, this.now);
  }

  get habit() {
    return this.counted.habits[0];
  }

  get today() {
    return todayFor(this.habit, this.now);
  }

  get daysDone() {
    return this.counted.checkIns.map(({ localDate }) => localDate);
  }

  /** The current streak and the longest. */
  get streaks() {
    const { checkIns } = this.counted;
    return [currentStreak(checkIns, this.today), longestStreak(checkIns)];
  }

  at(time) {
    return Object.assign(this, { time });
  }

  /** Runs an operation, and checks that what it leaves restores from its export unchanged. */
  run(operation, input) {
    const { habitId, time, zone, now } = this;
    this.stored = apply(this.stored, operation, { habitId, ...input }, time, zone);
    const file = exportOf(this.stored, now);
    const restored = readExport(new TextEncoder().encode(JSON.stringify(file)));
    assert.deepEqual(byHabit(exportOf(restored, now)), byHabit(file));
    return this;
  }

  done(localDate = this.today) {
    return this.run(addCheckIn, { localDate });
  }

  /** Done at noon UTC on each of these days. */
  doneOn(days) {
    days.forEach((day) => this.at(`${day}T12:00Z`).done());
    return this;
  }

  resize(minimumVersion) {
    return this.run(editHabit, { minimumVersion });
  }

  switchTo(zone) {
    return Object.assign(this, { zone }).run(switchToDeviceZone);
  }
}
