import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, test } from 'node:test';
import { checkModel } from '../../scripts/lib/modelCheck.js';
import { createCoach } from '../../server/coach/index.js';
import { wordsReader } from '../support/readers.js';
import { startScriptedModel } from '../support/scriptedModel.js';

const BODY = { habitId: 'habit', text: 'How do I get started?' };

let scripted;

beforeEach(async () => {
  scripted = await startScriptedModel();
});
afterEach(() => scripted.close());

const ask = (turn, model) =>
  createCoach({ model: { ...scripted.model, ...model }, reader: wordsReader }).chat(BODY, {
    spendCall() {},
    ...turn,
  });

async function absentUrl() {
  const gone = await startScriptedModel();
  await gone.close();
  return gone.model.url;
}

describe('a failed call is neither retried nor answered by the built-in coach', () => {
  for (const [step, name, code] of [
    [{ status: 429 }, 'CoachUnavailable', 'status-429'],
    [{ status: 500 }, 'CoachUnavailable', 'status-500'],
    [{ status: 401 }, 'CoachUnavailable', 'status-401'],
    [
      { status: 307, headers: { location: '/v1/chat/completions' } },
      'CoachUnavailable',
      'status-307',
    ],
    [{ drop: true }, 'CoachUnavailable', 'unreachable'],
    [{ status: 400 }, 'CoachReplyInvalid', 'status-400'],
    [{ content: ' ' }, 'CoachReplyInvalid', 'empty'],
    [{ finishReason: 'length' }, 'CoachReplyInvalid', 'cut-off'],
    [{ raw: '<html>' }, 'CoachReplyInvalid', 'no-completion'],
    [{ raw: '{"choices": []}' }, 'CoachReplyInvalid', 'no-completion'],
  ]) {
    test(JSON.stringify(step), async () => {
      scripted.script(step);
      await assert.rejects(ask(), { name, code });
      assert.equal(scripted.calls.length, 1);
    });
  }
});

test('each way of refusing is a refusal', async () => {
  for (const step of [
    { refusal: 'I cannot help with that.' },
    { finishReason: 'content_filter' },
    { status: 400, error: { code: 'content_filter' } },
  ]) {
    scripted.script(step);
    assert.deepEqual(await ask(), { refused: true });
  }
});

test('the signal ends a call that is waiting, and prevents one that has not begun', async () => {
  const controller = new AbortController();
  const reason = new Error('Out of time');
  scripted.script(() => {
    controller.abort(reason);
    return { hang: true };
  });
  await assert.rejects(ask({ signal: controller.signal }), reason);
  await assert.rejects(ask({ signal: controller.signal, spendCall: assert.fail }), reason);
});

test('the cap is asked before the repair too, and its error passes through', async () => {
  const capped = new Error('Capped');
  scripted.script({ content: 'Not JSON' });
  const spendCall = async () => {
    if (scripted.calls.length > 0) throw capped;
  };
  await assert.rejects(ask({ spendCall }), capped);
  assert.equal(scripted.calls.length, 1);
});

test('only our own key is sent, whatever OPENAI_* variables are set', async (t) => {
  const ambient = {
    OPENAI_API_KEY: 'ambient',
    OPENAI_ORG_ID: 'ambient',
    OPENAI_CUSTOM_HEADERS: 'x-extra: ambient',
    OPENAI_BASE_URL: await absentUrl(),
  };
  Object.assign(process.env, ambient);
  t.after(() => Object.keys(ambient).forEach((name) => delete process.env[name]));

  await ask();
  await ask({}, { key: 'ours' });
  const headers = scripted.calls.map((call) => call.headers);
  assert.deepEqual(
    headers.map(({ authorization }) => authorization),
    [undefined, 'Bearer ours'],
  );
  assert.doesNotMatch(JSON.stringify(headers), /ambient/);
  assert.throws(() => createCoach({ model: { name: 'no address' } }), /needs a URL/);
});

test('the recipient is the model’s host, or the built-in coach', () => {
  assert.match(createCoach({ model: scripted.model }).recipient, /^127\.0\.0\.1:\d+$/);
  assert.equal(createCoach({ model: null }).recipient, 'built-in');
});

describe('check:model', () => {
  async function check({ timeoutMs, ...model } = {}) {
    const results = [];
    for await (const result of checkModel({ ...scripted.model, ...model }, timeoutMs)) {
      results.push(result);
    }
    return results;
  }

  test('passes a working model on all three kinds, asked with strict schemas', async () => {
    assert.deepEqual(
      (await check()).map(({ ok }) => ok),
      [true, true, true],
    );
    for (const { body } of scripted.calls) {
      const { schema } = body.response_format.json_schema;
      assert.deepEqual(schema.required, Object.keys(schema.properties));
      assert.equal(schema.additionalProperties, false);
      for (const field of schema.required) {
        assert.ok(body.messages[0].content.includes(`"${field}"`), field);
      }
    }
  });

  test('says what is wrong', async () => {
    for (const [steps, settings, advice] of [
      [[], { url: await absentUrl() }, /server running.*ECONNREFUSED/],
      [[], { url: scripted.model.url.replace('/v1', '') }, /ends in \/v1/],
      [[{ status: 401 }], {}, /MODEL_KEY/],
      [[{ status: 404, error: { message: 'model not found' } }], {}, /MODEL_NAME.*model not found/],
      [[{ finishReason: 'length' }], {}, /cut off/],
      [[{ content: 'Hi' }, { content: 'Hi' }], {}, /more capable.*not one JSON object/],
      [[{ hang: true }], { timeoutMs: 50 }, /No reply within/],
    ]) {
      scripted.script(...steps);
      const [{ ok, says }] = await check(settings);
      assert.equal(ok, false);
      assert.match(says, advice);
    }
  });
});
