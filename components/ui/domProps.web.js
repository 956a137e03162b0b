import { StyleSheet } from 'react-native-web';
import { guardPress } from '../../platform/doubleTap';

/** React Native props and styles as a DOM element's. `role` and `aria-*` are the same in both. */
export function domProps({ testID, onPress, onPressIn, ...props }, styles) {
  const [className, style] = StyleSheet(styles);
  return {
    ...props,
    className,
    style,
    'data-testid': testID,
    onClick: guardPress(onPress),
    onPointerDown: onPressIn,
  };
}
