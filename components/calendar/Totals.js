import { StyleSheet, View } from 'react-native';
import { space } from '../../src/design/metrics';
import { Text } from '../ui/Text';

export function Totals({ figures }) {
  if (figures.length === 0) return null;
  return (
    <View testID="calendar-totals" style={styles.totals}>
      {figures.map(({ value, name }, place) => (
        <View key={place} accessible style={styles.figure}>
          <Text variant="heading" centered>
            {value}
          </Text>
          <Text variant="caption" tone="muted" centered>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.sm },
  figure: { flexGrow: 1, flexShrink: 1 },
});
