// What a chat message asks the app to do, and the details that it gives for that.
import { MAX_LENGTH } from '../../constants/limits.js';
import { clockTimesIn } from '../../utils/days/clockTimes.js';
import { periodsIn } from '../../utils/days/periods.js';
import { fitsWithin } from '../../utils/text/length.js';
import { capitalised, tidyLine } from '../../utils/text/words.js';

/** A request this likely decides the topic. */
const DECIDES_FROM = 0.5;

/** Below this, the message only mentions the subject, or refuses it. */
const POSSIBLE_FROM = 0.2;

const TOPIC_OF = {
  plan: 'plan',
  reminder: 'reminder',
  'check-in': 'backfill',
  later: 'more-habits',
  archive: 'end-habit',
};

export function asLabel(words, limit) {
  const label = tidyLine(words ?? '').replace(/^[^\p{L}\p{N}]+|[^\p{L}\p{N}]+$/gu, '');
  return label && fitsWithin(label, limit) ? capitalised(label) : null;
}

/** The details, whether each type of action `isPossible`, and the `topic` of a clear request. */
export function askedIn({ text, today, messages, openDays }, { requests, phrases }, isShort) {
  const times = clockTimesIn(text);
  // A number that is no time of day is an amount, as in "make it 5".
  const isAmount = /^\d/.test(phrases.plan) && times.length === 0;
  const details = {
    plan: isAmount ? null : asLabel(phrases.plan, MAX_LENGTH.plan),
    name: asLabel(phrases.later, MAX_LENGTH.name),
    times,
    periods: today ? periodsIn(text, today) : [],
  };
  const isGiven = {
    plan: details.plan,
    later: details.name,
    reminder: details.times.length > 0,
    'check-in': details.periods.length > 0,
    archive: true,
  };
  const answersOurQuestion = (type) =>
    isShort &&
    ['reminder', 'check-in'].includes(type) &&
    messages.at(-1)?.topics.includes(TOPIC_OF[type]);
  // Naming a day that has no check-in is itself a sign of wanting it counted.
  const namesOpenDay = details.periods.some(
    ({ first, last }) => first === last && first < today && openDays.includes(first),
  );
  const isClear = (type) =>
    requests[type] >= (type === 'check-in' && namesOpenDay ? POSSIBLE_FROM : DECIDES_FROM);
  const given = Object.keys(TOPIC_OF).filter((type) => isGiven[type]);
  const clear = given.find(answersOurQuestion) ?? given.find(isClear);
  return {
    ...details,
    topic: TOPIC_OF[clear],
    isPossible: (type) => type === clear || requests[type] >= POSSIBLE_FROM,
  };
}
