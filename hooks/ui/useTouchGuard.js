import { useEffect, useState } from 'react';

const GUARD_MS = 400;

/** A `pointerEvents` value that keeps out the second half of a double tap, just after mounting. */
export function useTouchGuard() {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isGuarded ? 'none' : 'auto';
}
