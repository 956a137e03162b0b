import { mapValues } from '../objects/mapValues.js';
import { DEFINITIONS } from '../records/definitions/index.js';
import * as parts from './parts.js';
import { storedReply } from './replies.js';

const RECORD_SCHEMAS = mapValues(DEFINITIONS, ({ shape }) => shape({ ...parts, storedReply }));

function defaultMessage({ code, input, expected, values }) {
  if (input === undefined) return 'is missing';
  if (code === 'invalid_value') return `is not one of ${values.join(', ')}`;
  return code === 'invalid_type' ? `is not of type ${expected}` : 'is not allowed';
}

/** Zod's `{ data }` or `{ error }`. The data has only the fields of the kind's shape. */
export const parseRecord = (kind, record) =>
  RECORD_SCHEMAS[kind].safeParse(record, { error: defaultMessage, reportInput: true });

/** One of that error's issues in words: "difficulty (9) is not a whole number from 1 to 5". */
export function describeIssue({ path, message, input }) {
  const shown = JSON.stringify(input);
  const value = shown?.length <= 40 ? ` (${shown})` : '';
  return `${path.join('.') || 'it'}${value} ${message}`;
}
