import { View } from 'react-native';
import { themedStyles } from '../../../context/appearance';
import { radius, space } from '../../../src/design/metrics';
import { Text } from '../../ui/Text';

/** The facts that a reply rests on, in our words and not the model's. */
export function Evidence({ evidence }) {
  const styles = useStyles();
  if (!evidence?.length) return null;
  return (
    <View testID="evidence" role="list" aria-label="Based on" style={styles.row}>
      {evidence.map(({ id, label }) => (
        <View key={id} role="listitem" style={styles.fact}>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  fact: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
}));
