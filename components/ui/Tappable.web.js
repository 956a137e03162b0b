import { StyleSheet } from 'react-native-web';
import { motion, size } from '../../src/design/metrics';
import { domProps } from './domProps.web';

/**
 * A real button, so the browser handles the keyboard and the pressed look (public/index.html).
 * Pressable would render again on hover, focus, press and release before each tap took effect.
 */
export function Tappable({ style, ...props }) {
  const { accessibilityHint, accessibilityActions, onAccessibilityAction, ...forWeb } = props;
  const look = [styles.button, style, props.disabled && styles.disabled];
  return <button type="button" {...domProps(forWeb, look)} />;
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
