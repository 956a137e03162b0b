import { FAILURE_MESSAGES } from '../../constants/failures';
import { exportOf } from '../../utils/backup/exportFile';
import { readExport } from '../../utils/backup/readExport';
import { giveConsent, withdrawConsent } from '../../utils/operations/accounts';
import { addCheckIn } from '../../utils/operations/checkIns';
import { clearThread, sendMessage } from '../../utils/operations/coaching';
import { archiveHabit, editHabit } from '../../utils/operations/habits';
import { closeSheet, editInSheet } from '../../utils/operations/insights';
import { removeCheckIn, removeEverything, removeHabit } from '../../utils/operations/removal';
import { restoreRecords } from '../../utils/operations/restore';
import { retryRequest } from '../../utils/operations/retry';
import { scriptCoach, scriptRoute } from '../support/fakeAdapter';
import { backend, callsTo, CANNED, coachCalls, problem } from '../support/fakeBackend';
import { launch, pass } from '../support/headless';
import { setAppState } from '../support/phone/device';
import { allowWrites, failWritesAfter } from '../support/phone/disk';
import { network, setOnline } from '../support/phone/network';
import { recordsFrom } from '../support/records';

const ADA = { email: 'ada@example.org', password: 'a long password' };
const BEN = { email: 'ben@example.org', password: 'another long one' };
const UNAVAILABLE = problem('coach_unavailable');
const SLOW = { delayMs: 5000 };
const MINUTE = 60_000;

let app;
let habitId;

// A Wednesday, with a habit that began on Monday: no review is due.
beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-06T09:00:00Z') });
  app = await launch();
  await app.run(restoreRecords, recordsFrom({ days: '33' }));
  habitId = app.records().habits[0].id;
  await app.subscribe(ADA);
});

afterEach(() => app.quit());

const send = (text = 'Hello') => app.run(sendMessage, { habitId, text });
const messages = () => app.records().coachMessages;
const thread = () => messages().map(({ role, status }) => `${role} ${status}`);
const sentIds = () => coachCalls().map(({ body }) => body.requestId);
const ANSWERED = ['user sent', 'coach sent'];

async function restart() {
  app.quit();
  app = await launch();
}

async function connect(isOnline) {
  setOnline(isOnline);
  await pass();
}

describe('a chat reply', () => {
  test('needs nothing but its text', async () => {
    scriptCoach({ data: { text: 'Hi', evidence: null, unheardOf: 1 } });
    await send();
    expect(messages()[1]).toMatchObject({ text: 'Hi', evidence: [], choices: [], proposal: null });
  });

  test('keeps its choices, topics and what it said through a restore', async () => {
    const notes = { topics: ['tiredness'], said: ['tired-opener', 'earlier-slot'] };
    scriptCoach({ reply: { text: 'When?', choices: ['Morning', 'Evening'], ...notes } });
    await send();
    const file = JSON.stringify(exportOf(app.records(), Date.now()));
    await app.run(restoreRecords, readExport(Buffer.from(file)));
    expect(messages()[1]).toMatchObject({ choices: ['Morning', 'Evening'], ...notes });

    await send('Morning');
    expect(coachCalls()[1].body.messages).toEqual([
      { role: 'user', text: 'Hello' },
      { role: 'coach', text: 'When?', ...notes },
    ]);
  });

  test('forgets memories, whatever their case and spacing', async () => {
    scriptCoach(
      { reply: { remember: ['Works nights', 'Has a dog'] } },
      { reply: { forget: [' works  NIGHTS', 'Never said'], remember: ['Works days'] } },
    );
    await send();
    await send();
    expect(app.records().habits[0].memories).toMatchObject([
      { text: 'Has a dog' },
      { text: 'Works days' },
    ]);
  });
});

