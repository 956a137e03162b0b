import { StyleSheet, View } from 'react-native';
import { useCoachReading } from '../../../hooks/coach/useCoachReading';
import { space } from '../../../src/design/metrics';
import { openersFor } from '../../../utils/coach/openers';
import { Chip } from '../../ui/Chip';

/** Questions that are one tap from being asked, on the side where they will appear. */
export function Openers({ habit, onAsk }) {
  const openers = useCoachReading(openersFor, habit.id);
  return (
    <View role="group" aria-label="Questions to ask" style={styles.openers}>
      {openers.map((question) => (
        <Chip key={question} testID="opener" label={question} onPress={() => onAsk(question)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ openers: { alignItems: 'flex-end', gap: space.sm } });
