import { useReminderSwitch } from '../../hooks/reminders/useReminderSwitch';
import { REMINDER_NOTE } from '../../notifications/permission';
import { Row, RowGroup, SwitchRow } from '../ui/Rows';
import { TimeRow } from './TimeRow';

/** The daily reminder. `time` is "HH:mm", or null when it is off. */
export function ReminderRows({ title, time, onChange }) {
  const { permission, toggle, ask, openSystemSettings } = useReminderSwitch(time, onChange);
  const isOn = Boolean(time);
  const remedy = {
    denied: { label: 'Allow in system settings', onPress: openSystemSettings },
    // A restored habit can have a reminder on a phone that has never been asked.
    undetermined: { label: 'Allow notifications', onPress: ask },
  }[permission];
  return (
    <RowGroup title={title} note={isOn && REMINDER_NOTE}>
      <SwitchRow testID="reminder-switch" label="Daily reminder" value={isOn} onChange={toggle} />
      {isOn && remedy && (
        <Row
          testID="allow-reminders"
          detail="It can’t ring until notifications are on."
          {...remedy}
        />
      )}
      {isOn && <TimeRow time={time} onChange={onChange} />}
    </RowGroup>
  );
}
