import { NoActiveHabit } from '../../components/shell/NoActiveHabit';

export default function CoachRoute() {
  return <NoActiveHabit title="Coach" />;
}
