import { readFile } from 'node:fs/promises';
import { probabilitiesFrom, wordScores } from '../../../utils/reading/classifier.js';
import { meaningScores, standardised } from './meaning.js';

/** Words and meaning make different mistakes, so their scores are added, each at this weight. */
const WEIGHT_OF_EACH = 0.52;

const readTrained = async (name) =>
  JSON.parse(await readFile(new URL(`./trained/${name}.json`, import.meta.url)));

/**
 * Resolves to `look`, four classifiers of texts, and those of `phrases` (phrases.js). `look(text)`
 * resolves to the text as the four take it, and each has `labels` and `probabilities(looked)`. `encode` may be null.
 */
export async function loadClassifiers(encode) {
  const byWords = await readTrained('words');
  const { scale, ...byMeaning } = encode ? await readTrained('meaning') : {};

  function combined(name) {
    const meaning = encode && {
      bias: byMeaning[name].bias,
      weights: byMeaning[name].weights.map((row) => Float32Array.from(row)),
    };
    function probabilities({ text, vector }) {
      const scores = wordScores(byWords[name], text);
      if (!meaning) return probabilitiesFrom(scores);
      return probabilitiesFrom(
        meaningScores(meaning, vector).map((score, at) => (score + scores[at]) * WEIGHT_OF_EACH),
      );
    }
    return { labels: byWords[name].labels, probabilities };
  }

  return {
    look: async (text) => ({ text, vector: encode && standardised(scale, await encode(text)) }),
    messages: combined('messages'),
    notes: combined('notes'),
    life: combined('life'),
    requests: combined('requests'),
    phrases: byWords.phrases,
  };
}
