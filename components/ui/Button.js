import { themedStyles } from '../../context/appearance';
import { radius, size, space } from '../../src/design/metrics';
import { Tappable } from './Tappable';
import { Text } from './Text';

const TONES = { primary: 'inverse', outline: 'text', plain: 'text', danger: 'danger' };

/** `kind` is primary, outline, plain or danger. */
export function Button({ label, kind = 'primary', style, ...props }) {
  const styles = useStyles();
  return (
    <Tappable style={[styles.button, styles[kind], style]} {...props}>
      <Text variant="strong" tone={TONES[kind]} centered>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    justifyContent: 'center',
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.text },
  outline: { borderWidth: 1, borderColor: colors.outline },
  plain: { minHeight: size.target },
  danger: { borderWidth: 1, borderColor: colors.danger },
}));
