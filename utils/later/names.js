import { activeHabitOf } from '../records/select.js';
import { textProblem } from '../text/fields.js';
import { tidyLine } from '../text/words.js';

/** Names that differ only in case or spacing have the same key. */
export const nameKey = (name) => tidyLine(name).normalize().toLowerCase();

export const isSameName = (a, b) => nameKey(a) === nameKey(b);

/** Why `name` cannot go on the Later list, or null when it can. */
export function laterNameProblem(records, name) {
  const problem = textProblem('laterName', name);
  if (problem) return problem;
  const active = activeHabitOf(records);
  if (active && isSameName(active.name, name)) return 'That’s the habit you’re on now.';
  const listed = records.laterHabits.find((later) => isSameName(later.name, name));
  return listed ? `“${listed.name}” is already on your Later list.` : null;
}
