import { StyleSheet, View } from 'react-native';
import { useClock } from '../../context/clock';
import { useRecords } from '../../context/records';
import { space } from '../../src/design/metrics';
import { endingName, habitDates } from '../../utils/archive/journey';
import { longestStreak } from '../../utils/checkIns/streaks';
import { lastDayOf } from '../../utils/days/habitDays';
import { checkInsOf } from '../../utils/records/select';
import { countOf } from '../../utils/text/words';
import { Text } from '../ui/Text';

/** An archived habit's ending, dates, total check-ins and longest streak. */
export function HabitSummary({ habit }) {
  const checkIns = useRecords((records) => checkInsOf(records, habit.id));
  const lastDay = useClock((now) => lastDayOf(habit, now));
  return (
    <>
      <Text variant="small" tone="muted">
        {`${endingName(habit)} · ${habitDates(habit, lastDay)}`}
      </Text>
      <View style={styles.figures}>
        <Text>{countOf(checkIns.length, 'check-in')}</Text>
        <Text>{`Longest streak ${countOf(longestStreak(checkIns), 'day')}`}</Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
});
