// A part of a reply is a sentence of our own, or `{sentence, id, mark}`. `id` names the facts that
// it rests on. `mark` is stored with the reply as `said`, so that later replies can differ from it.
import { MAX_COUNT } from '../../../utils/coach/limits.js';

const LONGEST_ASIDE = 40;

const sentenceOf = (part) => part.sentence ?? part;

export const textOf = (parts) => parts.filter(Boolean).map(sentenceOf).join(' ');

export const evidenceOf = (parts) =>
  [...new Set(parts.flatMap((part) => part?.id ?? []))].slice(0, MAX_COUNT.evidence);

export const quoted = (text) => `“${text}”`;

export const marked = (mark, part) => part && { id: part.id, sentence: sentenceOf(part), mark };

/** The first of the marked parts that has not been said, or else the one said longest ago. */
export const freshest = ({ said }, parts) =>
  parts.filter(Boolean).sort((a, b) => said.lastIndexOf(a.mark) - said.lastIndexOf(b.mark))[0];

/** The freshest of several ways to say one thing. Those that do not apply are left falsy. */
export const oneOf = (turn, name, parts) =>
  freshest(
    turn,
    parts.map((part, index) => marked(`${name}.${index}`, part)),
  );

/** A tactic's step, naming this person's minimum where that is short enough to read well. */
export function stepOf({ text }, minimum) {
  if (!minimum || minimum.length > LONGEST_ASIDE) return text;
  return text.replace(/\b(your|my) minimum\b/, (words) => `${words} (${minimum})`);
}

/** The leading parts that fit within a limit on both words and characters. */
export function within(parts, { words, characters }) {
  const fits = (text) => text.length <= characters && text.split(/\s+/).length <= words;
  return parts.reduce(
    (kept, part) => (part && fits(textOf([...kept, part])) ? [...kept, part] : kept),
    [],
  );
}
