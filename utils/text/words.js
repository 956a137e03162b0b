/** "1 day", "2 days". For our own nouns, which all take a plain "s". */
export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "a", "a and b", "a, b and c" */
export const listOf = (items) =>
  items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items[0];

export const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

/** One line, with no outer or repeated spaces. */
export const tidyLine = (text) => text.replace(/\s+/g, ' ').trim();

/** True when nothing in `text` would show: it is empty, spaces or invisible characters. */
export const isBlank = (text) => !/[^\s\u00AD\u200B-\u200F\u2060\u2800\u3164]/.test(text ?? '');
