// Facts about the days, weeks or months that a message asks about.
import { DIFFICULTY_LABELS } from '../../constants/checkIn.js';
import { averageDifficulty } from '../checkIns/difficulty.js';
import { checkInsBetween } from '../checkIns/lookup.js';
import { knownTimeOfDay } from '../checkIns/timeOfDay.js';
import { earlierDay, laterDay } from '../days/arithmetic.js';
import { formatDay, formatDayInFull, formatDayRange } from '../days/format.js';
import { activeDaysBetween, todayFor } from '../days/habitDays.js';
import { periodsIn } from '../days/periods.js';
import { checkInsOf, habitById } from '../records/select.js';
import { countOf } from '../text/words.js';
import { atDifficulty, fact, toTenths } from './fact.js';
import { lastSettledDay } from './hints.js';
import { AT_TIME } from './patternDays.js';

const IDS = ['period', 'other-period'];

function dayInWords(day, checkIn, today) {
  const name = day === today ? 'today' : `on ${formatDayInFull(day, today)}`;
  if (!checkIn) return `There is no check-in ${name}.`;
  const { difficulty } = checkIn;
  const time = knownTimeOfDay(checkIn);
  const rating =
    difficulty && `and rated it ${difficulty} (${DIFFICULTY_LABELS[difficulty].toLowerCase()})`;
  return `${[`You checked in ${name}`, AT_TIME[time], rating].filter(Boolean).join(', ')}.`;
}

/** Only the days from the habit's first to the last that is over or done can be counted. */
function periodFact(id, asked, { habit, checkIns, lastDay, today }) {
  const first = laterDay(asked.first, habit.startDate);
  const last = earlierDay(asked.last, lastDay);
  if (first > last) {
    const sentence =
      asked.last < habit.startDate
        ? `That was before you began, on ${formatDay(habit.startDate, today)}.`
        : `There is no check-in yet: ${first === today ? 'today is still open' : 'that is still to come'}.`;
    return fact(id, formatDayRange(asked.first, asked.last, today), sentence, asked);
  }

  const done = checkInsBetween(checkIns, first, last);
  const days = activeDaysBetween(habit, first, last);
  const mean = averageDifficulty(done);
  const range = formatDayRange(first, last, today);
  const data = { first, last, daysDone: done.length, days, averageDifficulty: toTenths(mean) };
  if (days === 0) return fact(id, range, 'The habit was in your archive then.', data);
  if (first === last) return fact(id, range, dayInWords(first, done[0], today), data);
  const share = `${done.length} of ${countOf(days, 'day')}`;
  return fact(
    id,
    `${share}, ${range}`,
    `From ${range} you checked in on ${share}${atDifficulty(mean)}.`,
    data,
  );
}

export function periodFacts(records, habitId, text, now) {
  const habit = habitById(records, habitId);
  const today = todayFor(habit, now);
  const record = {
    habit,
    today,
    checkIns: checkInsOf(records, habitId),
    lastDay: lastSettledDay(records, habitId, now),
  };
  return periodsIn(text, today)
    .slice(0, IDS.length)
    .map((period, index) => periodFact(IDS[index], period, record));
}
