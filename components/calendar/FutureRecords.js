import { memo } from 'react';
import { useFutureRecords } from '../../hooks/calendar/useFutureRecords';
import { formatDay } from '../../utils/days/format';
import { Row, RowGroup } from '../ui/Rows';
import { Text } from '../ui/Text';

const MOST_ROWS = 5;

export const FutureRecords = memo(function FutureRecords({ habit }) {
  const { today, entries, remove } = useFutureRecords(habit);
  if (entries.length === 0) return null;
  return (
    <RowGroup title="Dated after today">
      <Row
        label={`This device says today is ${formatDay(today)}.`}
        detail="If that is wrong, correct its date and everything counts again. If it is right, you can remove what was saved with a later date."
      />
      {entries.slice(0, MOST_ROWS).map((entry) => (
        <Row
          key={entry.id}
          testID="future-record"
          label={entry.name}
          detail={formatDay(entry.day)}
          onPress={() => remove(entry)}
        >
          <Text tone="danger">Remove</Text>
        </Row>
      ))}
      {entries.length > MOST_ROWS && (
        <Row tone="muted" label={`And ${entries.length - MOST_ROWS} more`} />
      )}
    </RowGroup>
  );
});
