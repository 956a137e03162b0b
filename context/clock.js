import { useSyncExternalStore } from 'react';
import { watchClock } from '../platform/clock';
import { todayFor } from '../utils/days/habitDays';

/** `select(now)`, kept up to date as time passes. It must return a primitive that rarely changes. */
export const useClock = (select) => useSyncExternalStore(watchClock, () => select(Date.now()));

/** The habit's today, which turns over at midnight and on resume. Null with no habit. */
export const useToday = (habit) => useClock((now) => (habit ? todayFor(habit, now) : null));
