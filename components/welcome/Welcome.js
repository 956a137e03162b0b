import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/appearance';
import { useBackup } from '../../hooks/settings/useBackup';
import { column, radius, space } from '../../src/design/metrics';
import { SettingsButton } from '../shell/SettingsButton';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

// A week as the app draws it, with one empty place, because that is a good week too.
const WEEK = [3, 2, 4, null, 2, 1, 3];

export function Welcome() {
  const colors = useColors();
  const { restoreFromFile } = useBackup();
  return (
    <Screen
      header={
        <View style={styles.corner}>
          <SettingsButton />
        </View>
      }
      footer={
        <>
          <Button
            testID="create-habit"
            label="Create my habit"
            onPress={() => router.navigate('/habit/new')}
          />
          <Button
            testID="restore"
            kind="plain"
            label="Restore from an export"
            onPress={restoreFromFile}
          />
        </>
      }
    >
      <View style={styles.pitch}>
        <View style={styles.week}>
          {WEEK.map((shade, index) => (
            <View key={index} style={[styles.day, { backgroundColor: colors.done[shade] }]} />
          ))}
        </View>
        <Text variant="title" level={1}>
          One habit at a time.
        </Text>
        <Text variant="input" tone="muted">
          Pick one thing, make it small enough to do on a bad day, and check in with a tap.
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  corner: { ...column, alignItems: 'flex-end', padding: space.md },
  pitch: { flexGrow: 1, justifyContent: 'center', gap: space.md },
  week: { flexDirection: 'row', gap: space.sm, marginBottom: space.xl },
  day: { flex: 1, aspectRatio: 1, borderRadius: radius.control },
});
