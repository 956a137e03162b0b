// What holds the coach back from proposing: declines and safety flags. Each is on its reply, and
// its date is noted on the habit too, so that deleting the reply does not lift it.
import { DAY_MS } from '../days/arithmetic.js';
import { cachedOn, checkInById, habitById } from '../records/select.js';

const REST_DAYS = { afterOneDecline: 7, afterTwo: 30 };

/** An instant in ms. One that a wrong clock put over a day ahead counts as long past. */
export function timeOf(instant, now) {
  const time = Date.parse(instant);
  return time <= now + DAY_MS ? time : 0;
}

/** Gives a lookup of the reviews, insights and messages that have `field`, in that order. */
function repliesWith(field) {
  const pick = cachedOn((replies) => replies.filter((reply) => reply[field]));
  return (records) =>
    [records.weeklyReviews, records.insights, records.coachMessages].flatMap(pick);
}

export const proposingReplies = repliesWith('proposal');
const flaggedReplies = repliesWith('safety');

const isAbout = (records, habitId) => (reply) =>
  (reply.habitId ?? checkInById(records, reply.checkInId)?.habitId) === habitId;

/** The proposals that were applied or declined, latest decision first, each with a `decidedAt`. */
export const decisionsOf = (records, habitId, now) =>
  proposingReplies(records)
    .filter(({ proposal }) => proposal.outcome)
    .filter(isAbout(records, habitId))
    .map(({ proposal, createdAt }) => ({ ...proposal, decidedAt: proposal.decidedAt ?? createdAt }))
    .filter(({ decidedAt }) => timeOf(decidedAt, now))
    .sort((a, b) => Date.parse(b.decidedAt) - Date.parse(a.decidedAt));

/**
 * `{ from, until }` in ms: the rest that a type of change gets from its latest decline. It is
 * longer when that was not the first for the same minimum. Both are 0 if it was never declined.
 */
export function restOf(records, habitId, type, now) {
  const [latest, ...earlier] = [
    ...(habitById(records, habitId).declines ?? []),
    ...decisionsOf(records, habitId, now).filter(({ outcome }) => outcome === 'declined'),
  ]
    .map((decline) => ({ ...decline, time: timeOf(decline.decidedAt, now) }))
    .filter((decline) => decline.type === type && decline.time)
    .sort((a, b) => b.time - a.time);
  if (!latest) return { from: 0, until: 0 };

  const isRepeated = earlier.some(
    ({ versionId, time }) => versionId === latest.versionId && time < latest.time,
  );
  const days = isRepeated ? REST_DAYS.afterTwo : REST_DAYS.afterOneDecline;
  return { from: latest.time, until: latest.time + days * DAY_MS };
}

/** When a reply last had a safety flag, in ms, or 0. */
export const lastFlagTime = (records, habitId, now) =>
  flaggedReplies(records)
    .filter(isAbout(records, habitId))
    .reduce(
      (latest, { createdAt }) => Math.max(latest, timeOf(createdAt, now)),
      timeOf(habitById(records, habitId).flaggedAt, now),
    );
