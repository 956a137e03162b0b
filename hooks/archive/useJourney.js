import { useMemo } from 'react';
import { useClock } from '../../context/clock';
import { useRecords } from '../../context/records';
import { journeyOf } from '../../utils/archive/journey';
import { lastDayOf } from '../../utils/days/habitDays';
import { checkInsOf, versionsOf } from '../../utils/records/select';

export function useJourney(habit) {
  const versions = useRecords((records) => versionsOf(records, habit.id));
  const checkIns = useRecords((records) => checkInsOf(records, habit.id));
  const lastDay = useClock((now) => lastDayOf(habit, now));
  return useMemo(
    () => journeyOf(habit, versions, checkIns, lastDay),
    [habit, versions, checkIns, lastDay],
  );
}
