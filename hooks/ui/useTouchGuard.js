import { useEffect, useState } from 'react';
import { DOUBLE_TAP_MS } from '../../constants/doubleTap';

/**
 * A `pointerEvents` value that keeps the second half of a double tap from a new text field. The
 * system focuses a field by itself, so `guardPress` never sees that touch.
 */
export function useTouchGuard() {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isGuarded ? 'none' : 'auto';
}
