// A follow-up is what the coach comes back to unasked: how a new minimum or plan went, or whether
// the habit has stuck. One that is due goes out as a fact, and the habit notes when it was told.
import { signedInAccount } from '../account/access.js';
import { firstDayOf } from '../checkIns/version.js';
import { addDays, daysBetween } from '../days/arithmetic.js';
import { checkInsOf, habitById, versionsOf } from '../records/select.js';
import { isOpen } from '../requests/queue.js';
import { fact } from './fact.js';
import { hintsFor, lastSettledDay } from './hints.js';
import { feelOfMinimum } from './minimumFeel.js';
import { latestPlanPeriods } from './planFacts.js';
import { hasMostDays, shareOf, stretchInWords, stretchOf } from './stretch.js';

export const FOLLOW_UP = 'follow-up';
export const FOLLOW_UP_SUBJECTS = ['minimum', 'plan', 'habit'];

const WEEK = 7;
const OLD_NEWS_AFTER_DAYS = 28;
const STUCK = { days: 60, daysDone: 51, difficultyUnder: 2.5 };

const rateOf = ({ daysDone, days }) => daysDone / days;

/** The days `since` a change and the week `before` it, once it has had a week and is still news. */
function trialFrom(firstDay, { records, habitId, lastDay }) {
  const since = stretchOf(records, habitId, firstDay, lastDay);
  if (since.days < WEEK || daysBetween(firstDay, lastDay) >= OLD_NEWS_AFTER_DAYS) return null;
  const before = stretchOf(records, habitId, addDays(firstDay, -WEEK), addDays(firstDay, -1));
  return { since, before: before.days > 1 ? before : null };
}

function trialInWords({ since, before }) {
  const difficulty = before?.averageDifficulty ? `, at ${before.averageDifficulty.toFixed(1)}` : '';
  const earlier = before ? ` Just before, it was ${shareOf(before)}${difficulty}.` : '';
  return `you have checked in on ${stretchInWords(since)}.${earlier}`;
}

function minimumVerdict({ feel, hints }) {
  if (feel === 'hard') return 'It feels hard, so I would try a smaller one.';
  if (hints.favours !== 'shrink') return 'It is working, so I would keep it.';
  return feel === 'easy'
    ? 'The size feels fine, so I would keep it and look at when you do it.'
    : 'A smaller one might fit into more of your days.';
}

function planVerdict({ since, before }) {
  const gain = before ? WEEK * (rateOf(since) - rateOf(before)) : 0;
  if (hasMostDays(since) && Math.round(gain) >= -1) return 'It is working, so I would keep it.';
  return Math.round(gain) >= 1
    ? 'That is a step forward, so I would keep it for another week.'
    : 'That moment may not suit your days, so I would try another.';
}

// Each gives the `id` of the record that it is about and its `text`, or nothing while it is not due.
const FOLLOW_UPS = {
  minimum(state) {
    const versions = versionsOf(state.records, state.habitId);
    const version = versions.at(-1);
    const firstDay = firstDayOf(version, versions, checkInsOf(state.records, state.habitId));
    const trial = versions.length > 1 && trialFrom(firstDay, state);
    if (!trial) return null;
    const change = `Since your minimum became “${version.minimumVersion}”`;
    return { id: version.id, text: `${change}, ${trialInWords(trial)} ${minimumVerdict(state)}` };
  },

  plan(state) {
    const { current } = latestPlanPeriods(state.records, state.habitId, state.now);
    const trial = current && trialFrom(current.firstDay, state);
    if (!trial) return null;
    const change = `Since you made the plan “${current.plan.text}”`;
    return { id: current.plan.id, text: `${change}, ${trialInWords(trial)} ${planVerdict(trial)}` };
  },

  habit({ records, habitId, lastDay, feel, hints }) {
    const months = stretchOf(records, habitId, addDays(lastDay, 1 - STUCK.days), lastDay);
    const isSteady =
      months.days === STUCK.days && months.daysDone >= STUCK.daysDone && hints.favours !== 'shrink';
    // Someone who never rates a day is asked too.
    const isEasy =
      (months.averageDifficulty ?? 0) < STUCK.difficultyUnder && (feel ?? 'easy') === 'easy';
    if (!isSteady || !isEasy) return null;
    const question =
      'Has it stuck? If it now happens by itself, choose “It stuck — archive” in Today’s menu. If not, there is no hurry.';
    return {
      id: habitId,
      text: `Over the last two months you checked in on ${stretchInWords(months)}. ${question}`,
    };
  },
};

/** The three types of request go out side by side, so only the oldest that waits may carry one. */
function isFirstInLine(records, habitId, type) {
  const userId = signedInAccount(records)?.id;
  const first = records.requests.find(
    (request) => request.habitId === habitId && request.userId === userId && isOpen(request),
  );
  return !first || first.type === type;
}

/** The follow-up that a request of this `type` should carry, as a list of one fact or none. */
export function followUpFacts(records, habitId, type, now) {
  if (!isFirstInLine(records, habitId, type)) return [];
  const told = habitById(records, habitId).followedUp ?? {};
  const state = {
    records,
    habitId,
    now,
    lastDay: lastSettledDay(records, habitId, now),
    hints: hintsFor(records, habitId, now),
    feel: feelOfMinimum(records, habitId),
  };
  return FOLLOW_UP_SUBJECTS.map((subject) => ({ subject, ...FOLLOW_UPS[subject](state) }))
    .filter(({ subject, id }) => id && told[subject] !== id)
    .slice(0, 1)
    .map(({ text, ...data }) => fact(FOLLOW_UP, 'Following up', text, data));
}
