import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { apiOnTestDatabase, outcome, PRODUCTION } from '../support/api.js';
import { PASSWORD } from '../support/backend.js';

const buildApi = apiOnTestDatabase();

const JSON_TYPE = { 'content-type': 'application/json' };
const PAGE = { accept: 'text/html' };
const OPEN_CALLS = ['/health', '/service', '/openapi.json', '/auth/signup', '/auth/signin'];

async function operationsOf(api) {
  const { paths } = (await api.call('GET', '/openapi.json')).body;
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, spec]) => ({ method, path, ...spec })),
  );
}

test('the OpenAPI document lists every call, and all but the open ones need a token', async () => {
  const api = await buildApi();
  const operations = await operationsOf(api);
  assert.equal(operations.length, 14);
  for (const { method, path, summary, responses, security } of operations) {
    assert.ok(summary && (responses[200] ?? responses[204]), path);
    assert.equal(Boolean(security), !OPEN_CALLS.includes(path), path);
    for (const token of security ? [undefined, 'made-up'] : []) {
      assert.deepEqual(outcome(await api.call(method, path, { token })), [401, 'signed_out'], path);
    }
  }
});

test('a bad body gets a 4xx that names the field or the limit', async () => {
  const api = await buildApi();
  const good = { email: 'a@example.org', password: PASSWORD };
  const cases = [
    [{ ...good, email: 'nobody' }, 400, /email like/, 'email'],
    [{ ...good, email: 'a\0@example.org' }, 400, /email like/, 'email'],
    [{ ...good, password: 'short' }, 400, /at least 8/, 'password'],
    [{ email: good.email }, 400, /^password: /, 'password'],
    ['{"email":', 400, /not valid JSON/],
    ['[]', 400, /expected object/],
    [{ ...good, password: 'x'.repeat(5000) }, 413, /4 KB/],
  ];
  for (const [body, status, message, field] of cases) {
    const reply = await api.call('POST', '/auth/signup', { body, headers: JSON_TYPE });
    assert.deepEqual([reply.status, reply.body.field], [status, field]);
    assert.match(reply.body.message, message);
  }
  const text = { body: JSON.stringify(good), headers: { 'content-type': 'text/plain' } };
  assert.deepEqual(outcome(await api.call('POST', '/auth/signup', text)), [415, 'not_json']);
  assert.deepEqual(outcome(await api.call('GET', '/%zz')), [400, 'invalid_request']);
});

test('no body makes the server fail', async () => {
  const api = await buildApi();
  const { token } = await api.signUp({ premium: true });
  const paths = (await operationsOf(api)).filter((o) => o.requestBody).map((o) => o.path);
  const value = fc.oneof(fc.string({ unit: 'binary' }), fc.constant('\0'), fc.jsonValue());
  const names = ['email', 'password', 'userId', 'expiresAt', 'habitId', 'requestId', 'text'];
  const bodies = fc.record(Object.fromEntries(names.map((name) => [name, value])));
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...paths), bodies, async (path, body) => {
      assert.ok((await api.call('POST', path, { token, body })).status < 500);
    }),
    { seed: 4, numRuns: 300 },
  );
});

test('a call with no body may still name a content type', async () => {
  const api = await buildApi();
  const { token } = await api.signUp();
  for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
    const headers = { 'content-type': type };
    assert.equal((await api.call('DELETE', '/ai-history', { token, headers })).status, 204);
  }
});

