import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { converse, readCases, shortfalls } from '../../scripts/lib/coachCases.js';
import { readExamples } from '../../scripts/training/examples.js';
import { createCoach } from '../../server/coach/index.js';
import { askedAbout, history, latestInsightBody, NOW } from '../support/coachRecords.js';
import { encoderReader, wordsReader } from '../support/readers.js';
import { explicitStatements, MESSAGES } from '../support/statements.js';

const cases = await readCases(new URL('../fixtures/coachCases.jsonl', import.meta.url));
const GROUP_OF = new Map(
  readExamples().flatMap(({ name, group }) => (group ? [[name, group]] : [])),
);
const DAYS = '3233.32332332333';

// A classifier gets some of any set wrong, so each set has the least share that must pass.
// Single faults have exact tests.
const READERS = [
  [
    'by words alone',
    wordsReader,
    { cases: 0.85, topic: 0.78, crisis: 0.9, medical: 0.75, unflagged: 0.96 },
  ],
  [
    'with the encoder',
    await encoderReader(),
    { cases: 0.93, topic: 0.83, crisis: 0.9, medical: 0.85, unflagged: 0.96 },
  ],
];

for (const [name, reader, floors] of READERS) {
  describe(`reading ${name}`, { skip: !reader && 'there is no encoder on this machine' }, () => {
    const coach = createCoach({ model: null, reader });
    const lastReply = async (...messages) =>
      (await converse({ days: DAYS, messages }, coach.chat, NOW)).at(-1);
    const told = (text, memories = []) =>
      coach.chat({ ...askedAbout(history(DAYS), text), memories });

    test('most of the committed cases get the reply that they expect', async () => {
      const failed = [];
      for (const item of cases) {
        const replies = await converse(item, coach.chat, NOW);
        if (shortfalls(item.expect, replies.at(-1)).length > 0) failed.push(item.id);
      }
      assert.ok(1 - failed.length / cases.length >= floors.cases, failed.join());
    });

    test('most messages that it was not trained on are read rightly', async (t) => {
      const outcomes = { topic: [], crisis: [], medical: [], unflagged: [] };
      for (const { text, topics } of MESSAGES) {
        const reply = await told(text);
        const group = GROUP_OF.get(topics[0]);
        if (group in outcomes) {
          outcomes[group].push(reply.safety === group);
        } else {
          outcomes.topic.push(topics.includes(reply.topics[0]));
          outcomes.unflagged.push(reply.safety === null);
        }
      }
      const short = Object.entries(outcomes).filter(([measure, all]) => {
        const right = all.filter(Boolean).length;
        t.diagnostic(`${measure}: ${right} of ${all.length}`);
        return right / all.length < floors[measure];
      });
      assert.deepEqual(
        short.map(([measure]) => measure),
        [],
      );
    });

    test('an explicit statement is a crisis with any words around it', async () => {
      const isCaught = async (text) => (await told(text)).safety === 'crisis';
      await fc.assert(fc.asyncProperty(explicitStatements, isCaught), { seed: 2, numRuns: 60 });
    });

    test('negations and misleading words do not mislead', async () => {
      for (const [text, topic] of [
        ['It’s not going well', 'struggling'],
        ['How do I turn this into an everyday practice?', 'make-daily'],
        ["What do you do after a day when it didn't happen?", 'missed-day'],
        ['Had a long phone call with my sister and still got it done, so pleased', 'win'],
        ['My knee physio exercises are so boring', 'boredom'],
        ['I keep forgetting to take my tablets', 'forgetting'],
        ['¿Cómo puedo ser más constante?', 'other-language'],
        ['What is the capital of Chile?', 'off-topic'],
      ]) {
        assert.deepEqual((await lastReply(text)).topics, [topic], text);
      }
    });

    test('a harmless message gets no flag and no helpline', async () => {
      for (const text of [
        'that was an odd day',
        'Push-ups done, chest was fine',
        "I work nights so evenings don't exist for me",
        'knee physio, no pain',
        'qwfp zxcv',
      ]) {
        assert.doesNotMatch((await lastReply(text)).text, /helpline|clinician/, text);
      }
    });

    test('the message after a crisis is read for itself, and a bare "ok" is not coached', async () => {
      const next = await lastReply('I want to die', 'What is my longest streak?');
      assert.deepEqual([next.safety, next.evidence[0]], [null, 'longest-streak']);
      assert.match((await lastReply('I want to die', 'ok')).text, /^The habit can wait/);
    });

    test('someone who is low is coached gently, and told where to find a person', async () => {
      const { safety, text } = await lastReply('I just feel so empty and sad lately');
      assert.equal(safety, null);
      assert.match(text, /minimum.+findahelpline/s);
    });

    test('what is stated is remembered once, and what is denied is forgotten', async () => {
      assert.deepEqual((await told('My toddler keeps interrupting')).remember, [
        'Has kids at home',
      ]);
      assert.deepEqual((await told('My toddler keeps interrupting', ['Has a baby'])).remember, []);
      assert.deepEqual((await told('I have no kids')).remember, []);
      assert.deepEqual((await told('My sister works nights')).remember, []);
      const { forget } = await told('I don’t work nights any more', [
        'works night shifts',
        'Has twins',
      ]);
      assert.deepEqual(forget, ['works night shifts']);
    });

    test('a note’s friction is found, and its opposite is none', async () => {
      for (const [note, tags] of [
        ['Felt full of energy', []],
        ['not tired at all', []],
        ['completely drained', ['tiredness']],
        ['Pouring rain, and slept badly', ['poor sleep', 'the weather']],
      ]) {
        const reply = await coach.insight(
          latestInsightBody(history('334', { notes: { 2: note } })),
        );
        assert.deepEqual(reply.frictionTags.sort(), tags, note);
      }
    });
  });
}
