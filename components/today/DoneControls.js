import { useRef } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { radius, size, space } from '../../src/design/metrics';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

// Where there is room both states take the same height, so nothing moves on a check-in.
const HEIGHT = 104;
const SHORT_HEIGHT = 60;

export function DoneButton({ day, onDone, isShort }) {
  const styles = useStyles();
  // A press that spans midnight counts for the day on which it began.
  const pressedDay = useRef(null);
  return (
    <Tappable
      testID="done"
      onPressIn={() => (pressedDay.current = day)}
      onPress={() => {
        onDone(pressedDay.current ?? day);
        pressedDay.current = null;
      }}
      style={[styles.block, styles.open, isShort && styles.shortOpen]}
    >
      <Icon name="check" tone="inverse" size={26} weight={2.2} />
      <Text variant="heading" tone="inverse">
        Done
      </Text>
    </Tappable>
  );
}

export function DoneToday({ onEdit, onUndo, isShort }) {
  const styles = useStyles();
  return (
    <View>
      <Tappable
        testID="done-today"
        onPress={onEdit}
        style={[styles.block, styles.done, isShort && styles.shortDone]}
      >
        <Icon name="check" weight={2.2} />
        <Text variant="section">Done today</Text>
      </Tappable>
      <View style={styles.actions}>
        <Button testID="edit" kind="plain" label="Edit" onPress={onEdit} style={styles.action} />
        <Button testID="undo" kind="plain" label="Undo" onPress={onUndo} style={styles.action} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  block: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.large,
  },
  open: { minHeight: HEIGHT, backgroundColor: colors.text },
  done: { minHeight: HEIGHT - size.target, backgroundColor: colors.done[1] },
  shortOpen: { minHeight: SHORT_HEIGHT },
  shortDone: { minHeight: size.control },
  actions: { flexDirection: 'row' },
  action: { flex: 1 },
}));
