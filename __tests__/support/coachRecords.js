import { randomUUID } from 'node:crypto';
import { chatBody, insightBody, reviewBody } from '../../utils/coach/context.js';
import { recordsFrom } from './records.js';

/** A Wednesday. The week before it began on `LAST_WEEK`. */
export const NOW = Date.parse('2027-01-06T12:00:00Z');
const LAST_WEEK = '2026-12-28';

export const HABIT_ID = 'habit';
export const HARD_DAYS = '33443.45.4455.54';
export const EASY_DAYS = '3322221212211212';

export const daysAgo = (days) => new Date(NOW - days * 86_400_000).toISOString();

/** `recordsFrom` at `NOW`, with `messages` as the habit's thread. */
export function history(days, { habit, messages = [], ...options } = {}) {
  const records = recordsFrom({ days, now: NOW, habit: { id: HABIT_ID, ...habit }, ...options });
  return withMessages(records, messages);
}

export function withMessages(records, messages) {
  const stored = messages.map((message) => ({
    id: randomUUID(),
    habitId: HABIT_ID,
    role: 'user',
    text: 'Hello',
    status: 'sent',
    createdAt: daysAgo(0),
    ...message,
  }));
  return { ...records, coachMessages: [...records.coachMessages, ...stored] };
}

export const withCheckIns = (records, change) => ({
  ...records,
  checkIns: records.checkIns.map((checkIn, index) => ({ ...checkIn, ...change(checkIn, index) })),
});

export const askedAbout = (records, text = 'How is it going?') =>
  chatBody(withMessages(records, [{ id: 'asked', text }]), 'asked', NOW);

export const latestInsightBody = (records) => insightBody(records, records.checkIns.at(-1).id, NOW);

export const lastReviewBody = (records) => reviewBody(records, HABIT_ID, LAST_WEEK, NOW);
