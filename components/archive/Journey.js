import { StyleSheet, View } from 'react-native';
import { useJourney } from '../../hooks/archive/useJourney';
import { space } from '../../src/design/metrics';
import { DifficultyBars } from '../history/DifficultyBars';
import { Card } from '../ui/Card';
import { Figure, Figures } from '../ui/Figures';
import { Text } from '../ui/Text';

const inOrder = (steps) => steps.join(' → ');

/** A whole habit on one card: its dates, figures, chart and minimums. */
export function Journey({ habit, title }) {
  const { dates, daysDone, longestStreak, difficulties, chart, minimums } = useJourney(habit);
  return (
    <Card testID="journey" style={styles.card}>
      <View>
        <Text variant="section" level={2}>
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {dates}
        </Text>
      </View>
      {daysDone > 0 && (
        <Figures>
          <Figure value={String(daysDone)} name="days done" nameOfOne="day done" />
          <Figure value={String(longestStreak)} name="longest streak" />
          {chart && <Figure value={inOrder(difficulties)} name="difficulty" />}
        </Figures>
      )}
      {chart && <DifficultyBars chart={chart} caption={`Difficulty by ${chart.period}`} />}
      <View>
        <Text variant="overline" tone="muted">
          Your minimum
        </Text>
        <Text testID="journey-minimums">{inOrder(minimums)}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
