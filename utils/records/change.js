// Both functions return the same array when nothing changes, so the store has nothing to write.

/** `list` with `changes` merged into the record that has this id. */
export function withChanges(list, id, changes) {
  const index = list.findLastIndex((record) => record.id === id);
  if (index < 0) return list;
  if (Object.entries(changes).every(([field, value]) => list[index][field] === value)) return list;
  const next = [...list];
  next[index] = { ...list[index], ...changes };
  return next;
}

export function without(list, isRemoved) {
  const kept = list.filter((record) => !isRemoved(record));
  return kept.length === list.length ? list : kept;
}
