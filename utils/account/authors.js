// People who share a device share its habits, but not what they and the coach have said. Each
// message, insight, review and memory has an author: the account in its `userId`. Together they are
// called words here, and they go out under no other account.
import { mapValues } from '../objects/mapValues.js';
import { without } from '../records/change.js';
import { preferenceOf } from '../records/select.js';
import { requestFor } from '../requests/queue.js';
import { accountById } from './access.js';

/** The preference that lists the authors in the file that was last restored. */
export const FILE_AUTHORS = 'fileAuthors';

export const fileAuthorsOf = (records) => preferenceOf(records, FILE_AUTHORS) ?? [];

/** The author of words that several accounts could have written. It is nobody's id. */
export const UNKNOWN_AUTHOR = 'unknown';

/** The ids of the accounts that have asked the coach about a habit on this device. */
export const askersOf = (records, habitId) =>
  records.accounts.filter(({ askedAbout }) => askedAbout.includes(habitId)).map(({ id }) => id);

/** The accounts that the words in `records` name. */
export function namedAuthors({ habits, coachMessages, insights, weeklyReviews }) {
  const memories = habits.flatMap((habit) => habit.memories ?? []);
  const words = [memories, coachMessages, insights, weeklyReviews].flat();
  const named = new Set(words.map(({ userId }) => userId));
  return [...named].filter((userId) => userId && userId !== UNKNOWN_AUTHOR);
}

/**
 * Whose words these are, or null while they wait for the first account to ask the coach.
 * Those are words with no `userId`, and those of a file's only author who is not known here, since
 * the same person has another id on another server.
 */
function authorOf(records, habitId, { id, userId }) {
  const [fileAuthor, coAuthor] = fileAuthorsOf(records);
  const isFromElsewhere = userId === fileAuthor && !coAuthor && !accountById(records, userId);
  if (userId && !isFromElsewhere) return userId;
  const [asker = null, another] = askersOf(records, habitId);
  return requestFor(records, id)?.userId ?? (another ? UNKNOWN_AUTHOR : asker);
}

export const belongsTo = (records, { userId, habitId }, words) =>
  (authorOf(records, habitId, words) ?? userId) === userId;

/** The records with `change(list, habitIdOf)` in place of each list of words. */
function withWords(records, change) {
  const habitIds = new Map(records.checkIns.map(({ id, habitId }) => [id, habitId]));
  const habitIdOf = ({ habitId, checkInId }) => habitId ?? habitIds.get(checkInId);
  const { coachMessages, insights, weeklyReviews } = records;
  return {
    ...records,
    ...mapValues({ coachMessages, insights, weeklyReviews }, (list) => change(list, habitIdOf)),
    habits: records.habits.map((habit) =>
      habit.memories ? { ...habit, memories: change(habit.memories, () => habit.id) } : habit,
    ),
  };
}

/** The records without other accounts' words. It is for reading and must never be stored. */
export const withOwnWordsOnly = (records, userId) =>
  withWords(records, (list, habitIdOf) =>
    without(list, (words) => !belongsTo(records, { userId, habitId: habitIdOf(words) }, words)),
  );

/**
 * Writes down each author that is only inferred, so it comes before any change to who has asked.
 * Words that are nobody's yet go to `claimant`, if there is one.
 */
export const withAuthorsNamed = (records, claimant) =>
  withWords(records, (list, habitIdOf) =>
    list.map((words) => {
      const userId = authorOf(records, habitIdOf(words), words) ?? claimant;
      return userId && userId !== words.userId ? { ...words, userId } : words;
    }),
  );
