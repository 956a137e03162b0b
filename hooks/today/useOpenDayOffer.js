import { useRecords } from '../../context/records';
import { isBackAfterDaysAway } from '../../utils/checkIns/away';
import { addDays } from '../../utils/days/arithmetic';
import { weekdayName } from '../../utils/days/format';
import { isOpenDay } from '../../utils/days/habitDays';
import { SKIPPED_DAYS } from '../../utils/records/definitions/preferences';
import { checkInsOf, preferenceOf, versionsOf } from '../../utils/records/select';
import { openSmallerForms } from '../editor/openSmallerForms';

const START_SMALLER = {
  testID: 'start-smaller',
  label: 'Start smaller',
  onPress: openSmallerForms,
};

/**
 * The offer to count a day that a zone switch has just skipped, or else an open yesterday. After
 * some days away it also leads to a smaller minimum.
 */
export function useOpenDayOffer(habit, today, count) {
  const checkIns = useRecords((records) => checkInsOf(records, habit.id));
  const version = useRecords((records) => versionsOf(records, habit.id).at(-1));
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
  if (!isOpen(yesterday)) return null;
  return {
    action: counting(yesterday, 'I did it yesterday'),
    secondAction: isBackAfterDaysAway(habit, version, checkIns, today) ? START_SMALLER : null,
  };
}
