// Facts for chat about days, weeks and months: those that the message names, and the usual ones.
import { DIFFICULTY_LABELS } from '../../constants/checkIn.js';
import { averageDifficulty } from '../checkIns/difficulty.js';
import { checkInOn, checkInsBetween } from '../checkIns/lookup.js';
import { knownTimeOfDay } from '../checkIns/timeOfDay.js';
import { addDays, daysFrom, earlierDay, laterDay, weekdayIndex } from '../days/arithmetic.js';
import { formatDay, formatDayInFull, formatDayRange, WEEKDAYS } from '../days/format.js';
import { activeDaysBetween, todayFor, wasActiveOn } from '../days/habitDays.js';
import { periodsIn } from '../days/periods.js';
import { checkInsOf, habitById } from '../records/select.js';
import { countOf } from '../text/words.js';
import { atDifficulty, fact, toTenths } from './fact.js';
import { lastSettledDay } from './hints.js';
import { AT_TIME } from './patternDays.js';

const NAMED_IDS = ['period', 'other-period'];
const USUAL_IDS = ['this-week', 'last-week', 'this-month'];
const WEEKS_BY_WEEKDAY = { least: 2, most: 12 };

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

function weekdaysFact({ habit, checkIns, lastDay }) {
  const length = WEEKS_BY_WEEKDAY.most * 7;
  const days = daysFrom(addDays(lastDay, 1 - length), length).filter((day) =>
    wasActiveOn(habit, day),
  );
  if (days.length < WEEKS_BY_WEEKDAY.least * 7) return null;
  const shares = WEEKDAYS.map((name) => ({ name, days: 0, done: 0 }));
  for (const day of days) {
    const share = shares[weekdayIndex(day)];
    share.days += 1;
    if (checkInOn(checkIns, day)) share.done += 1;
  }
  const data = Object.fromEntries(
    shares.map((share) => [share.name, `${share.done} of ${share.days}`]),
  );
  const listed = WEEKDAYS.map((name) => `${data[name]} ${name}s`).join(', ');
  return fact('weekdays', 'By weekday', `In recent weeks you checked in on ${listed}.`, data);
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
  const named = periodsIn(text, today)
    .slice(0, NAMED_IDS.length)
    .map((period, index) => periodFact(NAMED_IDS[index], period, record));
  const usual = USUAL_IDS.map((id) =>
    periodFact(id, periodsIn(id.replace('-', ' '), today)[0], record),
  );
  return [...named, ...usual.filter(({ data }) => data.days > 0), weekdaysFact(record)].filter(
    Boolean,
  );
}
