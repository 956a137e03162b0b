export const UNIT_WORDS = 'one two three four five six seven eight nine'.split(' ');

const TEEN_WORDS =
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');

export const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

/** The value of each number that is one word, from "one" to "ninety". */
export const NUMBER_WORDS = new Map([
  ...[...UNIT_WORDS, ...TEEN_WORDS].map((word, index) => [word, index + 1]),
  ...TENS_WORDS.map((word, index) => [word, (index + 2) * 10]),
]);
