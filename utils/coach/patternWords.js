// Finds the words and two-word phrases that recur in notes.
import { stemmer } from 'stemmer';

const LEAST_NOTES = 4;
const MOST_TERMS = 30;
const LONGEST_WORD = 24;

const FILLER = new Set(
  `a about after again all almost also am an and any are as at be because been before being bit but
  by can could day did do does doing done even feel feeling felt for from get getting go going got
  had has have he her here him his how i i'd i'll i'm i've if in into is it it's its just kind little
  lot made me more much my of off on only or our out over pretty quite really she so some still than
  that the their them then there they this though to today too up us very was we went were what when
  which while will with would you`.split(/\s+/),
);

// These restate the rating, so "harder when your note says hard" would tell nobody anything.
const RATINGS = new Set(
  'difficult easier easily easy effortless hard harder struggle struggled tough'.split(' '),
);

const isNegation = (word) => /^(no|not|never|without|cannot)$|n't$/.test(word);

/** A clause's words in order, with null for filler. "Not very tired" gives "not tired". */
function wordsOf(clause) {
  let negation = null;
  return (clause.match(/\p{L}[\p{L}\p{M}']*/gu) ?? []).map((word) => {
    if (isNegation(word)) negation = word;
    if (isNegation(word) || FILLER.has(word)) return null;
    const text = negation ? `${negation} ${word}` : word;
    const key = `${negation ? '!' : ''}${stemmer(word)}`;
    negation = null;
    return RATINGS.has(word) || word.length < 2 || text.length > LONGEST_WORD
      ? null
      : { key, text };
  });
}

/** A key for each word of a text that is not filler. Forms of one word have the same key. */
export const wordKeysOf = (text) =>
  termsOf(text).flatMap(({ key }) => (key.includes(' ') ? [] : key));

function termsOf(note) {
  const clauses = note
    .toLowerCase()
    .replaceAll('’', "'")
    .split(/[.,;:!?\n]/);
  const words = clauses.flatMap((clause) => [...wordsOf(clause), null]);
  return words.flatMap((word, index) => {
    const next = words[index + 1];
    if (!word) return [];
    if (!next) return [word];
    return [word, { key: `${word.key} ${next.key}`, text: `${word.text} ${next.text}` }];
  });
}

/**
 * The commonest terms, as `{text, dates}`. Terms that always come together are one finding, named
 * by the longest of them: "slept badly", not also "slept" and "badly".
 */
export function recurringTerms(checkIns) {
  const terms = new Map();
  for (const { note, localDate } of checkIns) {
    for (const { key, text } of termsOf(note ?? '')) {
      if (!terms.has(key)) terms.set(key, { text, dates: new Set() });
      terms.get(key).dates.add(localDate);
    }
  }

  const byDates = new Map();
  for (const term of terms.values()) {
    if (term.dates.size < LEAST_NOTES) continue;
    const dates = [...term.dates].join();
    if (term.text.length > (byDates.get(dates)?.text.length ?? 0)) byDates.set(dates, term);
  }
  return [...byDates.values()].sort((a, b) => b.dates.size - a.dates.size).slice(0, MOST_TERMS);
}
