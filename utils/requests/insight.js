import { insightBody } from '../coach/context.js';
import { MAX_COACH_TEXT, MAX_COUNT } from '../coach/limits.js';
import { previousTexts, saidEarlier, saidInReply, sentCheckIn, sharedBody } from './sharedBody.js';

export const insight = {
  path: '/insights',
  summary: 'Analyse a check-in',
  subjectKind: 'insights',
  waitingStatus: 'pending',

  bodyFor: (records, { checkInId }, now) => insightBody(records, checkInId, now),

  body(parts) {
    const { z, orElse } = parts;
    return {
      ...sharedBody(parts),
      checkIn: z.extend(sentCheckIn(parts), {
        didFull: orElse(z.boolean(), false),
        backfilled: orElse(z.boolean(), false),
      }),
      previousInsights: previousTexts(parts),
      ...saidEarlier(parts),
    };
  },

  reply: ({ prose, label, list, suggestion, ...parts }) => ({
    text: prose(MAX_COACH_TEXT.insight),
    frictionTags: list(label(MAX_COACH_TEXT.frictionTag), MAX_COUNT.frictionTags),
    suggestion,
    said: saidInReply(parts),
  }),
};
