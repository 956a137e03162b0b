import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import Fastify from 'fastify';
import { createCoach } from '../../server/coach/index.js';
import { startReader } from '../../server/coach/reader/start.js';
import { loggerOptions } from '../../server/http/logging.js';
import { apiOnTestDatabase } from '../support/api.js';
import { startTestBackend } from '../support/backend.js';
import { startScriptedModel } from '../support/scriptedModel.js';

const SECRET = 'secret words\n    at secret (secret.js:1:1)';

const buildApi = apiOnTestDatabase();
let model;
before(async () => {
  model = await startScriptedModel();
});
after(() => model.close());

/** Sends a message that must fail, and resolves to all that was logged or answered about it. */
async function failedTurn(api, { token }, fields) {
  const body = { habitId: 'habit', text: SECRET, recipient: api.coach.recipient, ...fields };
  const reply = await api.call('POST', '/coach/messages', { token, body });
  assert.ok(reply.status >= 400 || reply.body.refused);
  return api.logs.splice(0).join('') + JSON.stringify(reply.body);
}

function assertSaysOnly(written, pattern) {
  assert.match(written, pattern);
  assert.doesNotMatch(written, /secret/i);
}

test('each failure of the model is logged by its code alone', async () => {
  const api = await buildApi(model.env);
  const user = await api.signUp({ premium: true });
  const error = { message: SECRET, code: 'SECRET', type: SECRET, param: SECRET };
  const twice = (step) => [step, step];
  for (const [steps, code] of [
    [[{ status: 400, error }], /status-400/],
    [[{ status: 500, raw: SECRET }], /status-500/],
    [[{ status: 307, headers: { location: '/secret' } }], /status-307/],
    [[{ raw: JSON.stringify({ error }) }], /status-502/],
    [[{ raw: SECRET }], /no-completion/],
    [[{ drop: true }], /unreachable/],
    [[{ content: SECRET, finishReason: 'length' }], /cut-off/],
    [[{ refusal: SECRET }], /refused/],
    [twice({ content: SECRET }), /checks-json/],
    [twice({ reply: { text: SECRET, safety: SECRET } }), /checks-schema/],
    [twice({ reply: { text: SECRET, evidence: ['secret'] } }), /checks-evidence/],
  ]) {
    model.script(...steps);
    assertSaysOnly(await failedTurn(api, user), code);
  }
});

test('a turn that times out or is turned away logs no text', async () => {
  const api = await buildApi({ ...model.env, TURN_TIMEOUT_MS: '1' });
  const user = await api.signUp({ premium: true });
  model.script({ hang: true });
  assertSaysOnly(await failedTurn(api, user), /timeout/);
  assertSaysOnly(await failedTurn(api, user, { recipient: 'secret' }), /consent_needed/);
  assertSaysOnly(await failedTurn(api, user, { messages: [{ role: SECRET }] }), /invalid_request/);
});

test('whatever is thrown, its words stay out of the log', async () => {
  const api = await buildApi();
  const user = await api.signUp({ premium: true });
  const reworded = new Error(SECRET);
  reworded.message = 'Something else';
  for (const fail of [
    () => Promise.reject(SECRET),
    () => Promise.reject({ name: SECRET, code: SECRET, stack: SECRET }),
    () => Promise.reject(new Error('Outer', { cause: new Error(SECRET) })),
    () => Promise.reject(reworded),
    () => api.db.selectFrom('users').selectAll().where('id', '=', SECRET).execute(),
  ]) {
    api.coach.chat = fail;
    assertSaysOnly(await failedTurn(api, user), /request failed/);
  }
});

test('an error in the reader’s process is logged by its type and place', async (t) => {
  const reader = await startReader(null);
  t.after(reader.stop);
  const api = await buildApi();
  const misused = { ...reader, readMessage: (text) => reader.readNotes({ text }) };
  api.coach.chat = createCoach({ model: null, reader: misused }).chat;
  const written = await failedTurn(api, await api.signUp({ premium: true }));
  assertSaysOnly(written, /"type":"TypeError".*reader\.js/);
});

test('the lines that Fastify writes by itself quote no error', async () => {
  const logs = [];
  const app = Fastify({ logger: loggerOptions('warn', { write: (line) => logs.push(line) }) });
  const error = new RangeError(SECRET);
  await app.get('/', () => Promise.reject(error)).inject('/');
  app.log.warn({ err: error });
  app.log.error(error);
  assert.equal(logs.length, 3);
  for (const line of logs) assertSaysOnly(line, /RangeError/);
});

test('a crash of the whole process quotes no error', async () => {
  const fault = `process.on('SIGUSR2', () => Promise.reject(new RangeError('sec' + 'ret')))`;
  const NODE_OPTIONS = `--import=data:text/javascript,${encodeURIComponent(fault)}`;
  const backend = await startTestBackend({ NODE_OPTIONS });
  assert.equal(await backend.stop('SIGUSR2'), 1);
  assertSaysOnly(backend.output(), /has crashed.*RangeError/s);
});
