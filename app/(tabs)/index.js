import { NoActiveHabit } from '../../components/shell/NoActiveHabit';
import { Today } from '../../components/today/Today';
import { Welcome } from '../../components/welcome/Welcome';
import { useRecords } from '../../context/records';
import { activeHabitOf } from '../../utils/records/select';

export default function TodayRoute() {
  const habit = useRecords(activeHabitOf);
  const hasHabits = useRecords((records) => records.habits.length > 0);
  if (habit) return <Today key={habit.id} habit={habit} />;
  return hasHabits ? <NoActiveHabit title="Today" /> : <Welcome />;
}
