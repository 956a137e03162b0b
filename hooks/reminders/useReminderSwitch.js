import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useDialogs } from '../../context/dialogs';
import { askPermission, readPermission, watchPermission } from '../../notifications/permission';

const FIRST_TIME = '20:00';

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

/** A refused permission leaves the reminder on, so that it rings as soon as it is allowed. */
export function useReminderSwitch(time, onChange) {
  const { tell } = useDialogs();
  const permission = usePermission();
  const [lastTime, setLastTime] = useState(FIRST_TIME);
  const reporting = (task) => () => task().catch(() => tell(FAILURE));

  async function turnOn() {
    await askPermission();
    onChange(lastTime);
  }

  function turnOff() {
    setLastTime(time);
    onChange(null);
  }

  return {
    permission,
    toggle: time ? turnOff : reporting(turnOn),
    ask: reporting(askPermission),
    openSystemSettings: reporting(async () => Linking.openSettings()),
  };
}
