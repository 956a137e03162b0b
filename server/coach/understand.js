// Decides what a chat message is about, from what the reader makes of it.
import { GUIDE_CHOICES } from '../../constants/guides.js';
import { HABIT_MEMORY_PREFIXES } from '../../constants/memories.js';
import { mapValues } from '../../utils/objects/mapValues.js';
import { askedIn } from './asked.js';
import { guideStepFor, OWN_ANSWERS } from './builtIn/guides.js';
import { readRecord } from './builtIn/record.js';
import { TOPICS } from './builtIn/topics/index.js';

/** A topic this likely is answered. Below that, the coach asks. */
const CLEAR_FROM = 0.3;

/** Cheering the wrong thing hurts, so these must be clearer. */
const CHEERS = ['win', 'plan'];
const CHEER_FROM = 0.45;

const WORTH_OFFERING_FROM = 0.04;
const MOST_LIKELY_TOPICS = 4;
const SHORT_UP_TO_WORDS = 6;

/** How much a short, unclear message is read in the light of the one before it. */
const WEIGHT_OF_TURN_BEFORE = 0.3;

/** Topics whose answers serve each other well enough that doubt between them needs no question. */
const ALIKE = [
  ['streak', 'longest-streak'],
  ['total', 'days-missed'],
  ['best-time', 'when'],
  ['shrink', 'too-hard', 'right-size'],
  ['too-hard', 'struggling'],
  ['expand', 'right-size'],
  ['am-i-done', 'what-next'],
  ['missed-day', 'coming-back', 'spiral', 'lost-streak'],
  ['make-daily', 'good-spell', 'advice'],
  ['self-criticism', 'kinder'],
  ['motivation', 'starting', 'bad-day'],
  ['boredom', 'dislike'],
  ['more-habits', 'choosing'],
  ['giving-up', 'why-started'],
  ['phone', 'screens'],
  ['tiredness', 'poor-sleep'],
  ['busy', 'interruptions'],
  ['off-topic', 'activity'],
  ['no', 'another-idea'],
  ['about-me', 'chit-chat'],
];

/** What people tend to write about in each phase of the record (builtIn/record.js). */
const EXPECTED_IN_PHASE = {
  new: ['begin'],
  away: ['coming-back'],
  hard: ['too-hard', 'shrink', 'struggling', 'right-size'],
  easy: ['expand'],
};
const ODDS_OF_EXPECTED = 2.5;

function inLightOfRecord(chances, body) {
  const expected = EXPECTED_IN_PHASE[readRecord(body).phase] ?? [];
  const odds = mapValues(
    chances,
    (chance, id) => chance * (expected.includes(id) ? ODDS_OF_EXPECTED : 1),
  );
  const total = Object.values(odds).reduce((sum, each) => sum + each);
  return mapValues(odds, (each) => each / total);
}

function judge(read, body) {
  const chances = inLightOfRecord(read, body);
  const ranked = Object.keys(chances).sort((a, b) => chances[b] - chances[a]);
  const [best] = ranked;
  const support = [[best], ...ALIKE.filter((group) => group.includes(best))].map((group) =>
    group.reduce((sum, id) => sum + (chances[id] ?? 0), 0),
  );
  return {
    topic: Math.max(...support) >= (CHEERS.includes(best) ? CHEER_FROM : CLEAR_FROM) ? best : null,
    certainty: chances[best],
    likelyTopics: ranked
      .filter((id) => chances[id] >= WORTH_OFFERING_FROM)
      .slice(0, MOST_LIKELY_TOPICS),
  };
}

async function topicsOf(body, { topics: alone, asked, isShort }, reader) {
  const { text, messages } = body;
  const known = Object.values(TOPICS).find(({ choice }) => choice === text)?.id ?? asked.topic;
  const judged = judge(known ? { [known]: 1 } : alone, body);
  const [before, reply] = messages.slice(-2);
  if (judged.topic || !isShort || !reply || reply.safety) return judged;

  const { topics: together } = await reader.readMessage(`${before.text}\n${text}`);
  const blend = (chance, id) => chance + WEIGHT_OF_TURN_BEFORE * (together[id] - chance);
  return judge(mapValues(alone, blend), body);
}

/** What `holds` of this person's life, what of that was just `learned`, and `outdated` memories. */
async function lifeOf(body, { stated, denied }, reader) {
  const memories = body.memories.filter((text) => !text.startsWith(HABIT_MEMORY_PREFIXES.why));
  const remembered = await reader.readLife(memories);
  const isOutdated = (index) => remembered[index].some((id) => denied.includes(id));
  const known = remembered.filter((_, index) => !isOutdated(index)).flat();
  return {
    holds: [...new Set([...stated, ...known])],
    learned: stated.filter((id) => !known.includes(id)),
    outdated: memories.filter((_, index) => isOutdated(index)),
  };
}

const OWN_WORDS = new Set([
  ...Object.values(GUIDE_CHOICES),
  ...OWN_ANSWERS,
  ...Object.values(TOPICS).map(({ choice }) => choice),
]);

/** A choice that we offered and the user tapped is in our words, so it can raise no alarm. */
async function readText({ text }, reader) {
  const read = await reader.readMessage(text);
  return OWN_WORDS.has(text) ? { ...read, safety: null, isLow: false } : read;
}

/** The reading of a chat request. `topic` is null when the message is unclear. */
export async function understand(body, reader) {
  const { safety, isLow, topics, life, ...found } = await readText(body, reader);
  if (safety) return { safety };
  const isShort = body.text.trim().split(/\s+/).length <= SHORT_UP_TO_WORDS;
  const asked = askedIn(body, found, isShort);
  const { topic, certainty, likelyTopics } = await topicsOf(
    body,
    { topics, asked, isShort },
    reader,
  );
  const isSympathetic = Boolean(TOPICS[topic]?.openers) || topic === 'shrink';
  const soundsLow = isLow || topic === 'low-mood';
  const topicsBefore = isShort ? (body.messages.at(-1)?.topics ?? []) : [];
  return {
    safety,
    isShort,
    asked,
    isLow: soundsLow,
    guideStep: !soundsLow && guideStepFor(body, TOPICS[topic], certainty),
    talkedOf: [...likelyTopics, ...topicsBefore.filter((id) => Object.hasOwn(TOPICS, id))],
    topic: isLow && !isSympathetic ? 'low-mood' : topic,
    likelyTopics,
    asksForSmaller: topic === 'shrink',
    life: await lifeOf(body, life, reader),
  };
}
