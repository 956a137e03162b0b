import { StyleSheet, View } from 'react-native';
import { space } from '../../src/design/metrics';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { DifficultyBars } from './DifficultyBars';

/** `chart` is null until a difficulty has been recorded. */
export function ChartCard({ chart, zoom, isActive }) {
  return (
    <Card style={styles.card}>
      <Text variant="overline" tone="muted" level={2}>
        {chart ? `Difficulty by ${chart.period}` : 'Difficulty'}
      </Text>
      {chart ? (
        <>
          <DifficultyBars chart={chart} />
          {zoom && <ZoomChoice {...zoom} />}
        </>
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

function ZoomChoice({ days, isZoomed, setIsZoomed }) {
  return (
    <View role="radiogroup" aria-label="Days in the chart" style={styles.zoom}>
      <Chip label="All time" checked={!isZoomed} onPress={() => setIsZoomed(false)} />
      <Chip label={`Last ${days} days`} checked={isZoomed} onPress={() => setIsZoomed(true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  zoom: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
