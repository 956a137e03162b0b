import { Pressable, StyleSheet } from 'react-native';
import { motion, size } from '../../src/design/metrics';

/** The base of everything that can be pressed: large enough for a thumb, and visibly pressed. */
export function Tappable({ role = 'button', style, ...props }) {
  return (
    <Pressable
      role={role}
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
  disabled: { opacity: motion.disabledOpacity },
});
