import { withTheirReason } from '../answers/stages.js';

/** What goes on inside and gets in the way. */
export const FEELING_TOPICS = {
  'low-mood': {
    choice: 'I’m feeling low',
    openers: [
      "I'm sorry you are feeling like this. You matter more than any habit, and it can be as small as you need.",
      'That sounds heavy, and I am glad you said it. Everything takes more effort when you are low.',
      'Thank you for telling me how things are. You do not have to be on top of anything today.',
    ],
    grounds: ['kept'],
    steps: ['hard-times', 'self-kindness', 'rest-day'],
    needsRest: true,
  },
  'self-criticism': {
    choice: 'I feel bad about myself over it',
    openers: [
      'That sounds heavy. Finding this hard says something about the setup, not about you.',
      'You are judging your whole self by a few days, and that is not a fair trial.',
      'Nearly everyone who builds a habit has stretches like this. Minding so much shows that you care.',
    ],
    grounds: ['kept', 'hardDay', 'cameBack'],
    steps: ['self-kindness', 'count-total', 'name-the-cause'],
    strains: true,
  },
  kinder: {
    choice: 'How can I be kinder to myself?',
    openers: [
      'Being kind to yourself is not going soft. It is what makes coming back easy.',
      'A day without a check-in is information about that day, not a verdict on you.',
      'A harsh inner voice keeps a poor record: it leaves out everything that you did.',
    ],
    grounds: ['kept', 'cameBack', 'hardDay'],
    steps: ['self-kindness', 'name-the-cause', 'count-total'],
    needsRest: true,
  },
  motivation: {
    answer: withTheirReason,
    choice: 'I don’t feel motivated',
    tag: 'low motivation',
    openers: [
      'You do not need to feel motivated for something this small.',
      'Motivation dips for everyone once a thing stops being new. It is no sign to stop.',
      'You can not want to and still do it. The wanting often turns up halfway through.',
    ],
    grounds: ['hardDay', 'total', 'longest'],
    steps: ['action-first', 'first-step', 'your-reason'],
    strains: true,
  },
  starting: {
    choice: 'I keep putting it off',
    tag: 'getting started',
    openers: [
      'Starting is usually the hardest part, so make that the only thing you ask of yourself.',
      'Putting it off usually costs more effort than the thing itself.',
      'The longer you have to think it over, the more reasons you will find to wait.',
    ],
    grounds: ['small', 'total', 'hardDay'],
    steps: ['first-step', 'prepare', 'before-sitting'],
    strains: true,
  },
  forgetting: {
    choice: 'I keep forgetting',
    tag: 'forgetting',
    openers: [
      'Forgetting means the habit has no cue yet, and that is easy to fix.',
      'Memory is a poor alarm clock, so let your surroundings do the remembering.',
      'If it still slips your mind, the prompt is probably coming at the wrong moment.',
    ],
    grounds: ['usualTime', 'lately'],
    steps: ['anchor', 'visible-cue', 'reminder'],
  },
  'ignoring-reminders': {
    choice: 'I ignore the reminder',
    openers: [
      'A reminder only works when it arrives at a moment you can act.',
      'Any alert fades into the background after a while. Something you already do will not.',
      'An object in your way is much harder to swipe aside than a notification.',
    ],
    grounds: ['usualTime', 'small'],
    steps: ['reminder', 'anchor', 'visible-cue'],
  },
  boredom: {
    choice: 'I’m bored of it',
    tag: 'boredom',
    openers: [
      'Boredom often means the habit has become familiar, which is a kind of progress.',
      'The new-habit glow always wears off, so it helps to give it something else to run on.',
      'A dull stretch is a reason to change how you do it, before you change whether you do.',
    ],
    grounds: ['total', 'longest'],
    steps: ['variety', 'pair-with-pleasure', 'company'],
  },
  dislike: {
    choice: 'I don’t enjoy it',
    openers: [
      'A habit lasts longer when some part of it feels good straight away.',
      'You may dislike this way of doing it more than the thing itself.',
      'You do not have to love it, but it should be buying you something that you want.',
    ],
    grounds: ['hardDay', 'total'],
    steps: ['pair-with-pleasure', 'variety', 'your-reason'],
    strains: true,
  },
  focus: {
    choice: 'I can’t concentrate',
    tag: 'trouble focusing',
    openers: [
      'Attention drifts for everyone, and a distracted session still counts.',
      'Focus is easier to protect than to summon.',
      'Some days your mind will not settle. Turning up on those days is still the habit.',
    ],
    grounds: ['small', 'hardDay'],
    steps: ['focus-timer', 'one-place', 'good-enough'],
  },
  'blank-page': {
    choice: 'I don’t know what to do each time',
    openers: [
      'Deciding what to do can be harder than doing it.',
      'It does not need a good idea. Any idea will get you to the minimum.',
      'Having a default saves you from choosing on days when nothing comes.',
    ],
    grounds: ['small', 'total'],
    steps: ['decide-next', 'good-enough', 'make-it-concrete'],
  },
  urges: {
    choice: 'I keep giving in to urges',
    openers: [
      'An urge rises and passes, and it passes faster with something else to do.',
      'Urges tend to follow the same times, places and moods.',
      'One slip is one moment, and the rest of the day is still yours.',
    ],
    grounds: ['kept', 'hardDay'],
    steps: ['replace', 'name-the-cause', 'next-day-plan'],
  },
  'giving-up': {
    answer: withTheirReason,
    choice: 'I feel like dropping this habit',
    openers: [
      'It is your call, and wanting to stop often means it has been asking too much.',
      'Before you decide, check whether it is the habit that you are tired of, or its size.',
      'Stopping something that no longer matters to you is a fair choice, best made on a good day.',
    ],
    grounds: ['kept', 'longest'],
    steps: ['your-reason', 'shrink', 'choose-one'],
    strains: true,
    needsRest: true,
  },
};
