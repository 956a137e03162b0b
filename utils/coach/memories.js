import { HABIT_MEMORY_PREFIXES } from '../../constants/memories.js';
import { belongsTo } from '../account/authors.js';
import { habitById } from '../records/select.js';
import { tidyLine } from '../text/words.js';
import { MAX_COUNT } from './limits.js';

/** The prefix of a memory that stays with its habit, or undefined for one about the person. */
const habitPrefixOf = ({ text }) =>
  Object.values(HABIT_MEMORY_PREFIXES).find((prefix) => text.startsWith(prefix));

const plainText = ({ text }) => tidyLine(text).toLowerCase();

export const isSameMemory = (a, b) => plainText(a) === plainText(b);

const subjectOf = (memory) => habitPrefixOf(memory) ?? plainText(memory);

/**
 * Those that the coach goes by. A memory replaces any earlier one with the same words or prefix,
 * and the oldest about the person make room for the rest.
 */
export function latestMemories(all) {
  const latest = new Map(all.map((memory) => [subjectOf(memory), memory]));
  const memories = all.filter((memory) => latest.get(subjectOf(memory)) === memory);
  const excess = Math.max(0, memories.length - MAX_COUNT.memories);
  const oldest = memories.filter((memory) => !habitPrefixOf(memory)).slice(0, excess);
  return memories.filter((memory) => !oldest.includes(memory));
}

/**
 * A user's memories that count for a habit: those about the person from their other habits, then
 * the habit's own. With no `userId`, everyone's.
 */
export function memoriesFor(records, { userId, habitId }) {
  const own = (habit) =>
    (habit.memories ?? []).filter(
      (memory) => !userId || belongsTo(records, { userId, habitId: habit.id }, memory),
    );
  const carried = records.habits
    .filter(({ id }) => id !== habitId)
    .flatMap(own)
    .filter((memory) => !habitPrefixOf(memory));
  return [...carried, ...own(habitById(records, habitId))];
}
