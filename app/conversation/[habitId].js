import { useLocalSearchParams } from 'expo-router';
import { lazyScreen } from '../../components/shell/lazyScreen';
import { NotFound } from '../../components/shell/NotFound';
import { useRecords } from '../../context/records';
import { hasCoachHistory } from '../../utils/coach/history';
import { habitById } from '../../utils/records/select';

const Coach = lazyScreen(() => import('../../components/coach/Coach'), 'Coach');

/** What the coach said about an archived habit. */
export default function ConversationRoute() {
  const { habitId } = useLocalSearchParams();
  const habit = useRecords(
    (records) => hasCoachHistory(records, habitId) && habitById(records, habitId),
  );
  return habit?.status === 'archived' ? <Coach habit={habit} /> : <NotFound />;
}
