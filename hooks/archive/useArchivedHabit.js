import { router } from 'expo-router';
import { useState } from 'react';
import { useRecords } from '../../context/records';
import { hasCoachHistory } from '../../utils/coach/history';
import { activeHabitOf, habitById } from '../../utils/records/select';
import { goBack } from '../shell/navigation';
import { useRemoveHabit } from './useRemoveHabit';

export function useArchivedHabit(habitId) {
  const found = useRecords((records) => habitById(records, habitId));
  const hasConversation = useRecords((records) => hasCoachHistory(records, habitId));
  const canResume = useRecords((records) => !activeHabitOf(records));
  const removeHabit = useRemoveHabit();
  const [isRemoving, setIsRemoving] = useState(false);

  async function remove() {
    setIsRemoving(true);
    if (await removeHabit(found)) goBack();
    else setIsRemoving(false);
  }

  const opening = (pathname) => () => router.navigate({ pathname, params: { habitId } });

  return {
    habit: found?.status === 'archived' ? found : null,
    isRemoving,
    openHistory: opening('/history/[habitId]'),
    openConversation: hasConversation ? opening('/conversation/[habitId]') : null,
    resume: canResume ? opening('/habit/resume') : null,
    remove,
  };
}
