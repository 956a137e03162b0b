import { router } from 'expo-router';
import { useMemo } from 'react';
import { useRecords } from '../../context/records';
import { daysBetween } from '../../utils/days/arithmetic';
import { useRemoveHabit } from './useRemoveHabit';

// Reversed first, so that of two that ended on one day the newer habit leads.
const latestFirst = (habits) =>
  [...habits].reverse().sort((a, b) => daysBetween(a.endDate, b.endDate));

export function useArchiveList() {
  const habits = useRecords((records) => records.habits);
  const archived = useMemo(
    () => latestFirst(habits.filter(({ status }) => status === 'archived')),
    [habits],
  );
  return {
    archived,
    open: ({ id }) => router.navigate({ pathname: '/archive/[habitId]', params: { habitId: id } }),
    remove: useRemoveHabit(),
  };
}
