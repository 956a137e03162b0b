import { useLocalSearchParams } from 'expo-router';
import { lazyScreen } from '../../components/shell/lazyScreen';

const ArchivedHabit = lazyScreen(
  () => import('../../components/archive/ArchivedHabit'),
  'ArchivedHabit',
);

export default function ArchivedHabitRoute() {
  const { habitId } = useLocalSearchParams();
  return <ArchivedHabit key={habitId} habitId={habitId} />;
}
