export const weeklyReviews = {
  noun: 'a review',
  isExported: true,
  isAlwaysListed: true,
  ownerOf: ({ habitId }) => ({ kind: 'habits', id: habitId }),
  unique: {
    keyOf: ({ habitId, weekStart }) => `${habitId} ${weekStart}`,
    clash: ({ weekStart }) => `one habit has two reviews for the week of ${weekStart}`,
  },

  shape: ({ z, id, count, day, instant, storedReply }) =>
    z.object({
      id,
      habitId: id,
      weekStart: day,
      status: z.enum(['pending', 'ready', 'failed']),
      createdAt: instant,
      checkInsSeen: z.nullish(count),
      tooFewCheckIns: z.nullish(z.boolean()),
      ...storedReply('review'),
    }),
};
