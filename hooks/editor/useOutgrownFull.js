import { useRef, useState } from 'react';
import { outgrowsFull, raisedFull } from '../../utils/minimum/change';

/**
 * `outgrown` is set while the minimum asks more than the full version. The user may `keep` the
 * pair, since only they know that "Run 5 minutes" is more than "Walk 10 minutes".
 */
export function useOutgrownFull(values, habit) {
  const inputRef = useRef(null);
  const [kept, setKept] = useState(habit);
  const isKept =
    values.minimumVersion === kept?.minimumVersion && values.fullVersion === kept.fullVersion;
  const isOutgrown = !isKept && outgrowsFull(values);
  return {
    inputRef,
    outgrown: isOutgrown ? { raised: raisedFull(values), keep: () => setKept(values) } : null,
  };
}
