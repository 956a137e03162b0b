// Facts that let an insight look further back than the check-ins that are sent with it.
import { checkInOn } from '../checkIns/lookup.js';
import { addDays } from '../days/arithmetic.js';
import { weekdayName } from '../days/format.js';
import { checkInsOf, habitById } from '../records/select.js';
import { fact } from './fact.js';
import { shareOf, stretchInWords, stretchOf } from './stretch.js';

const MONTH = 30;
const LEAST_WEEKS_RUNNING = 4;

function weekdayRunFact(checkIns, day) {
  let count = 0;
  while (checkInOn(checkIns, addDays(day, -7 * count))) count += 1;
  if (count < LEAST_WEEKS_RUNNING) return null;
  const weekdays = `${count} ${weekdayName(day)}s`;
  return fact('weekday-run', weekdays, `You have done it on each of the last ${weekdays}.`, {
    count,
  });
}

export function longViewFacts(records, { habitId, localDate }) {
  const { startDate } = habitById(records, habitId);
  const month = stretchOf(records, habitId, addDays(localDate, 1 - MONTH), localDate);
  const firstWeek = stretchOf(records, habitId, startDate, addDays(startDate, 6));
  const about = (id, when, stretch) =>
    month.days === MONTH &&
    fact(id, shareOf(stretch), `${when} you checked in on ${stretchInWords(stretch)}.`, stretch);
  return [
    weekdayRunFact(checkInsOf(records, habitId), localDate),
    about('past-month', 'Over the past month', month),
    about('first-week', 'In your first week', firstWeek),
  ].filter(Boolean);
}
