// A wrong clock can give a version any date. The order of the versions, and the version that each
// check-in names, do not depend on the clock, so they settle where a version really began.
import { countBefore, countThrough } from '../checkIns/lookup.js';
import { laterDay } from './arithmetic.js';
import { dayInEffect } from './dayInEffect.js';

/**
 * `day`, moved back over the check-ins just before it that `isUnder` the version, though not past
 * `floor`, or else forward over those just after it that are not.
 */
function fittedToCheckIns(day, floor, checkIns, isUnder) {
  const before = countBefore(checkIns, day);
  let first = before;
  while (checkIns[first - 1]?.localDate >= floor && isUnder(checkIns[first - 1])) first -= 1;
  if (first < before) return checkIns[first].localDate;

  const through = countThrough(checkIns, day);
  let next = through;
  while (next < checkIns.length && !isUnder(checkIns[next])) next += 1;
  return next > through ? checkIns[next - 1].localDate : day;
}

/** A habit's versions, dated in their order from `firstDay` to at most `lastDay`. */
export function effectiveVersions(versions, checkIns, firstDay, lastDay) {
  const positions = new Map(versions.map(({ id }, position) => [id, position]));

  let localDate = firstDay;
  return versions.map((version, position) => {
    if (position > 0) {
      const isUnder = ({ versionId }) => positions.get(versionId) >= position;
      const day = laterDay(dayInEffect(versions, position, lastDay), localDate);
      localDate = fittedToCheckIns(day, localDate, checkIns, isUnder);
    }
    return localDate === version.localDate ? version : { ...version, localDate };
  });
}
