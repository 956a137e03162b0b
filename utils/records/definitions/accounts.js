/** Each user who has signed in here. What the backend says of them is kept as it came. */
export const accounts = {
  noun: 'an account',
  isExported: false,
  isAlwaysListed: true,
  unique: {
    keyOf: ({ session }) => (session === 'open' ? session : null),
    clash: () => 'more than one account is signed in',
  },

  shape: ({ z, id, count, instant }) =>
    z.object({
      id: z.string(),
      email: z.string(),
      session: z.enum(['open', 'closed', 'expired']),
      entitlement: z.enum(['free', 'premium']),
      entitlementCheckedAt: z.nullable(instant),
      expiresAt: z.nullable(z.string()),
      sellsPremium: z.nullish(z.boolean()),
      recipient: z.nullish(z.string()),
      agreedRecipient: z.nullish(z.string()),
      // The version of the statement that was agreed to. The first has none.
      agreedStatement: z.nullish(count),
      // The `consentTerms` that the user put off or withdrew from.
      declinedTerms: z.nullish(z.string()),
      // The plan of a purchase that the backend has yet to hear of.
      waitingPlanId: z.nullish(z.string()),
      // The backend was asked to delete the account, and has said nothing since.
      mayBeDeleted: z.nullish(z.boolean()),
      // The `expiresAt` of the last receipt that the backend accepted or refused.
      postedReceipt: z.nullish(z.string()),
      // The habits for which the backend may hold this user's history.
      askedAbout: z.array(id),
    }),
};
