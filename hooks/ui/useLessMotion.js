import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Whether the system asks for less motion. True until it has answered. */
export function useLessMotion() {
  const [isAsked, setIsAsked] = useState(true);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsAsked);
    const changes = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsAsked);
    return () => changes.remove();
  }, []);
  return isAsked;
}
