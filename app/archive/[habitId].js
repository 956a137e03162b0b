import { useLocalSearchParams } from 'expo-router';
import { ArchivedHabit } from '../../components/archive/ArchivedHabit';

export default function ArchivedHabitRoute() {
  const { habitId } = useLocalSearchParams();
  return <ArchivedHabit key={habitId} habitId={habitId} />;
}
