/** Questions about the app and the coach itself. */
export const APP_HELP = [
  {
    asked: `
      (are you|is this|am i (talking|speaking|chatting) (to|with)) ~2 (real|ai|bot|robot|human|person|chat ?gpt|llm|chatbot)
      (who|what) are you, what can (you|i ask), how do you work, what do you do
    `,
    text: "I'm the built-in coach: a set of rules, not an AI or a person. I can tell you how your habit is going, check the size of your minimum, and suggest one next step when something gets in the way.",
  },
  {
    asked: `
      back ?fill*, (forg[eo]t to|didnt) (log|check|tick|tap|mark|record|press)
      (log|add|mark|tick|record|check in for) ~3 (yesterday|past day|earlier day)
    `,
    text: 'If you did it, it counts. Open Calendar, tap the day and add the check-in. You can go back as far as a week.',
  },
  {
    asked: '(how|where) (do|can) i (change|edit|update|rename) (my|the) (minimum|habit|name)',
    text: "Choose Edit habit in Today's menu. Your streak carries on, and each earlier minimum stays in its history.",
  },
  {
    asked: `
      (how|where|can) ~1 (i|you) (set|change|add|turn) ~2 (reminder|notification)s?
      (can|could|will) you remind me
    `,
    text: 'Open Settings from Today to turn the reminder on or change its time. Pick a moment when you are free to act on it.',
  },
  {
    asked: `
      (export|back up|backup|delete|erase) ~2 (my|the) (data|account|history)
      cancel (my )?(subscription|premium)
    `,
    text: "I can't do that from here. Your data, account and subscription are all in Settings, which opens from Today.",
  },
  {
    asked: '(whats|what does) (a|the) minimum( version)? (mean|for), whats a minimum',
    text: 'It is the smallest form of your habit, the one you would do even on a bad day. Doing it counts in full, and anything more is a bonus.',
  },
];
