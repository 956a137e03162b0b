import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useDialogs } from '../../context/dialogs';
import { useRecords, useStore } from '../../context/records';
import { receiveReminders } from '../../notifications/delivery';
import { activeHabitOf } from '../../utils/records/select';
import { staleReminderReason } from '../../utils/reminders/stale';
import { useCheckInActions } from '../checkIn/useCheckInActions';
import { goHome } from '../shell/navigation';

const openToday = () => (router.canDismiss() ? goHome() : router.navigate('/'));

/**
 * A tap on a reminder opens Today, and its Done button also checks in for the reminder's day.
 * Returns the props of the CheckInSheet that follows, or null.
 */
export function useReminderAnswers() {
  const store = useStore();
  const { tell } = useDialogs();
  const habit = useRecords(activeHabitOf);
  const { add, sheet } = useCheckInActions(habit, { showsStreak: true });

  const answer = useEffectEvent((done) => {
    openToday();
    if (!done) return;
    const stale = staleReminderReason(store.getState().records, done, Date.now());
    if (stale) tell({ title: 'Nothing recorded', message: stale });
    else add(done.localDate);
  });
  useEffect(() => receiveReminders((done) => answer(done)), []);

  return sheet && { habit, ...sheet };
}
