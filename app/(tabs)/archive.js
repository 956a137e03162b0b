import { NoActiveHabit } from '../../components/shell/NoActiveHabit';

export default function ArchiveRoute() {
  return <NoActiveHabit title="Archive" />;
}
