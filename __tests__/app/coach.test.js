import { act, screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo, Animated, DeviceEventEmitter, Image, Linking } from 'react-native';
import { goOffline, goOnline, openAsPremium } from '../support/account';
import { NOW, openApp, restartApp, sample, storedRecords, tap, type, wait } from '../support/app';
import { archivedRecords } from '../support/archives';
import { numberedMessages, withThread } from '../support/coachThread';
import { scriptCoach, scriptRoute } from '../support/fakeAdapter';
import { callsTo, coachCalls } from '../support/fakeBackend';
import { failWritesAfter } from '../support/phone/disk';

const SHRINK = { type: 'shrink', minimumVersion: '2 pages', reason: 'It has felt hard.' };

/** Begun on Monday, so that no review is due. */
const twoDays = (habit) => sample({ habit, days: '44' });
/** Four check-ins last week. */
const lastWeek = () => sample({ days: '5.4.5.555' });
const thread = (messages, records = twoDays()) => withThread(records, messages, Date.parse(NOW));

const openChat = (records = twoDays()) => openAsPremium({ records, url: '/coach' });
const inputText = () => screen.getByTestId('coach-input').props.value;
const newestVersion = async () => (await storedRecords()).habitVersions.at(-1);

async function ask(text, step) {
  if (step) scriptCoach(step);
  await type('coach-input', text);
  await tap('coach-send');
}

afterEach(() => jest.clearAllMocks());

describe('the chat', () => {
  test('shows the message, then typing, then a labelled reply that is announced', async () => {
    await openChat();
    await ask('**Help**', {
      delayMs: 2000,
      reply: { text: 'Try **one** page.', evidence: ['streak'] },
    });
    expect(screen.getByTestId('coach-message')).toHaveTextContent('**Help**');
    expect(screen.getByTestId('coach-typing')).toBeOnTheScreen();
    expect(inputText()).toBe('');

    await wait(2000);
    expect(screen.queryByTestId('coach-typing')).toBeNull();
    expect(screen.getByTestId('coach-reply')).toHaveTextContent(
      'Built-in coachTry one page.2-day streak',
    );
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Coach: Try one page.'],
    ]);
  });

  test.each([
    [true, 0],
    [false, 1],
  ])('with reduced motion %s, the typing dots start %i animations', async (isReduced, count) => {
    const loop = jest.spyOn(Animated, 'loop');
    await openChat();
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(isReduced);
    await ask('Hello', { delayMs: 2000 });
    expect(loop).toHaveBeenCalledTimes(count);
  });

  test('an opening question is asked in one tap and leaves the draft alone', async () => {
    await openChat();
    await type('coach-input', 'Half a thought');
    await wait(1000);
    await tap(screen.getByRole('button', { name: 'How do I make it stick?' }));
    expect(callsTo('/coach/messages')).toMatchObject([
      { body: { text: 'How do I make it stick?' } },
    ]);
    expect(screen.queryByTestId('opener')).toBeNull();

    await restartApp({ url: '/coach' });
    expect(inputText()).toBe('Half a thought');
  });

  test('the draft stops at 1,000 characters, outlives a restart and goes once sent', async () => {
    await openChat();
    await type('coach-input', ' \n ');
    expect(screen.getByTestId('coach-send')).toBeDisabled();
    await type('coach-input', '📚'.repeat(1001));
    expect(screen.getByText('1000/1000')).toBeOnTheScreen();
    await wait(1000);
    await restartApp({ url: '/coach' });
    expect(inputText()).toBe('📚'.repeat(1000));

    await tap('coach-send');
    await restartApp({ url: '/coach' });
    expect(inputText()).toBe('');
  });

  test('a message that cannot be stored goes back into the input', async () => {
    await openChat();
    await type('coach-input', 'Do not lose this');
    failWritesAfter(0);
    await tap('coach-send');
    await tap('cancel');
    expect(inputText()).toBe('Do not lose this');
    expect(coachCalls()).toEqual([]);
  });

  test('a failed message is retried in place, and its late reply quotes it', async () => {
    await openChat();
    await ask('First', { data: { refused: true } });
    expect(screen.getByTestId('request-failed')).toHaveTextContent(/could not help/);
    await ask('Second');
    await tap('retry-request');
    expect(screen.queryByTestId('request-failed')).toBeNull();
    expect(screen.getAllByTestId('coach-message')).toHaveLength(2);
    expect(screen.getByTestId('quoted-message')).toHaveTextContent('First');
  });

  test('a reply shows no image, and opens only an https link, after asking', async () => {
    const text =
      '![a](https://example.org/a.png)[Plain](http://example.org) [call](tel:1)  \n[safe](https://trusted.example@example.org/)';
    await openChat(thread([{ text: 'Links?' }, { text }]));
    expect(screen.getByTestId('coach-reply')).toHaveTextContent('Built-in coachPlain call safe');
    expect(screen.UNSAFE_queryByType(Image)).toBeNull();

    Linking.openURL.mockResolvedValue();
    await tap(screen.getByRole('link'));
    expect(screen.getByText('Open example.org?')).toBeOnTheScreen();
    await tap('cancel');
    expect(Linking.openURL).not.toHaveBeenCalled();
    await tap(screen.getByRole('link'));
    await tap('confirm');
    expect(Linking.openURL).toHaveBeenCalledTimes(1);
  });

  test('a long thread draws its end, with each day named once', async () => {
    await openChat(thread(numberedMessages(2500)));
    expect(screen.getByText('Question 2499')).toBeOnTheScreen();
    expect(screen.getAllByTestId('coach-message').length).toBeLessThan(30);
    expect(
      screen.getAllByText('Today').filter(({ props }) => props.role === 'heading'),
    ).toHaveLength(1);
  });

  test('the title makes way for the keyboard', async () => {
    await openChat();
    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 300 } }));
    expect(screen.queryByText('Read · 10 pages')).toBeNull();
    act(() => DeviceEventEmitter.emit('keyboardDidHide'));
    expect(screen.getByText('Read · 10 pages')).toBeOnTheScreen();
  });
});

