import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { TOPICS } from '../../server/coach/builtIn/topics/index.js';
import { CoachedDevice } from '../support/coachedDevice.js';
import { history } from '../support/coachRecords.js';
import { startScriptedModel } from '../support/scriptedModel.js';

const QUESTIONS = 'expand too-hard right-size overview difficulty what-next struggling tiredness'
  .split(' ')
  .map((id) => TOPICS[id].choice);

const SAYS_EASY =
  /ready for (a little )?more|room (to grow|for a)|supports a small step|light and regular|regular and light|rate it as light|feels easy when|small enough, and/i;
const SAYS_HARD =
  /asking too much|smaller minimum would fit|heavier than it needs|real effort|even go smaller/i;
const SAYS_RIGHT = /calls for a change of size|size as it is for another|neither a steady strain/i;

const mean = (ratings) => ratings.reduce((sum, each) => sum + each, 0) / ratings.length;

test('no statement or proposal goes against the current minimum’s own ratings', async () => {
  const stretch = fc.oneof(
    ...[/^[12]{3,10}$/, /^[45]{3,10}$/, /^[1.]{3,9}$/, /^[1-5x.]{0,8}$/].map((marks) =>
      fc.stringMatching(marks),
    ),
  );
  const proposed = new Set();

  async function holds(earlier, stretches, difficulty, question) {
    const own = stretches.join('');
    const changes = earlier && own ? { [earlier.length]: '12 pages' } : {};
    const device = new CoachedDevice(history(own ? earlier + own : '', { changes }));
    const replies = [
      await device.checkIn({ difficulty }),
      await device.review(),
      await device.say(question),
    ];
    const ratings = [...`${own}${difficulty}`.replaceAll('.', '').slice(-7)]
      .map(Number)
      .filter(Boolean);
    const feelsEasy = mean(ratings) <= 2 && mean(ratings.slice(-3)) <= 2 && difficulty < 4;

    for (const { text, adjustment, proposal } of replies.filter(Boolean)) {
      const words = text ?? adjustment;
      proposed.add(proposal?.type);
      assert.notEqual(proposal?.type, feelsEasy ? 'shrink' : 'expand');
      assert.doesNotMatch(words, feelsEasy ? SAYS_HARD : SAYS_EASY);
      if (feelsEasy || mean(ratings) >= 4) assert.doesNotMatch(words, SAYS_RIGHT);
      const stated = words.match(/difficulty average[sd] (\d\.\d) out of 5/i)?.[1];
      if (stated) assert.equal(stated, mean(ratings).toFixed(1));
    }
  }

  const property = fc.asyncProperty(
    stretch,
    fc.array(stretch, { minLength: 1, maxLength: 2 }),
    fc.integer({ min: 1, max: 5 }),
    fc.constantFrom(...QUESTIONS),
    holds,
  );
  const examples = QUESTIONS.flatMap((question) => [
    ['', ['1'.repeat(14), '34'], 4, question],
    ['', ['1..1..'], 1, question],
    ['1111111', ['555'], 5, question],
  ]);
  await fc.assert(property, { seed: 14, numRuns: 200, examples });
  assert.ok(proposed.has('shrink') && proposed.has('expand'));
});

test('four very hard days on a new minimum are not averaged with the old one', async () => {
  const device = new CoachedDevice(history('11111115555', { changes: { 7: '20 pages' } }));
  const { text, proposal } = await device.say(TOPICS['right-size'].choice);
  assert.equal(proposal.type, 'shrink');
  assert.match(text, /5\.0 out of 5/);
});

test('a model may not propose against the ratings, nor withhold a smaller minimum', async (t) => {
  const scripted = await startScriptedModel();
  t.after(() => scripted.close());
  for (const [days, topic, proposal] of [
    ['1111344', 'expand', { type: 'expand', minimumVersion: '12 pages', reason: 'There is room.' }],
    [
      '1..1..1',
      'right-size',
      { type: 'shrink', minimumVersion: '5 pages', reason: 'It is a lot.' },
    ],
    ['1', 'shrink', null],
  ]) {
    scripted.script({ reply: { proposal } }, { reply: { proposal } });
    const device = new CoachedDevice(history(days), { model: scripted.model });
    await assert.rejects(device.say(TOPICS[topic].choice), { code: 'checks-proposal' });
  }
});
