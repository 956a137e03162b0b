// Finds the notes that a question is about.
import { stemmer } from 'stemmer';
import { checkInsBetween } from '../checkIns/lookup.js';
import { periodsIn } from '../days/periods.js';
import { MAX_COUNT } from './limits.js';
import { wordKeysOf } from './patternWords.js';

const ASKING_FOR_A_NOTE = 'note write wrote written jot mention say said'.split(' ').map(stemmer);
const OF_THE_QUESTION = [...ASKING_FOR_A_NOTE, ...'last latest read back show'.split(' ')];

export const mayAskForNotes = (text) =>
  wordKeysOf(text).some((key) => ASKING_FOR_A_NOTE.includes(key));

function sharingAWord(noted, text) {
  const asked = wordKeysOf(text).filter((key) => !OF_THE_QUESTION.includes(key));
  // Splitting years of notes into words is slow, so most are ruled out by a plain search first.
  const mayHold = (note) => asked.some((key) => note.includes(key.slice(1, -1)));
  const found = [];
  for (let at = noted.length - 1; at >= 0 && found.length < MAX_COUNT.askedNotes; at -= 1) {
    const note = noted[at].note.toLowerCase();
    if (mayHold(note) && wordKeysOf(note).some((key) => asked.includes(key)))
      found.unshift(noted[at]);
  }
  return found;
}

/** The latest few check-ins whose notes share a word with `text`, or are from the days that it names. */
export function notesAskedAbout(checkIns, text, today) {
  const [period] = periodsIn(text, today);
  const days = period ? checkInsBetween(checkIns, period.first, period.last) : checkIns;
  const noted = days.filter(({ note, isNoteWithheld }) => note && !isNoteWithheld);
  const matching = sharingAWord(noted, text);
  return matching.length === 0 && period ? noted.slice(-MAX_COUNT.askedNotes) : matching;
}
