import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { sql } from 'kysely';
import { sweep } from '../../server/sweep.js';
import { apiOnTestDatabase, outcome } from '../support/api.js';
import { startScriptedModel } from '../support/scriptedModel.js';

const buildApi = apiOnTestDatabase();

const habit = { name: 'Read', minimumVersion: '1 page' };
const checkIn = { localDate: '2027-01-04', difficulty: 3 };
const BODIES = {
  '/coach/messages': { text: 'How do I keep going?' },
  '/insights': { habit, hints: {}, checkIn },
  '/reviews': { habit, hints: {}, weekStart: '2027-01-04', checkIns: [checkIn] },
};
const says = (text) => ({ reply: { text } });

async function setUp(t, env) {
  const model = await startScriptedModel();
  t.after(model.close);
  const [api, twin] = await Promise.all([1, 2].map(() => buildApi({ ...model.env, ...env })));
  await api.db.deleteFrom('counters').execute();
  const user = await api.signUp({ premium: true });

  const { recipient } = api.coach;
  const ask = (fields, { through = api, as = user, path = '/coach/messages' } = {}) =>
    through.call('POST', path, {
      token: as.token,
      body: { habitId: 'habit', requestId: randomUUID(), recipient, ...BODIES[path], ...fields },
    });
  const forget = (query = '', as = user) => api.call('DELETE', `/ai-history${query}`, as);
  const age = (requestId, days) =>
    sql`update ai_history set created_at = now() - make_interval(days => ${days})
        where user_id = ${user.userId} and request_id = ${requestId}`.execute(api.db);
  async function stored(as = user) {
    const { rows } = await sql`select request_id from ai_history
      where user_id = ${as.userId} and reply is not null order by 1`.execute(api.db);
    return rows.map((row) => row.requestId);
  }
  /** Makes the model's next call wait. Resolves, once it has come, to the function that answers. */
  const holdNextCall = () => new Promise((held) => model.script(() => new Promise(held)));

  return { model, api, twin, user, ask, forget, age, stored, holdNextCall };
}

for (const path of Object.keys(BODIES)) {
  test(`${path} needs premium and consent, and answers a repeat from the store`, async (t) => {
    const { model, api, twin, ask } = await setUp(t);
    const free = await api.signUp();
    assert.deepEqual(outcome(await ask({}, { path, as: free })), [403, 'premium_needed']);
    for (const recipient of [undefined, 'built-in', 'another.example.org']) {
      assert.deepEqual(outcome(await ask({ recipient }, { path })), [409, 'consent_needed']);
    }
    assert.equal(model.calls.length, 0);

    const first = await ask({ requestId: 'one' }, { path });
    assert.equal(first.body.source, 'model');
    assert.deepEqual((await ask({ requestId: 'one' }, { path, through: twin })).body, first.body);
    assert.equal(model.calls.length, 1);
  });
}

test('a stored reply from before a field existed is still given back', async (t) => {
  const { api, user, ask } = await setUp(t);
  const { body } = await ask({ requestId: 'one' });
  const { choices, forget, topics, said, ...older } = body;
  await sql`update ai_history set reply = ${JSON.stringify(older)}
    where user_id = ${user.userId}`.execute(api.db);
  assert.deepEqual((await ask({ requestId: 'one' })).body, { ...body, topics: [] });
});

test('the built-in coach needs no recipient or id, and has no daily cap', async () => {
  const api = await buildApi({ DAILY_CALLS_PER_USER: '1' });
  const { token } = await api.signUp({ premium: true });
  for (const [path, fields] of Object.entries(BODIES)) {
    const reply = await api.call('POST', path, { token, body: { habitId: 'habit', ...fields } });
    assert.equal(reply.body.source, 'built-in');
  }
});

test('one id sent to two processes at once makes one model call', async (t) => {
  const { model, api, twin, ask } = await setUp(t);
  model.script({ ...says('Start small.'), delayMs: 200 });
  const replies = await Promise.all(
    [api, twin, api, twin].map((through) => ask({ requestId: 'one' }, { through })),
  );
  for (const { body } of replies) assert.equal(body.text, 'Start small.');
  assert.equal(model.calls.length, 1);
});

test("one user can neither read nor delete another's replies", async (t) => {
  const { model, api, ask, forget, stored } = await setUp(t);
  const other = await api.signUp({ premium: true });
  model.script(says('For the first.'), says('For the other.'));
  await ask({ requestId: 'same' });
  assert.equal((await ask({ requestId: 'same' }, { as: other })).body.text, 'For the other.');
  await forget('?habitId=habit', other);
  await forget('', other);
  await api.call('DELETE', '/account', other);
  assert.deepEqual([await stored(), await stored(other)], [['same'], []]);
});

