// What the history says of an entry of `versionStats`.
import { formatDay, formatDayRange, withBreaks } from '../days/format.js';
import { countOf } from '../text/words.js';

export function datesOf({ firstDay, lastDay, hasDays, ranges }, isCurrent, today) {
  if (!hasDays) return isCurrent ? 'Counts from tomorrow' : 'Replaced before it had a day';
  const dates = isCurrent
    ? `Since ${formatDay(firstDay, today)}`
    : formatDayRange(firstDay, lastDay, today);
  return withBreaks(dates, ranges);
}

export function fullVersionLines({ fullVersion, earlierFullVersions, fullDays, daysDone }) {
  return [
    fullVersion && `Full version: ${fullVersion}`,
    ...earlierFullVersions.map((text) => `Earlier full version: ${text}`),
    fullDays > 0 && `Led to the full version on ${fullDays} of ${countOf(daysDone, 'day')}.`,
  ].filter(Boolean);
}
