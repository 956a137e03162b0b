import { MAX_COUNT } from '../coach/limits.js';
import { withChanges, without } from '../records/change.js';
import { habitById } from '../records/select.js';
import { tidyLine } from '../text/words.js';
import { requireActiveHabit } from './guards.js';

const isSame = (a, b) => tidyLine(a).toLowerCase() === tidyLine(b).toLowerCase();

const withMemories = (records, habitId, memories) => ({
  ...records,
  habits: withChanges(records.habits, habitId, { memories }),
});

/** Removes the texts in `forget` and adds those in `remember`. The oldest make room for the new. */
export function reviseMemories(records, { habitId, remember, forget }, { now, newId }) {
  const habit = habitById(records, habitId);
  if (habit.status !== 'active') return records;

  const known = habit.memories ?? [];
  let kept = without(known, (memory) => forget.some((text) => isSame(memory.text, text)));
  for (const text of remember.map(tidyLine)) {
    if (kept.some((memory) => isSame(memory.text, text))) continue;
    const memory = { id: newId(), text, createdAt: new Date(now).toISOString() };
    kept = [...kept, memory].slice(-MAX_COUNT.memories);
  }
  return kept === known ? records : withMemories(records, habitId, kept);
}

export function forgetMemory(records, { habitId, memoryId }) {
  const { memories } = requireActiveHabit(records, habitId);
  return withMemories(records, habitId, memories && without(memories, ({ id }) => id === memoryId));
}
