import { HabitCalendar } from '../../components/calendar/HabitCalendar';
import { NoActiveHabit } from '../../components/shell/NoActiveHabit';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { useRecords } from '../../context/records';
import { activeHabitOf } from '../../utils/records/select';

export default function CalendarRoute() {
  const habit = useRecords(activeHabitOf);
  if (!habit) return <NoActiveHabit title="Calendar" />;
  return (
    <Screen inTabs header={<Header title="Calendar" subtitle={habit.name} />}>
      <HabitCalendar key={habit.id} habit={habit} />
    </Screen>
  );
}
