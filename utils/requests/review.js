import { reviewBody } from '../coach/context.js';
import { MAX_COACH_TEXT, MAX_COUNT } from '../coach/limits.js';
import { PROPOSAL_TYPES } from '../coach/proposals.js';
import { previousTexts, saidEarlier, saidInReply, sentCheckIn, sharedBody } from './sharedBody.js';

export const review = {
  path: '/reviews',
  summary: 'Review a week',
  subjectKind: 'weeklyReviews',
  waitingStatus: 'pending',

  bodyFor: (records, { habitId, weekStart }, now) => reviewBody(records, habitId, weekStart, now),

  body(parts) {
    const { day, optionalList, described } = parts;
    return {
      ...sharedBody(parts),
      weekStart: day,
      checkIns: described(optionalList(sentCheckIn(parts), 7), 'Those of the week, oldest first'),
      previousAdjustments: previousTexts(parts),
      ...saidEarlier(parts),
    };
  },

  reply: ({ z, prose, label, list, ...parts }) => ({
    patterns: prose(MAX_COACH_TEXT.reviewPart),
    frictionPoints: list(label(MAX_COACH_TEXT.frictionPoint), MAX_COUNT.frictionPoints),
    adjustment: prose(MAX_COACH_TEXT.reviewPart),
    adjustmentType: z.enum([...PROPOSAL_TYPES, 'timing', 'other']),
    said: saidInReply(parts),
  }),
};
