import { PROPOSAL_TYPES } from '../../utils/coach/proposals.js';
import { builtInCoach } from './builtIn/index.js';
import { isFollowUp, withFollowUp } from './followUp.js';
import { chat } from './kinds/chat.js';
import { insight } from './kinds/insight.js';
import { review } from './kinds/review.js';
import { mindingNotes } from './kinds/shared.js';
import { LOW_REPLIES, unlessFailing } from './lowMood.js';
import { connectModel, REFUSED } from './model/client.js';
import { modelWriter } from './model/writer.js';
import { untoldPatterns } from './novelty.js';

const BUILT_IN = 'built-in';

/** Fixed words are ours, whoever raised the flag, so they are never labelled as the model's. */
function safetyReply(kind, flag) {
  const words = flag && kind.fixedReply(flag);
  return words && kind.reply.parse({ ...words, safety: flag, source: BUILT_IN });
}

const builtInWriter = (kind, reader) => async (body, reading) => {
  const write = (known) => builtInCoach[kind.name](known, reading, reader);
  const reply = await write(body);
  return reply.proposal?.type === 'expand' ? write(await mindingNotes(body, reader)) : reply;
};

/**
 * A model sees only the last few insights or reviews. So the built-in coach, which keeps track of
 * them all, finds what is new, and the model gets that as its lead.
 */
function withLead(write, kind, reader) {
  if (!kind.leadOf) return write;
  return async (body, reading, turn) => {
    const outline = await builtInWriter(kind, reader)(body, reading);
    const newPatterns = untoldPatterns(body).map(({ id }) => id);
    const reply = await write({ ...body, lead: kind.leadOf(outline), newPatterns }, reading, turn);
    return reply === REFUSED ? reply : { ...reply, said: outline.said };
  };
}

/** One turn, the same for every kind and either coach: read, write, finish, follow up. */
async function answer(kind, { reader, writerFor }, request, turn) {
  const sent = kind.request.parse(request);
  const reading = await kind.read(sent, reader);
  const { safety: flag, asksForSmaller, declines, talkedOf } = reading;
  const fixed = safetyReply(kind, flag);
  if (fixed) return fixed;

  const body = {
    ...sent,
    facts: sent.facts.filter((fact) => !isFollowUp(fact)),
    asksForSmaller,
    talkedOf,
    declined: declines ? PROPOSAL_TYPES : sent.declined,
    healthFlag: sent.healthFlag || flag !== null,
  };
  const { write, source } = writerFor(reading);
  const comfort = reading.isLow && LOW_REPLIES[kind.name];
  const attempt = (within) => write(body, reading, within);
  const written = await (comfort ? unlessFailing(attempt, turn) : attempt(turn));
  if (!written) return kind.reply.parse({ ...comfort, source: BUILT_IN });
  if (written === REFUSED) return REFUSED;

  const flagged = safetyReply(kind, written.safety);
  if (flagged) return flagged;

  const reply = { ...written, safety: flag ?? written.safety, source };
  const finished = kind.reply.parse(await kind.finish(reply, { body, reading, reader }));
  return withFollowUp(kind, finished, { sent, reading });
}

/**
 * `model` is `{url, name, key}`, or null for the built-in coach. Each method takes a request body
 * and `{signal, spendCall}`, and resolves to a reply or to `{refused: true}`. It rejects with
 * `CoachUnavailable`, `CoachReplyInvalid`, the signal's reason, or whatever `spendCall` threw.
 */
export function createCoach({ model, reader }) {
  const complete = model && connectModel(model);

  function methodFor(kind) {
    const builtIn = { write: builtInWriter(kind, reader), source: BUILT_IN };
    const usual = model
      ? { write: withLead(modelWriter(kind, complete, reader), kind, reader), source: 'model' }
      : builtIn;
    // A guided conversation has set questions, so it is the same with either coach.
    const writerFor = ({ guideStep }) => (guideStep ? builtIn : usual);
    return (request, turn) => answer(kind, { reader, writerFor }, request, turn);
  }

  return {
    recipient: model ? new URL(model.url).host : BUILT_IN,
    chat: methodFor(chat),
    insight: methodFor(insight),
    review: methodFor(review),
  };
}
