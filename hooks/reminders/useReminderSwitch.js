import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useDialogs } from '../../context/dialogs';
import { useRecords, useStore } from '../../context/records';
import { askPermission, readPermission, watchPermission } from '../../notifications/permission';
import { setPreference } from '../../utils/operations/preferences';
import { preferenceOf } from '../../utils/records/select';

const FIRST_TIME = '20:00';
const LAST_TIME = 'lastReminderTime';

const FAILURE = {
  title: 'Reminder not set',
  message: 'Your phone did not respond. Try again, or allow notifications in its settings.',
};

function usePermission() {
  const [permission, setPermission] = useState(null);
  useEffect(() => {
    const read = () => readPermission().then(setPermission, () => setPermission(null));
    read();
    return watchPermission(read);
  }, []);
  return permission;
}

/** The time that the reminder had when it was last turned off on this device. */
function useLastTime() {
  const store = useStore();
  const lastTime = useRecords((records) => preferenceOf(records, LAST_TIME));
  // Turning the reminder off matters more, and reports a failure to store by itself.
  const keep = (value) => store.run(setPreference, { id: LAST_TIME, value }).catch(() => {});
  return [lastTime ?? FIRST_TIME, keep];
}

/** A refused permission leaves the reminder on, so that it rings as soon as it is allowed. */
export function useReminderSwitch(time, onChange) {
  const { tell } = useDialogs();
  const permission = usePermission();
  const [lastTime, keepTime] = useLastTime();
  const reporting = (task) => () => task().catch(() => tell(FAILURE));

  async function turnOn() {
    await askPermission();
    onChange(lastTime);
  }

  function turnOff() {
    keepTime(time);
    onChange(null);
  }

  return {
    permission,
    toggle: time ? turnOff : reporting(turnOn),
    ask: reporting(askPermission),
    openSystemSettings: reporting(async () => Linking.openSettings()),
  };
}
