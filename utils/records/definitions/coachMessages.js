/** The user's messages and the coach's. Of a reply's fields, the user's have `text` and `failure`. */
export const coachMessages = {
  noun: 'a message',
  isExported: true,
  isAlwaysListed: true,
  ownerOf: ({ habitId }) => ({ kind: 'habits', id: habitId }),

  shape: ({ z, id, instant, storedReply }) =>
    z.object({
      id,
      habitId: id,
      role: z.enum(['user', 'coach']),
      status: z.enum(['sending', 'sent', 'failed']),
      createdAt: instant,
      replyTo: z.nullish(id),
      actionTakenAt: z.nullish(instant),
      ...storedReply('chat'),
    }),
};
