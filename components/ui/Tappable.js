import { Pressable, StyleSheet } from 'react-native';
import { motion, size } from '../../src/design/metrics';

// react-native-web presses on Space only for buttons, but keyboard users expect it on these too.
const SPACE_ROLES = new Set(['radio', 'switch', 'checkbox', 'tab']);

/** The base of everything that can be pressed: large enough for a thumb, and visibly pressed. */
export function Tappable({ role = 'button', style, ...props }) {
  const pressOnSpace = (event) => {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    props.onPress();
  };
  return (
    <Pressable
      role={role}
      {...(SPACE_ROLES.has(role) && { onKeyDown: pressOnSpace })}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: motion.pressedOpacity, transform: [{ scale: motion.pressedScale }] },
  disabled: { opacity: 0.45 },
});
