// A part of a reply is a sentence of our own, or a fact, which also brings its id as evidence.
import { MAX_COUNT } from '../../../utils/coach/limits.js';

const LONGEST_ASIDE = 40;

export const sentenceOf = (part) => part.sentence ?? part;

export const textOf = (parts) => parts.filter(Boolean).map(sentenceOf).join(' ');

export const evidenceOf = (parts) =>
  [...new Set(parts.flatMap((part) => part?.id ?? []))].slice(0, MAX_COUNT.evidence);

export const quoted = (text) => `“${text}”`;

/** A tactic's step, naming this person's minimum where that is short enough to read well. */
export function stepOf({ text }, minimum) {
  if (!minimum || minimum.length > LONGEST_ASIDE) return text;
  return text.replace(/\b(your|my) minimum\b/, (words) => `${words} (${minimum})`);
}

/** Whether `said` holds a tactic's step, whichever minimum it named. */
export const holdsStep = (said, { text }) =>
  text.split(/(?<=\bminimum)\b/).every((piece) => said.includes(piece));

/** The leading parts that fit within a limit on both words and characters. */
export function within(parts, { words, characters }) {
  const fits = (text) => text.length <= characters && text.split(/\s+/).length <= words;
  return parts.reduce(
    (kept, part) => (part && fits(textOf([...kept, part])) ? [...kept, part] : kept),
    [],
  );
}
