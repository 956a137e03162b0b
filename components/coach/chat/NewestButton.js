import { View } from 'react-native';
import { themedStyles } from '../../../context/appearance';
import { space } from '../../../src/design/metrics';
import { GlyphButton } from '../../ui/GlyphButton';

/** How far from the newest message, in points, counts as reading back. */
export const READING_BACK_FROM = 240;

export function NewestButton({ onPress }) {
  const styles = useStyles();
  return (
    <View style={styles.place}>
      <GlyphButton
        testID="show-newest"
        icon="up"
        label="Go to the newest message"
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { position: 'absolute', right: space.xl, bottom: space.sm, transform: [{ scaleY: -1 }] },
  button: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.card },
}));