describe('a proposal', () => {
  const proposing = { reply: { proposal: SHRINK } };

  test('shows the minimum that was saved, even if it was reworded', async () => {
    await openChat();
    await ask('Too hard', proposing);
    await tap('apply-proposal');
    await type('minimum-input', '3 pages');
    await tap('save-habit');
    expect(screen.getByTestId('proposal')).toHaveTextContent(/10 pages → 3 pagesApplied/);
    expect(await newestVersion()).toMatchObject({ source: 'coach_suggestion' });
  });

  test('has buttons only while it is the newest, and Not now is remembered', async () => {
    await openChat();
    await ask('Too hard', proposing);
    await ask('Still too hard', proposing);
    await tap('decline-proposal');
    expect(screen.getByText('You said not now')).toBeOnTheScreen();
    expect(screen.queryByTestId('apply-proposal')).toBeNull();

    await ask('Anything else?');
    expect(coachCalls().at(-1).body.declined).toEqual(['shrink']);
  });

  test('is no longer offered once the minimum has changed', async () => {
    const records = sample({ days: '44', changes: { 1: '5 pages' } });
    const proposal = { ...SHRINK, versionId: records.habitVersions[0].id };
    await openChat(thread([{ text: 'Too hard' }, { text: 'Go smaller.', proposal }], records));
    expect(screen.getByTestId('proposal')).toHaveTextContent(/No longer on offer/);
    expect(screen.queryByTestId('apply-proposal')).toBeNull();
  });
});

