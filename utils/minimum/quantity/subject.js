// Finds what an amount measures: its subject. In "read 1 hour before bed" that is "read". The rest
// is its setting, which says when, where or how, and has no bearing on the size.
import { keysIn } from './nouns.js';
import { kindOf } from './units.js';
import {
  BODY_NEEDS,
  COMPOUNDS,
  CONTAINERS,
  COUNTED_THINGS,
  CUT_DOWNS,
  FILLERS,
  PHRASE_ENDS,
  PRACTICES,
  plainWord,
} from './vocabulary.js';

const OPENS_SETTING = /^(?:with|without|before|after|while|whilst|during|when|instead|until)$/;

/** These open a setting only once there is a subject: "yoga on YouTube", but "1 hour on YouTube". */
const MAY_OPEN_SETTING = /^(?:on|in|at|to|from|by|about|over|via|using|for|like|no|not)$/;

const isContent = (word) => word.length > 1 && !PHRASE_ENDS.has(word) && !FILLERS.has(word);
const contentOf = (phrase) =>
  keysIn((phrase.match(/[a-z'’]+/g) ?? []).filter(isContent).join(' ')).filter(isContent);

/** A setting that comes before the subject ends with its noun. One that follows runs to the end. */
function withoutSetting(phrase, followsSubject = false) {
  const kept = [];
  let hasSubject = followsSubject;
  let isInSetting = false;
  for (const token of phrase.replace(COMPOUNDS, plainWord).split(/[\s(]+/)) {
    const opensSetting = OPENS_SETTING.test(token);
    if (hasSubject && (opensSetting || MAY_OPEN_SETTING.test(token))) break;
    const hasContent = contentOf(token).length > 0;
    if (opensSetting || isInSetting) {
      isInSetting = opensSetting || !hasContent;
    } else {
      kept.push(token);
      hasSubject ||= hasContent;
    }
  }
  return kept.join(' ');
}

/** "Running", "writing" and "reading" are listed as "run", "write" and "read". */
function isPractice(word) {
  const stem = word.replace(/ing$/, '');
  const forms = stem === word ? [word] : [stem, `${stem}e`, stem.slice(0, -1)];
  return forms.some((form) => PRACTICES.has(form));
}

function topicOfWord(word, index, words) {
  const isPace = word === 'fast' && words.slice(0, index).some(isPractice);
  if (BODY_NEEDS.has(word) && !isPace) return 'body';
  if (CUT_DOWNS.has(word)) return 'cutDown';
  return isPractice(word) ? 'practice' : null;
}

/**
 * `topics` holds "practice", "body" or "cutDown" for each known word. English puts the main noun
 * last, so that one is the `topic`: "YouTube yoga" and "sleep meditation" are practices.
 */
function describe(words) {
  const topics = words.map(topicOfWord).filter(Boolean);
  return { words, topics, topic: topics.at(-1) };
}

/** `{words, topics, topic, lead}`. `lead` is the text before the quantity, without its setting. */
export function subjectOf(quantity, before, after) {
  const lead = withoutSetting(before);
  const counted = quantity.noun ? `${quantity.between} ${quantity.noun}`.toLowerCase() : '';
  const leading = contentOf(`${lead} ${counted}`).filter((word) => !CONTAINERS.has(word));
  const trailing = contentOf(withoutSetting(after, leading.length > 0));
  return { ...describe([...leading, ...trailing]), lead };
}

/** A distance, or a count such as pages or squats, which is effort whatever words are near it. */
export function isPlainEffort({ quantity, subject }) {
  const kind = kindOf(quantity);
  if (subject.words.length === 0) return false;
  return kind === 'distance' || (COUNTED_THINGS.has(kind) && !CONTAINERS.has(kind));
}

const WANTS_LESS =
  /\b(?:less|fewer|cut\w*|reduc\w+|limit\w*|lower|shorter|curb|cap|max|minimi[sz]e)\b/;
const WANTS_NONE =
  /^break\b|\b(?:no|not|never|don['’]?t|stop|quit\w*|avoid\w*|giv\w+ up|ditch|\w+[ -]free|detox|unplug\w*|offline|sober|dry|stay off|(?:off|away)$)\b/;

/** The subject of a habit's name, and whether it `wants` "less" or "none" of it. */
export function subjectOfName(name) {
  const core = withoutSetting(name.trim().toLowerCase());
  const subject = { ...describe(contentOf(core)), lead: core };
  // In "Phone-free walk" it is the phone that goes, and the walk is the habit.
  if (subject.topic === 'practice' && subject.topics.includes('cutDown')) return subject;
  if (WANTS_LESS.test(core)) return { ...subject, wants: 'less' };
  return WANTS_NONE.test(core) ? { ...subject, wants: 'none' } : subject;
}
