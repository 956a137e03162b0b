import { useSettings } from '../../hooks/settings/useSettings';
import { AccountRows } from '../account/AccountRows';
import { ReminderRows } from '../reminders/ReminderRows';
import { Header } from '../ui/Header';
import { Row, RowGroup } from '../ui/Rows';
import { Screen } from '../ui/Screen';
import { DataRows } from './DataRows';
import { ZoneRows } from './ZoneRows';

export function Settings() {
  const { habit, setReminderTime, deleteAll } = useSettings();
  return (
    <Screen header={<Header title="Settings" back />}>
      {habit && (
        <ReminderRows title="Reminder" time={habit.reminderTime} onChange={setReminderTime} />
      )}
      {habit && <ZoneRows habit={habit} />}
      <AccountRows />
      <DataRows />
      <RowGroup>
        <Row testID="delete-all" tone="danger" label="Delete all data" onPress={deleteAll} />
      </RowGroup>
    </Screen>
  );
}
