import { useArchivedHabit } from '../../hooks/archive/useArchivedHabit';
import { HabitCalendar } from '../calendar/HabitCalendar';
import { NotFound } from '../shell/NotFound';
import { Card } from '../ui/Card';
import { Header } from '../ui/Header';
import { Row, RowGroup } from '../ui/Rows';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { HabitSummary } from './HabitSummary';

export function ArchivedHabit({ habitId }) {
  const { habit, isRemoving, openHistory, openConversation, remove } = useArchivedHabit(habitId);
  if (!habit) return isRemoving ? <Screen /> : <NotFound />;
  return (
    <Screen header={<Header back title={habit.name} />}>
      <Card>
        <Text variant="overline" tone="muted" level={2}>
          Archived
        </Text>
        <HabitSummary habit={habit} />
      </Card>
      {Boolean(habit.reflection) && (
        <Card>
          <Text variant="overline" tone="muted" level={2}>
            Reflection
          </Text>
          <Text selectable>{habit.reflection}</Text>
        </Card>
      )}
      <HabitCalendar habit={habit} />
      <RowGroup>
        <Row
          testID="open-history"
          label="History of your minimum"
          detail={habit.minimumVersion}
          onPress={openHistory}
        />
        {openConversation && (
          <Row testID="open-conversation" label="What the coach said" onPress={openConversation} />
        )}
        <Row testID="delete-habit" tone="danger" label="Delete habit" onPress={remove} />
      </RowGroup>
    </Screen>
  );
}
