// How a new minimum stands to the full version, and to what the coach proposed. Each rule takes a
// habit, or the editor's values for one.
import { compareSize, largerForms, looksBig } from './resize.js';
import { isSameMinimum } from './sameMinimum.js';

/** Whether the minimum asks more than the full version. */
export const outgrowsFull = ({ name, minimumVersion, fullVersion }) =>
  compareSize(minimumVersion, fullVersion, name) === 1;

/** The larger forms of the minimum that do not pass the full version. */
export const largerWithinFull = (habit) =>
  largerForms(habit.minimumVersion, habit.name).filter(
    (minimumVersion) => !outgrowsFull({ ...habit, minimumVersion }),
  );

/** The full version in its own words, stepped up until it is above the minimum, if it can be. */
export function raisedFull({ name, minimumVersion, fullVersion }) {
  let form = fullVersion;
  while (form && compareSize(form, minimumVersion, name) !== 1) [form] = largerForms(form, name);
  return form;
}

/** Whether going from the minimum `previous` to this one is the change that the coach proposed. */
export function followsProposal(proposal, previous, { name, minimumVersion }) {
  if (isSameMinimum(minimumVersion, proposal.minimumVersion ?? '')) return true;
  const isShrink = proposal.type === 'shrink';
  const order = compareSize(minimumVersion, previous, name);
  if (order !== null) return order === (isShrink ? -1 : 1);
  // Where the two cannot be compared we take the user's word, unless it plainly went the other way.
  const isBig = looksBig(minimumVersion, name);
  return isShrink ? !isBig : isBig || !looksBig(previous, name);
}
