import { useRecords, useStoredRecords } from '../../context/records';
import { checkInsOf } from '../../utils/records/select';

/** The habit's check-ins that are stored but do not count yet, in order of date. */
export function useFutureCheckIns(habitId) {
  const stored = useStoredRecords((records) => checkInsOf(records, habitId));
  return stored.slice(useRecords((records) => checkInsOf(records, habitId).length));
}
