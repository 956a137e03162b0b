import { screen } from 'expo-router/testing-library';
import { billingFor } from '../../billing/localBilling';
import { exportOf } from '../../utils/backup/exportFile';
import { enterAs, goOffline, goOnline, openAsPremium, PASSWORD } from '../support/account';
import {
  NOW,
  openApp,
  restartApp,
  resumeApp,
  sample,
  storedRecords,
  tap,
  type,
  wait,
} from '../support/app';
import { withThread } from '../support/coachThread';
import { scriptRoute } from '../support/fakeAdapter';
import { addUser, backend, callsTo, coachCalls } from '../support/fakeBackend';
import { launch, pass } from '../support/headless';
import { disk } from '../support/phone/disk';
import { files } from '../support/phone/files';
import { keychain } from '../support/phone/keychain';

const ADA = 'ada@example.org';
const HOTEL_PAGE = { status: 200, data: '<html>Sign in to our Wi-Fi</html>' };

const addAda = () => addUser({ email: ADA, password: PASSWORD, granted: true });
const coached = (userId) =>
  withThread(sample({ days: '33' }), [{ text: 'Hello', userId }], Date.parse(NOW));

async function confirmed(testID) {
  await tap(testID);
  await tap('confirm');
}

test('without premium the thread stays readable, and no pattern or fact is worked out', async () => {
  await openApp({ records: coached(), url: '/coach' });
  await tap('open-patterns');
  expect(screen.getByTestId('patterns')).toHaveTextContent(/^Patterns need premium/);
  await tap('renew');
  expect(screen).toHavePathname('/sign-in');
  await tap('back');
  await tap('open-coach-knows');
  expect(screen.queryByTestId('fact')).toBeNull();
});

test('the Paywall shows a sample, and which coach this backend has', async () => {
  backend.recipient = 'models.example.org';
  await openApp({ records: sample(), url: '/coach' });
  expect(screen.getByTestId('coach-sample')).toHaveTextContent(/^A sample/);
  expect(screen.getByTestId('coach-kind')).toHaveTextContent(/AI model at models.example.org/);
});

test('a message being typed is put away while someone else is signed in', async () => {
  await openAsPremium({ url: '/coach' });
  addUser({ email: 'ben@example.org', password: PASSWORD, granted: true });
  await type('coach-input', 'A secret');
  await wait(5000);
  async function switchTo(email) {
    await restartApp({ url: '/settings' });
    await confirmed('sign-out');
    await enterAs(email);
    await restartApp({ url: '/coach' });
  }
  await switchTo('ben@example.org');
  await tap('agree');
  expect(screen.getByTestId('coach-input')).toHaveDisplayValue('');
  await switchTo(ADA);
  expect(screen.getByTestId('coach-input')).toHaveDisplayValue('A secret');
});

describe('Delete all while signed out', () => {
  test.each([true, false])(
    'reaches the history of a restored file (user named: %s)',
    async (isNamed) => {
      const { id: userId } = addAda();
      const records = coached(isNamed ? userId : undefined);
      await openApp();
      files.toPick = JSON.stringify(exportOf(records, Date.now()));
      await tap('restore');
      await tap('open-settings');
      await confirmed('delete-all');
      expect(screen.getByText(/may still hold coach history.*Sign in/)).toBeOnTheScreen();

      await restartApp({ url: '/settings' });
      await enterAs(ADA);
      const habitId = isNamed ? null : records.habits[0].id;
      expect(callsTo('/ai-history')).toMatchObject([{ userId, params: { habitId } }]);
      expect((await storedRecords()).deletions).toEqual([]);
    },
  );

  test('can be left unfinished for an account that was deleted elsewhere', async () => {
    await openAsPremium({ records: sample({ days: '333333333' }), url: '/settings' });
    backend.users.clear();
    await resumeApp();
    await confirmed('delete-all');
    await restartApp({ url: '/settings' });
    expect(screen.getByTestId('finish-deleting')).toHaveTextContent(/ada@/);
    await confirmed('forget-account');
    expect(screen.queryByTestId('finish-deleting')).toBeNull();
    expect(JSON.stringify([...disk.values])).not.toContain(ADA);
  });
});

