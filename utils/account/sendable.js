import { MAX_COUNT } from '../coach/limits.js';
import { latestMemories, memoriesFor } from '../coach/memories.js';
import { withChanges } from '../records/change.js';
import { checkInsOf, habitById } from '../records/select.js';
import { accountById, hasEarlierConsent } from './access.js';
import { askersOf, namedAuthors, withOwnWordsOnly } from './authors.js';

/** The first statement covered no plan, reminder or older note, and nothing from another habit. */
function withinFirstStatement(records, habitId) {
  const isRecent = (at, { length }) => at >= length - MAX_COUNT.checkIns;
  return {
    ...records,
    habits: [{ ...habitById(records, habitId), reminderTime: null }],
    habitPlans: [],
    checkIns: checkInsOf(records, habitId).map((day, at, all) =>
      isRecent(at, all) ? day : { ...day, isNoteWithheld: true },
    ),
  };
}

/** Leaves out the earlier habits in which only other accounts were coached. */
function withoutOthersHabits(records, { userId, habitId }) {
  const isOpenTo = (askers) => askers.length === 0 || askers.includes(userId);
  const habits = records.habits.filter(
    ({ id, memories }) => id === habitId || memories?.length > 0 || isOpenTo(askersOf(records, id)),
  );
  return { ...records, habits };
}

/**
 * The records that a user's request about a habit may be built from: no other account's words,
 * nothing beyond the statement that they agreed to, and on the habit the memories that are sent.
 * It is for reading and must never be stored.
 */
export function sendableRecords(records, { userId, habitId }) {
  const own = userId ? withOwnWordsOnly(records, userId) : records;
  const agreed = hasEarlierConsent(accountById(records, userId))
    ? withinFirstStatement(own, habitId)
    : withoutOthersHabits(own, { userId, habitId });
  const memories = latestMemories(memoriesFor(agreed, { userId, habitId }));
  // The habit's note of a safety flag does not say whose reply had it.
  const isShared = [...askersOf(records, habitId), ...namedAuthors(records)].some(
    (id) => id !== userId,
  );
  const changes = { memories, ...(isShared && { flaggedAt: null }) };
  return { ...agreed, habits: withChanges(agreed.habits, habitId, changes) };
}
