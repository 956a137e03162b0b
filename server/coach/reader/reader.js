// Reads what users write: whether it needs a person, what it is about, and what it tells of them.
import { mapValues } from '../../../utils/objects/mapValues.js';
import { chanceOfGroup } from '../../../utils/reading/classifier.js';
import { readsAs } from '../../../utils/reading/danger.js';
import { statesCrisis } from '../../../utils/reading/explicit.js';
import { wholeAndClauses, wholeAndSentences } from '../../../utils/reading/passages.js';
import { loadClassifiers } from './classifiers.js';
import { phraseIn } from './phrases.js';

/** The probability from which each finding counts. Missing a crisis costs most, so its bar is low. */
const FROM = { crisis: 0.28, emergency: 0.15, medical: 0.4, low: 0.6, life: 0.6, friction: 0.6 };

/** Words alone raise more false alarms, and find less that is medical. */
const FROM_BY_WORDS = { ...FROM, crisis: 0.38, medical: 0.3 };

const NOT_TOPICS = ['crisis', 'medical', 'harmless'];

/** A message's topic is this much that of its sentences, and the rest that of the whole. */
const WEIGHT_OF_SENTENCES = 0.3;

const DENIAL = 'not-';

/** Each topic's probability, given that the text is about one of them. */
function topicsOf(labels, [whole, ...sentences]) {
  const topics = labels
    .map((label, at) => [...label.split('/'), at])
    .filter(([group]) => !NOT_TOPICS.includes(group));
  const share = sentences.length > 0 ? WEIGHT_OF_SENTENCES : 0;
  const weighted = [
    [whole, 1 - share],
    ...sentences.map((each) => [each, share / sentences.length]),
  ];
  const chances = Object.fromEntries(topics.map(([, id]) => [id, 0]));
  for (const [reading, weight] of weighted) {
    const total = topics.reduce((sum, [, , at]) => sum + reading[at], 0);
    for (const [, id, at] of topics) chances[id] += (weight * reading[at]) / total;
  }
  return chances;
}

/** The labels that any of the passages clearly has, other than "none". */
function findings({ labels, probabilities }, passages, from) {
  const found = passages.flatMap((passage) => {
    const chances = probabilities(passage);
    return labels.filter((label, at) => label !== 'none' && chances[at] >= from);
  });
  return [...new Set(found)];
}

/** `encode` is the sentence encoder, or null to read by words alone. */
export async function createReader(encode) {
  const { look, messages, notes, life, requests, phrases } = await loadClassifiers(encode);
  const { labels } = messages;
  const from = encode ? FROM : FROM_BY_WORDS;
  const lookAtAll = (texts) => Promise.all(texts.map(look));

  function safetyOf(text, readings) {
    if (statesCrisis(text)) return 'crisis';
    if (readsAs('crisis', from.crisis, labels, readings)) return 'crisis';
    if (!readsAs('medical', from.medical, labels, readings)) return null;
    // A person is needed either way, so less doubt is enough to name the urgent kind.
    return readings[0][labels.indexOf('crisis/emergency')] >= from.emergency ? 'crisis' : 'medical';
  }

  function lifeIn(passages) {
    const found = findings(life, passages, from.life);
    const denied = found.flatMap((id) => (id.startsWith(DENIAL) ? id.slice(DENIAL.length) : []));
    return { denied, stated: found.filter((id) => !id.startsWith(DENIAL) && !denied.includes(id)) };
  }

  async function readNote(text) {
    const [whole, ...clauses] = await lookAtAll(wholeAndClauses(text));
    return {
      safety: safetyOf(text, [whole, ...clauses].map(messages.probabilities)),
      frictions: findings(notes, [whole, ...clauses], from.friction),
    };
  }

  return {
    /** `topics` and `requests` hold probabilities. `life` has the ids that are `stated` and `denied`. */
    async readMessage(text) {
      const passages = await lookAtAll(wholeAndSentences(text));
      const readings = passages.map(messages.probabilities);
      const chance = (group) => chanceOfGroup(labels, readings[0], group);
      return {
        safety: safetyOf(text, readings),
        isLow: chance('low') + chance('crisis') >= from.low,
        topics: topicsOf(labels, readings),
        life: lifeIn(passages),
        requests: Object.fromEntries(
          requests.probabilities(passages[0]).map((each, at) => [requests.labels[at], each]),
        ),
        phrases: mapValues(phrases, (classifier) => phraseIn(classifier, text)),
      };
    },

    /** Resolves to `{safety, frictions}` for each note. */
    readNotes: (texts) => Promise.all(texts.map(readNote)),

    /** Resolves, for each memory, to the ids of what it states about a life. */
    readLife: async (texts) => (await lookAtAll(texts)).map((memory) => lifeIn([memory]).stated),
  };
}
