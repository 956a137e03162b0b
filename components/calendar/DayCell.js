import { View } from 'react-native';
import { DIFFICULTY_LABELS } from '../../constants/checkIn';
import { themedStyles } from '../../context/appearance';
import { openDay } from '../../hooks/calendar/openDay';
import { cover, radius, space } from '../../src/design/metrics';
import { dayState } from '../../utils/checkIns/dayState';
import { dayOfMonth, formatDayInFull } from '../../utils/days/format';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

/** Just under a seventh of a row, so that rounding never wraps the seventh day. */
export const COLUMN_PERCENT = 14.28;
const GAP_PERCENT = 1;

/** The `shade` that picks a day's styles, and the `state` that a screen reader says. */
function lookOf(checkIn, isFuture, wasActive) {
  if (isFuture) return { shade: 'None', state: checkIn && 'check-in dated after today' };
  const state = dayState(checkIn, wasActive);
  if (checkIn) return { shade: checkIn.difficulty ?? 0, state };
  return { shade: wasActive ? 'None' : 'Outside', state };
}

export function DayCell({ habitId, day, checkIn, isToday, isFuture, wasActive, minimumChanged }) {
  const styles = useStyles();
  const { shade, state } = lookOf(checkIn, isFuture, wasActive);
  const label = [
    formatDayInFull(day),
    isToday && 'today',
    state,
    DIFFICULTY_LABELS[checkIn?.difficulty],
    minimumChanged && 'minimum changed',
  ];
  return (
    <Tappable
      testID={`day-${day}`}
      aria-label={label.filter(Boolean).join(', ')}
      disabled={isFuture && !checkIn}
      onPress={() => openDay(habitId, day)}
      style={[styles.cell, styles[`fill${shade}`]]}
    >
      {isToday && <View style={styles.today} />}
      {isFuture && checkIn && <View style={styles.ahead} />}
      <Text variant={wasActive || checkIn ? 'day' : 'dayOutside'} style={styles[`ink${shade}`]}>
        {dayOfMonth(day)}
      </Text>
      {shade === 0 && <View style={styles.tick} />}
      {minimumChanged && <View style={[styles.dot, styles[`dot${shade}`]]} />}
    </Tappable>
  );
}

const shadeStyles = (shade, fill, ink) => ({
  [`fill${shade}`]: { backgroundColor: fill },
  [`ink${shade}`]: { color: ink },
  [`dot${shade}`]: { backgroundColor: ink },
});

const useStyles = themedStyles((colors) => ({
  cell: {
    width: `${COLUMN_PERCENT - GAP_PERCENT}%`,
    minWidth: 0,
    marginHorizontal: `${GAP_PERCENT / 2}%`,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  today: { ...cover, borderRadius: radius.control, borderWidth: 2, borderColor: colors.text },
  ahead: {
    ...cover,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  // Two sides of a turned box. A month can hold 31 ticks, and an icon for each would cost more.
  tick: {
    position: 'absolute',
    top: 2,
    width: 5,
    height: 9,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    borderColor: colors.onDone[0],
    transform: 'rotate(45deg)',
  },
  dot: { position: 'absolute', bottom: space.xs, width: 4, height: 4, borderRadius: radius.round },
  ...Object.assign(
    shadeStyles('None', 'transparent', colors.text),
    shadeStyles('Outside', 'transparent', colors.faint),
    ...colors.done.map((fill, shade) => shadeStyles(shade, fill, colors.onDone[shade])),
  ),
}));
