import { DataRows } from '../components/settings/DataRows';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';

export default function SettingsRoute() {
  return (
    <Screen header={<Header title="Settings" back />}>
      <DataRows />
    </Screen>
  );
}
