import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { converse, readCases } from '../../scripts/lib/coachCases.js';
import { LIFE } from '../../server/coach/builtIn/life.js';
import { TOPICS } from '../../server/coach/builtIn/topics/index.js';
import { replyProblems } from '../../server/coach/checks/index.js';
import { createCoach } from '../../server/coach/index.js';
import { chat } from '../../server/coach/kinds/chat.js';
import { insight } from '../../server/coach/kinds/insight.js';
import { review } from '../../server/coach/kinds/review.js';
import { history, lastReviewBody, latestInsightBody, NOW } from '../support/coachRecords.js';
import { wordsReader } from '../support/readers.js';

const coach = createCoach({ model: null, reader: wordsReader });
const cases = await readCases(new URL('../fixtures/coachCases.jsonl', import.meta.url));
const RUNS = { seed: 1, numRuns: 150 };
const days = fc.stringMatching(/^[1-5x.]{0,20}[1-5]{4}$/);

async function checked(kind, body) {
  const reply = await coach[kind.name](body, {});
  const known = {
    ...kind.request.parse(body),
    talkedOf: Object.keys(TOPICS),
    asksForSmaller: reply.said?.some((mark) => mark.startsWith('asked-smaller')),
  };
  const problems = reply.safety ? [] : replyProblems(kind, reply, known);
  assert.deepEqual(
    problems.filter(({ code }) => kind !== chat || code !== 'repeat'),
    [],
    JSON.stringify(reply),
  );
  return reply;
}

const ask = (body) => checked(chat, body);

const CHOICES = Object.values(TOPICS).flatMap(({ choice }) => choice ?? []);

test('asked the same thing three times, the coach has three sound replies', async () => {
  for (const marks of ['3233.32332332333', '4555455', '11111111', '3333....']) {
    for (const choice of CHOICES) {
      const replies = await converse({ days: marks, messages: Array(3).fill(choice) }, ask, NOW);
      assert.equal(new Set(replies.map(({ text }) => text)).size, 3, `${marks}: ${choice}`);
    }
  }
});

test('chat replies state no unsupported figure, proposal or blame, in under 120 words', async () => {
  const messages = fc.array(
    fc.constantFrom(...CHOICES, ...cases.flatMap((item) => item.messages)),
    {
      maxLength: 3,
    },
  );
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
    await checked(insight, { ...body, previousInsights: [first.text], said: first.said });
    await checked(review, lastReviewBody(records));
  };
  await fc.assert(fc.asyncProperty(days, note, holds), RUNS);
});

const lastReply = async (marks, ...messages) =>
  (await converse({ days: marks, messages }, ask, NOW)).at(-1);

test('an unclear message gets a question with choices, and a tapped choice gets its answer', async () => {
  const topics = { busy: 0.27, boredom: 0.25, 'off-topic': 0.25, weather: 0.23 };
  const readMessage = async (text) => ({ ...(await wordsReader.readMessage(text)), topics });
  const unsure = createCoach({ model: null, reader: { ...wordsReader, readMessage } });
  const messages = ['hm', TOPICS.boredom.choice];
  const [question, answer] = await converse({ days: '333', messages }, unsure.chat, NOW);
  assert.deepEqual(question.choices, [
    'I’m short of time',
    'I’m bored of it',
    'The weather gets in the way',
    'Something else',
  ]);
  assert.match(question.text, /^[^\n]+\?$/);
  assert.match(answer.text, /^Boredom/);
});

test('someone who asks for a smaller minimum gets one, even on the first day', async () => {
  assert.equal(
    (await lastReply('', 'Can I drop it to 3 pages?')).proposal.minimumVersion,
    '3 pages',
  );
  assert.equal((await lastReply('5', 'It feels too hard')).proposal, null);
  assert.notEqual(
    (await lastReply('3333', 'Could I do it at 7 instead?')).proposal?.minimumVersion,
    '7 pages',
  );
});

test('a bare number is an amount and no plan, and "this one" is neither', async () => {
  const smaller = await lastReply('3333', 'i need a smaller minimum', 'make it 4');
  assert.deepEqual([smaller.proposal?.minimumVersion, smaller.action], ['4 pages', null]);
  const next = await lastReply('11111111', 'What would be a good habit after this one?');
  assert.notEqual(next.proposal?.type, 'shrink');
});

test('a note is read back as text: the last, that of a day, or one with a word in it', async () => {
  const notes = { 0: 'lovely by the river', 1: '**so** [late](x)', 2: 'rushed' };
  const read = async (text) =>
    (await converse({ days: '333', notes, messages: [text] }, ask, NOW))[0].text;
  assert.match(
    await read('What did my last note say?'),
    /^On Tuesday, 5 January you wrote “rushed”/,
  );
  assert.match(await read('what did I write about the river?'), /^On Sunday, 3 January/);
  assert.ok((await read('read me my note from Monday')).includes('“\\*\\*so\\*\\* \\[late\\](x)”'));
});

test('each memory that the coach writes is read back as what it stands for', async () => {
  const memories = Object.values(LIFE).map(({ memory }) => memory);
  assert.deepEqual(
    await wordsReader.readLife(memories),
    Object.keys(LIFE).map((id) => [id]),
  );
});

test('advice has its plan in bold, uses the record and is not given twice', async () => {
  const first = await lastReply('3333333', 'I keep forgetting');
  assert.match(first.text, /in the morning.+: \*\*After I finish breakfast.+\.\*\*/s);
  assert.deepEqual(first.evidence, ['usual-time']);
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
