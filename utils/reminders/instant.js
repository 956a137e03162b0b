import { offsetMinutes } from '../days/zones.js';
import { DAY_MS } from '../days/arithmetic.js';

const MINUTE_MS = 60_000;

/**
 * When the zone's clocks show `time` ("HH:mm") on `day`. A time that a clock change repeats is
 * taken the first time round, and one that it skips moves on by the length of the gap.
 */
export function instantAt(day, time, zone) {
  const shown = Date.parse(`${day}T${time}:00Z`);
  const before = offsetMinutes(shown - DAY_MS, zone);
  const after = offsetMinutes(shown + DAY_MS, zone);
  const withOffset = (offset) => shown - offset * MINUTE_MS;
  if (before === after) return withOffset(before);

  const isInForce = (offset) => offsetMinutes(withOffset(offset), zone) === offset;
  return withOffset([before, after].find(isInForce) ?? before);
}