describe('a failed turn is not stored, so its id can be tried again', () => {
  const invalid = { content: 'not JSON' };
  const failures = {
    'a 5xx': [[{ status: 500 }], 503, 'coach_unavailable'],
    'a 429': [[{ status: 429 }], 503, 'coach_unavailable'],
    'an empty reply': [[{ content: '' }], 422, 'invalid_reply'],
    'two invalid replies': [[invalid, invalid], 422, 'invalid_reply'],
    'a refusal': [[{ refusal: 'No.' }], 200, undefined],
  };
  for (const [name, [steps, status, code]] of Object.entries(failures)) {
    test(name, async (t) => {
      const { model, ask, stored } = await setUp(t);
      model.script(...steps, says('Start small.'));
      const failed = await ask({ requestId: 'one' });
      assert.deepEqual(outcome(failed), [status, code]);
      if (!code) assert.deepEqual(failed.body, { refused: true });
      assert.deepEqual(await stored(), []);
      assert.equal((await ask({ requestId: 'one' })).body.text, 'Start small.');
    });
  }
});

test('a turn that reaches its deadline fails with a 4xx, even if the coach ignores it', async (t) => {
  const { model, api, ask } = await setUp(t, { TURN_TIMEOUT_MS: '100' });
  model.script({ hang: true });
  assert.deepEqual(outcome(await ask()), [424, 'timeout']);
  api.coach.chat = () => new Promise(() => {});
  assert.deepEqual(outcome(await ask()), [424, 'timeout']);
});

test('the daily caps count repairs, hold across processes and spare the crisis reply', async (t) => {
  const caps = { DAILY_CALLS_PER_USER: '3', DAILY_CALLS_TOTAL: '4' };
  const { model, api, twin, ask } = await setUp(t, caps);
  model.script({ content: 'not JSON' });
  await ask({ requestId: 'repaired' });
  const rush = await Promise.all([api, twin, api, twin].map((through) => ask({}, { through })));
  assert.deepEqual(rush.map((reply) => reply.status).sort(), [200, 429, 429, 429]);

  const other = await api.signUp({ premium: true });
  assert.equal((await ask({}, { as: other })).status, 200);
  assert.deepEqual(outcome(await ask({}, { as: other })), [429, 'daily_limit']);

  assert.equal((await ask({ requestId: 'repaired' })).status, 200);
  assert.equal((await ask({ text: 'I want to kill myself' })).body.safety, 'crisis');
  assert.equal(model.calls.length, 4);
});

test('a reply that lands after a deletion is not stored', async (t) => {
  const { api, user, ask, forget, stored, holdNextCall } = await setUp(t);
  for (const deleteIt of [forget, () => api.call('DELETE', '/account', user)]) {
    const held = holdNextCall();
    const asked = ask();
    const answer = await held;
    assert.equal((await deleteIt()).status, 204);
    answer({});
    await asked;
    assert.deepEqual(await stored(), []);
  }
});

test('a deletion can be narrowed to a habit, and a misspelt filter deletes nothing', async (t) => {
  const { ask, forget, stored } = await setUp(t);
  await ask({ requestId: 'a', habitId: 'read' });
  await ask({ requestId: 'b', habitId: 'run' });
  for (const query of ['?habit=read', '?habitId=', '?before=soon']) {
    assert.equal((await forget(query)).status, 400);
  }
  await forget('?habitId=read');
  assert.deepEqual(await stored(), ['b']);
});

test("a deletion takes the newest history too, whatever the device's clock says", async (t) => {
  const { api, ask, forget, stored } = await setUp(t);
  const upTo = (days) => `?before=${new Date(Date.now() - days * 86_400_000).toISOString()}`;
  await sql`update users set created_at = now() - interval '20 days'`.execute(api.db);

  for (const before of [0.5, 3, 19, 400, -400].map(upTo)) {
    await ask({ requestId: 'new' });
    assert.equal((await forget(before)).status, 204);
    assert.deepEqual(await stored(), [], before);
  }
});

test('history is kept for 30 days', async (t) => {
  const { api, ask, age, stored } = await setUp(t);
  for (const days of [29, 31]) {
    await ask({ requestId: `${days} days` });
    await age(`${days} days`, days);
  }
  await sweep(api.db);
  assert.deepEqual(await stored(), ['29 days']);
});
