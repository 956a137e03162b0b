import { Modal, ScrollView, View } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { column, motion, radius, space } from '../../src/design/metrics';
import { Backdrop } from './Backdrop';

export { TextInput as SheetInput } from 'react-native';

export const SheetHost = ({ children }) => children;

/** Open while mounted. Escape and the backdrop call `onClose`. */
export function Sheet({ label, onClose, children }) {
  const styles = useStyles();
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <View style={styles.place}>
        <Backdrop onPress={onClose} />
        <ScrollView style={styles.panel}>
          <View style={styles.content}>{children}</View>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { flex: 1, justifyContent: 'flex-end', paddingTop: space.xxxl },
  panel: {
    ...column,
    flexGrow: 0,
    borderTopLeftRadius: radius.large,
    borderTopRightRadius: radius.large,
    backgroundColor: colors.card,
    animationKeyframes: { from: { transform: 'translateY(100%)' } },
    animationDuration: `${motion.duration}ms`,
    animationTimingFunction: 'ease-out',
  },
  content: { padding: space.xl },
}));
