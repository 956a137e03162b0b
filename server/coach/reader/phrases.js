// Finds the phrase of a message that is a plan, or another habit's name. A classifier judges each
// word by itself and its neighbours, as "inside" the phrase or "outside" it.
import { featureScores } from '../../../utils/reading/classifier.js';
import { plainText } from '../../../utils/reading/features.js';

const WORD = /[\p{L}\p{N}]+(?:['’:-][\p{L}\p{N}]+|\.\d\w*)*|\S/gu;
const NEIGHBOURS = [-3, -2, -1, 0, 1, 2];
const REACH = 6;

/** Each word or mark of `text`, with its `start`, its `end` and its `features`. */
export function wordsInContext(text) {
  const matches = [...text.matchAll(WORD)];
  const words = matches.map(([word]) => plainText(word).replace(/\d+/g, '#'));
  return matches.map(({ 0: word, index: start }, at) => {
    const near = (offset) => words[at + offset] ?? '.';
    const features = [
      ...NEIGHBOURS.flatMap((offset) => [
        `${offset} ${near(offset)}`,
        `${offset} ${near(offset)} ${near(offset + 1)}`,
      ]),
      ...words.slice(Math.max(0, at - REACH), at).map((earlier) => `<${earlier}`),
      ...words.slice(at + 1, at + REACH).map((later) => `>${later}`),
      `~${near(0).slice(-3)}`,
      `=${near(0).slice(0, 4)}`,
    ];
    return { start, end: start + word.length, features };
  });
}

/** The run of words that is most surely inside, or null when no word is. */
export function phraseIn(classifier, text) {
  let best = { score: 0 };
  let run = best;
  for (const { start, end, features } of wordsInContext(text)) {
    const [inside, outside] = featureScores(classifier, features);
    const before = run.score > 0 ? run : { start, score: 0 };
    run = { start: before.start, end, score: before.score + inside - outside };
    if (run.score > best.score) best = run;
  }
  return best.score > 0 ? text.slice(best.start, best.end) : null;
}
