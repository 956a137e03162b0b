import { StyleSheet, View } from 'react-native';
import { DIFFICULTIES } from '../../constants/checkIn';
import { useColors } from '../../context/appearance';
import { space } from '../../src/design/metrics';
import { Line, Rect, Svg } from '../ui/svg';
import { Text } from '../ui/Text';

const PLOT_HEIGHT = 96;
const TICK_HEIGHT = 8;
const UNRATED_HEIGHT = 4;
const BAR_RADIUS = 2;

/** Shares: of its place that a bar fills, and of the chart that a span needs to be named. */
const BAR_SHARE = 0.7;
const NAMED_SHARE = 0.16;

/** More full-height lines than this would hide the bars, so each change keeps only its tick. */
const MOST_LINES = 10;

const percent = (share) => `${(share * 100).toFixed(2)}%`;

/** A picture with one description, so a screen reader is not led through every bar. */
export function DifficultyBars({ chart, caption = chart.dates }) {
  const colors = useColors();
  const { bars, places, spans, summary } = chart;
  const changes = spans.filter((span) => span.from > 0);
  const hasLines = changes.length <= MOST_LINES;

  return (
    <View accessible role="img" aria-label={summary} testID="difficulty-chart">
      {hasLines && <SpanNames spans={spans} />}
      <Svg aria-hidden width="100%" height={PLOT_HEIGHT + TICK_HEIGHT}>
        <Line x1="0" x2="100%" y1={PLOT_HEIGHT} y2={PLOT_HEIGHT} stroke={colors.line} />
        {changes.map(({ from }) => (
          <Line
            key={from}
            x1={percent(from)}
            x2={percent(from)}
            y1={hasLines ? 0 : PLOT_HEIGHT + TICK_HEIGHT / 2}
            y2={PLOT_HEIGHT + TICK_HEIGHT}
            stroke={colors.outline}
            strokeDasharray={hasLines ? '3 3' : undefined}
          />
        ))}
        {bars.map((bar, index) => (
          <Bar key={bar.firstDay} {...bar} from={index / places} width={1 / places} />
        ))}
      </Svg>
      <View style={styles.key}>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
        <Text variant="caption" tone="muted">
          {hasLines ? 'Taller is harder' : 'Taller is harder. Ticks mark changes.'}
        </Text>
      </View>
    </View>
  );
}

function Bar({ daysDone, difficulty, from, width }) {
  const colors = useColors();
  if (daysDone === 0) return null;
  const height = difficulty ? (PLOT_HEIGHT * difficulty) / DIFFICULTIES.length : UNRATED_HEIGHT;
  return (
    <Rect
      x={percent(from + (width * (1 - BAR_SHARE)) / 2)}
      y={PLOT_HEIGHT - height}
      width={percent(width * BAR_SHARE)}
      height={height}
      rx={BAR_RADIUS}
      fill={colors.done[Math.round(difficulty ?? 0)]}
    />
  );
}

function SpanNames({ spans }) {
  return (
    <View style={styles.names}>
      {spans.map(({ version, from, to }) => (
        <View key={from} style={{ width: percent(to - from) }}>
          {to - from >= NAMED_SHARE && (
            <Text variant="caption" tone="muted" numberOfLines={1} style={styles.name}>
              {version.minimumVersion}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', marginBottom: space.xs },
  name: { paddingRight: space.xs },
  key: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    marginTop: space.xs,
  },
});
