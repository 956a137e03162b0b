import {
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef } from 'react';
import { BackHandler, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../context/appearance';
import { column, radius, space } from '../../src/design/metrics';
import { Backdrop } from './Backdrop';

export { BottomSheetTextInput as SheetInput } from '@gorhom/bottom-sheet';

/** Wraps the app. A sheet's content renders here, so it sees only the providers above this. */
export const SheetHost = ({ children }) => (
  <GestureHandlerRootView>
    <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
  </GestureHandlerRootView>
);

/** Open while mounted. `onClose` resolves to false when the sheet has to stay. */
export function Sheet({ label, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef(null);

  const dismiss = useCallback(() => {
    sheet.current?.dismiss();
    return true;
  }, []);
  const backdrop = useCallback(() => <Backdrop onPress={dismiss} />, [dismiss]);

  useEffect(() => {
    sheet.current.present();
    const back = BackHandler.addEventListener('hardwareBackPress', dismiss);
    return () => back.remove();
  }, [dismiss]);

  async function closeOrReturn() {
    // The library also reports a dismissal after unmounting, when there is nothing left to close.
    if (sheet.current && !(await onClose())) sheet.current?.present();
  }

  return (
    <BottomSheetModal
      ref={sheet}
      // Otherwise a screen reader treats the sheet as one element and cannot enter it.
      accessible={false}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      backdropComponent={backdrop}
      backgroundStyle={styles.panel}
      handleIndicatorStyle={styles.handle}
      onDismiss={closeOrReturn}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          aria-modal
          aria-label={label}
          onAccessibilityEscape={dismiss}
          style={[styles.content, { paddingBottom: insets.bottom + space.xl }]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: { borderRadius: radius.large, backgroundColor: colors.card },
  handle: { backgroundColor: colors.outline },
  content: { ...column, paddingHorizontal: space.xl },
}));
