/** Renames a request's `kind` and `replyId`, and has a check-in own the insight that it is owed. */
export const requestSubjects = (records) => ({
  ...records,
  requests: records.requests.map(({ kind, replyId, ...request }) => ({
    ...request,
    type: kind,
    subjectId: replyId,
  })),
  preferences: records.preferences.map((preference) => {
    if (!preference.id.startsWith('insightOwed:')) return preference;
    const { checkInId, ...value } = preference.value;
    return { id: preference.id, value, checkInId };
  }),
});
