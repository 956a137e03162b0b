import { MAX_LENGTH } from '../../../constants/limits.js';

export const habitVersions = {
  noun: 'a version',
  isExported: true,
  isAlwaysListed: true,
  ownerOf: ({ habitId }) => ({ kind: 'habits', id: habitId }),

  shape: ({ z, id, text, filledText, day, instant }) =>
    z.object({
      id,
      habitId: id,
      minimumVersion: filledText(MAX_LENGTH.minimum),
      fullVersion: z.nullish(text(MAX_LENGTH.minimum)),
      changedAt: instant,
      localDate: z.nullish(day),
      source: z.enum(['user', 'coach_suggestion']),
      reason: z.nullish(text(MAX_LENGTH.reason)),
    }),
};
