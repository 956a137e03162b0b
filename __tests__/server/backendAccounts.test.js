import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { grantPremium, revokePremium } from '../../server/accounts/users.js';
import { sweep } from '../../server/sweep.js';
import { apiOnTestDatabase, outcome, PRODUCTION } from '../support/api.js';
import { PASSWORD, receiptFor } from '../support/backend.js';

const buildApi = apiOnTestDatabase();

const signIn = (api, body, from) => api.call('POST', '/auth/signin', { body, from });
const lookUp = (api, { token }) => api.call('GET', '/entitlement', { token });
const tierOf = async (api, user) => (await lookUp(api, user)).body.entitlement;
const handIn = (api, { token }, body) => api.call('POST', '/entitlement', { token, body });

test("an email's case and outer spaces do not matter", async () => {
  const api = await buildApi();
  const { userId } = await api.signUp({ email: ' Ada@Example.org ' });
  const body = { email: 'ADA@example.ORG\t', password: PASSWORD };
  assert.equal((await signIn(api, body)).body.userId, userId);
  assert.deepEqual(outcome(await api.call('POST', '/auth/signup', { body })), [409, 'email_taken']);
});

test('a wrong password and an unknown email get the same answer', async () => {
  const api = await buildApi();
  const { email } = await api.signUp();
  const wrong = await signIn(api, { email, password: 'no' });
  const unknown = await signIn(api, { email: 'nobody@example.org', password: 'no' });
  assert.deepEqual(outcome(wrong), [401, 'wrong_credentials']);
  assert.deepEqual([unknown.status, unknown.body], [wrong.status, wrong.body]);
});

test('the database holds neither a password nor a token', async () => {
  const api = await buildApi();
  const { token } = await api.signUp();
  const { rows } = await sql`select * from users join sessions on id = user_id`.execute(api.db);
  assert.match(rows[0].passwordHash, /^scrypt\$/);
  for (const secret of [token, PASSWORD]) assert.ok(!JSON.stringify(rows).includes(secret));
});

test('signing out revokes that token and no other', async () => {
  const api = await buildApi();
  const user = await api.signUp();
  const otherDevice = (await signIn(api, user)).body;
  assert.equal((await api.call('POST', '/auth/signout', user)).status, 204);
  assert.deepEqual(outcome(await lookUp(api, user)), [401, 'signed_out']);
  assert.equal(await tierOf(api, otherDevice), 'free');
});

test('a token lasts while it is used, and ends after 90 idle days', async () => {
  const api = await buildApi();
  const user = await api.signUp();
  const idle = (days) =>
    sql`update sessions set last_used_at = last_used_at - make_interval(days => ${days})
        where user_id = ${user.userId}`.execute(api.db);
  for (const [days, status] of [
    [89, 200],
    [89, 200],
    [91, 401],
  ]) {
    await idle(days);
    assert.equal((await lookUp(api, user)).status, status);
  }
  await sweep(api.db);
  const { rows } = await sql`select 1 from sessions where user_id = ${user.userId}`.execute(api.db);
  assert.deepEqual(rows, []);
});

test('deleting an account frees its email and leaves others alone', async () => {
  const api = await buildApi();
  const leaver = await api.signUp({ premium: true });
  const stayer = await api.signUp({ premium: true });
  assert.equal((await api.call('DELETE', '/account', leaver)).status, 204);
  assert.equal((await lookUp(api, leaver)).status, 401);
  assert.equal((await signIn(api, leaver)).status, 401);
  assert.equal(await tierOf(api, stayer), 'premium');
  assert.equal(await tierOf(api, await api.signUp({ email: leaver.email })), 'free');
});

test('guesses are counted across processes, and do not lock the owner out', async () => {
  const apis = [await buildApi(), await buildApi()];
  const user = await apis[0].signUp();
  const guesser = '192.0.2.1';
  const guess = (_, n) => signIn(apis[n % 2], { ...user, password: `guess ${n}` }, guesser);
  const statuses = (await Promise.all(Array.from({ length: 12 }, guess))).map((r) => r.status);
  assert.deepEqual(statuses.sort(), [...Array(10).fill(401), 429, 429]);

  const limited = await signIn(apis[0], user, guesser);
  assert.deepEqual(outcome(limited), [429, 'too_many_attempts']);
  assert.ok(Number(limited.headers['retry-after']) > 800);
  assert.equal((await signIn(apis[0], user, '192.0.2.2')).status, 200);

  await sql`update counters set expires_at = now() - interval '1 second'`.execute(apis[0].db);
  assert.equal((await signIn(apis[1], user, guesser)).status, 200);
});

