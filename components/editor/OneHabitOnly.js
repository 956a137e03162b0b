import { useHabitMenu } from '../../hooks/today/useHabitMenu';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { Prompt } from '../ui/Prompt';
import { Screen } from '../ui/Screen';

export function OneHabitOnly({ habit }) {
  const { archive, remove } = useHabitMenu(habit);
  return (
    <Screen header={<Header back title="New habit" />}>
      <Prompt
        title="One habit at a time"
        message={`To start another, archive or delete “${habit.name}” first.`}
      >
        <Button testID="archive-habit" label="It stuck — archive" onPress={archive} />
        <Button testID="delete-habit" kind="danger" label="Delete habit" onPress={remove} />
      </Prompt>
    </Screen>
  );
}
