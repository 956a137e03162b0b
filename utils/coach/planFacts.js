// Facts about the plan: the user's answer to "When will you do it?".
import { formatDay, formatDayRange } from '../days/format.js';
import { todayFor } from '../days/habitDays.js';
import { planPeriods } from '../plans/periods.js';
import { checkInsOf, habitById, plansOf, planTextOf } from '../records/select.js';
import { fact } from './fact.js';
import { lastSettledDay } from './hints.js';
import { shareOf, stretchInWords, stretchOf } from './stretch.js';

/** The periods of the `current` plan, once it has had a day, and of the `previous` one. */
export function latestPlanPeriods(records, habitId, now) {
  const periods = planPeriods(
    habitById(records, habitId),
    plansOf(records, habitId),
    checkInsOf(records, habitId),
    lastSettledDay(records, habitId, now),
  );
  const current = periods.at(-1).plan?.text === planTextOf(records, habitId) ? periods.pop() : null;
  return { current, previous: periods.findLast(({ plan }) => plan) };
}

export function planFacts(records, habitId, now) {
  const today = todayFor(habitById(records, habitId), now);
  const { current, previous } = latestPlanPeriods(records, habitId, now);

  function about(id, name, { plan, firstDay, lastDay }, period) {
    const stretch = stretchOf(records, habitId, firstDay, lastDay);
    const sentence = `${period}: you checked in on ${stretchInWords(stretch)}.`;
    return fact(id, `${shareOf(stretch)} on ${name}`, sentence, { plan: plan.text, ...stretch });
  }

  return [
    current &&
      about(
        'plan-current',
        'this plan',
        current,
        `Your plan has been “${current.plan.text}” since ${formatDay(current.firstDay, today)}`,
      ),
    previous &&
      about(
        'plan-previous',
        'the plan before',
        previous,
        `Your plan was “${previous.plan.text}” (${formatDayRange(previous.firstDay, previous.lastDay, today)})`,
      ),
  ];
}
