import { isSameName, laterNameProblem } from '../later/names.js';
import { without } from '../records/change.js';
import { storedText } from '../text/fields.js';
import { Refusal } from './refusal.js';

export function saveForLater(records, { name }, { newId }) {
  const problem = laterNameProblem(records, name);
  if (problem) throw new Refusal(problem);
  const later = { id: newId(), name: storedText('laterName', name) };
  return { ...records, laterHabits: [...records.laterHabits, later] };
}

export const removeFromLater = (records, { name }) => ({
  ...records,
  laterHabits: without(records.laterHabits, (later) => isSameName(later.name, name)),
});

/**
 * Takes the active habit's `name` off the list. If it was picked from a name that listed several,
 * `split` is `{listedName, others}`, and the others take that one's place.
 */
export function settleLater(records, { name, split }, env) {
  const started = removeFromLater(records, { name });
  if (!split) return started;
  return split.others.reduce(
    (saved, other) =>
      laterNameProblem(saved, other) ? saved : saveForLater(saved, { name: other }, env),
    removeFromLater(started, { name: split.listedName }),
  );
}
