import { memo } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { radius, space } from '../../src/design/metrics';
import { formatDay, formatDayRange } from '../../utils/days/format';
import { comparisonSentence } from '../../utils/minimum/comparison';
import { countOf } from '../../utils/text/words';
import { Card } from '../ui/Card';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { VersionFigures } from './VersionFigures';

const SOURCE_LABELS = { user: 'You', coach_suggestion: 'Coach’s idea' };

/** `entry` and `before` come from `versionStats`. Without `onReuse` there is nothing to press. */
export const VersionRow = memo(function VersionRow({ entry, before, today, isCurrent, onReuse }) {
  const styles = useStyles();
  const { version, firstDay, lastDay, daysDone, fullDays } = entry;
  const { minimumVersion, source, reason } = version;
  const remarks = [
    reason && `“${reason}”`,
    comparisonSentence(before, entry),
    fullDays > 0 && `Led to the full version on ${fullDays} of ${countOf(daysDone, 'day')}.`,
  ].filter(Boolean);

  return (
    <View testID="version-row" style={styles.row}>
      <View style={[styles.dot, isCurrent && styles.currentDot]} />
      <Card style={[styles.card, onReuse && styles.endsInButton]}>
        <View style={styles.heading}>
          <View style={styles.words}>
            <Text variant="section" level={2}>
              {minimumVersion}
            </Text>
            <Text variant="small" tone="muted">
              {isCurrent
                ? `Since ${formatDay(firstDay, today)}`
                : formatDayRange(firstDay, lastDay, today)}
            </Text>
          </View>
          <View style={styles.source}>
            <Text variant="caption">{SOURCE_LABELS[source]}</Text>
          </View>
        </View>
        <VersionFigures entry={entry} />
        {remarks.map((remark) => (
          <Text key={remark} tone="muted">
            {remark}
          </Text>
        ))}
        {onReuse && (
          <Tappable
            testID="use-again"
            aria-label={`Use this again: ${minimumVersion}`}
            onPress={() => onReuse(minimumVersion)}
            style={styles.reuse}
          >
            <Text variant="strong">Use this again</Text>
          </Tappable>
        )}
      </Card>
    </View>
  );
});

const DOT = 10;

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', gap: space.sm, paddingTop: space.md },
  dot: {
    width: DOT,
    height: DOT,
    marginTop: space.xxl,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  currentDot: { backgroundColor: colors.text },
  card: { flex: 1, gap: space.sm },
  endsInButton: { paddingBottom: space.xs },
  // A long minimum takes the whole line, and the source drops below it.
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  words: { maxWidth: '100%' },
  source: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.fill,
  },
  reuse: { alignSelf: 'flex-start', justifyContent: 'center', marginTop: -space.sm },
}));
