// Facts about the minimum: how its versions went, and what came of the coach's proposals.
import { MAX_LENGTH } from '../../constants/limits.js';
import { averageDifficulty } from '../checkIns/difficulty.js';
import { formatDay, formatDayRange } from '../days/format.js';
import { dayAt } from '../days/zones.js';
import { versionStats } from '../minimum/versionStats.js';
import { clip, shorten } from '../text/length.js';
import { countOf } from '../text/words.js';
import { atDifficulty, fact, toTenths } from './fact.js';

const VERSION_IDS = ['minimum-current', 'minimum-previous', 'minimum-earlier'];
const DECISIONS_KEPT = 2;
const QUOTE_IN_LABEL = 30;

function periodOf({ firstDay, lastDay, hasDays }, minimum, isCurrent, today) {
  if (!hasDays) return `Your minimum is now “${minimum}”`;
  return isCurrent
    ? `Your minimum has been “${minimum}” since ${formatDay(firstDay, today)}`
    : `Your minimum was “${minimum}” (${formatDayRange(firstDay, lastDay, today)})`;
}

function versionFact(stats, index, today) {
  const { version, daysDone, fullDays } = stats;
  const minimumVersion = clip(version.minimumVersion, MAX_LENGTH.minimum);
  const period = periodOf(stats, minimumVersion, index === 0, today);
  const done = `${countOf(daysDone, 'day')} done`;
  const full = fullDays > 0 ? ` You did the full version on ${fullDays} of them.` : '';
  return fact(
    VERSION_IDS[index],
    `${done} at “${shorten(minimumVersion, QUOTE_IN_LABEL)}”`,
    `${period}: ${done}${atDifficulty(stats.averageDifficulty)}.${full}`,
    {
      minimumVersion,
      daysDone,
      daysPerWeek: toTenths(stats.daysPerWeek),
      averageDifficulty: toTenths(stats.averageDifficulty),
      fullDays,
      source: version.source,
    },
  );
}

/** The current version and the latest that had a day, newest first. */
export const versionFacts = (habit, versions, checkIns, today) =>
  versionStats(habit, versions, checkIns, today)
    .filter((stats, index) => stats.hasDays || index === versions.length - 1)
    .slice(-VERSION_IDS.length)
    .reverse()
    .map((stats, index) => versionFact(stats, index, today));

/** The check-ins that a decision led to: under the next version, or the one that was kept. */
function checkInsAfter({ outcome, versionId, decidedAt }, versions, checkIns) {
  if (outcome === 'applied') {
    const next = versions.find((_, index) => versions[index - 1]?.id === versionId);
    return checkIns.filter((checkIn) => checkIn.versionId === next?.id);
  }
  const decided = Date.parse(decidedAt);
  return checkIns.filter(
    (checkIn) => checkIn.versionId === versionId && Date.parse(checkIn.createdAt) > decided,
  );
}

/** `decisions` are latest first. */
export const decisionFacts = (decisions, habit, versions, checkIns, today) =>
  decisions.slice(0, DECISIONS_KEPT).map((decision, index) => {
    const { type, outcome } = decision;
    const day = formatDay(dayAt(Date.parse(decision.decidedAt), habit.timezone), today);
    const size = type === 'shrink' ? 'smaller' : 'larger';
    const choice =
      outcome === 'applied' ? `Chose a ${size} minimum` : `Said “not now” to a ${size} minimum`;
    const after = checkInsAfter(decision, versions, checkIns);
    const mean = averageDifficulty(after);
    const followed =
      after.length > 0
        ? ` ${countOf(after.length, 'check-in')} followed${atDifficulty(mean)}.`
        : '';
    return fact(
      `decision-${index + 1}`,
      `${choice}, ${day}`,
      `On ${day} the coach suggested a ${size} minimum, and you ${outcome === 'applied' ? 'took it' : 'kept yours'}.${followed}`,
      { type, outcome, daysDone: after.length, averageDifficulty: toTenths(mean) },
    );
  });
