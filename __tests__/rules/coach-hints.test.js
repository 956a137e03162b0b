import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { hintsFor } from '../../utils/coach/hints.js';
import { allowedProposals } from '../../utils/coach/proposals.js';
import { reviewsDue } from '../../utils/coach/reviewWeeks.js';
import { askedAbout, daysAgo, HABIT_ID, HARD_DAYS, history, NOW } from '../support/coachRecords.js';

describe('hints', () => {
  const hintsOf = (days, options) => hintsFor(history(days, options), HABIT_ID, NOW);

  for (const [name, days, favours] of [
    ['an average of exactly 4', '3544444', 'shrink'],
    ['an average just under 4', '3444444', 'none'],
    ['an average of exactly 2 over 7 days in a row', '1322222', 'expand'],
    ['an average just over 2', '2322222', 'none'],
    ['easy days, but only 6 in a row', '1.111111', 'none'],
    ['3 days missed in 7', '22.2.2.2', 'shrink'],
    ['2 days missed in 7', '.22.2.22', 'none'],
    ['a three-day-old habit done each day', '333', 'none'],
    ['no difficulties recorded', 'xxxxxxxx', 'none'],
    ['only the last 7 check-ins count', '55555553333333', 'none'],
  ]) {
    test(`${name}: ${favours}`, () => assert.equal(hintsOf(days).favours, favours));
  }

  test('days before the habit began, and an open today, are not missed', () => {
    assert.deepEqual(hintsOf('3.x'), {
      averageDifficulty: 3,
      ratedCheckIns: 1,
      daysCounted: 3,
      missedDays: 1,
      streak: 1,
      daysOnMinimum: 3,
      favours: 'none',
    });
    assert.equal(hintsOf('').daysCounted, 0);
    assert.equal(hintsOf('xxx').averageDifficulty, null);
  });

  test('today counts once it is done', () => {
    const hints = hintsFor(history('333'), HABIT_ID, Date.parse(daysAgo(1)));
    assert.deepEqual([hints.streak, hints.daysOnMinimum], [3, 3]);
  });

  test('days on an earlier minimum are no reason to change the new one', () => {
    const shrunk = hintsOf('5555333', { changes: { 4: '5 pages' } });
    assert.ok(shrunk.averageDifficulty > 4);
    assert.equal(shrunk.favours, 'none');
    assert.equal(hintsOf('1111111222', { changes: { 7: '15 pages' } }).favours, 'none');
    assert.equal(hintsOf('5555444', { changes: { 4: '5 pages' } }).favours, 'shrink');
  });

  test('a check-in made just before a change is not a day on the new minimum', () => {
    const records = history('555333', { changes: { 3: '5 pages' } });
    records.checkIns[3].versionId = records.habitVersions[0].id;
    assert.equal(hintsFor(records, HABIT_ID, NOW).daysOnMinimum, 2);
  });
});

describe('proposals', () => {
  const allowedIn = (records) => allowedProposals(askedAbout(records));
  const declined = (days) => ({ type: 'shrink', outcome: 'declined', decidedAt: daysAgo(days) });
  const afterReply = (reply) => history('xxxx', { messages: [{ role: 'coach', ...reply }] });

  test('none until the current minimum has had three days', () => {
    assert.deepEqual(allowedIn(history('55')), []);
    assert.deepEqual(allowedIn(history('xxx')), ['shrink', 'expand']);
    assert.deepEqual(allowedIn(history('5555555', { changes: { 5: '5 pages' } })), []);
  });

  test('a declined type waits 7 days', () => {
    assert.deepEqual(allowedIn(afterReply({ proposal: declined(6.9) })), ['expand']);
    assert.deepEqual(allowedIn(afterReply({ proposal: declined(7) })), ['shrink', 'expand']);
  });

  test('declining on an insight or a review holds for the chat too', () => {
    const records = history('xxxx');
    const insights = [{ checkInId: records.checkIns[0].id, proposal: declined(1) }];
    const weeklyReviews = [{ habitId: HABIT_ID, proposal: declined(1) }];
    assert.deepEqual(allowedIn({ ...records, insights }), ['expand']);
    assert.deepEqual(allowedIn({ ...records, weeklyReviews }), ['expand']);

    const ofAnotherHabit = [{ checkInId: 'other', proposal: declined(1) }];
    assert.deepEqual(allowedIn({ ...records, insights: ofAnotherHabit }), ['shrink', 'expand']);
  });

  test('no expanding for 14 days after a safety flag', () => {
    const flagged = (days) => afterReply({ safety: 'medical', createdAt: daysAgo(days) });
    assert.deepEqual(allowedIn(flagged(13)), ['shrink']);
    assert.deepEqual(allowedIn(flagged(14)), ['shrink', 'expand']);
  });
});

describe('reviews due', () => {
  const reviewed = (records, weekStart) => ({
    ...records,
    weeklyReviews: [{ habitId: HABIT_ID, weekStart }],
  });
  const weeksAt = (records, instant) =>
    reviewsDue(records, HABIT_ID, Date.parse(instant)).map(({ weekStart }) => weekStart);

  test('a week ends at Monday 00:00 in the habit’s zone, across the turn of the year', () => {
    const habit = { timezone: 'America/New_York' };
    const records = reviewed(history('3'.repeat(20), { habit }), '2026-12-21');
    assert.deepEqual(weeksAt(records, '2027-01-03T23:59:00-05:00'), []);
    assert.deepEqual(weeksAt(records, '2027-01-04T00:00:00-05:00'), ['2026-12-28']);
  });

  test('three check-ins within the week are enough, and two are not', () => {
    const enough = (days) => reviewsDue(history(days), HABIT_ID, NOW).at(-1).enoughCheckIns;
    assert.equal(enough('3..3..3..'), true);
    assert.equal(enough('33.....333'), false);
  });

  test('after a long time away, the last four weeks and no more', () => {
    const records = reviewed(history(`${'3'.repeat(40)}${'.'.repeat(25)}`), '2026-11-09');
    assert.deepEqual(reviewsDue(records, HABIT_ID, NOW), [
      { weekStart: '2026-12-07', enoughCheckIns: true },
      { weekStart: '2026-12-14', enoughCheckIns: false },
      { weekStart: '2026-12-21', enoughCheckIns: false },
      { weekStart: '2026-12-28', enoughCheckIns: false },
    ]);
  });

  test('none twice, none before the habit began, and none for an archived habit', () => {
    assert.deepEqual(reviewsDue(reviewed(history(HARD_DAYS), '2026-12-28'), HABIT_ID, NOW), []);
    assert.deepEqual(reviewsDue(history('33'), HABIT_ID, NOW), []);
    const archived = history(HARD_DAYS, { habit: { status: 'archived' } });
    assert.deepEqual(reviewsDue(archived, HABIT_ID, NOW), []);
  });
});
