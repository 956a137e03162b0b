import { useZoneSwitch } from '../../hooks/settings/useZoneSwitch';
import { placeOf } from '../../utils/days/zones';
import { Row, RowGroup } from '../ui/Rows';

export function ZoneRows({ habit }) {
  const { zone, isAway, follow } = useZoneSwitch(habit);
  return (
    <RowGroup title="Time zone">
      <Row label={`Your days follow ${placeOf(habit.timezone)} time`} />
      {isAway && (
        <Row
          testID="switch-zone"
          label={`Switch to ${placeOf(zone)} time`}
          detail="Your check-ins keep their dates"
          onPress={follow}
        />
      )}
    </RowGroup>
  );
}
