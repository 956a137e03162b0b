import { StyleSheet, View } from 'react-native';
import { space } from '../../../src/design/metrics';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

/** What came of an offer, in the place of its buttons. */
export function Outcome({ isDone, text }) {
  return (
    <View style={styles.outcome}>
      {isDone && <Icon name="check" size={16} weight={2.2} />}
      <Text variant="small" tone="muted" style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});
