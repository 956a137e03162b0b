// Finds phrases in `plainWording`, and combines groups of them by how close they stand.
//
// A group is a string of whole-word phrases, separated by commas or lines. In a phrase:
//   (a|b) and ?   are as in a regular expression   knees?, (my|the) habit
//   *             is any letters, or any one word  injur*, my * hurts
//   #             is any number                    # calories
//   ~3            is up to three other words       took ~3 pills
//   <end>         is the end of a clause           be here<end>, but not "be here on Monday"
//   ^ and $       are the ends of the message      ^hello$
//
// A pattern is a group, or what a function below makes of other patterns. No gap crosses a
// sentence, and every gap is bounded, so matching takes time in proportion to the text.

const NEXT_CLAUSE = `and|but|so|or|if|because|i|im|ive|id|its|is|would|anymore|any longer|at all|ever|now
  |lately|sometimes|really|though|either|honestly|tbh|lol|to be honest|for good|(?:for )?much longer
  |for long|most days|some days|these days|tonight|anyway|then|maybe|sorry|please`;
const CLAUSE_END = `(?= \\.|$| (?:${NEXT_CLAUSE.replace(/\n */g, '')})\\b)`;

function expressionFor(group) {
  const phrases = group.split(/[,\n]/).map((phrase) => phrase.trim());
  const source = phrases
    .filter(Boolean)
    .join('|')
    .replace(/\((?!\?)/g, '(?:')
    .replace(/\*/g, '\\w*')
    .replace(/#/g, '\\d+')
    .replace(/~(\d+) /g, '(?:\\w+ ){0,$1}')
    .replace(/<end>/g, CLAUSE_END);
  // Looking ahead lets matches overlap, so that one phrase cannot hide the next.
  return new RegExp(`\\b(?=(${source})\\b)`, 'g');
}

// Groups are compiled on first use: doing them all at once would stall a slow phone.
const expressions = new Map();

/** Wording that is ready to be searched many times. */
export function searchable(wording) {
  const words = wording.split(' ');
  const wordAt = words.flatMap((word, index) => Array(word.length + 1).fill(index));
  return { wording, words, wordAt, found: new Map() };
}

function spansOfGroup(group, { wording, wordAt }) {
  if (!expressions.has(group)) expressions.set(group, expressionFor(group));
  const expression = expressions.get(group);
  const spans = [];
  // Not matchAll, which copies the expression on each call and so takes most of the time.
  for (let match; (match = expression.exec(wording));) {
    spans.push({ first: wordAt[match.index], last: wordAt[match.index + match[1].length - 1] });
    expression.lastIndex = match.index + 1;
  }
  return spans;
}

/** Where a pattern stands in the text, as the positions of its first and last words. */
function spansOf(pattern, text) {
  if (!text.found.has(pattern)) {
    const spans = typeof pattern === 'string' ? spansOfGroup(pattern, text) : pattern(text);
    text.found.set(pattern, spans);
  }
  return text.found.get(pattern);
}

const positionsIn = (spans) =>
  new Set(
    spans.flatMap(({ first, last }) =>
      Array.from({ length: last - first + 1 }, (_, n) => first + n),
    ),
  );

export const holds = (text, pattern) => spansOf(pattern, text).length > 0;

/** The text with `word` in place of each stretch that the pattern covers. */
export function replacing(text, pattern, word) {
  const covered = positionsIn(spansOf(pattern, text));
  if (covered.size === 0) return text;
  const words = text.words.flatMap((own, at) => {
    if (!covered.has(at)) return own;
    return covered.has(at - 1) ? [] : word;
  });
  return searchable(words.join(' '));
}

export const anyOf =
  (...patterns) =>
  (text) =>
    patterns.flatMap((pattern) => spansOf(pattern, text));

const followedBy = (before, gap, after) => (text) => {
  const leading = spansOf(before, text);
  if (leading.length === 0) return [];
  const lastFrom = new Map(spansOf(after, text).map(({ first, last }) => [first, last]));
  return leading.flatMap(({ first, last }) => {
    const spans = [];
    for (let at = last + 1; at <= last + 1 + gap && text.words[at] !== '.'; at += 1) {
      if (lastFrom.has(at)) spans.push({ first, last: lastFrom.get(at) });
    }
    return spans;
  });
};

/** Patterns in this order, each number being the most words between its neighbours. */
export function inOrder(before, gap, after, ...rest) {
  const pair = followedBy(before, gap, after);
  return rest.length > 0 ? inOrder(pair, ...rest) : pair;
}

/** Two patterns in either order, at most `gap` words apart. */
export const near = (one, gap, other) => anyOf(inOrder(one, gap, other), inOrder(other, gap, one));

/** The first pattern, when the other is anywhere in the same message. */
export const alongWith = (pattern, other) => (text) =>
  holds(text, pattern) && holds(text, other) ? spansOf(pattern, text) : [];

/** The first pattern, when the other is nowhere in the message. */
export const unless = (pattern, other) => (text) =>
  holds(text, pattern) && !holds(text, other) ? spansOf(pattern, text) : [];

/** The first pattern, other than where it overlaps the exception. */
export const except = (pattern, exception) => (text) => {
  if (!holds(text, pattern)) return [];
  const covered = positionsIn(spansOf(exception, text));
  return spansOf(pattern, text).filter(
    ({ first, last }) => !covered.has(first) && !covered.has(last),
  );
};

/** Signs that mean little alone: it takes two different ones, on different words. */
export const twoOf =
  (...signs) =>
  (text) =>
    signs.flatMap((sign, index) => {
      const others = anyOf(...signs.slice(index + 1));
      return spansOf(alongWith(sign, except(others, sign)), text);
    });
