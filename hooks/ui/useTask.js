import { useRef, useState } from 'react';
import { useDialogs } from '../../context/dialogs';

/** `perform(failureTitle, task)` runs one slow task at a time, and tells the user if it throws. */
export function useTask() {
  const { tell } = useDialogs();
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  async function perform(failureTitle, task) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await task();
    } catch ({ message }) {
      tell({ title: failureTitle, message });
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { isBusy, perform };
}
