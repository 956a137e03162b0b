// What an insight can say on a day with nothing to remark on. Each gives its parts, or nothing when
// it does not hold. They take turns, and a hard day has its own.
import { isEasy, isHard } from '../../../utils/checkIns/difficulty.js';
import { AT_TIME } from '../../../utils/coach/patternDays.js';
import { weekdayName } from '../../../utils/days/format.js';
import { isPlanWorking } from './freshStep.js';
import { CLEAR_DIFFERENCE, reworded } from './record.js';

const DAYS_DONE = { started: 5, regular: 14, settled: 30 };

const once = (stage, parts) => (day) => day.daysDone >= DAYS_DONE[stage] && parts;

const on = (weekday, parts) => (day) => weekdayName(day.checkIn.localDate) === weekday && parts;

export const HARD_DAY_POINTS = {
  counts: () => ['That was a hard one, and it counts just as much as an easy one.'],
  another: ({ earlier }) =>
    isHard(earlier.at(-1)?.difficulty) && [
      'Another hard one, and you still showed up. Next time, stop right at the minimum.',
    ],
  exception: ({ fact, earlier, body }) =>
    body.minimumFeels === 'mixed' &&
    earlier.length >= DAYS_DONE.started &&
    !earlier.slice(-DAYS_DONE.started).some(({ difficulty }) => isHard(difficulty)) && [
      reworded(fact('recent-difficulty'), () => 'That was harder than it has been for you lately.'),
      'One tough day is no reason to change anything.',
    ],
  'which-part': () => [
    'Was it the starting or the doing that was hard? Setting up ahead helps with the first, and going gently with the second.',
  ],
  passes: ({ earlier }) => {
    const last = earlier.findLastIndex(({ difficulty }) => isHard(difficulty));
    return (
      last >= 0 &&
      isEasy(earlier[last + 1]?.difficulty) && [
        'After your last hard day, the next one felt light. Today says little about tomorrow.',
      ]
    );
  },
  'no-debt': () => ['Days like this are what the minimum is for. You owe tomorrow nothing extra.'],
  cause: ({ checkIn }) =>
    !checkIn.note && [
      'What made it hard today? A word in the note lets me see whether it keeps happening.',
    ],
  roughly: () => [
    'On a day like this it does not have to be done well. A rough go keeps the habit alive.',
  ],
  rest: () => [
    'It took effort today, and you gave it. Be easy on yourself for the rest of the day.',
  ],
  'next-start': () => [
    'After a hard one, make the next start as easy as you can. Leave everything out and ready.',
  ],
  'may-shrink': () => [
    'If days like this become common, the minimum can be smaller. That is a way of keeping the habit.',
  ],
};

