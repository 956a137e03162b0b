import { StyleSheet, View } from 'react-native';
import { useCoachReading } from '../../../hooks/coach/useCoachReading';
import { space } from '../../../src/design/metrics';
import { openersFor } from '../../../utils/coach/openers';
import { Chip } from '../../ui/Chip';

/** Messages that are one tap from being sent, on the side where they will appear. */
export function Choices({
  texts,
  onSend,
  label = 'Replies to choose from',
  testID = 'coach-choice',
}) {
  return (
    <View role="group" aria-label={label} style={styles.choices}>
      {[...new Set(texts)].map((text) => (
        <Chip key={text} testID={testID} label={text} onPress={() => onSend(text)} />
      ))}
    </View>
  );
}

export function Openers({ habit, onSend }) {
  const openers = useCoachReading(openersFor, habit.id);
  return <Choices testID="opener" label="Questions to ask" texts={openers} onSend={onSend} />;
}

const styles = StyleSheet.create({ choices: { alignItems: 'flex-end', gap: space.sm } });
