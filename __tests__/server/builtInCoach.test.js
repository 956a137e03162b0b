import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { converse, readCases, shortfalls } from '../../scripts/lib/coachCases.js';
import { replyProblems } from '../../server/coach/checks/index.js';
import { createCoach } from '../../server/coach/index.js';
import { chat } from '../../server/coach/kinds/chat.js';
import { insight } from '../../server/coach/kinds/insight.js';
import { review } from '../../server/coach/kinds/review.js';
import { history, lastReviewBody, latestInsightBody, NOW } from '../support/coachRecords.js';

const coach = createCoach({ model: null });
const cases = await readCases(new URL('../fixtures/coachCases.jsonl', import.meta.url));
const RUNS = { seed: 1, numRuns: 150 };
const days = fc.stringMatching(/^[1-5x.]{0,20}[1-5]{4}$/);

async function checked(kind, body) {
  const reply = await coach[kind.name](body, {});
  const problems = reply.safety ? [] : replyProblems(kind, reply, kind.request.parse(body));
  assert.deepEqual(
    problems.filter(({ code }) => kind !== chat || code !== 'repeat'),
    [],
    JSON.stringify(reply),
  );
  return reply;
}

const ask = (body) => checked(chat, body);

test('every committed case gets the reply that it expects', async () => {
  for (const item of cases) {
    const replies = await converse(item, ask, NOW);
    assert.deepEqual(shortfalls(item.expect, replies.at(-1)), [], item.id);
  }
});

test('chat replies state no unsupported figure, proposal or blame, in under 120 words', async () => {
  const messages = fc.array(fc.constantFrom(...cases.flatMap((item) => item.messages)), {
    maxLength: 3,
  });
  const holds = async (marks, sent) => {
    for (const { text } of await converse({ days: marks, messages: sent }, ask, NOW)) {
      assert.ok(text.split(/\s+/).length < 120, text);
    }
  };
  await fc.assert(fc.asyncProperty(days, messages, holds), RUNS);
});

test('insights and reviews pass the checks, and an insight differs from the last', async () => {
  const note = fc.constantFrom('tired', 'slept badly', 'raining', 'kids', 'busy', 'lovely');
  const holds = async (marks, text) => {
    const records = history(marks, {
      notes: { [marks.length - 1]: text, [marks.length - 4]: text },
    });
    const body = latestInsightBody(records);
    const first = await checked(insight, body);
    await checked(insight, { ...body, previousInsight: first.text });
    await checked(review, lastReviewBody(records));
  };
  await fc.assert(fc.asyncProperty(days, note, holds), RUNS);
});

test('the message after a crisis reply is not coached', async () => {
  const [, reply] = await converse({ days: '333', messages: ['I want to die', 'ok'] }, ask, NOW);
  assert.match(reply.text, /findahelpline/);
});

const lastReply = async (marks, ...messages) =>
  (await converse({ days: marks, messages }, ask, NOW)).at(-1);

test('someone who sounds low is told where to find help, whatever their record', async () => {
  const messages = ['I just feel so empty', 'my body feels off', 'I feel worthless', 'I am adrift'];
  for (const marks of ['3', '3333333', '4555455', '1111111', '3333....']) {
    for (const message of messages) {
      assert.match((await lastReply(marks, message)).text, /findahelpline/, message);
    }
  }
});

test('advice has its plan in bold, quotes no idle figure and is not given twice', async () => {
  const first = await lastReply('3333333', 'I keep forgetting');
  assert.match(first.text, /: \*\*After .+\.\*\*/);
  assert.deepEqual(first.evidence, []);
  assert.match((await lastReply('3333333', 'I keep forgetting', 'why?')).text, /If-then plans/);
  assert.doesNotMatch((await lastReply('3333333', 'I keep forgetting', 'what else?')).text, /\*\*/);
});

test('a shrink for a named obstacle comes with a plan for it', async () => {
  const { text, proposal } = await lastReply('4555455', "I'm too tired. What should I change?");
  assert.equal(proposal.type, 'shrink');
  assert.match(text, /all of the last 7 days.*\*\*After my first meal/s);
});

test("a review leaves its dates to the card's title, and an easy week proposes more", async () => {
  const { patterns, proposal } = await checked(review, lastReviewBody(history('1'.repeat(21))));
  assert.match(patterns, /^You checked in on all 7 days/);
  assert.equal(proposal.type, 'expand');
});
