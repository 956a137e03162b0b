const SMALL = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const SPELT = new RegExp(
  `\\b(?:(${TENS.join('|')})(?:[- ](${SMALL.slice(1, 10).join('|')}))?|(${SMALL.join('|')}))\\b`,
  'g',
);

function valueOf(word, tens, units, small) {
  // "One" is far more often a pronoun or a figure of speech than a count.
  if (small === 'one') return word;
  if (small) return SMALL.indexOf(small);
  return (TENS.indexOf(tens) + 2) * 10 + (units ? SMALL.indexOf(units) : 0);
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
