import { comeBack } from '../answers/stages.js';

/** Days without the habit, and what counts as a day with it. */
export const GAP_TOPICS = {
  'missed-day': {
    choice: 'What do I do after a missed day?',
    openers: [
      'Just carry on with the next one. A missed day makes no real difference to a habit, and there is nothing to make up.',
      'It happens to everyone, and it undoes nothing.',
      'Habits are built from most days, never from all of them.',
    ],
    grounds: ['cameBack', 'kept', 'total'],
    steps: ['next-day-plan', 'name-the-cause', 'fallback-slot'],
    strains: true,
    needsRest: true,
  },
  'coming-back': {
    answer: comeBack,
    choice: 'How do I get back into it?',
    openers: [
      'A gap is a normal part of building a habit, and it undoes nothing.',
      'Coming back is the skill that makes a habit last, and you are using it now.',
      'You do not need a Monday or a fresh plan. Any day will do for starting again.',
    ],
    grounds: ['kept', 'longest', 'cameBack'],
    steps: ['restart', 'anchor', 'next-day-plan'],
    strains: true,
    needsRest: true,
  },
  spiral: {
    choice: 'One missed day turns into many',
    openers: [
      'One day off is harmless. The day after it is the one to plan for.',
      'The thought that it is all spoiled does more harm than the gap itself.',
      'A week with holes in it is still a week of the habit.',
    ],
    grounds: ['cameBack', 'kept'],
    steps: ['next-day-plan', 'fallback-slot', 'count-total'],
  },
  'lost-streak': {
    choice: 'My streak has reset',
    openers: [
      'That stings, I know. A streak is only a counter, though, and the practice behind it stays with you.',
      'The number starts again. You do not.',
      'What made that run possible is all still there.',
    ],
    grounds: ['kept', 'longest', 'cameBack'],
    steps: ['count-total', 'restart', 'next-day-plan'],
  },
  'streak-pressure': {
    choice: 'The streak feels like pressure',
    openers: [
      'That is worth noticing. The streak is only there to serve something you wanted.',
      'If the streak ended tomorrow, you would still have the habit.',
      'A number that you have to protect has stopped helping.',
    ],
    grounds: ['kept', 'total'],
    steps: ['count-total', 'your-reason', 'rest-day'],
    needsRest: true,
  },
  'catch-up': {
    choice: 'Should I make up for missed days?',
    openers: [
      'There is no need, and I would keep the minimum the same.',
      'Nothing is owed. Each day starts level.',
      'A habit grows by how often you start, so a double helping adds little.',
    ],
    grounds: ['small', 'kept'],
    steps: ['no-catching-up', 'next-day-plan', 'optional-extra'],
  },
  'off-days': {
    choice: 'Can I take a day off?',
    openers: [
      'A day off will not undo the habit. The streak starts again afterwards, and your total stays.',
      'Rest is allowed. Daily is simply the easiest rule to remember, since there is nothing to decide.',
      'A break that you chose is very different from drifting away.',
    ],
    grounds: ['kept', 'cameBack'],
    steps: ['rest-day', 'next-day-plan', 'count-total'],
    needsRest: true,
  },
  'bad-day': {
    choice: 'What should I do on a bad day?',
    openers: [
      'Do the minimum and stop there. It counts in full, and if even that is too much, tomorrow is fine.',
      'Off days are what the minimum was made for. It does not have to be good, or feel good.',
      'On a day like that, lower the bar until you can step over it.',
    ],
    grounds: ['small', 'hardDay'],
    steps: ['first-step', 'good-enough', 'fallback-slot'],
    needsRest: true,
  },
  'does-it-count': {
    choice: 'Does this count?',
    openers: [
      "If it was in the spirit of your minimum, I'd count it. You set the rule, and showing up is what it is for.",
      'Ask whether you would count it for a friend. If so, it counts for you.',
      'A different form, a different hour or a few pieces can all count, as long as it feels honest to you.',
    ],
    grounds: ['small', 'total'],
    steps: ['decide-what-counts', 'make-it-concrete', 'shrink'],
    needsRest: true,
  },
  'too-little': {
    choice: 'The minimum feels too small to matter',
    openers: [
      'The minimum counts, fully. It is the part that keeps the habit alive on bad days.',
      'It is meant to feel almost too small. The fair comparison is with doing nothing, and small days count.',
      'Small days are not a lesser kind. They count, and they are what the big days stand on.',
    ],
    grounds: ['total', 'longest'],
    steps: ['minimum-counts', 'optional-extra', 'notice-progress'],
  },
};
