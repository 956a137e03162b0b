import { useToday } from '../../context/clock';
import { useRecords, useStoredRecords } from '../../context/records';
import { checkInOn } from '../../utils/checkIns/lookup';
import { versionAtEndOf } from '../../utils/checkIns/version';
import { closedDayReason, wasActiveOn } from '../../utils/days/habitDays';
import { checkInsOf, insightOf, versionsOf } from '../../utils/records/select';
import { useCheckInActions } from './useCheckInActions';

export function useDayDetail(habit, day) {
  const today = useToday(habit);
  const checkIn = useStoredRecords((records) => checkInOn(checkInsOf(records, habit.id), day));
  const insight = useRecords((records) => checkIn && insightOf(records, checkIn.id));
  const versions = useRecords((records) => versionsOf(records, habit.id));
  const isInRecord = day <= today && wasActiveOn(habit, day);

  return {
    today,
    checkIn,
    insight,
    version: checkIn
      ? versions.find(({ id }) => id === checkIn.versionId)
      : isInRecord && versionAtEndOf(versions, day),
    closedReason: closedDayReason(habit, day, today),
    actions: useCheckInActions(habit),
  };
}
