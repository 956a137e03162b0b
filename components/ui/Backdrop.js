import { View } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { guardPress } from '../../platform/doubleTap';
import { cover } from '../../src/design/metrics';

/** Dims what is behind a sheet or dialog. It is not a control: each of those has its own way out. */
export function Backdrop({ onPress }) {
  const styles = useStyles();
  const release = guardPress((event) => {
    // Without this, a browser follows the touch with a click on whatever was underneath.
    event.preventDefault();
    onPress();
  });
  return (
    <View
      testID="backdrop"
      style={styles.scrim}
      onStartShouldSetResponder={() => true}
      onResponderRelease={release}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { ...cover, backgroundColor: colors.scrim },
}));
