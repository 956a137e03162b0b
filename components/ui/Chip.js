import { View } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { radius, space } from '../../src/design/metrics';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A small button or, when `checked` is given, one choice in a ChipGroup. */
export function Chip({ label, figure, checked, ...props }) {
  const styles = useStyles();
  const isChoice = checked !== undefined;
  const tone = checked ? 'inverse' : 'text';
  return (
    <Tappable
      {...(isChoice && { role: 'radio', 'aria-checked': checked })}
      style={[styles.chip, isChoice && styles.choice, checked && styles.checked]}
      {...props}
    >
      {figure !== undefined && (
        <Text variant="label" tone={tone}>
          {figure}
        </Text>
      )}
      <Text variant="small" tone={tone}>
        {label}
      </Text>
    </Tappable>
  );
}

/** Chips in rows that wrap. With a `label` they are one set of choices. */
export function ChipGroup({ label, children }) {
  const styles = useStyles();
  if (!label) return <View style={styles.row}>{children}</View>;
  return (
    <View style={styles.group}>
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  choice: { flexGrow: 1, paddingHorizontal: space.xs },
  checked: { borderColor: colors.text, backgroundColor: colors.text },
}));
