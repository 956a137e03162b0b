import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, readdir, readFile, rm, truncate } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';
import { downloadEncoder } from '../../server/coach/reader/encoder/download.js';
import { ENCODER } from '../../server/coach/reader/encoder/files.js';
import { startReader } from '../../server/coach/reader/start.js';
import { startTestBackend } from '../support/backend.js';
import { ENCODER_FOLDER, encoderReader } from '../support/readers.js';

const needsEncoder = { skip: !(await encoderReader()) && 'there is no encoder on this machine' };
const [VOCABULARY, MODEL] = ENCODER.files;

let folder;
let hub;
let hubUrl;
let asked;
let serve;

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'encoder-'));
  asked = [];
  serve = async (path, response) => response.end(await readFile(join(ENCODER_FOLDER, path)));
  hub = createServer(({ url }, response) => {
    asked.push(url.split(`${ENCODER.revision}/`)[1]);
    serve(asked.at(-1), response);
  });
  await once(hub.listen(0, '127.0.0.1'), 'listening');
  hubUrl = `http://127.0.0.1:${hub.address().port}`;
});

afterEach(() => {
  hub.close();
  return rm(folder, { recursive: true });
});

async function describeReader() {
  const reader = await startReader({ folder });
  const { topics } = await reader.readMessage('I keep forgetting to do it').finally(reader.stop);
  assert.ok(topics.forgetting > 0.5);
  return reader.description;
}

test('the files are fetched once, with progress', needsEncoder, async () => {
  let progress;
  await downloadEncoder({ folder, hubUrl }, (...figures) => (progress = figures));
  await downloadEncoder({ folder, hubUrl }, assert.fail);
  assert.deepEqual(asked, [VOCABULARY.path, MODEL.path]);
  assert.deepEqual(progress, Array(2).fill(VOCABULARY.bytes + MODEL.bytes));
});

test('a half-downloaded file is left aside, and then fetched again', needsEncoder, async () => {
  await cp(ENCODER_FOLDER, folder, { recursive: true });
  await truncate(join(folder, MODEL.path), MODEL.bytes / 2);
  assert.match(await describeReader(), /^by words only, as .+onnx is damaged/);
  await downloadEncoder({ folder, hubUrl }, () => {});
  assert.deepEqual(asked, [MODEL.path]);
  assert.equal(await describeReader(), 'by meaning and words');
});

for (const [name, answer, message] of [
  ['refuses', (response) => response.writeHead(403).end(), /HTTP 403/],
  ['sends a sign-in page', (response) => response.end('<html>'), /arrived damaged/],
  ['breaks off', (response) => response.write('{', () => response.destroy()), /terminated/],
]) {
  test(`nothing is kept from a hub that ${name}`, async () => {
    serve = (_path, response) => answer(response);
    await assert.rejects(
      downloadEncoder({ folder, hubUrl }, () => {}),
      message,
    );
    assert.deepEqual(await readdir(folder), []);
  });
}

test('the backend outlives its reader, and starts another', async (t) => {
  const backend = await startTestBackend();
  t.after(() => backend.stop());
  const readers = () => String(spawnSync('pgrep', ['-P', String(backend.pid)]).stdout).trim();
  const first = readers();
  process.kill(Number.parseInt(first, 10), 'SIGKILL');
  while (['', first].includes(readers())) await backend.call('GET', '/health');
  const { token } = await backend.signUp({ premium: true });
  const body = { habitId: 'habit', text: 'hello' };
  assert.equal((await backend.call('POST', '/coach/messages', { token, body })).status, 200);
});

test('with no hub the backend starts, says so and answers, up to its rate limit', async () => {
  serve = (_path, response) => response.writeHead(503).end();
  const backend = await startTestBackend({
    ENCODER_DIR: '',
    HF_ENDPOINT: hubUrl,
    HOME: folder,
    TURNS_PER_MINUTE: '1',
  });
  try {
    assert.match(backend.output(), /Reads messages: by words only, as .+ is missing/);
    const body = { habitId: 'habit', text: 'so bored of this' };
    const ask = ({ token }) => backend.call('POST', '/coach/messages', { token, body });
    const user = await backend.signUp({ premium: true });
    assert.deepEqual((await ask(user)).body.topics, ['boredom']);
    assert.equal((await ask(user)).body.code, 'too_many_turns');
    assert.equal((await ask(await backend.signUp({ premium: true }))).status, 200);
  } finally {
    assert.equal(await backend.stop(), 0);
  }
});
