import { router } from 'expo-router';
import { useRecords } from '../../context/records';
import { unopenedReview } from '../../utils/coach/reviewWeeks';

const REVIEW_OFFER = {
  action: {
    testID: 'review-ready',
    label: 'Weekly review',
    onPress: () => router.navigate({ pathname: '/coach', params: { view: 'reviews' } }),
  },
};

/** The offer to read the review of the week just ended, until it has been opened. */
export function useReviewOffer(habit, today) {
  return useRecords((records) => unopenedReview(records, habit.id, today)) && REVIEW_OFFER;
}
