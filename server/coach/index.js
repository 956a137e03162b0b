import { screenText } from '../../utils/coach/safety.js';
import { builtInCoach } from './builtIn/index.js';
import { chat } from './kinds/chat.js';
import { insight } from './kinds/insight.js';
import { review } from './kinds/review.js';
import { mindingNotes } from './kinds/shared.js';
import { connectModel, REFUSED } from './model/client.js';
import { modelWriter } from './model/writer.js';

const BUILT_IN = 'built-in';

function gravestFlag(texts) {
  const flags = texts.map(screenText);
  return ['crisis', 'medical'].find((flag) => flags.includes(flag)) ?? null;
}

/** Fixed words are ours, whoever raised the flag, so they are never labelled as the model's. */
function safetyReply(kind, flag) {
  const words = flag && kind.fixedReply(flag);
  return words && { ...words, evidence: [], proposal: null, safety: flag, source: BUILT_IN };
}

/** One turn, the same for every kind and either coach: screen, write, finish. */
async function answer(kind, { write, source }, request, turn) {
  const sent = kind.request.parse(request);
  const flag = gravestFlag(kind.newWords(sent));
  const screened = safetyReply(kind, flag);
  if (screened) return screened;

  const body = { ...sent, healthFlag: sent.healthFlag || flag !== null };
  const written = await write(body, turn);
  if (written === REFUSED) return REFUSED;

  return (
    safetyReply(kind, written.safety) ||
    kind.reply.parse(kind.finish({ ...written, safety: flag ?? written.safety, source }, body))
  );
}

/**
 * `model` is `{url, name, key}`, or null for the built-in coach. Each method takes a request body
 * and `{signal, spendCall}`, and resolves to a reply or to `{refused: true}`. It rejects with
 * `CoachUnavailable`, `CoachReplyInvalid`, the signal's reason, or whatever `spendCall` threw.
 */
export function createCoach({ model }) {
  const complete = model && connectModel(model);

  function methodFor(kind) {
    const writer = model
      ? { write: modelWriter(kind, complete), source: 'model' }
      : { write: (body) => builtInCoach[kind.name](mindingNotes(body)), source: BUILT_IN };
    return (request, turn) => answer(kind, writer, request, turn);
  }

  return {
    recipient: model ? new URL(model.url).host : BUILT_IN,
    chat: methodFor(chat),
    insight: methodFor(insight),
    review: methodFor(review),
  };
}
