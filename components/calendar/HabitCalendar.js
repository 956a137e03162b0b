import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useCalendar } from '../../hooks/calendar/useCalendar';
import { space } from '../../src/design/metrics';
import { monthTotals, yearTotals } from '../../utils/checkIns/totals';
import { formatMonth } from '../../utils/days/format';
import { Card } from '../ui/Card';
import { FutureRecords } from './FutureRecords';
import { Legend } from './Legend';
import { MonthGrid } from './MonthGrid';
import { MonthNotes } from './MonthNotes';
import { PeriodBar } from './PeriodBar';
import { Totals } from './Totals';
import { YearChips } from './YearChips';
import { YearGrid } from './YearGrid';

/** A month or a year of an active or archived habit. */
export function HabitCalendar({ habit }) {
  const { record, month, year, years, showPrevious, showNext, showMonth, showYear, toggleYear } =
    useCalendar(habit);
  const title = useRef(null);

  function openMonth(chosen) {
    showMonth(chosen);
    // The pressed month goes away, and the keyboard's place would go with it.
    title.current.focus();
  }

  return (
    <>
      <Card style={styles.card}>
        <PeriodBar
          unit={year ? 'year' : 'month'}
          title={year ?? formatMonth(month)}
          titleRef={title}
          onTitle={toggleYear}
          onPrevious={showPrevious}
          onNext={showNext}
        />
        {year ? (
          <YearGrid record={record} year={year} onOpen={openMonth} />
        ) : (
          <>
            <MonthGrid record={record} month={month} />
            <Legend />
          </>
        )}
      </Card>
      <Totals
        figures={year ? yearTotals(record.counted, year) : monthTotals(record.counted, month)}
      />
      {year && <YearChips years={years} shown={year} onShow={showYear} />}
      <FutureRecords habit={habit} />
      {!year && <MonthNotes checkIns={record.counted} month={month} />}
    </>
  );
}

const styles = StyleSheet.create({ card: { padding: space.sm } });
