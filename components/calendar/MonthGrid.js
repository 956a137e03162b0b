import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../src/design/metrics';
import { checkInOn } from '../../utils/checkIns/lookup';
import { WEEKDAYS } from '../../utils/days/format';
import { wasActiveOn } from '../../utils/days/habitDays';
import { daysOfMonth, placesBefore } from '../../utils/days/months';
import { Text } from '../ui/Text';
import { COLUMN_PERCENT, DayCell } from './DayCell';

export function MonthGrid({ record: { habit, today, stored, versions, firstColumn }, month }) {
  const changeDays = new Set(versions.slice(1).map((version) => version.localDate));
  return (
    <>
      <Weekdays first={firstColumn} />
      <View style={styles.days}>
        <View style={{ width: `${placesBefore(month, firstColumn) * COLUMN_PERCENT}%` }} />
        {/* Each cell keeps its number, so turning the month moves the cells and sets no new text. */}
        {daysOfMonth(month).map((day, index) => (
          <DayCell
            key={index}
            habitId={habit.id}
            day={day}
            checkIn={checkInOn(stored, day)}
            isToday={day === today && habit.status === 'active'}
            isFuture={day > today}
            wasActive={wasActiveOn(habit, day)}
            minimumChanged={changeDays.has(day)}
          />
        ))}
      </View>
    </>
  );
}

const Weekdays = memo(function Weekdays({ first }) {
  return (
    <View aria-hidden style={styles.weekdays}>
      {[...WEEKDAYS.slice(first), ...WEEKDAYS.slice(0, first)].map((name) => (
        <Text key={name} variant="caption" tone="muted" centered style={styles.weekday}>
          {name[0]}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row' },
  weekday: { flex: 1 },
  days: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
});
