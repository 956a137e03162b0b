import { Children, isValidElement, useId } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { guardPress } from '../../platform/doubleTap';
import { motion, size } from '../../src/design/metrics';

const wordsIn = (children) =>
  Children.map(children, (child) =>
    isValidElement(child) ? wordsIn(child.props.children) : child,
  );

/** What a control says and whether it is on. When this changes, a press means something else. */
const meaningOf = (props) => [props['aria-label'], props['aria-checked'], wordsIn(props.children)];

/** The base of everything that can be pressed: large enough for a thumb, and visibly pressed. */
export function Tappable({ role = 'button', style, onPress, ...props }) {
  const id = useId();
  return (
    <Pressable
      role={role}
      onPress={guardPress(onPress, () => JSON.stringify([id, meaningOf(props)]))}
      // Without this, VoiceOver presses by imitating a finger.
      onAccessibilityTap={props.disabled ? undefined : onPress}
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
