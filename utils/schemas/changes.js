import { DEFINITIONS } from '../records/definitions/index.js';
import { RECORD_KINDS } from '../records/kinds.js';
import { recordById } from '../records/select.js';
import { describeIssue, parseRecord } from './records.js';

/** An issue for each field that parsing left out, since Restore would lose it in the same way. */
function undeclaredFields(given, parsed, path = []) {
  if (given === parsed || given === undefined) return [];
  if (parsed === undefined) return [{ path, message: 'is not a known field' }];
  if (given === null || typeof given !== 'object') return [];
  return Object.keys(given).flatMap((key) =>
    undeclaredFields(given[key], Object.hasOwn(parsed, key) ? parsed[key] : undefined, [
      ...path,
      key,
    ]),
  );
}

/** A fault that was already stored is let through, so that an odd record can still be edited. */
function newIssue(before, kind, record) {
  const { data, error } = parseRecord(kind, record);
  const issues = error?.issues ?? undeclaredFields(record, data);
  if (issues.length === 0) return undefined;
  const stored = recordById(before, kind, record.id);
  return issues.find(({ path: [field] }) => !stored || !field || stored[field] !== record[field]);
}

/** In words, the first way in which a new or changed record breaks its shape. Null if none does. */
export function faultInChange(before, after) {
  for (const kind of RECORD_KINDS.filter((each) => after[each] !== before[each])) {
    const unchanged = new Set(before[kind]);
    for (const record of after[kind]) {
      const issue = !unchanged.has(record) && newIssue(before, kind, record);
      if (issue) return `in ${DEFINITIONS[kind].noun}, ${describeIssue(issue)}`;
    }
  }
  return null;
}
