import { useConsentOffer } from '../account/useConsentOffer';
import { useFutureCheckInsOffer } from './useFutureCheckInsOffer';
import { useOpenDayOffer } from './useOpenDayOffer';
import { useReviewOffer } from './useReviewOffer';
import { useKeepSafeOffer, useRoomOffer } from './useStorageOffers';
import { useZoneOffer } from './useZoneOffer';

/**
 * The props of the one Offer beside Done, if any: the first in this list that applies. The zone
 * leads because it decides which day yesterday is.
 */
export function useOffer(habit, today, countDay) {
  const openDay = useOpenDayOffer(habit, today, countDay);
  const review = useReviewOffer(habit, today);
  return [
    useZoneOffer(habit),
    // An open yesterday is common, so a new review stands beside it where there is room.
    openDay && { ...openDay, secondAction: openDay.secondAction ?? review?.action },
    useFutureCheckInsOffer(habit),
    useRoomOffer(today),
    useConsentOffer(),
    review,
    useKeepSafeOffer(today),
  ].find(Boolean);
}
