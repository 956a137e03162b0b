import { NUMBER_WORDS, TENS_WORDS, UNIT_WORDS } from '../../../utils/text/numberWords.js';

const VALUES = new Map([['zero', 0], ...NUMBER_WORDS]);

const SPELT = new RegExp(
  `\\b(?:(${TENS_WORDS.join('|')})[- ](${UNIT_WORDS.join('|')})|${[...VALUES.keys()].join('|')})\\b`,
  'g',
);

function valueOf(word, tens, units) {
  // "One" is far more often a pronoun or a figure of speech than a count.
  if (word === 'one') return word;
  return tens ? VALUES.get(tens) + VALUES.get(units) : VALUES.get(word);
}

/** Lower case, without Markdown's emphasis or list numbers, and with numbers as plain digits. */
export const withDigits = (text) =>
  text
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(/[*_`]|^\s*\d+[.)] /gm, '')
    .replace(/(?<=\d),(?=\d{3}\b)/g, '')
    .replace(SPELT, valueOf)
    .replace(/\b(a|one|\d) hundred(?: and (\d\d?))?\b/g, (_, hundreds, rest = 0) =>
      String((Number(hundreds) || 1) * 100 + Number(rest)),
    );

export const NUMBER = /\d+(?:\.\d+)?/g;

export const numbersIn = (text) => (withDigits(text).match(NUMBER) ?? []).map(Number);
