import { StyleSheet } from 'react-native';
import { useDialogs } from '../../context/dialogs';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** An Offer cut down to one line, which opens whole in a dialog. */
export function FoldedOffer({ testID, text, action, dismissal }) {
  const { choose } = useDialogs();

  async function open() {
    const answers = [action, dismissal];
    const options = answers.map((answer) => ({ id: answer.testID, label: answer.label }));
    const chosen = await choose({ title: text, options });
    answers.find((answer) => answer.testID === chosen)?.onPress();
  }

  return (
    <Card testID={testID} onPress={open} style={styles.line}>
      <Text variant="small" numberOfLines={1} style={styles.words}>
        {text}
      </Text>
      <Icon name="right" />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0 },
  words: { flex: 1 },
});
