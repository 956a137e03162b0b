// Reads the number at the start of a text, however it is typed, and writes another in its style.
import { NUMBER_WORDS } from '../../text/numberWords.js';

const MULTIPLIERS = { dozen: 12, hundred: 100, thousand: 1000 };
const FRACTIONS = { '¼': 0.25, '½': 0.5, '¾': 0.75, '1/4': 0.25, '1/2': 0.5, '3/4': 0.75 };

const WORD = `(${[...NUMBER_WORDS.keys()].join('|')})\\b`;
const valueOfWord = (word) => NUMBER_WORDS.get(word?.toLowerCase()) ?? 0;
const withFraction = ([, whole = 0, fraction]) => ({ value: Number(whole) + FRACTIONS[fraction] });
const grouped = ([digits, groupMark]) => ({ value: Number(digits.replace(/\D/g, '')), groupMark });

/** The first that matches wins. */
const FORMS = [
  [/^(?:(\d+) ?)?([¼½¾])(?: (?:of )?an?\b)?/i, withFraction],
  [/^(?:(\d+) )?(1\/[24]|3\/4)(?!\d)(?: (?:of )?an?\b)?/i, withFraction],
  [/^[1-9]\d{0,2}([,.'’])\d{3}(?:\1\d{3})*(?!\d)/, grouped],
  [/^[1-9]\d?(\s)[05]00(?!\w)/, grouped],
  [
    /^\d*([.,])\d+/,
    ([digits, decimalMark]) => ({ value: Number(digits.replace(',', '.')), decimalMark }),
  ],
  [/^[1-9]\d*/, ([digits]) => ({ value: Number(digits) })],
  [/^three[ -]quarters of an?\b/i, () => ({ value: 0.75 })],
  [/^(a |one )?quarter\b(?: (?:of )?an?\b)?/i, ([, a]) => ({ value: 0.25, article: a })],
  [/^(a |one )?half\b(?:[ -](?:of )?an?\b)?/i, ([, a]) => ({ value: 0.5, article: a })],
  [/^(?:a )?couple\b(?: of\b)?/i, () => ({ value: 2 })],
  [/^an?(?= )/i, ([article]) => ({ value: 1, article })],
  [
    new RegExp(`^(?=\\w+ty\\b)${WORD}[ -]${WORD}`, 'i'),
    ([, tens, ones]) => ({ value: valueOfWord(tens) + valueOfWord(ones) }),
  ],
  [new RegExp(`^${WORD}`, 'i'), ([word]) => ({ value: valueOfWord(word) })],
];

function readPlainNumber(text) {
  for (const [pattern, read] of FORMS) {
    const match = pattern.exec(text);
    if (match) return { ...read(match), length: match[0].length };
  }
  return null;
}

/** Takes in what may follow a number: "and a half", "dozen", "hundred and fifty". */
function extend(number, text) {
  const rest = text.slice(number.length);
  const half = /^[ -]and[ -]a[ -]half\b/i.exec(rest);
  if (half) return { value: number.value + 0.5, length: number.length + half[0].length };

  const multiplier = /^[ -](dozen|hundred|thousand)\b/i.exec(rest);
  if (!multiplier) return number;
  const value = number.value * MULTIPLIERS[multiplier[1].toLowerCase()];
  const length = number.length + multiplier[0].length;

  const joint = new RegExp(`^ (?:and )?(?=${WORD})`, 'i').exec(text.slice(length));
  const remainder = joint && readNumber(text.slice(length + joint[0].length));
  if (!remainder) return { value, length, groupMark: ',' };
  const end = length + joint[0].length + remainder.length;
  return { value: value + remainder.value, length: end, groupMark: ',' };
}

/** `{value, length, article?, groupMark?, decimalMark?}`, or null when no number starts `text`. */
export function readNumber(text) {
  const number = readPlainNumber(text);
  return number?.value > 0 ? extend(number, text) : null;
}

/** Always digits, with the marks that `typed`, a result of `readNumber`, was written with. */
export function writeNumber(value, typed) {
  const { groupMark = '', decimalMark = groupMark === '.' ? ',' : '.' } = typed;
  const [whole, decimals] = String(Number(value.toFixed(2))).split('.');
  const groups = whole.replace(/\B(?=(\d{3})+$)/g, groupMark);
  return decimals ? `${groups}${decimalMark}${decimals}` : groups;
}

/** "an 8-minute walk", "an 11-minute walk", but "a 110-minute walk". */
export const articleFor = (digits) => (/^(8|1[18](?!\d))/.test(digits) ? 'an' : 'a');
