import { StyleSheet, View } from 'react-native';
import { space } from '../../src/design/metrics';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { GlyphButton } from '../ui/GlyphButton';
import { Text } from '../ui/Text';
import { FoldedOffer } from './FoldedOffer';

/** With less room than this beside the buttons, the text takes a line of its own. */
const TEXT_WIDTH = 130;

/**
 * A line of `text` with an `action` and an optional `dismissal`, each `{ testID, label, onPress }`.
 * With no text it is a button alone, or two with a `secondAction`.
 */
export function Offer({ testID, text, action, secondAction, dismissal, isShort }) {
  if (!text) {
    return (
      <View style={styles.choices}>
        <Button kind="outline" style={styles.choice} {...action} />
        {secondAction && !isShort && (
          <Button kind="outline" style={styles.choice} {...secondAction} />
        )}
      </View>
    );
  }
  if (isShort && dismissal) return <FoldedOffer {...{ testID, text, action, dismissal }} />;
  return (
    <Card testID={testID} style={styles.line}>
      <Text variant="small" aria-live="polite" style={styles.words}>
        {text}
      </Text>
      <View style={styles.buttons}>
        <Button kind="plain" {...action} />
        {dismissal && <GlyphButton icon="close" {...dismissal} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: { flexGrow: 1, flexShrink: 1, minWidth: '45%', paddingHorizontal: space.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 0,
    paddingVertical: 0,
    paddingRight: 0,
  },
  words: { flexGrow: 1, flexBasis: TEXT_WIDTH, paddingVertical: space.sm, paddingRight: space.sm },
  buttons: { flexDirection: 'row' },
});
