import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/appearance';
import { space } from '../../src/design/metrics';
import { earlierDay } from '../../utils/days/arithmetic';
import { dayOfMonth, formatMonth, monthName } from '../../utils/days/format';
import { activeDaysBetween } from '../../utils/days/habitDays';
import { checkInsInMonth, endOfMonth, monthsOfYear, placesBefore } from '../../utils/days/months';
import { countOf } from '../../utils/text/words';
import { Path, Svg } from '../ui/svg';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

const COLUMNS = 7;
const ROWS = 6;

// A day's place is one unit wide. Its square is a small one with a thick, round-cornered stroke.
const SIDE = 0.4;
const STROKE = 0.44;
const INSET = (1 - SIDE) / 2;

/** Twelve small months. Those that were never part of the habit are dimmed and do not open. */
export function YearGrid({ record: { habit, today, stored, counted, firstColumn }, year, onOpen }) {
  const isInRecord = (month) =>
    checkInsInMonth(stored, month).length > 0 ||
    activeDaysBetween(habit, `${month}-01`, earlierDay(endOfMonth(month), today)) > 0;
  return (
    <View style={styles.year}>
      {monthsOfYear(year).map((month, place) => (
        <SmallMonth
          key={place}
          month={month}
          done={checkInsInMonth(counted, month)}
          firstPlace={placesBefore(month, firstColumn)}
          disabled={!isInRecord(month)}
          onPress={() => onOpen(month)}
        />
      ))}
    </View>
  );
}

function SmallMonth({ month, done, firstPlace, ...props }) {
  const colors = useColors();
  const count = done.length > 0 ? `, ${countOf(done.length, 'day')} done` : '';
  return (
    <Tappable
      testID={`month-${month}`}
      aria-label={formatMonth(month) + count}
      style={styles.month}
      {...props}
    >
      <Text variant="caption">{monthName(month).slice(0, 3)}</Text>
      <View style={styles.days}>
        <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${COLUMNS} ${ROWS}`}>
          {Object.entries(outlinesByShade(done, firstPlace)).map(([shade, outline]) => (
            <Path
              key={shade}
              d={outline}
              fill={colors.done[shade]}
              stroke={colors.done[shade]}
              strokeWidth={STROKE}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
    </Tappable>
  );
}

/** All the days of one shade are one path, so a year is a few dozen shapes and not 365. */
function outlinesByShade(checkIns, firstPlace) {
  const outlines = {};
  for (const { localDate, difficulty } of checkIns) {
    const place = firstPlace + dayOfMonth(localDate) - 1;
    const corner = `${(place % COLUMNS) + INSET} ${Math.floor(place / COLUMNS) + INSET}`;
    const shade = difficulty ?? 0;
    outlines[shade] = `${outlines[shade] ?? ''}M${corner}h${SIDE}v${SIDE}h-${SIDE}z`;
  }
  return outlines;
}

const styles = StyleSheet.create({
  year: { flexDirection: 'row', flexWrap: 'wrap' },
  month: { width: '33.3%', gap: space.xs, paddingHorizontal: space.sm, paddingBottom: space.xs },
  days: { aspectRatio: COLUMNS / ROWS },
});
