import { useLocalSearchParams } from 'expo-router';
import { HabitEditor } from '../../components/editor/HabitEditor';
import { NotFound } from '../../components/shell/NotFound';
import { useRecords } from '../../context/records';
import { activeHabitOf } from '../../utils/records/select';

/** `minimum` prefills that field. `replyId` prefills it from the proposal on that coach reply. */
export default function EditHabitRoute() {
  const { minimum, replyId } = useLocalSearchParams();
  const habit = useRecords(activeHabitOf);
  if (!habit) return <NotFound />;
  return <HabitEditor key={habit.id} habit={habit} minimum={minimum} replyId={replyId} />;
}
