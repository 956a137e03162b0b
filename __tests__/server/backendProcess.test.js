import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { receiptFor, spawnCli, startTestBackend } from '../support/backend.js';
import { createTestStore, onPostgres } from '../support/database.js';
import { startScriptedModel } from '../support/scriptedModel.js';

let store;
let model;
before(async () => {
  store = await createTestStore();
  model = await startScriptedModel();
});
after(() => Promise.all([store.remove(), model.close()]));

async function start(t) {
  const backend = await startTestBackend({ ...model.env, DAILY_CALLS_PER_USER: '9999' }, store);
  t.after(() => backend.stop());
  return backend;
}

async function cli(args, env) {
  const { exited, output } = spawnCli(args, { PORT: '0', ...store.env, ...env });
  return { code: await exited, said: output().trim() };
}

async function assertFailsInOneLine(args, env, pattern) {
  const { code, said } = await cli(args, env);
  assert.match(said, pattern);
  assert.deepEqual([code, said.split('\n').length], [1, 1]);
}

const recipient = () => new URL(model.env.MODEL_URL).host;
const ask = (backend, { token }, requestId) =>
  backend.call('POST', '/coach/messages', {
    token,
    body: { habitId: 'habit', text: 'Any advice?', requestId, recipient: recipient() },
  });
const holdNextCall = () => new Promise((held) => model.script(() => new Promise(held)));

test('a start that cannot work stops with one clear line', async (t) => {
  const { url } = await start(t);
  await assertFailsInOneLine([], { PORT: new URL(url).port }, /in use.*look empty/);
  await assertFailsInOneLine([], { MODE: 'public' }, /^MODE must be one of/);
  const notPostgres = url.replace('http', 'postgres');
  await assertFailsInOneLine([], { DATABASE_URL: notPostgres }, /at DATABASE_URL cannot be opened/);
  if (!onPostgres) await assertFailsInOneLine([], {}, /in use by another process/);
});

test('a stop lets a turn finish, and exits cleanly', async (t) => {
  const backend = await start(t);
  const user = await backend.signUp({ premium: true });
  const held = holdNextCall();
  const asked = ask(backend, user, 'one');
  const answer = await held;
  const stopped = backend.stop();
  answer({ delayMs: 200 });
  assert.equal((await asked).status, 200);
  assert.equal(await stopped, 0);
});

test('a stop hands back a turn that will not finish, for the app to retry', async (t) => {
  const backend = await start(t);
  const held = holdNextCall();
  const asked = ask(backend, await backend.signUp({ premium: true }), 'one');
  await held;
  assert.equal(await backend.stop('SIGINT'), 0);
  assert.equal((await asked).body.code, 'coach_unavailable');
});

test('killed under load, it keeps all that it acknowledged', async (t) => {
  const victim = await start(t);
  const user = await victim.signUp({ premium: true });
  const held = holdNextCall();
  const cutOff = assert.rejects(ask(victim, user, 'cut off'));
  await held;

  const accounts = [];
  const replies = [];
  async function keepBusy(acknowledged, work) {
    for (;;) {
      acknowledged.push(await work());
      if (accounts.length >= 5 && replies.length >= 40) victim.stop('SIGKILL');
    }
  }
  async function subscribe() {
    const { token, userId } = await victim.signUp();
    await victim.call('POST', '/entitlement', { token, body: receiptFor(userId) });
    return token;
  }
  let asked = 0;
  async function chat() {
    const requestId = `load ${(asked += 1)}`;
    return { requestId, ...(await ask(victim, user, requestId)) };
  }
  await Promise.allSettled(
    [1, 2, 3].flatMap(() => [keepBusy(accounts, subscribe), keepBusy(replies, chat)]),
  );
  await cutOff;

  const revived = await start(t);
  const modelCalls = model.calls.length;
  for (const token of accounts) {
    const { body } = await revived.call('GET', '/entitlement', { token });
    assert.equal(body.entitlement, 'premium');
  }
  for (const { requestId, body } of replies) {
    assert.deepEqual(await ask(revived, user, requestId), { status: 200, body });
  }
  assert.equal(model.calls.length, modelCalls);
  assert.equal((await ask(revived, user, 'cut off')).status, 200);
});

test('the operator grants, revokes and resets a password', async (t) => {
  const first = await start(t);
  const [friend, former] = [await first.signUp(), await first.signUp({ premium: true })];
  await first.stop();

  assert.equal((await cli(['grant', friend.email.toUpperCase()])).code, 0);
  assert.equal((await cli(['revoke', former.email])).code, 0);
  const password = (await cli(['reset-password', friend.email])).said.split(' ').at(-1);
  await assertFailsInOneLine(['grant', 'nobody@example.org'], {}, /no account/);

  const { call } = await start(t);
  assert.equal((await call('GET', '/entitlement', former)).body.entitlement, 'free');
  assert.equal((await call('GET', '/entitlement', friend)).status, 401);
  assert.equal((await call('POST', '/auth/signin', { body: friend })).status, 401);
  const session = await call('POST', '/auth/signin', { body: { ...friend, password } });
  assert.equal((await call('GET', '/entitlement', session.body)).body.entitlement, 'premium');
});

test(
  'several processes start together on an empty PostgreSQL',
  { skip: !onPostgres },
  async (t) => {
    const shared = await createTestStore();
    const backends = await Promise.all([1, 2, 3].map(() => startTestBackend(model.env, shared)));
    t.after(() => Promise.all(backends.map((backend) => backend.stop())).then(shared.remove));
    const user = await backends[0].signUp({ premium: true });
    const modelCalls = model.calls.length;
    model.script({ delayMs: 200 });
    const replies = await Promise.all(backends.map((backend) => ask(backend, user, 'one')));
    for (const { status } of replies) assert.equal(status, 200);
    assert.equal(model.calls.length, modelCalls + 1);
  },
);
