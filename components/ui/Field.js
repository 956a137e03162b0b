import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { themedStyles, useColors } from '../../context/appearance';
import { useTouchGuard } from '../../hooks/ui/useTouchGuard';
import { radius, size, space } from '../../src/design/metrics';
import { maxTextScale } from '../../src/design/type';
import { lengthOf, limitEdit } from '../../utils/text/length';
import { Text } from './Text';

const COUNTER_FROM = 0.8;

/** A bare text box that takes no more than `limit` characters. `as` swaps the input component. */
export function TextBox({ as: Input = TextInput, limit, value, onChangeText, style, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Input
      value={value}
      onChangeText={(text) => onChangeText(limit ? limitEdit(value, text, limit) : text)}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={maxTextScale('input')}
      style={[styles.box, isFocused && styles.focused, style]}
      {...props}
    />
  );
}

/** A labelled text box, with its hint or error under it. */
export function Field({ label, optional, hint, error, ...props }) {
  const styles = useStyles();
  const pointerEvents = useTouchGuard();
  const length = lengthOf(props.value);
  return (
    <View pointerEvents={pointerEvents} style={styles.field}>
      <View style={styles.heading}>
        <Text variant="label" style={styles.name}>
          {label}
          {optional && (
            <Text variant="small" tone="muted">
              {' (optional)'}
            </Text>
          )}
        </Text>
        {length >= props.limit * COUNTER_FROM && (
          <Text variant="small" tone="muted">{`${length}/${props.limit}`}</Text>
        )}
      </View>
      <TextBox
        aria-label={label}
        aria-invalid={Boolean(error)}
        style={props.multiline && styles.tall}
        {...props}
      />
      {error ? (
        <Text variant="label" role="alert">
          {error}
        </Text>
      ) : (
        Boolean(hint) && (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const useStyles = themedStyles((colors, type) => ({
  field: { gap: space.sm },
  heading: { flexDirection: 'row', gap: space.sm },
  name: { flex: 1 },
  box: {
    ...type.input,
    minHeight: size.control,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    color: colors.text,
  },
  focused: {
    borderColor: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: colors.text,
  },
  tall: { minHeight: size.target * 2, maxHeight: size.target * 4, textAlignVertical: 'top' },
}));
