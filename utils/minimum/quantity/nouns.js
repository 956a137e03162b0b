// Finds the thing that a number counts: "pages" in " new pages of my book".
import pluralize from 'pluralize';
import { COUNTED_THINGS, NOT_COUNTED, OTHER_UNITS, PHRASE_ENDS, plainWord } from './vocabulary.js';

const LONGEST_PHRASE = 4;
const NEXT_WORD = /^\s*((?:push|press|pull|chin|sit|step|warm) ups?\b|[a-zà-ɏ][a-zà-ɏ'’-]*)/i;

/** Words that `pluralize` gets wrong for this field. */
const PLURALS = new Map(
  Object.entries({
    veg: 'veg',
    kanji: 'kanji',
    xp: 'xp',
    burpee: 'burpees',
    veggie: 'veggies',
    smoothie: 'smoothies',
    selfie: 'selfies',
    calorie: 'calories',
    pomodoro: 'pomodoros',
    lunge: 'lunges',
    ollie: 'ollies',
    plie: 'plies',
    haiku: 'haikus',
    sudoku: 'sudokus',
  }),
);
const SINGULARS = new Map([...PLURALS].map(([singular, plural]) => [plural, singular]));

export function inflect(word, count) {
  const lower = word.toLowerCase();
  const singular = SINGULARS.get(lower) ?? lower;
  if (!PLURALS.has(singular)) return pluralize(word, count);
  const form = count === 1 ? singular : PLURALS.get(singular);
  return word.slice(0, singular.length) + form.slice(singular.length);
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
    const plural = plurals.find(isKnown) ?? plurals.at(-1);
    const singular = words.find(isKnown);
    return plural ?? (singular && { ...singular, isAdjective: singular !== words.at(-1) });
  }
  const last = words.at(-1);
  // "1 painting" ends in its noun, but "1 letter posted" and "1 hymn slowly" do not.
  const ending = words.length > 1 ? /(ly|ed|ing|more)$/i : /^more$/i;
  const couldBeNoun = last && !isPlural(last.word) && !ending.test(last.word);
  return endOfRun(words, isKnown) ?? (couldBeNoun ? last : undefined);
}

/**
 * `{word, key, start, end}` for what `count` counts at the start of `text`, if anything. In
 * "500 word essay" that is "word", with `isAdjective` set.
 */
export function readNoun(text, count) {
  const words = leadingWords(text);
  const head = headOf(words, count);
  const isEffort = (key) => !OTHER_UNITS.has(key) && !NOT_COUNTED.has(key);
  return head && !OTHER_UNITS.has(words[0].key) && isEffort(head.key) ? head : undefined;
}
