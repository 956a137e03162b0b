import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/appearance';
import { radius, space } from '../../src/design/metrics';
import { Text } from '../ui/Text';

const MIDDLE_TINT = 3;

/** A small bar chart. Each bar has its label and figure above it, so long ones never squeeze it. */
export function Bars({ bars }) {
  const { done } = useColors();
  return (
    <View testID="pattern-chart" style={styles.chart}>
      {bars.map(({ label, figure, share, difficulty = MIDDLE_TINT }) => (
        <View key={label} accessible style={styles.bar}>
          <View style={styles.words}>
            <Text variant="small" style={styles.label}>
              {label}
            </Text>
            <Text variant="label">{figure}</Text>
          </View>
          <View
            style={[styles.length, { width: `${share * 100}%`, backgroundColor: done[difficulty] }]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  bar: { gap: space.xs },
  words: { flexDirection: 'row', gap: space.md },
  label: { flex: 1 },
  length: { height: space.sm, borderRadius: radius.round },
});
