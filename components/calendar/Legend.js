import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DIFFICULTIES } from '../../constants/checkIn';
import { useColors } from '../../context/appearance';
import { space } from '../../src/design/metrics';
import { Text } from '../ui/Text';

export const Legend = memo(function Legend() {
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.entry}>
        <Name>Easy</Name>
        {DIFFICULTIES.map((level) => (
          <Swatch key={level} shade={level} />
        ))}
        <Name>Very hard</Name>
      </View>
      <View style={styles.entry}>
        <Swatch shade={0} />
        <Name>Done, not rated</Name>
      </View>
      <Name>• Minimum changed</Name>
    </View>
  );
});

const Name = (props) => <Text variant="caption" tone="muted" {...props} />;

function Swatch({ shade }) {
  return <View style={[styles.swatch, { backgroundColor: useColors().done[shade] }]} />;
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.lg,
    rowGap: space.xs,
    paddingVertical: space.sm,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { width: space.md, height: space.md, borderRadius: space.xs },
});
