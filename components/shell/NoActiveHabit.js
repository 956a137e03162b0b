import { router } from 'expo-router';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { Prompt } from '../ui/Prompt';
import { Screen } from '../ui/Screen';
import { SettingsButton } from './SettingsButton';

/** A tab's content between one habit and the next. */
export function NoActiveHabit({ title }) {
  return (
    <Screen
      inTabs
      header={
        <Header title={title}>
          <SettingsButton />
        </Header>
      }
    >
      <Prompt title="Room for the next one" message="Start it whenever you’re ready.">
        <Button
          testID="create-habit"
          label="Create my next habit"
          onPress={() => router.navigate('/habit/new')}
        />
      </Prompt>
    </Screen>
  );
}
