import { addDays, daysFrom } from '../days/arithmetic.js';
import { wasActiveOn } from '../days/habitDays.js';
import { checkInsBetween } from './lookup.js';

const DAYS_AWAY = 3;

/** Whether today is open after three days with no check-in, and `version` is no newer than those. */
export function isBackAfterDaysAway(habit, version, checkIns, today) {
  const first = addDays(today, -DAYS_AWAY);
  return (
    version.localDate <= first &&
    checkInsBetween(checkIns, first, today).length === 0 &&
    daysFrom(first, DAYS_AWAY).every((day) => wasActiveOn(habit, day))
  );
}
