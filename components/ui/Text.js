import { themedStyles } from '../../context/appearance';
import { maxTextScale } from '../../src/design/type';
import { RawText } from './RawText';

/** `variant` is a role from src/design/type.js. `level` makes the text a heading. */
export function Text({ variant = 'body', tone = 'text', centered, level, style, ...props }) {
  const styles = useStyles();
  return (
    <RawText
      maxFontSizeMultiplier={maxTextScale(variant)}
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[styles[variant], styles[tone], centered && styles.centered, style]}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors, type) => ({
  ...type,
  text: { color: colors.text },
  muted: { color: colors.muted },
  inverse: { color: colors.inverse },
  danger: { color: colors.danger },
  centered: { textAlign: 'center' },
}));
