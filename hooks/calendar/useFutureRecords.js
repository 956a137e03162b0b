import { useToday } from '../../context/clock';
import { useDialogs } from '../../context/dialogs';
import { useRecords, useStoredRecords } from '../../context/records';
import { formatDay } from '../../utils/days/format';
import { removeFutureRecord } from '../../utils/operations/futureRecords';
import { reviewsOf } from '../../utils/records/select';
import { useRun } from '../shell/useRun';
import { useFutureCheckIns } from './useFutureCheckIns';

function useFutureReviews(habitId) {
  const stored = useStoredRecords((records) => reviewsOf(records, habitId));
  const counted = useRecords((records) => reviewsOf(records, habitId));
  return stored === counted ? [] : stored.filter((review) => !counted.includes(review));
}

/**
 * The habit's check-ins and reviews that are dated in the future, as `{ kind, id, name, day }`. They
 * are removed one at a time, since with a clock that is behind they are the user's real history.
 */
export function useFutureRecords(habit) {
  const run = useRun();
  const { confirm } = useDialogs();
  const today = useToday(habit);
  const checkIns = useFutureCheckIns(habit.id);
  const reviews = useFutureReviews(habit.id);

  async function remove({ kind, id, name, day }) {
    const isSure = await confirm({
      title: `Remove the ${name.toLowerCase()} for ${formatDay(day)}?`,
      message: `It is deleted for good. If today is not ${formatDay(today)}, correct this device’s date instead.`,
      action: 'Remove',
      destructive: true,
    });
    if (isSure) await run(removeFutureRecord, { kind, id });
  }

  const entry = (kind, name, dayField) => (record) => ({
    kind,
    name,
    id: record.id,
    day: record[dayField],
  });
  return {
    today,
    entries: [
      ...checkIns.map(entry('checkIns', 'Check-in', 'localDate')),
      ...reviews.map(entry('weeklyReviews', 'Weekly review', 'weekStart')),
    ],
    remove,
  };
}
