// A migration takes the records of the format before its number to that format. Once released it
// is never edited, and it imports nothing, since the rest of the code knows only the latest format.
import { requestSubjects } from './002-requestSubjects';

const MIGRATIONS = [{ format: 2, apply: requestSubjects }];

export const FORMAT = MIGRATIONS.at(-1).format;

/** Records that were stored in `storedFormat`, in the latest one. */
export const migrate = (records, storedFormat) =>
  MIGRATIONS.filter(({ format }) => format > storedFormat).reduce(
    (migrated, { apply }) => apply(migrated),
    records,
  );
