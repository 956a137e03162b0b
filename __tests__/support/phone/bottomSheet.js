// The library's own mock always shows its children. This one opens and closes.
import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';

export const BottomSheetModalProvider = ({ children }) => children;

export function BottomSheetModal({ ref, backdropComponent: Backdrop, onDismiss, children }) {
  const [isOpen, setIsOpen] = useState(false);
  function dismiss() {
    setIsOpen(false);
    onDismiss();
  }
  useImperativeHandle(ref, () => ({ present: () => setIsOpen(true), dismiss }));
  return (
    isOpen && (
      <View testID="sheet" onSwipeDown={dismiss}>
        <Backdrop />
        {children}
      </View>
    )
  );
}
