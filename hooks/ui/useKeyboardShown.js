import { useEffect, useState } from 'react';
import { watchKeyboard } from '../../platform/keyboard';

export function useKeyboardShown() {
  const [isShown, setIsShown] = useState(false);
  useEffect(() => watchKeyboard(setIsShown), []);
  return isShown;
}
