import { useBackup } from '../../hooks/settings/useBackup';
import { useKeepSafe } from '../../hooks/settings/useKeepSafe';
import { useRoom } from '../../hooks/settings/useRoom';
import { Row, RowGroup } from '../ui/Rows';

export function DataRows() {
  const { exportRecords, restoreFromFile } = useBackup();
  const { warning, makeRoom } = useRoom();
  const { isAtRisk, invite } = useKeepSafe();
  return (
    <RowGroup title="Your data" note="Your habits are kept on this device.">
      {warning && <Row testID="make-room" label="Make room" detail={warning} onPress={makeRoom} />}
      {isAtRisk && (
        <Row
          testID="keep-safe"
          label="Install or export"
          detail="This browser may clear your habits."
          onPress={invite}
        />
      )}
      <Row testID="export" label="Export" detail="Save a copy as JSON" onPress={exportRecords} />
      <Row testID="restore" label="Restore" detail="From an export" onPress={restoreFromFile} />
    </RowGroup>
  );
}
