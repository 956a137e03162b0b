import { View } from 'react-native';
import { DIFFICULTY_LABELS } from '../../constants/checkIn';
import { themedStyles } from '../../context/appearance';
import { cover, radius, space } from '../../src/design/metrics';
import { dayOfMonth, formatDayInFull } from '../../utils/days/format';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

export function DayCell({ day, checkIn, isToday, isFuture, minimumChanged, onOpen }) {
  const styles = useStyles();
  const isDatedAhead = isFuture && Boolean(checkIn);
  const shade = checkIn && !isFuture ? (checkIn.difficulty ?? 0) : 'None';
  const label = [
    formatDayInFull(day),
    isToday && 'today',
    !isFuture && (checkIn ? 'done' : 'no check-in'),
    isDatedAhead && 'check-in dated after today',
    DIFFICULTY_LABELS[checkIn?.difficulty],
    minimumChanged && 'minimum changed',
  ];
  return (
    <Tappable
      testID={`day-${day}`}
      aria-label={label.filter(Boolean).join(', ')}
      disabled={isFuture && !checkIn}
      onPress={() => onOpen(day)}
      style={[styles.cell, styles[`fill${shade}`]]}
    >
      {isToday && <View style={styles.today} />}
      {isDatedAhead && <View style={styles.ahead} />}
      <Text variant="day" style={styles[`ink${shade}`]}>
        {dayOfMonth(day)}
      </Text>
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
    flex: 1,
    minWidth: 0,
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
  dot: { position: 'absolute', bottom: space.xs, width: 4, height: 4, borderRadius: radius.round },
  ...Object.assign(
    shadeStyles('None', 'transparent', colors.muted),
    ...colors.done.map((fill, shade) => shadeStyles(shade, fill, colors.onDone[shade])),
  ),
}));