test('each mode answers only its own host names and origins', async () => {
  const personal = await buildApi();
  const phone = await buildApi({ MODE: 'phone' });
  const production = await buildApi({ ...PRODUCTION, PREMIUM: 'everyone' });
  const cases = [
    [personal, { host: 'localhost:7412', origin: 'http://127.0.0.1:7412' }, undefined],
    [personal, { host: 'example.org:7412' }, 'foreign_host'],
    [personal, { host: '127.0.0.1.example.org' }, 'foreign_host'],
    [personal, { origin: 'https://example.org' }, 'foreign_origin'],
    [personal, { origin: 'http://127.0.0.1:8081' }, 'foreign_origin'],
    [personal, { origin: 'null' }, 'foreign_origin'],
    [phone, { origin: 'http://localhost:8081' }, undefined],
    [phone, { origin: 'http://localhost:9000' }, 'foreign_origin'],
    [phone, { host: 'example.org:7412' }, 'foreign_host'],
    [production, { origin: PRODUCTION.PUBLIC_URL }, undefined],
    [production, { origin: 'http://habits.example.org' }, 'foreign_origin'],
    [production, { host: '127.0.0.1:7412' }, 'foreign_host'],
  ];
  for (const [api, headers, code] of cases) {
    const reply = await api.call('GET', '/service', { headers });
    assert.deepEqual(outcome(reply), [code ? 403 : 200, code], JSON.stringify(headers));
    assert.equal(reply.headers['access-control-allow-origin'], code ? undefined : headers.origin);
  }

  const probe = await production.call('GET', '/health', { headers: { host: '192.0.2.5' } });
  assert.equal(probe.status, 200);
  const preflight = await phone.call('OPTIONS', '/account', {
    headers: { origin: 'http://localhost:8081', 'access-control-request-method': 'DELETE' },
  });
  assert.match(preflight.headers['access-control-allow-methods'], /DELETE/);
});

test('a page load on localhost is sent to 127.0.0.1', async () => {
  const api = await buildApi();
  const headers = { ...PAGE, host: 'localhost:7412' };
  const reply = await api.call('GET', '/calendar?month=1', { headers });
  assert.equal(reply.status, 307);
  assert.equal(reply.headers.location, 'http://127.0.0.1:7412/calendar?month=1');
});

test('the web build is served with its fallback, compression, caching and policy', async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'single-habit-web-'));
  t.after(() => rm(folder, { recursive: true }));
  const script = `entry-${'ab'.repeat(16)}.js`;
  for (const name of ['index.html', 'sw.js', script, `${script}.br`, '.sources']) {
    await writeFile(join(folder, name), name);
  }
  const api = await buildApi({ WEB_DIR: folder });

  for (const path of ['/', '/coach', '/settings', '/archive/abc', '/day/abc/2027-01-06']) {
    const { status, body, headers } = await api.call('GET', path, { headers: PAGE });
    assert.deepEqual([status, body, headers['cache-control']], [200, 'index.html', 'no-cache']);
    assert.match(headers['content-security-policy'], /^default-src 'self';/);
  }
  const packed = await api.call('GET', `/${script}`, { headers: { 'accept-encoding': 'br' } });
  assert.equal(packed.body, `${script}.br`);
  assert.match(packed.headers['cache-control'], /immutable/);
  assert.equal((await api.call('GET', '/sw.js')).headers['cache-control'], 'no-cache');
  for (const path of ['/missing.js', '/.sources']) {
    assert.deepEqual(outcome(await api.call('GET', path)), [404, 'not_found']);
  }
  const posted = await api.call('POST', '/nothing', { headers: PAGE });
  assert.deepEqual(outcome(posted), [404, 'not_found']);
});

test('nothing private reaches the log, even from a crash that quotes it', async () => {
  const api = await buildApi();
  const user = await api.signUp({ premium: true });
  const { token } = user;
  const body = { habitId: 'secret-habit', requestId: 'secret-id', text: 'secret\n    at words' };
  await api.call('POST', '/coach/messages', { token, body });
  await api.call('POST', '/auth/signin', { body: '{"password":secret}', headers: JSON_TYPE });
  await api.call('DELETE', '/ai-history?habitId=secret-habit', { token });
  await api.call('GET', '/day/secret-habit/2027-01-06', { headers: PAGE });
  api.coach.chat = async ({ text }) => {
    throw Object.assign(new TypeError(`Cannot read ${text}`), { detail: text });
  };
  const crashed = await api.call('POST', '/coach/messages', { token, body });
  assert.deepEqual(outcome(crashed), [500, 'server_error']);

  const written = api.logs.join('') + crashed.body.message;
  assert.match(written, /"type":"TypeError"/);
  for (const secret of ['secret', 'at words', token, user.email, PASSWORD]) {
    assert.ok(!written.includes(secret), secret);
  }
});
