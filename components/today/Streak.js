import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../src/design/metrics';
import { currentStreak, longestStreak } from '../../utils/checkIns/streaks';
import { Text } from '../ui/Text';

/** `isCompact` puts it on one line, to leave room for an insight with a proposal. */
export function Streak({ checkIns, today, isFreshStart, isCompact }) {
  const longest = useMemo(() => longestStreak(checkIns), [checkIns]);
  return (
    <View accessible aria-live="polite" style={[styles.streak, isCompact && styles.compact]}>
      <Text testID="current-streak" variant={isCompact ? 'heading' : 'hero'}>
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
  compact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    alignContent: 'center',
    columnGap: space.sm,
  },
  freshStart: { marginTop: space.lg },
});
