import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { useClock } from '../../context/clock';
import { useRecords } from '../../context/records';
import { quarterHourOf } from '../../utils/days/zones';

/**
 * `read(records, habitId, now)`, for a rule that walks the record. It follows the records only
 * while its screen is in front, so a check-in on Today never pays for it.
 */
export function useCoachReading(read, habitId) {
  const isInFront = useIsFocused();
  const [seen, setSeen] = useState(null);
  const records = useRecords((latest) => (isInFront ? latest : (seen ?? latest)));
  if (records !== seen) setSeen(records);
  const now = useClock(quarterHourOf);
  return useMemo(() => read(records, habitId, now), [read, records, habitId, now]);
}
