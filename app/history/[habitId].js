import { useLocalSearchParams } from 'expo-router';
import { lazyScreen } from '../../components/shell/lazyScreen';
import { NotFound } from '../../components/shell/NotFound';
import { useRecords } from '../../context/records';
import { habitById } from '../../utils/records/select';

const VersionHistory = lazyScreen(
  () => import('../../components/history/VersionHistory'),
  'VersionHistory',
);

export default function HistoryRoute() {
  const { habitId } = useLocalSearchParams();
  const habit = useRecords((records) => habitById(records, habitId));
  return habit ? <VersionHistory habit={habit} /> : <NotFound />;
}
