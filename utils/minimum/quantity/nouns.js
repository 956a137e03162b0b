// Finds the thing that a number counts: "pages" in " new pages of my book".
import pluralize from 'pluralize';
import { COUNTED_THINGS, NOT_EFFORT, PHRASE_ENDS, plainWord } from './vocabulary.js';

const LONGEST_PHRASE = 4;
const NEXT_WORD = /^\s*((?:push|press|pull|chin|sit|step|warm) ups?\b|[a-zà-ɏ][a-zà-ɏ'’-]*)/i;

/** Words that `pluralize` gets wrong for this field. */
const PLURALS = new Map(
  Object.entries({
    veg: 'veg',
    kanji: 'kanji',
    burpee: 'burpees',
    veggie: 'veggies',
    smoothie: 'smoothies',
    selfie: 'selfies',
    calorie: 'calories',
    pomodoro: 'pomodoros',
    lunge: 'lunges',
    ollie: 'ollies',
    plie: 'plies',
  }),
);
const SINGULARS = new Map([...PLURALS].map(([singular, plural]) => [plural, singular]));

export function inflect(word, count) {
  const lower = word.toLowerCase();
  const singular = SINGULARS.get(lower) ?? lower;
  if (!PLURALS.has(singular)) return pluralize(word, count);
  return word[0] + (count === 1 ? singular : PLURALS.get(singular)).slice(1);
}

/** The form in which the vocabulary lists a noun. */
export const nounKey = (word) => plainWord(inflect(word, 1));

export const keysIn = (text) => (text.match(/[a-z]+/gi) ?? []).map(nounKey);

const isPlural = (word) => !/['’]/.test(word) && inflect(word, 1) !== word;

/** The words at the start of `text`, up to punctuation or a word such as "of". */
function leadingWords(text) {
  const words = [];
  let end = 0;
  while (words.length < LONGEST_PHRASE) {
    const match = NEXT_WORD.exec(text.slice(end));
    if (!match || PHRASE_ENDS.has(match[1].toLowerCase())) break;
    end += match[0].length;
    words.push({ word: match[1], key: nounKey(match[1]), start: end - match[1].length, end });
  }
  return words;
}

const isKnown = ({ key }) => COUNTED_THINGS.has(key);

/** The last of the first run that passes: "puzzle" in "word puzzle today". */
function endOfRun(words, passes) {
  const first = words.findIndex(passes);
  return words.find((_, index) => first >= 0 && index >= first && !passes(words[index + 1] ?? {}));
}

function headOf(words, count) {
  if (count > 1) {
    const plurals = words.filter(({ word }) => isPlural(word));
    return plurals.find(isKnown) ?? plurals.at(-1) ?? endOfRun(words, isKnown);
  }
  const last = words.at(-1);
  const couldBeNoun = last && !isPlural(last.word) && !/(ly|ed|ing|more)$/i.test(last.word);
  return endOfRun(words, isKnown) ?? (couldBeNoun ? last : undefined);
}

/** `{word, key, start, end}` for what `count` counts at the start of `text`, if anything. */
export function readNoun(text, count) {
  const words = leadingWords(text);
  if (NOT_EFFORT.has(words[0]?.key) && !words.slice(1).some(isKnown)) return undefined;
  const head = headOf(words, count);
  return NOT_EFFORT.has(head?.key) ? undefined : head;
}
