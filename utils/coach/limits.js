// What one request and one reply may hold. The app builds within these and the backend checks them.

export const MAX_COUNT = {
  checkIns: 14,
  messages: 20,
  memories: 12,
  facts: 32,
  askedNotes: 3,
  evidence: 4,
  frictionTags: 4,
  frictionPoints: 3,
  remember: 2,
  choices: 4,
  topics: 4,
  said: 8,
  saidBefore: 120,
  previousTexts: 3,
};

/** In code points. The limits on what the user types are in `constants/limits.js`. */
export const MAX_COACH_TEXT = {
  id: 128,
  factLabel: 80,
  factSentence: 500,
  reply: 1500,
  choice: 60,
  insight: 900,
  reviewPart: 1000,
  previous: 300,
  frictionTag: 40,
  frictionPoint: 240,
};