export const EVERYDAY_POINTS = {
  rating: ({ checkIn }) =>
    checkIn.difficulty == null && [
      'Rating how it felt takes one tap, and lets me tell you whether the minimum is the right size.',
    ],
  'no-plan': ({ plan }) =>
    !plan && [
      'What were you doing just before this? If it happens every day, make it your plan under Edit habit.',
    ],
  plan: (day) =>
    isPlanWorking(day) && [
      `Your plan is ${day.plan}. Each time you keep to it, that moment does more of the reminding for you.`,
    ],
  prepare: () => [
    'While it is fresh, leave things ready for next time. Starting is the hard part, and you can do half of it now.',
  ],
  note: ({ checkIn, earlier }) =>
    ![checkIn, ...earlier].some(({ note }) => note) && [
      'A word about the day in the note, like “rushed” or “slept well”, lets me find what makes it easier for you.',
    ],
  'usual-time': ({ fact, checkIn }) =>
    fact('usual-time')?.data.timeOfDay === checkIn.timeOfDay && [
      `You mostly do it ${AT_TIME[checkIn.timeOfDay]}, as you did today. A fixed slot saves you deciding each day.`,
    ],
  weekend: on('Friday', [
    'The weekend has a different shape, so decide now where it will fit tomorrow.',
  ]),
  enjoy: () => [
    'Take a second to enjoy having done it. What feels good straight away is what gets repeated.',
  ],
  'recent-days': ({ fact }) =>
    fact('recent-days')?.data.daysDone >= DAYS_DONE.started && [
      fact('recent-days'),
      'How often matters far more than how much.',
    ],
  'stop-early': ({ checkIn }) =>
    isEasy(checkIn.difficulty) && [
      'On a light day like this, stop while you would still like a little more. It makes the next start easier.',
    ],
  'week-ahead': on('Sunday', [
    'Look at the week ahead and pick out its fullest day. Decide now when the minimum will happen on that one.',
  ]),
  'bad-day': once('started', [
    'Would you still have done this on your worst day this month? If so, the minimum is doing its job.',
  ]),
  gaps: once('started', [
    'If a day ever slips, it changes little. In research on habits, a single day off made no material difference.',
  ]),
  total: ({ fact, daysDone }) =>
    daysDone >= DAYS_DONE.regular && [
      reworded(fact('total'), () => `You have done it on ${daysDone} days so far.`),
      'Those days are yours, whatever any streak does.',
    ],
  'own-words': ({ earlier }) => {
    const good = earlier
      .slice(-5)
      .findLast(({ note, difficulty }) => note?.length <= 60 && isEasy(difficulty));
    return (
      good && [
        `On a recent light day you wrote “${good.note}”, so see whether you can arrange more days like it.`,
      ]
    );
  },
  reason: once('started', [
    'What has this habit given you so far? Put it in a note, for a day when you wonder why you bother.',
  ]),
  feel: ({ fact, body }) =>
    body.minimumFeels === 'easy' && [
      reworded(fact('recent-difficulty'), () => 'It has been feeling light.'),
      'That is the aim, since an easy habit survives a hard week.',
    ],
  'one-habit': once('regular', [
    'A good run makes other habits tempting. They will keep until this one runs by itself.',
  ]),
  'hard-days': ({ earlier }) =>
    earlier.some(({ difficulty }) => isHard(difficulty)) && [
      'Some recent days felt hard, and you did it on those too. It does not depend on being in the mood.',
    ],
  'weekday-run': ({ fact }) =>
    fact('weekday-run') && [fact('weekday-run'), 'It has found its place in that day.'],
  variety: once('regular', [
    'If it starts to feel samey, keep the time and the size and change something inside it, like the place or the material.',
  ]),
  'how-long': (day) =>
    day.daysDone < DAYS_DONE.settled &&
    once('regular', [
      'If it still takes a decision, that is normal. In research, habits typically took about two months to feel automatic.',
    ])(day),
  company: once('regular', [
    'Does anyone know that you do this? Telling a friend how it is going makes it more a part of you.',
  ]),
  friction: once('regular', [
    'Which part of getting started was most fiddly today? Remove that, and every later day gains.',
  ]),
  'past-month': ({ fact }) => [fact('past-month')],
  'then-and-now': ({ fact }) => {
    const [then, now] = [
      fact('first-week')?.data.averageDifficulty,
      fact('recent-difficulty')?.data.average,
    ];
    return (
      then - now >= CLEAR_DIFFERENCE.difficulty && [
        `In your first week difficulty averaged ${then.toFixed(1)}, and lately it is ${now.toFixed(1)}. It has become easier.`,
      ]
    );
  },
  'on-minimum': ({ fact }) =>
    fact('minimum-current')?.data.daysDone >= DAYS_DONE.settled && [fact('minimum-current')],
  disruption: once('settled', [
    'Is a trip or a change of routine coming? Choose now what the minimum will look like then.',
  ]),
  identity: once('settled', [
    'By now this is less something you are trying and more something you do.',
  ]),
  automatic: once('settled', [
    'Did you decide to do it today, or just find yourself starting? The second is how a habit feels when it takes hold.',
  ]),
  'look-back': once('settled', [
    'Open the calendar and go back to your first week. It is easy to overlook how far a small thing has come.',
  ]),
};
