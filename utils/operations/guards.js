// An operation is `(records, input, { now, deviceZone, newId }) => records`. It changes nothing in
// place, and throws a Refusal when the rules forbid the change.
import { coachedAccount } from '../account/access.js';
import { habitById } from '../records/select.js';
import { storedText, textProblem } from '../text/fields.js';
import { Refusal } from './refusal.js';

export function requireHabit(records, habitId) {
  const habit = habitById(records, habitId);
  if (!habit) throw new Refusal('This habit is no longer here.');
  return habit;
}

export function requireActiveHabit(records, habitId) {
  const habit = requireHabit(records, habitId);
  if (habit.status !== 'active') throw new Refusal('An archived habit stays as it is.');
  return habit;
}

export function requireCoachedUser(records, now) {
  const account = coachedAccount(records, now);
  if (!account) throw new Refusal('The coach needs premium, and your agreement to what is sent.');
  return account.id;
}

export function requireText(field, text) {
  const problem = textProblem(field, text);
  if (problem) throw new Refusal(problem);
  return storedText(field, text);
}