describe('someone who has paid', () => {
  test('sees a purchase that the backend has not heard of, and is not sold another', async () => {
    await openApp({ records: sample(), url: '/coach' });
    await enterAs(ADA, 'create-account');
    await goOffline();
    await tap('plan-yearly');
    await confirmed('subscribe');
    await restartApp({ url: '/coach' });
    expect(screen.getByTestId('paywall-notice')).toHaveTextContent(/Yearly plan starts/);
    expect(screen.queryByTestId('subscribe')).toBeNull();
    await restartApp({ url: '/settings' });
    expect(screen.getByTestId('subscription')).toHaveTextContent(/Yearly plan starts/);

    scriptRoute('POST /entitlement', HOTEL_PAGE);
    await goOnline();
    await resumeApp();
    expect(screen.getByTestId('subscription')).toHaveTextContent(/until 6 January 2028/);
  });

  test('is not told to renew after 7 days without the backend', async () => {
    await openAsPremium({ records: coached(), url: '/coach' });
    await goOffline();
    await resumeApp({ at: '2027-01-14T09:00:00.000Z' });
    for (const url of ['/coach', '/paywall']) {
      await restartApp({ url });
      expect(screen.getByText(/could not be confirmed for 7 days/)).toBeOnTheScreen();
      expect(screen.queryByText(/Renew|Subscribe/)).toBeNull();
    }
  });

  test('is told on a new device that insights wait for their agreement', async () => {
    addAda();
    await openApp({ records: sample(), url: '/settings' });
    await enterAs(ADA);
    await restartApp();
    await confirmed('read-consent');
    await tap('done');
    await tap('save-check-in');
    expect(coachCalls()).toMatchObject([{ path: '/insights' }]);

    await tap('open-settings');
    await tap('coach-consent');
    await tap('back');
    expect(screen.queryByTestId('consent-offer')).toBeNull();
  });
});

describe('Delete account', () => {
  const accountsLeft = async () => [(await storedRecords()).accounts.length, backend.users.size];

  beforeEach(() => openAsPremium({ url: '/settings' }));

  test('does not take another page’s 200 for success', async () => {
    scriptRoute('DELETE /account', HOTEL_PAGE);
    await confirmed('delete-account');
    expect(screen.getByText('Not deleted')).toBeOnTheScreen();
    expect(await accountsLeft()).toEqual([1, 1]);
  });

  test('shows that it is waiting, and finds out that only the reply was lost', async () => {
    scriptRoute('DELETE /account', { delayMs: 60_000 });
    await confirmed('delete-account');
    expect(screen.getByText('Deleting your account…')).toBeOnTheScreen();
    await wait(30_000);
    expect(screen.queryByText('Not deleted')).toBeNull();
    expect(await accountsLeft()).toEqual([0, 0]);
  });

  test('says when it cannot tell, and settles it on reconnecting', async () => {
    scriptRoute('DELETE /account', { delayMs: 5000 });
    await confirmed('delete-account');
    await goOffline();
    await wait(5000);
    expect(screen.getByText(/may or may not be deleted/)).toBeOnTheScreen();
    await goOnline();
    expect(await accountsLeft()).toEqual([0, 0]);
  });
});

test('a sign-out made offline revokes its token later, after a restart too', async () => {
  await openAsPremium({ url: '/settings' });
  await goOffline();
  await confirmed('sign-out');
  await restartApp();
  scriptRoute('POST /auth/signout', HOTEL_PAGE);
  await goOnline();
  await wait(30_000);
  expect([backend.sessions.size, keychain.size]).toEqual([0, 0]);
});

test('changing account revokes the first token, and a waiting purchase is not replaced', async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  const app = await launch();
  await app.api.signUp({ email: ADA, password: PASSWORD });
  await app.api.signUp({ email: 'ben@example.org', password: PASSWORD });
  await pass();
  expect([...backend.sessions.values()]).toEqual([app.userId()]);

  app.quit();
  for (const planId of ['yearly', 'monthly']) await app.api.purchase(app.userId(), planId);
  expect(await billingFor(app.userId()).restore()).toMatchObject({ planId: 'yearly' });
});

test('the password can be changed, given the current one', async () => {
  const user = await openAsPremium({ url: '/settings' });
  await tap('change-password');
  await type('current-password-input', 'a guess');
  await type('new-password-input', 'a new password');
  await tap('save-password');
  expect(screen.getByTestId('current-password-input')).toHaveProp('aria-invalid', true);

  await type('current-password-input', PASSWORD);
  await tap('save-password');
  expect(screen.getByText('Password changed')).toBeOnTheScreen();
  expect(screen).toHavePathname('/settings');
  expect(user.password).toBe('a new password');
});
