import { router } from 'expo-router';
import { useState } from 'react';
import { useRecords } from '../context/records';
import { habitById } from '../utils/records/select';
import { goBack } from './navigation';
import { useRemoveHabit } from './useRemoveHabit';

export function useArchivedHabit(habitId) {
  const found = useRecords((records) => habitById(records, habitId));
  const removeHabit = useRemoveHabit();
  const [isRemoving, setIsRemoving] = useState(false);

  async function remove() {
    setIsRemoving(true);
    if (await removeHabit(found)) goBack();
    else setIsRemoving(false);
  }

  return {
    habit: found?.status === 'archived' ? found : null,
    isRemoving,
    openHistory: () => router.navigate({ pathname: '/history/[habitId]', params: { habitId } }),
    remove,
  };
}