describe('failures', () => {
  test.each([
    ['a timeout', { delayMs: 30_000 }, 'timeout'],
    ['a timeout at the backend', problem('timeout'), 'timeout'],
    ['a refusal', { data: { refused: true } }, 'refused'],
    ['an empty body', { data: '' }, 'empty_reply'],
    ['a blank text', { reply: { text: ' \n' } }, 'empty_reply'],
    ['invalid JSON', { data: '{"text": "Keep it' }, 'invalid_reply'],
    ['a text that is not text', { reply: { text: 7 } }, 'invalid_reply'],
    [
      'an unknown proposal',
      { reply: { proposal: { type: 'pause', reason: 'a' } } },
      'invalid_reply',
    ],
    ['a long choice', { reply: { choices: ['a'.repeat(61)] } }, 'invalid_reply'],
    ['the daily limit', problem('daily_limit'), 'daily_limit'],
    ['another 4xx', problem('too_large'), 'rejected'],
    ['a proxy’s 4xx', { status: 404, data: '<html>' }, 'rejected'],
  ])('%s fails at once, and Retry gets one reply under the same id', async (_, step, failure) => {
    scriptCoach(step);
    await send();
    await pass(5 * MINUTE);
    expect(messages()).toMatchObject([{ text: 'Hello', status: 'failed', failure }]);
    expect([...FAILURE_MESSAGES.keys()]).toContain(failure);
    expect(coachCalls()).toHaveLength(1);

    backend.history.clear();
    await app.run(retryRequest, { subjectId: messages()[0].id });
    expect(thread()).toEqual(ANSWERED);
    expect(sentIds()[1]).toBe(sentIds()[0]);
  });

  test('offline, messages wait without spending a try and then go in order', async () => {
    await connect(false);
    await send('One');
    await send('Two');
    await pass(60 * MINUTE);
    expect(thread()).toEqual(['user sending', 'user sending']);

    scriptCoach(UNAVAILABLE, UNAVAILABLE, UNAVAILABLE);
    await connect(true);
    await pass(MINUTE);
    expect(coachCalls().map(({ body }) => body.text)).toEqual(['One', 'One', 'One', 'One', 'Two']);
    expect(messages().map(({ replyTo }) => replyTo)).toEqual([
      undefined,
      undefined,
      messages()[0].id,
      messages()[1].id,
    ]);
    expect(network.settings.reachabilityShouldRun()).toBe(false);
  });

  test('a 5xx gets one try and three retries, counted across a restart', async () => {
    scriptCoach(...Array(5).fill(UNAVAILABLE));
    await send();
    await pass(3000);
    expect(thread()).toEqual(['user sending']);
    await restart();
    await pass(10 * MINUTE);
    expect(coachCalls()).toHaveLength(4);
    expect(messages()).toMatchObject([{ status: 'failed', failure: 'unavailable' }]);
  });

  test('a resume cuts the back-off short, and a lost reply is not made twice', async () => {
    scriptCoach({ drop: 'after' });
    await send();
    setAppState('active');
    await pass();
    expect(thread()).toEqual(ANSWERED);
    expect(backend.history.size).toBe(1);
  });

  test('a 401 ends premium, and the message goes after signing in again', async () => {
    const { checkIns } = app.records();
    backend.sessions.clear();
    await send();
    expect(app.records().accounts).toMatchObject([{ session: 'expired', entitlement: 'free' }]);
    expect(thread()).toEqual(['user sending']);
    expect(app.records().checkIns).toBe(checkIns);

    await app.api.signIn(ADA);
    await pass();
    expect(thread()).toEqual(ANSWERED);
  });

  test('a 403 updates the cached entitlement and holds the rest', async () => {
    await connect(false);
    await send('One');
    await send('Two');
    scriptCoach({ ...problem('premium_needed'), ...SLOW });
    await connect(true);
    backend.users.get(app.userId()).expiresAt = null;
    await pass(MINUTE);
    expect(thread()).toEqual(['user failed', 'user sending']);
    expect(app.records().accounts[0].entitlement).toBe('free');
  });

  test('a reply that cannot be stored is fetched again', async () => {
    scriptCoach(SLOW);
    await send();
    failWritesAfter(0);
    await pass(SLOW.delayMs);
    allowWrites();
    await pass(MINUTE);
    expect(thread()).toEqual(ANSWERED);
    expect(backend.history.size).toBe(1);
  });
});

