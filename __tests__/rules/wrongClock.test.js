import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { addDays, DAY_MS, daysFrom } from '../../utils/days/arithmetic.js';
import { monthsBeside } from '../../utils/days/months.js';
import { beginSession, cacheEntitlement, giveConsent } from '../../utils/operations/accounts.js';
import { removeFutureRecord } from '../../utils/operations/futureRecords.js';
import { archiveHabit, editHabit } from '../../utils/operations/habits.js';
import { addDueReviews } from '../../utils/operations/reviews.js';
import { RECORD_KINDS } from '../../utils/records/kinds.js';
import { reminderWindow } from '../../utils/reminders/window.js';
import { questionFor } from '../../utils/requests/questions.js';
import { daysAgo, history, NOW, withMessages } from '../support/coachRecords.js';
import { Timeline } from '../support/timeline.js';

const TODAY = '2027-01-06';
const RIGHT = daysAgo(0);
const AHEAD = '2028-01-06T12:00Z';
const BEHIND = '2001-01-01T12:00Z';

/** Done every day from 27 December until yesterday. */
const tenDaysIn = () => new Timeline(RIGHT, 'UTC', history('3'.repeat(10)));

const versionDays = ({ counted }) => counted.habitVersions.map(({ localDate }) => localDate);
const reviewWeeks = ({ counted }) => counted.weeklyReviews.map(({ weekStart }) => weekStart);
const span = ({ habit }) => [habit.startDate, habit.endDate];

function sentToCoach({ stored, habitId, now }, messages = []) {
  const records = withMessages(stored, [...messages, { id: 'asked', habitId }]);
  return questionFor(records, { type: 'chat', habitId, subjectId: 'asked' }, now).body;
}

const factData = (life, id) => sentToCoach(life).facts.find((fact) => fact.id === id).data;

function openAsPremium(life) {
  const reply = { entitlement: 'premium', recipient: 'built-in' };
  for (const operation of [beginSession, cacheEntitlement, giveConsent, addDueReviews]) {
    life.run(operation, { userId: 'ada', reply, ...reply });
  }
  return life;
}

test('with a sound clock, every list that counts is the stored one', () => {
  const { counted, stored } = openAsPremium(tenDaysIn().done().resize('2 pages'));
  for (const kind of RECORD_KINDS) assert.equal(counted[kind], stored[kind]);
});

describe('a clock that was ahead', () => {
  test('a habit created then begins with its first real day, also once that date has passed', () => {
    const life = new Timeline(AHEAD).done().at(RIGHT);
    assert.deepEqual([life.today, life.daysDone, life.streaks], [TODAY, [], [0, 0]]);
    life.doneOn([TODAY, '2027-01-08']).done('2027-01-07');
    assert.deepEqual(life.streaks, [3, 3]);
    assert.deepEqual(factData(life, 'total'), { daysDone: 3, days: 3 });
    assert.deepEqual(reviewWeeks(openAsPremium(life.at('2027-01-11T12:00Z'))), ['2027-01-04']);

    const sooner = new Timeline('2027-01-20T12:00Z').doneOn(daysFrom(TODAY, 20));
    assert.deepEqual([sooner.habit.startDate, versionDays(sooner)], [TODAY, [TODAY]]);
  });

  test('a minimum changed then takes effect now, and a later one has its own day', () => {
    const life = tenDaysIn().at(AHEAD).resize('5 pages').doneOn(daysFrom(TODAY, 3));
    assert.equal(life.counted.checkIns.at(-1).versionId, life.stored.habitVersions[1].id);
    assert.equal(sentToCoach(life).hints.daysOnMinimum, 3);

    life.resize('2 pages').doneOn(['2027-01-09']);
    assert.equal(life.stored.habitVersions[2].localDate, '2027-01-08');
    for (const time of [life.time, '2028-02-01T12:00Z']) {
      assert.deepEqual(versionDays(life.at(time)), ['2026-12-27', TODAY, '2027-01-08']);
    }
  });

  test('a zone switch made then does not hold today', () => {
    const life = tenDaysIn().at('2028-01-06T02:00Z').done().switchTo('America/New_York');
    assert.deepEqual(life.at(RIGHT).done().streaks, [11, 11]);
  });

  test('check-ins made then change nothing that the coach is sent', () => {
    const life = tenDaysIn();
    const before = sentToCoach(life);
    life.doneOn(daysFrom('2028-01-06', 12)).at(RIGHT);
    assert.deepEqual(life.streaks, [10, 10]);
    assert.deepEqual(sentToCoach(life), before);
  });

  test('a check-in for tomorrow neither moves today nor silences a reminder', () => {
    const life = tenDaysIn()
      .doneOn(['2027-01-07'])
      .at(RIGHT)
      .run(editHabit, { reminderTime: '20:00' });
    const planned = reminderWindow(life.stored, { now: NOW, deviceZone: 'UTC' });
    assert.equal(life.today, TODAY);
    assert.deepEqual(
      planned.slice(0, 2).map(({ at }) => at),
      ['2027-01-06T20:00Z', '2027-01-07T20:00Z'].map(Date.parse),
    );
  });

  test('a decline and a health flag from then restrain nothing', () => {
    const restraintsAfter = (createdAt) => {
      const { declined, healthFlag, facts } = sentToCoach(tenDaysIn(), [
        { role: 'coach', safety: 'medical', createdAt },
        { role: 'coach', proposal: { type: 'shrink', outcome: 'declined', decidedAt: createdAt } },
      ]);
      return [declined, healthFlag, facts.some(({ id }) => id === 'decision-1')];
    };
    assert.deepEqual(restraintsAfter(AHEAD), [[], false, false]);
    assert.deepEqual(restraintsAfter(daysAgo(-0.1)), [['shrink'], true, true]);
  });

  test('reviews go on', () => {
    const life = openAsPremium(openAsPremium(tenDaysIn().at(AHEAD)).at(RIGHT));
    assert.deepEqual(reviewWeeks(life), ['2026-12-21', '2026-12-28']);
  });

  test('a week that was reviewed before it was over is reviewed again, once', () => {
    for (const daysSeen of [[], [TODAY]]) {
      const life = openAsPremium(tenDaysIn().doneOn(daysSeen).at('2027-01-13T12:00Z'));
      openAsPremium(life.doneOn(daysFrom(TODAY, 5)).at('2027-01-15T12:00Z'));
      const { weeklyReviews } = life.stored;
      const ofWeek = weeklyReviews.filter(({ weekStart }) => weekStart === '2027-01-04');
      assert.deepEqual(
        ofWeek.map(({ checkInsSeen }) => checkInsSeen),
        [7],
      );
      assert.equal(openAsPremium(life).stored.weeklyReviews, weeklyReviews);
    }
  });

  test('an archived habit has its real dates, whenever it was created or archived', () => {
    const createdThen = new Timeline(AHEAD).done().doneOn(daysFrom(TODAY, 3));
    createdThen.at('2027-01-10T12:00Z').run(archiveHabit);
    assert.deepEqual([span(createdThen), createdThen.daysDone.length], [[TODAY, '2027-01-10'], 3]);

    const archivedThen = tenDaysIn().at(AHEAD).run(archiveHabit).at(RIGHT);
    assert.deepEqual(span(archivedThen), ['2026-12-27', '2027-01-05']);
  });

  test('future check-ins and reviews can be removed, even from the archive, and others cannot', () => {
    const life = openAsPremium(tenDaysIn().at(AHEAD).done()).at(RIGHT).run(archiveHabit);
    const removeLast = (kind) =>
      life.run(removeFutureRecord, { kind, id: life.stored[kind].at(-1).id });
    assert.equal(removeLast('weeklyReviews').stored.weeklyReviews.length, 3);
    assert.equal(removeLast('checkIns').stored.checkIns.length, 10);
    assert.throws(() => removeLast('checkIns'), /it counts and was kept/);
  });
});

