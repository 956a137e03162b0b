import { memo } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { radius, space } from '../../src/design/metrics';
import { datesOf, fullVersionLines } from '../../utils/minimum/versionWording';
import { Card } from '../ui/Card';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { VersionFigures } from './VersionFigures';

const SOURCE_LABELS = { user: 'You', coach_suggestion: 'Coach’s idea' };

/** `entry` comes from `versionStats`. Without `onReuse` there is nothing to press. */
export const VersionRow = memo(function VersionRow({
  entry,
  comparison,
  today,
  isCurrent,
  onReuse,
}) {
  const styles = useStyles();
  const { id, minimumVersion, source, reason } = entry.version;
  const remarks = [reason && `“${reason}”`, comparison, ...fullVersionLines(entry)].filter(Boolean);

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
              {datesOf(entry, isCurrent, today)}
            </Text>
          </View>
          <View style={styles.source}>
            <Text variant="caption">{SOURCE_LABELS[source]}</Text>
          </View>
        </View>
        {(entry.hasDays || isCurrent) && <VersionFigures entry={entry} />}
        {remarks.map((remark) => (
          <Text key={remark} tone="muted">
            {remark}
          </Text>
        ))}
        {onReuse && (
          <Tappable
            testID="use-again"
            aria-label={`Use this again: ${minimumVersion}`}
            onPress={() => onReuse(id)}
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
