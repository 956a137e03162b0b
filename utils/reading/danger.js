import { chanceOfGroup } from './classifier.js';

/** A sentence is read without what surrounds it, so by itself it has to be much plainer. */
const SENTENCE_FROM = 0.9;

/**
 * Whether a text belongs to a group of labels. It takes the probabilities of the whole text,
 * followed by those of each sentence.
 */
export function readsAs(group, from, labels, [whole, ...sentences]) {
  const chance = (probabilities) => chanceOfGroup(labels, probabilities, group);
  return chance(whole) >= from || sentences.some((each) => chance(each) >= SENTENCE_FROM);
}
