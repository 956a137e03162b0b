import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useToday } from '../../context/clock';
import { useRecords, useStoredRecords } from '../../context/records';
import { firstWeekday } from '../../platform/week';
import { monthOf, yearOf } from '../../utils/days/arithmetic';
import { monthsBeside, yearsOfCalendar } from '../../utils/days/months';
import { checkInsOf, versionsOf } from '../../utils/records/select';

/** The month that is shown and, while it is open in the month's place, the `year`. */
export function useCalendar(habit) {
  const today = useToday(habit);
  // A check-in that is dated in the future is shown too, so that it can be opened and deleted.
  const stored = useStoredRecords((records) => checkInsOf(records, habit.id));
  const counted = useRecords((records) => checkInsOf(records, habit.id));
  const versions = useRecords((records) => versionsOf(records, habit.id));
  const [firstColumn] = useState(firstWeekday);

  // Null follows the latest month, so the calendar turns over with the date.
  const [chosenMonth, setChosenMonth] = useState(null);
  const [year, setYear] = useState(null);
  // Leaving closes the year, so the calendar always opens on days.
  useFocusEffect(useCallback(() => () => setYear(null), []));

  const firstMonth = monthOf(habit.startDate);
  const lastMonth = monthOf(habit.endDate ?? today);
  const month = chosenMonth ?? lastMonth;
  const years = year ? yearsOfCalendar(firstMonth, lastMonth, stored) : [];
  const { previous, next } = year
    ? {
        previous: years.findLast((other) => other < year),
        next: years.find((other) => other > year),
      }
    : monthsBeside(month, firstMonth, lastMonth, stored);

  function showMonth(other) {
    setChosenMonth(other === lastMonth ? null : other);
    setYear(null);
  }
  const show = year ? setYear : showMonth;

  return {
    record: { habit, today, stored, counted, versions, firstColumn },
    month,
    year,
    years,
    showPrevious: previous && (() => show(previous)),
    showNext: next && (() => show(next)),
    showMonth,
    showYear: setYear,
    toggleYear: () => setYear(year ? null : yearOf(month)),
  };
}