describe('while a request is out', () => {
  const proposal = { type: 'shrink', minimumVersion: '5 pages', reason: 'Hard days' };

  beforeEach(async () => {
    const reply = { proposal, evidence: ['streak', 'made-up'], remember: ['Works nights'] };
    scriptCoach({ ...SLOW, reply });
    await send();
  });

  test('a restart gives one reply, with its evidence and memories', async () => {
    await restart();
    await pass(MINUTE);
    const { label } = coachCalls()[0].body.facts.find(({ id }) => id === 'streak');
    expect(thread()).toEqual(ANSWERED);
    expect(messages()[1].evidence).toEqual([{ id: 'streak', label }]);
    expect(app.records().habits[0].memories).toMatchObject([{ text: 'Works nights' }]);
    expect(new Set(sentIds()).size).toBe(1);
  });

  test('a proposal stays with the minimum that it was made for', async () => {
    await app.run(editHabit, { habitId, minimumVersion: '2 pages' });
    await pass(MINUTE);
    const versionId = app.records().habitVersions[0].id;
    expect(messages()[1].proposal).toEqual({ ...proposal, versionId });
  });

  test('a retry after a new minimum does not get the old one’s reply', async () => {
    await connect(false);
    await app.run(editHabit, { habitId, minimumVersion: '2 pages' });
    await connect(true);
    expect(thread()).toEqual(ANSWERED);
    expect(messages()[1].proposal).toBeNull();
  });

  test('an archived habit gets its reply and is itself unchanged', async () => {
    await app.run(archiveHabit, { habitId });
    const { habits } = app.records();
    await pass(MINUTE);
    expect(thread()).toEqual(ANSWERED);
    expect(app.records().habits).toBe(habits);
  });

  test.each([
    ['deleting the habit', removeHabit],
    ['clearing the thread', clearThread],
    ['Delete all', removeEverything],
  ])('%s leaves nothing, here or at the backend', async (_, operation) => {
    await app.run(operation, { habitId });
    await pass(MINUTE);
    expect(app.records()).toMatchObject({ coachMessages: [], requests: [], deletions: [] });
    expect(backend.history.size).toBe(0);
  });

  test('turning sharing off cancels it', async () => {
    await app.run(withdrawConsent, { userId: app.userId() });
    await pass(MINUTE);
    expect(messages()).toMatchObject([{ status: 'failed', failure: 'cancelled' }]);
    await expect(send()).rejects.toThrow(/agreement/);
  });

  test('a restore offers Retry for it', async () => {
    const { requests, accounts, deletions, preferences, ...file } = app.records();
    await app.run(restoreRecords, file);
    await pass(MINUTE);
    expect(thread()).toEqual(['user failed']);
    await app.run(retryRequest, { subjectId: messages()[0].id });
    expect(thread()).toEqual(ANSWERED);
  });
});

