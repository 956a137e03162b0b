import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { recordsFrom } from '../../scripts/lib/sampleRecords.js';
import { startTurnMeter } from '../../scripts/lib/turnMeter.js';
import { createCoach } from '../../server/coach/index.js';
import { chatBody } from '../../utils/coach/context.js';
import { spawnCli } from '../support/backend.js';
import { createTestStore } from '../support/database.js';
import { wordsReader } from '../support/readers.js';
import { startScriptedModel } from '../support/scriptedModel.js';

const NOW = Date.parse('2027-01-07T12:00Z');
const HARD_DAYS = '33443.45.4455.54';

const scripted = await startScriptedModel();
after(() => scripted.close());

const coach = createCoach({ model: scripted.model, reader: wordsReader });

async function callFor(text, days = HARD_DAYS) {
  const sample = recordsFrom({ days, notes: { 15: 'tired' }, now: NOW });
  const coachMessages = [{ id: 'new', habitId: sample.habits[0].id, role: 'user', text }];
  await coach.chat(chatBody({ ...sample, coachMessages }, 'new', NOW), { spendCall() {} });
  return scripted.calls.at(-1);
}

const promptOf = ({ body }) => body.messages.map(({ content }) => content).join('\n');

test('two messages about one record start alike, as far as the conversation', async () => {
  const first = promptOf(await callFor('I keep forgetting.'));
  const second = promptOf(await callFor('I am bored of it.'));
  const start = first.slice(0, first.indexOf('"messages":'));
  assert.match(start, /"Wednesday, 6 January, morning, difficulty 4, note: tired"\],"facts"/);
  assert.ok(second.startsWith(start));
});

test('the instructions are the same for everyone, and outline the reply with its limits', async () => {
  const [one, other] = [await callFor('Any tips?'), await callFor('Hello', '1')].map(
    ({ body }) => body.messages[0].content,
  );
  assert.equal(one, other);
  assert.match(one, /"evidence": \[0 to 4 of string\].*"safety": null \| "crisis" \| "medical"/);
  assert.doesNotMatch(one, /undefined/);
});

test('nothing in the document has the name of a field in the reply', async () => {
  const { body, document } = await callFor('Any tips?');
  const fields = body.response_format.json_schema.schema.required;
  assert.equal(document.newMessage, 'Any tips?');
  assert.equal(
    fields.find((field) => field in document),
    undefined,
  );
});

test('the schema admits only the proposals that are allowed', async () => {
  const proposalIn = ({ body }) => body.response_format.json_schema.schema.properties.proposal;
  assert.deepEqual(proposalIn(await callFor('Any tips?', '3')), { type: 'null' });
  const [change, none] = proposalIn(await callFor('Any tips?')).anyOf;
  assert.deepEqual([change.properties.type.enum, none], [['shrink'], { type: 'null' }]);
});

test('a measurement counts turns, and repairs by their cause', async () => {
  const meter = startTurnMeter(0);
  scripted.script({ reply: { evidence: ['invented'] } });
  await meter.timed(callFor)('Any tips?');
  await meter.timed(callFor)('Any more?');
  assert.match(meter.finish(), /^Turns: 2, .* 2 over .* Repairs: 1 \(evidence 1\)\.$/);
});

test('check-model tells a slow model from a broken one', async (t) => {
  const { env, remove } = await createTestStore();
  t.after(remove);
  scripted.script({ delayMs: 20 });
  const check = spawnCli(['check-model'], { ...env, ...scripted.env, TURN_TIMEOUT_MS: '10' });
  assert.equal(await check.exited, 1);
  assert.match(check.output(), /review: ok/);
  assert.match(check.output(), /The model answers, but a turn may take only 0.01 s/);
});
