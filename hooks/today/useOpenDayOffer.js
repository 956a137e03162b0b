import { useRecords } from '../../context/records';
import { addDays } from '../../utils/days/arithmetic';
import { weekdayName } from '../../utils/days/format';
import { isOpenDay } from '../../utils/days/habitDays';
import { SKIPPED_DAYS } from '../../utils/records/definitions/preferences';
import { checkInsOf, preferenceOf } from '../../utils/records/select';

/** The offer to count a day that a zone switch has just skipped, or else an open yesterday. */
export function useOpenDayOffer(habit, today, count) {
  const checkIns = useRecords((records) => checkInsOf(records, habit.id));
  const skippedDays = useRecords((records) => preferenceOf(records, SKIPPED_DAYS));
  const yesterday = addDays(today, -1);
  const isOpen = (day) => isOpenDay(habit, checkIns, day, today);
  const counting = (day, label) => ({
    testID: 'count-for-yesterday',
    label,
    onPress: () => count(day),
  });

  const skipped = skippedDays?.includes(yesterday) && skippedDays.find(isOpen);
  if (skipped) {
    return {
      testID: 'skipped-day',
      text: `The time zone switch skipped ${weekdayName(skipped)}.`,
      action: counting(skipped, 'Count it'),
    };
  }
  return isOpen(yesterday) ? { action: counting(yesterday, 'I did it yesterday') } : null;
}
