import { laterDay } from './arithmetic.js';
import { dayInEffect } from './dayInEffect.js';

/** A habit's plans, dated in their order from `firstDay` to at most `lastDay`. */
export function effectivePlans(plans, firstDay, lastDay) {
  let localDate = firstDay;
  return plans.map((plan, position) => {
    localDate = laterDay(dayInEffect(plans, position, lastDay), localDate);
    return localDate === plan.localDate ? plan : { ...plan, localDate };
  });
}
