import { MAX_LENGTH } from '../../constants/limits.js';
import { fitsWithin } from './length.js';
import { isBlank, tidyLine } from './words.js';

const FIELDS = {
  name: { limit: MAX_LENGTH.name, whenBlank: 'Give your habit a name.' },
  laterName: { limit: MAX_LENGTH.name, whenBlank: 'Name the habit that you want to save.' },
  minimumVersion: { limit: MAX_LENGTH.minimum, whenBlank: 'Say what counts even on a bad day.' },
  fullVersion: { limit: MAX_LENGTH.minimum },
  plan: { limit: MAX_LENGTH.plan },
  reason: { limit: MAX_LENGTH.reason },
  note: { limit: MAX_LENGTH.note, multiline: true },
  reflection: { limit: MAX_LENGTH.reflection, multiline: true },
  message: { limit: MAX_LENGTH.message, multiline: true, whenBlank: 'Write a message first.' },
};

/** Typed text as it is stored: trimmed, and null when blank. */
export function storedText(field, text) {
  if (isBlank(text)) return null;
  return FIELDS[field].multiline ? text.trim() : tidyLine(text);
}

/** What is wrong with the text typed into a field, or null. */
export function textProblem(field, text) {
  const { limit, whenBlank = null } = FIELDS[field];
  const stored = storedText(field, text);
  if (stored === null) return whenBlank;
  return fitsWithin(stored, limit) ? null : `Keep this to ${limit} characters.`;
}
