import { useClock } from '../../context/clock';
import { deviceZone } from '../../platform/clock';
import { showSameTime } from '../../utils/days/zones';
import { switchToDeviceZone } from '../../utils/operations/habits';
import { useRun } from '../shell/useRun';

/** The device's `zone`, whether its clocks differ from the habit's, and the way to follow it. */
export function useZoneSwitch({ id: habitId, timezone }) {
  const run = useRun();
  const zone = useClock(deviceZone);
  return {
    zone,
    isAway: useClock((now) => !showSameTime(now, zone, timezone)),
    follow: () => run(switchToDeviceZone, { habitId }),
  };
}
