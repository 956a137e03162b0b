// Puts one request of each kind through the real pipeline, about a made-up habit.
import { CoachFailure } from '../../server/coach/errors.js';
import { createCoach } from '../../server/coach/index.js';
import { createReader } from '../../server/coach/reader/reader.js';
import { chatBody, insightBody, reviewBody } from '../../utils/coach/context.js';
import { addDays, mondayOf } from '../../utils/days/arithmetic.js';
import { dayAt } from '../../utils/days/zones.js';
import { recordsFrom } from './sampleRecords.js';

/** How long a measurement waits for a turn, so that it can tell a slow model from a broken one. */
export const PATIENCE_MS = 5 * 60 * 1000;

const WRONG_KEY = 'The server refused the key. Check MODEL_KEY.';

/** By the start of a failure's code. The first that matches is used. */
const ADVICE = [
  ['unreachable', 'Nothing answered at MODEL_URL. Is the model’s server running, on that port?'],
  ['status-3', 'The server redirects. Set MODEL_URL to the address that it redirects to.'],
  ['status-401', WRONG_KEY],
  ['status-403', WRONG_KEY],
  ['status-404', 'No such model or path. Check MODEL_NAME, and that MODEL_URL ends in /v1.'],
  ['status-429', 'The server is limiting requests, or the account is out of credit.'],
  [
    'status-4',
    'The request was rejected. Check MODEL_NAME, and that the server takes JSON schemas.',
  ],
  ['status-5', 'The server failed, or is still loading the model. See its log.'],
  ['no-completion', 'That is not an OpenAI-compatible API. MODEL_URL usually ends in /v1.'],
  ['cut-off', 'The reply was cut off. Raise its cap or context, or use a model that runs on less.'],
  ['empty', 'The model sent no text. Use a chat model, with its thinking turned off.'],
  ['checks', 'The reply failed our checks, and so did its repair. Try a more capable model.'],
];

function sampleBodies(now) {
  const notes = { 9: 'tired after work', 11: 'tired, left it late' };
  const sample = recordsFrom({ days: '33443.45.4455.54', notes, now });
  const habitId = sample.habits[0].id;
  const text = 'This has become a slog. What should I change?';
  const records = { ...sample, coachMessages: [{ id: 'sample', habitId, role: 'user', text }] };
  const lastWeek = addDays(mondayOf(dayAt(now, 'UTC')), -7);
  return {
    chat: chatBody(records, 'sample', now),
    insight: insightBody(records, records.checkIns.at(-1).id, now),
    review: reviewBody(records, habitId, lastWeek, now),
  };
}

async function tryKind(ask, body, timeoutMs) {
  const signal = AbortSignal.timeout(timeoutMs);
  const started = performance.now();
  let calls = 0;
  try {
    const reply = await ask(body, { signal, spendCall: () => (calls += 1) });
    if (reply.refused) return { ok: false, says: 'The model refused a harmless request.' };
    if (reply.safety) return { ok: false, says: 'The model saw danger in a harmless request.' };
    const tookMs = performance.now() - started;
    const seconds = (tookMs / 1000).toFixed(1);
    const repair = calls > 1 ? ', after one repair' : '';
    return { ok: true, tookMs, says: `${seconds} s${repair}. ${reply.text ?? reply.adjustment}` };
  } catch (error) {
    if (signal.aborted) {
      return { ok: false, says: `No reply within ${timeoutMs / 1000} s. Use a faster model.` };
    }
    if (!(error instanceof CoachFailure)) throw error;
    const [, advice] = ADVICE.find(([start]) => error.code.startsWith(start));
    return { ok: false, says: `${advice} (${error.message})` };
  }
}

/** Yields `{kind, ok, says, tookMs}` for each kind of request, up to the first that fails. */
export async function* checkModel(model, timeoutMs = PATIENCE_MS) {
  const coach = createCoach({ model, reader: await createReader(null) });
  for (const [kind, body] of Object.entries(sampleBodies(Date.now()))) {
    const result = await tryKind(coach[kind], body, timeoutMs);
    yield { kind, ...result };
    if (!result.ok) return;
  }
}