describe('a clock that was behind', () => {
  test('opening the app then stores nothing about the habit', () => {
    const life = openAsPremium(tenDaysIn());
    const before = life.stored;
    const { stored } = openAsPremium(life.at(BEHIND));
    assert.deepEqual({ ...stored, accounts: [] }, { ...before, accounts: [] });
  });

  test('Done works then, and afterwards the start, the streak and the days counted are whole', () => {
    const life = tenDaysIn().at(BEHIND).done();
    assert.deepEqual(life.daysDone, ['2001-01-01']);
    assert.deepEqual([life.at(RIGHT).habit.startDate, life.streaks], ['2026-12-27', [10, 10]]);
    assert.deepEqual(factData(life, 'total'), { daysDone: 11, days: 11 });
  });

  test('a minimum changed then takes no days from the one before', () => {
    const life = tenDaysIn().at(BEHIND).resize('5 pages').done().at(RIGHT).done();
    assert.deepEqual(versionDays(life), ['2026-12-27', '2027-01-05']);
    assert.equal(life.counted.checkIns.at(-1).versionId, life.stored.habitVersions[1].id);
  });

  test('a habit archived then keeps its days', () => {
    const life = tenDaysIn().at(BEHIND).run(archiveHabit).at(RIGHT);
    assert.deepEqual([span(life), life.daysDone.length], [['2026-12-27', '2027-01-05'], 10]);
  });
});

test('the calendar turns straight to a stray check-in and back', () => {
  const { checkIns } = tenDaysIn().at(BEHIND).done().at(AHEAD).done().stored;
  const months = [undefined, '2001-01', '2026-11', '2026-12', '2027-01', '2028-01', undefined];
  for (let index = 1; index < months.length - 1; index++) {
    assert.deepEqual(monthsBeside(months[index], '2026-11', '2027-01', checkIns), {
      previous: months[index - 1],
      next: months[index + 1],
    });
  }
});

test('however the clock jumps, stored dates stay and the dates that count are in order', () => {
  const step = fc.record({
    days: fc.oneof(fc.integer({ min: -4, max: 12 }), fc.constantFrom(-365, 365)),
    act: fc.constantFrom(
      (life) => life.done(),
      (life) => life.resize(`${life.stored.habitVersions.length + 1} pages`),
      (life) => life.switchTo(life.zone === 'UTC' ? 'Pacific/Auckland' : 'UTC'),
    ),
  });
  const holds = (steps) => {
    const life = new Timeline(RIGHT);
    for (const { days, act } of steps) {
      const before = life.stored;
      const { stored, habit, today } = act(life.at(new Date(NOW + days * DAY_MS).toISOString()));
      assert.equal(stored.habits[0].startDate, TODAY);
      for (const kind of ['checkIns', 'habitVersions']) {
        assert.ok(before[kind].every((record) => stored[kind].includes(record)));
      }
      const dates = [habit.startDate, ...versionDays(life), today, addDays(TODAY, days + 1)];
      assert.deepEqual(dates, dates.toSorted());
      assert.deepEqual(
        life.counted.checkIns,
        stored.checkIns.filter(({ localDate }) => localDate <= today),
      );
    }
    const [start, end] = span(life.run(archiveHabit));
    assert.ok(start <= end && end <= addDays(life.today, 1));
  };
  fc.assert(fc.property(fc.array(step, { maxLength: 20, size: 'max' }), holds), { seed: 12 });
});
