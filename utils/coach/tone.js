// Catches English wording that blames, belittles or threatens loss. It knows phrases, not meaning.

const YOU = "you(?:'ve| have|'re| are| were)?(?: (?:just|really|already|clearly|simply|now))?";

const SHAMING = new RegExp(
  `\\b(?:${[
    'lazy(?! (?:day|morning|afternoon|evening|weekend|saturday|sunday))|laziness',
    'pathetic|useless|worthless|hopeless|undisciplined|weak-willed|quitter|loser|slacker',
    'ashamed|shameful|shame on you|disgrace(?:ful)?|unacceptable|inexcusable|embarrassing',
    "(?:i'm|i am)(?: \\w+){0,2} disappointed|disappointed in you|(?:is|was|that's|how)(?: \\w+)? disappointing",
    "(?:a|such a|another|your) failure|you(?:'re| are)(?: \\w+)? (?:weak|failing|slacking|slipping)",
    `${YOU} (?:keep )?(?:fail(?:ed|ing)?|blew|blown|ruined|wasted|slacked|messed up|screwed up|gave up)`,
    `${YOU} (?:broke|broken|lost|killed|threw away|thrown away) (?:your|the|a)(?: [\\w-]+){0,2} (?:streak|chain|progress)`,
    'streak (?:is|was|has been) (?:broken|lost|ruined|gone)|streak lost|broken streak',
    "(?:don't|do not) (?:break|lose|ruin) (?:your|the) (?:streak|chain)",
    `${YOU} (?:only|barely) (?:managed|did|done|checked in|showed up)`,
    `${YOU} (?:missed|skipped)(?: [\\w-]+){0,3} again|(?:fallen|falling|fell) behind`,
    "you (?:should|ought to)(?: have|'ve) (?:done|tried|known|been|kept)",
    'you should feel (?:bad|guilty)|your(?: own)? fault|only yourself to blame',
    'let(?:ting)? (?:yourself|me|everyone|us) down',
    'no (?:more )?excuses?|making excuses|try harder|(?:suck it|toughen|man) up|get your act together',
    '(?:lack|lack of|lacking|have no) (?:discipline|willpower|commitment|effort|self-control)',
    "if you (?:really|actually|truly) (?:cared|wanted)|what(?:'s| is) wrong with you",
    "you(?:'re| are)(?: \\w+)? not (?:trying|committed|serious)|not good enough|(?:can't|couldn't) even",
    "you(?:'ll| will) never (?:succeed|change|manage|improve|make it|get (?:there|anywhere))",
  ].join('|')})\\b`,
  'g',
);

/** Earlier in the clause, these turn the phrase round: "you are not lazy", "when you feel useless". */
const DISOWNING =
  /\b(?:not|never|no|nothing|nobody|neither|nor|hardly|than|instead of|far from|(?<!\bi )feel|feels|feeling|felt|notes? says?|you (?:said|wrote)|calling yourself|call yourself)\b|n't\b/;

/** The first shaming phrase in `text`, or null. */
export function shamingPhrase(text) {
  const plain = text.toLowerCase().replaceAll('’', "'").replace(/[*_]/g, '');
  for (const clause of plain.split(/[.,;:!?\n—]| (?:but|because|and|so) /)) {
    for (const match of clause.matchAll(SHAMING)) {
      if (!DISOWNING.test(clause.slice(0, match.index))) return match[0];
    }
  }
  return null;
}
