import { COACH_REQUESTS } from '../../requests/index.js';

/** The coach's queue. A request's subject is the message, insight or review that waits for it. */
export const requests = {
  noun: 'a request',
  isExported: false,
  isAlwaysListed: true,
  ownerOf: ({ type, subjectId }) => ({ kind: COACH_REQUESTS[type].subjectKind, id: subjectId }),
  unique: {
    keyOf: ({ subjectId }) => subjectId,
    clash: ({ subjectId }) => `two requests are about ${subjectId}`,
  },

  shape: ({ z, id, count, citedFact }) =>
    z.object({
      id,
      userId: z.string(),
      type: z.enum(Object.keys(COACH_REQUESTS)),
      habitId: id,
      subjectId: id,
      // The minimum and the facts that the last try sent, which its reply is read against.
      basis: z.nullable(z.object({ versionId: id, facts: z.array(citedFact) })),
      state: z.enum(['queued', 'backing-off', 'failed']),
      failedTries: count,
    }),
};
