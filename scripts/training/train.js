import { standardised } from '../../server/coach/reader/meaning.js';
import { mapValues } from '../../utils/objects/mapValues.js';
import { featuresOf } from '../../utils/reading/features.js';
import { fitMeaning, fitWords } from './fit.js';
import { forTheDevice } from './lessons.js';
import { scaleOf } from './vectors.js';

// Rare features and small weights are left out, and many more of them from what the app carries.
const ON_THE_BACKEND = { leastSeen: 2, leastWeight: 6 };
const ON_THE_DEVICE = { leastSeen: 6, leastWeight: 40 };

const samplesOf = (lesson, inputOf) =>
  lesson.map(({ text, label }) => ({ label, input: inputOf(text) }));

export const trainWords = (lessons, phraseLessons) => ({
  ...mapValues(lessons, (lesson) => fitWords(samplesOf(lesson, featuresOf), ON_THE_BACKEND)),
  phrases: mapValues(phraseLessons, (samples) => fitWords(samples, ON_THE_BACKEND)),
});

export const trainDevice = (lessons) =>
  fitWords(samplesOf(forTheDevice(lessons), featuresOf), ON_THE_DEVICE);

export async function trainMeaning(lessons, encode) {
  const vectors = new Map();
  for (const { text } of Object.values(lessons).flat()) vectors.set(text, await encode(text));
  const scale = scaleOf([...vectors.values()]);
  const inputOf = (text) => standardised(scale, vectors.get(text));
  return { scale, ...mapValues(lessons, (lesson) => fitMeaning(samplesOf(lesson, inputOf))) };
}
