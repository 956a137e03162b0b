import { StyleSheet, View } from 'react-native';
import { space } from '../../src/design/metrics';
import { Text } from './Text';

/** A row of Figure that wraps. */
export function Figures({ children }) {
  return <View style={styles.figures}>{children}</View>;
}

export function Figure({ value, name, nameOfOne = name }) {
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
