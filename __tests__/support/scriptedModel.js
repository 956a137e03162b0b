// A stand-in for an OpenAI-compatible server, on loopback. It says what a test tells it to, so it
// shows how we handle each kind of answer and nothing about how a real model behaves.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

const NAME = 'scripted';

const PLAIN_REPLIES = {
  chat: { text: 'Keep it small, and tie it to something that you already do.' },
  insight: { text: 'You showed up, and that counts.', frictionTags: [], suggestion: 'none' },
  review: {
    patterns: 'You kept coming back to it.',
    frictionPoints: [],
    adjustment: 'Do it straight after breakfast.',
    adjustmentType: 'timing',
  },
};

function completionOf(step, kind) {
  const { reply, refusal = null, finishReason = 'stop' } = step;
  const shared = { evidence: [], proposal: null, safety: null };
  const content = step.content ?? JSON.stringify({ ...PLAIN_REPLIES[kind], ...shared, ...reply });
  const message = { role: 'assistant', content: refusal ? null : content, refusal };
  return {
    id: 'chatcmpl-scripted',
    object: 'chat.completion',
    created: 0,
    model: NAME,
    choices: [{ index: 0, message, finish_reason: finishReason }],
  };
}

async function perform(step, kind, response) {
  if (step.hang) return;
  if (step.delayMs) await sleep(step.delayMs);
  if (step.drop) {
    response.destroy();
    return;
  }
  const { status = 200, error = { message: 'Scripted failure' }, headers } = step;
  response.writeHead(status, { 'content-type': 'application/json', ...headers });
  response.end(step.raw ?? JSON.stringify(status === 200 ? completionOf(step, kind) : { error }));
}

/**
 * Each call takes the next step given to `script(...steps)`, or else `fallback`. A step is an
 * object, or a function (it may be async) from the call to one:
 *
 *   reply         fields laid over a plain valid reply of the kind that was asked for
 *   content       the model's exact text instead
 *   refusal, finishReason
 *   status, error, headers   an HTTP failure
 *   raw           the exact HTTP body
 *   delayMs, hang, drop      answer late, never, or by closing the connection
 *
 * `calls` lists `{kind, headers, body, document}`, where `document` is the parsed user turn.
 * `model` is what `createCoach` takes, and `env` is the same as the backend's settings.
 */
export async function startScriptedModel({ fallback = {}, port = 0 } = {}) {
  const steps = [];
  const calls = [];

  const server = createServer(async (request, response) => {
    if (request.method !== 'POST' || request.url !== '/v1/chat/completions') {
      return perform({ status: 404, error: { message: 'No such path' } }, null, response);
    }
    const body = await json(request);
    const kind = body.response_format?.json_schema?.name ?? 'chat';
    const document = JSON.parse(body.messages[1].content);
    const call = { kind, headers: request.headers, body, document };
    calls.push(call);
    const step = steps.shift() ?? fallback;
    return perform(typeof step === 'function' ? await step(call) : step, kind, response);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  const url = `http://127.0.0.1:${server.address().port}/v1`;
  return {
    model: { url, name: NAME, key: null },
    env: { MODEL_URL: url, MODEL_NAME: NAME },
    calls,
    script: (...more) => void steps.push(...more),
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
