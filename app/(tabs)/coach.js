import { Paywall } from '../../components/account/Paywall';
import { lazyScreen } from '../../components/shell/lazyScreen';
import { NoActiveHabit } from '../../components/shell/NoActiveHabit';
import { useAccess } from '../../context/account';
import { useRecords } from '../../context/records';
import { hasCoachHistory } from '../../utils/coach/history';
import { activeHabitOf } from '../../utils/records/select';

const Coach = lazyScreen(() => import('../../components/coach/Coach'), 'Coach');

export default function CoachRoute() {
  const { isPremium } = useAccess();
  const habit = useRecords(activeHabitOf);
  const canRead = useRecords((records) => isPremium || hasCoachHistory(records, habit?.id));
  if (!canRead) return <Paywall inTabs />;
  return habit ? <Coach key={habit.id} habit={habit} /> : <NoActiveHabit title="Coach" />;
}
