import { View } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { radius, space } from '../../src/design/metrics';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { HabitSummary } from './HabitSummary';
import { SwipeToReveal } from './SwipeToReveal';

const READER_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** Without a swipe, Delete is a screen reader's action here and a button on the habit's page. */
export function ArchiveRow({ habit, onOpen, onRemove }) {
  const styles = useStyles();
  const renderDelete = (close) => (
    <Button
      testID="swipe-delete"
      kind="danger"
      label="Delete"
      aria-hidden
      tabIndex={-1}
      style={styles.action}
      onPress={() => {
        close();
        onRemove(habit);
      }}
    />
  );
  return (
    <SwipeToReveal renderAction={renderDelete}>
      <View style={styles.cover}>
        <Card
          testID="archive-row"
          style={styles.row}
          onPress={() => onOpen(habit)}
          accessibilityActions={READER_ACTIONS}
          onAccessibilityAction={() => onRemove(habit)}
        >
          <View style={styles.words}>
            <Text variant="section">{habit.name}</Text>
            <HabitSummary habit={habit} />
          </View>
          <Icon name="right" tone="muted" size={18} />
        </Card>
      </View>
    </SwipeToReveal>
  );
}

const useStyles = themedStyles((colors) => ({
  // Keeps the action from showing at the card's corners, or through it while it is pressed.
  cover: { backgroundColor: colors.page },
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: space.xs },
  action: { marginLeft: space.sm, borderRadius: radius.card },
}));
