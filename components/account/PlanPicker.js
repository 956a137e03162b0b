import { View } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { space } from '../../src/design/metrics';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function PlanPicker({ plans, chosenId, onChoose }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.plans}>
      {plans.map(({ id, title, price }) => (
        <Card
          key={id}
          testID={`plan-${id}`}
          role="radio"
          aria-checked={id === chosenId}
          style={[styles.plan, id === chosenId && styles.chosen]}
          onPress={() => onChoose(id)}
        >
          <View style={styles.words}>
            <Text variant="strong">{title}</Text>
            <Text variant="small" tone="muted">
              {price}
            </Text>
          </View>
          {id === chosenId && <Icon name="check" />}
        </Card>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  plans: { gap: space.sm },
  plan: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  chosen: { borderColor: colors.text },
  words: { flex: 1 },
}));
