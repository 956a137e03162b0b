// Sentences from the record that can back up advice. Each gives nothing when it would not be true
// or would not help.
import { isHard } from '../../../utils/checkIns/difficulty.js';
import { daysBetween } from '../../../utils/days/arithmetic.js';
import { formatDay } from '../../../utils/days/format.js';
import { lately, reworded, usualTime } from './record.js';
import { freshest, marked, quoted } from './wording.js';

const WORTH_TELLING = 3;

/** A fact in other words, once its figure is large enough to encourage. */
const telling = (id, field, word) => (turn) => {
  const figure = turn.fact(id)?.data[field];
  return figure >= WORTH_TELLING && reworded(turn.fact(id), () => word(figure));
};

const latest = (test, word) => (turn) => {
  const found = turn.body.checkIns.findLast(test);
  return found && word(formatDay(found.localDate, turn.body.today ?? ''));
};

const followsGap = ({ localDate }, index, checkIns) =>
  index > 0 && daysBetween(checkIns[index - 1].localDate, localDate) > 1;

const GROUNDS = {
  lately,
  usualTime,
  small: ({ minimum }) => minimum && `A day needs only ${quoted(minimum)}.`,
  habit: ({ body }) => body.habit && `The habit that you chose is ${quoted(body.habit.name)}.`,
  kept: telling('total', 'daysDone', (days) => `Your ${days} days done are yours to keep.`),
  total: telling('total', 'daysDone', (days) => `You have done it on ${days} days so far.`),
  streak: telling('streak', 'days', (days) => `You are on ${days} days in a row.`),
  longest: telling(
    'longest-streak',
    'days',
    (days) => `Your longest streak, ${days} days, shows what you can do.`,
  ),
  hardDay: latest(
    ({ difficulty }) => isHard(difficulty),
    (day) => `On ${day} it felt hard and you still did it.`,
  ),
  cameBack: latest(followsGap, (day) => `You have come back from a gap before, on ${day}.`),
};

/** The freshest of the named grounds that holds. */
export const groundFor = (turn, names) =>
  freshest(
    turn,
    names.map((name) => marked(`ground.${name}`, GROUNDS[name](turn))),
  );
