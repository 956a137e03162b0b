import { MAX_LENGTH } from '../../constants/limits.js';
import { versionStats } from '../minimum/versionStats.js';
import { checkInsOf, versionsOf } from '../records/select.js';
import { clip } from '../text/length.js';
import { countOf } from '../text/words.js';
import { fact } from './fact.js';
import { AT_TIME } from './patternDays.js';
import { usualTimeFact } from './recordFacts.js';

/** Each minimum starts from a week half done, so that one lucky day cannot beat a steady month. */
const PRIOR_DAYS = 7;

const shareDone = ({ daysDone, daysCounted }) =>
  (daysDone + PRIOR_DAYS / 2) / (daysCounted + PRIOR_DAYS);

/** The minimum that was done on the largest share of its days. */
function bestMinimum(habit, versions, checkIns) {
  const best = versionStats(habit, versions, checkIns, habit.endDate)
    .filter(({ daysDone }) => daysDone > 0)
    .sort((a, b) => shareDone(a) - shareDone(b))
    .at(-1);
  return best ? clip(best.version.minimumVersion, MAX_LENGTH.minimum) : null;
}

const endOf = ({ endDate, archivedAt }) => `${endDate} ${archivedAt}`;

/** What worked in the last habit to be archived, other than `habitId`. Null when there is none. */
export function earlierHabitFact(records, habitId) {
  const earlier = records.habits.filter(({ id, status }) => id !== habitId && status !== 'active');
  if (earlier.length === 0) return null;
  const habit = earlier.reduce((last, other) => (endOf(other) >= endOf(last) ? other : last));

  const checkIns = checkInsOf(records, habit.id);
  const name = clip(habit.name, MAX_LENGTH.name);
  const minimumVersion = bestMinimum(habit, versionsOf(records, habit.id), checkIns);
  const timeOfDay = usualTimeFact(checkIns)?.data.timeOfDay ?? null;
  const sentence = [
    `Your earlier habit, “${name}”, ${habit.setAside ? 'was set aside' : 'stuck'} after ${countOf(checkIns.length, 'day')} done.`,
    minimumVersion && `The minimum that went best was “${minimumVersion}”.`,
    timeOfDay && `You usually did it ${AT_TIME[timeOfDay]}.`,
  ];
  return fact('earlier-habit', `Earlier habit: ${name}`, sentence.filter(Boolean).join(' '), {
    name,
    ending: habit.setAside ? 'set-aside' : 'stuck',
    daysDone: checkIns.length,
    minimumVersion,
    timeOfDay,
  });
}
