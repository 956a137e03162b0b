import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useDialogs } from '../../context/dialogs';

/** Asks before a screen with unsaved text is left. Call the result first to leave unasked. */
export function useLeaveGuard(hasUnsavedText) {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const isReleased = useRef(false);

  usePreventRemove(hasUnsavedText, async ({ data }) => {
    const mayLeave =
      isReleased.current ||
      (await confirm({
        title: 'Leave without saving?',
        message: 'What you typed here will not be kept.',
        action: 'Leave',
        dismissal: 'Keep editing',
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    isReleased.current = true;
  };
}
