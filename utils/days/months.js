import { countBefore } from '../checkIns/lookup.js';
import { addMonths, earlierDay, laterDay, monthOf } from './arithmetic.js';

/**
 * The months that a calendar turns to from `month`, each undefined at its end. They are those from
 * `first` to `last`, and any beyond them in which a wrong clock has put a check-in.
 */
export function monthsBeside(month, first, last, checkIns) {
  const [before, after] = [addMonths(month, -1), addMonths(month, 1)];
  const monthAt = (index) => checkIns[index] && monthOf(checkIns[index].localDate);
  const inOrder = (...months) => months.filter(Boolean).sort();
  return {
    previous: inOrder(
      month > first && earlierDay(before, last),
      monthAt(countBefore(checkIns, `${month}-01`) - 1),
    ).at(-1),
    next: inOrder(
      month < last && laterDay(after, first),
      monthAt(countBefore(checkIns, `${after}-01`)),
    ).at(0),
  };
}
