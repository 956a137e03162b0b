import { MAX_LENGTH } from '../../../constants/limits.js';

export const checkIns = {
  noun: 'a check-in',
  isExported: true,
  isAlwaysListed: true,
  ownerOf: ({ habitId }) => ({ kind: 'habits', id: habitId }),
  unique: {
    keyOf: ({ habitId, localDate }) => `${habitId} ${localDate}`,
    clash: ({ localDate }) => `one habit has two check-ins for ${localDate}`,
  },

  /** Edit may change every field but these. */
  fixedFields: ['id', 'habitId', 'versionId', 'localDate', 'createdAt', 'backfilled'],

  shape: ({ z, id, text, day, instant, difficulty, timeOfDay }) =>
    z.object({
      id,
      habitId: id,
      versionId: z.nullish(id),
      localDate: day,
      createdAt: instant,
      difficulty: z.nullish(difficulty),
      note: z.nullish(text(MAX_LENGTH.note)),
      timeOfDay,
      backfilled: z.boolean(),
      timeOfDayChosen: z.nullish(z.boolean()),
      didFull: z.nullish(z.boolean()),
      // What `didFull` stood for, kept here once the habit's full version has been changed.
      fullVersion: z.nullish(text(MAX_LENGTH.minimum)),
    }),
};
