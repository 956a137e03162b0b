import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { chatBody, insightBody } from '../../utils/coach/context.js';
import { REQUEST_SCHEMAS } from '../../utils/schemas/requests.js';
import { factsFor } from '../../utils/coach/facts.js';
import { shamingPhrase } from '../../utils/coach/tone.js';
import {
  askedAbout,
  daysAgo,
  HABIT_ID,
  HARD_DAYS,
  history,
  lastReviewBody,
  latestInsightBody,
  NOW,
  withCheckIns,
  withMessages,
} from '../support/coachRecords.js';

const sentencesOf = (facts) => Object.fromEntries(facts.map((fact) => [fact.id, fact.sentence]));
const factsIn = (records) => sentencesOf(factsFor(records, HABIT_ID, NOW));
const bytesOf = (body) => Buffer.byteLength(JSON.stringify(body));

describe('facts', () => {
  test('a hard fortnight', () => {
    assert.deepEqual(factsIn(history(HARD_DAYS)), {
      streak: 'Your current streak is 2 days. Today is still open.',
      'recent-days': 'You checked in on 6 of the last 7 days.',
      'recent-difficulty': 'Difficulty averaged 4.6 out of 5 over your last 7 rated check-ins.',
      hint: 'Recent days suggest that a smaller minimum would fit.',
      'longest-streak': 'Your longest streak is 5 days.',
      total: 'You have checked in on 13 of 16 days since you began on 21 December 2026.',
      'usual-time': '13 of your last 13 check-ins were in the morning.',
      'minimum-current':
        'Your minimum has been “10 pages” since 21 December 2026: 13 days done, at an average difficulty of 4.1.',
      'no-pattern': 'No time, day or word in your notes stands out clearly yet.',
    });
  });

  test('a decision is told with the days that followed it', () => {
    const records = history('5555122', { changes: { 4: '2 pages' } });
    const [first, second] = records.habitVersions.map(({ id }) => id);
    const decided = (type, outcome, versionId, days) => ({
      role: 'coach',
      proposal: { type, outcome, versionId, decidedAt: daysAgo(days) },
    });
    const facts = factsIn(
      withMessages(records, [
        decided('shrink', 'applied', first, 4),
        decided('expand', 'declined', second, 2),
      ]),
    );
    assert.match(facts['decision-1'], /larger minimum, and you kept yours. 1 check-in .* 2\.0\.$/);
    assert.match(facts['decision-2'], /smaller minimum, and you took it. 3 check-ins .* 1\.7\.$/);
    assert.match(facts['minimum-previous'], /“10 pages”.*4 days done.*5\.0/);
  });

  test('a review speaks of its own week, with the hints as they stood then', () => {
    const body = lastReviewBody(history('2222222' + '4.4.4.4' + '11'));
    const facts = sentencesOf(body.facts);
    assert.match(facts.week, /4 of 7 days, at an average difficulty of 4\.0/);
    assert.match(facts['week-before'], /7 of 7 days/);
    assert.equal(facts.streak, undefined);
    assert.deepEqual([body.checkIns.length, body.hints.missedDays], [4, 3]);
  });
});

describe('request bodies', () => {
  test('a chat holds only earlier messages, each reply after its question', () => {
    const messages = [
      { id: 'a', text: 'First' },
      { id: 'lost', text: 'Never sent', status: 'failed' },
      { id: 'b', text: 'Second' },
      { id: 'c', text: 'Third' },
      { role: 'coach', text: 'To the first', replyTo: 'a', safety: 'medical' },
    ];
    const body = chatBody(history('33', { messages }), 'b', NOW);
    assert.equal(body.text, 'Second');
    assert.deepEqual(body.messages, [
      { role: 'user', text: 'First' },
      { role: 'coach', text: 'To the first', safety: 'medical' },
    ]);
  });

  test('an insight holds the 14 check-ins before its own, and the last ready insights', () => {
    const records = history('3'.repeat(20));
    const insights = [15, 16, 17, 18, 19].map((index) => ({
      checkInId: records.checkIns[index].id,
      text: `About day ${index}`,
      status: { 17: 'failed', 18: 'pending' }[index] ?? 'ready',
    }));
    const body = insightBody({ ...records, insights }, records.checkIns[18].id, NOW);
    assert.deepEqual(body.previousInsights, ['About day 15', 'About day 16', 'About day 19']);
    assert.equal(body.checkIns.length, 14);
    assert.deepEqual(
      [body.checkIns.at(-1).localDate, body.checkIn.localDate],
      ['2027-01-03', '2027-01-04'],
    );
  });

  test('with typical notes a chat stays under 12 KB, after three months or ten years', (t) => {
    const sizes = [90, 3650].map((length) => {
      const changes = { [length - 60]: '5 pages', [length - 30]: '8 pages' };
      const memories = Array(8).fill({ text: 'works night shifts twice a week' });
      const messages = Array.from({ length }, (_, index) =>
        index % 2
          ? { role: 'coach', text: 'A reply of about a hundred words. '.repeat(17) }
          : { text: 'I keep putting it off until I am too tired. What should I change?' },
      );
      const days = '2524.'.repeat(length / 5);
      const records = withCheckIns(
        history(days, { changes, messages, habit: { memories } }),
        (day) => ({
          note:
            day.difficulty > 3
              ? 'Long shift at work and I left it until very late'
              : 'Before breakfast, with coffee',
        }),
      );
      return bytesOf(askedAbout(records));
    });
    t.diagnostic(`${sizes.join(' and ')} bytes`);
    assert.ok(sizes[1] < 12_000, `${sizes[1]} bytes`);
    assert.ok(sizes[1] - sizes[0] < 100, `${sizes} bytes`);
  });

  test('whatever the app can build, the backend accepts', () => {
    const textUpTo = (limit) =>
      fc.oneof(
        fc.constantFrom('😀', '"', 'ß').map((character) => character.repeat(limit)),
        fc.string({ unit: 'binary', maxLength: limit - 1 }).map((text) => `a${text}`),
      );
    const histories = fc.record({
      days: fc.stringMatching(/^[1-5x.]{0,20}[1-5x][1-5x.]{0,20}$/),
      name: textUpTo(60),
      minimum: textUpTo(120),
      note: textUpTo(500),
      text: textUpTo(1000),
      changeAt: fc.nat(40),
    });
    const property = fc.property(histories, ({ days, name, minimum, note, text, changeAt }) => {
      const memories = Array(30).fill({ text: minimum });
      const proposal = { type: 'shrink', minimumVersion: minimum, outcome: 'applied' };
      const records = withCheckIns(
        history(days, {
          habit: { name, minimumVersion: minimum, fullVersion: null, memories },
          changes: { [changeAt]: minimum },
          messages: Array(30).fill({ role: 'coach', text, proposal }),
        }),
        () => ({ note }),
      );
      for (const [schema, body] of [
        [REQUEST_SCHEMAS.chat.body, askedAbout(records, text)],
        [REQUEST_SCHEMAS.insight.body, latestInsightBody(records)],
        [REQUEST_SCHEMAS.review.body, lastReviewBody(records)],
      ]) {
        assert.deepEqual(schema.parse(body).facts, body.facts);
        assert.ok(bytesOf(body) < 96_000);
        for (const { label, sentence } of body.facts) {
          assert.doesNotMatch(label + sentence, /undefined|NaN|null|-\d+ day/);
          assert.equal(shamingPhrase(`${label}. ${sentence}`), null);
        }
      }
    });
    fc.assert(property, { seed: 5, numRuns: 60 });
  });
});
