// A classifier is a multinomial logistic regression, as `npm run train` writes it: its `labels`, a
// `bias` for each, and `weights`. This one goes by words. For each word feature, its weights are
// listed as [label index, weight, label index, weight, ...].
import { featuresOf } from './features.js';

/** Weights are stored as whole numbers, this many times their size. */
export const WEIGHT_SCALE = 10;

/** Each feature of a long text counts for less, so that length alone makes nothing certain. */
export const featureValue = (features) => 1 / Math.sqrt(features.length);

export function featureScores({ bias, weights }, features) {
  const scores = [...bias];
  const value = featureValue(features);
  for (const feature of features) {
    const pairs = weights[feature] ?? [];
    for (let at = 0; at < pairs.length; at += 2) scores[pairs[at]] += pairs[at + 1] * value;
  }
  return scores;
}

export const wordScores = (classifier, text) => featureScores(classifier, featuresOf(text));

export function probabilitiesFrom(scores) {
  const top = Math.max(...scores);
  const odds = scores.map((score) => Math.exp((score - top) / WEIGHT_SCALE));
  const total = odds.reduce((sum, each) => sum + each);
  return odds.map((each) => each / total);
}

/** The probability of any label in a group, such as "crisis/self-harm" in "crisis". */
export const chanceOfGroup = (labels, probabilities, group) =>
  probabilities.reduce(
    (sum, each, at) => (labels[at].startsWith(`${group}/`) ? sum + each : sum),
    0,
  );
