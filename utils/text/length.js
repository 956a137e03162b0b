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
