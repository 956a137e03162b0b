import { useRecords } from '../../context/records';
import { fullVersionOn } from '../../utils/checkIns/version';
import { versionsOf } from '../../utils/records/select';

/** The full version on a check-in's day, or null. */
export const useFullVersion = (habit, checkIn) =>
  useRecords((records) => fullVersionOn(checkIn, habit, versionsOf(records, habit.id)));
