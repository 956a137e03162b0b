import { MAX_LENGTH } from '../../constants/limits';
import { useArchiveStep } from '../../hooks/archive/useArchiveStep';
import { goBack } from '../../hooks/shell/navigation';
import { NotFound } from '../shell/NotFound';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { HabitSummary } from './HabitSummary';

/** The confirm step between the active habit and the next one. */
export function ArchiveStep() {
  const { habit, reflection, setReflection, archive } = useArchiveStep();
  if (!habit) return <NotFound />;
  return (
    <Screen
      header={<Header back title="It stuck" />}
      footer={
        <>
          <Button testID="confirm" label="Archive" onPress={archive} />
          <Button testID="cancel" kind="plain" label="Not yet" onPress={goBack} />
        </>
      }
    >
      <Card>
        <Text variant="section">{habit.name}</Text>
        <HabitSummary habit={habit} />
      </Card>
      <Field
        testID="reflection-input"
        label="Reflection"
        optional
        multiline
        placeholder="What made it stick?"
        limit={MAX_LENGTH.reflection}
        value={reflection}
        onChangeText={setReflection}
      />
      <Text tone="muted">
        Archiving makes room for your next habit. This one’s calendar and notes stay in the Archive,
        where they can be read but no longer changed.
      </Text>
    </Screen>
  );
}
