import { StyleSheet, unstable_createElement as createElement } from 'react-native-web';
import { motion, size } from '../../src/design/metrics';

/**
 * A real button, so the browser handles the keyboard and the pressed look (public/index.html).
 * Pressable would render again on hover, focus, press and release before each tap took effect.
 */
export function Tappable({ role = 'button', onPress, onPressIn, style, ...props }) {
  const { accessibilityHint, accessibilityActions, onAccessibilityAction, ...forWeb } = props;
  return createElement('button', {
    ...forWeb,
    role,
    type: 'button',
    onClick: onPress,
    onPointerDown: onPressIn,
    style: [styles.button, style, props.disabled && styles.disabled],
  });
}

const styles = StyleSheet.create({
  button: {
    display: 'flex',
    flexDirection: 'column',
    alignItems: 'stretch',
    flexShrink: 0,
    position: 'relative',
    minHeight: size.target,
    minWidth: size.target,
    padding: 0,
    borderWidth: 0,
    borderStyle: 'solid',
    backgroundColor: 'transparent',
    textAlign: 'start',
    cursor: 'pointer',
    touchAction: 'manipulation',
    userSelect: 'none',
  },
  disabled: { opacity: motion.disabledOpacity, cursor: 'default' },
});
