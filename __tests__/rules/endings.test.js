import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { difficultySteps, habitDates, minimumSteps } from '../../utils/archive/journey.js';
import { factsFor, factsForWeek } from '../../utils/coach/facts.js';
import { hintsFor } from '../../utils/coach/hints.js';
import { patternsFor } from '../../utils/coach/patterns.js';
import { reviewsDue } from '../../utils/coach/reviewWeeks.js';
import { addDays, DAY_MS, daysFrom } from '../../utils/days/arithmetic.js';
import { activeDaysBetween, lastDayOf, wasActiveOn } from '../../utils/days/habitDays.js';
import { daysSpanned, difficultyChart } from '../../utils/minimum/difficultyChart.js';
import { versionStats } from '../../utils/minimum/versionStats.js';
import { datesOf } from '../../utils/minimum/versionWording.js';
import { addCheckIn } from '../../utils/operations/checkIns.js';
import {
  archiveHabit,
  createHabit,
  editHabit,
  resumeHabit,
} from '../../utils/operations/habits.js';
import { saveForLater } from '../../utils/operations/later.js';
import { Refusal } from '../../utils/operations/refusal.js';
import { removeHabit } from '../../utils/operations/removal.js';
import { restoreRecords } from '../../utils/operations/restore.js';
import { activeHabitOf, checkInsOf, versionsOf } from '../../utils/records/select.js';
import { Timeline } from '../support/timeline.js';

const noon = (day) => `${day}T12:00Z`;

/** Done from Monday 4 to Wednesday 13 January, and set aside on the 14th. */
const setAside = () =>
  new Timeline(noon('2027-01-04'))
    .doneOn(daysFrom('2027-01-04', 10))
    .at(noon('2027-01-14'))
    .run(archiveHabit, { setAside: true, reflection: 'Exams' });

/** Picked up on Wednesday 3 February. */
const resumed = (changes) => setAside().at(noon('2027-02-03')).run(resumeHabit, changes);

const statsOf = ({ habit, counted, today }) =>
  versionStats(habit, counted.habitVersions, counted.checkIns, today);
const ask = (rule, { counted, habitId, now }, ...more) => rule(counted, habitId, ...more, now);
const dataOf = (facts, id) => facts.find((fact) => fact.id === id)?.data;

describe('picking a habit up again', () => {
  test('it keeps its history and reflection, and can then stick', () => {
    assert.deepEqual([setAside().habit.status, setAside().habit.setAside], ['archived', true]);
    const life = resumed().done();
    assert.deepEqual(life.habit.breaks, [{ firstDay: '2027-01-14', lastDay: '2027-02-02' }]);
    assert.deepEqual([life.streaks, life.stored.habitVersions.length], [[1, 10], 1]);

    const { habit } = life.run(archiveHabit);
    assert.deepEqual([habit.setAside, habit.reflection], [undefined, 'Exams']);
    assert.equal(habitDates(habit, habit.endDate), '4 January to 3 February 2027, with a break');
  });

  test('with no day away there is no break, and the streak goes on', () => {
    const life = setAside().run(resumeHabit).done().run(archiveHabit);
    life.at(noon('2027-01-15')).run(resumeHabit).done();
    assert.deepEqual([life.habit.breaks, life.streaks], [undefined, [12, 12]]);
  });

  test('a day away cannot be back-filled, but an open day before it can', () => {
    const life = new Timeline(noon('2027-01-04')).at(noon('2027-01-05')).run(archiveHabit);
    life.at(noon('2027-01-08')).run(resumeHabit).done('2027-01-04');
    for (const day of daysFrom('2027-01-05', 3)) assert.throws(() => life.done(day), /Archive/);
    assert.deepEqual(life.daysDone, ['2027-01-04']);
  });

  test('with the clock ahead it takes effect now, also once that date has passed', () => {
    const life = setAside().at(noon('2027-02-10')).run(resumeHabit);
    life.doneOn(daysFrom('2027-01-20', 3)).doneOn(daysFrom('2027-01-24', 20));
    assert.deepEqual(life.habit.breaks, [{ firstDay: '2027-01-14', lastDay: '2027-01-19' }]);
  });

  test('a stray check-in from a clock that was behind leaves the rest of the break', () => {
    const life = resumed().doneOn(['2027-01-16', '2027-02-03']);
    assert.deepEqual(dataOf(ask(factsFor, life), 'total'), { daysDone: 12, days: 12 });
  });

  test('a file with a break that runs backwards is refused', () => {
    const breaks = [{ firstDay: '2027-02-02', lastDay: '2027-01-14' }];
    const spoil = (records) => ({ ...records, habits: [{ ...records.habits[0], breaks }] });
    assert.throws(() => resumed().run(spoil), /break from 2027-02-02 that ends before it starts/);
  });
});

