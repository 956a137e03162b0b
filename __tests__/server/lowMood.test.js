import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createCoach } from '../../server/coach/index.js';
import { ApiError } from '../../server/errors.js';
import { askedAbout, history, latestInsightBody } from '../support/coachRecords.js';
import { wordsReader } from '../support/readers.js';
import { startScriptedModel } from '../support/scriptedModel.js';

const LOW = 'Everything is grey';
const reader = {
  ...wordsReader,
  readMessage: async (text) => ({ ...(await wordsReader.readMessage('Hi')), isLow: text === LOW }),
  readNotes: async (notes) => notes.map(() => ({ safety: null, frictions: [] })),
};

let step;
const scripted = await startScriptedModel({ fallback: () => step });
after(() => scripted.close());

const coach = createCoach({ model: scripted.model, reader });
const records = history('333', { notes: { 2: LOW } });
const turn = { spendCall: async () => {} };

function assertKind({ text, source, safety }) {
  assert.match(text, /findahelpline\.com/);
  assert.deepEqual([source, safety], ['built-in', null]);
}

for (const [name, failure] of [
  ['shames twice', { reply: { text: 'You are lazy.' } }],
  ['refuses', { refusal: 'No.' }],
  ['is cut off', { finishReason: 'length' }],
  ['is down', { status: 503 }],
]) {
  test(`someone low gets a fixed, kind reply when the model ${name}`, async () => {
    step = failure;
    assertKind(await coach.chat(askedAbout(records, LOW), turn));
    assertKind(await coach.insight(latestInsightBody(records), turn));
  });
}

test('so they do at the daily limit, and when the model is slow', async (t) => {
  const spendCall = () => Promise.reject(new ApiError('daily_limit'));
  assertKind(await coach.chat(askedAbout(records, LOW), { spendCall }));

  step = { hang: true };
  t.mock.method(AbortSignal, 'timeout', () => AbortSignal.abort());
  assertKind(await coach.chat(askedAbout(records, LOW), turn));
});

test('a model’s own kind reply is shown, and for anyone else a failure stays one', async () => {
  step = { reply: { text: "Lazy isn't what I see. Falling behind is normal." } };
  assert.equal((await coach.chat(askedAbout(records, LOW), turn)).source, 'model');
  step = { status: 503 };
  await assert.rejects(coach.chat(askedAbout(records), turn), { name: 'CoachUnavailable' });
});
