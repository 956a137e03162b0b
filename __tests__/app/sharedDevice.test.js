import { screen } from 'expo-router/testing-library';
import { readFileSync } from 'node:fs';
import { exportOf } from '../../utils/backup/exportFile';
import { readExport } from '../../utils/backup/readExport';
import { giveConsent } from '../../utils/operations/accounts';
import { addCheckIn } from '../../utils/operations/checkIns';
import { clearThread, sendMessage } from '../../utils/operations/coaching';
import { closeSheet, editInSheet } from '../../utils/operations/insights';
import { restoreRecords } from '../../utils/operations/restore';
import { retryRequest } from '../../utils/operations/retry';
import { NO_RECORDS } from '../../utils/records/kinds';
import { activeHabitOf } from '../../utils/records/select';
import stored from '../fixtures/format1/storage.json';
import { openAsPremium } from '../support/account';
import { NOW, sample, tap } from '../support/app';
import { withThread } from '../support/coachThread';
import { scriptCoach } from '../support/fakeAdapter';
import { backend, callsTo, problem } from '../support/fakeBackend';
import { launch, pass } from '../support/headless';
import { disk } from '../support/phone/disk';

const ADA = { email: 'ada@example.org', password: 'a long password' };
const BEN = { email: 'ben@example.org', password: 'another long one' };

let app;

const habitId = () => activeHabitOf(app.records()).id;
const send = (text) => app.run(sendMessage, { habitId: habitId(), text });
const lastChat = () => callsTo('/coach/messages').at(-1).body;
const unsent = () => app.records().coachMessages.find(({ status }) => status === 'failed');
const retry = () => app.run(retryRequest, { subjectId: unsent().id });
const sentSoFar = () =>
  JSON.stringify(backend.calls.filter((call) => call.userId === app.userId()));
const exported = () => JSON.stringify(exportOf(app.records(), Date.now()));
const restore = (file) => app.run(restoreRecords, readExport(Buffer.from(file)));

async function checkIn(localDate) {
  await app.run(addCheckIn, { habitId: habitId(), localDate });
  const { id: checkInId } = app.records().checkIns.at(-1);
  await app.run(editInSheet, { checkInId, difficulty: 3 });
  await app.run(closeSheet, { checkInId });
}

async function moveToNewDevice() {
  const file = exported();
  await app.run(() => NO_RECORDS);
  await restore(file);
}

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => app?.quit());

describe('what Ada and the coach said', () => {
  beforeEach(async () => {
    app = await launch();
    await app.run(restoreRecords, sample({ days: '3.' }));
    await app.subscribe(ADA);
    scriptCoach(
      { reply: { text: 'A secret insight', safety: 'medical' } },
      { reply: { text: 'A secret reply', remember: ['A secret memory'] } },
      problem('timeout'),
    );
    await checkIn('2027-01-05');
    await send('A secret question');
    await send('A secret, unsent');
    await send('My secret is that I want to kill myself');
  });

  test.each([
    ['he takes her place', () => {}],
    ['she signs out', () => app.api.signOut(app.userId())],
    ['she deletes her account', () => app.api.deleteAccount(app.userId())],
    ['an export and a restore', () => restore(exported())],
  ])('never goes out as Ben’s after %s', async (_, leave) => {
    await leave();
    await app.subscribe(BEN);
    await expect(retry()).rejects.toThrow(/account that asked/);
    await send('From Ben');
    await checkIn('2027-01-06');
    await send('Again');
    expect(lastChat()).toMatchObject({ healthFlag: false, messages: [{ text: 'From Ben' }, {}] });
    expect(sentSoFar()).toContain('/insights');
    expect(sentSoFar()).not.toMatch(/secret|helpline/);
  });

  test('is hers alone when she is back, on a new device too', async () => {
    await app.subscribe(BEN);
    scriptCoach({ reply: { remember: ['Ben has a dog'], forget: ['A secret memory'] } });
    await send('From Ben');
    await moveToNewDevice();
    await app.api.signIn(ADA);
    await app.run(giveConsent, { userId: app.userId(), recipient: backend.recipient });
    await retry();
    expect(lastChat()).toMatchObject({
      text: 'A secret, unsent',
      memories: ['A secret memory'],
      messages: [{ text: 'A secret question' }, { text: 'A secret reply' }],
    });
    await send('Hello');
    expect(sentSoFar()).not.toContain('Ben');
  });

  test('follows her own file to a new account, and to nobody after that', async () => {
    const file = exported();
    expect(file).not.toMatch(new RegExp(`entitlement|premium|@|${[...backend.sessions.keys()]}`));
    await moveToNewDevice();
    expect(JSON.parse(exported())).toEqual(JSON.parse(file));
    await app.subscribe({ ...ADA, email: 'ada@elsewhere.org' });
    await retry();
    expect(lastChat()).toMatchObject({ memories: ['A secret memory'], messages: [{}, {}] });

    await app.subscribe(BEN);
    await send('From Ben');
    expect(sentSoFar()).not.toContain('secret');
  });
});

describe('words from format 1, which name no account,', () => {
  const READER = { email: 'reader@example.org', password: 'a long password' };

  async function openFormat1() {
    disk.values = new Map(Object.entries(stored));
    app = await launch();
    const [{ id }] = app.records().accounts;
    backend.users.set(id, { ...READER, id, granted: true });
  }

  test('stay with the account that asked', async () => {
    await openFormat1();
    await app.subscribe(BEN);
    await send('From Ben');
    expect(lastChat()).toMatchObject({ memories: [], messages: [] });

    await app.api.signIn(READER);
    await pass();
    expect(lastChat().memories).toEqual(['Works night shifts']);
    expect(lastChat().messages[0].text).toMatch(/^I work night shifts/);
  });

  test('are not handed on by clearing the conversation', async () => {
    await openFormat1();
    await app.run(clearThread, { habitId: habitId() });
    await app.subscribe(BEN);
    await send('From Ben');
    expect(lastChat().memories).toEqual([]);
  });

  test('go out for neither of two accounts that asked', async () => {
    await openFormat1();
    await app.run(({ accounts: [reader], ...records }) => ({
      ...records,
      accounts: [reader, { ...reader, id: 'another', session: 'closed' }],
    }));
    await app.api.signIn(READER);
    await pass();
    expect(lastChat()).toMatchObject({ memories: [], messages: [] });
  });

  test('go on working for whoever restores their file', async () => {
    app = await launch();
    await restore(readFileSync('__tests__/fixtures/format1/export.json'));
    await app.subscribe(READER);
    await retry();
    expect(lastChat().memories).toEqual(['Works night shifts']);
  });
});

test('another account’s unsent message has no Retry, and its memories are not listed', async () => {
  const memories = [{ id: 'm', text: 'Works nights', createdAt: NOW, userId: 'ben' }];
  const message = { text: 'Hello', status: 'failed', userId: 'ben' };
  const records = withThread(sample({ habit: { memories } }), [message], Date.parse(NOW));
  await openAsPremium({ records, url: '/coach' });
  expect(screen.getByTestId('request-failed')).toHaveTextContent(/another account/);
  expect(screen.queryByTestId('retry-request')).toBeNull();
  await tap('open-coach-knows');
  expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
});
