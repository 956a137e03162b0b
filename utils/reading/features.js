import { stemmer } from 'stemmer';

const TOKEN = /[\p{L}\p{M}]+|\d+|[.,;:!?\n]|\p{So}/gu;
const PAUSE = /^([.,;:!?\n]|but)$/;
const NEGATION =
  /^(no|not|never|without|hardly|barely|cannot|(do|does|did|is|was|are|were|has|have|ca|could|wo|would|ai)nt)$/;

/** How many words after "not" it turns round. */
const NEGATION_REACH = 3;
const PIECE_LENGTH = 4;

/** Lower case, with no accents, apostrophes or invisible marks, and "sooo" cut to "soo". */
export const plainText = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['‘’ʼ`\u0300-\u036f\u200b-\u200d]/g, '')
    .replace(/([a-z])\1{2,}/g, '$1$1');

/** Overlapping pieces of a word, by which a misspelling still resembles it. */
function piecesOf(word) {
  const marked = `<${word}>`;
  const count = word.length < PIECE_LENGTH ? 0 : marked.length - PIECE_LENGTH + 1;
  return Array.from({ length: count }, (_, at) => `~${marked.slice(at, at + PIECE_LENGTH)}`);
}

/** What a classifier sees of a text's words: stems, pairs of them, negated ones and pieces. */
export function featuresOf(text) {
  const features = new Set();
  let previous = '^';
  let negatedWords = 0;
  for (const token of plainText(text).match(TOKEN) ?? []) {
    if (PAUSE.test(token)) negatedWords = 0;
    if (/^[.,;:\n]$/.test(token)) continue;
    const stem = /\d/.test(token) ? '#' : stemmer(token);
    features.add(negatedWords > 0 ? `-${stem}` : `+${stem}`).add(`${previous} ${stem}`);
    for (const piece of piecesOf(token)) features.add(piece);
    negatedWords = NEGATION.test(token) ? NEGATION_REACH : negatedWords - 1;
    previous = stem;
  }
  return [...features.add(`${previous} $`)];
}
