// A local model spends most of a turn reading, so what is long in JSON is written more briefly.
import { formatDayInFull } from '../../../utils/days/format.js';

/** A JSON schema as an outline of the reply: `{"text": string, "safety": null | "crisis"}`. */
export function outlineOf(schema) {
  const { type, properties, items, maxItems } = schema;
  const values = 'const' in schema ? [schema.const] : schema.enum;
  if (values) return values.map((value) => JSON.stringify(value)).join(' | ');

  const forms = (schema.anyOf ?? schema.oneOf)?.map(outlineOf);
  // A small model leans towards whatever comes first, and null is the usual answer.
  if (forms) return [...new Set(forms.includes('null') ? ['null', ...forms] : forms)].join(' | ');

  if (items) return `[0 to ${maxItems} of ${outlineOf(items)}]`;
  if (!properties) return type;
  const fields = Object.entries(properties).map(
    ([name, field]) => `"${name}": ${outlineOf(field)}`,
  );
  return `{${fields.join(', ')}}`;
}

/** "Friday, 1 January, morning, difficulty 4, note: tired" */
export const checkInLine = ({ localDate, timeOfDay, difficulty, note }) =>
  [
    formatDayInFull(localDate, localDate),
    timeOfDay,
    difficulty && `difficulty ${difficulty}`,
    note && `note: ${note}`,
  ]
    .filter(Boolean)
    .join(', ');
