import { getCalendars } from 'expo-localization';

const TWELVE_HOUR = { hour: 'numeric', minute: '2-digit' };

/** "HH:mm" as a date. Today will not do, since a clock change can take an hour out of it. */
export const dateAt = (time) => new Date(`2025-01-15T${time}:00`);

export const uses24Hours = () => Boolean(getCalendars()[0]?.uses24hourClock);

/** "HH:mm" as the device's clock would show it. */
export const shownTime = (time) =>
  uses24Hours() ? time : dateAt(time).toLocaleTimeString('en-US', TWELVE_HOUR);
