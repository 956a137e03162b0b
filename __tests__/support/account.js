// Accounts and the network for tests that drive the app under jest.
import { act } from 'expo-router/testing-library';
import { writeToken } from '../../storage/token';
import { beginSession, cacheEntitlement, giveConsent } from '../../utils/operations/accounts';
import { NO_RECORDS } from '../../utils/records/kinds';
import { NOW, openApp, sample, tap, type, wait } from './app';
import { addUser, backend, entitlementOf, openSession } from './fakeBackend';
import { setOnline } from './phone/network';
import { apply } from './records';

export const PASSWORD = 'a long enough password';

/** Like `openApp`, signed in with premium and consent. Resolves to the backend's user. */
export async function openAsPremium({ records = sample(), at = NOW, ...options } = {}) {
  const user = addUser({ email: 'ada@example.org', password: PASSWORD, granted: true });
  const { userId, token } = openSession(user);
  await writeToken(userId, token);
  const input = { userId, email: user.email, reply: entitlementOf(user), ...backend };
  const signedIn = [beginSession, cacheEntitlement, giveConsent].reduce(
    (before, operation) => apply(before, operation, input, at),
    { ...NO_RECORDS, ...records },
  );
  await openApp({ records: signedIn, at, ...options });
  return user;
}

export async function goOffline() {
  act(() => setOnline(false));
  await wait();
}

export async function goOnline() {
  act(() => setOnline(true));
  await wait();
}

/** From a screen with Sign in, fills the form and presses `button`. */
export async function enterAs(email, button = 'submit-sign-in', password = PASSWORD) {
  await tap('sign-in');
  await type('email-input', email);
  await type('password-input', password);
  await tap(button);
}
