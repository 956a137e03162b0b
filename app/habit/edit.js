import { useLocalSearchParams } from 'expo-router';
import { HabitEditor } from '../../components/editor/HabitEditor';
import { NotFound } from '../../components/shell/NotFound';
import { useRecords } from '../../context/records';
import { activeHabitOf } from '../../utils/records/select';

/**
 * The minimum is prefilled from the version `versionId`, or the proposal on the reply `replyId`.
 * `size=smaller` offers only its smaller forms.
 */
export default function EditHabitRoute() {
  const { versionId, replyId, size } = useLocalSearchParams();
  const habit = useRecords(activeHabitOf);
  if (!habit) return <NotFound />;
  return (
    <HabitEditor
      key={habit.id}
      habit={habit}
      versionId={versionId}
      replyId={replyId}
      wantsSmaller={size === 'smaller'}
    />
  );
}
