// Answers that offer an action. Each falls back on `otherwise` when the message lacks the detail.
import { BACKFILL_DAYS } from '../../../../constants/limits.js';
import { checkInOn } from '../../../../utils/checkIns/lookup.js';
import { actionObstacle } from '../../../../utils/coach/actions.js';
import { formatDay, formatDayInFull } from '../../../../utils/days/format.js';
import { oneOf } from '../wording.js';
import { advise } from './advice.js';

const MOST_OTHER_DAYS = 3;

/** The answer with its action, or the reason why the app would not allow it. */
export function offering(turn, action, answer) {
  const obstacle = actionObstacle(action, turn.body);
  return obstacle ? { say: [obstacle] } : { ...answer, action };
}

/** Of a morning's and an evening's time, the one nearer to when they do things now. */
function likelierFirst(times, { body, fact }) {
  const usual = fact('usual-time')?.data.timeOfDay ?? 'morning';
  const isLate = body.reminderTime ? body.reminderTime >= '12:00' : usual !== 'morning';
  return isLate || times[0] < '05:00' ? times.toReversed() : times;
}

export const setReminder = (otherwise) => (turn) => {
  const [time, other] = likelierFirst(turn.asked.times, turn);
  if (!time || !turn.asked.isPossible('reminder')) return otherwise(turn);
  return {
    ...offering(
      turn,
      { type: 'reminder', time },
      {
        say: ['Here is your reminder. It stays quiet on days when you have already checked in.'],
      },
    ),
    replies: other ? [`Remind me at ${other}`] : [],
  };
};

export const addForgottenDay = (otherwise) => (turn) => {
  const { today, openDays, checkIns } = turn.body;
  const named = turn.asked.periods;
  const isNamed = (day) => named.some(({ first, last }) => first <= day && day <= last);
  const days = openDays.filter((day) => (named.length > 0 ? isNamed(day) : day < today));
  const asReplies = (others) =>
    others.slice(-MOST_OTHER_DAYS).map((day) => `I forgot to log ${formatDay(day, today)}`);
  if (named.length === 0 && days.length !== 1)
    return { ...otherwise(turn), replies: asReplies(days) };
  if (days.length > 0) {
    return offering(
      turn,
      { type: 'check-in', localDate: days[0] },
      {
        say: ['If you did it, it counts the same as any other day.'],
        replies: asReplies(days.slice(1)),
      },
    );
  }
  const [{ first }] = named;
  return {
    say: [
      checkInOn(checkIns, first)
        ? `You already have a check-in on ${formatDayInFull(first, today)}.`
        : `I can't add that one: a check-in can go up to ${BACKFILL_DAYS} days back, and not before the habit began. The practice still counts.`,
    ],
  };
};

export const archive = (otherwise) => (turn) =>
  turn.asked.isPossible('archive')
    ? offering(turn, { type: 'archive' }, otherwise(turn))
    : otherwise(turn);

export function keepPlan(turn) {
  const text = turn.asked.isPossible('plan') && turn.asked.plan;
  return text ? offering(turn, { type: 'plan', text }, advise(turn)) : advise(turn);
}

export function parkOtherHabit(turn) {
  const name = turn.asked.isPossible('later') && turn.asked.name;
  const action = name && { type: 'later', name };
  if (!action || actionObstacle(action, turn.body)) return advise(turn);
  return {
    say: [
      oneOf(turn, turn.topic.id, turn.topic.openers),
      'Stay with this one and put the next on your Later list, where it will be waiting once this has stuck.',
    ],
    action,
  };
}
