import { StyleSheet } from 'react-native';
import { radius } from '../../src/design/metrics';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/** A button that shows only an icon. `label` is what a screen reader says. */
export function GlyphButton({ icon, label, tone, style, ...props }) {
  return (
    <Tappable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
