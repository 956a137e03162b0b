import { screen } from 'expo-router/testing-library';
import { billingFor } from '../../billing/localBilling';
import { readRawValues } from '../../storage/values';
import { enterAs, goOffline, goOnline, openAsPremium } from '../support/account';
import {
  openApp,
  restartApp,
  resumeApp,
  sample,
  storedRecords,
  tap,
  type,
  wait,
} from '../support/app';
import { scriptRoute } from '../support/fakeAdapter';
import { backend, callsTo, coachCalls } from '../support/fakeBackend';
import { disk } from '../support/phone/disk';
import { keychain } from '../support/phone/keychain';

const ADA = 'ada@example.org';
const paywall = () => screen.queryByTestId('paywall');
const subscription = () => screen.getByTestId('subscription');
const receiptsPosted = () => callsTo('/entitlement').filter(({ method }) => method === 'POST');

async function signUpAtPaywall(email = ADA) {
  await openApp({ records: sample(), url: '/coach' });
  await enterAs(email, 'create-account');
}

async function confirmed(testID) {
  await tap(testID);
  await tap('confirm');
}

test('8. a free user meets the Paywall on the Coach tab and nothing of theirs is sent', async () => {
  await openApp({ records: sample({ days: '3333333333' }) });
  await tap('done');
  await tap('save-check-in');
  await tap('tab-coach');

  expect(paywall()).toBeOnTheScreen();
  expect(screen.getByTestId('plan-monthly')).toBeChecked();
  expect(backend.calls).toMatchObject([{ path: '/service', body: undefined }]);
  expect(await storedRecords()).toMatchObject({ insights: [], weeklyReviews: [], requests: [] });
});

test('a purchase needs consent, and returns to the screen that opened the Paywall', async () => {
  await openApp({ records: sample({ days: '333333333' }) });
  await tap('open-settings');
  await tap('subscription');
  await enterAs(' Ada@Example.org ', 'create-account');
  await tap('plan-yearly');
  await tap('subscribe');
  expect(screen.getByText(/built-in coach answers/)).toBeOnTheScreen();
  await tap('cancel');
  expect([...receiptsPosted(), ...coachCalls()]).toEqual([]);

  await confirmed('subscribe');
  expect(subscription()).toHaveTextContent(/Premium until 6 January 2028/);
  expect(screen.getByText(ADA)).toBeOnTheScreen();
  expect(coachCalls()).toMatchObject([{ path: '/reviews' }]);

  const [token] = backend.sessions.keys();
  expect(keychain.get('session')).toContain(token);
  expect(JSON.stringify([await readRawValues(), [...disk.values]])).not.toContain(token);
});

test('a purchase that could not be posted is posted later, once', async () => {
  await signUpAtPaywall();
  await goOffline();
  await confirmed('subscribe');
  expect(screen.getByText('Your subscription is saved')).toBeOnTheScreen();

  await restartApp({ url: '/coach' });
  await goOnline();
  await resumeApp();
  expect(screen.getByTestId('coach-input')).toBeOnTheScreen();
  expect(receiptsPosted()).toHaveLength(1);
});

test('a refused receipt is not posted again, and the Paywall stops selling', async () => {
  await signUpAtPaywall();
  backend.sellsPremium = false;
  await confirmed('subscribe');
  await tap('cancel');
  await resumeApp();
  expect(receiptsPosted()).toHaveLength(1);
  expect(screen.queryByTestId('subscribe')).toBeNull();
  expect(screen.getByText(/grant it to ada@example.org/)).toBeOnTheScreen();

  backend.users.forEach((user) => (user.granted = true));
  await tap('check-premium');
  expect(screen.getByTestId('coach-input')).toBeOnTheScreen();
});

test('a new recipient is named, and the coach is closed until the user agrees', async () => {
  await openAsPremium({ url: '/coach' });
  backend.recipient = 'models.example.org';
  await resumeApp();
  expect(screen.getByTestId('consent-step')).toHaveTextContent(/AI model at models.example.org/);
  expect(screen.queryByTestId('coach-input')).toBeNull();
  await tap('agree');
  expect(screen.getByTestId('coach-input')).toBeOnTheScreen();
});

