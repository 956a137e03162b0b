import { z } from 'zod';
import { entitlementOf } from '../accounts/users.js';
import { CoachReplyInvalid, CoachUnavailable } from '../coach/errors.js';
import {
  chatReply,
  chatRequest,
  insightReply,
  insightRequest,
  reviewReply,
  reviewRequest,
} from '../coach/schemas.js';
import { takeModelCall } from '../db/counters.js';
import { ApiError } from '../errors.js';
import { answerOnce } from '../turns/answerOnce.js';
import { untilAborted } from '../turns/deadlines.js';
import { clientId, recipient, replies } from './shapes.js';

const BODY_LIMIT = 256 * 1024;

const ROUTES = [
  {
    url: '/coach/messages',
    kind: 'chat',
    summary: 'Ask the coach',
    asked: chatRequest,
    answered: chatReply,
  },
  {
    url: '/insights',
    kind: 'insight',
    summary: 'Analyse a check-in',
    asked: insightRequest,
    answered: insightReply,
  },
  {
    url: '/reviews',
    kind: 'review',
    summary: 'Review a week',
    asked: reviewRequest,
    answered: reviewReply,
  },
];

const envelope = {
  habitId: clientId,
  requestId: clientId.nullish().describe('A repeat of this id gets the stored reply'),
  recipient: recipient.nullish().describe('Whom the user agreed to send to; needed with a model'),
};

const refusal = z.object({ refused: z.literal(true) });

function translateFailure(error, log) {
  if (!(error instanceof CoachUnavailable || error instanceof CoachReplyInvalid)) return error;
  // Unlike other errors' messages, these quote nobody.
  log.warn({ reason: error.message }, error.name);
  return new ApiError(error instanceof CoachUnavailable ? 'coach_unavailable' : 'invalid_reply');
}

export async function coachRoutes(app, { db, settings, coach, deadlines }) {
  app.addHook('onRequest', async ({ user }) => {
    if (entitlementOf(user, settings).entitlement === 'free') throw new ApiError('premium_needed');
  });

  async function takeTurn(kind, { user, body, log }, signal) {
    const { requestId, recipient: agreedRecipient, ...question } = body;
    if (settings.model && agreedRecipient !== coach.recipient) throw new ApiError('consent_needed');

    async function spendCall() {
      const allowed = await takeModelCall(db, user.id, settings.dailyCalls);
      if (!allowed) throw new ApiError('daily_limit');
    }
    const answer = () =>
      untilAborted(signal, () => coach[kind](question, { signal, spendCall })).catch((error) => {
        throw translateFailure(error, log);
      });

    if (!requestId) return answer();
    const key = { userId: user.id, kind, requestId };
    return answerOnce(db, { key, habitId: question.habitId, signal }, answer);
  }

  for (const { url, kind, summary, asked, answered } of ROUTES) {
    app.post(url, {
      bodyLimit: BODY_LIMIT,
      schema: {
        summary,
        body: asked.safeExtend(envelope),
        response: replies({ 200: z.union([refusal, answered]) }),
      },
      handler: (request) => deadlines.within((signal) => takeTurn(kind, request, signal)),
    });
  }
}
