import { StyleSheet, View } from 'react-native';
import { space } from '../../src/design/metrics';
import { Text } from './Text';

/** Fills a screen that has nothing else to show, and says what to do next. `children` are buttons. */
export function Prompt({ title, message, level = 2, children }) {
  return (
    <View style={styles.prompt}>
      <Text variant="heading" level={level} centered>
        {title}
      </Text>
      <Text tone="muted" centered>
        {message}
      </Text>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center', gap: space.sm, paddingVertical: space.xxl },
  actions: { gap: space.sm, marginTop: space.lg },
});
