/** What the backend has yet to delete. It has no owner, since it outlives the habit that it names. */
export const deletions = {
  noun: 'a deletion',
  isExported: false,
  isAlwaysListed: true,

  shape: ({ z, id, instant }) =>
    z.object({
      id,
      // A restored file has no email, and may name no user. Then the next to sign in sends this.
      userId: z.nullable(z.string()),
      email: z.nullable(z.string()),
      // Null stands for every habit.
      habitId: z.nullable(id),
      before: instant,
    }),
};
