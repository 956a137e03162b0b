import { router } from 'expo-router';
import { useDialogs } from '../../context/dialogs';
import { useRemoveHabit } from '../archive/useRemoveHabit';

export function useHabitMenu(habit) {
  const { choose } = useDialogs();
  const removeHabit = useRemoveHabit();
  const archive = () => router.navigate('/habit/archive');
  const setAside = () => router.navigate('/habit/set-aside');
  const remove = () => removeHabit(habit);

  async function openMenu() {
    const options = [
      { id: 'edit-habit', label: 'Edit habit', act: () => router.navigate('/habit/edit') },
      { id: 'new-habit', label: 'New habit', act: () => router.navigate('/habit/new') },
      { id: 'archive-habit', label: 'It stuck — archive', act: archive },
      { id: 'set-aside', label: 'Set aside', act: setAside },
      { id: 'delete-habit', label: 'Delete habit', kind: 'danger', act: remove },
    ];
    const chosen = await choose({ title: habit.name, options });
    options.find(({ id }) => id === chosen)?.act();
  }

  return { openMenu, archive, setAside, remove };
}
