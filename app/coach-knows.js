import { lazyScreen } from '../components/shell/lazyScreen';
import { NotFound } from '../components/shell/NotFound';
import { useRecords } from '../context/records';
import { activeHabitOf } from '../utils/records/select';

const CoachKnowledge = lazyScreen(() => import('../components/coach/Coach'), 'CoachKnowledge');

export default function CoachKnowsRoute() {
  const habit = useRecords(activeHabitOf);
  return habit ? <CoachKnowledge habit={habit} /> : <NotFound />;
}
