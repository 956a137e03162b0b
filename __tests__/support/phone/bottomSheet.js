// The library's own mock always shows its children. This one opens and closes and, like the real
// sheet, draws them in the provider, beside the page.
import { createContext, useContext, useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';

const OPEN_INDEX = { get: () => 0 };

const ShowContext = createContext(null);

export function BottomSheetModalProvider({ children }) {
  const [sheet, show] = useState(null);
  return (
    <ShowContext value={show}>
      {children}
      {sheet}
    </ShowContext>
  );
}

export function BottomSheetModal({ ref, backdropComponent: Backdrop, onDismiss, children }) {
  const show = useContext(ShowContext);
  const [isOpen, setIsOpen] = useState(false);
  function dismiss() {
    setIsOpen(false);
    onDismiss();
  }
  useImperativeHandle(ref, () => ({ present: () => setIsOpen(true), dismiss }));
  useEffect(() => {
    if (!isOpen) return undefined;
    show(
      <View testID="sheet" onSwipeDown={dismiss}>
        <Backdrop animatedIndex={OPEN_INDEX} />
        {children}
      </View>,
    );
    return () => show(null);
  });
  return null;
}
