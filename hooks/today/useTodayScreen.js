import { LATE_NIGHT_ENDS_AT_HOUR } from '../../constants/limits';
import { useClock, useToday } from '../../context/clock';
import { useRecords } from '../../context/records';
import { checkInOn } from '../../utils/checkIns/lookup';
import { addDays } from '../../utils/days/arithmetic';
import { hourAt } from '../../utils/days/zones';
import { checkInsOf, insightOf } from '../../utils/records/select';
import { useCheckInActions } from '../checkIn/useCheckInActions';

export function useTodayScreen(habit) {
  const today = useToday(habit);
  const isLateNight = useClock((now) => hourAt(now, habit.timezone) < LATE_NIGHT_ENDS_AT_HOUR);
  const checkIns = useRecords((records) => checkInsOf(records, habit.id));
  const checkIn = checkInOn(checkIns, today);
  const insight = useRecords((records) => checkIn && insightOf(records, checkIn.id));

  const yesterday = addDays(today, -1);
  const isYesterdayOpen = yesterday >= habit.startDate && !checkInOn(checkIns, yesterday);

  return {
    today,
    checkIns,
    checkIn,
    insight,
    isFreshStart: isYesterdayOpen && !checkIn,
    lateDay: isYesterdayOpen && isLateNight && !checkIn ? yesterday : null,
    actions: useCheckInActions(habit),
  };
}
