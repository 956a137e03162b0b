import { getCalendars, Weekday } from 'expo-localization';

/** The day on which the user's calendars start a week. Monday is 0 and Sunday is 6. */
export const firstWeekday = () =>
  ((getCalendars()[0]?.firstWeekday ?? Weekday.MONDAY) - Weekday.MONDAY + 7) % 7;
