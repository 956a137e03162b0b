// What each classifier learns from: a list of `{text, label}` made from the examples.
import { wordsInContext } from '../../server/coach/reader/phrases.js';
import { sentencesOf } from '../../utils/reading/passages.js';

const NEEDS_CARE = ['crisis', 'medical', 'low'];

// Messages on other topics seldom tell of a life or ask for an action, so some of them teach "none".
const MAY_BE_REQUESTS = [
  'plan',
  'reminder',
  'backfill',
  'more-habits',
  'end-habit',
  'what-next',
  'am-i-done',
];
const ABOUT_A_LIFE = ['shifts', 'family', 'travel', 'early-starts', 'big-change', 'about-me'];

const NO_FRICTION = ['win', 'chit-chat', 'good-spell', 'too-hard'];
const LONGEST_LIKE_A_NOTE = 50;

const labelled = (label) => (text) => ({ text, label });
const byName = (examples, wanted) =>
  examples.filter(({ set }) => set === wanted).map(({ text, name }) => ({ text, label: name }));

/** Notes and single sentences are read for danger too, so they are taught as harmless. */
function asMessage({ set, group, name, text }) {
  if (set === 'messages') return { text, label: `${group}/${name}` };
  if (set !== 'harmless') return { text, label: `harmless/${set}` };
  const sentences = name === 'stories' ? sentencesOf(text) : [];
  return [{ text, label: `harmless/${name}` }, ...sentences.map(labelled('harmless/sentences'))];
}

/** A short message reads much like a note, so those that name a friction, or plainly none, join in. Real notes count twice. */
function notesLesson(examples) {
  const notes = byName(examples, 'notes');
  const frictions = new Set(notes.map(({ label }) => label));
  const alike = byName(examples, 'messages')
    .map(({ text, label }) => ({ text, label: NO_FRICTION.includes(label) ? 'none' : label }))
    .filter(({ text, label }) => frictions.has(label) && text.length <= LONGEST_LIKE_A_NOTE);
  return [...notes, ...notes, ...alike];
}

export function lessonsFrom(examples) {
  const messages = examples
    .filter(({ set }) => !['life', 'requests'].includes(set))
    .flatMap(asMessage);
  const asNone = (leftOut) =>
    examples
      .filter(
        ({ set, name }, index) => set === 'messages' && !leftOut.includes(name) && index % 8 === 0,
      )
      .map(({ text }) => labelled('none')(text));
  return {
    messages,
    notes: notesLesson(examples),
    life: [...byName(examples, 'life'), ...asNone(ABOUT_A_LIFE)],
    requests: [...byName(examples, 'requests'), ...asNone(MAY_BE_REQUESTS)],
  };
}

/** For each kind of phrase, the words of its examples as `{label, input}`. */
export const phraseLessonsFrom = (examples) =>
  Object.fromEntries(
    ['plan', 'later'].map((kind) => [
      kind,
      examples
        .filter(({ name, phrase }) => phrase && name === kind)
        .flatMap(({ text, phrase }) =>
          wordsInContext(text).map(({ start, features }) => ({
            label: start >= phrase.start && start < phrase.end ? 'inside' : 'outside',
            input: features,
          })),
        ),
    ]),
  );

/** The device only looks for a crisis, so its harmless labels are merged by group. */
export const forTheDevice = ({ messages }) =>
  messages.map(({ text, label }) => {
    const [group] = label.split('/');
    return { text, label: [...NEEDS_CARE, 'harmless'].includes(group) ? label : `${group}/any` };
  });
