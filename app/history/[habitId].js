import { useLocalSearchParams } from 'expo-router';
import { VersionHistory } from '../../components/history/VersionHistory';
import { NotFound } from '../../components/shell/NotFound';
import { useRecords } from '../../context/records';
import { habitById } from '../../utils/records/select';

export default function HistoryRoute() {
  const { habitId } = useLocalSearchParams();
  const habit = useRecords((records) => habitById(records, habitId));
  return habit ? <VersionHistory habit={habit} /> : <NotFound />;
}
