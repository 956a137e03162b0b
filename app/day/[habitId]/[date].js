import { useLocalSearchParams } from 'expo-router';
import { DayDetail } from '../../../components/checkIn/DayDetail';
import { NotFound } from '../../../components/shell/NotFound';
import { useRecords } from '../../../context/records';
import { isDay } from '../../../utils/days/arithmetic';
import { habitById } from '../../../utils/records/select';

export default function DayRoute() {
  const { habitId, date } = useLocalSearchParams();
  const habit = useRecords((records) => habitById(records, habitId));
  return habit && isDay(date) ? <DayDetail habit={habit} day={date} /> : <NotFound />;
}
