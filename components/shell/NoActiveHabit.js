import { router } from 'expo-router';
import { useRecords } from '../../context/records';
import { countOf } from '../../utils/text/words';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { Prompt } from '../ui/Prompt';
import { Screen } from '../ui/Screen';
import { SettingsButton } from './SettingsButton';

/** A tab's content between one habit and the next. */
export function NoActiveHabit({ title }) {
  const hasArchive = useRecords((records) => records.habits.length > 0);
  const ideas = useRecords((records) => records.laterHabits.length);
  const later = ideas > 0 ? ` Your Later list has ${countOf(ideas, 'idea')}.` : '';
  return (
    <Screen
      inTabs
      header={
        <Header title={title}>
          <SettingsButton />
        </Header>
      }
    >
      <Prompt title="Room for the next one" message={`Start it whenever you’re ready.${later}`}>
        <Button
          testID="create-habit"
          label="Create my next habit"
          onPress={() => router.navigate('/habit/new')}
        />
        {hasArchive && (
          <Button
            testID="open-archive"
            kind="plain"
            label="Pick up a past habit"
            onPress={() => router.navigate('/archive')}
          />
        )}
      </Prompt>
    </Screen>
  );
}
