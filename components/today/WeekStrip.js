import { memo } from 'react';
import { View } from 'react-native';
import { themedStyles, useColors } from '../../context/appearance';
import { openDay } from '../../hooks/calendar/openDay';
import { radius, space } from '../../src/design/metrics';
import { dayState } from '../../utils/checkIns/dayState';
import { checkInOn } from '../../utils/checkIns/lookup';
import { addDays, daysFrom } from '../../utils/days/arithmetic';
import { weekdayName } from '../../utils/days/format';
import { wasActiveOn } from '../../utils/days/habitDays';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

/** The last seven days, each of which opens. A day that was not done is an empty place. */
export function WeekStrip({ habit, checkIns, today }) {
  const styles = useStyles();
  return (
    <View role="group" aria-label="The last seven days" style={styles.strip}>
      {daysFrom(addDays(today, -6), 7).map((day) => (
        <Day
          key={day}
          habitId={habit.id}
          day={day}
          checkIn={checkInOn(checkIns, day)}
          isToday={day === today}
          wasActive={wasActiveOn(habit, day)}
        />
      ))}
    </View>
  );
}

const Day = memo(function Day({ habitId, day, checkIn, isToday, wasActive }) {
  const styles = useStyles();
  const colors = useColors();
  const fill = checkIn && { backgroundColor: colors.done[checkIn.difficulty ?? 0] };
  return (
    <Tappable
      testID={`week-day-${day}`}
      aria-label={`${isToday ? 'Today' : weekdayName(day)}, ${dayState(checkIn, wasActive)}`}
      onPress={() => openDay(habitId, day)}
      style={styles.day}
    >
      <View style={[styles.dot, fill ?? (isToday && styles.open)]} />
      <Text variant="caption" tone={isToday ? 'text' : 'muted'}>
        {weekdayName(day)[0]}
      </Text>
    </Tappable>
  );
});

const useStyles = themedStyles((colors) => ({
  // It reaches into the page's margins, so that seven targets fit on the narrowest phone.
  strip: { flexDirection: 'row', marginHorizontal: -space.lg, marginTop: space.xs },
  day: { flex: 1, alignItems: 'center', gap: space.sm },
  dot: { width: 18, height: 18, borderRadius: radius.round },
  open: { borderWidth: 2, borderColor: colors.text },
}));
