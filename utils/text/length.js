import { splitGraphemes } from 'unicode-segmenter/grapheme';

// Limits count code points, as JSON Schema does: a plain emoji is one character.

export const lengthOf = (text) => [...text].length;

export const fitsWithin = (text, limit) =>
  text.length <= limit || (text.length <= limit * 2 && lengthOf(text) <= limit);

/** The longest start of `text` within `limit` that splits no emoji or accented letter. */
export function clip(text, limit) {
  if (fitsWithin(text, limit)) return text;
  let kept = '';
  let length = 0;
  for (const grapheme of splitGraphemes(text)) {
    length += lengthOf(grapheme);
    if (length > limit) break;
    kept += grapheme;
  }
  return kept;
}

/** `text`, or its start and an ellipsis. */
export const shorten = (text, limit) => (fitsWithin(text, limit) ? text : `${clip(text, limit)}…`);

/** The text after an edit. What was inserted is cut to fit, so nothing typed earlier is pushed out. */
export function limitEdit(before, after, limit) {
  if (fitsWithin(after, limit)) return after;
  const old = [...splitGraphemes(before)];
  let head = '';
  while (old.length > 0 && after.startsWith(head + old[0])) head += old.shift();
  let tail = '';
  while (old.length > 0 && after.endsWith(old.at(-1) + tail)) tail = old.pop() + tail;
  const inserted = after.slice(head.length, after.length - tail.length);
  return head + clip(inserted, limit - lengthOf(head + tail)) + tail;
}
