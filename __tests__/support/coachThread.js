import { randomUUID } from 'node:crypto';

const HOURS_APART = 6;
const HOUR_MS = 3_600_000;

/** `records` with a thread on its first habit. Messages take turns, the user first, up to `now`. */
export function withThread(records, messages, now = Date.now()) {
  const ids = messages.map(() => randomUUID());
  const coachMessages = messages.map((message, index) => ({
    id: ids[index],
    habitId: records.habits[0].id,
    status: 'sent',
    createdAt: new Date(
      now - ((messages.length - 1 - index) >> 1) * HOURS_APART * HOUR_MS,
    ).toISOString(),
    ...(index % 2 === 0
      ? { role: 'user' }
      : { role: 'coach', source: 'built-in', replyTo: ids[index - 1] }),
    ...message,
  }));
  return { ...records, coachMessages };
}

/** "Question 1", "Answer 2" and so on, for `withThread`. */
export const numberedMessages = (count) =>
  Array.from({ length: count }, (_, index) =>
    index % 2 === 0
      ? { text: `Question ${index + 1}` }
      : {
          text: `Answer ${index + 1}. Keep the minimum small enough for a tired evening, and let anything more be a bonus.\n\nTry: **after I get into bed, I read one page.**`,
          evidence: [{ id: 'recent-days', label: '6 of the last 7 days' }],
        },
  );
