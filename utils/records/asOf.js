// The one place that decides which records count now. A clock that was ahead leaves the same records
// as one that is behind, so nothing stored is corrected: it is only read in the light of today.
import { checkInsThrough } from '../checkIns/lookup.js';
import { mondayOf } from '../days/arithmetic.js';
import { effectiveHabit } from '../days/effectiveHabit.js';
import { effectivePlans } from '../days/effectivePlans.js';
import { effectiveVersions } from '../days/effectiveVersions.js';
import { lastDayOf } from '../days/habitDays.js';
import { latestDayAnywhere, quarterHourOf } from '../days/zones.js';
import { removeWithOwned } from './cascade.js';
import { checkInsOf, plansOf, versionsOf } from './select.js';

const cache = new WeakMap();

/** `list` with each record replaced by its namesake in `newer`. The same array if none differs. */
function withReplaced(list, newer) {
  const byId = new Map(newer.map((record) => [record.id, record]));
  const replaced = list.map(({ id }) => byId.get(id));
  return replaced.every((record, index) => record === list[index]) ? list : replaced;
}

function historyAsOf(records, stored, now) {
  const checkIns = checkInsOf(records, stored.id);
  const habit = effectiveHabit(stored, checkIns, now);
  const lastDay = lastDayOf(habit, now);
  const counted = checkInsThrough(checkIns, lastDay);
  return {
    habit,
    versions: effectiveVersions(versionsOf(records, habit.id), counted, habit.startDate, lastDay),
    plans: effectivePlans(plansOf(records, habit.id), habit.startDate, lastDay),
    futureIds: checkIns.slice(counted.length).map(({ id }) => id),
  };
}

function readAsOf(records, now) {
  const histories = records.habits.map((habit) => historyAsOf(records, habit, now));
  const all = (part) => histories.flatMap((history) => history[part]);
  const dated = {
    ...records,
    habits: withReplaced(records.habits, all('habit')),
    habitVersions: withReplaced(records.habitVersions, all('versions')),
    habitPlans: withReplaced(records.habitPlans, all('plans')),
  };

  const openWeek = mondayOf(latestDayAnywhere(now));
  const ended = removeWithOwned(dated, 'weeklyReviews', ({ weekStart }) => weekStart >= openWeek);
  const futureIds = new Set(all('futureIds'));
  if (futureIds.size === 0) return ended;
  return removeWithOwned(ended, 'checkIns', ({ id }) => futureIds.has(id));
}

/**
 * The stored records as they count at `now`: habits, versions and plans with their effective dates,
 * and no check-in or review, nor anything that it owns, whose time is still to come. It is for
 * reading and must never be stored. A list that needs no change is the stored array itself.
 */
export function recordsAsOf(records, now) {
  const quarterHour = quarterHourOf(now);
  if (cache.get(records)?.quarterHour !== quarterHour) {
    cache.set(records, { quarterHour, counted: readAsOf(records, now) });
  }
  return cache.get(records).counted;
}
