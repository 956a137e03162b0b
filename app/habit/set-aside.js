import { ArchiveStep } from '../../components/archive/ArchiveStep';

export default function SetAsideRoute() {
  return <ArchiveStep setAside />;
}
