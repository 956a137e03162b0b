import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useToday } from '../../context/clock';
import { useRecords, useStore } from '../../context/records';
import { unopenedReview } from '../../utils/coach/reviewWeeks';
import { setPreference } from '../../utils/operations/preferences';
import { OPENED_REVIEW } from '../../utils/records/definitions/preferences';
import { reviewsOf } from '../../utils/records/select';

const newestFirst = (a, b) => (a.weekStart < b.weekStart ? 1 : -1);

/** The habit's reviews. Showing them counts as opening the newest, so Today stops pointing to it. */
export function useReviews(habit) {
  const store = useStore();
  const today = useToday(habit);
  const isInFront = useIsFocused();
  const stored = useRecords((records) => reviewsOf(records, habit.id));
  const unopened = useRecords((records) => unopenedReview(records, habit.id, today));

  useEffect(() => {
    if (!isInFront || !unopened) return;
    const opened = { id: OPENED_REVIEW, value: unopened.id, habitId: unopened.habitId };
    // If this cannot be stored, the next visit tries again.
    store.run(setPreference, opened).catch(() => {});
  }, [store, isInFront, unopened]);

  return { today, reviews: useMemo(() => [...stored].sort(newestFirst), [stored]) };
}
