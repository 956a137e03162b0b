import { memo } from 'react';
import { View } from 'react-native';
import { themedStyles, useColors } from '../../context/appearance';
import { radius, space } from '../../src/design/metrics';
import { checkInOn } from '../../utils/checkIns/lookup';
import { addDays, daysFrom } from '../../utils/days/arithmetic';
import { weekdayName } from '../../utils/days/format';
import { Text } from '../ui/Text';

/** The last seven days. A day that was not done is an empty place. */
export function WeekStrip({ checkIns, today }) {
  const styles = useStyles();
  const days = daysFrom(addDays(today, -6), 7).map((day) => ({
    day,
    checkIn: checkInOn(checkIns, day),
  }));
  const done = days.filter(({ checkIn }) => checkIn).map(({ day }) => weekdayName(day));
  const label = done.length > 0 ? `Done on ${done.join(', ')}` : 'The last seven days';

  return (
    <View accessible role="img" aria-label={label} style={styles.strip}>
      {days.map(({ day, checkIn }) => (
        <Day key={day} day={day} checkIn={checkIn} isToday={day === today} />
      ))}
    </View>
  );
}

const Day = memo(function Day({ day, checkIn, isToday }) {
  const styles = useStyles();
  const colors = useColors();
  const fill = checkIn && { backgroundColor: colors.done[checkIn.difficulty ?? 0] };
  return (
    <View style={styles.day}>
      <View style={[styles.dot, fill ?? (isToday && styles.open)]} />
      <Text variant="caption" tone={isToday ? 'text' : 'muted'}>
        {weekdayName(day)[0]}
      </Text>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  strip: { flexDirection: 'row', marginBottom: -space.md },
  day: { flex: 1, alignItems: 'center', gap: space.sm },
  dot: { width: 18, height: 18, borderRadius: radius.round },
  open: { borderWidth: 2, borderColor: colors.text },
}));
