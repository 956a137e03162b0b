import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendableRecords } from '../../utils/account/sendable.js';
import { consentStatement } from '../../utils/account/wording.js';
import { MAX_COUNT } from '../../utils/coach/limits.js';
import { beginSession, cacheEntitlement, giveConsent } from '../../utils/operations/accounts.js';
import { sendMessage } from '../../utils/operations/coaching.js';
import { archiveHabit, createHabit } from '../../utils/operations/habits.js';
import { forgetMemory, reviseMemories } from '../../utils/operations/memories.js';
import { activeHabitOf } from '../../utils/records/select.js';
import { questionFor } from '../../utils/requests/questions.js';
import { REQUEST_SCHEMAS } from '../../utils/schemas/requests.js';
import { daysAgo, history, NOW } from '../support/coachRecords.js';
import { apply } from '../support/records.js';

const run = (records, operation, input) =>
  apply(records, operation, { habitId: activeHabitOf(records)?.id, ...input }, daysAgo(0));

function signIn(records, userId = 'ada') {
  const recipient = 'built-in';
  const input = { userId, email: userId, recipient, reply: { entitlement: 'premium', recipient } };
  return [beginSession, cacheEntitlement, giveConsent].reduce(
    (before, operation) => run(before, operation, input),
    records,
  );
}

const tell = (records, ...remember) => run(records, reviseMemories, { remember, forget: [] });

const moveOn = (records, name = 'Walk', ending = {}) =>
  run(run(records, archiveHabit, ending), createHabit, { name, minimumVersion: '2 minutes' });

function sent(records) {
  const asked = run(records, sendMessage, { text: 'Hello' });
  return REQUEST_SCHEMAS.chat.body.parse(questionFor(asked, asked.requests.at(-1), NOW).body);
}

const earlierFacts = (records) => sent(records).facts.filter(({ id }) => id === 'earlier-habit');

const reading = () =>
  tell(
    signIn(history('5..5..2222222222222.22223', { changes: { 6: '2 pages', 24: '4 pages' } })),
    'Works nights',
    'Why: to sleep better',
    'Obstacle: my phone',
  );

test('memories about the person carry to the next habit, and those about a habit do not', () => {
  assert.equal(sent(reading()).memories.length, 3);
  assert.deepEqual(sent(moveOn(moveOn(reading()))).memories, ['Works nights']);
});

test('a new answer replaces the one with its prefix, and is never pushed out', () => {
  const many = Array.from({ length: 20 }, (_, index) => `Thing ${index}`);
  const { memories } = sent(tell(tell(reading(), 'Why: for fun'), ...many));
  assert.deepEqual(memories, [
    'Obstacle: my phone',
    'Why: for fun',
    ...many.slice(2 - MAX_COUNT.memories),
  ]);
});

test('a carried memory can be removed, or forgotten by the coach, for good', () => {
  const records = moveOn(reading());
  const memoryId = records.habits[0].memories[0].id;
  const forgotten = run(records, reviseMemories, { remember: [], forget: ['works nights'] });
  assert.deepEqual(sent(moveOn(run(records, forgetMemory, { memoryId }))).memories, []);
  assert.deepEqual(sent(forgotten).memories, []);
  assert.deepEqual(sent(tell(records, 'works nights')).memories, ['works nights']);
});

test('one fact says what worked in the last habit', () => {
  assert.deepEqual(earlierFacts(reading()), []);
  assert.equal(
    earlierFacts(moveOn(reading()))[0].sentence,
    'Your earlier habit, “Read”, stuck after 20 days done. The minimum that went best was “2 pages”. You usually did it in the morning.',
  );
  assert.deepEqual(
    earlierFacts(moveOn(moveOn(reading()), 'Floss', { setAside: true })).map(({ data }) => data),
    [{ name: 'Walk', ending: 'set-aside', daysDone: 0, minimumVersion: null, timeOfDay: null }],
  );
});

test('nothing carries from a habit that only someone else was coached in', () => {
  const records = signIn(moveOn(run(reading(), sendMessage, { text: 'Hello' })), 'ben');
  assert.deepEqual([sent(records).memories, earlierFacts(records)], [[], []]);
});

test('someone who agreed to the first statement has no more sent until they agree again', () => {
  assert.match(consentStatement('built-in'), /its plan.*carries to your next habit/s);
  const { accounts, ...rest } = tell(moveOn(reading()), 'Has a dog');
  const { agreedStatement, ...account } = accounts[0];
  const habitId = activeHabitOf(rest).id;
  const plan = {
    id: 'plan',
    habitId,
    text: 'After tea',
    localDate: '2027-01-06',
    changedAt: daysAgo(0),
  };
  const records = { ...rest, accounts: [account], habitPlans: [plan] };
  assert.deepEqual([sent(records).memories, earlierFacts(records)], [['Has a dog'], []]);
  assert.deepEqual(sendableRecords(records, { userId: 'ada', habitId }).habitPlans, []);

  const agreed = signIn(records);
  assert.deepEqual(sent(agreed).memories, ['Works nights', 'Has a dog']);
  assert.deepEqual(sendableRecords(agreed, { userId: 'ada', habitId }).habitPlans, [plan]);
});
