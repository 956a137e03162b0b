import { View } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { useTouchGuard } from '../../hooks/ui/useTouchGuard';
import { cover } from '../../src/design/metrics';

/** Dims what is behind a sheet or dialog. It is not a control: each of those has its own way out. */
export function Backdrop({ onPress }) {
  const styles = useStyles();
  const pointerEvents = useTouchGuard();
  return (
    <View style={[styles.cover, styles.scrim]}>
      <View
        testID="backdrop"
        pointerEvents={pointerEvents}
        style={styles.cover}
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => {
          // Without this, a browser follows the touch with a click on whatever was underneath.
          event.preventDefault();
          onPress();
        }}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cover,
  scrim: { backgroundColor: colors.scrim },
}));
