import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { dateAt, shownTime, uses24Hours } from '../../platform/timeFormat';
import { Row } from '../ui/Rows';
import { Text } from '../ui/Text';

const timeOf = (date) =>
  [date.getHours(), date.getMinutes()].map((part) => String(part).padStart(2, '0')).join(':');

/** The system's time picker: in the row on iOS, and a dialog on Android. */
export function TimeRow({ time, onChange }) {
  const picker = {
    mode: 'time',
    value: dateAt(time),
    onValueChange: (_event, date) => onChange(timeOf(date)),
  };
  if (Platform.OS === 'ios') {
    return (
      <Row label="Time">
        <DateTimePicker testID="reminder-time" accessibilityLabel="Reminder time" {...picker} />
      </Row>
    );
  }

  const shown = shownTime(time);
  return (
    <Row
      testID="reminder-time"
      label="Time"
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: uses24Hours() })}
    >
      <Text variant="strong">{shown}</Text>
    </Row>
  );
}
