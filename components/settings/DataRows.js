import { useBackup } from '../../hooks/settings/useBackup';
import { Row, RowGroup } from '../ui/Rows';

export function DataRows() {
  const { exportRecords, restoreFromFile } = useBackup();
  return (
    <RowGroup title="Your data" note="Your habits are kept on this device.">
      <Row testID="export" label="Export" detail="Save a copy as JSON" onPress={exportRecords} />
      <Row testID="restore" label="Restore" detail="From an export" onPress={restoreFromFile} />
    </RowGroup>
  );
}