describe('the days away', () => {
  test('count for no version, and leave no gap in the chart', () => {
    const life = resumed().done();
    const stats = statsOf(life);
    assert.deepEqual([stats[0].daysCounted, stats[0].daysPerWeek], [11, 7]);
    assert.equal(datesOf(stats[0], true, life.today), 'Since 4 January, with a break');
    for (const [mostDays, days] of [
      [Infinity, life.daysDone],
      [2, ['2027-01-13', '2027-02-03']],
    ]) {
      const { bars } = difficultyChart(stats, life.counted.checkIns, life.today, mostDays);
      assert.deepEqual(
        bars.map((bar) => bar.firstDay),
        days,
      );
    }

    const resized = statsOf(resumed({ minimumVersion: '1 line' }));
    assert.deepEqual(
      resized.map((entry, index) => datesOf(entry, index === 1, life.today)),
      ['4 to 13 January', 'Since 3 February'],
    );
  });

  test('count against no hint or total', () => {
    const life = resumed();
    const { missedDays, favours } = ask(hintsFor, life);
    assert.deepEqual([missedDays, favours], [0, 'none']);

    const facts = ask(factsFor, life.doneOn(['2027-02-03', '2027-02-05']));
    assert.deepEqual(dataOf(facts, 'recent-days'), { daysDone: 2, days: 3 });
    assert.deepEqual(dataOf(facts, 'total'), { daysDone: 12, days: 13 });
    assert.equal(ask(hintsFor, life).daysOnMinimum, 13);
  });

  test('get no review, and shorten the weeks that they touch', () => {
    const life = resumed().doneOn(daysFrom('2027-02-03', 6));
    const weeks = ask(reviewsDue, life).map(({ weekStart }) => weekStart);
    assert.deepEqual(weeks, ['2027-01-11', '2027-02-01']);
    const facts = ask(factsForWeek, life, '2027-02-01');
    assert.deepEqual([dataOf(facts, 'week').days, dataOf(facts, 'week-before')], [5, undefined]);
  });

  test('make no pattern, where the same days missed would', () => {
    const weekendPatterns = (isAway) => {
      const life = new Timeline(noon('2027-01-04'));
      for (let week = 0; week < 6; week += 1) {
        const monday = addDays('2027-01-04', week * 7);
        life.doneOn(daysFrom(monday, 5));
        if (isAway)
          life
            .run(archiveHabit)
            .at(noon(addDays(monday, 7)))
            .run(resumeHabit);
      }
      return ask(patternsFor, life).length;
    };
    assert.deepEqual([weekendPatterns(false), weekendPatterns(true)], [1, 0]);
  });
});

describe('the journey', () => {
  test('difficulty runs from the first ratings to the last, once there are enough', () => {
    const stepsOf = (days) =>
      difficultySteps([...days].map((mark) => ({ difficulty: Number(mark) || null })));
    assert.deepEqual(stepsOf('xx'), []);
    assert.deepEqual(stepsOf('54x321'), ['3.0']);
    assert.deepEqual(stepsOf('554x211'), ['4.7', '1.3']);
    assert.deepEqual(stepsOf('4444444' + '555' + '2222222'), ['4.0', '2.0']);
  });

  test('the minimums skip a typo, and a long list keeps its ends', () => {
    const life = new Timeline(noon('2027-01-04')).at(noon('2027-01-05'));
    assert.deepEqual(minimumSteps(statsOf(life.resize('11 page').resize('1 page'))), ['1 page']);
    daysFrom('2027-01-06', 6).forEach((day, index) => life.at(noon(day)).resize(`${index + 2}`));
    assert.deepEqual(minimumSteps(statsOf(life)), ['1 page', '…', '4', '5', '6', '7']);
  });
});

test('under any order of operations and any clock, at most one habit is active and its days add up', () => {
  const step = fc.record({
    operation: fc.constantFrom(
      ...[createHabit, archiveHabit, archiveHabit, resumeHabit, resumeHabit, editHabit],
      ...[addCheckIn, addCheckIn, removeHabit, saveForLater, restoreRecords],
    ),
    daysOn: fc.constantFrom(0, 0, 1, 1, 2, 9, 40, -3, -40),
    pick: fc.nat(),
    name: fc.constantFrom('Read', 'Run', 'Knit'),
    minimumVersion: fc.constantFrom('1 page', '2 pages'),
    setAside: fc.boolean(),
  });

  function take(life, earlier, { operation, daysOn, pick, ...input }) {
    life.at(new Date(life.now + daysOn * DAY_MS).toISOString());
    const { habits } = life.stored;
    const habit = habits[pick % habits.length];
    const active = activeHabitOf(life.stored);
    const restore = (records, _, env) => operation(records, earlier[pick % earlier.length], env);
    const details = { ...input, habitId: habit?.id, localDate: life.time.slice(0, 10) };
    try {
      life.run(operation === restoreRecords ? restore : operation, details);
    } catch (error) {
      const mustWork =
        (operation === addCheckIn && habit && habit === active) ||
        (operation === resumeHabit && habit && !active);
      if (mustWork || !(error instanceof Refusal) || /restored/.test(error.message)) throw error;
    }
  }

  function assertDaysAddUp({ counted, now }, habit) {
    const lastDay = lastDayOf(habit, now);
    const checkIns = checkInsOf(counted, habit.id);
    const stats = versionStats(habit, versionsOf(counted, habit.id), checkIns, lastDay);
    const done = checkIns.filter(({ localDate }) => localDate >= habit.startDate);
    const { bars } = difficultyChart(stats, checkIns, lastDay);
    assert.ok(done.every(({ localDate }) => wasActiveOn(habit, localDate)));
    assert.equal(daysSpanned(stats), activeDaysBetween(habit, habit.startDate, lastDay));
    assert.equal(
      bars.reduce((sum, bar) => sum + bar.daysDone, 0),
      done.length,
    );
    assert.ok(hintsFor(counted, habit.id, now).missedDays >= 0);
  }

  fc.assert(
    fc.property(fc.array(step, { minLength: 10, maxLength: 30 }), (steps) => {
      const life = new Timeline(noon('2027-01-04'));
      const earlier = [];
      for (const next of steps) {
        earlier.push(life.stored);
        take(life, earlier, next);
        const active = life.stored.habits.filter(({ status }) => status === 'active');
        assert.ok(active.length <= 1);
        assert.ok(life.stored.laterHabits.every(({ name }) => name !== active[0]?.name));
        life.counted.habits.forEach((habit) => assertDaysAddUp(life, habit));
      }
    }),
    { seed: 13, numRuns: 100 },
  );
});
