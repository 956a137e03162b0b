// Turns instants (epoch milliseconds) into wall-clock time in an IANA zone.

const MINUTE_MS = 60_000;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** Kiritimati's, where each day begins first. */
const GREATEST_OFFSET_MS = 14 * 60 * MINUTE_MS;

const formatters = new Map();

function createFormatter(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    // Hermes rejects some valid zones, such as Europe/Kyiv. Those follow the device.
    return null;
  }
}

/** Minutes by which the zone's clocks are ahead of UTC at `instant`. */
export function offsetMinutes(instant, zone) {
  if (!formatters.has(zone)) formatters.set(zone, createFormatter(zone));
  const formatter = formatters.get(zone);
  if (!formatter) return 0 - new Date(instant).getTimezoneOffset();

  const [month, day, year, hour, minute] = formatter.format(instant).match(/\d+/g).map(Number);
  const shown = Date.UTC(year, month - 1, day, hour % 24, minute);
  return shown / MINUTE_MS - Math.floor(instant / MINUTE_MS);
}

const wallClock = (instant, zone) => new Date(instant + offsetMinutes(instant, zone) * MINUTE_MS);

export const dayAt = (instant, zone) => wallClock(instant, zone).toISOString().slice(0, 10);

/** No zone explains a date after this one. */
export const latestDayAnywhere = (instant) =>
  new Date(instant + GREATEST_OFFSET_MS).toISOString().slice(0, 10);

/** The start of the instant's quarter of an hour, within which no zone's date changes. */
export const quarterHourOf = (instant) => instant - (instant % QUARTER_HOUR_MS);

export const showSameTime = (instant, zone, other) =>
  zone === other || offsetMinutes(instant, zone) === offsetMinutes(instant, other);

/** "Los Angeles" for America/Los_Angeles. */
export const placeOf = (zone) => zone.split('/').at(-1).replaceAll('_', ' ');

export function timeOfDayAt(instant, zone) {
  const hour = wallClock(instant, zone).getUTCHours();
  if (hour < 5 || hour >= 21) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

/** True for "HH:mm" on a 24-hour clock. */
export const isClockTime = (text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
