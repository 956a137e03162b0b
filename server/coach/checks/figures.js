// Finds figures that a reply states about the user's record and that the request does not support.
// Each number is judged by the words around it, so "your streak is 9" needs a streak of 9, while
// advice ("try 2 minutes"), the user's own words and the research pass.
import { knownFigures } from './knownFigures.js';
import { NUMBER, withDigits } from './numbers.js';

const RESEARCH_FIGURES = [18, 21, 59, 66, 94, 254, 0.65, 2];
const RESEARCH = /\b(?:stud(?:y|ies)|research\w*|people|median|typical\w*|automatic|habits|myth)\b/;

const CLAUSE_END = /[;!?\n—]|[.:](?!\d)|, (?=so |but |and |then |which |you)| (?:so|but) /;
const LOOKS_AHEAD =
  /\b(?:try|aim|if|once|until|when|whenever|next|another|could|would|will|might|let's|goal|target|towards?|reach|give it|how about|what about|plan|wait|after|before|needs?)\b|'ll\b|'d\b/;
const OPENS_WITH_ADVICE =
  /^\s*(?:(?:and|then|now|just) )?(?:keep|make|do|start|stay|stick|hold|go|get|set|pick|rate|build|leave|check in|see)\b/;
const ABOUT_RECORD =
  /\byou(?:'ve| have| had| were| did| \w+ed| ran| read| wrote| went| made| kept| took| got| hit|'re (?:on|at|up to))\b|\byour (?:record|total|notes?|check-ins?|history)\b|\b(?:so far|in total|this week|last week|that's|that makes)\b|\b(?:days?|check-ins?) (?:done|logged|missed)\b|\d check-ins\b/;
const QUOTES_USER = /\byou(?:'ve)? (?:said|say|mention(?:ed)?|told|noted|asked)\b|\bnot (?:a )?$/;

const CLOCK = /^(?::\d\d| ?[ap]\.?m\b| o'clock)/;
const MONTH =
  /(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:uary|ruary|ch|il|e|y|ust|tember|ober|ember)?\b/;
const DATE = new RegExp(`^(?:(?:st|nd|rd|th)?(?: of)? ${MONTH.source})`);
const SHARE =
  /^(?: days?| times| check-ins)?(?: out)?(?: of| in|\/) ?(?:the |your |those )?(?:last |past |other |first )?(\d+)/;
const END_OF_SHARE =
  /\d(?: days?| times| check-ins)?(?:(?: out)? of |\/)(?:the |your |those )?(?:last |past |other |first )?$/;
const COUNTED =
  /^(?:[- ](?:rated|missed|different|separate))?[- ](?:days?|times|check-ins?|notes?|sessions?|mornings|afternoons|evenings|nights)\b/;
const RUN_AFTER =
  /^(?:[- ]days?)?[- ](?:streak|run\b|in a row|straight|running|consecutive)|^ check-ins in a row/;
const RUN_BEFORE =
  /\b(?:streak|longest run|best run)(?: (?:is|was|of|at|to|now|still|stands|sits|has|reached|currently|so far|ever))*:? $/;
const RATING_BEFORE = /\b(?:difficulty|averag\w+|rat(?:ed|ings?))\b[^\d]*$/;
const RATING_AFTER =
  /^(?: out of 5| ?\/ ?5|$|[,)]| (?:on|over|for|in|at|to|and|or|across|against|this|last|lately|today|yesterday)\b)/;

/** Whether `stated` is one of `values`, rounded as far as it is written. */
function isAmong(stated, values) {
  const margin = 0.5 / 10 ** (stated.split('.')[1]?.length ?? 0);
  return values.some((value) => Math.abs(value - Number(stated)) <= margin + 1e-9);
}

function streaksMeant(before, known) {
  const kind = before.match(/\b(?:longest|best|record|current)\b/g)?.at(-1);
  if (kind === 'current') return known.currentStreak;
  return kind ? known.longestStreak : [...known.currentStreak, ...known.longestStreak];
}

/** The values that a number may have, given the words around it, or null when it claims nothing. */
function valuesMeant({ stated, before, after }, known) {
  const clause = before + stated + after;
  if (RUN_BEFORE.test(before) || RUN_AFTER.test(after)) {
    const isGap = /\b(?:miss|skip)/.test(clause);
    if (!isGap) return streaksMeant(before, known);
  }

  const whole = Number(after.match(SHARE)?.[1]);
  const isRating = RATING_BEFORE.test(before) && RATING_AFTER.test(after) && Number(stated) <= 10;
  if (isRating || (whole === 5 && stated.includes('.'))) {
    const isMean = /averag/.test(before) || stated.includes('.');
    return isMean ? [...known.averages, ...known.gaps] : [...known.averages, ...known.ratings];
  }
  if (whole) {
    const parts = known.shares.filter((share) => share[1] === whole).map(([part]) => part);
    return whole === 5 ? [...parts, ...known.ratings] : parts;
  }
  if (/^ ?(?:%|per ?cent)/.test(after)) {
    return /\byour?\b/.test(clause) ? [...known.percentages, ...known.ofHabit] : null;
  }

  if (!ABOUT_RECORD.test(clause)) return null;
  if (DATE.test(after)) return [...known.dates, ...known.inFacts];
  if (/\b(?:last|past) $/.test(before)) return null;
  if (/^[- ]weeks?\b/.test(after)) return [...known.weeks, ...known.said];
  if (COUNTED.test(after)) {
    const isOfCheckIns = /check(?:ed|-| )|logged|done|total/.test(clause);
    return isOfCheckIns ? known.counts : [...known.counts, ...known.said, ...known.ofHabit];
  }
  return [...known.inFacts, ...known.counts, ...known.ratings, ...known.ofHabit, ...known.said];
}

function isInvented(figure, sentence, known) {
  const { stated, before, after } = figure;
  if (CLOCK.test(after) || /\d:$/.test(before) || END_OF_SHARE.test(before)) return false;
  if (OPENS_WITH_ADVICE.test(before) && !/\byour\b/.test(before)) return false;
  if (LOOKS_AHEAD.test(before) && !/\byou(?:'ve| have| \w+ed)\b/.test(before)) return false;
  if (QUOTES_USER.test(before) && isAmong(stated, known.said)) return false;
  const isResearch = RESEARCH.test(sentence) && !/\byour?\b/.test(before);
  if (isResearch && isAmong(stated, RESEARCH_FIGURES)) return false;

  const values = valuesMeant(figure, known);
  return values !== null && !isAmong(stated, values);
}

const figuresIn = (clause) =>
  [...clause.matchAll(NUMBER)].map(({ 0: stated, index }) => ({
    stated,
    before: clause.slice(0, index),
    after: clause.slice(index + stated.length),
  }));

/** The numbers in `text` that are stated about the record without support in the request. */
export function inventedFigures(text, body) {
  const known = knownFigures(body);
  return withDigits(text)
    .split(/(?<=[.!?])\s+/)
    .flatMap((sentence) =>
      sentence
        .split(CLAUSE_END)
        .flatMap(figuresIn)
        .filter((figure) => isInvented(figure, sentence, known)),
    )
    .map(({ stated }) => stated);
}
