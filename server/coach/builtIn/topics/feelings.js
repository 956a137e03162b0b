import { anyOf, except, inOrder, near } from '../../../../utils/coach/safety/matching.js';

/** What goes on inside, which a named circumstance explains better when there is one. */
export const FEELING_TOPICS = [
  {
    named: near(
      'reminders?, notifications?, alarms?',
      5,
      'ignor*, swip*, dismiss*, (dont|doesnt|never) (work|help)',
    ),
    opener: 'A reminder only works when it arrives at a moment you can act.',
    steps: ['reminder', 'anchor', 'visible-cue'],
  },
  {
    tag: 'forgetting',
    named: anyOf(
      except('forg[eo]t*', 'forget (it|about it) and'),
      'remember*, slip* my mind, (enters?|cross*|out of) my (head|mind), occur* to, dawns on me',
      '(dont|never) (even )?think (of|about), reali[sz]e ~2 (havent|didnt|never)',
    ),
    opener: 'Forgetting means the habit has no cue yet, and that is easy to fix.',
    steps: ['anchor', 'visible-cue', 'reminder'],
  },
  {
    tag: 'boredom',
    named: `
      bor(ed|ing|edom|es), dull, stale, monoton*, repetitive, tedious, rut, samey, meh, yawn*, blah, uninspir*, same * ~1 same, glaze
      same (old|thing), day in day out, groundhog, going through the motions, (sick|tired) of, fed up
      novelty, lost (interest|the spark|its), (spark|shine|excitement) ~1 (gone|worn off)
      (not|isnt|no|more|stopped being|used to be) ~1 (fun|interest*|excit*|inspir*|into it)
      (mix|spice|switch) (it|things) up, keep it (fresh|interesting)
    `,
    opener: 'Boredom often means the habit has become familiar, which is a kind of progress.',
    steps: ['variety', 'pair-with-pleasure', 'company'],
  },
  {
    tag: 'getting started',
    named: anyOf(
      'dread*, procrastinat*, (put|putting) (it |this )?off, avoiding, excuses, resistance, stall*, sofa, couch',
      'get(ting)? (started|going|out the door), (bring|make|force|get|drag) myself, talk myself out',
      'do it later, (leave|leaving) it (until|till|to), once (im|i|ive), never (start|begin), (ages|forever|an hour) (before|to), first (word|line|page|step|minute)',
      '(shoes|trainers|kit) on, lac* up, roll* out the mat, (pick|picking) up the, open* the (book|document)',
      near(
        'start, starting, begin, beginning, first step',
        4,
        'hard, hardest, worst, problem, struggle, cant, battle, trouble',
      ),
    ),
    opener:
      'Starting is usually the hardest part, so make that the only thing you ask of yourself.',
    steps: ['first-step', 'prepare', 'before-sitting'],
    strains: true,
  },
  {
    tag: 'focus',
    named: `
      focus, concentrat*, distract*, wander*, restless, fidget*, adhd, attention span, sit still, zon(e|ing) out
      (mind|brain|thoughts) ~1 (rac*|drift*|wont)
    `,
    opener: 'Attention drifts for everyone, and a distracted session still counts.',
    steps: ['focus-timer', 'phone-away', 'visible-cue'],
  },
  {
    named: `
      perfect*, properly, not good enough, (im|am) ~1 (bad|no good|not good) at
      doing it (wrong|right), everything i * (is|sounds|looks)
    `,
    opener: 'Showing up is the habit. Doing it well comes later, and comes from that.',
    steps: ['good-enough', 'minimum-counts', 'own-pace'],
  },
  {
    named: anyOf(
      inOrder(
        'no, any, not (making|seeing), (dont|cant) see, slow, zero',
        1,
        'progress, results?, improvement, difference, benefits?',
      ),
      'plateau*, not improving, not getting (any )?(better|anywhere|fitter|faster), getting nowhere',
      'nothing ~1 chang*, dont feel any',
    ),
    opener: 'Results run behind the practice, often by weeks, so a flat stretch is normal.',
    steps: ['notice-progress', 'variety', 'your-reason'],
  },
  {
    named: `
      compar(e|ing) myself, everyone else, other people, (better|further|faster) than me, ahead of me
      embarrass*, self conscious, judg(e|ed|ing), people ~1 (watching|staring|looking)
    `,
    opener: 'Most people feel that, and it fades as the habit becomes familiar.',
    steps: ['own-pace', 'notice-progress'],
  },
  {
    named: near(
      'partner, husband, wife, boyfriend, girlfriend, family, (house|room|flat)mates?, friends, parents',
      5,
      'teas*, mock*, laugh*, makes? fun, (un)?support*, complain*, moans?, annoyed, silly, waste, selfish',
    ),
    opener: 'It is harder without the people around you on side.',
    steps: ['ask-for-room', 'company'],
  },
  {
    named: `
      accountab*, buddy, on my own, by myself, alone, lonely, join a
      with (a|my) (friend|partner), tell (people|anyone|someone|my friends)
    `,
    opener: 'A little company helps many people.',
    steps: ['company', 'reward'],
  },
  {
    named: anyOf(
      'overd(o|oing|id), over ?commit*, go (too hard|all in|all out|overboard), carried away',
      'fizzl*, start (off )?strong',
      inOrder('always, usually', 3, 'quit, give up, stop, drop off', 2, 'after, around, by'),
    ),
    opener: 'A big start and a fade is the usual pattern, and pacing is the way out.',
    steps: ['stop-early', 'next-day-plan', 'anchor'],
  },
  {
    named: `
      (rest|cheat) days?, (a|one) day off, tak(e|ing) ~1 (*days?|weekends?) off, (take|taking|need) a ~1 break, pause
      (have|need) to (do it|be) (every|daily), times a week, every other day
      (ok|okay|fine|alright|can i) (to |if i )?(just )?(skip|miss)
    `,
    opener: 'A day off will not undo the habit.',
    steps: ['rest-day', 'next-day-plan'],
  },
  {
    named: `
      (give|giving) up, quit, quitting, (pack|jack)* it in, throw in the towel
      (whats|see) the point, why ~1 bother, why am i ~1 doing, worth it, pointless
    `,
    opener: 'It is your call, and wanting to stop often means it has been asking too much.',
    steps: ['your-reason', 'shrink', 'choose-one'],
    keepsDays: true,
    strains: true,
  },
  {
    named: 'chore, (hate|dislike|dont (enjoy|like)) (it|this|doing|*ing), enjoy it more, enjoyable',
    opener: 'A habit lasts longer when some part of it feels good straight away.',
    steps: ['pair-with-pleasure', 'variety', 'your-reason'],
    strains: true,
  },
  {
    tag: 'low motivation',
    named: `
      (un|de)?motivat*, will ?power, disciplin*, lazy, pep talk, mojo, cant face
      feel like it, (dont|didnt|never|not) ~1 feel* (like )?(it|doing), not in the mood
      cant be (bothered|arsed|asked), cba, (dont|didnt) want to( do it| today|$)
    `,
    opener: 'You do not need to feel motivated for something this small.',
    steps: ['action-first', 'first-step', 'your-reason'],
    strains: true,
  },
  {
    named: 'cravings?, urges?, bad habit, tempt*',
    opener: 'An urge rises and passes, and it passes faster with something else to do.',
    steps: ['replace', 'next-day-plan'],
  },
  {
    named: anyOf(
      'blank page, writers block, (out of|no) ideas',
      except('(dont|never) know what to *', 'to do'),
    ),
    opener: 'Deciding what to do can be harder than doing it.',
    steps: ['decide-next', 'good-enough'],
  },
];
