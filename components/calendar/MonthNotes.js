import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { openDay } from '../../hooks/calendar/openDay';
import { size, space } from '../../src/design/metrics';
import { dayOfMonth, weekdayName } from '../../utils/days/format';
import { checkInsInMonth } from '../../utils/days/months';
import { isBlank, tidyLine } from '../../utils/text/words';
import { Card } from '../ui/Card';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

/** The month's notes, newest first. They are drawn after its days, which never wait for them. */
export function MonthNotes({ checkIns, month }) {
  const shownMonth = useDeferredValue(month, null);
  return shownMonth && <Notes checkIns={checkIns} month={shownMonth} />;
}

const Notes = memo(function Notes({ checkIns, month }) {
  const noted = checkInsInMonth(checkIns, month).filter(({ note }) => !isBlank(note));
  if (noted.length === 0) return null;
  return (
    <Card style={styles.card}>
      <Text variant="overline" tone="muted" level={2}>
        Notes
      </Text>
      {noted.reverse().map(({ habitId, localDate, note }, place) => (
        <Tappable
          key={place}
          testID="note-row"
          onPress={() => openDay(habitId, localDate)}
          style={styles.row}
        >
          <Text variant="day" tone="muted" style={styles.day}>
            {`${weekdayName(localDate).slice(0, 3)} ${dayOfMonth(localDate)}`}
          </Text>
          <Text numberOfLines={3} style={styles.note}>
            {tidyLine(note)}
          </Text>
        </Tappable>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.sm },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm, paddingVertical: space.md },
  day: { minWidth: size.control + space.sm },
  note: { flex: 1 },
});
