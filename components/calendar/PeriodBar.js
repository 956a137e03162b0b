import { StyleSheet, View } from 'react-native';
import { space } from '../../src/design/metrics';
import { GlyphButton } from '../ui/GlyphButton';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

const TITLE_ACTIONS = {
  month: { testID: 'open-year', action: 'show the year' },
  year: { testID: 'close-year', action: 'back to the month' },
};

/** The calendar's title between its arrows. `unit` is "month" or "year". */
export function PeriodBar({ unit, title, titleRef, onTitle, onPrevious, onNext }) {
  const { testID, action } = TITLE_ACTIONS[unit];
  return (
    <View style={styles.bar}>
      <GlyphButton
        testID={`previous-${unit}`}
        icon="left"
        label={`Previous ${unit}`}
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      <View role="heading" aria-level={2} aria-live="polite" style={styles.heading}>
        <Tappable
          ref={titleRef}
          testID={testID}
          aria-label={`${title}, ${action}`}
          onPress={onTitle}
          style={styles.title}
        >
          <Text variant="period" centered style={styles.words}>
            {title}
          </Text>
          {unit === 'month' && <Icon name="down" tone="muted" size={16} />}
        </Tappable>
      </View>
      <GlyphButton
        testID={`next-${unit}`}
        icon="right"
        label={`Next ${unit}`}
        disabled={!onNext}
        onPress={onNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});
