import { insightBody } from '../coach/context.js';
import { MAX_COACH_TEXT, MAX_COUNT } from '../coach/limits.js';
import { sentCheckIn, sharedBody } from './sharedBody.js';

export const insight = {
  path: '/insights',
  summary: 'Analyse a check-in',
  subjectKind: 'insights',
  waitingStatus: 'pending',

  bodyFor: (records, { checkInId }, now) => insightBody(records, checkInId, now),

  body(parts) {
    const { z, text, orElse, orNull } = parts;
    return {
      ...sharedBody(parts),
      checkIn: z.extend(sentCheckIn(parts), { didFull: orElse(z.boolean(), false), backfilled: orElse(z.boolean(), false) }),
      previousInsight: orNull(text(MAX_COACH_TEXT.insight)),
    };
  },

  reply: ({ prose, label, list, suggestion }) => ({
    text: prose(MAX_COACH_TEXT.insight),
    frictionTags: list(label(MAX_COACH_TEXT.frictionTag), MAX_COUNT.frictionTags),
    suggestion,
  }),
};
