import { screen } from 'expo-router/testing-library';
import { openAsPremium } from '../support/account';
import {
  NOW,
  openApp,
  restartApp,
  resumeApp,
  sample,
  storedRecords,
  tap,
  type,
} from '../support/app';
import { callsTo } from '../support/fakeBackend';
import { device, localization } from '../support/phone/device';

const AHEAD = '2028-01-06T09:00:00Z';
const NEW_YORK = 'America/New_York';

const shown = (testID) => screen.queryByTestId(testID);
const expectStreak = (days) => expect(shown('current-streak')).toHaveTextContent(String(days));

async function tapEach(...targets) {
  for (const target of targets) await tap(target);
}

describe('the days around today', () => {
  test('an open yesterday is offered all day, also once today is done', async () => {
    await openApp({ records: sample({ days: '33.' }), at: '2027-01-06T22:00:00Z' });
    await tapEach('done', 'save-check-in', 'count-for-yesterday', 'save-check-in');
    expectStreak(4);
    expect(shown('count-for-yesterday')).toBeNull();
  });

  test('a habit’s first day has no yesterday to offer or to start afresh from', async () => {
    await openApp({ records: sample() });
    expect(shown('count-for-yesterday')).toBeNull();
    expect(screen.queryByText('New day, fresh start.')).toBeNull();
  });

  test('a day of the week strip opens', async () => {
    await openApp({ records: sample({ days: '3.3' }) });
    await tapEach('week-day-2027-01-04', 'backfill', 'save-check-in', 'back');
    expectStreak(3);
  });

  test('the calendar starts its weeks on the device’s first weekday', async () => {
    device.firstWeekday = localization.Weekday.SUNDAY;
    await openApp({ records: sample(), url: '/calendar' });
    const letters = screen.getAllByText(/^[A-Z]$/, { includeHiddenElements: true });
    expect(letters.map(({ props }) => props.children).join('')).toBe('SMTWTFS');
  });
});

describe('flights', () => {
  test('going west, the zone is offered first, and Done then counts for that evening', async () => {
    const at = '2027-01-12T20:00:00-05:00';
    const records = sample({
      habit: { timezone: 'Europe/London' },
      days: '333.',
      now: Date.parse(at),
    });
    await openApp({ records, at, zone: NEW_YORK });
    expect(shown('zone-offer')).toHaveTextContent(/New York time/);
    expect(shown('count-for-yesterday')).toBeNull();
    await tapEach('switch-zone', 'done', 'save-check-in');
    expect(screen.getByText('Tuesday, 12 January')).toBeOnTheScreen();
    expectStreak(4);
  });

  test('going east, Today names the skipped day, and one tap keeps the streak', async () => {
    const at = '2027-01-13T09:00:00+11:00';
    const records = sample({
      habit: { timezone: 'America/Los_Angeles' },
      days: '333',
      now: Date.parse(at),
    });
    await openApp({ records, at, zone: 'Australia/Sydney' });
    await tap('switch-zone');
    await restartApp();
    expect(shown('skipped-day')).toHaveTextContent(/skipped Tuesday/);
    await tap('count-for-yesterday');
    await restartApp();
    expectStreak(4);
    expect(shown('skipped-day')).toBeNull();
  });

  test('a dismissed zone stays away for that trip, and is offered on the next', async () => {
    await openApp({ records: sample(), zone: NEW_YORK });
    await tap('keep-zone');
    await restartApp();
    expect(shown('zone-offer')).toBeNull();
    await resumeApp({ zone: 'Europe/London' });
    expect(shown('zone-offer')).toBeNull();
    await resumeApp({ zone: NEW_YORK });
    expect(shown('zone-offer')).toBeOnTheScreen();
  });

  test('Settings offers a dismissed zone', async () => {
    await openApp({ records: sample(), zone: NEW_YORK });
    await tapEach('keep-zone', 'open-settings', 'switch-zone');
    expect(screen.getByText('Your days follow New York time')).toBeOnTheScreen();
    expect(shown('switch-zone')).toBeNull();
  });
});

describe('a wrong clock', () => {
  test('a habit created a year ahead can be done today, and its future day deleted', async () => {
    await openApp({ at: AHEAD });
    await tap('create-habit');
    await type('habit-name-input', 'Read');
    await type('minimum-input', '1 page');
    await tapEach('save-habit', 'done');
    await type('note-input', 'The first day');
    await tap('save-check-in');

    await resumeApp({ at: NOW });
    expect(screen.getByText('Wednesday, 6 January')).toBeOnTheScreen();
    expect(shown('longest-streak')).toHaveTextContent('0');
    await tapEach('done', 'save-check-in');
    expectStreak(1);

    await tapEach('show-future', 'next-month', 'day-2028-01-06', 'delete-check-in', 'confirm');
    expect((await storedRecords()).checkIns).toMatchObject([{ localDate: '2027-01-06' }]);
  });

  test('reviews go on after a year ahead, and those from then can be removed', async () => {
    await openAsPremium({ records: sample({ days: '333333333' }), at: AHEAD });
    await resumeApp({ at: NOW });
    expect(callsTo('/reviews').map(({ body }) => body.weekStart)).toEqual(['2026-12-28']);
    await tapEach('tab-coach', 'open-reviews');
    expect(screen.getAllByTestId('review-row')).toHaveLength(1);

    await tap('tab-calendar');
    for (let left = 4; left > 0; left--)
      await tapEach(screen.getAllByTestId('future-record')[0], 'confirm');
    expect((await storedRecords()).weeklyReviews).toMatchObject([
      { status: 'ready', weekStart: '2026-12-28' },
    ]);
  });

  test('while it is behind, Today says where the check-ins are, and then they are back', async () => {
    const records = sample({ days: '333' });
    await openApp({ records, at: '2001-01-01T09:00:00Z' });
    expect(shown('future-offer')).toHaveTextContent(/3 check-ins dated after today/);
    await tap('dismiss-future');
    expect(shown('future-offer')).toBeNull();
    await resumeApp({ at: NOW });
    expectStreak(3);
    expect({ ...(await storedRecords()), preferences: [] }).toEqual(records);
  });
});
