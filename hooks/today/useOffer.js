import { useConsentOffer } from '../account/useConsentOffer';
import { useFutureCheckInsOffer } from './useFutureCheckInsOffer';
import { useOpenDayOffer } from './useOpenDayOffer';
import { useKeepSafeOffer, useRoomOffer } from './useStorageOffers';
import { useZoneOffer } from './useZoneOffer';

/**
 * The props of the one Offer beside Done, if any: the first in this list that applies. The zone
 * leads because it decides which day yesterday is.
 */
export function useOffer(habit, today, countDay) {
  return [
    useZoneOffer(habit),
    useOpenDayOffer(habit, today, countDay),
    useFutureCheckInsOffer(habit),
    useRoomOffer(today),
    useConsentOffer(),
    useKeepSafeOffer(today),
  ].find(Boolean);
}
