import { clip } from '../text/length.js';
import { MAX_COACH_TEXT } from './limits.js';

/** `label` fits a chip, `sentence` stands alone, and `data` holds the same figures for code. */
export const fact = (id, label, sentence, data) => ({
  id,
  label: clip(label, MAX_COACH_TEXT.factLabel),
  sentence: clip(sentence, MAX_COACH_TEXT.factSentence),
  data,
});

/** A mean as the app shows it, so that a fact's `data` agrees with its words. */
export const toTenths = (mean) => (mean === null ? null : Number(mean.toFixed(1)));

/** A closing clause for a sentence, or nothing when no difficulty was recorded. */
export const atDifficulty = (mean) =>
  mean === null ? '' : `, at an average difficulty of ${mean.toFixed(1)}`;
