import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { clearThread, sendMessage } from '../../utils/operations/coaching.js';
import { setPlan } from '../../utils/operations/habitPlans.js';
import { addDueReviews } from '../../utils/operations/reviews.js';
import { questionFor } from '../../utils/requests/questions.js';
import { CoachedDevice } from '../support/coachedDevice.js';
import { history } from '../support/coachRecords.js';
import { startScriptedModel } from '../support/scriptedModel.js';

const STREAK = 'What’s my streak?';

const scripted = await startScriptedModel({
  fallback: ({ document: { lead } }) => ({ reply: lead && { text: lead, adjustment: lead } }),
});
after(() => scripted.close());

async function live(device, ratings) {
  const replies = [];
  for (const mark of ratings) {
    if (mark !== '.') replies.push(await device.checkIn({ difficulty: Number(mark) }));
    device.passDays(1);
  }
  return replies;
}

const followUpsIn = (replies) =>
  replies
    .filter((reply) => reply?.followedUp)
    .map((reply) => (reply.text ?? reply.patterns).split('\n\n').at(-1));

const ASKS = {
  chat: (device) => device.say(STREAK),
  insight: (device) => device.checkIn({ difficulty: 2 }),
  review: (device) => device.review(),
};

for (const [name, model] of [
  ['the built-in coach', null],
  ['a model', scripted.model],
]) {
  const shrunk = (since) =>
    new CoachedDevice(history(`45.45.4${since}`, { changes: { 7: '5 pages' } }), { model });

  describe(name, () => {
    for (const [kind, ask] of Object.entries(ASKS)) {
      test(`a week after a new minimum, the next ${kind} says how it went, once`, async () => {
        const device = shrunk('222.222');
        assert.match(
          followUpsIn([await ask(device)])[0],
          /^Since your minimum became “5 pages”, you have checked in on (6 of 7|7 of 8) days, at an average difficulty of 2\.0\. Just before, it was 5 of 7 days, at 4\.4\. .* keep it\.$/,
        );
        await ASKS.insight(device);
        device.run(clearThread);
        device.undo();
        for (const again of Object.values(ASKS)) {
          assert.deepEqual(followUpsIn([await again(device)]), []);
        }
      });
    }

    test('it is not told early or long after, and a hard minimum is not one to keep', async () => {
      const told = async (since) => followUpsIn([await shrunk(since).say(STREAK)]);
      assert.deepEqual(await told('222222'), []);
      assert.deepEqual(await told('3'.repeat(40)), []);
      assert.match((await told('4545454'))[0], /try a smaller one\.$/);
    });

    test('it waits through a proposal, low mood and a safety reply', async () => {
      const device = shrunk('3333333');
      const proposal = { type: 'shrink', minimumVersion: '2 pages', reason: 'You asked.' };
      if (model) scripted.script({ reply: { proposal } });
      for (const text of [
        'I’d like a smaller minimum',
        'I’m feeling low',
        'Should I stop my medication?',
        STREAK,
      ]) {
        assert.deepEqual(followUpsIn([await device.say(text)]), [], text);
      }
      assert.equal((await device.say(STREAK)).followedUp.subject, 'minimum');
    });

    test('each new plan is followed up after its week', async () => {
      const device = new CoachedDevice(history('3..3..3'), { model });
      device.run(setPlan, { text: 'After my coffee' });
      assert.deepEqual(followUpsIn(await live(device, '333.3333')), [
        'Since you made the plan “After my coffee”, you have checked in on 6 of 7 days, at an average difficulty of 3.0. Just before, it was 3 of 7 days, at 3.0. It is working, so I would keep it.',
      ]);

      device.run(setPlan, { text: 'In *bed*' });
      await live(device, '3..3...');
      assert.match(
        (await device.say(STREAK)).text,
        /“In \\\*bed\\\*”.* 2 of 7 days.* try another\.$/,
      );
    });

    test('after two steady, easy months it asks once whether the habit has stuck', async () => {
      const asked = async (days, ratings) =>
        followUpsIn(await live(new CoachedDevice(history(days), { model }), ratings));
      const [question, ...more] = await asked('2'.repeat(57), '22222222');
      assert.match(question, /on 60 of 60 days.* Has it stuck\?/);
      assert.deepEqual(more, []);
      assert.deepEqual(await asked('2'.repeat(50), '222'), []);
      assert.deepEqual(await asked('3'.repeat(70), '333'), []);
      assert.deepEqual(await asked('222.'.repeat(20), '222'), []);
    });
  });
}

test('a reply that offers choices carries no follow-up', async () => {
  const records = history('43333333', { changes: { 1: '5 pages' } });
  scripted.script({ reply: { choices: ['Mornings', 'Evenings'] } });
  const reply = await new CoachedDevice(records, { model: scripted.model }).say(STREAK);
  assert.equal(reply.followedUp, undefined);
});

test('of requests that go out together, only one carries the follow-up', () => {
  const device = new CoachedDevice(history('43333333', { changes: { 1: '5 pages' } }));
  device.run(addDueReviews);
  device.run(sendMessage, { text: STREAK });
  const carries = (request) =>
    questionFor(device.records, request, device.now).body.facts.some(
      ({ id }) => id === 'follow-up',
    );
  assert.deepEqual(device.records.requests.map(carries), [true, false]);
});

test('a model is told the plan, and how it and the one before went', async () => {
  const device = new CoachedDevice(history(''), { model: scripted.model });
  device.run(setPlan, { text: 'In bed' });
  await live(device, '4.4.');
  device.run(setPlan, { text: 'After my coffee' });
  await live(device, '222');
  const { habit, facts } = scripted.calls.at(-1).document;
  assert.equal(habit.plan, 'After my coffee');
  assert.deepEqual(
    facts.filter(({ id }) => id.startsWith('plan-')).map(({ sentence }) => sentence),
    [
      'Your plan has been “After my coffee” since 10 January: you checked in on 3 of 3 days, at an average difficulty of 2.0.',
      'Your plan was “In bed” (6 to 9 January): you checked in on 2 of 4 days, at an average difficulty of 4.0.',
    ],
  );
});
