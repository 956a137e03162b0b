import { useArchivedHabit } from '../../hooks/archive/useArchivedHabit';
import { endingName } from '../../utils/archive/journey';
import { HabitCalendar } from '../calendar/HabitCalendar';
import { NotFound } from '../shell/NotFound';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Header } from '../ui/Header';
import { Row, RowGroup } from '../ui/Rows';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Journey } from './Journey';

export function ArchivedHabit({ habitId }) {
  const { habit, isRemoving, openHistory, openConversation, resume, remove } =
    useArchivedHabit(habitId);
  if (!habit) return isRemoving ? <Screen /> : <NotFound />;
  return (
    <Screen
      header={<Header back title={habit.name} />}
      footer={resume && <Button testID="resume-habit" label="Pick it up again" onPress={resume} />}
    >
      <Journey habit={habit} title={endingName(habit)} />
      {Boolean(habit.reflection) && (
        <Card>
          <Text variant="overline" tone="muted" level={2}>
            Reflection
          </Text>
          <Text selectable>{habit.reflection}</Text>
        </Card>
      )}
      <HabitCalendar habit={habit} />
      <RowGroup note={!resume && 'You can pick this up again when you have no other habit.'}>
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
