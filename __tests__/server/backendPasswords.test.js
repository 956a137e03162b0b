import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openSession } from '../../server/accounts/sessions.js';
import { findUser, replacePassword } from '../../server/accounts/users.js';
import { apiOnTestDatabase, outcome } from '../support/api.js';
import { PASSWORD } from '../support/backend.js';

const buildApi = apiOnTestDatabase();

const NEW_PASSWORD = 'another long password';

const signIn = (api, { email }, password) =>
  api.call('POST', '/auth/signin', { body: { email, password } });
const statusWith = async (api, { token }) =>
  (await api.call('GET', '/entitlement', { token })).status;
const change = (api, { token }, password, newPassword = NEW_PASSWORD) =>
  api.call('POST', '/auth/password', { token, body: { password, newPassword } });

/** As if the guesses so far had been as many as any limit allows. */
const useUpGuesses = (api) => api.db.updateTable('counters').set({ count: 100 }).execute();

test('changing the password keeps this session and ends the others', async () => {
  const api = await buildApi();
  const user = await api.signUp();
  const { body: elsewhere } = await signIn(api, user, PASSWORD);
  assert.equal((await change(api, user, PASSWORD)).status, 204);
  assert.deepEqual([await statusWith(api, user), await statusWith(api, elsewhere)], [200, 401]);
  assert.equal((await signIn(api, user, PASSWORD)).status, 401);
  assert.equal((await signIn(api, user, NEW_PASSWORD)).status, 200);
});

test('a change needs a session, the current password and a long enough new one', async () => {
  const api = await buildApi();
  const user = await api.signUp();
  assert.deepEqual(outcome(await change(api, {}, PASSWORD)), [401, 'signed_out']);
  assert.equal((await change(api, user, PASSWORD, 'short')).body.field, 'newPassword');
  assert.equal((await change(api, user, 'a guess')).body.field, 'password');
  await useUpGuesses(api);
  assert.deepEqual(outcome(await change(api, user, PASSWORD)), [429, 'too_many_attempts']);
});

test('a password that was checked just before a reset opens and changes nothing', async () => {
  const api = await buildApi();
  const checked = await findUser(api.db, (await api.signUp()).email);
  await replacePassword(api.db, checked.id, NEW_PASSWORD);
  assert.equal(await openSession(api.db, checked), undefined);
  const terms = { checkedHash: checked.passwordHash };
  assert.equal(await replacePassword(api.db, checked.id, 'a stranger’s choice', terms), false);
});

test('a sign-in that arrives in the middle of a reset gets no session', async () => {
  const api = await buildApi();
  const checked = await findUser(api.db, (await api.signUp()).email);
  let opening;
  await api.db.transaction().execute(async (reset) => {
    await reset
      .updateTable('users')
      .set({ passwordHash: 'new' })
      .where('id', '=', checked.id)
      .execute();
    opening = openSession(api.db, checked);
    await reset.deleteFrom('sessions').where('userId', '=', checked.id).execute();
  });
  assert.equal(await opening, undefined);
});

test('guesses at the old password do not lock out the new one', async () => {
  const api = await buildApi();
  const user = await api.signUp();
  await signIn(api, user, 'a guess');
  await useUpGuesses(api);
  assert.equal((await signIn(api, user, PASSWORD)).status, 429);
  await replacePassword(api.db, user.userId, NEW_PASSWORD);
  assert.equal((await signIn(api, user, NEW_PASSWORD)).status, 200);
});
