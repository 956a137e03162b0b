import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DIFFICULTIES } from '../../constants/checkIn';
import { useColors } from '../../context/appearance';
import { useCalendar } from '../../hooks/calendar/useCalendar';
import { space } from '../../src/design/metrics';
import { formatMonth, monthName, WEEKDAYS } from '../../utils/days/format';
import { countOf } from '../../utils/text/words';
import { Card } from '../ui/Card';
import { GlyphButton } from '../ui/GlyphButton';
import { Text } from '../ui/Text';
import { DayCell } from './DayCell';
import { FutureRecords } from './FutureRecords';

/** One month of an active or archived habit. */
export function HabitCalendar({ habit }) {
  const { month, firstColumn, weeks, daysDone, showPrevious, showNext, openDay } =
    useCalendar(habit);
  return (
    <>
      <Card style={styles.card}>
        <View style={styles.months}>
          <GlyphButton
            testID="previous-month"
            icon="left"
            label="Previous month"
            disabled={!showPrevious}
            onPress={showPrevious}
          />
          <Text variant="section" level={2} aria-live="polite" centered style={styles.place}>
            {formatMonth(month)}
          </Text>
          <GlyphButton
            testID="next-month"
            icon="right"
            label="Next month"
            disabled={!showNext}
            onPress={showNext}
          />
        </View>
        <Weekdays first={firstColumn} />
        {/* Keyed by place, so that turning the month updates the cells and builds no new ones. */}
        {weeks.map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map((cell, place) =>
              cell ? (
                <DayCell key={place} {...cell} onOpen={openDay} />
              ) : (
                <View key={place} style={styles.place} />
              ),
            )}
          </View>
        ))}
        <Legend />
      </Card>
      {daysDone > 0 && (
        <Text tone="muted" centered>{`${countOf(daysDone, 'day')} in ${monthName(month)}`}</Text>
      )}
      <FutureRecords habit={habit} />
    </>
  );
}

const Weekdays = memo(function Weekdays({ first }) {
  return (
    <View aria-hidden style={styles.week}>
      {[...WEEKDAYS.slice(first), ...WEEKDAYS.slice(0, first)].map((name) => (
        <Text key={name} variant="caption" tone="muted" centered style={styles.place}>
          {name[0]}
        </Text>
      ))}
    </View>
  );
});

const Legend = memo(function Legend() {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.scale}>
        <Text variant="caption" tone="muted">
          Easy
        </Text>
        {DIFFICULTIES.map((level) => (
          <View key={level} style={[styles.swatch, { backgroundColor: colors.done[level] }]} />
        ))}
        <Text variant="caption" tone="muted">
          Very hard
        </Text>
      </View>
      <Text variant="caption" tone="muted">
        • minimum changed
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.md },
  months: { flexDirection: 'row', alignItems: 'center', marginBottom: space.xs },
  week: { flexDirection: 'row', gap: space.xs },
  place: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.sm,
    padding: space.xs,
    paddingTop: space.md,
  },
  scale: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { width: space.md, height: space.md, borderRadius: space.xs },
});
