import { View } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { radius, space } from '../../src/design/metrics';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function CoachSample() {
  const styles = useStyles();
  return (
    <Card testID="coach-sample" style={styles.card}>
      <Text variant="overline" tone="muted" level={2}>
        A sample, with made-up figures
      </Text>
      <View style={styles.question}>
        <Text>This has felt hard lately.</Text>
      </View>
      <Text>
        Your last 7 check-ins averaged 4.3 out of 5, and mornings went easier. Try 5 pages instead
        of 10 for a week, and count anything more as a bonus.
      </Text>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.md },
  question: {
    alignSelf: 'flex-end',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.fill,
  },
}));
