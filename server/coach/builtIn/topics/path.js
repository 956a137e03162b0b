import { keepPlan } from '../answers/acting.js';
import * as stages from '../answers/stages.js';

/** The stages of a habit, from its first day to the next habit. */
export const PATH_TOPICS = {
  begin: {
    answer: stages.begin,
    choice: 'How do I get started?',
    openers: [
      'Start today with your minimum and no more, then tap Done.',
      'The first week is only for finding where it fits in your day, so keep it small.',
      'Begin smaller than you feel able to. Wanting more is the right way to finish.',
    ],
    grounds: ['small'],
    steps: ['anchor', 'visible-cue', 'prepare'],
    needsRest: true,
  },
  plan: {
    answer: keepPlan,
    choice: 'I have a plan',
    openers: [
      'That sounds like a good plan. One that you chose yourself is the kind that lasts.',
      'Good, that is decided, so there is nothing to debate on the day.',
      'I like it. Treat it as an experiment, and change it if it does not fit.',
    ],
    grounds: ['small', 'lately'],
    steps: ['try-for-a-week', 'prepare', 'fallback-slot'],
    needsRest: true,
  },
  'make-daily': {
    choice: 'How do I make it stick?',
    openers: [
      'It becomes an everyday thing through repeating something small after the same cue.',
      'Being consistent is mostly about what happens after a day that went differently.',
      'The less there is to decide each day, the more days it happens.',
    ],
    grounds: ['lately', 'usualTime', 'longest'],
    steps: ['anchor', 'next-day-plan', 'prepare', 'fallback-slot'],
    strains: true,
  },
  'good-spell': {
    choice: 'How do I keep a good spell going?',
    openers: [
      'A good spell lasts longest when you keep doing what works and resist raising the bar.',
      'A dip will come at some point, and it will not mean that the good spell was luck.',
      'Now, while it is easy, is the time to notice what is making it work.',
    ],
    grounds: ['streak', 'lately', 'total'],
    steps: ['stop-early', 'next-day-plan', 'note-the-day'],
  },
  'how-long': {
    choice: 'How long until it’s automatic?',
    openers: [
      'It varies a lot. One study found anything from 18 to 254 days, and around two months is typical, so there is no magic number.',
      'Around two months is typical, though it varies widely. It eases gradually, with no day when it clicks.',
      'It varies with the person and the habit, and small, simple ones settle soonest.',
    ],
    grounds: ['total', 'lately'],
    steps: ['how-long', 'anchor', 'ready-to-archive'],
  },
  'why-started': {
    answer: stages.recallReason,
    choice: 'Why am I doing this?',
    openers: [
      'Only you know why you started, and it is normal for the reason to fade once the doing takes over.',
      'Think back to the day you chose this, and what you hoped would be different.',
      'Reasons change. The one that keeps you going may not be the one that you began with.',
    ],
    grounds: ['habit', 'total', 'hardDay'],
    steps: ['your-reason', 'notice-progress', 'choose-one'],
    needsRest: true,
  },
  win: { choice: 'I have good news', answer: stages.celebrate },
  when: {
    choice: 'When should I do it?',
    answer: stages.whenToDoIt,
    steps: stages.TIMING_STEPS,
  },
  'am-i-done': {
    choice: 'Has it stuck yet?',
    answer: stages.hasItStuck,
    steps: ['ready-to-archive', 'how-long', 'one-habit'],
  },
  'what-next': {
    choice: 'What comes next?',
    answer: stages.whatNext,
    steps: ['ready-to-archive', 'small-step-up', 'choose-one'],
  },
  struggling: {
    choice: 'It isn’t going well',
    answer: stages.struggling,
    steps: ['name-the-cause', 'shrink'],
  },
  advice: {
    choice: 'Give me a tip',
    answer: stages.generalAdvice,
    steps: ['anchor', 'prepare', 'next-day-plan'],
  },
  activity: { choice: 'It’s about the activity itself', answer: stages.aboutTheActivity },
};