test('switching accounts carries over no purchase, premium or consent', async () => {
  await signUpAtPaywall();
  scriptRoute('POST /entitlement', { drop: 'before' });
  await confirmed('subscribe');
  await goOffline();
  await restartApp({ url: '/settings' });
  await confirmed('sign-out');

  await goOnline();
  expect(keychain.size).toBe(0);
  await enterAs('ben@example.org', 'create-account');
  expect(screen.queryByTestId('coach-consent')).toBeNull();
  await tap('subscription');
  await tap('restore-purchase');
  expect(screen.getByText('No premium found')).toBeOnTheScreen();
  expect(receiptsPosted()).toHaveLength(1);

  await restartApp({ url: '/settings' });
  await confirmed('sign-out');
  await enterAs(ADA);
  expect(subscription()).toHaveTextContent(/Premium until/);
  expect(screen.getByTestId('coach-consent')).toBeChecked();
});

test('premium holds for 7 days without a refresh, and returns with the next', async () => {
  await openAsPremium({ url: '/settings' });
  await goOffline();
  await resumeApp({ at: '2027-01-13T08:59:00.000Z' });
  expect(subscription()).toHaveTextContent(/Premium, granted/);
  await wait(60_000);
  expect(subscription()).toHaveTextContent(/Free for now/);

  await goOnline();
  expect(subscription()).toHaveTextContent(/Premium, granted/);
});

test('a subscription ends on its day, offline too', async () => {
  await signUpAtPaywall();
  await confirmed('subscribe');
  await resumeApp({ at: '2027-02-05T08:00:00.000Z' });
  await goOffline();
  await restartApp({ url: '/settings' });
  expect(subscription()).toHaveTextContent(/Premium until 5 February/);
  await resumeApp({ at: '2027-02-05T10:00:00.000Z' });
  expect(subscription()).toHaveTextContent(/Free\./);
});

test('a token that the phone no longer has asks for a sign-in, with the email filled', async () => {
  await openAsPremium();
  keychain.clear();
  await restartApp({ url: '/settings' });
  expect(screen.getByText('Your session has ended')).toBeOnTheScreen();
  await tap('sign-in');
  expect(screen.getByTestId('email-input')).toHaveDisplayValue(ADA);
});

test('the form shows each refusal, keeps what was typed and asks for a pairing code', async () => {
  backend.pairingCode = 'ABCD';
  await openApp({ records: sample(), url: '/coach' });
  await enterAs(ADA);
  expect(screen.getByText(/do not match an account/)).toBeOnTheScreen();
  await tap('create-account');
  expect(screen.getByText(/Enter the pairing code/)).toBeOnTheScreen();

  await type('pairing-code-input', 'ABCD');
  await goOffline();
  await tap('create-account');
  expect(screen.getByText(/could not be reached/)).toBeOnTheScreen();
  await goOnline();
  await tap('create-account');
  expect(screen.getByTestId('subscribe')).toBeOnTheScreen();
});

test('deleting the account needs the backend, and leaves the habit', async () => {
  await openAsPremium({ records: sample({ days: '33' }), url: '/settings' });
  await goOffline();
  await confirmed('delete-account');
  expect(screen.getByText('Not deleted')).toBeOnTheScreen();
  await tap('cancel');

  await goOnline();
  await confirmed('delete-account');
  const { accounts, checkIns } = await storedRecords();
  expect([accounts.length, backend.users.size, keychain.size, checkIns.length]).toEqual([
    0, 0, 0, 2,
  ]);
});

test('the local Billing grants, restores and expires, for one user only', async () => {
  await expect(billingFor().purchase('monthly')).rejects.toThrow(/Sign in/);
  const billing = billingFor('ada');
  await expect(billing.purchase('forever')).rejects.toThrow(/not on offer/);

  const receipt = await billing.purchase('monthly');
  expect(await billing.restore()).toEqual(receipt);
  expect(await billingFor('ben').restore()).toBeNull();
  await billing.expire();
  expect(await billing.getStatus()).toMatchObject({ isActive: false });
});

test.each([
  [{ extra: { apiUrl: 'https://api.test', apiPort: '7412' }, hostUri: 'a:1' }, 'https://api.test'],
  [{ extra: { apiPort: '7412' }, hostUri: '192.168.1.5:8081' }, 'http://192.168.1.5:7412'],
  [{ extra: {} }, null],
])('the backend’s address with the config %j is %s', (expoConfig, address) => {
  jest.isolateModules(() => {
    jest.doMock('expo-constants', () => ({ expoConfig }));
    expect(jest.requireActual('../../api/address').backendAddress()).toBe(address);
  });
});
