import { addDays, daysBetween } from '../../../utils/days/arithmetic.js';
import { dayOfMonth, WEEKDAYS } from '../../../utils/days/format.js';
import { numbersIn } from './numbers.js';

const isNumber = (value) => typeof value === 'number';

/** Each `[part, whole]` that a fact gives, and the rest of that whole. */
function sharesOf(facts) {
  return facts
    .flatMap(({ data }) => [
      [data.daysDone, data.days],
      [data.otherDaysDone, data.otherDays],
      [data.count, data.checkIns],
      [data.fullDays, data.daysDone],
      [data.days, data.days + data.otherDays],
      ...WEEKDAYS.flatMap((name) => (data[name] ? [numbersIn(String(data[name]))] : [])),
    ])
    .filter((share) => share.every(Number.isFinite))
    .flatMap(([part, whole]) => [
      [part, whole],
      [whole - part, whole],
    ]);
}

/** "10 of the last 12 days", for each stretch that the check-ins cover. */
function recentSharesOf(checkIns, today) {
  if (!today || checkIns.length === 0) return [];
  const lastDay = checkIns.at(-1).localDate === today ? today : addDays(today, -1);
  const ages = checkIns.map(({ localDate }) => daysBetween(localDate, lastDay));
  return [7, 10, 14]
    .filter((days) => days <= ages[0] + 1)
    .map((days) => [ages.filter((age) => age < days).length, days]);
}

/** The figures that a request supports, sorted by what they measure. */
export function knownFigures(body) {
  const { facts, habit, hints } = body;
  const checkIns = [...body.checkIns, ...(body.checkIn ? [body.checkIn] : [])];
  const dataOf = (id) => facts.find((fact) => fact.id === id)?.data ?? {};
  const fields = (...names) =>
    facts.flatMap(({ data }) => names.map((name) => data[name])).filter(isNumber);
  const shares = [...sharesOf(facts), ...recentSharesOf(checkIns, body.today)];
  const averages = fields('average', 'otherAverage', 'averageDifficulty');
  const spansOf = (unitDays) =>
    [dataOf('total').days, hints?.daysOnMinimum, hints?.streak]
      .filter(isNumber)
      .flatMap((days) => [Math.floor(days / unitDays), Math.ceil(days / unitDays)]);

  const said = [
    body.text,
    ...(body.messages ?? []).filter(({ role }) => role === 'user').map(({ text }) => text),
    ...[...checkIns, ...(body.askedNotes ?? [])].map(({ note }) => note),
    ...body.memories,
  ];
  const minimums = [
    ...Object.values(habit ?? {}),
    ...facts.map(({ data }) => data.minimumVersion),
    ...(body.messages ?? []).map(({ proposal }) => proposal?.minimumVersion),
  ];
  const numbersOf = (texts) => texts.filter((text) => typeof text === 'string').flatMap(numbersIn);

  return {
    currentStreak: [dataOf('streak').days, hints?.streak].filter(isNumber),
    longestStreak: [dataOf('longest-streak').days].filter(isNumber),
    averages: [...averages, hints?.averageDifficulty].filter(isNumber),
    gaps: averages.flatMap((first) => averages.map((second) => Math.abs(first - second))),
    ratings: checkIns.map(({ difficulty }) => difficulty).filter(isNumber),
    shares,
    percentages: shares.map(([part, whole]) => (100 * part) / whole),
    counts: [
      ...fields('days', 'otherDays', 'daysDone', 'daysPerWeek', 'daysSinceLast', 'checkIns'),
      ...shares.flat(),
      ...[hints?.missedDays, hints?.daysOnMinimum, hints?.streak].filter(isNumber),
    ],
    spans: { week: spansOf(7), month: spansOf(30), year: spansOf(365) },
    dates: checkIns.map(({ localDate }) => dayOfMonth(localDate)),
    inFacts: numbersOf(facts.map(({ sentence }) => sentence)),
    ofHabit: numbersOf(minimums),
    said: numbersOf(said),
  };
}