describe('users', () => {
  test('a held message never goes out under another account, as context either', async () => {
    await connect(false);
    await send('Ada’s secret');
    await app.api.signOut(app.userId());
    await connect(true);
    await app.subscribe(BEN);
    await send('From Ben');
    expect(coachCalls()).toHaveLength(1);
    expect(JSON.stringify(backend.calls)).not.toContain('secret');

    await app.api.signIn(ADA);
    await pass();
    expect(coachCalls()[1]).toMatchObject({ userId: app.userId(), body: { text: 'Ada’s secret' } });
  });

  test('a deletion waits for its own user, through Delete all and a restart', async () => {
    await send();
    const adaId = app.userId();
    await app.api.signOut(adaId);
    await app.run(removeEverything);
    await restart();
    await app.subscribe(BEN);
    expect(callsTo('/ai-history')).toEqual([]);
    expect(app.records().deletions).toMatchObject([{ userId: adaId, habitId: null }]);

    scriptRoute('DELETE /ai-history', ...Array(6).fill(UNAVAILABLE));
    await app.api.signIn(ADA);
    await pass(5 * MINUTE);
    expect(app.records().deletions).toEqual([]);
    expect(backend.history.size).toBe(0);
  });

  test('a signed-out account that sent nothing has nothing to delete', async () => {
    await app.api.signOut(app.userId());
    await app.run(removeEverything);
    expect(app.records()).toMatchObject({ accounts: [], deletions: [] });
  });

  test('nothing more goes to a new recipient until the user agrees to it', async () => {
    backend.recipient = 'models.example.org';
    await send();
    expect(messages()).toMatchObject([{ status: 'failed', failure: 'consent_needed' }]);
    await expect(send()).rejects.toThrow(/agreement/);

    await app.run(giveConsent, { userId: app.userId(), recipient: backend.recipient });
    await app.run(retryRequest, { subjectId: messages()[0].id });
    expect(thread()).toEqual(ANSWERED);
  });

  test('a crisis message is answered on the device, offline too', async () => {
    await connect(false);
    await send('I want to kill myself');
    expect(thread()).toEqual(ANSWERED);
    expect(messages()[1]).toMatchObject({
      safety: 'crisis',
      text: expect.stringContaining('findahelpline'),
    });
    await connect(true);
    expect(coachCalls()).toEqual([]);
  });
});

describe('insights', () => {
  let checkInId;
  const insights = () => app.records().insights;

  async function editAndClose(details) {
    await app.run(editInSheet, { checkInId, ...details });
    await app.run(closeSheet, { checkInId });
  }

  beforeEach(async () => {
    await app.run(addCheckIn, { habitId, localDate: '2027-01-06' });
    checkInId = app.records().checkIns.at(-1).id;
  });

  test('one is asked for again only when the difficulty or the note changes', async () => {
    scriptCoach({ ...SLOW, reply: { text: 'For the first' } });
    await editAndClose({ difficulty: 4 });
    await editAndClose({ timeOfDay: 'night', difficulty: 4 });
    expect(coachCalls()).toHaveLength(1);

    await editAndClose({ note: 'Late train' });
    await pass(MINUTE);
    expect(coachCalls()[1].body.checkIn).toMatchObject({ difficulty: 4, note: 'Late train' });
    expect(new Set(sentIds()).size).toBe(2);
    expect(insights()).toMatchObject([{ status: 'ready', text: CANNED['/insights'].text }]);
  });

  test('one is not lost when the app is closed on the sheet', async () => {
    await app.run(editInSheet, { checkInId, difficulty: 2 });
    expect(coachCalls()).toEqual([]);
    await restart();
    expect(insights()).toMatchObject([{ status: 'ready' }]);
    expect(app.records().preferences).toEqual([]);
  });

  test('a late reply does not bring back an undone check-in', async () => {
    scriptCoach(SLOW);
    await editAndClose({});
    await app.run(removeCheckIn, { checkInId });
    await pass(MINUTE);
    expect(app.records()).toMatchObject({ insights: [], requests: [] });
  });

  test('a review is made once, when its week ends, and never holds up a chat', async () => {
    jest.setSystemTime(new Date('2027-01-10T23:58:30Z'));
    await restart();
    scriptRoute('POST /reviews', { delayMs: 20_000 });
    await pass(MINUTE);
    expect(app.records().weeklyReviews).toEqual([]);
    await pass(MINUTE / 2);
    await send();
    expect(thread()).toEqual(ANSWERED);
    expect(app.records().weeklyReviews).toMatchObject([{ status: 'pending' }]);

    await restart();
    expect(app.records().weeklyReviews).toMatchObject([
      { weekStart: '2027-01-04', status: 'ready' },
    ]);
  });
});
