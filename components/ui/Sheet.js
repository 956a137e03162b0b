import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef } from 'react';
import { BackHandler, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../context/appearance';
import { column, motion, radius, space } from '../../src/design/metrics';
import { Backdrop } from './Backdrop';
import { SheetLayer, useCoverPage } from './SheetHost';

export { BottomSheetTextInput as SheetInput } from '@gorhom/bottom-sheet';
export { SheetHost } from './SheetHost';

// The library's own spring takes about 700 ms to come to rest.
const SLIDE = { duration: motion.duration, easing: Easing.out(Easing.cubic) };

/** Open while mounted. `onClose` resolves to false when the sheet has to stay. */
export function Sheet({ label, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef(null);
  useCoverPage();

  // A backdrop that changed with `onClose` would be mounted again, and lose a touch that had begun.
  const latestOnClose = useRef(onClose);
  useEffect(() => {
    latestOnClose.current = onClose;
  });
  const backdrop = useCallback(
    (props) => <FadingBackdrop {...props} onPress={() => latestOnClose.current()} />,
    [],
  );

  useEffect(() => {
    const { present, dismiss } = sheet.current;
    present();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      latestOnClose.current();
      return true;
    });
    return () => {
      back.remove();
      // Unmounted before it has begun to rise, the library's sheet would open and stay for good.
      dismiss();
    };
  }, []);

  async function closeOrReturn() {
    // The library also reports a dismissal after unmounting, when there is nothing left to close.
    if (sheet.current && !(await onClose())) sheet.current?.present();
  }

  return (
    <BottomSheetModal
      ref={sheet}
      // Otherwise a screen reader takes the sheet for one slider, and cannot enter it.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      animationConfigs={SLIDE}
      containerComponent={SheetLayer}
      backdropComponent={backdrop}
      backgroundComponent={Panel}
      handleComponent={Handle}
      onDismiss={closeOrReturn}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + space.xl }]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** `animatedIndex` runs from -1, closed, to 0, open. */
function FadingBackdrop({ animatedIndex, style, onPress }) {
  const fade = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  return (
    <Animated.View style={[style, fade]}>
      <Backdrop onPress={onPress} />
    </Animated.View>
  );
}

// The library's own panel and handle are read out as sliders, with nothing to adjust.

function Panel({ style }) {
  return <View pointerEvents="none" style={[style, useStyles().panel]} />;
}

function Handle() {
  return <View testID="sheet-handle" style={useStyles().handle} />;
}

const useStyles = themedStyles((colors) => ({
  panel: {
    borderTopLeftRadius: radius.large,
    borderTopRightRadius: radius.large,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: space.xxxl,
    height: space.xs,
    marginTop: space.sm,
    marginBottom: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  content: { ...column, paddingHorizontal: space.xl },
}));
