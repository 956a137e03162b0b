import { useState } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';
import { themedStyles } from '../../context/appearance';
import { radius, size, space } from '../../src/design/metrics';
import { isClockTime } from '../../utils/days/zones';
import { Row } from '../ui/Rows';

/** The browser's time input. A half-typed time is not saved, and gives way to the saved one. */
export function TimeRow({ time, onChange }) {
  const styles = useStyles();
  const [typed, setTyped] = useState(null);
  return (
    <Row label="Time" style={styles.row}>
      {createElement('input', {
        type: 'time',
        testID: 'reminder-time',
        'aria-label': 'Reminder time',
        value: typed ?? time,
        style: styles.input,
        onBlur: () => setTyped(null),
        onChange({ target: { value } }) {
          setTyped(value);
          if (isClockTime(value)) onChange(value);
        },
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors, type) => ({
  // With large text there is room for one column only, and the input goes under its label.
  row: {
    display: 'grid',
    gridTemplateColumns: 'repeat(auto-fit, minmax(7rem, 1fr))',
    paddingVertical: space.sm,
  },
  input: {
    ...type.input,
    justifySelf: 'end',
    minHeight: size.target,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'solid',
    borderColor: colors.outline,
    backgroundColor: 'transparent',
    color: colors.text,
  },
}));
