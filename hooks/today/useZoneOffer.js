import { useClock } from '../../context/clock';
import { useRecords } from '../../context/records';
import { deviceZone } from '../../platform/clock';
import { offsetMinutes } from '../../utils/days/zones';
import { switchToDeviceZone } from '../../utils/operations/habits';
import { setPreference } from '../../utils/operations/preferences';
import { preferenceOf } from '../../utils/records/select';
import { useRun } from '../shell/useRun';

const DECLINED = 'declinedZone';

/** The offer to follow the device's zone when its clocks differ from the habit's, or null. */
export function useZoneOffer({ id: habitId, timezone }) {
  const run = useRun();
  const declined = useRecords((records) => preferenceOf(records, DECLINED));
  const zone = useClock((now) => {
    const here = deviceZone();
    const isSame = here === timezone || offsetMinutes(now, here) === offsetMinutes(now, timezone);
    return isSame ? null : here;
  });
  if (!zone || zone === declined) return null;

  return {
    place: zone.split('/').at(-1).replaceAll('_', ' '),
    accept: () => run(switchToDeviceZone, { habitId }),
    dismiss: () => run(setPreference, { id: DECLINED, value: zone, habitId }),
  };
}
