import { View } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { radius, space } from '../../src/design/metrics';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

/** One of a few `segments`, each `{ id, label }`. */
export function Segments({ label, segments, current, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isCurrent = segment === current;
        return (
          <Tappable
            key={segment.id}
            testID={`open-${segment.id}`}
            role="tab"
            aria-selected={isCurrent}
            onPress={() => onChange(segment)}
            style={[styles.segment, isCurrent && styles.current]}
          >
            <Text variant="segment" tone={isCurrent ? 'text' : 'muted'}>
              {segment.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: space.xl,
    marginBottom: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  // The border insets the current segment's shape and leaves the whole height as the target.
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 3,
    borderColor: colors.fill,
  },
  current: { backgroundColor: colors.page },
}));
