import { useReminderSwitch } from '../../hooks/useReminderSwitch';
import { REMINDER_NOTE } from '../../notifications/permission';
import { Row, RowGroup, SwitchRow } from '../ui/Rows';
import { TimeRow } from './TimeRow';

/** The daily reminder. `time` is "HH:mm", or null when it is off. */
export function ReminderRows({ title, time, onChange }) {
  const { permission, toggle, ask, openSystemSettings } = useReminderSwitch(time, onChange);
  const isOn = Boolean(time);
  return (
    <RowGroup title={title} note={isOn && REMINDER_NOTE}>
      <SwitchRow testID="reminder-switch" label="Daily reminder" value={isOn} onChange={toggle} />
      {isOn && permission === 'denied' && (
        <Row
          testID="allow-reminders"
          label="Allow in system settings"
          detail="Notifications are off for this app, so it can’t ring."
          onPress={openSystemSettings}
        />
      )}
      {/* A restored habit can have a reminder on a phone that has never been asked. */}
      {isOn && permission === 'undetermined' && (
        <Row
          testID="allow-reminders"
          label="Allow notifications"
          detail="It can’t ring until you do."
          onPress={ask}
        />
      )}
      {isOn && <TimeRow time={time} onChange={onChange} />}
    </RowGroup>
  );
}
