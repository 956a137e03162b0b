import { useState } from 'react';
import { habitsListedIn } from '../../utils/later/severalHabits';

/**
 * The offer to `pick` one of the `names` that a typed name lists. `split` is what saving then needs
 * to put the others on the Later list.
 */
export function useSeveralHabits(name, habit, setName) {
  const [keptName, setKeptName] = useState(habit?.name);
  const [split, setSplit] = useState(null);
  const names = name === keptName ? [] : habitsListedIn(name);

  return {
    names,
    split: names.length === 0 ? split : null,
    pick(picked) {
      setSplit({ listedName: name, others: names.filter((other) => other !== picked) });
      setName(picked);
    },
    undo() {
      setName(split.listedName);
      setSplit(null);
    },
    keepWhole() {
      setKeptName(name);
      setSplit(null);
    },
  };
}
