import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../src/design/metrics';
import { currentStreak, longestStreak } from '../../utils/checkIns/streaks';
import { Text } from '../ui/Text';

export function Streak({ checkIns, today, isFreshStart }) {
  const longest = useMemo(() => longestStreak(checkIns), [checkIns]);
  return (
    <View accessible aria-live="polite" style={styles.streak}>
      <Text testID="current-streak" variant="hero">
        {currentStreak(checkIns, today)}
      </Text>
      <Text>day streak</Text>
      <Text tone="muted">
        {'Longest '}
        <Text testID="longest-streak" tone="muted">
          {longest}
        </Text>
      </Text>
      {isFreshStart && (
        <Text variant="strong" style={styles.freshStart}>
          New day, fresh start.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  streak: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  freshStart: { marginTop: space.lg },
});
