import { without } from './change.js';
import { DEFINITIONS } from './definitions/index.js';

/** Removes the records of a kind that pass `isRemoved`, what they own, and what that owns. */
export function removeWithOwned(records, kind, isRemoved) {
  const ids = new Set(records[kind].filter(isRemoved).map(({ id }) => id));
  if (ids.size === 0) return records;

  const isGone = (owner) => owner?.kind === kind && ids.has(owner.id);
  let left = { ...records, [kind]: without(records[kind], ({ id }) => ids.has(id)) };
  for (const [ownedKind, { ownerOf }] of Object.entries(DEFINITIONS)) {
    if (ownerOf) left = removeWithOwned(left, ownedKind, (record) => isGone(ownerOf(record)));
  }
  return left;
}
