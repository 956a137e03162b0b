import { router } from 'expo-router';
import { useState } from 'react';
import { useToday } from '../../context/clock';
import { useRecords } from '../../context/records';
import { checkInOn } from '../../utils/checkIns/lookup';
import { addMonths, monthOf, weeksOfMonth } from '../../utils/days/arithmetic';
import { checkInsOf, versionsOf } from '../../utils/records/select';

export function useCalendar(habit) {
  const today = useToday(habit);
  const checkIns = useRecords((records) => checkInsOf(records, habit.id));
  const versions = useRecords((records) => versionsOf(records, habit.id));

  // Null follows the latest month, so the calendar turns over with the date.
  const [chosenMonth, setChosenMonth] = useState(null);
  const lastMonth = monthOf(habit.endDate ?? today);
  const month = chosenMonth ?? lastMonth;
  const show = (next) => () => setChosenMonth(next < lastMonth ? next : null);

  const changeDays = new Set(versions.slice(1).map((version) => version.localDate));
  const cellFor = (day) => ({
    day,
    checkIn: checkInOn(checkIns, day),
    isToday: day === today && habit.status === 'active',
    isFuture: day > today,
    minimumChanged: changeDays.has(day),
  });
  const weeks = weeksOfMonth(month).map((week) => week.map((day) => day && cellFor(day)));

  return {
    month,
    weeks,
    daysDone: weeks.flat().filter((cell) => cell?.checkIn).length,
    showPrevious: month > monthOf(habit.startDate) ? show(addMonths(month, -1)) : undefined,
    showNext: month < lastMonth ? show(addMonths(month, 1)) : undefined,
    openDay: (date) =>
      router.navigate({ pathname: '/day/[habitId]/[date]', params: { habitId: habit.id, date } }),
  };
}
