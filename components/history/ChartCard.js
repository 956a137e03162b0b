import { StyleSheet, View } from 'react-native';
import { space } from '../../src/design/metrics';
import { Card } from '../ui/Card';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { DifficultyBars } from './DifficultyBars';

/** `chart` is null until a difficulty has been recorded. */
export function ChartCard({ chart, zoom, isActive }) {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="overline" tone="muted" level={2}>
          {chart ? `Difficulty by ${chart.period}` : 'Difficulty'}
        </Text>
        {chart && zoom && (
          <Tappable testID="chart-zoom" onPress={zoom.toggle} style={styles.zoom}>
            <Text variant="label">{zoom.isOn ? 'Show all' : 'Show recent'}</Text>
          </Tappable>
        )}
      </View>
      {chart ? (
        <DifficultyBars chart={chart} />
      ) : (
        <Text tone="muted">
          {isActive
            ? 'Say how hard it was when you check in, and this will show which size suits you.'
            : 'No difficulty was recorded for this habit.'}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  // The target keeps its full height without pushing the chart down.
  zoom: { justifyContent: 'center', marginVertical: -space.md },
});
