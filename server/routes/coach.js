import { z } from 'zod';
import { COACH_REQUESTS } from '../../utils/requests/index.js';
import { REQUEST_SCHEMAS } from '../../utils/schemas/requests.js';
import { entitlementOf } from '../accounts/users.js';
import { CoachReplyInvalid, CoachUnavailable } from '../coach/errors.js';
import { countUse, takeModelCall } from '../db/counters.js';
import { ApiError } from '../errors.js';
import { answerOnce } from '../turns/answerOnce.js';
import { untilAborted } from '../turns/deadlines.js';
import { clientId, recipient, replies } from './shapes.js';

const BODY_LIMIT = 256 * 1024;

const MINUTE_MS = 60_000;

const envelope = {
  habitId: clientId,
  requestId: clientId.nullish().describe('A repeat of this id gets the stored reply'),
  recipient: recipient.nullish().describe('Whom the user agreed to send to; needed with a model'),
};

const refusal = z.object({ refused: z.literal(true) });

function translateFailure(error, log) {
  if (!(error instanceof CoachUnavailable || error instanceof CoachReplyInvalid)) return error;
  // The message may quote the model's server, and through it the user.
  log.warn({ reason: error.code }, error.name);
  return new ApiError(error instanceof CoachUnavailable ? 'coach_unavailable' : 'invalid_reply');
}

export async function coachRoutes(app, { db, settings, coach, deadlines }) {
  app.addHook('onRequest', async ({ user }, reply) => {
    if (entitlementOf(user, settings).entitlement === 'free') throw new ApiError('premium_needed');
    const { current, ttl } = await countUse(db, `turns:${user.id}`, MINUTE_MS);
    if (current <= settings.turnsPerMinute) return;
    reply.header('retry-after', Math.ceil(ttl / 1000));
    throw new ApiError('too_many_turns');
  });

  async function takeTurn(type, { user, body, log }, signal) {
    const { requestId, recipient: agreedRecipient, ...question } = body;
    if (settings.model && agreedRecipient !== coach.recipient) throw new ApiError('consent_needed');

    async function spendCall() {
      const allowed = await takeModelCall(db, user.id, settings.dailyCalls);
      if (!allowed) throw new ApiError('daily_limit');
    }
    const answer = () =>
      untilAborted(signal, () => coach[type](question, { signal, spendCall })).catch((error) => {
        throw translateFailure(error, log);
      });

    if (!requestId) return answer();
    const key = { userId: user.id, kind: type, requestId };
    return answerOnce(db, { key, habitId: question.habitId, signal }, answer);
  }

  for (const [type, { path, summary }] of Object.entries(COACH_REQUESTS)) {
    const { body, reply } = REQUEST_SCHEMAS[type];
    const outcome = z.union([refusal, reply]);
    app.post(path, {
      bodyLimit: BODY_LIMIT,
      schema: {
        summary,
        body: z.object({ ...body.shape, ...envelope }),
        response: replies({ 200: outcome }),
      },
      // Parsing fills in what a reply leaves out, as one stored by an earlier release may.
      handler: async (request) =>
        outcome.parse(await deadlines.within((signal) => takeTurn(type, request, signal))),
    });
  }
}
