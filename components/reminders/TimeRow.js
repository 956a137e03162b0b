import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';
import { Row } from '../ui/Rows';
import { Text } from '../ui/Text';

const TWELVE_HOUR = { hour: 'numeric', minute: '2-digit' };

// The pickers work in dates. Today will not do, since a clock change can take an hour out of it.
const dateAt = (time) => new Date(`2025-01-15T${time}:00`);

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

  const is24Hour = Boolean(getCalendars()[0]?.uses24hourClock);
  const shown = is24Hour ? time : picker.value.toLocaleTimeString('en-US', TWELVE_HOUR);
  return (
    <Row
      testID="reminder-time"
      label="Time"
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour })}
    >
      <Text variant="strong">{shown}</Text>
    </Row>
  );
}
