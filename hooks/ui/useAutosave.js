import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

const PAUSE_MS = 400;

/**
 * Saves typed text: `soon(value)` after a pause in typing, on unmount or when the app is left, and
 * `now(value)` at once, in place of anything that waits.
 */
export function useAutosave(save) {
  const waiting = useRef(null);

  useEffect(() => {
    const flush = () => waiting.current?.save();
    const leaving = AppState.addEventListener('change', flush);
    return () => {
      leaving.remove();
      flush();
    };
  }, []);

  function now(value) {
    clearTimeout(waiting.current?.timer);
    waiting.current = null;
    return save(value);
  }

  function soon(value) {
    clearTimeout(waiting.current?.timer);
    const saveValue = () => now(value);
    waiting.current = { save: saveValue, timer: setTimeout(saveValue, PAUSE_MS) };
  }

  return { now, soon };
}
