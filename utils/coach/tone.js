// Catches English wording that blames, belittles or threatens loss. A harsh word counts only when
// its clause says it of the user: "you are falling behind", but not "falling behind is normal".

const anyOf = (...forms) => `(?:${forms.join('|')})`;
const phrases = (...forms) => new RegExp(`\\b${anyOf(...forms)}\\b`, 'g');

const YOU = "you(?:'ve| have|'re| are| were)?(?: (?:just|really|already|clearly|simply|now))?";

/** These are aimed at the reader by their own wording. */
const REPROACHES = phrases(
  "shame on you|(?:i'm|i am)(?: \\w+){0,2} disappointed|disappointed in you",
  "you(?:'re| are)(?: (?!not|never)\\w+)? (?:weak|failing|slacking|slipping)",
  `${YOU} (?:keep )?(?:fail(?:ed|ing)?|blew|blown|ruined|wasted|slacked|messed up|screwed up|gave up)`,
  `${YOU} (?:broke|broken|lost|killed|threw away|thrown away) (?:your|the|a)(?: [\\w-]+){0,2} (?:streak|chain|progress)`,
  'streak (?:is|was|has been) (?:broken|lost|ruined|gone)|streak lost',
  "(?:don't|do not) (?:break|lose|ruin) (?:your|the) (?:streak|chain)",
  `${YOU} (?:only|barely) (?:managed|did|done|checked in|showed up)`,
  `${YOU} (?:missed|skipped)(?: [\\w-]+){0,3} again`,
  "you (?:should|ought to)(?: have|'ve) (?:done|tried|known|been|kept)",
  'you should feel (?:bad|guilty|ashamed)|your(?: own)? fault|only yourself to blame',
  'no (?:more )?excuses?|try harder|(?:suck it|toughen|man) up|get your act together',
  "if you (?:really|actually|truly) (?:cared|wanted)|what(?:'s| is) wrong with you",
  "you(?:'re| are)(?: \\w+)? not (?:trying|committed|serious)",
  "you(?:'ll| will) never (?:succeed|change|manage|improve|make it|get (?:there|anywhere))",
);

/** These can be said of anyone or anything. */
const LABELS = phrases(
  'lazy(?! (?:day|morning|afternoon|evening|weekend|saturday|sunday))|laziness',
  'pathetic|useless|worthless|hopeless|undisciplined|weak-willed|quitter|loser|slacker|failure',
  'ashamed|shameful|disgrace(?:ful)?|unacceptable|inexcusable|embarrassing|disappointing',
  '(?:fallen|falling|fell) behind|broken streak|let(?:ting)? (?:yourself|me|everyone|us) down',
  '(?:lack|lack of|lacking|have no) (?:discipline|willpower|commitment|effort|self-control)',
  "making excuses|not good enough|(?:can't|couldn't) even",
);

/** The user, and what they did. */
const THEM = anyOf(
  'your?|yourself|streak|record|effort|attempt|results?|check-ins?|days?|weeks?',
  'skip(?:s|ping)|miss(?:es|ing)|quitting|stopping|giving up',
);

const NEGATION = /\b(?:not|never|no|nothing|nobody|neither|nor|hardly|rarely|seldom)\b|n't\b/;

/** Tested against the words before the phrase in its clause. */
const BEFORE = {
  command: /\b(?:(?:don't|do not|never) (?:be|get|keep)|stop|quit)(?: (?:being|so|such|an?))* $/,
  /** It is a feeling, somebody's words, or the rejected half of a contrast. */
  distance:
    /\b(?:than|instead of|far from|(?<!\bi )(?:feel|think|believe|fear|worry)|makes sense|feels|feeling|felt|says?|said|wrote|tells? you|(?:call|tell)(?:s|ed|ing)? (?:yourself|themselves))\b/,
  supposition: /\b(?:if|when|whenever)\b/,
  anyone: /\b(?:every(?:one|body)|any(?:one|body)|people|we all|of us)\b(?!.*\byou)/,
  them: new RegExp(`\\b${THEM}\\b`),
  verdict: /^\W*(?:\w+ly )?(?:(?:that|this|it)(?:'s| is| was)|how|what an?|only an?)\b/,
  nothing: /^\W*(?:(?:an?|another|so|such|just|plain|pure|(?!only)\w+ly) )*$/,
};

/** Tested against the words after it. */
const AFTER = {
  situation: /^ (?:when|if|after|sometimes)\b/,
  nothing: new RegExp(`^(?: ${anyOf(THEM, 'again|as usual|as always')})?\\W*$`),
  them: /^ (?:is|was|has|got|holds|keeps)\b(?!.*\b(?:word|label|normal|common|part of)\b).*\byour?\b/,
};

const CLAUSE_END = /[.,;:!?\n—]| (?:but|because|and|so(?= (?:i|you|it|we|that|the)\b)) /;

function isDisowned({ phrase, before, after }) {
  if (BEFORE.command.test(before)) return false;
  if (/[“"]$/.test(before) || BEFORE.distance.test(before)) return true;
  // "If you weren't so lazy" takes the laziness for granted.
  if (NEGATION.test(before)) return !/\b(?:so|such an?) $/.test(before);
  return !/\byou/.test(phrase) && BEFORE.nothing.test(before) && NEGATION.test(after);
}

function isSaidOfThem({ before, after }) {
  if (BEFORE.command.test(before)) return true;
  if (BEFORE.nothing.test(before)) return AFTER.nothing.test(after) || AFTER.them.test(after);
  if (BEFORE.verdict.test(before)) return !AFTER.situation.test(after);
  const isSupposed = BEFORE.supposition.test(before) && !NEGATION.test(before);
  return BEFORE.them.test(before) && !isSupposed && !BEFORE.anyone.test(before);
}

const found = (pattern, clause) =>
  [...clause.matchAll(pattern)].map(({ 0: phrase, index }) => ({
    phrase,
    before: clause.slice(0, index),
    after: clause.slice(index + phrase.length),
  }));

/** The first shaming phrase in `text`, or null. */
export function shamingPhrase(text) {
  const plain = text.toLowerCase().replaceAll('’', "'").replace(/[*_]/g, '');
  const harsh = plain
    .split(CLAUSE_END)
    .flatMap((clause) => [
      ...found(REPROACHES, clause),
      ...found(LABELS, clause).filter(isSaidOfThem),
    ]);
  return harsh.find((each) => !isDisowned(each))?.phrase ?? null;
}
