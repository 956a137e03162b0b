import {
  alongWith,
  anyOf,
  except,
  inOrder,
  near,
} from '../../../../utils/coach/safety/matching.js';

const MANY =
  '(so|too) many, (lots|loads|a lot|list|bunch) of, million, dozen, several, (five|ten|twenty|#) different';
const GOALS = 'things, habits, goals, stuff, areas, resolutions';
const ADDING = except(
  'start*, add*, begin*, (take|taking|pick|picking) (up|on), track*, learn*, tackl*, stack*, throw* in',
  'start* (again|over)',
);
const TAKING_ON = anyOf(ADDING, 'do, doing, try, trying, build*, work* on, quit*, giv* up');
const ANOTHER_HABIT = `
  gym, yoga, running, swimming, lifting, weights, stretching, exercise, cold showers?, diet, dieting, sugar
  journal*, meditat*, reading, coding, spanish, french, language, piano, guitar
`;
const THE_MINIMUM = anyOf(
  'minimum, (so|this) (little|small|tiny), (only|just) ~1 (#|one|two|five|ten) *',
  '^(is |does |surely )?(#|one|two|five|ten) (pages?|minutes?|words|reps)',
);
const A_WISH =
  'get (fit|healthy|organised), (save|lose|eat|drink|sleep|wake|quit|learn|read|exercise|study|write) *';
const A_TREAT = 'dessert, chocolate, cake, coffee, wine, takeaway, buy myself, prize';
const SELF_INSULT = `
  useless, pathetic, failure, loser, worthless, hopeless, idiot, stupid, weak, lazy, mess, joke, flake, quitter
  rubbish, crap, shit, garbage, trash, disappointment, terrible, awful, broken, waste of space, lost cause, disaster, hypocrite, slob, weakling
`;

