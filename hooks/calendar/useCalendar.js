import { useState } from 'react';
import { useToday } from '../../context/clock';
import { useRecords, useStoredRecords } from '../../context/records';
import { firstWeekday } from '../../platform/week';
import { checkInOn } from '../../utils/checkIns/lookup';
import { monthOf, weeksOfMonth } from '../../utils/days/arithmetic';
import { monthsBeside } from '../../utils/days/months';
import { checkInsOf, versionsOf } from '../../utils/records/select';
import { openDay } from './openDay';

export function useCalendar(habit) {
  const today = useToday(habit);
  // A check-in that is dated in the future is shown too, so that it can be opened and deleted.
  const checkIns = useStoredRecords((records) => checkInsOf(records, habit.id));
  const versions = useRecords((records) => versionsOf(records, habit.id));
  const [firstColumn] = useState(firstWeekday);

  // Null follows the latest month, so the calendar turns over with the date.
  const [chosenMonth, setChosenMonth] = useState(null);
  const lastDay = habit.endDate ?? today;
  const lastMonth = monthOf(lastDay);
  const month = chosenMonth ?? lastMonth;
  const { previous, next } = monthsBeside(month, monthOf(habit.startDate), lastMonth, checkIns);
  const show = (other) => () => setChosenMonth(other === lastMonth ? null : other);

  const changeDays = new Set(versions.slice(1).map((version) => version.localDate));
  const cellFor = (day) => ({
    day,
    checkIn: checkInOn(checkIns, day),
    isToday: day === today && habit.status === 'active',
    isFuture: day > today,
    minimumChanged: changeDays.has(day),
  });
  const weeks = weeksOfMonth(month, firstColumn).map((week) =>
    week.map((day) => day && cellFor(day)),
  );

  return {
    month,
    firstColumn,
    weeks,
    daysDone: weeks.flat().filter((cell) => cell?.checkIn && cell.day <= lastDay).length,
    showPrevious: previous && show(previous),
    showNext: next && show(next),
    openDay: (day) => openDay(habit.id, day),
  };
}
