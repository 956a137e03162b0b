import { wrappedLineProps } from '../../platform/keyboard';
import { Field } from '../ui/Field';

/** A Field for one line of text. It starts one line tall, and wraps and grows to show all of it. */
export function LineField({ onChangeText, ...props }) {
  const { style, ...platformProps } = wrappedLineProps;
  return (
    <Field
      multiline
      style={style}
      onChangeText={(text) => onChangeText(text.replace(/[\r\n]+/g, ' '))}
      {...platformProps}
      {...props}
    />
  );
}