test('sign-ups are limited by address, which only a trusted proxy may vouch for', async () => {
  const api = await buildApi({ ...PRODUCTION, PREMIUM: 'everyone', AUTH_ATTEMPTS: '1' });
  let made = 0;
  async function signUpFrom(from, claimed) {
    const body = { email: `limited${(made += 1)}@example.org`, password: PASSWORD };
    const headers = { 'x-forwarded-for': claimed };
    return (await api.call('POST', '/auth/signup', { body, from, headers })).status;
  }
  assert.equal(await signUpFrom('192.0.2.10', '192.0.2.11'), 200);
  assert.equal(await signUpFrom('192.0.2.10', '192.0.2.12'), 429);
  assert.equal(await signUpFrom('127.0.0.1', '192.0.2.13'), 200);
  assert.equal(await signUpFrom('127.0.0.1', '192.0.2.14'), 200);
});

test('a receipt gives premium until it expires, and an older one does not shorten it', async () => {
  const api = await buildApi();
  const user = await api.signUp();
  const receipt = receiptFor(user.userId);
  const { checkedAt, ...status } = (await handIn(api, user, receipt)).body;
  assert.deepEqual(status, {
    entitlement: 'premium',
    expiresAt: receipt.expiresAt,
    recipient: 'built-in',
    sellsPremium: true,
  });
  assert.ok(checkedAt < receipt.expiresAt);
  const older = await handIn(api, user, receiptFor(user.userId, 60_000));
  assert.equal(older.body.expiresAt, receipt.expiresAt);

  await sql`update users set receipt_expires_at = now() - interval '1 second'`.execute(api.db);
  assert.equal(await tierOf(api, user), 'free');
});

test('the furthest receipt that can be written is accepted', async () => {
  const api = await buildApi();
  const user = await api.signUp();
  const receipt = { ...receiptFor(user.userId), expiresAt: '9999-12-31T23:59:59-12:00' };
  assert.equal((await handIn(api, user, receipt)).body.entitlement, 'premium');
});

test("an ended receipt and another account's are refused", async () => {
  const api = await buildApi();
  const [user, other] = [await api.signUp(), await api.signUp()];
  for (const receipt of [receiptFor(user.userId, -1000), receiptFor(other.userId)]) {
    assert.deepEqual(outcome(await handIn(api, user, receipt)), [403, 'receipt_refused']);
  }
  assert.deepEqual([await tierOf(api, user), await tierOf(api, other)], ['free', 'free']);
});

test('where premium is granted by command, no receipt counts, old or new', async () => {
  const user = await (await buildApi()).signUp({ premium: true });
  const api = await buildApi({ ...PRODUCTION, PREMIUM: 'granted' });
  assert.equal((await api.call('GET', '/service')).body.sellsPremium, false);
  const refused = await handIn(api, user, receiptFor(user.userId));
  assert.deepEqual(outcome(refused), [403, 'receipt_refused']);
  assert.equal(await tierOf(api, user), 'free');
  await grantPremium(api.db, user.userId);
  assert.equal(await tierOf(api, user), 'premium');
  await revokePremium(api.db, user.userId);
  assert.equal(await tierOf(api, user), 'free');
});

test('phone mode creates an account only with the pairing code, even from loopback', async () => {
  const api = await buildApi({ MODE: 'phone' });
  assert.equal((await api.call('GET', '/service')).body.needsPairingCode, true);
  const credentials = { email: 'phone@example.org', password: PASSWORD };
  const signUpWithCode = (pairingCode) =>
    api.call('POST', '/auth/signup', { body: { ...credentials, pairingCode } });
  for (const wrong of [undefined, null, '', '0000-0000']) {
    assert.deepEqual(outcome(await signUpWithCode(wrong)), [403, 'pairing_code']);
  }
  const typed = api.settings.pairingCode.toLowerCase().replace('-', ' ');
  const user = (await signUpWithCode(typed)).body;
  assert.equal((await handIn(api, user, receiptFor(user.userId))).body.entitlement, 'premium');
});
