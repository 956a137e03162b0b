import { useToday } from '../../context/clock';
import { useRecords } from '../../context/records';
import { checkInOn } from '../../utils/checkIns/lookup';
import { addDays } from '../../utils/days/arithmetic';
import { isOpenDay } from '../../utils/days/habitDays';
import { dayAt } from '../../utils/days/zones';
import { checkInsOf, insightOf, planTextOf } from '../../utils/records/select';
import { useCheckInActions } from '../checkIn/useCheckInActions';
import { useOffer } from './useOffer';

export function useTodayScreen(habit) {
  const today = useToday(habit);
  const checkIns = useRecords((records) => checkInsOf(records, habit.id));
  const checkIn = checkInOn(checkIns, today);
  const insight = useRecords((records) => checkIn && insightOf(records, checkIn.id));
  const actions = useCheckInActions(habit, { showsStreak: true });

  return {
    today,
    plan: useRecords((records) => planTextOf(records, habit.id)),
    checkIns,
    checkIn,
    insight,
    // Today's note, and yesterday's if that day was counted today, once the sheet has closed.
    freshNotes: actions.sheet
      ? []
      : checkIns
          .slice(-2)
          .filter(
            ({ note, createdAt }) => note && dayAt(Date.parse(createdAt), habit.timezone) >= today,
          ),
    isFreshStart: !checkIn && isOpenDay(habit, checkIns, addDays(today, -1), today),
    offer: useOffer(habit, today, actions.add),
    actions,
  };
}
