// A day is a "YYYY-MM-DD" string and a month is "YYYY-MM". Both sort as text. They are counted on
// the UTC calendar, where every day has the same length, so clock changes cannot affect them.

export const DAY_MS = 86_400_000;

/** Days since 1970-01-01. */
const dayNumber = (day) => Date.parse(day) / DAY_MS;

const dayFromNumber = (number) => new Date(number * DAY_MS).toISOString().slice(0, 10);

export function isDay(value) {
  if (typeof value !== 'string' || !/^\d{4}-\d{2}-\d{2}$/.test(value)) return false;
  const number = dayNumber(value);
  return !Number.isNaN(number) && dayFromNumber(number) === value;
}

export const addDays = (day, count) => dayFromNumber(dayNumber(day) + count);

/** Positive when `to` is later. */
export const daysBetween = (from, to) => dayNumber(to) - dayNumber(from);

export const laterDay = (a, b) => (a > b ? a : b);

export const earlierDay = (a, b) => (a < b ? a : b);

/** `length` consecutive days, oldest first. */
export const daysFrom = (first, length) =>
  Array.from({ length }, (_, index) => addDays(first, index));

/** Monday is 0 and Sunday is 6. */
export const weekdayIndex = (day) => (new Date(day).getUTCDay() + 6) % 7;

export const mondayOf = (day) => addDays(day, -weekdayIndex(day));

export const monthOf = (day) => day.slice(0, 7);

export const yearOf = (dayOrMonth) => dayOrMonth.slice(0, 4);

export function addMonths(month, count) {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + count);
  return date.toISOString().slice(0, 7);
}
