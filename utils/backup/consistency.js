import { mapValues } from '../objects/mapValues.js';
import { DEFINITIONS } from '../records/definitions/index.js';
import { versionsOf } from '../records/select.js';
import { timelineFaults } from './timeline.js';

function firstRepeat(list, keyOf) {
  const seen = new Set();
  return list.find((record) => {
    const key = keyOf(record);
    return key !== null && seen.size === seen.add(key).size;
  });
}

function* repeatsIn(records) {
  for (const [kind, list] of Object.entries(records)) {
    const sameId = firstRepeat(list, ({ id }) => id);
    if (sameId) yield `two of its ${kind} have the id ${sameId.id}`;

    const { unique } = DEFINITIONS[kind];
    const sameKey = unique && firstRepeat(list, unique.keyOf);
    if (sameKey) yield unique.clash(sameKey);
  }
}

function* orphansIn(records) {
  const ids = mapValues(records, (list) => new Set(list.map(({ id }) => id)));
  const isMissing = (owner) => owner && !ids[owner.kind].has(owner.id);
  for (const [kind, list] of Object.entries(records)) {
    const { ownerOf } = DEFINITIONS[kind];
    const owner = ownerOf && list.map(ownerOf).find(isMissing);
    if (owner) {
      yield `some of its ${kind} belong to ${DEFINITIONS[owner.kind].noun} that is not in the file`;
    }
  }
}

/** Yields, in words, each way in which well-formed records contradict each other. */
export function* contradictionsIn(records, exportedAt) {
  yield* repeatsIn(records);
  yield* orphansIn(records);

  const strayed = records.checkIns.find(
    ({ habitId, versionId }) =>
      versionId && !versionsOf(records, habitId).some(({ id }) => id === versionId),
  );
  if (strayed) {
    yield `the check-in for ${strayed.localDate} names a version that is not in the file`;
  }

  for (const habit of records.habits) yield* timelineFaults(habit, records, exportedAt);
}
