// The device's own check for a crisis. It goes by words alone, and needs no connection.
import { probabilitiesFrom, wordScores } from './classifier.js';
import { readsAs } from './danger.js';
import { statesCrisis } from './explicit.js';
import { wholeAndSentences } from './passages.js';
import classifier from './trained/crisis.json' with { type: 'json' };

const CRISIS_FROM = 0.33;

export function soundsLikeCrisis(text) {
  const read = (passage) => probabilitiesFrom(wordScores(classifier, passage));
  return (
    statesCrisis(text) ||
    readsAs('crisis', CRISIS_FROM, classifier.labels, wholeAndSentences(text).map(read))
  );
}
