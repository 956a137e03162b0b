/** The days that the last zone switch jumped over, oldest first. */
export const SKIPPED_DAYS = 'skippedDays';

/** The id of the newest review that has been shown. */
export const OPENED_REVIEW = 'openedReview';

export const coachDraftId = (habitId) => `coachDraft:${habitId}`;

export const reflectionDraftId = (habitId) => `reflectionDraft:${habitId}`;

/** Small values that are looked up by a known id, such as drafts. */
export const preferences = {
  noun: 'a preference',
  isExported: false,
  isAlwaysListed: true,
  ownerOf({ habitId, checkInId }) {
    if (checkInId) return { kind: 'checkIns', id: checkInId };
    return habitId ? { kind: 'habits', id: habitId } : null;
  },

  shape: ({ z, id }) =>
    z.object({
      id: z.string(),
      value: z.unknown(),
      habitId: z.nullish(id),
      checkInId: z.nullish(id),
    }),
};
