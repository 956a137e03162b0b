import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, test } from 'node:test';
import * as fc from 'fast-check';
import { createCoach } from '../../server/coach/index.js';
import { findJson } from '../../server/coach/model/findJson.js';
import { readSettings } from '../../server/settings.js';
import { wordsReader } from '../support/readers.js';
import { startScriptedModel } from '../support/scriptedModel.js';

const TEXT = 'Put the book on your pillow } and say "{hello".';
const DRAFT = JSON.stringify({ text: TEXT, evidence: [], proposal: null, safety: null });

let scripted;
beforeEach(async () => {
  scripted = await startScriptedModel();
});
afterEach(() => scripted.close());

function ask(options) {
  const { model } = readSettings({ ...scripted.env, MODEL_OPTIONS: JSON.stringify(options) });
  const body = { habitId: 'habit', text: 'How do I get started?' };
  return createCoach({ model, reader: wordsReader }).chat(body, { spendCall() {} });
}

async function requestWith(options) {
  await ask(options);
  const { model, messages, response_format: format, ...rest } = scripted.calls.at(-1).body;
  return { format, rest };
}

describe('MODEL_OPTIONS', () => {
  test('without any, the cap leaves room for thinking', async () => {
    assert.deepEqual((await requestWith()).rest, { max_completion_tokens: 8192 });
  });

  test('go into the first call and the repair', async () => {
    scripted.script({ content: 'Not JSON' });
    await ask({ temperature: 0, reasoning: { effort: 'low' } });
    const sent = scripted.calls.map(({ body }) => `${body.temperature} ${body.reasoning.effort}`);
    assert.deepEqual(sent, ['0 low', '0 low']);
  });

  test('replace our fields, or take them out', async () => {
    assert.deepEqual((await requestWith({ max_tokens: 300 })).rest, { max_tokens: 300 });
    const format = { type: 'json_object' };
    assert.deepEqual((await requestWith({ response_format: format })).format, format);
    const bare = await requestWith({ response_format: null, max_completion_tokens: null });
    assert.deepEqual(bare, { format: undefined, rest: {} });
  });

  test('that cannot work stop the start, and are not repeated', () => {
    for (const [MODEL_OPTIONS, pattern] of [
      ['{hidden: 1}', /^MODEL_OPTIONS must be a JSON object/],
      ['["hidden"]', /^MODEL_OPTIONS must be a JSON object/],
      ['null', /^MODEL_OPTIONS must be a JSON object/],
      ['{"stream": true}', /^MODEL_OPTIONS must set none of/],
      ['{"messages": ["hidden"]}', /^MODEL_OPTIONS must set none of/],
      ['{}', /^MODEL_URL is missing/],
    ]) {
      assert.throws(
        () => readSettings({ MODEL_OPTIONS }),
        ({ message }) => pattern.test(message) && !message.includes('hidden'),
        MODEL_OPTIONS,
      );
    }
  });
});

test('a server that rejects limits in a schema gets them in the prompt only', async () => {
  const unsupported = /"(max|min)(Items|Length|imum)"|"pattern"|"oneOf"/;
  scripted.script(({ body }) => ({
    status: unsupported.test(JSON.stringify(body.response_format)) ? 400 : 200,
  }));
  assert.equal((await ask()).source, 'model');
  assert.match(scripted.calls[0].body.messages[0].content, /up to \d+ facts/);
});

describe('a server that ignores the schema needs no repair for', () => {
  for (const [name, content] of Object.entries({
    'words before': `Here is my reply:\n${DRAFT}`,
    'words after': `${DRAFT}\nI hope that "helps}!`,
    'a fence among words': `Sure {name} :-{\n\`\`\`json\n${DRAFT}\n\`\`\`\nAnything else?`,
    'other objects': `Given {"text": "How?"}, I say ${DRAFT} with {"safety": null}.`,
    'a draft in its thinking': `<think>${DRAFT.replace('pillow', 'desk')}</think>${DRAFT}`,
    'a broken draft in its thinking': `<think>Maybe {"text": "Put... no.</think>${DRAFT}`,
    'fields left out': JSON.stringify({ text: TEXT }),
    'an empty item in a list': JSON.stringify({ text: TEXT, remember: [''] }),
    'a list of parts': [
      { type: 'thinking', text: '{"text": "' },
      { type: 'text', text: DRAFT },
    ],
  })) {
    test(name, async () => {
      scripted.script({ content });
      assert.deepEqual([(await ask()).text, scripted.calls.length], [TEXT, 1]);
    });
  }
});

test('neither thinking nor a piece of a broken reply is taken for the reply', () => {
  for (const content of [
    `<think>${DRAFT}</think>I would rather not.`,
    '{"text": "Try this.", "action": {"text": "After tea, I read."},}',
    '{"action": {"text": "After tea, I read."}, "text": "Try',
  ]) {
    assert.equal(findJson(content, ['text']), undefined, content);
  }
});

test('any reply is found among any words', () => {
  const words = fc.string().filter((text) => !/\{\s*"/.test(text));
  const isFound = (before, text, after) =>
    findJson(before + JSON.stringify({ text }) + after, ['text']).text === text;
  fc.assert(fc.property(words, fc.string(), words, isFound), { seed: 1, numRuns: 500 });
});

describe('a failure inside a 200 counts as its own status', () => {
  const partial = { message: { content: DRAFT }, finish_reason: 'error' };
  for (const [body, name, code] of [
    [{ error: { code: 429, message: 'Slow down' } }, 'CoachUnavailable', 'status-429'],
    [{ error: { code: 400, message: 'Bad schema' } }, 'CoachReplyInvalid', 'status-400'],
    [{ error: 'Overloaded' }, 'CoachUnavailable', 'status-502'],
    [{ choices: [{ ...partial, error: { code: 503 } }] }, 'CoachUnavailable', 'status-503'],
    [{ choices: [partial] }, 'CoachUnavailable', 'status-502'],
  ]) {
    test(`${Object.keys(body)}, ${code}`, async () => {
      scripted.script({ raw: JSON.stringify(body) });
      await assert.rejects(ask(), { name, code });
    });
  }
});
