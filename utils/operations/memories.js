// A memory is stored on the habit that was active when it was told, and is deleted with that habit.
import { MAX_STORED } from '../../constants/limits.js';
import { signedInAccount } from '../account/access.js';
import { isSameMemory, latestMemories, memoriesFor } from '../coach/memories.js';
import { withChanges, without } from '../records/change.js';
import { habitById } from '../records/select.js';
import { tidyLine } from '../text/words.js';
import { requireActiveHabit } from './guards.js';

/** Takes `removed` off whichever habits hold them, and puts `added` on this one. */
function changeMemories(records, { habitId, removed, added = [] }) {
  let { habits } = records;
  for (const { id, memories } of records.habits) {
    let kept = memories && without(memories, (memory) => removed.includes(memory));
    if (id === habitId && added.length > 0) {
      kept = [...(kept ?? []), ...added].slice(-MAX_STORED.list);
    }
    habits = withChanges(habits, id, { memories: kept });
  }
  return { ...records, habits };
}

/** Removes the signed-in user's memories that are in `forget`, and adds those in `remember`. */
export function reviseMemories(records, { habitId, remember, forget }, { now, newId }) {
  if (habitById(records, habitId).status !== 'active') return records;
  if (remember.length + forget.length === 0) return records;

  const userId = signedInAccount(records)?.id;
  const createdAt = new Date(now).toISOString();
  const known = memoriesFor(records, { userId, habitId });
  const told = remember.map((text) => ({ id: newId(), text: tidyLine(text), createdAt, userId }));
  const stillTrue = without(known, (memory) =>
    forget.some((text) => isSameMemory(memory, { text })),
  );
  const kept = latestMemories([...stillTrue, ...told]);
  return changeMemories(records, {
    habitId,
    removed: known.filter((memory) => !kept.includes(memory)),
    added: told.filter((memory) => kept.includes(memory)),
  });
}

/** Also removes the same words from the user's other habits, or they would take its place. */
export function forgetMemory(records, { habitId, memoryId }) {
  requireActiveHabit(records, habitId);
  const known = memoriesFor(records, { userId: signedInAccount(records)?.id, habitId });
  const memory = known.find(({ id }) => id === memoryId);
  const removed = known.filter((other) => memory && isSameMemory(other, memory));
  return changeMemories(records, { habitId, removed });
}
