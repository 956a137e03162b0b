import { parkOtherHabit } from '../answers/acting.js';

/** Ways of thinking about a habit, and the people around it. */
export const BELIEF_TOPICS = {
  perfectionism: {
    choice: 'I feel I have to do it perfectly',
    openers: [
      'Showing up is the habit. Doing it well comes later, and comes from that.',
      'The check-in asks only whether you did it. There is no mark for quality.',
      'Your taste runs ahead of your skill for a long while, which is true of everyone who learns.',
    ],
    grounds: ['small', 'total'],
    steps: ['good-enough', 'minimum-counts', 'own-pace'],
  },
  'no-progress': {
    choice: 'I’m not seeing results',
    openers: [
      'Results run behind the practice, often by weeks, so a flat stretch is normal.',
      'Doing the very same thing keeps a habit, and now and then progress needs a new challenge.',
      'Progress is hardest to see from the inside, one day at a time.',
    ],
    grounds: ['total', 'longest'],
    steps: ['notice-progress', 'variety', 'your-reason'],
  },
  comparing: {
    choice: 'I compare myself with others',
    openers: [
      'Most people feel that, and it fades as the habit becomes familiar.',
      'Other people notice far less than it seems, and every one of them was new once.',
      'Their pace was set by their life. Yours only has to fit yours.',
    ],
    grounds: ['total', 'longest'],
    steps: ['own-pace', 'notice-progress', 'your-reason'],
  },
  overdoing: {
    choice: 'I go too hard, then burn out',
    openers: [
      'A big start and a fade is the usual pattern, and pacing is the way out.',
      'Enthusiasm is welcome, as long as it does not get to set the daily price.',
      'Judge a day by whether it leaves you willing to do the next one.',
    ],
    grounds: ['small', 'longest'],
    steps: ['stop-early', 'optional-extra', 'next-day-plan'],
  },
  'more-habits': {
    answer: parkOtherHabit,
    choice: 'I want to add another habit',
    openers: [
      "I like the ambition, and I'd spend it on one habit at a time.",
      'The urge to add more tends to come just when one habit starts working. It is worth sitting out.',
      'One at a time is the quicker way in the end, because each one stays.',
    ],
    grounds: ['total', 'lately'],
    steps: ['one-habit', 'optional-extra', 'ready-to-archive'],
  },
  choosing: {
    choice: 'Which habit should I choose?',
    openers: [
      'Wanting to change things is a good sign, and it works best one habit at a time.',
      'There is no wrong first choice. Any one habit teaches you how you build the next.',
      'Switch if this one no longer matters to you, and stay if it has only stopped being new.',
    ],
    grounds: ['habit', 'total'],
    steps: ['choose-one', 'one-habit', 'your-reason'],
  },
  rewards: {
    choice: 'Should I use rewards or penalties?',
    openers: [
      'Rewards tend to serve a habit better than penalties.',
      'The closer a treat is to the doing, the better it works. A distant prize does little.',
      'Being noticed by someone can be a better reward than anything you buy.',
    ],
    grounds: ['total', 'longest'],
    steps: ['reward', 'pair-with-pleasure', 'company'],
  },
  company: {
    choice: 'Would a buddy help?',
    openers: [
      'A little company helps many people.',
      'Other people are a good boost, as long as the habit can still happen without them.',
      'You can also be your own witness.',
    ],
    grounds: ['total', 'lately'],
    steps: ['company', 'anchor', 'notice-progress'],
  },
  unsupportive: {
    choice: 'People around me don’t support it',
    openers: [
      'It is harder without the people around you on side.',
      'You do not need everyone to understand. One ally is plenty.',
      'It only has to matter to you, and people tend to get used to what keeps happening.',
    ],
    grounds: ['total', 'small'],
    steps: ['ask-for-room', 'company', 'your-reason'],
  },
};