/** Beliefs and plans to be steered, whatever else the message mentions. */
export const BELIEF_TOPICS = [
  {
    named: anyOf(
      inOrder(MANY, 1, GOALS, 4, 'want, fix, change, improve, work on, start, need, build'),
      inOrder('(which|what) (habit|one)', 4, 'first, start, pick, choose, focus, next'),
      '(choose|pick|decide|prioriti[sz]e) (between|which|just one|one|a habit|the right)',
      'how (do|should) i (choose|pick|decide|prioriti[sz]e)<end>',
      inOrder(
        'fix, change, overhaul, transform, reinvent, sort out, improve',
        0,
        'my ~1 life, everything, myself',
      ),
      inOrder('want, like, need', 2, A_WISH, 3, A_WISH, 3, A_WISH),
      alongWith(GOALS, 'which ~4 first, which one, where ~2 start'),
      'turn my life around, wrong habit, (switch|swap|change) (to (a different|another) )?habits?',
    ),
    opener: 'Wanting to change a lot is a good sign, and it works best one thing at a time.',
    steps: ['choose-one', 'one-habit'],
  },
  {
    named: anyOf(
      except(
        '(another|second|2nd|third|extra|more|other|multiple|several|few|many|new) ~1 habits?',
        'habits? (take|stick|form)*',
      ),
      '(two|three|four|five|ten|[2-9]) (new |more |other )?(habits|things at)',
      '(track|do|start) (two|three|four|five|[2-9]) (new )?things, 75 hard, (whole|full) ~2 routine, new me',
      '(only|just) (have |track |do )?one habit, (have|track|do) more than one, one (habit )?at a time',
      inOrder('also, as well as', 4, ADDING),
      inOrder('add*, (take|taking) up, throw* in, stack*', 3, ANOTHER_HABIT),
      '(this|it) (alongside|along with|as well as|together with|and also|plus)',
      inOrder(
        TAKING_ON,
        8,
        'as well, on top, alongside, along with, at once, at the same time, to the mix',
      ),
      inOrder(TAKING_ON, 2, ANOTHER_HABIT, 0, 'too'),
      inOrder(anyOf(TAKING_ON, ANOTHER_HABIT), 4, ANOTHER_HABIT, 4, ANOTHER_HABIT),
    ),
    opener: "I like the ambition, and I'd spend it on one habit at a time.",
    steps: ['one-habit', 'choose-one', 'optional-extra'],
  },
  {
    named: anyOf(
      '(make|making) up (for|the), make (it|them) up, catch(ing)? up, compensat*, owe, pay (it )?back',
      alongWith(
        'double, twice as (much|long|many), extra, covers?, cancels?, repay',
        'missed, skipped, lost',
      ),
    ),
    opener: 'There is no need, and I would keep the minimum the same.',
    steps: ['no-catching-up', 'next-day-plan'],
  },
  {
    named: anyOf(
      inOrder(
        'takes?, true, after, in, said, says, heard, read, really, the, its, is it',
        2,
        '(21|twenty one|30|thirty|66|90) days?',
      ),
      inOrder('how long, how many ~1 (days|weeks|months)', 5, 'until, till?, before, takes?'),
      inOrder(
        'when (will|does|do|is|am), at what point, ever',
        5,
        'natural*, easier, sticks?, a habit, normal, effortless, clicks?',
      ),
      inOrder(
        'stop*, no longer, without',
        2,
        'need*, tak(e|ing), requir*, being, feeling, having to',
        3,
        'will ?power, effort, force, think, struggle, work',
      ),
      'habits? ~1 takes?, to form, (weeks|months?|days) to (build|make|stick)',
      'second nature, automatic*, autopilot, (does|will) it get (any )?easier, (feel like|becomes?) a (real )?habit',
    ),
    opener:
      'It varies a lot. One study found anything from 18 to 254 days, and around two months is typical, so there is no magic number.',
    steps: ['how-long', 'anchor'],
  },
  {
    named: anyOf(
      'cheat*, cop ?out, fraud, a fake, impost[eo]r, (kidding|fooling) myself, gaming the, bare minimum, too (small|little) to (matter|count)',
      '(even|actually|really) (doing|do|achieve) anything, (doesnt|really|even|still) ~1 count, (does|do|should) ~6 count',
      near(
        THE_MINIMUM,
        6,
        'enough, point*, silly, worth, stupid, guilty, fake, matter, difference, anything, anywhere, lazy, nothing, joke, hardly, barely, real, proper',
      ),
    ),
    opener: 'The minimum counts, fully. It is the part that keeps the habit alive on bad days.',
    steps: ['minimum-counts', 'optional-extra'],
  },
  {
    named: anyOf(
      'reward*, (treat|buy|gift)(ing)? myself, treats, incentives?, brib*, celebrat*, gold stars?, stickers?',
      'punish*, penalt*, fin(e|ing) myself, forfeits?, stakes, consequences?, bet, in a jar, (money|cash) (on|at)',
      near('pay*, donat*, money, charity, give my *', 7, 'miss, skip'),
      inOrder('only, if i, earn', 3, A_TREAT),
    ),
    opener: 'Rewards tend to serve a habit better than penalties.',
    steps: ['reward', 'pair-with-pleasure', 'company'],
  },
  {
    named: anyOf(
      inOrder('im, i feel, feel like, feeling, felt, am i, myself', 4, SELF_INSULT),
      inOrder('disappointed, angry, mad, annoyed, frustrated, disgusted', 1, 'myself'),
      'hate myself, wrong with me, why am i (like this|so), (any|a) normal person, ashamed, guilt, guilty, beat(ing)? myself up, let myself down, typical me',
      '(quit|abandon|ruin|fail at) everything, cant even, i suck, i (always )?fail, ive failed, not cut out',
      'never (stick|finish|follow through), cant (do|stick to|stick with) anything',
    ),
    opener: 'That sounds heavy. Finding this hard says something about the setup, not about you.',
    steps: ['self-kindness', 'restart', 'count-total'],
    keepsDays: true,
    strains: true,
  },
  {
    named: anyOf(
      near(
        'streak, chain',
        5,
        'broke*, break*, lost, lose, losing, reset, ruined, ended, gone, died, zero, blew, pressure, obsess*, anxious',
      ),
      'back (to|at) (zero|square one|0|day one), (lost|lose|undone|ruined) ~2 progress',
    ),
    opener: 'A streak is only a counter. The practice behind it stays with you.',
    steps: ['count-total', 'next-day-plan', 'restart'],
    keepsDays: true,
  },
  {
    named: anyOf(
      inOrder(
        'only, just, all',
        6,
        'for, to (keep|protect|save|see), about, because of',
        1,
        'streak, number, counter, tick, app',
      ),
      'box tick*, tick* (a|the) box*, slave to the, (feels?|feeling|rings) ~2 (hollow|meaningless|mechanical)',
    ),
    opener: 'That is worth noticing. The number is only there to serve something you wanted.',
    steps: ['your-reason', 'variety', 'rest-day'],
  },
  {
    named: anyOf(
      '(turn*|becomes?|leads?) (in ?to |to )?(two|three|a ~1 (week|month|fortnight)|weeks)',
      'spiral*, snowball*, all or nothing, miss one ~2 miss, domino*, slippery slope, write off the',
      inOrder(
        '(if|when|once|whenever|every time|as soon as) i (miss|skip|slip|drop|lose)',
        8,
        'give up, stop, quit, whole, over, apart, never, done',
      ),
    ),
    opener: 'One day off is harmless. The day after it is the one to plan for.',
    steps: ['next-day-plan', 'fallback-slot', 'count-total'],
  },
];
