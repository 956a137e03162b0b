import { router } from 'expo-router';
import { useRecords } from '../../context/records';
import { setPreference } from '../../utils/operations/preferences';
import { preferenceOf } from '../../utils/records/select';
import { countOf } from '../../utils/text/words';
import { useFutureCheckIns } from '../calendar/useFutureCheckIns';
import { useRun } from '../shell/useRun';

/** The preference that names the latest future check-in that the user has been told about. */
const NOTED = 'notedFutureCheckIn';

/** Says why check-ins are missing from the streak, and leads to where they are listed. */
export function useFutureCheckInsOffer({ id: habitId }) {
  const run = useRun();
  const future = useFutureCheckIns(habitId);
  const noted = useRecords((records) => preferenceOf(records, NOTED));
  const latest = future.at(-1);
  if (!latest || latest.id === noted) return null;
  return {
    testID: 'future-offer',
    text: `You have ${countOf(future.length, 'check-in')} dated after today.`,
    action: { testID: 'show-future', label: 'Show', onPress: () => router.navigate('/calendar') },
    dismissal: {
      testID: 'dismiss-future',
      label: 'Dismiss',
      onPress: () => run(setPreference, { id: NOTED, value: latest.id, habitId }),
    },
  };
}
