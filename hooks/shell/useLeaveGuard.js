import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { useDialogs } from '../../context/dialogs';
import { holdBrowserExits } from '../../platform/browserExits';

const QUESTION = {
  title: 'Leave without saving?',
  message: 'What you changed here will not be kept.',
  action: 'Leave',
  dismissal: 'Keep editing',
};

/** Asks before a screen with unsaved changes is left. Call the result first to leave unasked. */
export function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const isReleased = useRef(false);
  const releaseBrowser = useRef(null);

  function release() {
    isReleased.current = true;
    releaseBrowser.current?.();
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isReleased.current && !(await confirm(QUESTION))) return;
    release();
    navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!hasChanges) return undefined;
    releaseBrowser.current = holdBrowserExits(() => confirm(QUESTION));
    return releaseBrowser.current;
  }, [hasChanges, confirm]);

  return release;
}
