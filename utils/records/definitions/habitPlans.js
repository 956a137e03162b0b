import { MAX_LENGTH } from '../../../constants/limits.js';

/** Each answer to "When will you do it?", in the order given. One with no text ends the last. */
export const habitPlans = {
  noun: 'a plan',
  isExported: true,
  ownerOf: ({ habitId }) => ({ kind: 'habits', id: habitId }),

  shape: ({ z, id, filledText, day, instant }) =>
    z.object({
      id,
      habitId: id,
      text: z.nullish(filledText(MAX_LENGTH.plan)),
      changedAt: instant,
      localDate: day,
      source: z.enum(['user', 'coach_suggestion']),
    }),
};
