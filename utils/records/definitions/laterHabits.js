import { MAX_LENGTH } from '../../../constants/limits.js';
import { nameKey } from '../../later/names.js';

/** The Later list: names of habits that wait their turn. */
export const laterHabits = {
  noun: 'a Later name',
  isExported: true,
  unique: {
    keyOf: ({ name }) => nameKey(name),
    clash: ({ name }) => `“${name}” is on its Later list twice`,
  },

  shape: ({ z, id, filledText }) => z.object({ id, name: filledText(MAX_LENGTH.name) }),
};