describe('who sees what', () => {
  test('without premium the thread is readable, with no input or Retry', async () => {
    const messages = [...numberedMessages(2), { text: 'Hello?', status: 'failed' }];
    await openApp({ records: thread(messages), url: '/coach' });
    expect(screen.getByTestId('coach-reply')).toHaveTextContent(/Answer 2/);
    expect(screen.queryByTestId(/coach-input|retry-request|opener/)).toBeNull();
    await tap('renew');
    expect(screen.getByTestId('email-input')).toBeOnTheScreen();
  });

  test('between habits, a free user meets the Paywall and a premium one is invited', async () => {
    const records = archivedRecords({ at: NOW, days: '33' });
    await openApp({ records, url: '/coach' });
    expect(screen.getByTestId('paywall')).toBeOnTheScreen();
    screen.unmount();
    await openChat(records);
    expect(screen.getByTestId('create-habit')).toBeOnTheScreen();
  });

  test('an archived habit keeps its conversation, to read only', async () => {
    const records = thread(numberedMessages(2), archivedRecords({ at: NOW, days: '33' }));
    await openAsPremium({ records, url: `/conversation/${records.habits[0].id}` });
    expect(screen.getByTestId('coach-reply')).toHaveTextContent(/Answer 2/);
    expect(screen.queryByTestId(/coach-input|renew/)).toBeNull();
  });

  test('deleting the habit while the Coach tab waits behind Today breaks nothing', async () => {
    await openChat();
    await tap('open-patterns');
    for (const step of ['tab-today', 'today-menu', 'delete-habit', 'confirm']) await tap(step);
    expect(screen.getByTestId('create-habit')).toBeOnTheScreen();
  });

  test('what the coach knows is what is sent, and can be taken back', async () => {
    await openChat();
    await ask('I work nights', { reply: { remember: ['works nights'] } });
    await tap('open-coach-knows');
    const shown = screen.getAllByTestId('fact');
    const { facts } = coachCalls()[0].body;
    expect(shown).toHaveLength(facts.length);
    facts.forEach(({ sentence }, index) => expect(shown[index]).toHaveTextContent(sentence));

    await tap(screen.getByRole('button', { name: 'Remove: works nights' }));
    await tap('clear-thread');
    await tap('confirm');
    await tap('back');
    await ask('Hello again');
    expect(coachCalls().at(-1).body).toMatchObject({ memories: [], messages: [] });
  });
});

describe('insights and reviews', () => {
  async function checkIn() {
    await tap('done');
    await tap('save-check-in');
  }

  test('acceptance 9: an insight is pending offline and ready on reconnect', async () => {
    await openAsPremium({ records: twoDays() });
    await goOffline();
    await checkIn();
    expect(screen.getByTestId('insight-card')).toHaveTextContent(/Waiting for a connection/);
    expect((await storedRecords()).insights).toMatchObject([{ status: 'pending' }]);

    await goOnline();
    expect(screen.getByTestId('insight-card')).toHaveTextContent(/A steady day/);
    await tap('tab-calendar');
    await tap('day-2027-01-06');
    expect(screen.getByTestId('insight-card')).toHaveTextContent(/A steady day/);
  });

  test('a failed insight is retried, and its suggestion applied', async () => {
    await openAsPremium({ records: twoDays() });
    scriptCoach({ data: '' }, { reply: { suggestion: 'shrink', proposal: SHRINK } });
    await checkIn();
    await tap('retry-request');
    await tap('apply-proposal');
    await tap('save-habit');
    expect(await newestVersion()).toMatchObject({
      minimumVersion: '2 pages',
      source: 'coach_suggestion',
    });
  });

  test('acceptance 10 and 11: a review has one adjustment, which can be applied', async () => {
    scriptRoute('POST /reviews', { reply: { adjustmentType: 'shrink', proposal: SHRINK } });
    await openAsPremium({ records: lastWeek() });
    await tap('tab-coach');
    await tap('open-reviews');
    const review = within(screen.getByTestId('review-row'));
    expect(review.getByTestId('adjustment')).toHaveTextContent(/Read with breakfast/);

    await tap('apply-adjustment');
    await tap('save-habit');
    expect(await newestVersion()).toMatchObject({
      minimumVersion: '2 pages',
      source: 'coach_suggestion',
    });
  });

  test('reviews run newest first, and a thin week or a timing change has no Apply', async () => {
    await openChat(sample({ days: '3.3....3333...33' }));
    await tap('open-reviews');
    const [newest, oldest] = screen.getAllByTestId('review-row');
    expect(newest).toHaveTextContent(/^28 December.*Read with breakfast/);
    expect(oldest).toHaveTextContent(/^21 to 27 December.*Not enough data yet/);
    expect(screen.queryByTestId('apply-adjustment')).toBeNull();
    expect(callsTo('/reviews')).toHaveLength(1);
  });
});
