import { reviewBody } from '../coach/context.js';
import { MAX_COACH_TEXT, MAX_COUNT } from '../coach/limits.js';
import { PROPOSAL_TYPES } from '../coach/proposals.js';
import { sentCheckIn, sharedBody } from './sharedBody.js';

export const review = {
  path: '/reviews',
  summary: 'Review a week',
  subjectKind: 'weeklyReviews',
  waitingStatus: 'pending',

  bodyFor: (records, { habitId, weekStart }, now) => reviewBody(records, habitId, weekStart, now),

  body(parts) {
    const { text, day, optionalList, orNull, described } = parts;
    return {
      ...sharedBody(parts),
      weekStart: day,
      checkIns: described(optionalList(sentCheckIn(parts), 7), 'Those of the week, oldest first'),
      previousAdjustment: orNull(text(MAX_COACH_TEXT.reviewPart)),
    };
  },

  reply: ({ z, prose, label, list }) => ({
    patterns: prose(MAX_COACH_TEXT.reviewPart),
    frictionPoints: list(label(MAX_COACH_TEXT.frictionPoint), MAX_COUNT.frictionPoints),
    adjustment: prose(MAX_COACH_TEXT.reviewPart),
    adjustmentType: z.enum([...PROPOSAL_TYPES, 'timing', 'other']),
  }),
};
