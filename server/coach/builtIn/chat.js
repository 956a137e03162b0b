import { MAX_COACH_TEXT } from '../../../utils/coach/limits.js';
import { tacticById } from '../tactics/index.js';
import { answerTo, refusesChange, saysNo } from './intents.js';
import { fitToLife, lifeOf, newMemories } from './life.js';
import { offerOf, sizeAskedFor } from './proposing.js';
import { meaningOf } from './reading.js';
import { readRecord } from './record.js';
import { beliefsIn, obstaclesIn } from './topics/index.js';
import { evidenceOf, holdsStep, quoted, sentenceOf, stepOf, textOf, within } from './wording.js';

// What comes before the next step, which takes up to 65 words more. Escaping can double characters.
const OPENING_LIMIT = { words: 54, characters: MAX_COACH_TEXT.reply / 3 };
const WHOLE_LIMIT = { words: 115, characters: MAX_COACH_TEXT.reply / 2 };

const OUT_OF_IDEAS =
  "I've given you my best ideas on that. Pick the one that seems easiest and try it for a week, or tell me more about what gets in the way.";

/** Replies are shown as Markdown, and a minimum that they quote must stay plain text. */
const escapeMarkdown = (text) => text.replace(/[\\`*_~[\]<>]/g, '\\$&');

/** A tactic's if-then plan is the sentence that it quotes after a colon. */
const PLAN = /: “([A-Z][^“”]*\.)”/;

const inMarkdown = (text) => escapeMarkdown(text).replace(PLAN, ': **$1**');

/** Our own earlier reply, as it was before `inMarkdown`. */
const asComposed = (text) => text.replace(/: \*\*(.+?)\*\*/, ': “$1”').replace(/\\(.)/g, '$1');

/** Whether the user has said, in words, that they want their minimum left alone. */
function keepsMinimum({ messages }) {
  return messages.some(({ role, text }, index) => {
    if (role !== 'user') return false;
    const message = { meaning: meaningOf(text) };
    return refusesChange(message) || (messages[index - 1]?.proposal && saysNo(message));
  });
}

function readTurn(body, earlierSteps) {
  const record = readRecord(body);
  const meaning = meaningOf(body.text);
  const replies = body.messages
    .filter(({ role }) => role === 'coach')
    .map((reply) => ({ ...reply, text: asComposed(reply.text) }));
  return {
    ...record,
    meaning,
    beliefs: beliefsIn(meaning),
    obstacles: obstaclesIn(meaning),
    askedSize: sizeAskedFor(body.text, record.minimum),
    life: lifeOf(body),
    keepsMinimum: keepsMinimum(body),
    said: replies.map(({ text }) => text).join('\n'),
    lastReply: replies.at(-1),
    earlierSteps,
  };
}

/** The first of the steps that has not been given in this conversation. */
function freshStep({ life, said, minimum }, steps) {
  const step = fitToLife(steps, life).find(({ id }) => !holdsStep(said, tacticById(id)));
  return step && [step.since, stepOf(tacticById(step.id), minimum)];
}

/** Beside a new minimum, the if-then plan for an obstacle that they named. */
function planToTry({ obstacles, life, said }) {
  const [plan] = fitToLife(
    obstacles.flatMap(({ steps }) => steps),
    life,
  )
    .flatMap(({ id }) => tacticById(id).text.match(PLAN)?.[1] ?? [])
    .filter((sentence) => !said.includes(sentence));
  return plan && `Pair it with a plan: ${quoted(plan)}`;
}

function compose(turn, { say = [], steps, proposal = null, ask, concern, direct = false }) {
  const parts = say.filter(Boolean);
  const isNew = (part) => part && !turn.said.includes(sentenceOf(part));
  const next = proposal ? [offerOf(proposal), planToTry(turn)] : steps && freshStep(turn, steps);
  if (steps && !next && !direct) return { text: OUT_OF_IDEAS, evidence: [], proposal };

  const opening = within(direct ? parts : parts.filter(isNew), next ? OPENING_LIMIT : WHOLE_LIMIT);
  const closing = [...(next ?? []), direct || isNew(ask) ? ask : null];
  const text = [opening, closing, [concern]].map(textOf).filter(Boolean).join('\n\n');
  return { text: inMarkdown(text), evidence: evidenceOf(proposal ? parts : opening), proposal };
}

/**
 * The coach keeps no state, so it goes through the thread again. That finds the subject which
 * "what else?" refers to, and restores older replies, which arrive cut short.
 */
function recall(body) {
  const messages = [];
  let earlierSteps = [];
  let rebuilt = '';
  for (const message of body.messages) {
    if (message.role === 'user') {
      const turn = readTurn({ ...body, text: message.text, messages }, earlierSteps);
      const answer = answerTo(turn);
      earlierSteps = answer.steps ?? earlierSteps;
      rebuilt = compose(turn, answer).text;
    }
    const isCutShort = message.role === 'coach' && rebuilt.startsWith(message.text);
    messages.push(isCutShort ? { ...message, text: rebuilt } : message);
  }
  return readTurn({ ...body, messages }, earlierSteps);
}

export function chat(body) {
  const turn = recall(body);
  return { ...compose(turn, answerTo(turn)), remember: newMemories(body), safety: null };
}
