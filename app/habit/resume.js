import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { HabitEditor } from '../../components/editor/HabitEditor';
import { NotFound } from '../../components/shell/NotFound';
import { useStore } from '../../context/records';
import { activeHabitOf, habitById } from '../../utils/records/select';

export default function ResumeHabitRoute() {
  const { habitId } = useLocalSearchParams();
  // Held from the start, so that the editor stays as it is once it has made the habit active.
  const [records] = useState(useStore().getState().records);
  const habit = habitById(records, habitId);
  if (habit?.status !== 'archived') return <NotFound />;
  if (activeHabitOf(records)) return <Redirect href="/habit/new" />;
  return <HabitEditor key={habit.id} habit={habit} />;
}
