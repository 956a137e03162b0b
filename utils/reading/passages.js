// A passage is a piece of a text that is read by itself.

const SENTENCE_END = /(?<=[.!?…])\s+|\n+/;
const CLAUSE_END = /[,;] | [-–—] | (?:and|but|because|although|though) /i;

/** People leave out full stops, so a longer sentence is read in parts of this many words. */
const MOST_WORDS = 30;

/** Bounds the work for a text of very short lines. */
const MOST_PASSAGES = 12;

/** `items` joined into at most `count` runs of about the same length. */
function inRuns(items, count) {
  const length = Math.ceil(items.length / count);
  return Array.from({ length: Math.ceil(items.length / length) || 0 }, (_, index) =>
    items.slice(index * length, (index + 1) * length).join(' '),
  );
}

function passagesFrom(pieces) {
  const passages = pieces.flatMap((piece) => {
    const words = piece.match(/\S+/g) ?? [];
    return inRuns(words, Math.ceil(words.length / MOST_WORDS));
  });
  return inRuns(passages, MOST_PASSAGES);
}

export const sentencesOf = (text) => passagesFrom(text.split(SENTENCE_END));

const afterWhole = (text, passages) => (passages.length > 1 ? [text, ...passages] : [text]);

export const wholeAndSentences = (text) => afterWhole(text, sentencesOf(text));

export function wholeAndClauses(text) {
  const clauses = text.split(SENTENCE_END).flatMap((sentence) => sentence.split(CLAUSE_END));
  return afterWhole(text, passagesFrom(clauses));
}
