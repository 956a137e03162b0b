// What the history says of an entry of `versionStats`.
import { formatDay, formatDayRange } from '../days/format.js';
import { countOf } from '../text/words.js';

export function datesOf({ firstDay, lastDay, hasDays }, isCurrent, today) {
  if (isCurrent) return hasDays ? `Since ${formatDay(firstDay, today)}` : 'Counts from tomorrow';
  return hasDays ? formatDayRange(firstDay, lastDay, today) : 'Replaced before it had a day';
}

export function fullVersionLines({ fullVersion, earlierFullVersions, fullDays, daysDone }) {
  return [
    fullVersion && `Full version: ${fullVersion}`,
    ...earlierFullVersions.map((text) => `Earlier full version: ${text}`),
    fullDays > 0 && `Led to the full version on ${fullDays} of ${countOf(daysDone, 'day')}.`,
  ].filter(Boolean);
}
