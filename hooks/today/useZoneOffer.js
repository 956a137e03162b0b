import { useEffect } from 'react';
import { useRecords, useStore } from '../../context/records';
import { placeOf } from '../../utils/days/zones';
import { setPreference } from '../../utils/operations/preferences';
import { preferenceOf } from '../../utils/records/select';
import { useZoneSwitch } from '../settings/useZoneSwitch';
import { useRun } from '../shell/useRun';

const DECLINED_ZONE = 'declinedZone';

/** The offer to follow the device's zone. Dismissing it lasts until the device leaves that zone. */
export function useZoneOffer(habit) {
  const store = useStore();
  const run = useRun();
  const { zone, isAway, follow } = useZoneSwitch(habit);
  const declined = useRecords((records) => preferenceOf(records, DECLINED_ZONE));

  const isTripOver = Boolean(declined) && declined !== zone;
  useEffect(() => {
    // If this cannot be stored, the next start tries again.
    if (isTripOver) store.run(setPreference, { id: DECLINED_ZONE, value: null }).catch(() => {});
  }, [store, isTripOver]);

  if (!isAway || zone === declined) return null;
  return {
    testID: 'zone-offer',
    text: `Count your days in ${placeOf(zone)} time?`,
    action: { testID: 'switch-zone', label: 'Switch', onPress: follow },
    dismissal: {
      testID: 'keep-zone',
      label: 'Keep my zone for this trip',
      onPress: () => run(setPreference, { id: DECLINED_ZONE, value: zone, habitId: habit.id }),
    },
  };
}
