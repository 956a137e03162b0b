// The English that tells what a number in a reply is doing. Each cue is tested against the words
// before the number in its clause, the words after it, or the whole clause or sentence.

const cue = (...forms) => new RegExp(forms.map((form) => form.source).join('|'));

export const CLAUSE_END = cue(
  /[;!?\n—]|\.(?!\d)|:(?! ?\d)/,
  /, (?=so |but |and |then |which |you)| (?:so|but) /,
  /(?<=\b(?:since|because|as|given) your?\b[^,]*), /,
);

/** The clause reports on this person's past. */
export const REPORTS = cue(
  /\byou(?:'ve|'re (?:on|at|up to)| have(?! \d| to)| had| were| did| \w+[^e]ed)\b/,
  /\byou (?:ran|wrote|went|made|kept|took|got|hit)\b/,
  /\byour (?:record|total|notes?|check-ins?|history)\b/,
  /\b(?:so far|in total|last week|days? (?:done|logged|missed))\b/,
  /\d check-ins\b|\bthat(?:'s| makes) \d+ days\b/,
);

export const BEFORE = {
  possessed: /\b(?:your|that|this) (?:current )?$/,
  condition: /\b(?:if|once|until|unless|when|whenever)\b/,
  later: /\b(?:after|before)\b/,
  suggestion: cue(
    /\b(?:try|aim|next|another|goal|target|towards?|reach|plan|wait|needs?|give it)\b/,
    /\b(?:could|would|will|might|let's|how about|what about)\b|'(?:ll|d)\b/,
    /^\W*(?:(?:and|then|now|just) )?(?:keep|make|do|start|stay|stick|hold|go|get|set|pick|rate|build|check in)\b/,
  ),
  quotation:
    /\byou(?:'ve| have)? (?:said|say|mention(?:ed)?|told|noted|asked|heard)\b|\bnot (?:a )?$/,
  streak:
    /\b(?:streak|longest run|best run)(?: (?:is|was|of|at|to|now|still|stands|sits|has|reached|currently|so far|ever))*:? $/,
  rating: /\b(?:difficulty|averag\w+|rat(?:ed|ings?))\b\D*$/,
  window: /\b(?:last|past) $/,
  /** The second half of a clock time, or of a share that was judged at its first number. */
  continuation: cue(
    /\d:$/,
    /\d(?: days?| times| check-ins)?(?:(?: out)? of |\/)(?:the |your |those )?(?:last |past |other |first )?$/,
  ),
};

export const AFTER = {
  clock: /^(?::\d\d| ?[ap]\.?m\b| o'clock)/,
  date: /^(?:st|nd|rd|th)?(?: of)? (?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/,
  streak: /^(?:[- ](?:days?|check-ins))?[- ](?:streak|run\b|in a row|straight|running|consecutive)/,
  rating: cue(
    /^(?: out of 5| ?\/ ?5|$|[,)])/,
    /^ (?:on|over|for|in|at|to|and|or|across|against|this|last|lately|today|yesterday)\b/,
  ),
  /** Captures the whole of "4 of the last 7". */
  share:
    /^(?: days?| times| check-ins)?(?: out)?(?: of| in|\/) ?(?:the |your |those )?(?:last |past |other |first )?(\d+)/,
  percent: /^ ?(?:%|per ?cent)/,
  /** Captures the unit. */
  span: /^[- ](week|month|year)s?\b/,
  count:
    /^(?: (?:rated|missed|different|separate))?[- ](?:days?|times|check-ins?|notes?|sessions?|(?:morning|afternoon|evening|night)s)\b/,
};

export const AROUND = {
  future: /\b(?:can|could|would|will|might)\b|'ll\b/,
  research: /\b(?:stud(?:y|ies)|research\w*|people|median|typical\w*|automatic|habits|myth)\b/,
  person: /\byour?\b/,
  rate: /\b(?:your?|rate|of (?:the time|days))\b/,
  gap: /\b(?:miss|skip)/,
  checkingIn: /\b(?:check(?:ed)?[- ]in|logged|done|total)/,
};
