export const insights = {
  noun: 'an insight',
  isExported: true,
  isAlwaysListed: true,
  ownerOf: ({ checkInId }) => ({ kind: 'checkIns', id: checkInId }),

  shape: ({ z, id, instant, storedReply }) =>
    z.object({
      id,
      checkInId: id,
      status: z.enum(['pending', 'ready', 'failed']),
      createdAt: instant,
      ...storedReply('insight'),
    }),
};
