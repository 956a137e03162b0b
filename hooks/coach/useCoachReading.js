import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { useClock } from '../../context/clock';
import { useRecords, useStore } from '../../context/records';

/** Every zone's midnight falls on a quarter of an hour. */
const STEP_MS = 15 * 60_000;

/**
 * `read(records, habitId, now)`, for a rule that walks the record. It follows the records only
 * while its screen is in front, so a check-in on Today never pays for it.
 */
export function useCoachReading(read, habitId) {
  const isInFront = useIsFocused();
  const [seen, setSeen] = useState(useStore().getState().records);
  const records = useRecords((latest) => (isInFront ? latest : seen));
  if (records !== seen) setSeen(records);
  const now = useClock((instant) => instant - (instant % STEP_MS));
  return useMemo(() => read(records, habitId, now), [read, records, habitId, now]);
}
