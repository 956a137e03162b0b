import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../../utils/days/arithmetic.js';
import { setPlan } from '../../utils/operations/habitPlans.js';
import { archiveHabit } from '../../utils/operations/habits.js';
import { planPeriods } from '../../utils/plans/periods.js';
import { planTextOf } from '../../utils/records/select.js';
import { Timeline } from '../support/timeline.js';

const begun = () => new Timeline('2027-01-01T08:00Z');

const periodsOf = ({ habit, counted, today }) =>
  planPeriods(habit, counted.habitPlans, counted.checkIns, today);

/** Each period's plan, first day and count of check-ins. */
const outline = (timeline) =>
  periodsOf(timeline).map(({ plan, firstDay, checkIns }) => [
    plan?.text ?? null,
    firstDay.slice(5),
    checkIns.length,
  ]);

test('a plan keeps its date and its source, and makes no version', () => {
  const { stored } = begun()
    .at('2027-01-03T09:00Z')
    .run(setPlan, { text: ' On the\ntrain ', source: 'coach_suggestion' });
  const [{ text, localDate, source }] = stored.habitPlans;
  assert.deepEqual([text, localDate, source], ['On the train', '2027-01-03', 'coach_suggestion']);
  assert.equal(stored.habitVersions.length, 1);
});

test('the same words store nothing, and blank ones end the plan', () => {
  const timeline = begun();
  for (const text of [' ', 'At lunch', 'At  lunch', '\u200B', '']) timeline.run(setPlan, { text });
  assert.equal(timeline.stored.habitPlans.length, 2);
  assert.equal(planTextOf(timeline.stored, timeline.habitId), null);
});

test('over-long words and an archived habit are refused', () => {
  assert.throws(() => begun().run(setPlan, { text: 'x'.repeat(121) }), /120 characters/);
  assert.throws(() => begun().run(archiveHabit).run(setPlan, { text: 'At lunch' }), /archived/);
});

test('a day that was done before the change stays with the plan before', () => {
  const timeline = begun().doneOn(['2027-01-01', '2027-01-02']);
  timeline.at('2027-01-02T20:00Z').run(setPlan, { text: 'At lunch' });
  assert.deepEqual(outline(timeline), [[null, '01-01', 2]]);

  timeline.at('2027-01-05T07:00Z').run(setPlan, { text: 'On the train' }).doneOn(['2027-01-05']);
  assert.deepEqual(outline(timeline), [
    [null, '01-01', 2],
    ['At lunch', '01-03', 0],
    ['On the train', '01-05', 1],
  ]);
});

test('a plan that is taken back the same day divides nothing', () => {
  const timeline = begun().run(setPlan, { text: 'At lunch' }).at('2027-01-04T09:00Z');
  timeline.run(setPlan, { text: 'At lnuch' }).run(setPlan, { text: 'At lunch' });
  assert.deepEqual(outline(timeline), [['At lunch', '01-01', 0]]);
});

test('a plan made with the clock ahead takes effect now, and the next one replaces it', () => {
  const timeline = begun().at('2028-01-01T09:00Z').run(setPlan, { text: 'At lunch' });
  assert.deepEqual(outline(timeline.at('2027-01-03T09:00Z')).at(-1), ['At lunch', '01-03', 0]);
  timeline.run(setPlan, { text: 'On the train' });
  assert.deepEqual(outline(timeline).slice(1), [['On the train', '01-03', 0]]);
});

test('every day and every check-in is in exactly one period', () => {
  const step = fc.constantFrom('next day', 'done', 'At lunch', 'On the train', '');
  const property = fc.property(fc.array(step, { maxLength: 25, size: 'max' }), (steps) => {
    const timeline = begun();
    for (const what of steps) {
      const minutes = what === 'next day' ? 24 * 60 : 1;
      timeline.at(new Date(timeline.now + minutes * 60_000).toISOString());
      if (what === 'done') timeline.done();
      else if (what !== 'next day') timeline.run(setPlan, { text: what });
    }
    const periods = periodsOf(timeline);
    assert.deepEqual(
      [...periods.map(({ firstDay }) => firstDay), addDays(timeline.today, 1)],
      ['2027-01-01', ...periods.map(({ lastDay }) => addDays(lastDay, 1))],
    );
    assert.ok(periods.every(({ firstDay, lastDay }) => firstDay <= lastDay));
    assert.deepEqual(
      periods.flatMap(({ checkIns }) => checkIns),
      timeline.counted.checkIns,
    );
  });
  fc.assert(property, { seed: 13, numRuns: 60 });
});
