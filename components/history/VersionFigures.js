import { StyleSheet, View } from 'react-native';
import { space } from '../../src/design/metrics';
import { formatDaysPerWeek, formatDifficulty } from '../../utils/minimum/comparison';
import { Text } from '../ui/Text';

/** A figure that has too little behind it is left out, since a dash would read as a gap. */
export function VersionFigures({ entry: { daysDone, daysPerWeek, averageDifficulty } }) {
  return (
    <View style={styles.figures}>
      <Figure value={String(daysDone)} name="days done" nameOfOne="day done" />
      {daysPerWeek !== null && (
        <Figure value={formatDaysPerWeek(daysPerWeek)} name="days a week" nameOfOne="day a week" />
      )}
      {averageDifficulty !== null && (
        <Figure value={formatDifficulty(averageDifficulty)} name="difficulty" />
      )}
    </View>
  );
}

function Figure({ value, name, nameOfOne }) {
  return (
    <View accessible>
      <Text variant="section">{value}</Text>
      <Text variant="caption" tone="muted">
        {value === '1' ? nameOfOne : name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xl,
    rowGap: space.sm,
    marginVertical: space.xs,
  },
});
