import { StyleSheet, View } from 'react-native';
import { space } from '../../src/design/metrics';
import { Text } from '../ui/Text';

/** A form's buttons, under any `problem` that belongs to none of its fields. */
export function FormActions({ problem, children }) {
  return (
    <View style={styles.actions}>
      {Boolean(problem) && (
        <Text variant="label" role="alert">
          {problem}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: space.sm } });
