import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useRecords } from '../context/records';
import { useClock } from './useClock';

/** Every zone's midnight falls on a quarter of an hour. */
const STEP_MS = 15 * 60_000;

/**
 * `read(records, habitId, now)`, for a rule that walks the record. It is null while another
 * screen is in front, so a check-in on Today never pays for it.
 */
export function useCoachReading(read, habitId) {
  const isInFront = useIsFocused();
  const records = useRecords((all) => (isInFront ? all : null));
  const now = useClock((instant) => instant - (instant % STEP_MS));
  return useMemo(
    () => (records ? read(records, habitId, now) : null),
    [read, records, habitId, now],
  );
}
