import { addDays } from '../../utils/days/arithmetic.js';
import { EXPORTED_KINDS } from '../../utils/records/kinds.js';
import { recordsFrom } from './records.js';

/** `recordsFrom` for a habit that was archived on the day of `at` (ISO), after its `days`. */
export const archivedRecords = ({ at, habit, ...description }) =>
  recordsFrom({
    ...description,
    now: Date.parse(at),
    habit: { status: 'archived', archivedAt: at, endDate: at.slice(0, 10), ...habit },
  });

export const combined = (...recordSets) =>
  Object.fromEntries(EXPORTED_KINDS.map((kind) => [kind, recordSets.flatMap((set) => set[kind])]));

/** "Habit 1" to "Habit `count`", each of 30 days, one after another from 2020. */
export const manyArchived = (count) =>
  combined(
    ...Array.from({ length: count }, (_, index) =>
      archivedRecords({
        at: `${addDays('2020-02-01', index * 31)}T09:00:00.000Z`,
        days: '3'.repeat(30),
        habit: { name: `Habit ${index + 1}` },
      }),
    ),
  );
